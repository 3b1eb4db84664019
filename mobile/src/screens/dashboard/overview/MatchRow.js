import { isLow } from "@benchstock/domain/items.js";
import { formatStockNumber } from "@benchstock/domain/stockNumber.js";
import { ListRow, Pill, Text } from "../../../components/Common";
import { t } from "../../../i18n";
import { formatQuantity, joinFacts } from "../../../utils/quantities";

export function MatchRow({ orgId, item, onOpen }) {
  const { id, nomenclature, shopName, partNumber, location, quantity, unitOfIssue } = item;
  return (
    <ListRow
      title={joinFacts(nomenclature, shopName)}
      subtitle={joinFacts(formatStockNumber(item) ?? partNumber, location && t("dashboard.overview.bin", { location }))}
      trailing={<Text variant="label">{formatQuantity(quantity, unitOfIssue)}</Text>}
      onPress={() => onOpen(orgId, "ItemDetail", { itemId: id })}
    >
      {isLow(item) && <Pill tone="caution" icon="alert-triangle" label={t("inventory.lowStock")} />}
    </ListRow>
  );
}
