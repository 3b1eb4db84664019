import { stillDue } from "@benchstock/domain/orders.js";
import { FormText, StaleNotice } from "../../components/Common";
import { itemFormScreen } from "../../components/Inventory/formScreen";
import { NewLotFields } from "../../components/Lots/NewLotFields";
import { QuantityField } from "../../components/Movement/QuantityField";
import { OrderField } from "../../components/Orders/OrderField";
import { OrderOutcome } from "../../components/Orders/OrderOutcome";
import { attemptOf } from "../../hooks/useChangeForm";
import { useFormValues } from "../../hooks/useSchemaForm";
import { useStaleGuard } from "../../hooks/useStaleGuard";
import { t } from "../../i18n";
import { offeredOrder } from "../../queries/reorder";
import { HandOverPage, useHandOverForm } from "../loans/HandOverPage";
import { handOverSchema, typedValues } from "../loans/handOverValues";

const schema = handOverSchema("orderId", "lot", "dueOn");

const valuesOfOrder = (order) => ({ quantity: String(stillDue(order)), jobRef: order.documentNumber ?? "" });

function openingValues({ view, item, review, params }) {
  const attempt = attemptOf(review);
  const order = offeredOrder(view, item.id, attempt, params.orderId);
  const known = attempt ?? (order ? valuesOfOrder(order) : { quantity: "" });
  return {
    ...typedValues(item, known),
    serialId: "",
    orderId: order?.id ?? "",
    lot: attempt?.lot ?? "",
    dueOn: attempt?.dueOn ?? "",
  };
}

/** How much of its order a refused receipt took to have come. */
const seenBy = (attempt) => (attempt?.expectedReceived == null ? {} : { [attempt.orderId]: attempt.expectedReceived });

function ReceiveForm(subject) {
  const { view, item, review } = subject;

  function toChange(_, { quantity, toFrom, jobRef, note, orderId, lot, dueOn }) {
    guard.check();
    const against = orderId && { orderId, expectedReceived: order?.received };
    const ofLot = { lot: lot || undefined, dueOn: dueOn || undefined };
    return {
      kind: "transaction",
      type: "receive",
      itemId: item.id,
      quantity,
      toFrom,
      jobRef,
      note,
      ...against,
      ...ofLot,
    };
  }

  const handOver = useHandOverForm(subject, { schema, openingValues, toChange });
  const { form } = handOver;
  const typed = useFormValues(form);
  const order = view.state.order(typed.orderId);
  const guard = useStaleGuard(form, order ? { [order.id]: order.received } : {}, seenBy(attemptOf(review)));
  const fillFrom = (order) =>
    Object.entries(valuesOfOrder(order)).forEach(([name, value]) => form.setValue(name, value));
  const optional = (name, label) => ({ form, name, label: t(label), placeholder: t("inventory.movement.optional") });
  return (
    <HandOverPage {...subject} {...handOver} confirmLabel={t("inventory.movement.confirm.receive")}>
      <StaleNotice
        guard={guard}
        title={t("reorder.stale.receiptTitle")}
        message={order && t("reorder.stale.receipt", { ...order, seen: guard.seen[order.id] })}
        answers={[{ label: t("reorder.stale.anotherDelivery") }]}
      />
      <OrderField {...{ form, view, item }} onPick={fillFrom} />
      <QuantityField form={form} item={item} label={t("inventory.fields.quantity")} />
      {!guard.isSaving && <OrderOutcome {...{ order, item }} typed={typed.quantity} />}
      <NewLotFields {...{ form, view, item }} />
      <FormText
        {...optional("jobRef", "inventory.fields.documentNumber")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormText {...optional("toFrom", "inventory.movement.person.receive")} />
    </HandOverPage>
  );
}

/** Params: `itemId`, and any of `orderId` and `reviewId`. */
export const ReceiveScreen = itemFormScreen({
  titleKey: "inventory.types.receive",
  right: "receive",
  Form: ReceiveForm,
});
