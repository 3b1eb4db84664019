import { DUE_REASONS, dueFields } from "@benchstock/domain/dueDates.js";
import * as v from "valibot";
import { useFormValues } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import { FormChips, FormDay, IconButton, Row } from "../Common";

/** A form holds text, and empty text stands for none. */
export const nullIfEmpty = (schema) =>
  v.pipe(
    v.string(),
    v.transform((typed) => typed.trim() || null),
    v.nullable(schema),
  );

export const dueFormFields = { dueOn: nullIfEmpty(dueFields.dueOn), dueFor: nullIfEmpty(dueFields.dueFor) };
export const dueFormValues = ({ dueOn, dueFor }) => ({ dueOn: dueOn ?? "", dueFor: dueFor ?? "" });

/** A form's `dueOn`, which may be left empty. */
export function DueDayField({ form, label, onRemove }) {
  const { dueOn } = useFormValues(form);

  function remove() {
    form.setValue("dueOn", "");
    onRemove?.();
  }

  return (
    <Row gap="sm" style={{ alignItems: "flex-end" }}>
      <FormDay form={form} name="dueOn" label={label} placeholder={t("due.noDate")} style={{ flex: 1 }} />
      {!!dueOn && <IconButton icon="x" label={t("due.remove")} onPress={remove} />}
    </Row>
  );
}

/** A form's `dueOn` and, once there is a day, its `dueFor`. */
export function DueFields({ form }) {
  const { dueOn: value } = useFormValues(form);
  return (
    <>
      <DueDayField form={form} label={t("inventory.fields.dueOn")} onRemove={() => form.setValue("dueFor", "")} />
      {!!value && (
        <FormChips
          form={form}
          name="dueFor"
          label={t("inventory.fields.dueFor")}
          options={DUE_REASONS.map((reason) => ({ value: reason, label: t(`due.reasons.${reason}`) }))}
        />
      )}
    </>
  );
}
