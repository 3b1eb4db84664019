import { StyleSheet, Text as NativeText } from "react-native";
import { themedStyles } from "../../context/theme";
import { typography } from "../../styles/tokens";

const HEADINGS = new Set(["display", "title", "heading"]);

// The web build works an inline style out at every render, and a sheet's only once.
const styles = StyleSheet.create({ ...typography, centered: { textAlign: "center" } });
const TONES = ["text", "quiet", "accent", "onPrimary", "good", "caution", "bad"];
const useTones = themedStyles((colors) => Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone] }])));

/** `variant` names an entry of `typography`, and `tone` a colour of the palette. */
export function Text({ variant = "body", tone = "text", center, style, ...props }) {
  const tones = useTones();
  return (
    <NativeText
      role={HEADINGS.has(variant) ? "heading" : undefined}
      // Any larger, and a long word would break in two.
      maxFontSizeMultiplier={variant === "display" ? 1.3 : undefined}
      style={[styles[variant], tones[tone], center && styles.centered, style]}
      {...props}
    />
  );
}
