import { SubmitButton } from "./Form";
import { Page } from "./Page";
import { useDiscardGuard } from "./useDiscardGuard";

/** A Page that asks before it is left with a changed form. `submit` is its SubmitButton's props, unless it has a `footer`. */
export function FormPage({ form, alsoChanged, submit, children, ...page }) {
  const question = useDiscardGuard(form, alsoChanged);
  return (
    <Page footer={submit && <SubmitButton form={form} {...submit} />} {...page}>
      {children}
      {question}
    </Page>
  );
}
