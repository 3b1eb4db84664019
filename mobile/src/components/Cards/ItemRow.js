import { formatNiin } from "@benchstock/domain/stockNumber.js";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { CATEGORY_ICONS } from "../../styles/icons";
import { formatQuantity, joinFacts } from "../../utils/quantities";
import { Button, ListRow, Row, Text } from "../Common";
import { LowStockPill, PendingPill } from "../Inventory/ItemPills";
import { ItemThumbnail } from "../Photos/ItemThumbnail";

/** One line of the inventory. `onOpen` and `onIssue` take the item; without `onIssue` there is no shortcut. */
export const ItemRow = memo(function ItemRow({ item, sectionName, onOpen, onIssue }) {
  const { t } = useTranslation();
  const issueLabel = t("inventory.issueNamed", { name: item.nomenclature });
  return (
    <ListRow
      title={item.nomenclature}
      subtitle={joinFacts(item.niin ? formatNiin(item.niin) : item.partNumber, item.location, sectionName)}
      leading={<ItemThumbnail item={item} icon={CATEGORY_ICONS[item.category]} />}
      action={
        onIssue && (
          <Button
            compact
            variant="secondary"
            label={t("inventory.types.issue")}
            fullLabel={issueLabel}
            onPress={() => onIssue(item)}
          />
        )
      }
      onPress={() => onOpen(item)}
    >
      <Row wrap gap="sm" style={{ minHeight: 24, rowGap: 2 }}>
        <Text variant="label" tone="accent">
          {formatQuantity(item.quantity, item.unitOfIssue)}
        </Text>
        <LowStockPill item={item} />
        <PendingPill row={item} />
      </Row>
    </ListRow>
  );
});
