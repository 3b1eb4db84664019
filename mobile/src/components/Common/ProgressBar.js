import { View } from "react-native";
import { themedStyles, useColors } from "../../context/theme";
import { radius } from "../../styles/tokens";

const percent = (fraction) => Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);

/** `value`, and the optional `mark` such as a minimum level, run from 0 to 1. */
export function ProgressBar({ label, value, mark, tone = "accent" }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent(value)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent(value)}%`, backgroundColor: colors[tone] }]} />
      {mark > 0 && <View style={[styles.mark, { left: `${percent(mark)}%` }]} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 12, borderRadius: radius.round, backgroundColor: colors.hairline },
  fill: { height: "100%", borderRadius: radius.round },
  mark: {
    position: "absolute",
    top: -4,
    bottom: -4,
    width: 3,
    marginLeft: -2,
    borderRadius: 2,
    backgroundColor: colors.text,
  },
}));
