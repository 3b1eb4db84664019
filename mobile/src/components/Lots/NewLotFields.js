import { isLent } from "@benchstock/domain/items.js";
import { idOfLot } from "@benchstock/domain/lots.js";
import { useState } from "react";
import { useFormValues } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import { formatDay } from "../../utils/dates";
import { FormText, Notice, Row, SmallButton } from "../Common";
import { DueDayField } from "../Due/DueFields";

export function LotNumberField({ form, ...props }) {
  return (
    <FormText
      form={form}
      name="lot"
      label={t("lots.number")}
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}

/** A receipt's `lot` and `dueOn`. For an item that never had a lot they wait behind a button. */
export function NewLotFields({ form, view, item }) {
  const { lot, dueOn } = useFormValues(form);
  const [isOpen, setOpen] = useState(item.quantityInLots != null || !!lot || !!dueOn);
  if (isLent(item)) return null;
  if (!isOpen) {
    return (
      <Row>
        <SmallButton icon="plus" label={t("lots.add")} onPress={() => setOpen(true)} />
      </Row>
    );
  }
  const known = view.state.lot(idOfLot(item.id, lot));
  const hasOtherDate = known?.quantity > 0 && !!known.dueOn && !!dueOn && known.dueOn !== dueOn;
  return (
    <>
      <LotNumberField form={form} placeholder={t("inventory.movement.optional")} />
      <DueDayField form={form} label={t("lots.dueOn")} />
      {hasOtherDate && (
        <Notice tone="caution" icon="calendar" message={t("lots.otherDate", { day: formatDay(known.dueOn) })} />
      )}
    </>
  );
}
