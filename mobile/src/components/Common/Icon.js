import { memo } from "react";
import { View } from "react-native";
import { useColors } from "../../context/theme";
import { toneColors } from "../../styles/palettes";
import { size as sizes } from "../../styles/tokens";
import { Glyph } from "./Glyph";

/** Decoration only: the text or label beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 22, tone = "accent" }) {
  return <Glyph aria-hidden name={name} size={size} color={useColors()[tone]} />;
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
