import { View } from "react-native";
import { themedStyles } from "../../context/theme";
import { radius, space } from "../../styles/tokens";
import { WithAside } from "./Layout";
import { Text } from "./Text";

/** The violet block that opens a main screen; `slim` is for working lists. Text inside takes tone="onPrimary". */
export function Banner({ title, subtitle, slim, aside, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.banner, slim && styles.slim]}>
      <WithAside aside={aside}>
        <Text variant={slim ? "heading" : "display"} tone="onPrimary">
          {title}
        </Text>
        {!!subtitle && (
          <Text variant={slim ? "small" : "body"} tone="onPrimary">
            {subtitle}
          </Text>
        )}
      </WithAside>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { backgroundColor: colors.primary, borderRadius: radius.card, padding: space.lg, gap: space.md },
  slim: { borderRadius: radius.control, paddingHorizontal: space.gutter, paddingVertical: space.md },
}));
