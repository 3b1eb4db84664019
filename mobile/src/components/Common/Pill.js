import { StyleSheet } from "react-native";
import { useColors } from "../../context/theme";
import { toneColors } from "../../styles/palettes";
import { radius } from "../../styles/tokens";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

/** Tones: accent, quiet, good, caution, bad. */
export function Pill({ label, icon, tone = "accent", style }) {
  const backgroundColor = toneColors(useColors(), tone).ground;
  return (
    <Row style={[styles.holder, style]}>
      <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
        {!!icon && <Icon name={icon} size={13} tone={tone} />}
        <Text variant="tag" tone={tone} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as wide as its text inside a column.
  holder: { maxWidth: "100%" },
  pill: { borderRadius: radius.round, paddingHorizontal: 10, paddingVertical: 3, flexShrink: 1 },
  label: { flexShrink: 1 },
});
