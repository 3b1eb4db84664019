import { getBy, useStore } from "@tanstack/react-form";
import { useCallback, useEffect } from "react";
import { UNREADABLE_DAY } from "../../utils/days";
import { Button } from "./Button";
import { Chips } from "./Chips";
import { ChoiceField } from "./ChoiceField";
import { DayField } from "./DayField";
import { useScrollToMarked } from "./FormScroll";
import { ErrorNotice, Notice } from "./Notice";
import { TextField } from "./TextField";

/** Binds any input to a field of useSchemaForm: gives `{ value, onChange, error }`. */
export function useBoundField({ api, failure, boundFields }, name) {
  // `useField` would also draw the field again when a submit marks it as touched, which nothing shows.
  const value = useStore(api.store, (state) => getBy(state.values, name));
  const onChange = useCallback((next) => api.setFieldValue(name, next), [api, name]);
  const problem = useStore(api.store, (state) => state.errorMap.onDynamic?.[name]);
  useEffect(() => {
    boundFields.add(name);
    return () => boundFields.delete(name);
  }, [boundFields, name]);
  const refusal = failure?.values[name] === value ? failure?.error.details?.[name] : undefined;
  return { value, onChange, error: problem ?? refusal };
}

/** With `submits`, the keyboard's Enter sends the form. */
export function FormText({ form, name, submits, ...props }) {
  const enter = submits && { enterKeyHint: "go", onSubmitEditing: form.submit };
  return <TextField {...useBoundField(form, name)} {...enter} {...props} />;
}

export const FormChoice = ({ form, name, ...props }) => <ChoiceField {...useBoundField(form, name)} {...props} />;

export const FormChips = ({ form, name, ...props }) => <Chips {...useBoundField(form, name)} {...props} />;

/** The form holds a day, empty text, or UNREADABLE_DAY, which keeps it from being saved. */
export function FormDay({ form, name, ...props }) {
  const { onChange, ...field } = useBoundField(form, name);
  return (
    <DayField
      {...field}
      onChange={(day = "") => onChange(day)}
      onUnreadable={() => onChange(UNREADABLE_DAY)}
      {...props}
    />
  );
}

/** Whatever went wrong that no field shows. It also brings the first marked field into view. */
export function FormError({ form }) {
  const problems = useStore(form.api.store, (state) => state.errorMap.onDynamic);
  useScrollToMarked(form.failedAttempts);
  const error = form.failure?.error;
  const isBound = (name) => form.boundFields.has(name);
  const unbound = Object.keys(problems ?? {}).find((name) => !isBound(name));
  if (unbound !== undefined) return <Notice tone="bad" message={problems[unbound]} />;
  const refused = Object.keys(error?.details ?? {}).filter(isBound);
  if (error && refused.length === 0) return <ErrorNotice error={error} onRetry={form.submit} />;
  return null;
}

/** The form's error, if any, over the button that sends it. */
export function SubmitButton({ form, ...props }) {
  const busy = useStore(form.api.store, (state) => state.isSubmitting);
  return (
    <>
      <FormError form={form} />
      <Button busy={busy} onPress={form.submit} {...props} />
    </>
  );
}
