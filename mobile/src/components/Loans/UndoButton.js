import { undoTransactions } from "../../actions/undo";
import { t } from "../../i18n";
import { previewUndo } from "../../queries/undo";
import { describeLine } from "../../utils/ledgerLines";
import { formatDelta, joinFacts } from "../../utils/quantities";
import { ConfirmButton, Text } from "../Common";
import { Remaining } from "../Movement/Remaining";

/** Undoes a line of a history, after asking. */
export function UndoButton({ view, transaction }) {
  const what = joinFacts(describeLine(transaction), formatDelta(transaction.delta, transaction.unitOfIssue));
  return (
    <ConfirmButton
      compact
      words="loans.undo"
      variant="secondary"
      fullLabel={joinFacts(t("loans.undo.action"), what)}
      onConfirm={() => undoTransactions([transaction])}
    >
      {() => (
        <>
          <Text variant="label">{what}</Text>
          <Remaining item={view.item(transaction.itemId)} preview={previewUndo(view, transaction)} />
        </>
      )}
    </ConfirmButton>
  );
}
