import { useMemo } from "react";
import { Card, ListRow, Row } from "../../components/Common";
import { t } from "../../i18n";
import { fittedTo } from "../../queries/equipment";
import { formatDateTime } from "../../utils/dates";
import { joinFacts } from "../../utils/quantities";
import { totalsCell } from "./Totals";

/** The serials that are on a piece of equipment now. A device has every serial, so this is whole with no signal too. */
export function FittedNow({ view, equipment, openItem }) {
  const rows = useMemo(() => fittedTo(view, equipment), [view, equipment]);
  if (!rows.length) return null;
  return (
    <Card title={t("parts.log.fittedNow", { equipment })}>
      <Row wrap gap="sm">
        {rows.map(({ item, serial, ...row }) => (
          <ListRow
            key={row.id}
            variant="tinted"
            style={totalsCell}
            title={item.nomenclature}
            subtitle={joinFacts(
              t("inventory.serialNumbered", serial),
              t("parts.log.since", { day: formatDateTime(serial.issuedAt) }),
              serial.jobRef,
            )}
            onPress={openItem(row)}
          />
        ))}
      </Row>
    </Card>
  );
}
