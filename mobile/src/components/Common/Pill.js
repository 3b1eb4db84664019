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
    <Row gap="xs" style={[styles.pill, { backgroundColor }, style]}>
      {!!icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="tag" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.round, paddingHorizontal: 10, paddingVertical: 3, maxWidth: "100%" },
  label: { flexShrink: 1 },
});
