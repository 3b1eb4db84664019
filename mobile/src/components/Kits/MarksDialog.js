import { useCallback } from "react";
import * as v from "valibot";
import { useChangeForm } from "../../hooks/useChangeForm";
import { useFormValues } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import { piecesShortBy } from "../../queries/kits";
import { describeShort, nameOfKit } from "../../utils/kits";
import { FormDialog, Text, useBoundField } from "../Common";
import { ComponentMarks } from "./ComponentMarks";

const schema = v.object({ marks: v.record(v.string(), v.number()) });

/** Asks what a kit lacks, and hands the marks to `save`. `confirmKey` names the button's words. */
export function MarksDialog({ view, serial, marks: opening = {}, confirmKey, save, onClose }) {
  const form = useChangeForm({
    schema,
    initialValues: { marks: opening },
    save: (values) => save(values.marks),
    onSaved: onClose,
  });
  const { api } = form;
  const { marks } = useFormValues(form);
  // A form knows that it has changed only by its bound fields.
  useBoundField(form, "marks");
  const onChange = useCallback((update) => api.setFieldValue("marks", update), [api]);
  const result = describeShort(piecesShortBy(view, serial, marks));
  return (
    <FormDialog
      form={form}
      title={t("kits.check.title")}
      onClose={onClose}
      submit={{ icon: "check", label: t(confirmKey, { result }) }}
    >
      <Text variant="label">{nameOfKit(view.item(serial.itemId), serial)}</Text>
      <ComponentMarks {...{ view, serial, marks, onChange }} />
    </FormDialog>
  );
}
