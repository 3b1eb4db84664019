import { View } from "react-native";
import { themedStyles } from "../../context/theme";
import { useIsCramped, useIsNarrow } from "../../hooks/useWindowKind";
import { useTextScale } from "../../platform/textScale";
import { radius, size, space } from "../../styles/tokens";
import { Caption } from "./Caption";
import { Icon, IconSquare } from "./Icon";
import { Fill } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

// With less than this, a long word would break in two.
const ROOM_FOR_WORDS = 160;

/**
 * One line of a list. `leading` (or `icon`) and `trailing` flank the text, and children go under it.
 * Where a small phone or large text leaves no room, the icon goes and `trailing` moves under the text.
 * `action` is a separate control at the end, or under the text where it would squeeze it.
 * Variants: card (on a page), tinted (in a dialog), bare (in a card).
 */
export function ListRow(props) {
  const {
    title,
    subtitle,
    icon,
    leading,
    trailing,
    action,
    variant = "card",
    isCompact,
    onPress,
    chevron = !!onPress && !action,
    children,
    style,
    ...rest
  } = props;
  const styles = useStyles();
  const [isNarrow, isCramped] = [useIsNarrow(), useIsCramped()];
  const scale = useTextScale();
  const Body = onPress ? Touchable : View;
  return (
    <View style={[styles.row, !!action && styles.wrapping, styles[variant], style]}>
      <Body
        {...(onPress && { onPress })}
        style={[
          styles.body,
          variant === "bare" && styles.flush,
          isCompact && styles.compact,
          !!action && { flexBasis: ROOM_FOR_WORDS * scale },
        ]}
        {...rest}
      >
        {leading ??
          (!!icon &&
            (variant === "tinted"
              ? !isCramped && <Icon name={icon} />
              : !isNarrow && <IconSquare name={icon} size={44} />))}
        <Fill>
          <Text variant="label">{title}</Text>
          {!!subtitle && <Caption>{subtitle}</Caption>}
          {children}
          {isCramped && !!trailing && <View style={styles.under}>{trailing}</View>}
        </Fill>
        {!isCramped && trailing}
        {chevron && <Icon name="chevron-right" size={20} />}
      </Body>
      {!!action && <View style={[styles.action, variant === "bare" && styles.bareAction]}>{action}</View>}
    </View>
  );
}

/** The props that make a ListRow a box to tick. */
export const asTickBox = (isTicked) => ({
  role: "checkbox",
  "aria-checked": isTicked,
  leading: <Icon name={isTicked ? "check-square" : "square"} />,
  chevron: false,
});

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", borderRadius: radius.control },
  wrapping: { flexWrap: "wrap", justifyContent: "flex-end" },
  card: { backgroundColor: colors.card, borderColor: colors.hairline, borderWidth: 1 },
  tinted: { backgroundColor: colors.tint, paddingHorizontal: space.xs },
  body: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  flush: { paddingHorizontal: 0, paddingVertical: space.xs },
  compact: { minHeight: size.touch },
  under: { alignSelf: "flex-start", maxWidth: "100%" },
  action: { maxWidth: "100%", paddingRight: space.md, paddingVertical: space.xs },
  bareAction: { paddingLeft: space.sm, paddingRight: 0, paddingVertical: 0 },
}));
