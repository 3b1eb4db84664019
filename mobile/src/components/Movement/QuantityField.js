import { isLent } from "@benchstock/domain/items.js";
import { addQuantities, typedQuantitySchema } from "@benchstock/domain/quantity.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { size } from "../../styles/tokens";
import { spellOutUnit } from "../../utils/units";
import { Field, Fill, IconButton, Row, TextField, useBoundField } from "../Common";
import { CountIn } from "./CountIn";
import { usePieces } from "./usePieces";

const stepper = { width: size.control + 10, height: size.control };

/** A number to type, between two buttons that a gloved thumb can use instead. */
function Stepper({ label, unit, isWhole, value, onChange, error: formError }) {
  const { t } = useTranslation();
  const [unclear, setUnclear] = useState(null);
  const error = unclear?.value === value ? unclear.message : formError;
  const step = (by) => () => {
    const { issues, output } = v.safeParse(typedQuantitySchema, value.trim() || "0");
    if (issues) setUnclear({ value, message: issues[0].message });
    else onChange(String(Math.max(0, addQuantities(output, by))));
  };
  return (
    <Field label={`${label} (${unit})`} error={error}>
      <Row gap="sm">
        <IconButton icon="minus" label={t("inventory.movement.less")} onPress={step(-1)} style={stepper} />
        <Fill>
          <TextField
            hideLabel
            selectTextOnFocus
            figure
            inputMode={isWhole ? "numeric" : "decimal"}
            aria-invalid={!!error}
            {...{ label, value, onChange }}
          />
        </Fill>
        <IconButton icon="plus" label={t("inventory.movement.more")} onPress={step(1)} style={stepper} />
      </Row>
    </Field>
  );
}

export function QuantityField({ form, item, label }) {
  const field = useBoundField(form, "quantity");
  return <Stepper {...field} label={label} unit={spellOutUnit(item.unitOfIssue)} isWhole={isLent(item)} />;
}

/** For what is handed over. Stock that comes by the pair, hundred or thousand can be counted in pieces. */
export function HandOverQuantityField({ form, item, label }) {
  const { t } = useTranslation();
  const { countIn, ...field } = usePieces(item, useBoundField(form, "quantity"));
  const unit = countIn.value ? t("units.inPieces") : spellOutUnit(item.unitOfIssue);
  return (
    <>
      <Stepper {...field} label={label} unit={unit} isWhole={countIn.value || isLent(item)} />
      <CountIn item={item} {...countIn} />
    </>
  );
}
