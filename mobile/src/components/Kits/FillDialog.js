import { FILL_SOURCES, RIGHT_FOR_SOURCE } from "@benchstock/domain/changes/kits/fillKit.js";
import { componentCountSchema } from "@benchstock/domain/kits/list.js";
import { can } from "@benchstock/domain/permissions.js";
import { typedQuantitySchema } from "@benchstock/domain/quantity.js";
import { useState } from "react";
import * as v from "valibot";
import { submitChange } from "../../actions/queue";
import { useChangeForm, useClientId } from "../../hooks/useChangeForm";
import { useFormValues } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import { stockFor } from "../../queries/kits";
import { nameOfKit } from "../../utils/kits";
import { formatQuantity, joinFacts } from "../../utils/quantities";
import { FormChips, FormChoice, FormDialog, FormText, Text, useBoundField } from "../Common";
import { Stepper } from "../Movement/QuantityField";

const schemaUpTo = (short, message) =>
  v.object({
    source: v.string(),
    fromItemId: v.string(),
    quantity: v.pipe(typedQuantitySchema, componentCountSchema, v.maxValue(short, message)),
    note: v.string(),
  });

function HowMany({ form }) {
  const label = t("inventory.fields.quantity");
  return <Stepper isWhole label={label} heading={label} {...useBoundField(form, "quantity")} />;
}

/** Puts back what a kit lacks. It takes a row of `listShortages`, with the `report` to close first, if one is meant. */
export function FillDialog({ view, shortage, onClose }) {
  const { item, serial, component, report } = shortage;
  const clientId = useClientId();
  const [stock] = useState(() => stockFor(view, component));
  const allowed = FILL_SOURCES.filter((source) => can(view.actor, RIGHT_FOR_SOURCE[source], item.sectionId));
  const nearest = stock.find(({ sectionId }) => sectionId === item.sectionId) ?? stock[0];
  const form = useChangeForm({
    schema: schemaUpTo(component.short, t("kits.fill.only", { count: component.short })),
    initialValues: {
      source: "found",
      fromItemId: nearest?.id ?? "",
      quantity: String(Math.min(report?.quantity ?? Infinity, component.short)),
      note: "",
    },
    save: ({ fromItemId, ...values }) =>
      submitChange({
        kind: "kit.fill",
        clientId,
        serialId: serial.id,
        componentId: component.id,
        incidentId: report?.id,
        fromItemId: values.source === "stock" ? fromItemId : undefined,
        ...values,
      }),
    onSaved: onClose,
  });
  const { source } = useFormValues(form);
  const hasNoStock = source === "stock" && !stock.length;
  const optionOf = ({ id, nomenclature, sectionId, location, quantity, unitOfIssue }) => ({
    value: id,
    label: joinFacts(nomenclature, view.section(sectionId)?.name, location, formatQuantity(quantity, unitOfIssue)),
  });
  return (
    <FormDialog
      form={form}
      title={t("kits.fill.title")}
      onClose={onClose}
      submit={{ icon: "check", disabled: hasNoStock, label: t("kits.fill.confirm") }}
    >
      <Text variant="label">{component.nomenclature}</Text>
      <Text tone="quiet">{nameOfKit(item, serial)}</Text>
      <FormChips
        form={form}
        name="source"
        label={t("kits.fill.source")}
        hint={t(`kits.fill.hints.${hasNoStock ? "noStock" : source}`)}
        options={allowed.map((value) => ({ value, label: t(`kits.sources.${value}`) }))}
      />
      {source === "stock" && !hasNoStock && (
        <FormChoice form={form} name="fromItemId" label={t("kits.fill.from")} options={stock.map(optionOf)} />
      )}
      {component.short > 1 && <HowMany form={form} />}
      <FormText
        submits
        form={form}
        name="note"
        label={t(source === "receipt" ? "inventory.fields.documentNumber" : "kits.fill.note")}
        placeholder={t("inventory.movement.optional")}
      />
    </FormDialog>
  );
}
