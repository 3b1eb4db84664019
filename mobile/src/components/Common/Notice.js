import { StyleSheet } from "react-native";
import { useColors } from "../../context/theme";
import { t } from "../../i18n";
import { toneColors, toneIcons } from "../../styles/palettes";
import { radius, space } from "../../styles/tokens";
import { describeError, isRetryable } from "../../utils/errors";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Row, WithAside } from "./Layout";
import { Text } from "./Text";

/** A tinted box. Tones: accent, good, caution, bad. `action` is `{ label, onPress }`. */
export function Notice({ tone = "accent", icon = toneIcons[tone], title, message, action, children, style }) {
  const colors = useColors();
  const backgroundColor = toneColors(colors, tone).ground;
  const button = action && <Button compact variant="plain" style={{ backgroundColor: colors.card }} {...action} />;
  return (
    <Row role={tone === "bad" ? "alert" : "status"} aria-live="polite" style={[styles.box, { backgroundColor }, style]}>
      <Icon name={icon} size={20} tone={tone} />
      <WithAside aside={button} style={styles.text}>
        {!!title && (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        )}
        {!!message && <Text tone={tone}>{message}</Text>}
        {children}
      </WithAside>
    </Row>
  );
}

/** Shows any error in words, with Retry where that may help. Shows nothing without an error. */
export function ErrorNotice({ error, onRetry }) {
  if (!error) return null;
  const action = onRetry && isRetryable(error) ? { label: t("common.retry"), onPress: onRetry } : undefined;
  return <Notice tone="bad" message={describeError(error)} action={action} />;
}

const styles = StyleSheet.create({
  text: { flex: 1, minWidth: 0 },
  box: { borderRadius: radius.control, paddingHorizontal: 14, paddingVertical: space.md },
});
