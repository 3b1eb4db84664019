import { rowOfEffect } from "@benchstock/domain/changes/index.js";
import { isWithShop } from "@benchstock/domain/changes/outsideShops.js";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { SmallButton, Stack, Text } from "../../components/Common";
import { t } from "../../i18n";
import { isQuestion } from "../../queries/counter/list";
import { serialOfLoose } from "../../queries/counter/loose";
import { numbersFittedTo } from "../../queries/issueTerms";
import { isKitSerial } from "../../queries/kits";
import { likelyWayBack } from "../../queries/toExplain";
import { describeWayBack } from "../../utils/loans";
import { describeOutcome } from "../../utils/outcome";
import { lotsOffered, previewLines, termsOfList } from "./changes";
import { Line } from "./Line";
import { Question } from "./Question";
import { useList } from "./useList";

/** These are not wrong, only not yet given, so they wait for a try at Confirm. */
const isUnfinished = ({ details }) => ["note", "pastDueOn", "kit", "serialNumber"].some((field) => details?.[field]);

function Empty({ mode, lastHandoverId: handoverId }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate("Handover", { handoverId });
  return (
    <>
      <Text tone="quiet">{t(`counter.empty.${mode}`)}</Text>
      {handoverId && <SmallButton icon="file-text" label={t("counter.last")} onPress={open} />}
    </>
  );
}

export function Lines({ counter, view, failed, lastHandoverId }) {
  const { mode } = counter;
  const lines = useList(counter, (list) => list.lines);
  const toShop = useList(counter, (list) => termsOfList(view, list).toShop);
  // Only an exchange depends on the equipment, so typing it otherwise draws no line again.
  const equipment = useList(
    counter,
    (list) => list.lines.some(({ exchanges }) => exchanges) && termsOfList(view, list).equipment,
  );
  const trials = useMemo(
    () => previewLines(view, mode, lines, { toShop, equipment }),
    [view, mode, lines, toShop, equipment],
  );
  if (!lines.length) return <Empty {...{ mode, lastHandoverId }} />;

  function rowOf(line) {
    if (isQuestion(line)) return <Question key={line.id} {...{ counter, view, line, lines }} isLate={!!failed} />;
    const { effect, refusal } = trials.get(line.id) ?? {};
    const loan = view.state.loan(line.loanId);
    const way = loan && view.item(loan.itemId) && likelyWayBack(view, loan);
    const [item, serial] = [
      view.item(line.itemId),
      line.isLoose ? serialOfLoose(view, line) : view.serial(line.serialId),
    ];
    const isShown = refusal && (failed || !isUnfinished(refusal));
    return (
      <Line
        key={line.id}
        {...{ counter, line, item, serial, loan, toShop }}
        isFromShop={isWithShop(view.state, loan)}
        fittedNumbers={line.exchanges && item ? numbersFittedTo(view, item, equipment || "") : undefined}
        outcome={line.isLoose && effect && describeOutcome(item, effect)}
        lots={mode === "issue" ? lotsOffered(view, line) : undefined}
        isKit={isKitSerial(view, serial)}
        wayId={way?.id}
        wayWords={way && describeWayBack(way)}
        isOverStock={refusal?.code === "insufficient_stock"}
        remaining={effect && rowOfEffect(effect, "item", line.itemId)?.quantity}
        error={isShown ? (Object.values(refusal.details ?? {})[0] ?? refusal.message) : undefined}
      />
    );
  }

  return (
    <Stack gap="xs" role="list" aria-label={t("counter.lines")}>
      {lines.map(rowOf)}
    </Stack>
  );
}
