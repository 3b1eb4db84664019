import { StyleSheet, View } from "react-native";
import { useIsCramped } from "../../hooks/useWindowKind";
import { space } from "../../styles/tokens";

const gaps = StyleSheet.create(Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])));
const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  cramped: { alignItems: "flex-start" },
  whole: { width: "100%" },
  fill: { flex: 1, minWidth: 0 },
});

/** Children one under another. `gap` names an entry of `space`. */
export const Stack = ({ gap = "md", style, ...props }) => <View style={[gaps[gap], style]} {...props} />;

/** Children side by side. */
export const Row = ({ gap = "md", wrap, style, ...props }) => (
  <View style={[styles.row, gaps[gap], wrap && styles.wrap, style]} {...props} />
);

/** Takes the room that is left in a Row. */
export const Fill = ({ style, ...props }) => <View style={[styles.fill, style]} {...props} />;

/** Text with a control `aside`. Where large text leaves no room for both, the control goes under it. */
export function WithAside({ aside, children, gap, style }) {
  const isCramped = useIsCramped();
  const [Frame, Main] = isCramped ? [Stack, View] : [Row, Fill];
  return (
    <Frame gap={gap} style={[isCramped && styles.cramped, style]}>
      <Main style={isCramped && styles.whole}>{children}</Main>
      {aside}
    </Frame>
  );
}
