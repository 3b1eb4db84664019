import { StyleSheet } from "react-native";
import { useIsShort } from "../../hooks/useWindowKind";
import { space } from "../../styles/tokens";
import { Button } from "./Button";
import { IconSquare } from "./Icon";
import { Stack } from "./Layout";
import { Text } from "./Text";

/** `action` takes a Button's props. */
export function EmptyState({ icon = "inbox", tone, title, message, action }) {
  const isShort = useIsShort();
  return (
    <Stack style={[styles.box, isShort && styles.short]}>
      {!isShort && <IconSquare name={icon} size={72} tone={tone} />}
      {!!title && (
        <Text variant="heading" center>
          {title}
        </Text>
      )}
      {!!message && (
        <Text tone="quiet" center>
          {message}
        </Text>
      )}
      {!!action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: "center", paddingHorizontal: space.md, paddingVertical: 32 },
  short: { paddingVertical: space.sm },
});
