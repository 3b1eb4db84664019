import { invalidField } from "@benchstock/domain/errors.js";
import { idOfLot, lotNumberSchema } from "@benchstock/domain/lots.js";
import { typedQuantitySchema } from "@benchstock/domain/quantity.js";
import * as v from "valibot";
import { submitChange } from "../../actions/queue";
import { useChangeForm, useClientId } from "../../hooks/useChangeForm";
import { t } from "../../i18n";
import { guessedByLastCount, NO_LOT } from "../../queries/lots";
import { formatDay } from "../../utils/dates";
import { describeParts, nameOfLot } from "../../utils/lots";
import { formatQuantity } from "../../utils/quantities";
import { Caption, ConfirmDialog, FormDialog, Notice, Text } from "../Common";
import { DueDayField, dueFormFields } from "../Due/DueFields";
import { QuantityField } from "../Movement/QuantityField";
import { LotNumberField } from "./NewLotFields";

const schema = v.object({ lot: lotNumberSchema, dueOn: dueFormFields.dueOn, quantity: typedQuantitySchema });

/** Changes a lot's date or quantity, or puts stock that has no lot in a new one. */
export function EditLotDialog({ view, item, lot, onClose }) {
  const clientId = useClientId();
  const isNew = lot.id === NO_LOT;

  function save({ quantity, dueOn, ...named }) {
    if (isNew && view.state.lot(idOfLot(item.id, named.lot))?.quantity)
      throw invalidField("lot", t("lots.alreadyThere"));
    // Only what was changed is sent, so a new date does not depend on what has been issued meanwhile.
    const date = dueOn === (lot.dueOn ?? null) ? {} : { dueOn };
    const amounts = isNew || quantity !== lot.quantity ? { quantity, expected: isNew ? 0 : lot.quantity } : {};
    return submitChange({ kind: "lots.update", clientId, itemId: item.id, lots: [{ ...named, ...date, ...amounts }] });
  }

  const initialValues = { lot: lot.lot ?? "", dueOn: lot.dueOn ?? "", quantity: String(lot.quantity) };
  const form = useChangeForm({ schema, initialValues, save, onSaved: onClose });
  const submit = { icon: "check", label: t("common.save") };
  return (
    <FormDialog form={form} title={isNew ? t("lots.divide") : nameOfLot(lot)} submit={submit} onClose={onClose}>
      <Text variant="label">{item.nomenclature}</Text>
      {isNew && <LotNumberField form={form} />}
      <DueDayField form={form} label={t("lots.dueOn")} />
      <QuantityField form={form} item={item} label={t("inventory.fields.quantity")} />
      <Caption>{t("lots.editHint")}</Caption>
    </FormDialog>
  );
}

export function WriteOffDialog({ view, item, lot: opened, onClose }) {
  const clientId = useClientId();
  const now = view.state.lot(opened.id);
  const { lot, dueOn, quantity } = now?.quantity ? now : opened;
  const guessed = guessedByLastCount(item, opened);

  async function writeOff() {
    const note = t("lots.writeOff.note", { day: formatDay(dueOn ?? opened.dueOn) });
    await submitChange({
      kind: "transaction",
      type: "adjust",
      clientId,
      itemId: item.id,
      lot,
      quantity: -quantity,
      note,
    });
    onClose();
  }

  return (
    <ConfirmDialog
      danger
      visible
      title={t("lots.writeOff.title", { lot })}
      message={t("lots.writeOff.message", {
        quantity: formatQuantity(quantity, item.unitOfIssue),
        name: item.nomenclature,
      })}
      confirmLabel={t("lots.writeOff.action")}
      onConfirm={writeOff}
      onCancel={onClose}
    >
      {guessed.length > 0 && (
        <Notice
          tone="caution"
          message={t("lots.writeOff.guessed", { lots: describeParts({ ...item, lots: guessed }) })}
        />
      )}
    </ConfirmDialog>
  );
}
