import { orderFields } from "@benchstock/domain/changes/orders.js";
import { isLent } from "@benchstock/domain/items.js";
import { dueInOf } from "@benchstock/domain/orders.js";
import { addQuantities, typedQuantitySchema } from "@benchstock/domain/quantity.js";
import { useState } from "react";
import * as v from "valibot";
import { markOrdered } from "../../actions/reorder";
import { FormDialog, FormText, StaleNotice, Text } from "../Common";
import { useChangeForm, useClientId } from "../../hooks/useChangeForm";
import { useFormValues } from "../../hooks/useSchemaForm";
import { useStaleGuard } from "../../hooks/useStaleGuard";
import { t } from "../../i18n";
import { ordersOfItem } from "../../queries/reorder";
import { stillDueOf } from "../../utils/orders";
import { formatQuantity, joinFacts } from "../../utils/quantities";

// Checked here too, so that each fault shows at its own field.
const quantityOf = ({ item }) =>
  v.pipe(
    typedQuantitySchema,
    orderFields.quantity,
    v.check((quantity) => !isLent(item) || Number.isInteger(quantity), t("reorder.wholeTools")),
  );

const fieldOf = ({ id }) => `quantity_${id}`;

/** What will be due in of an item that already has an order. */
function dueInHint(item, orders, typed) {
  const { success, output } = v.safeParse(typedQuantitySchema, typed);
  if (!orders.length || !success) return undefined;
  const dueIn = dueInOf(orders);
  return t("reorder.makesDueIn", {
    dueIn,
    quantity: formatQuantity(addQuantities(dueIn, output), item.unitOfIssue),
  });
}

export function MarkOrderedDialog({ view, rows: chosen, onSaved, onClose }) {
  const formId = useClientId();
  const [rows, setRows] = useState(chosen);
  const eachRow = (valueOf) => Object.fromEntries(rows.map((row) => [fieldOf(row), valueOf(row)]));
  const ordersOf = (row) => ordersOfItem(view, row.id);
  const orderIdsOf = (row) => ordersOf(row).map(({ id }) => id);
  const form = useChangeForm({
    schema: v.object({ documentNumber: orderFields.documentNumber, ...eachRow(quantityOf) }),
    initialValues: { documentNumber: "", ...eachRow(({ suggested }) => String(suggested || "")) },
    save(values) {
      guard.check();
      const orders = rows.map((row) => ({
        itemId: row.id,
        quantity: values[fieldOf(row)],
        knownOrderIds: orderIdsOf(row),
      }));
      return markOrdered(formId, orders, values.documentNumber);
    },
    onSaved() {
      onSaved?.();
      onClose();
    },
  });
  const typed = useFormValues(form);
  const guard = useStaleGuard(
    form,
    eachRow((row) => orderIdsOf(row).join()),
  );
  const stale = rows.filter((row) => guard.changed.includes(fieldOf(row)));

  function leaveOut() {
    if (stale.length < rows.length) return setRows(rows.filter((row) => !stale.includes(row)));
    onSaved?.();
    onClose();
  }

  const describeOrders = (row) =>
    ordersOf(row)
      .map((order) => joinFacts(stillDueOf(order, row.item), order.documentNumber, order.userName))
      .join("; ") || t("reorder.empty.orders");
  const answers = [
    { label: t("reorder.stale.leaveOut", { count: stale.length }), onPress: leaveOut },
    { label: t("reorder.stale.orderAnyway") },
  ];
  const submit = { icon: "check", label: t("reorder.confirm") };
  return (
    <FormDialog form={form} title={t("reorder.mark", { count: rows.length })} submit={submit} onClose={onClose}>
      <StaleNotice guard={guard} title={t("reorder.stale.orderTitle")} answers={answers}>
        {stale.map((row) => (
          <Text key={row.id} tone="caution">{`${row.item.nomenclature}: ${describeOrders(row)}`}</Text>
        ))}
      </StaleNotice>
      <FormText
        form={form}
        name="documentNumber"
        label={t("inventory.fields.documentNumber")}
        placeholder={t("inventory.movement.optional")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {rows.map((row) => (
        <FormText
          key={row.id}
          compact
          form={form}
          name={fieldOf(row)}
          inputMode="decimal"
          label={`${row.item.nomenclature} (${row.item.unitOfIssue})`}
          hint={guard.isSaving ? undefined : dueInHint(row.item, ordersOf(row), typed[fieldOf(row)])}
        />
      ))}
    </FormDialog>
  );
}
