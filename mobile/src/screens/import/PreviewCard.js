import { formatNiin } from "@benchstock/domain/stockNumber.js";
import { useTranslation } from "react-i18next";
import { Card, ListRow, Text } from "../../components/Common";
import { formatQuantity, joinFacts } from "../../utils/quantities";

export function Totals({ answer: { rowsRead, itemCount, serialCount, totalQuantity } }) {
  const { t } = useTranslation();
  return (
    <Text variant="label">
      {joinFacts(
        t("import.totals.rows", { count: rowsRead }),
        t("import.totals.items", { count: itemCount }),
        serialCount > 0 && t("import.totals.serials", { count: serialCount }),
        t("import.totals.quantity", { quantity: formatQuantity(totalQuantity) }),
      )}
    </Text>
  );
}

export function PreviewCard({ answer }) {
  const { t } = useTranslation();
  const { preview, itemCount } = answer;
  return (
    <Card title={t("import.preview.title")}>
      <Totals answer={answer} />
      {preview.length === 0 && <Text tone="quiet">{t("import.preview.nothing")}</Text>}
      {preview.map((item) => (
        <ListRow
          key={item.row}
          variant="bare"
          title={item.nomenclature}
          subtitle={joinFacts(
            item.niin ? formatNiin(item.niin) : item.partNumber,
            item.location,
            t(`inventory.categories.${item.category}`),
          )}
          trailing={
            <Text variant="label" tone="accent">
              {formatQuantity(item.quantity, item.unitOfIssue)}
            </Text>
          }
        />
      ))}
      {itemCount > preview.length && (
        <Text tone="quiet">{t("import.preview.more", { count: itemCount - preview.length })}</Text>
      )}
    </Card>
  );
}
