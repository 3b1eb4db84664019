import { numberOfItem } from "@benchstock/domain/stockNumber.js";
import { asTickBox, ListRow, Pill, Row, Text } from "../../components/Common";
import { t } from "../../i18n";
import { formatQuantity, joinFacts } from "../../utils/quantities";

/** Without `onToggle` it cannot be chosen. */
export function LowItemRow({ row, usage, sectionName, isChosen, onToggle }) {
  const { id, item, expired, dueIn, suggested } = row;
  const amount = (quantity) => ({ quantity: formatQuantity(quantity, item.unitOfIssue) });
  const choice = onToggle && { ...asTickBox(isChosen), onPress: () => onToggle(row) };
  return (
    <ListRow title={item.nomenclature} subtitle={joinFacts(numberOfItem(item), sectionName)} {...choice}>
      <Text variant="small">
        {joinFacts(
          t("reorder.onHand", item),
          item.quantityOut > 0 && t("counts.out", { quantity: item.quantityOut }),
          t("reorder.minimum", item),
          t(usage.isWhole(id) ? "reorder.used" : "reorder.usedLately", { quantity: usage.of(id) }),
        )}
      </Text>
      <Row wrap gap="xs">
        <Pill
          tone={suggested ? "caution" : "quiet"}
          icon="shopping-cart"
          label={t(suggested ? "reorder.suggested" : "reorder.covered", amount(suggested))}
        />
        {expired > 0 && <Pill tone="bad" icon="calendar" label={t("lots.expired", amount(expired))} />}
        {dueIn > 0 && <Pill icon="truck" label={t("reorder.dueIn", amount(dueIn))} />}
      </Row>
    </ListRow>
  );
}
