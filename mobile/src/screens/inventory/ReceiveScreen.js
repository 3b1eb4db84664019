import { stillDue } from "@benchstock/domain/orders.js";
import { useTranslation } from "react-i18next";
import { FormText } from "../../components/Common";
import { QuantityField } from "../../components/Movement/QuantityField";
import { OrderField } from "../../components/Orders/OrderField";
import { attemptOf } from "../../hooks/useChangeForm";
import { offeredOrder } from "../../queries/reorder";
import { HandOverPage, itemFormScreen, useHandOverForm } from "../loans/HandOverPage";
import { handOverSchema, typedValues } from "../loans/handOverValues";

const schema = handOverSchema("orderId");

const valuesOfOrder = (order) => ({ quantity: String(stillDue(order)), jobRef: order.documentNumber ?? "" });

function openingValues({ view, item, review, params }) {
  const attempt = attemptOf(review);
  const order = offeredOrder(view, item.id, attempt, params.orderId);
  const known = attempt ?? (order ? valuesOfOrder(order) : { quantity: "" });
  return { ...typedValues(item, known), serialId: "", orderId: order?.id ?? "" };
}

const toChange = ({ item }, { quantity, toFrom, jobRef, note, orderId }) => ({
  ...{ kind: "transaction", type: "receive", itemId: item.id },
  ...{ quantity, toFrom, jobRef, note, orderId: orderId || undefined },
});

function ReceiveForm(subject) {
  const { t } = useTranslation();
  const { view, item } = subject;
  const handOver = useHandOverForm(subject, { schema, openingValues, toChange });
  const { form } = handOver;
  const fillFrom = (order) =>
    Object.entries(valuesOfOrder(order)).forEach(([name, value]) => form.setValue(name, value));
  const optional = (name, label) => ({ form, name, label: t(label), placeholder: t("inventory.movement.optional") });
  return (
    <HandOverPage {...subject} {...handOver} confirmLabel={t("inventory.movement.confirm.receive")}>
      <OrderField {...{ form, view, item }} onPick={fillFrom} />
      <QuantityField form={form} item={item} label={t("inventory.fields.quantity")} />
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
