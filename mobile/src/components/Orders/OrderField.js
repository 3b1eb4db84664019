import { t } from "../../i18n";
import { ordersOfItem } from "../../queries/reorder";
import { describeOrder, stillDueOf } from "../../utils/orders";
import { joinFacts } from "../../utils/quantities";
import { Chips, useBoundField } from "../Common";

/** Offers an item's open orders for a receipt's `orderId`, which is empty for none. `onPick` gets the order. */
export function OrderField({ form, view, item, onPick }) {
  const { onChange, ...field } = useBoundField(form, "orderId");
  const orders = ordersOfItem(view, item.id);
  // An order that has just been closed elsewhere must still be possible to drop.
  if (!orders.length && !field.value) return null;

  function pick(orderId) {
    onChange(orderId);
    if (orderId) onPick?.(view.state.order(orderId));
  }

  const options = orders.map((order) => ({
    value: order.id,
    label: joinFacts(stillDueOf(order, item), describeOrder(order)),
  }));
  return (
    <Chips
      {...field}
      label={t("reorder.against")}
      options={[...options, { value: "", label: t("reorder.noOrder") }]}
      onChange={pick}
    />
  );
}
