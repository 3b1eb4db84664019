import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Chip, Row } from "../../components/Common";
import { TRANSACTION_ICONS } from "../../styles/icons";
import { radius, size } from "../../styles/tokens";
import { useList } from "./useList";

const ICONS = { issue: TRANSACTION_ICONS.issue, return: TRANSACTION_ICONS.turn_in };

/** The mode that is not on screen says how many lines it has waiting. */
export function ModeSwitch({ counter, onChange }) {
  const { t } = useTranslation();
  const other = counter.mode === "issue" ? "return" : "issue";
  const count = useList({ ...counter, mode: other }, ({ lines }) => lines.length);
  return (
    <Row gap="sm" role="radiogroup" aria-label={t("counter.modes.label")}>
      {Object.entries(ICONS).map(([mode, icon]) => (
        <Chip
          key={mode}
          role="radio"
          icon={icon}
          label={t(`counter.modes.${mode}`) + (mode === other && count ? ` (${count})` : "")}
          selected={mode === counter.mode}
          style={styles.mode}
          onPress={() => onChange(mode)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ mode: { flex: 1, minHeight: size.square, borderRadius: radius.control } });
