import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { useIsSideways, useIsWide } from "../../hooks/useWindowKind";
import { Row, Stack } from "./Layout";

/** A list's banner, search and filters: one under another, or side by side in a wide window and on a phone on its side. */
export function Toolbar({ children }) {
  const [isWide, isSideways] = [useIsWide(), useIsSideways()];
  if (!isWide && !isSideways) return <Stack gap="sm">{children}</Stack>;
  return (
    <Row wrap gap="sm">
      {Children.map(children, (child) => child && <View style={styles.part}>{child}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({ part: { flexGrow: 1, flexShrink: 1, minWidth: 220 } });
