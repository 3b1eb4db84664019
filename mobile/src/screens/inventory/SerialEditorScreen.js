import { idOfNewRow, noteSchema } from "@benchstock/domain/changes/shared.js";
import { SERIAL_STATUSES, serialFields } from "@benchstock/domain/items.js";
import * as v from "valibot";
import { submitChange } from "../../actions/queue";
import { Banner, FormChips, FormPage, FormText } from "../../components/Common";
import { DueFields, dueFormFields, dueFormValues } from "../../components/Due/DueFields";
import { itemFormScreen } from "../../components/Inventory/formScreen";
import { describeEditsOf, OthersEdits } from "../../components/Inventory/OthersEdits";
import { OrderField } from "../../components/Orders/OrderField";
import { attemptOf, changedFields, useChangeForm, useClientId } from "../../hooks/useChangeForm";
import { useGoBack } from "../../hooks/useGoBack";
import { useFormValues } from "../../hooks/useSchemaForm";
import { useStaleGuard } from "../../hooks/useStaleGuard";
import { t } from "../../i18n";
import { offeredOrder } from "../../queries/reorder";
import { describeStatus } from "../../utils/loans";

const schema = v.object({ ...serialFields, ...dueFormFields, note: noteSchema, orderId: v.string() });

const valuesOf = ({ serialNumber = "", status = "on_hand", condition, notes, ...due }) => ({
  serialNumber,
  status,
  condition: condition ?? "",
  notes: notes ?? "",
  ...dueFormValues(due),
});

function SerialForm({ view, item, serial, review, params, title }) {
  const clientId = useClientId();
  const attempt = attemptOf(review);

  async function save({ note, orderId, ...fields }) {
    guard.check();
    const common = { clientId, replaces: review?.id };
    if (!serial)
      return submitChange({
        kind: "serial.create",
        ...common,
        id: idOfNewRow(attempt ?? common),
        itemId: item.id,
        orderId: orderId || undefined,
        ...fields,
      });
    const edits = changedFields(serial, fields);
    if (!review && !Object.keys(edits).length) return;
    await submitChange({
      kind: "serial.update",
      ...common,
      serialId: serial.id,
      ...edits,
      note,
      expectedStatus: serial.status,
    });
  }

  const orderId = (!serial && offeredOrder(view, item.id, attempt, params.orderId)?.id) || "";
  const initialValues = { ...valuesOf({ ...serial, ...attempt }), orderId, note: attempt?.note ?? "" };
  const form = useChangeForm({ schema, initialValues, save, onSaved: useGoBack() });
  const stored = serial ? valuesOf(serial) : {};
  const guard = useStaleGuard(form, stored);
  const changesStatus = useFormValues(form).status !== serial?.status && !!serial;
  const named = (name) => ({ form, name, label: t(`inventory.fields.${name}`) });
  const statuses = SERIAL_STATUSES.filter((value) => !["issued", "lost"].includes(value) || serial?.status === value);

  return (
    <FormPage form={form} title={title} submit={{ icon: "check", label: t("common.save") }}>
      <Banner slim title={item.nomenclature} />
      <FormText {...named("serialNumber")} autoCapitalize="characters" autoCorrect={false} />
      {!serial && <OrderField {...{ form, view, item }} />}
      <FormChips
        {...named("status")}

        options={statuses.map((value) => ({
          value,
          label: describeStatus({ status: value, isFitted: value === "issued" && serial.isFitted }),
        }))}
      />
      {changesStatus && <FormText {...named("note")} hint={t("inventory.hints.statusNote")} />}
      <FormText {...named("condition")} />
      <DueFields form={form} />
      {serial && <OthersEdits {...{ stored, guard }} describe={describeEditsOf(view, item, serial)} />}
      <FormText multiline {...named("notes")} />
    </FormPage>
  );
}

export const SerialEditorScreen = itemFormScreen({
  titleKey: ({ serialId }) => (serialId ? "inventory.editSerial" : "inventory.addSerial"),
  mayTake: ["serial", "review"],
  right: "editSerials",
  Form: SerialForm,
});
