import { View } from "react-native";
import { themedStyles } from "../../context/theme";
import { radius } from "../../styles/tokens";

/** Low stock against healthy stock. It is decoration: the figures stand beside it. */
export function StockBar({ items, low }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      {low > 0 && <View style={[styles.part, styles.low, { flexGrow: low }]} />}
      {items > low && <View style={[styles.part, styles.healthy, { flexGrow: items - low }]} />}
      {items === 0 && <View style={[styles.part, styles.empty]} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: "row", height: 10, gap: 3 },
  // One low item among thousands still shows.
  part: { minWidth: 10, borderRadius: radius.round },
  low: { backgroundColor: colors.caution },
  healthy: { backgroundColor: colors.good },
  empty: { flexGrow: 1, backgroundColor: colors.hairline },
}));
