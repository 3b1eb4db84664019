import { isLent } from "@benchstock/domain/items.js";
import { addQuantities, typedQuantitySchema } from "@benchstock/domain/quantity.js";
import { useState } from "react";
import * as v from "valibot";
import { t } from "../../i18n";
import { size } from "../../styles/tokens";
import { spellOutUnit } from "../../utils/units";
import { Field, Fill, IconButton, Row, TextField, useBoundField } from "../Common";
import { CountIn } from "./CountIn";
import { usePieces } from "./usePieces";

const BUTTONS = {
  usual: { width: size.control + 10, height: size.control },
  compact: { width: size.control, height: size.square },
};

/** A number to type, between two buttons that a gloved thumb can use instead. `heading` stands over them. */
export function Stepper({ heading, isWhole, error: formError, style, ...input }) {
  const { value, onChange, compact } = input;
  const [unclear, setUnclear] = useState(null);
  const error = unclear?.value === value ? unclear.message : formError;
  const button = compact ? BUTTONS.compact : BUTTONS.usual;
  const step = (by) => () => {
    const { issues, output } = v.safeParse(typedQuantitySchema, value.trim() || "0");
    if (issues) setUnclear({ value, message: issues[0].message });
    else onChange(String(Math.max(0, addQuantities(output, by))));
  };
  return (
    <Field label={heading} error={error} style={style}>
      <Row gap="sm">
        <IconButton icon="minus" label={t("inventory.movement.less")} onPress={step(-1)} style={button} />
        <Fill>
          <TextField
            hideLabel
            selectTextOnFocus
            figure
            inputMode={isWhole ? "numeric" : "decimal"}
            aria-invalid={!!error}
            {...input}
          />
        </Fill>
        <IconButton icon="plus" label={t("inventory.movement.more")} onPress={step(1)} style={button} />
      </Row>
    </Field>
  );
}

export function QuantityField({ form, item, label }) {
  const field = useBoundField(form, "quantity");
  return (
    <Stepper {...field} label={label} heading={`${label} (${spellOutUnit(item.unitOfIssue)})`} isWhole={isLent(item)} />
  );
}

/** For what is handed over, moved or counted. Stock that comes by the pair, hundred or thousand can be counted in pieces. */
export function HandOverQuantityField({ form, item, label }) {
  const { countIn, ...field } = usePieces(item, useBoundField(form, "quantity"));
  const unit = countIn.value ? t("units.inPieces") : spellOutUnit(item.unitOfIssue);
  return (
    <>
      <Stepper {...field} label={label} heading={`${label} (${unit})`} isWhole={countIn.value || isLent(item)} />
      <CountIn item={item} {...countIn} />
    </>
  );
}
