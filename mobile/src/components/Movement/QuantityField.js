import { isLent } from "@benchstock/domain/items.js";
import { addQuantities, readingsOfQuantity } from "@benchstock/domain/quantity.js";
import { useTranslation } from "react-i18next";
import { size } from "../../styles/tokens";
import { Field, Fill, IconButton, Row, TextField, useBoundField } from "../Common";

const stepper = { width: size.control + 10, height: size.control };

/** A number to type, between two buttons that a gloved thumb can use instead. */
export function QuantityField({ form, item, label }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useBoundField(form, "quantity");
  const step = (by) => () => onChange(String(Math.max(0, addQuantities(readingsOfQuantity(value)[0] ?? 0, by))));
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
