import { useIsFocused } from "@react-navigation/native";
import { memo, useEffect } from "react";
import { StyleSheet } from "react-native";
import { undoTransactions } from "../../actions/undo";
import { useAction } from "../../hooks/useAction";
import { useView } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { canUndo } from "../../queries/undo";
import { hideConfirmation, useConfirmation } from "../../stores/confirmation";
import { pageColumn, space } from "../../styles/tokens";
import { formatDelta } from "../../utils/quantities";
import { formatWithPieces } from "../../utils/units";
import { ErrorNotice, Notice, Stack } from "../Common";

const SHOWN_MS = 15_000;

function describe(view, [line, ...others]) {
  if (line.undoes) return t("loans.confirmed.undone", { count: others.length + 1, name: line.nomenclature });
  const isWord = line.type === "adjust" && !line.delta && line.basis === "extra";
  if (isWord) return t("loans.confirmed.explained", { name: line.nomenclature });
  const isExchange = others.length === 1 && line.type === "issue" && others[0].unserviceable;
  if (isExchange) return t("parts.exchange.confirmed", { name: line.nomenclature });
  const areLoansBack = [line, ...others].every(({ type, loanId }) => type === "turn_in" && loanId);
  const areIssuedToOne = [line, ...others].every(({ type, toFrom }) => type === "issue" && toFrom === line.toFrom);
  const together = areLoansBack ? "allTurnedIn" : areIssuedToOne ? "allIssued" : "several";
  if (others.length) return t(`loans.confirmed.${together}`, { count: others.length + 1, person: line.toFrom });
  if (line.type === "adjust" && !line.delta) return t("loans.confirmed.counted", { name: line.nomenclature });
  if (line.type === "adjust") {
    return t("loans.confirmed.adjust", { name: line.nomenclature, amount: formatDelta(line.delta, line.unitOfIssue) });
  }
  const amount = line.serialNumber
    ? t("inventory.serialNumbered", line)
    : formatWithPieces(line.quantity, view.item(line.itemId));
  const type = line.unserviceable ? "unserviceable" : line.type === "issue" && line.fitted ? "fit" : line.type;
  return t(`loans.confirmed.${type}`, {
    amount,
    name: line.nomenclature,
    person: line.toFrom,
    equipment: line.equipment,
  });
}

function Message({ ids, bottomInset }) {
  const view = useView();
  // One that the server has refused is no longer among the rows, and the banner speaks of it.
  const lines = ids.map((id) => view.state.transaction(id)).filter(Boolean);
  const undoable = lines.filter((line) => canUndo(view, line));
  const undo = useAction(() => undoTransactions(undoable));
  if (!lines.length) return null;
  const action = undoable.length > 0 && { label: t("loans.undo.action"), onPress: undo.run };
  return (
    <Stack gap="xs" style={[styles.place, { marginBottom: bottomInset }]}>
      <ErrorNotice error={undo.error} />
      <Notice tone="good" message={describe(view, lines)} action={action} style={styles.notice} />
    </Stack>
  );
}

/** The message at the foot of a page that says what was just saved. `showConfirmation` raises it. */
export const Confirmation = memo(function Confirmation({ bottomInset }) {
  const ids = useConfirmation((confirmation) => confirmation.ids);
  const isFocused = useIsFocused();
  useEffect(() => {
    const timer = ids.length && setTimeout(hideConfirmation, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [ids]);
  return isFocused && ids.length > 0 ? <Message key={ids[0]} {...{ ids, bottomInset }} /> : null;
});

const styles = StyleSheet.create({
  place: { ...pageColumn, paddingVertical: space.sm },
  notice: { paddingVertical: space.sm },
});
