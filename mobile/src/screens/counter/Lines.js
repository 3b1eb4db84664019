import { rowOfEffect } from "@benchstock/domain/changes/index.js";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Button, Stack, Text } from "../../components/Common";
import { isQuestion } from "../../queries/counter/list";
import { isKitSerial } from "../../queries/kits";
import { likelyWayBack } from "../../queries/toExplain";
import { describeWayBack } from "../../utils/loans";
import { lotsOffered, previewLines } from "./changes";
import { Line } from "./Line";
import { Question } from "./Question";
import { useList } from "./useList";

/** These are not wrong, only not yet given, so they wait for a try at Confirm. */
const isUnfinished = ({ details }) => !!(details?.note || details?.pastDueOn || details?.kit);

function Empty({ mode, lastHandoverId: handoverId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = () => navigation.navigate("Handover", { handoverId });
  return (
    <>
      <Text tone="quiet">{t(`counter.empty.${mode}`)}</Text>
      {handoverId && <Button compact variant="secondary" icon="file-text" label={t("counter.last")} onPress={open} />}
    </>
  );
}

export function Lines({ counter, view, failed, lastHandoverId }) {
  const { t } = useTranslation();
  const { mode } = counter;
  const lines = useList(counter, (list) => list.lines);
  const trials = useMemo(() => previewLines(view, mode, lines), [view, mode, lines]);
  if (!lines.length) return <Empty {...{ mode, lastHandoverId }} />;

  function rowOf(line) {
    if (isQuestion(line)) return <Question key={line.id} {...{ counter, view, line, lines }} isLate={!!failed} />;
    const { effect, refusal } = trials.get(line.id) ?? {};
    const loan = view.state.loan(line.loanId);
    const way = loan && view.item(loan.itemId) && likelyWayBack(view, loan);
    const isShown = refusal && (failed || !isUnfinished(refusal));
    return (
      <Line
        key={line.id}
        {...{ counter, line }}
        item={view.item(line.itemId)}
        serial={view.serial(line.serialId)}
        loan={loan}
        lots={mode === "issue" ? lotsOffered(view, line) : undefined}
        isKit={isKitSerial(view, view.serial(line.serialId))}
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
