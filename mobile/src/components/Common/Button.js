import { memo, useRef, useState } from "react";
import { ActivityIndicator, View } from "react-native";
import { themedStyles, useColors } from "../../context/theme";
import { useIsSlow } from "../../hooks/useIsSlow";
import { useIsNarrow } from "../../hooks/useWindowKind";
import { fonts, radius, size, space } from "../../styles/tokens";
import { Icon } from "./Icon";
import { useTapShield } from "./TapShield";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const TONES = { primary: "onPrimary", secondary: "accent", plain: "accent", danger: "onPrimary", dangerPlain: "bad" };

const SPINNER_AFTER_MS = 200;

/** It gives way where the words need its room. */
const LeadingIcon = (icon) => !useIsNarrow() && <Icon size={20} {...icon} />;

/**
 * Variants: primary, secondary, plain, danger, dangerPlain. While an async `onPress` runs, taps are ignored.
 * `fullLabel` is read out where several buttons show the same `label`. One that `grows` shares its row's spare room.
 */
export function Button({
  label,
  fullLabel,
  icon,
  variant = "primary",
  compact,
  grows,
  busy,
  disabled,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  const shield = useTapShield();
  const running = useRef(false);
  const [waiting, setWaiting] = useState(false);
  const tone = disabled ? "quiet" : TONES[variant];
  const working = busy || waiting;
  const isSlow = useIsSlow(working, SPINNER_AFTER_MS);

  async function press(event) {
    if (running.current || busy) return;
    const outcome = onPress();
    if (!outcome?.then) return;
    shield(event);
    running.current = true;
    setWaiting(true);
    try {
      await outcome;
    } finally {
      running.current = false;
      setWaiting(false);
    }
  }

  return (
    <Touchable
      label={fullLabel ?? label}
      aria-busy={working}
      disabled={disabled}
      onPress={press}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        grows && styles.grows,
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {isSlow ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <LeadingIcon name={icon} tone={tone} />
      )}
      <Text variant="label" tone={tone} center style={[styles.label, !compact && styles.largeLabel]}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The usual button in a card or a row, for what is not the screen's main action. */
export const SmallButton = (props) => <Button compact variant="secondary" {...props} />;

/** A rounded square with an icon. `count` adds a badge, which `label` should also put into words. */
export const IconButton = memo(function IconButton({ icon, count, tone = "accent", plain, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.square, !plain && styles.secondary, style]} {...props}>
      <Icon name={icon} tone={tone} />
      {count > 0 && (
        <View style={styles.badge}>
          <Text variant="tag" tone="onPrimary" maxFontSizeMultiplier={1.2}>
            {count > 99 ? "99+" : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: size.control,
    borderRadius: radius.control,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
  },
  compact: { minHeight: size.touch, borderRadius: radius.small, paddingHorizontal: space.md },
  grows: { flexGrow: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.tint },
  danger: { backgroundColor: colors.danger },
  // Hollow, so that it is not taken for a tinted button, and not faded, because the label may be a countdown.
  disabled: { backgroundColor: colors.page, boxShadow: `inset 0 0 0 1px ${colors.hairline}`, opacity: 1 },
  label: { flexShrink: 1 },
  largeLabel: { fontFamily: fonts.heavy, fontSize: 17 },
  square: { width: size.square, height: size.square, borderRadius: 16, alignItems: "center", justifyContent: "center" },
  badge: {
    position: "absolute",
    top: -5,
    right: -5,
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 1,
    alignItems: "center",
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
}));
