import { byTypeBesideTransfers, MAX_TOTALS } from "@benchstock/domain/ledgerSearch.js";
import { addQuantities } from "@benchstock/domain/quantity.js";
import { useState } from "react";
import { Card, ListRow, Notice, Row, SmallButton, Text } from "../../components/Common";
import { t } from "../../i18n";
import { formatQuantity, joinFacts } from "../../utils/quantities";

const SHOWN_AT_FIRST = 6;
export const totalsCell = { flexGrow: 1, flexBasis: 280, maxWidth: 420 };

function Total({ total }) {
  const { nomenclature, unitOfIssue, byType, transfers = [] } = total;
  const parts = [
    ...Object.entries(byTypeBesideTransfers(total)).map(
      ([type, quantity]) => `${t(`inventory.types.${type}`)} ${quantity}`,
    ),
    ...transfers.map(({ type, toFrom, quantity }) =>
      t(`transfer.totals.${type}`, { section: toFrom, quantity: Math.abs(quantity) }),
    ),
  ];
  const net = byType.issue && addQuantities(byType.issue, -(byType.turn_in ?? 0));
  return (
    <ListRow
      variant="tinted"
      style={totalsCell}
      title={nomenclature}
      subtitle={`${joinFacts(...parts.sort())} (${unitOfIssue})`}
      trailing={
        !!byType.issue && (
          <Text variant="label" tone="accent">
            {t("ledger.net", { quantity: formatQuantity(net, unitOfIssue) })}
          </Text>
        )
      }
    />
  );
}

/** What a search or a filter adds up to for each item. `totals` is null when it meets too many. */
export function Totals({ totals }) {
  const [showsAll, setShowsAll] = useState(false);
  if (totals === null) return <Notice message={t("ledger.tooManyTotals", { most: MAX_TOTALS })} />;
  if (!totals?.length) return null;
  const shown = showsAll ? totals : totals.slice(0, SHOWN_AT_FIRST);
  const showAll = shown.length < totals.length && (
    <SmallButton label={t("ledger.allTotals", { count: totals.length })} onPress={() => setShowsAll(true)} />
  );
  return (
    <Card title={t("ledger.totals")} aside={showAll}>
      <Row wrap gap="sm">
        {shown.map((total) => (
          <Total key={total.itemId} total={total} />
        ))}
      </Row>
    </Card>
  );
}
