import { can } from "@benchstock/domain/permissions.js";
import { useState } from "react";
import { exportReorder } from "../../actions/reorder";
import { Chips, EmptyState, ErrorNotice, ListPage, SmallButton } from "../../components/Common";
import { NotDownloaded } from "../../components/Inventory/NotHere";
import { MarkOrderedDialog } from "../../components/Orders/MarkOrderedDialog";
import { CancelOrderDialog, OrderRow } from "../../components/Orders/OrderRow";
import { useAction } from "../../hooks/useAction";
import { useSectionChoice } from "../../hooks/useSectionChoice";
import { useView } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { listShortages } from "../../queries/kits";
import { listOrders, listReorder } from "../../queries/reorder";
import { SectionBanner } from "../inventory/SectionBanner";
import { KitShortages } from "./KitShortages";
import { LowItemRow } from "./LowItemRow";
import { OpenRequests } from "./OpenRequests";
import { useUsage } from "./useUsage";

const LISTS = ["low", "toOrder", "orders", "requests", "kits"];

function LowItems({ view, sectionIds, list, page, header }) {
  const [chosenIds, setChosenIds] = useState(new Set());
  const [ordering, setOrdering] = useState(null);
  const rows = listReorder(view, sectionIds).filter((row) => list === "low" || row.suggested);
  const usage = useUsage(view, sectionIds);
  const mayOrder = ({ item }) => can(view.actor, "order", item.sectionId);
  const chosen = rows.filter((row) => chosenIds.has(row.id) && mayOrder(row));
  const suggested = rows.filter((row) => row.suggested && mayOrder(row));
  const exporting = useAction(() => exportReorder(view, chosen.length ? chosen : rows, usage));
  const choose = (some) => setChosenIds(new Set(some.map(({ id }) => id)));
  const toggle = (row) => choose(chosenIds.has(row.id) ? chosen.filter(({ id }) => id !== row.id) : [...chosen, row]);
  const selectAll = suggested.length > 0 && {
    icon: "check-square",
    label: t("reorder.selectAll"),
    onPress: () => choose(suggested),
  };
  const mark = {
    icon: "check",
    label: t("reorder.mark", { count: chosen.length }),
    onPress: () => setOrdering(chosen),
  };
  const actions = [
    rows.length > 0 && { icon: "download", label: t("inspection.export.csv"), onPress: exporting.run },
    chosen.length ? mark : selectAll,
  ];
  const renderItem = ({ item: row }) => (
    <LowItemRow
      {...{ row, usage }}
      sectionName={sectionIds?.length !== 1 && view.section(row.item.sectionId)?.name}
      isChosen={chosenIds.has(row.id)}
      onToggle={mayOrder(row) ? toggle : undefined}
    />
  );
  const selectNone = chosen.length > 0 && <SmallButton label={t("reorder.selectNone")} onPress={() => choose([])} />;
  return (
    <ListPage {...page} data={rows} renderItem={renderItem} actions={actions}>
      {header(t("reorder.toOrder", { count: rows.filter((row) => row.suggested).length }), selectNone)}
      <ErrorNotice error={exporting.error} onRetry={exporting.retry} />
      {ordering && (
        <MarkOrderedDialog view={view} rows={ordering} onSaved={() => choose([])} onClose={() => setOrdering(null)} />
      )}
    </ListPage>
  );
}

function OpenOrders({ view, sectionIds, page, header }) {
  const [cancelling, setCancelling] = useState(null);
  const orders = listOrders(view, sectionIds);
  const renderItem = ({ item: order }) => (
    <OrderRow showsItem actor={view.actor} order={order} item={order.item} onCancel={setCancelling} />
  );
  return (
    <ListPage {...page} data={orders} renderItem={renderItem}>
      {header(t("reorder.openOrders", { count: orders.length }))}
      <CancelOrderDialog order={cancelling} onClose={() => setCancelling(null)} />
    </ListPage>
  );
}

export function ReorderScreen({ navigation, route: { params = {} } }) {
  const view = useView();
  const choice = useSectionChoice(view, params.section);
  const list = LISTS.includes(params.list) ? params.list : "low";
  const none = (
    <EmptyState icon="shopping-cart" title={t(`reorder.empty.${list}`)} message={t(`reorder.emptyHint.${list}`)} />
  );
  const page = { title: t("reorder.title"), empty: view.complete ? none : <NotDownloaded view={view} /> };
  const isOffered = (name) => name !== "kits" || name === list || listShortages(view, choice.sectionIds).length > 0;
  const header = (subtitle, aside) => (
    <>
      <SectionBanner {...{ view, choice, subtitle, aside }} />
      <Chips
        hideLabel
        label={t("reorder.title")}
        options={LISTS.filter(isOffered).map((value) => ({ value, label: t(`reorder.lists.${value}`) }))}
        value={list}
        onChange={(value) => navigation.setParams({ list: value })}
      />
    </>
  );
  const List = { orders: OpenOrders, requests: OpenRequests, kits: KitShortages }[list] ?? LowItems;
  return <List {...{ view, list, page, header }} sectionIds={choice.sectionIds} />;
}
