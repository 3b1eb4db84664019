import { CATEGORIES, isLow } from "@benchstock/domain/items.js";
import { can } from "@benchstock/domain/permissions.js";
import { numberOfItem } from "@benchstock/domain/stockNumber.js";
import { useMemo } from "react";
import { issueLabelOf } from "../../components/Cards/ItemRow";
import { CellButton, CellText, Fill, IconSquare, namedColumn, Row } from "../../components/Common";
import { ItemDuePill } from "../../components/Due/DuePill";
import { LowStockPill, PendingPill } from "../../components/Inventory/ItemPills";
import { KitPill } from "../../components/Kits/KitPill";
import { WhoHasIt } from "../../components/Loans/WhoHasIt";
import { Thumbnail } from "../../components/Photos/Thumbnail";
import { useFirstPhotoOf } from "../../hooks/usePhotos";
import { t } from "../../i18n";
import { CATEGORY_ICONS } from "../../styles/icons";
import { formatQuantity, joinFacts } from "../../utils/quantities";

const PICTURE = 26;

function NameCell({ item }) {
  const photo = useFirstPhotoOf({ itemId: item.id });
  const icon = CATEGORY_ICONS[item.category];
  return (
    <>
      {photo ? <Thumbnail photo={photo} side={PICTURE} icon={icon} /> : <IconSquare name={icon} size={PICTURE} />}
      <Fill>
        <CellText strong>{joinFacts(item.nomenclature, item.shopName)}</CellText>
        <WhoHasIt item={item} />
      </Fill>
    </>
  );
}

const StatusCell = ({ item }) => (
  <Row wrap gap="xs" style={{ flex: 1 }}>
    <LowStockPill item={item} />
    <ItemDuePill short item={item} />
    <KitPill item={item} />
    <PendingPill row={item} />
  </Row>
);

/** The inventory's table. `onIssue` takes an item. */
export function useItemColumns(view, onIssue) {
  const { actor } = view;
  const sections = view.sections();
  return useMemo(() => {
    const sectionNames = new Map(sections.map(({ id, name }) => [id, name]));
    const categoryNames = new Map(CATEGORIES.map((category) => [category, t(`inventory.categories.${category}`)]));
    const issueButton = (item) =>
      can(actor, "issue", item.sectionId) && (
        <CellButton text={t("inventory.types.issue")} label={issueLabelOf(item)} onPress={() => onIssue(item)} />
      );
    return [
      namedColumn("item", 212, {
        grow: 4,
        sortBy: (item) => item.nomenclature,
        render: (item) => <NameCell item={item} />,
      }),
      namedColumn("number", 148, { optional: 3, text: numberOfItem, sortBy: (item) => item.niin ?? item.partNumber }),
      namedColumn("bin", 76, { optional: 2, grow: 1, text: (item) => item.location }),
      namedColumn("section", 100, { optional: 5, grow: 1, text: (item) => sectionNames.get(item.sectionId) }),
      namedColumn("category", 100, {
        optional: 7,
        tone: "quiet",
        text: (item) => categoryNames.get(item.category),
      }),
      namedColumn("onHand", 100, {
        isNumber: true,
        strong: true,
        text: (item) => formatQuantity(item.quantity, item.unitOfIssue),
        sortBy: (item) => item.quantity,
      }),
      namedColumn("minimum", 96, { optional: 6, isNumber: true, tone: "quiet", text: (item) => item.minLevel || null }),
      namedColumn("status", 112, {
        optional: 1,
        sortBy: (item) => (isLow(item) ? item.quantity / item.minLevel : null),
        render: (item) => <StatusCell item={item} />,
      }),
      namedColumn("action", 72, { optional: 4, hideLabel: true, render: issueButton }),
    ];
  }, [actor, sections, onIssue]);
}
