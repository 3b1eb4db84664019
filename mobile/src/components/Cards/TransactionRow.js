import { useTranslation } from "react-i18next";
import { TRANSACTION_ICONS } from "../../styles/icons";
import { formatDateTime } from "../../utils/dates";
import { formatDelta, joinFacts } from "../../utils/quantities";
import { ListRow, Stack, Text } from "../Common";
import { PendingPill } from "../Inventory/ItemPills";
import { TransactionThumbnail } from "../Photos/TransactionThumbnail";

/** One line of the ledger. With `showItem` it leads with the item's name. Other props go to ListRow. */
export function TransactionRow({ transaction, showItem, ...props }) {
  const { t } = useTranslation();
  const { type, toFrom, jobRef, note, serialNumber, serialStatus, delta, unitOfIssue } = transaction;
  const texts = transaction.transferId ? "transfer" : "inventory";
  const what = toFrom ? t(`${texts}.ledgerLine.${type}`, { person: toFrom }) : t(`inventory.types.${type}`);
  const serial = serialNumber && t("inventory.serialNumbered", { serialNumber });
  const status =
    serial && !["issued", "on_hand"].includes(serialStatus) && t(`inventory.serialStatuses.${serialStatus}`);
  return (
    <ListRow
      icon={TRANSACTION_ICONS[type]}
      title={showItem ? transaction.nomenclature : what}
      subtitle={joinFacts(showItem && what, serial, status, jobRef, note)}
      trailing={
        <Stack gap="xs" style={{ alignItems: "flex-end" }}>
          <Text variant="label">{formatDelta(delta, unitOfIssue)}</Text>
          <PendingPill row={transaction} />
        </Stack>
      }
      action={<TransactionThumbnail transaction={transaction} />}
      {...props}
    >
      <Text variant="small" tone="quiet">
        {joinFacts(formatDateTime(transaction.occurredAt), transaction.userName)}
      </Text>
    </ListRow>
  );
}
