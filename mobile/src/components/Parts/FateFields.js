import { isLent, isSerialized } from "@benchstock/domain/items.js";
import { t } from "../../i18n";
import { oldNumberOf } from "../../queries/issueTerms";
import { Caption, CheckChip, Chips, Row, TextField } from "../Common";
import { RecentText } from "../Movement/RecentField";

/** Whether a serial is lent or fitted. `terms` is its `fateOf`, and `onChange` gets the `{fate}` that was chosen. */
export function FateChips({ item, terms, hideLabel, onChange }) {
  if (!isSerialized(item)) return null;
  return (
    <Chips
      hideLabel={hideLabel}
      label={t("parts.fate.label")}
      options={["lent", "fitted"].map((value) => ({ value, label: t(`parts.fate.${value}`) }))}
      value={terms.fitted ? "fitted" : "lent"}
      onChange={(fate) => onChange({ fate })}
    />
  );
}

/**
 * Takes back the part that an issue replaces. `number` and `fault` are the props of its two inputs, and `fittedNumbers`
 * the item's serials on that equipment. A serial that replaces another is fitted, so one tap says both.
 */
export function Exchange({ item, terms: { exchanges }, fittedNumbers = [], number, fault, compact, onChange }) {
  if ((isLent(item) && !isSerialized(item)) || item.category === "pol") return null;
  const serialNumber = oldNumberOf(number.value, fittedNumbers);
  return (
    <>
      <Row>
        <CheckChip
          label={t("parts.exchange.action")}
          selected={exchanges}
          onPress={() => onChange(exchanges ? { exchanges: false } : { exchanges: true, fate: "fitted" })}
        />
      </Row>
      {exchanges && <Caption>{t(`parts.exchange.${isSerialized(item) ? "ofSerial" : "ofQuantity"}`)}</Caption>}
      {exchanges && isSerialized(item) && (
        <RecentText
          {...number}
          compact={compact}
          autoFocus={!serialNumber}
          recent={fittedNumbers.length > 1 ? fittedNumbers : []}
          label={t("parts.exchange.serial")}
          hint={fittedNumbers.includes(serialNumber) && t("parts.exchange.onRecord")}
          autoCapitalize="characters"
          value={serialNumber}
        />
      )}
      {exchanges && (
        <TextField
          {...fault}
          compact={compact}
          label={t("loans.turnInForm.damage")}
          placeholder={t("inventory.movement.optional")}
        />
      )}
    </>
  );
}
