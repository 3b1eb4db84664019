import { Chip, Row } from "../../components/Common";
import { themedStyles } from "../../context/theme";
import { t } from "../../i18n";
import { TRANSACTION_ICONS } from "../../styles/icons";
import { radius, size } from "../../styles/tokens";
import { useList } from "./useList";

const ICONS = { issue: TRANSACTION_ICONS.issue, return: TRANSACTION_ICONS.turn_in };

/** The mode that is not on screen says how many lines it has waiting. */
export function ModeSwitch({ counter, onChange }) {
  const styles = useStyles();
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
          style={[styles.mode, mode === other && styles.other]}
          onPress={() => onChange(mode)}
        />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  mode: { flex: 1, minHeight: size.square, borderRadius: radius.control },
  // Only the chosen one is tinted, since a scan in the wrong mode moves stock the wrong way.
  other: { backgroundColor: colors.page, borderColor: colors.hairline },
}));
