import { memo } from "react";
import { StyleSheet, Text as NativeText } from "react-native";
import { themedStyles } from "../../context/theme";
import { joinBreakably } from "../../platform/lineBreaks";
import { typography } from "../../styles/tokens";

const HEADINGS = new Set(["display", "title", "heading"]);

// The web build works an inline style out at every render, and a sheet's only once.
const styles = StyleSheet.create({ ...typography, centered: { textAlign: "center" } });
const TONES = ["text", "quiet", "accent", "onPrimary", "good", "caution", "bad"];
const useTones = themedStyles((colors) => Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone] }])));

// Stock names have no space after their commas, and a narrow line would break them inside a word. A comma
// between digits is part of a number.
const UP_TO_A_COMMA = /(?:\d,(?=\d)|[^,])+,*|,+/g;

// An email address has no spaces at all.
const EMAIL = /^[^\s@]+@[^\s@]+$/;
const UP_TO_A_MARK = /[^.@]+[.@]*|[.@]+/g;

/** Text with the places marked at which a line may break. */
export function breakable(text) {
  if (typeof text !== "string") return text;
  if (text.includes(",")) return joinBreakably(text.match(UP_TO_A_COMMA));
  return EMAIL.test(text) ? joinBreakably(text.match(UP_TO_A_MARK)) : text;
}

/** `variant` names an entry of `typography`, and `tone` a colour of the palette. */
export const Text = memo(function Text({ variant = "body", tone = "text", center, style, children, ...props }) {
  const tones = useTones();
  const role = "role" in props ? props.role : HEADINGS.has(variant) ? "heading" : undefined;
  return (
    <NativeText
      role={role}
      aria-level={role === "heading" ? 2 : undefined}
      // Any larger, and a long word would break in two.
      maxFontSizeMultiplier={variant === "display" ? 1.3 : undefined}
      style={[styles[variant], tones[tone], center && styles.centered, style]}
      {...props}
    >
      {props.numberOfLines === 1 || props.selectable ? children : breakable(children)}
    </NativeText>
  );
});
