import { can } from "@benchstock/domain/permissions.js";
import { useState } from "react";
import * as v from "valibot";
import { submitChange } from "../../actions/queue";
import { changedFields, useChangeForm, useClientId } from "../../hooks/useChangeForm";
import { useView } from "../../hooks/useSnapshot";
import { useStaleGuard } from "../../hooks/useStaleGuard";
import { t } from "../../i18n";
import { nameOfDue } from "../../utils/due";
import { FormDialog, SmallButton, Text } from "../Common";
import { describeEditsOf, OthersEdits } from "../Inventory/OthersEdits";
import { DueFields, dueFormFields, dueFormValues } from "./DueFields";

const schema = v.object(dueFormFields);

export function NextDateDialog({ onClose, ...opened }) {
  const view = useView();
  const item = view.item(opened.item.id) ?? opened.item;
  const serial = view.serial(opened.serial?.id) ?? opened.serial;
  const stored = dueFormValues(serial ?? item);
  const clientId = useClientId();
  const edit = serial ? { kind: "serial.update", serialId: serial.id } : { kind: "item.update", itemId: item.id };
  const form = useChangeForm({
    schema,
    initialValues: stored,
    save(due) {
      guard.check();
      const edits = changedFields(serial ?? item, due);
      return Object.keys(edits).length > 0 && submitChange({ ...edit, clientId, ...edits });
    },
    onSaved: onClose,
  });
  const guard = useStaleGuard(form, stored);
  return (
    <FormDialog form={form} title={t("due.next")} submit={{ icon: "check", label: t("common.save") }} onClose={onClose}>
      <Text variant="label">{nameOfDue({ item, serial })}</Text>
      <OthersEdits {...{ stored, guard }} describe={describeEditsOf(view, item, serial)} />
      <DueFields form={form} />
    </FormDialog>
  );
}

/** For those who may set the date. In a list that recycles its rows, pass `onPress` and keep the dialog outside. */
export function NextDateButton({ actor, item, serial, onPress }) {
  const [isOpen, setOpen] = useState(false);
  if (!can(actor, serial ? "editSerials" : "manageItems", item.sectionId)) return null;
  return (
    <>
      <SmallButton
        label={t("due.next")}
        fullLabel={`${t("due.next")}: ${nameOfDue({ item, serial })}`}
        onPress={onPress ?? (() => setOpen(true))}
      />
      {isOpen && <NextDateDialog item={item} serial={serial} onClose={() => setOpen(false)} />}
    </>
  );
}
