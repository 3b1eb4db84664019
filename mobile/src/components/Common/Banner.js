import { useState } from "react";
import { View } from "react-native";
import { themedStyles } from "../../context/theme";
import { useIsCramped } from "../../hooks/useWindowKind";
import { radius, space } from "../../styles/tokens";
import { ChoiceDialog } from "./ChoiceField";
import { Icon } from "./Icon";
import { Row, WithAside } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

function Chooser({ title, variant, label, onPress, children }) {
  const styles = useStyles();
  return (
    <Touchable label={label} style={styles.chooser} onPress={onPress}>
      <Row gap="sm">
        <Text variant={variant} role={undefined} tone="onPrimary" style={styles.chosen}>
          {title}
        </Text>
        <Icon name="chevron-down" tone="onPrimary" />
      </Row>
      {children}
    </Touchable>
  );
}

/**
 * The violet block that opens a main screen; `slim` is for working lists. Text inside takes tone="onPrimary".
 * With `choice`, which is a ChoiceField's `{ label, options, value, onChange }`, a press on the title chooses another.
 */
export function Banner({ title, subtitle, slim, choice, aside, children }) {
  const styles = useStyles();
  const [isChoosing, setChoosing] = useState(false);
  const isCramped = useIsCramped();
  // A long name in heavy letters would fill a small screen.
  const [slimTitle, fullTitle] = isCramped ? ["label", "heading"] : ["heading", "display"];
  const under = !!subtitle && (
    <Text variant={slim ? "small" : "body"} tone="onPrimary">
      {subtitle}
    </Text>
  );
  return (
    <View style={[styles.banner, slim && styles.slim]}>
      <WithAside aside={aside}>
        {choice ? (
          <Chooser
            title={title}
            variant={slimTitle}
            label={[`${choice.label}: ${title}`, subtitle].filter(Boolean).join(". ")}
            onPress={() => setChoosing(true)}
          >
            {under}
          </Chooser>
        ) : (
          <>
            <Text variant={slim ? slimTitle : fullTitle} role="heading" tone="onPrimary">
              {title}
            </Text>
            {under}
          </>
        )}
      </WithAside>
      {children}
      {isChoosing && choice && <ChoiceDialog {...choice} onClose={() => setChoosing(false)} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { backgroundColor: colors.primary, borderRadius: radius.card, padding: space.lg, gap: space.md },
  slim: { borderRadius: radius.control, paddingHorizontal: space.gutter, paddingVertical: space.md },
  // It reaches into the banner's padding, so that it is large enough for a glove and the banner no higher.
  chooser: { justifyContent: "center", marginVertical: -space.md, paddingVertical: space.md },
  chosen: { flexShrink: 1 },
}));
