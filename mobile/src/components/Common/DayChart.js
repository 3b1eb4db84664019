import { View } from "react-native";
import { themedStyles } from "../../context/theme";
import { t } from "../../i18n";
import { space } from "../../styles/tokens";
import { formatDate } from "../../utils/dates";
import { Row, Stack } from "./Layout";
import { Text } from "./Text";

const AxisLabel = (props) => <Text variant="tag" tone="quiet" {...props} />;

/**
 * A bar for each day that `starts` begins; a value of null is shaded as unknown. `label` says in words what it shows.
 * `mark` draws a line across it, such as a minimum. With `joined`, the bars touch and read as a level.
 */
export function DayChart({ label, starts, values, loading, mark = 0, joined, format = String }) {
  const styles = useStyles();
  const top = Math.max(mark, ...values) || 1;
  const share = (value) => `${(100 * Math.max(0, value)) / top}%`;
  const bar = (value) => [joined ? styles.level : styles.bar, { height: share(value) }];
  return (
    <Stack gap="xs">
      <Stack accessible role="img" aria-label={label} gap="xs">
        <AxisLabel>{format(top)}</AxisLabel>
        <View style={[styles.plot, !joined && styles.spaced]}>
          {values.map((value, day) => (
            <View key={day} style={value === null ? styles.unknown : value > 0 ? bar(value) : styles.none} />
          ))}
          {mark > 0 && <View style={[styles.mark, { bottom: share(mark) }]} />}
        </View>
        <Row style={styles.days}>
          <AxisLabel>{formatDate(starts[0])}</AxisLabel>
          <AxisLabel>{t("dashboard.charts.today")}</AxisLabel>
        </Row>
      </Stack>
      {values.includes(null) && !loading && (
        <Text variant="small" tone="quiet">
          {t("dashboard.charts.unknownDays")}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  plot: {
    height: 96,
    flexDirection: "row",
    alignItems: "flex-end",
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
  spaced: { gap: 3 },
  bar: {
    flex: 1,
    minHeight: 3,
    borderTopLeftRadius: space.xs,
    borderTopRightRadius: space.xs,
    backgroundColor: colors.primary,
  },
  level: { flex: 1, minHeight: 3, borderTopWidth: 3, borderTopColor: colors.accent, backgroundColor: colors.tint },
  none: { flex: 1 },
  unknown: { flex: 1, height: "100%", backgroundColor: colors.outline, opacity: 0.3 },
  mark: { position: "absolute", left: 0, right: 0, height: 2, backgroundColor: colors.caution },
  days: { justifyContent: "space-between" },
}));
