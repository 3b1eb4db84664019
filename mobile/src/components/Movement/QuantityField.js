import { isLent } from "@benchstock/domain/items.js";
import { addQuantities, typedQuantitySchema } from "@benchstock/domain/quantity.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { size } from "../../styles/tokens";
import { Field, Fill, IconButton, Row, TextField, useBoundField } from "../Common";

const stepper = { width: size.control + 10, height: size.control };

/** A number to type, between two buttons that a gloved thumb can use instead. */
export function QuantityField({ form, item, label }) {
  const { t } = useTranslation();
  const { value, onChange, error: formError } = useBoundField(form, "quantity");
  const [unclear, setUnclear] = useState(null);
  const error = unclear?.value === value ? unclear.message : formError;
  const step = (by) => () => {
    const { issues, output } = v.safeParse(typedQuantitySchema, value.trim() || "0");
    if (issues) setUnclear({ value, message: issues[0].message });
    else onChange(String(Math.max(0, addQuantities(output, by))));
  };
  return (
    <Field label={`${label} (${item.unitOfIssue})`} error={error}>
      <Row gap="sm">
        <IconButton icon="minus" label={t("inventory.movement.less")} onPress={step(-1)} style={stepper} />
        <Fill>
          <TextField
            hideLabel
            selectTextOnFocus
            figure
            inputMode={isLent(item) ? "numeric" : "decimal"}
            aria-invalid={!!error}
            {...{ label, value, onChange }}
          />
        </Fill>
        <IconButton icon="plus" label={t("inventory.movement.more")} onPress={step(1)} style={stepper} />
      </Row>
    </Field>
  );
}
