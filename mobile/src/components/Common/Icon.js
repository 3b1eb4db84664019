import Feather from "@expo/vector-icons/Feather";
import { memo } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useColors } from "../../context/theme";
import { toneColors } from "../../styles/palettes";
import { fonts, size as sizes } from "../../styles/tokens";

/** Decoration only: the text or label beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 22, tone = "accent" }) {
  const color = useColors()[tone];
  // The font is loaded before the first screen. Feather's own component would check that for every icon.
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, { fontSize: size, color }]}>
      {String.fromCodePoint(Feather.glyphMap[name])}
    </Text>
  );
});

export const IconSquare = memo(function IconSquare({ name, size = sizes.square, tone = "accent" }) {
  const backgroundColor = toneColors(useColors(), tone).ground;
  const square = { width: size, height: size, borderRadius: size / 3, alignItems: "center", justifyContent: "center" };
  return (
    <View style={[square, { backgroundColor }]}>
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
});

const styles = StyleSheet.create({ glyph: { fontFamily: fonts.icons, userSelect: "none" } });
