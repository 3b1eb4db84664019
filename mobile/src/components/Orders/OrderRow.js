import { isSerialized } from "@benchstock/domain/items.js";
import { can } from "@benchstock/domain/permissions.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { submitChange } from "../../actions/queue";
import { t } from "../../i18n";
import { newId } from "../../platform/ids";
import { ordersOfItem } from "../../queries/reorder";
import { describeOrder, stillDueOf } from "../../utils/orders";
import { joinFacts } from "../../utils/quantities";
import { Card, ConfirmDialog, IconButton, ListRow, Row, SmallButton } from "../Common";
import { PendingPill } from "../Inventory/ItemPills";

export function OrderRow({ actor, order, item, showsItem, onCancel }) {
  const { navigate } = useNavigation();
  const due = stillDueOf(order, item);
  const name = joinFacts(item.nomenclature, order.documentNumber);
  const receive = () =>
    navigate(isSerialized(item) ? "SerialEditor" : "Receive", { itemId: item.id, orderId: order.id });
  const actions = can(actor, "order", item.sectionId) && (
    <Row gap="xs">
      <SmallButton
        label={t("inventory.types.receive")}
        fullLabel={t("reorder.receiveNamed", { name })}
        onPress={receive}
      />
      <IconButton
        plain
        icon="x"
        tone="bad"
        label={t("reorder.cancelNamed", { name })}
        onPress={() => onCancel(order)}
      />
    </Row>
  );
  return (
    <ListRow
      variant={showsItem ? "card" : "bare"}
      title={showsItem ? item.nomenclature : due}
      subtitle={joinFacts(showsItem && due, describeOrder(order))}
      action={actions}
    >
      <PendingPill row={order} />
    </ListRow>
  );
}

export function CancelOrderDialog({ order, onClose }) {
  async function cancel() {
    await submitChange({ kind: "order.cancel", clientId: newId(), orderId: order.id });
    onClose();
  }
  return (
    <ConfirmDialog
      danger
      visible={!!order}
      title={t("reorder.cancel.title")}
      message={order && t("reorder.cancel.message", { order: describeOrder(order) })}
      confirmLabel={t("reorder.cancel.confirm")}
      cancelLabel={t("reorder.cancel.keep")}
      onConfirm={cancel}
      onCancel={onClose}
    />
  );
}

/** An item's open orders, if it has any. */
export function OrdersCard({ view, item }) {
  const [cancelling, setCancelling] = useState(null);
  const orders = ordersOfItem(view, item.id);
  if (!orders.length || item.deletedAt) return null;
  return (
    <Card title={t("reorder.lists.orders")}>
      {orders.map((order) => (
        <OrderRow key={order.id} actor={view.actor} order={order} item={item} onCancel={setCancelling} />
      ))}
      <CancelOrderDialog order={cancelling} onClose={() => setCancelling(null)} />
    </Card>
  );
}
