import { orderFields } from "@benchstock/domain/changes/orders.js";
import { isLent } from "@benchstock/domain/items.js";
import { typedQuantitySchema } from "@benchstock/domain/quantity.js";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { markOrdered } from "../../actions/reorder";
import { FormDialog, FormText, SubmitButton } from "../../components/Common";
import { useChangeForm, useClientId } from "../../hooks/useChangeForm";
import { i18n } from "../../i18n";

// Checked here too, so that each fault shows at its own field.
const quantityOf = ({ item }) =>
  v.pipe(
    typedQuantitySchema,
    orderFields.quantity,
    v.check((quantity) => !isLent(item) || Number.isInteger(quantity), i18n.t("reorder.wholeTools")),
  );

const fieldOf = ({ id }) => `quantity_${id}`;

export function MarkOrderedDialog({ rows, onSaved, onClose }) {
  const { t } = useTranslation();
  const formId = useClientId();
  const eachRow = (valueOf) => Object.fromEntries(rows.map((row) => [fieldOf(row), valueOf(row)]));
  const form = useChangeForm({
    schema: v.object({ documentNumber: orderFields.documentNumber, ...eachRow(quantityOf) }),
    initialValues: { documentNumber: "", ...eachRow(({ suggested }) => String(suggested || "")) },
    save(values) {
      const orders = rows.map((row) => ({ itemId: row.id, quantity: values[fieldOf(row)] }));
      return markOrdered(formId, orders, values.documentNumber);
    },
    onSaved() {
      onSaved();
      onClose();
    },
  });
  const footer = <SubmitButton form={form} icon="check" label={t("reorder.confirm")} />;
  return (
    <FormDialog form={form} title={t("reorder.mark", { count: rows.length })} footer={footer} onClose={onClose}>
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
        />
      ))}
    </FormDialog>
  );
}
