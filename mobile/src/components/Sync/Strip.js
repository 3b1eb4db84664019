import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useColors } from "../../context/theme";
import { toneColors } from "../../styles/palettes";
import { pageColumn, space } from "../../styles/tokens";
import { Fill, Icon, Text, Touchable } from "../Common";

const line = { ...pageColumn, flexDirection: "row", alignItems: "center", gap: space.sm, paddingVertical: space.sm };

/** A line of status under the top bar. It opens `screen`, or calls `onPress`. */
export function Strip({ tone, icon, message, screen, onPress }) {
  const navigation = useNavigation();
  const backgroundColor = toneColors(useColors(), tone).ground;
  return (
    <View role="status" aria-live="polite" style={{ backgroundColor }}>
      <Touchable style={line} onPress={onPress ?? (() => navigation.navigate(screen))}>
        <Icon name={icon} size={18} tone={tone} />
        <Fill>
          <Text variant="label" tone={tone}>
            {message}
          </Text>
        </Fill>
        <Icon name="chevron-right" size={18} tone={tone} />
      </Touchable>
    </View>
  );
}
