import { useState } from "react";
import { confirmByTouch } from "../platform/haptics";
import { newId } from "../platform/ids";
import { useSchemaForm } from "./useSchemaForm";

/** The id of a form's change. It is made when the form opens, so confirming twice saves once. */
export const useClientId = () => useState(newId)[0];

/**
 * A form that saves to the queue. What it opens with stays put while pulls change the rows beneath it, unless
 * `rebase(values)` sets some fields as if it had opened with them.
 */
export function useChangeForm({ schema, initialValues, save, onSaved }) {
  const [defaultValues, setDefaultValues] = useState(initialValues);
  const form = useSchemaForm({
    schema,
    defaultValues,
    async onSubmit(values) {
      await save(values);
      confirmByTouch();
      onSaved();
    },
  });

  function rebase(values) {
    const rebased = { ...defaultValues, ...values };
    setDefaultValues(rebased);
    // A field is compared with its default as it is set, so the form needs the new defaults first.
    form.api.update({ ...form.api.options, defaultValues: rebased });
    for (const [name, value] of Object.entries(values)) form.setValue(name, value);
  }

  return { ...form, rebase };
}

/** The latest attempt at a refused change, which the form that corrects it starts from. */
export const attemptOf = (review) => review?.lastAttempt?.change ?? review?.change;

/** The fields whose values differ from what a form opened with. An edit sends only these. A cached row may lack newer fields. */
export const changedFields = (before, after) =>
  Object.fromEntries(Object.entries(after).filter(([name, value]) => value !== (before[name] ?? null)));
