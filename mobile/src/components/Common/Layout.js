import { View } from "react-native";
import { space } from "../../styles/tokens";

/** Children one under another. `gap` names an entry of `space`. */
export const Stack = ({ gap = "md", style, ...props }) => <View style={[{ gap: space[gap] }, style]} {...props} />;

/** Children side by side. */
export function Row({ gap = "md", wrap, style, ...props }) {
  const row = { flexDirection: "row", alignItems: "center", gap: space[gap], flexWrap: wrap ? "wrap" : "nowrap" };
  return <View style={[row, style]} {...props} />;
}

/** Takes the room that is left in a Row. */
export const Fill = ({ style, ...props }) => <View style={[{ flex: 1, minWidth: 0 }, style]} {...props} />;
