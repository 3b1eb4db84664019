import { useState } from "react";
import { TextInput, View } from "react-native";
import { themedStyles, useColors } from "../../context/theme";
import { useIsNarrow } from "../../hooks/useWindowKind";
import { t } from "../../i18n";
import { fonts, space } from "../../styles/tokens";
import { IconButton } from "./Button";
import { Field, inputStyles } from "./Field";
import { Icon } from "./Icon";

/** `onChange` gets the text. `secret` makes it a password, and `figure` a large number. `trailing` sits inside, after the text. */
export function TextField(props) {
  const { label, hideLabel, hint, error, icon, trailing, secret, compact, figure, onChange, style, ...input } = props;
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const trackFocus = (isFocused, listener) => (event) => {
    setFocused(isFocused);
    listener?.(event);
  };
  const frame = [compact && styles.compact, input.readOnly && styles.locked, focused && styles.focused];
  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error} style={style}>
      <View style={[styles.input, frame, !!error && styles.invalid]}>
        {!!icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} tone="quiet" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          keyboardAppearance={colors.scheme}
          placeholderTextColor={colors.quiet}
          {...(secret && { secureTextEntry: !revealed, autoCapitalize: "none", autoCorrect: false })}
          {...input}
          onChangeText={onChange}
          onFocus={trackFocus(true, input.onFocus)}
          onBlur={trackFocus(false, input.onBlur)}
          style={[
            styles.text,
            !!icon && styles.afterIcon,
            figure && styles.figure,
            input.multiline && styles.multiline,
          ]}
        />
        {secret && (
          <IconButton
            plain
            icon={revealed ? "eye-off" : "eye"}
            label={t(revealed ? "common.hidePassword" : "common.showPassword")}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

export function SearchField({ label, value, onChange, ...props }) {
  const styles = useStyles();
  const clear = !!value && (
    <IconButton plain icon="x" label={t("common.clearSearch")} style={styles.clear} onPress={() => onChange("")} />
  );
  return (
    <TextField
      compact
      hideLabel
      icon={!useIsNarrow() && "search"}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={clear}
      {...{ label, value, onChange }}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  ...inputStyles(colors),
  locked: { backgroundColor: colors.tint, borderColor: colors.hairline },
  icon: { paddingLeft: 14 },
  text: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 16,
    paddingVertical: space.sm,
    fontFamily: fonts.body,
    fontSize: 17,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  figure: { fontFamily: fonts.heavy, fontSize: 24, textAlign: "center" },
  // It reaches into the frame's border. Otherwise the first letter would heighten the field, and move the list below.
  clear: { marginVertical: -1 },
  afterIcon: { paddingLeft: space.sm },
  multiline: { minHeight: 100, paddingVertical: 14, textAlignVertical: "top" },
}));
