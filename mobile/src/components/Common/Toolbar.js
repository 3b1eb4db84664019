import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { useIsWide } from "../../hooks/useWindowKind";
import { Row, Stack } from "./Layout";

/** A list's banner, search and filters: one under another, or in a wide window side by side. */
export function Toolbar({ children }) {
  if (!useIsWide()) return <Stack gap="sm">{children}</Stack>;
  return (
    <Row wrap gap="sm">
      {Children.map(children, (child) => child && <View style={styles.part}>{child}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({ part: { flexGrow: 1, flexShrink: 1, minWidth: 220 } });
