import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormValues } from "../../hooks/useSchemaForm";
import { editsOfItem } from "../../queries/edits";
import { describeValue } from "../../utils/changes";
import { Notice, StaleNotice, Text } from "../Common";

function EditLine({ view, item, name, tone }) {
  const { t } = useTranslation();
  const edit = editsOfItem(view, item.id).find(({ serialId, fields }) => !serialId && name in fields);
  const value = describeValue(name, item[name], (id) => view.section(id)?.name) ?? t("loans.edits.empty");
  const field = t(`inventory.fields.${name}`);
  return (
    <Text selectable tone={tone}>
      {t(edit ? "inventory.othersEdits.lineBy" : "inventory.othersEdits.line", { field, value, name: edit?.userName })}
    </Text>
  );
}

/**
 * What others have saved since the item's editor opened. `stored` is the item as the form's values, which `guard`
 * watches. A field that was left alone follows the other edit. One that was typed in waits for the person's choice.
 */
export function OthersEdits({ view, item, stored, guard }) {
  const { t } = useTranslation();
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

  const lines = (names, tone) => names.map((name) => <EditLine key={name} {...{ view, item, name, tone }} />);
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
