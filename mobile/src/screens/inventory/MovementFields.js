import { isLent, isSerialized } from "@benchstock/domain/items.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FormChips, FormText, Notice } from "../../components/Common";
import { HandOverQuantityField, QuantityField } from "../../components/Movement/QuantityField";
import { RecentField } from "../../components/Movement/RecentField";
import { SerialField } from "../../components/Movement/SerialField";
import { Holders, RepeatLastIssue } from "../../components/Movement/Shortcuts";
import { movableSerials, recentValues, valuesOfSerial } from "./movementForm";

/** An issue or a turn-in. */
export function HandOverFields({ form, view, item, type }) {
  const { t } = useTranslation();
  // Read once, so that a pull cannot move a choice under someone's finger.
  const [recent] = useState(() => ({
    people: recentValues(view, item, "toFrom"),
    jobs: recentValues(view, item, "jobRef"),
    lastIssue: view.transactionsOf(item.id).find((transaction) => transaction.type === "issue"),
  }));
  const fill = (values) => Object.entries(values).forEach(([name, value]) => form.setValue(name, String(value ?? "")));
  const conditions = ["on_hand", "unserviceable"].map((value) => ({
    value,
    label: t(`inventory.movement.conditions.${value}`),
  }));
  return (
    <>
      {type === "issue" && recent.lastIssue && <RepeatLastIssue item={item} last={recent.lastIssue} onFill={fill} />}
      {type === "turn_in" && !isSerialized(item) && item.quantityOut > 0 && (
        <Holders item={item} loans={view.state.loansOn(item.id)} onFill={fill} />
      )}
      {isSerialized(item) ? (
        <SerialField
          form={form}
          serials={movableSerials(view, item, type)}
          whenNone={t(`inventory.movement.noSerials.${type}`)}
          onPick={(serial) => fill(valuesOfSerial(serial))}
        />
      ) : (
        <HandOverQuantityField form={form} item={item} label={t("inventory.fields.quantity")} />
      )}
      {isSerialized(item) && type === "turn_in" && (
        <FormChips form={form} name="serialStatus" label={t("inventory.fields.condition")} options={conditions} />
      )}
      <RecentField
        form={form}
        name="toFrom"
        recent={recent.people}
        label={t(`inventory.movement.person.${type}`)}
        autoCapitalize="words"
      />
      <RecentField
        form={form}
        name="jobRef"
        recent={recent.jobs}
        label={t("inventory.fields.jobRef")}
        placeholder={t(isLent(item) ? "inventory.movement.required" : "inventory.movement.optional")}
        autoCapitalize="characters"
      />
    </>
  );
}

export function ReceiveFields({ form, item }) {
  const { t } = useTranslation();
  const optional = (name, label) => ({ form, name, label: t(label), placeholder: t("inventory.movement.optional") });
  return (
    <>
      <QuantityField form={form} item={item} label={t("inventory.fields.quantity")} />
      <FormText
        {...optional("jobRef", "inventory.movement.documentNumber")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormText {...optional("toFrom", "inventory.movement.person.receive")} />
    </>
  );
}

export function AdjustFields({ form, item, seen, onSee }) {
  const { t } = useTranslation();
  return (
    <>
      {seen !== item.quantity && (
        <Notice
          tone="caution"
          message={t("inventory.movement.moved", { seen, now: item.quantity })}
          action={{ label: t("inventory.movement.recounted"), onPress: () => onSee(item.quantity) }}
        />
      )}
      <QuantityField form={form} item={item} label={t("inventory.movement.counted")} />
      <FormText form={form} name="note" label={t("inventory.fields.note")} hint={t("inventory.hints.adjustNote")} />
    </>
  );
}
