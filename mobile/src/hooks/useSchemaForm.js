import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { useRef, useState } from "react";
import * as v from "valibot";

function findProblems(schema, values) {
  const { issues } = v.safeParse(schema, values);
  if (!issues) return undefined;
  const messages = {};
  for (const issue of issues) messages[v.getDotPath(issue) ?? ""] ??= issue.message;
  // Held on the form and not its fields, so that a schema that changes with the stock leaves no stale error behind.
  return { form: messages, fields: {} };
}

/**
 * A form checked by a valibot schema: on submit, and from then on at each change.
 * `onSubmit` gets the schema's output. What it throws is shown by FormError, or beside the fields that the error's
 * `details` name, and the values stay. Bind inputs with the parts in components/Common/Form.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  const [failure, setFailure] = useState(null);
  const [failedAttempts, setFailedAttempts] = useState(0);
  const [boundFields] = useState(() => new Set());
  const submitting = useRef(false);
  const api = useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: ({ value }) => findProblems(schema, value) },
    onSubmit: ({ value }) => onSubmit(v.parse(schema, value)),
  });

  async function submit() {
    if (submitting.current) return;
    submitting.current = true;
    setFailure(null);
    const { values } = api.state;
    try {
      await api.handleSubmit();
      if (api.state.errorMap.onDynamic) setFailedAttempts((count) => count + 1);
    } catch (error) {
      setFailure({ error, values });
      setFailedAttempts((count) => count + 1);
    } finally {
      submitting.current = false;
    }
  }

  return { api, submit, failure, failedAttempts, boundFields, setValue: api.setFieldValue, reset: api.reset };
}

/** What is typed now, for previews and fields that depend on others. */
export const useFormValues = (form) => useStore(form.api.store, (state) => state.values);
