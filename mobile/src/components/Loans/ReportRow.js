import { t } from "../../i18n";
import { TRANSACTION_ICONS } from "../../styles/icons";
import { formatDateTime } from "../../utils/dates";
import { amountOf } from "../../utils/loans";
import { joinFacts } from "../../utils/quantities";
import { Caption, ListRow, Pill, Row } from "../Common";
import { PendingPill } from "../Inventory/ItemPills";

/** An unsettled report of a lost or broken tool. Other props go to ListRow. */
export function ReportRow({ report, ...row }) {
  const { item, cause, jobRef, since, note } = report;
  return (
    <ListRow variant="bare" title={item.nomenclature} subtitle={joinFacts(amountOf(report), jobRef, note)} {...row}>
      <Row wrap gap="xs">
        <Pill tone="bad" icon={TRANSACTION_ICONS[cause]} label={t(`inventory.types.${cause}`)} />
        <PendingPill row={report} />
        <Caption>{formatDateTime(since)}</Caption>
      </Row>
    </ListRow>
  );
}
