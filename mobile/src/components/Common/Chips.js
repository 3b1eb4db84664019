import { themedStyles } from "../../context/theme";
import { size, space } from "../../styles/tokens";
import { Field } from "./Field";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A toggle when `selected` is given, and otherwise a one-tap suggestion. */
export function Chip({
  label,
  icon,
  selected,
  role = selected === undefined ? "button" : "checkbox",
  style,
  ...props
}) {
  const styles = useStyles();
  const shownIcon = icon ?? (selected ? "check" : undefined);
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...props}
    >
      {!!shownIcon && <Icon name={shownIcon} size={16} />}
      <Text variant="label" tone="accent" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A toggle that shows a box to tick. */
export const CheckChip = (chip) => <Chip icon={chip.selected ? "check-square" : "square"} {...chip} />;

/** One of a few `options`, each `{ value, label, icon? }`, all in view. */
export function Chips({ label, hideLabel, hint, error, options, value, onChange }) {
  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error}>
      <Row wrap gap="sm" role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: space.md,
    borderWidth: 2,
    borderColor: colors.tint,
    paddingVertical: space.xs,
    // Round at one line, and clear of the words at several.
    borderRadius: size.square / 2,
    backgroundColor: colors.tint,
  },
  // Outlined and not filled, so that only a screen's main action is solid.
  selected: { borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
