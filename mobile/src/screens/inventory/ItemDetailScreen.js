import { quantityOwned } from "@benchstock/domain/custody.js";
import { isSerialized } from "@benchstock/domain/items.js";
import { isKit } from "@benchstock/domain/kits/list.js";
import { can } from "@benchstock/domain/permissions.js";
import { formatStockNumber } from "@benchstock/domain/stockNumber.js";
import { Banner, Notice, Page } from "../../components/Common";
import { DueCard } from "../../components/Due/DueCard";
import { AlsoStockedIn } from "../../components/Inventory/AlsoStockedIn";
import { DeleteItemButton } from "../../components/Inventory/DeleteItemButton";
import { MainActions, OtherActions } from "../../components/Inventory/ItemActions";
import { ItemEdits } from "../../components/Inventory/ItemEdits";
import { ItemFacts } from "../../components/Inventory/ItemFacts";
import { ItemHistory } from "../../components/Inventory/ItemHistory";
import { MissingPage } from "../../components/Inventory/NotHere";
import { LookedUpSerial, SerialList } from "../../components/Inventory/SerialList";
import { StockCard } from "../../components/Inventory/StockCard";
import { StockChart } from "../../components/Inventory/StockChart";
import { KitRow } from "../../components/Kits/KitRow";
import { ItemLoans } from "../../components/Loans/ItemLoans";
import { LotsCard } from "../../components/Lots/LotsCard";
import { OrdersCard } from "../../components/Orders/OrderRow";
import { ItemGallery } from "../../components/Photos/ItemGallery";
import { ItemRequests } from "../../components/Requests/ItemRequests";
import { useView } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { joinFacts } from "../../utils/quantities";

function whyReadOnly(item, actor) {
  if (item.deletedAt) return "deleted";
  if (can(actor, "issue", item.sectionId)) return null;
  return actor.role === "viewer" ? "viewer" : "otherSection";
}

/** How many there are, who has the rest and what happened last come first. A card with nothing in it is only its action. */
export function ItemDetailScreen({ route }) {
  const view = useView();
  const { itemId, serialId, lotId } = route.params;
  const item = view.item(itemId);
  const title = t("inventory.itemTitle");
  if (!item) return <MissingPage title={title} view={view} />;

  const sectionName = view.section(item.sectionId)?.name;
  const lookedUp = view.serial(serialId)?.itemId === item.id ? view.serial(serialId) : null;
  const readOnly = whyReadOnly(item, view.actor);
  return (
    <Page title={title} footer={!readOnly && <MainActions item={item} serial={lookedUp} lotId={lotId} />}>
      <Banner
        slim
        title={item.nomenclature}
        subtitle={joinFacts(item.shopName, formatStockNumber(item), sectionName, item.location)}
      />
      {!!readOnly && <Notice icon="lock" message={t(`inventory.readOnly.${readOnly}`, { section: sectionName })} />}
      {lookedUp && <LookedUpSerial view={view} item={item} serial={lookedUp} />}
      <StockCard view={view} item={item} />
      {isKit(view.state, item) && <KitRow view={view} item={item} serial={lookedUp} />}
      {quantityOwned(item) > item.quantity && <ItemLoans view={view} item={item} />}
      <ItemRequests view={view} item={item} />
      {item.hasHistory && <ItemHistory view={view} item={item} />}
      {!readOnly && <OtherActions item={item} serial={lookedUp} lotId={lotId} actor={view.actor} />}
      <LotsCard view={view} item={item} />
      {isSerialized(item) && <SerialList view={view} item={item} without={lookedUp} />}
      {!isKit(view.state, item) && <KitRow view={view} item={item} />}
      <DueCard view={view} item={item} />
      <OrdersCard view={view} item={item} />
      <AlsoStockedIn view={view} item={item} />
      <ItemGallery item={item} />
      <ItemFacts item={item} sectionName={sectionName} />
      {item.hasHistory && <StockChart view={view} item={item} />}
      <ItemEdits view={view} item={item} />
      {!readOnly && can(view.actor, "manageItems", item.sectionId) && <DeleteItemButton item={item} />}
    </Page>
  );
}
