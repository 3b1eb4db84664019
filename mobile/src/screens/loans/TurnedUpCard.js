import { can } from "@benchstock/domain/permissions.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import {
  Caption,
  Card,
  ConfirmDialog,
  ErrorNotice,
  ListRow,
  Pill,
  Row,
  SmallButton,
  Text,
} from "../../components/Common";
import { useOneTap } from "../../components/Loans/useOneTap";
import { WhoseIsIt } from "../../components/Loans/WhoseIsIt";
import { t } from "../../i18n";
import { asBackBy, asReturn, explanationsOf, settlementOf, undoOfReturn } from "../../queries/toExplain";
import { formatDateTime } from "../../utils/dates";
import { amountOf, describeExplanations, turnInOf } from "../../utils/loans";
import { joinFacts } from "../../utils/quantities";

/** The turn-in that says that a row's tool is a loan's. */
function closingOf(row, loan) {
  const quantity = Math.min(loan.quantity, row.quantity);
  const isPairing = row.kind === "unrecorded" && !row.serial;
  return turnInOf(loan, { ...(isPairing ? asReturn(loan, row) : asBackBy(row.since)), quantity });
}

/** A tool that came back unrecorded or was counted over, with what it is likely to be. */
export function TurnedUpCard({ view, row, onOpen }) {
  const { navigate } = useNavigation();
  const [asked, ask] = useState(null);
  const save = useOneTap();
  const { kind, item, serial, holder, since } = row;
  const explanations = explanationsOf(view, row);
  const { loans, broken, returned } = explanations;
  const isOver = kind === "over";
  const maySettle = can(view.actor, "adjust", item.sectionId);
  const what = joinFacts(item.nomenclature, amountOf(row));

  const answers = {
    explained: (isOver ? !serial && broken.length + returned.length > 0 : !!serial) && settlementOf(row, "explained"),
    mistake: !isOver && !serial && undoOfReturn(row, t("loans.noJob")),
    extra: !serial && settlementOf(row, "extra"),
  };
  const button = (key, onPress) => {
    const label = t(`loans.explain.answers.${key}`);
    return (
      <SmallButton
        {...{ label, onPress }}
        key={key}

        grows
        fullLabel={joinFacts(label, what)}
      />
    );
  };
  return (
    <Card>
      <ListRow
        variant="bare"
        title={item.nomenclature}
        subtitle={joinFacts(amountOf(row), holder && t("loans.explain.from", { holder }))}
        onPress={onOpen}
      />
      <Row wrap gap="sm">
        <Pill tone="caution" icon="help-circle" label={t(`loans.explain.kinds.${kind}`)} />
        <Caption>{formatDateTime(since)}</Caption>
      </Row>
      <Text>{describeExplanations(explanations) || t(`loans.explain.nothing.${kind}${serial ? "Serial" : ""}`)}</Text>
      <WhoseIsIt {...{ view, loans }} onClose={maySettle && ((loan) => save.run(closingOf(row, loan)))} />
      <ErrorNotice error={save.error} />
      {maySettle && (
        <Row wrap gap="sm">
          {Object.keys(answers).map((key) => answers[key] && button(key, () => ask(key)))}
          {isOver && !serial && button("count", () => navigate("Adjust", { itemId: item.id }))}
        </Row>
      )}
      {asked && (
        <ConfirmDialog
          visible
          title={t(`loans.explain.answers.${asked}`)}
          message={t(`loans.explain.results.${asked === "extra" ? `${kind}Extra` : asked}`, { count: row.quantity })}
          confirmLabel={t("loans.explain.confirm")}
          onConfirm={() => save.run(answers[asked]).then(() => ask(null))}
          onCancel={() => ask(null)}
        >
          <Text variant="label">{what}</Text>
        </ConfirmDialog>
      )}
    </Card>
  );
}
