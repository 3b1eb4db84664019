import { View } from "react-native";
import { themedStyles } from "../../context/theme";
import { radius, space } from "../../styles/tokens";
import { Caption } from "./Caption";
import { WithAside } from "./Layout";
import { Text } from "./Text";

export const rowSurface = (colors) => ({
  backgroundColor: colors.card,
  borderColor: colors.hairline,
  borderWidth: 1,
  borderRadius: radius.control,
});

export const cardSurface = (colors) => ({ ...rowSurface(colors), borderRadius: radius.card, boxShadow: colors.shadow });

/** `aside` sits opposite the title: a pill or a small button. */
export function Card({ title, aside, children, style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      {!!title && (
        <WithAside aside={aside}>
          <Text variant="heading">{title}</Text>
        </WithAside>
      )}
      {children}
    </View>
  );
}

/** A label over its value, for the facts on a card. */
export function Fact({ label, children }) {
  return (
    <View>
      <Caption>{label}</Caption>
      <Text variant="label" selectable>
        {children}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { ...cardSurface(colors), padding: space.gutter, gap: space.md },
}));
