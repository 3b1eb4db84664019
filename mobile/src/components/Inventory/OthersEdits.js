import { useEffect, useState } from "react";
import { useFormValues } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import { editsOfItem } from "../../queries/edits";
import { describeValue } from "../../utils/changes";
import { Notice, StaleNotice, Text } from "../Common";

/** Gives the words for a field of an item, or of its `serial`, as it now stands, with who saved it if that is known. */
export const describeEditsOf = (view, item, serial) => (name) => {
  const isOfField = ({ serialId, fields }) => (serialId ?? undefined) === serial?.id && name in fields;
  const edit = editsOfItem(view, item.id).find(isOfField);
  const value = describeValue(name, (serial ?? item)[name], (id) => view.section(id)?.name) ?? t("loans.edits.empty");
  const field = t(`inventory.fields.${name}`);
  return t(edit ? "inventory.othersEdits.lineBy" : "inventory.othersEdits.line", {
    field,
    value,
    name: edit?.userName,
  });
};

/**
 * What others have saved since an editor opened. `stored` is the record as the form's values, which `guard` watches.
 * A field that was left alone follows the other edit. One that was typed in waits for the person's choice.
 * `describe(name)` words a field; without it, the value is shown bare.
 */
export function OthersEdits({ stored, guard, describe = (name) => stored[name] }) {
  const { form, seen, changed } = guard;
  const typed = useFormValues(form);
  const [opened] = useState(stored);
  const isLeftAlone = (name) => typed[name] === seen[name] || typed[name] === stored[name];
  const contested = changed.filter((name) => !isLeftAlone(name));
  const differs = (name) => stored[name] !== opened[name] && typed[name] === stored[name];
  const followed = guard.isSaving ? [] : Object.keys(stored).filter(differs);
  const takeTheirs = (names) => form.rebase(Object.fromEntries(names.map((name) => [name, stored[name]])));

  useEffect(() => {
    const leftAlone = changed.filter(isLeftAlone);
    if (!leftAlone.length) return;
    takeTheirs(leftAlone);
    guard.accept(leftAlone);
  });

  function keepBothNotes() {
    const added = typed.notes.startsWith(seen.notes) ? typed.notes.slice(seen.notes.length) : typed.notes;
    form.setValue("notes", `${stored.notes}\n${added.trim()}`.trim());
  }

  const lines = (names, tone) =>
    names.map((name) => (
      <Text key={name} selectable tone={tone}>
        {describe(name)}
      </Text>
    ));
  const answers = [
    ...(contested.includes("notes") ? [{ label: t("inventory.othersEdits.keepBoth"), onPress: keepBothNotes }] : []),
    { label: t("inventory.othersEdits.useTheirs"), onPress: () => takeTheirs(contested) },
    { label: t("inventory.othersEdits.keepMine") },
  ];
  return (
    <>
      <StaleNotice guard={guard} title={t("inventory.othersEdits.contested")} answers={answers}>
        {lines(contested, "caution")}
      </StaleNotice>
      {followed.length > 0 && <Notice title={t("inventory.othersEdits.followed")}>{lines(followed, "accent")}</Notice>}
    </>
  );
}
