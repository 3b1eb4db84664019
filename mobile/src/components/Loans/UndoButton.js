import { useState } from "react";
import { undoTransactions } from "../../actions/undo";
import { t } from "../../i18n";
import { previewUndo } from "../../queries/undo";
import { describeLine } from "../../utils/ledgerLines";
import { formatDelta, joinFacts } from "../../utils/quantities";
import { Button, ConfirmDialog, Text } from "../Common";
import { Remaining } from "../Movement/Remaining";

/** Undoes a line of a history, after asking. */
export function UndoButton({ view, transaction }) {
  const [isAsking, setAsking] = useState(false);
  const what = joinFacts(describeLine(transaction), formatDelta(transaction.delta, transaction.unitOfIssue));
  async function undo() {
    await undoTransactions([transaction]);
    setAsking(false);
  }
  return (
    <>
      <Button
        compact
        variant="secondary"
        label={t("loans.undo.action")}
        fullLabel={joinFacts(t("loans.undo.action"), what)}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        title={t("loans.undo.title")}
        message={t("loans.undo.message")}
        confirmLabel={t("loans.undo.action")}
        onConfirm={undo}
        onCancel={() => setAsking(false)}
      >
        <Text variant="label">{what}</Text>
        {isAsking && <Remaining item={view.item(transaction.itemId)} preview={previewUndo(view, transaction)} />}
      </ConfirmDialog>
    </>
  );
}
