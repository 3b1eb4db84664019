import { invalidField } from "@benchstock/domain/errors.js";
import { useStore } from "@tanstack/react-form";
import { useState } from "react";
import { t } from "../i18n";

/** The name under which a stale form's refusal is shown. */
export const STALE_FIELD = "stale";

/**
 * Keeps a form from being saved on facts that changed while it was open, until the person has seen the new ones.
 *
 * `facts` is what the result now depends on, as plain values by name. A name is seen as it stands when it first
 * appears. `seenBefore` gives earlier values, such as those of a refused change that the form corrects.
 *
 * The form shows a StaleNotice, and calls `check()` before it saves. `changed` lists the names that differ from
 * `seen`, and `accept(names)` takes them, or all, as seen.
 */
export function useStaleGuard(form, facts, seenBefore) {
  const [noted, setNoted] = useState({ ...facts, ...seenBefore });
  const names = Object.keys(facts);
  const seen = { ...facts, ...noted };
  if (names.some((name) => !(name in noted))) setNoted(seen);
  const changed = names.filter((name) => seen[name] !== facts[name]);
  // A form's own change shows in the view a moment before the form closes.
  const isSaving = useStore(form.api.store, (state) => state.isSubmitting || state.isSubmitSuccessful);

  function accept(some = changed) {
    setNoted((before) => ({ ...before, ...Object.fromEntries(some.map((name) => [name, facts[name]])) }));
  }

  function check() {
    if (changed.length) throw invalidField(STALE_FIELD, t("queue.stale.answerFirst"));
  }

  return { form, seen, changed: isSaving ? [] : changed, isSaving, accept, check };
}
