import { View } from "react-native";
import { useColors } from "../../context/theme";
import { initialOf } from "../../utils/initials";
import { Text } from "./Text";

/** A person's first letter in a circle. */
export function Initial({ name, size = 44 }) {
  const circle = { width: size, height: size, borderRadius: size / 2, alignItems: "center", justifyContent: "center" };
  return (
    <View aria-hidden style={[circle, { backgroundColor: useColors().primary }]}>
      <Text variant={size > 56 ? "display" : "heading"} tone="onPrimary" allowFontScaling={false}>
        {initialOf(name)}
      </Text>
    </View>
  );
}
