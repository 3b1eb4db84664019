import { useState } from "react";
import { themedStyles } from "../../context/theme";
import { t } from "../../i18n";
import { radius, size, space } from "../../styles/tokens";
import { Button } from "./Button";
import { Caption } from "./Caption";
import { Dialog } from "./Dialog";
import { Field, inputStyles } from "./Field";
import { Icon } from "./Icon";
import { Fill } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const isAmong = (value, option, multiple) => (multiple ? value.includes(option.value) : option.value === value);

function Option({ option, multiple, selected, onPress }) {
  const styles = useStyles();
  const icons = multiple ? ["square", "check-square"] : ["circle", "check-circle"];
  return (
    <Touchable
      role={multiple ? "checkbox" : "radio"}
      label={option.label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.option, selected && styles.selected]}
    >
      <Fill>
        <Text variant="label">{option.label}</Text>
        {!!option.description && <Caption>{option.description}</Caption>}
      </Fill>
      <Icon name={icons[Number(selected)]} />
    </Touchable>
  );
}

/** A card of `options` to choose from. It closes at the first choice, unless it takes `multiple`. */
export function ChoiceDialog({ label, options, value, onChange, multiple, onClose }) {
  const isChosen = (option) => isAmong(value, option, multiple);

  function pick(option) {
    if (!multiple) {
      onClose();
      onChange(option.value);
    } else onChange(isChosen(option) ? value.filter((kept) => kept !== option.value) : [...value, option.value]);
  }

  return (
    <Dialog title={label} onClose={onClose} footer={multiple && <Button label={t("common.done")} onPress={onClose} />}>
      {options.length === 0 && <Text tone="quiet">{t("common.noOptions")}</Text>}
      {options.map((option) => (
        <Option
          key={String(option.value)}
          option={option}
          multiple={multiple}
          selected={isChosen(option)}
          onPress={() => pick(option)}
        />
      ))}
    </Dialog>
  );
}

/** Opens a card of `options`, each `{ value, label, description? }`. With `multiple`, `value` is an array. */
export function ChoiceField(props) {
  const { label, hideLabel, hint, error, placeholder, options, value, onChange, multiple, compact, disabled } = props;
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const chosen = options.filter((option) => isAmong(value, option, multiple)).map((option) => option.label);
  const summary = chosen.join(", ") || (placeholder ?? t("common.choose"));

  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error} style={props.style}>
      <Touchable
        label={`${label}: ${summary}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[styles.input, styles.padded, compact && styles.compact, !!error && styles.invalid]}
      >
        <Fill>
          <Text tone={chosen.length ? "text" : "quiet"}>{summary}</Text>
        </Fill>
        <Icon name="chevron-down" />
      </Touchable>
      {open && <ChoiceDialog {...{ label, options, value, onChange, multiple }} onClose={() => setOpen(false)} />}
    </Field>
  );
}

const useStyles = themedStyles((colors) => {
  const padded = { paddingHorizontal: 16, paddingVertical: space.sm, gap: space.sm };
  return {
    ...inputStyles(colors),
    padded,
    option: {
      ...padded,
      minHeight: size.control,
      flexDirection: "row",
      alignItems: "center",
      borderRadius: radius.control,
      borderWidth: 2,
      borderColor: colors.tint,
      backgroundColor: colors.tint,
    },
    selected: { borderColor: colors.accent },
  };
});
