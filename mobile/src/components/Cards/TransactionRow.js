import { shownTypeOf } from "@benchstock/domain/ledgerTypes.js";
import { t } from "../../i18n";
import { TRANSACTION_ICONS } from "../../styles/icons";
import { formatDateTime } from "../../utils/dates";
import { describePastDue } from "../../utils/due";
import { authorsOfLine, describeLine, equipmentBeside } from "../../utils/ledgerLines";
import { lotsOfLine } from "../../utils/lots";
import { formatDelta, formatQuantity, joinFacts } from "../../utils/quantities";
import { Caption, ListRow, Stack, Text } from "../Common";
import { PendingPill } from "../Inventory/ItemPills";
import { TransactionThumbnail } from "../Photos/TransactionThumbnail";
import { RemarkPill } from "./RemarkPill";

/** One line of the ledger. With `showItem` it leads with the item's name. A `control` goes under its figure. */
export function TransactionRow({ transaction, showItem, control, ...props }) {
  const { quantity, jobRef, note, serialNumber, serialStatus, delta, unitOfIssue } = transaction;
  const what = describeLine(transaction);
  // What is lost while out, or written off, was not on the shelf, so the figure does not say how much.
  const amount = !delta && !serialNumber && quantity > 0 && formatQuantity(quantity, unitOfIssue);
  const serial = serialNumber && t("inventory.serialNumbered", { serialNumber });
  const status =
    serialStatus &&
    !transaction.unserviceable &&
    !["issued", "on_hand"].includes(serialStatus) &&
    t(`inventory.serialStatuses.${serialStatus}`);
  return (
    <ListRow
      icon={TRANSACTION_ICONS[shownTypeOf(transaction)]}
      title={showItem ? transaction.nomenclature : what}
      subtitle={joinFacts(
        showItem && what,
        amount,
        serial,
        lotsOfLine(transaction),
        status,
        jobRef,
        equipmentBeside(transaction),
        note,
        describePastDue(transaction),
      )}
      trailing={
        <Stack gap="xs" style={{ alignItems: "flex-end" }}>
          <Text variant="label">{formatDelta(delta, unitOfIssue)}</Text>
          {control}
        </Stack>
      }
      action={<TransactionThumbnail transaction={transaction} />}
      {...props}
    >
      <Caption>{joinFacts(formatDateTime(transaction.occurredAt), authorsOfLine(transaction))}</Caption>
      <RemarkPill transaction={transaction} />
      <PendingPill row={transaction} />
    </ListRow>
  );
}
