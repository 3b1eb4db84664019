import { Text as NativeText } from "react-native";
import { useColors } from "../../context/theme";
import { typography } from "../../styles/tokens";

const HEADINGS = new Set(["display", "title", "heading"]);
const centered = { textAlign: "center" };

/** `variant` names an entry of `typography`, and `tone` a colour of the palette. */
export function Text({ variant = "body", tone = "text", center, style, ...props }) {
  const colors = useColors();
  return (
    <NativeText
      role={HEADINGS.has(variant) ? "heading" : undefined}
      style={[typography[variant], { color: colors[tone] }, center && centered, style]}
      {...props}
    />
  );
}
