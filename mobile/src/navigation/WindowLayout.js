import { useContext } from "react";
import { StyleSheet, View } from "react-native";
import { Fill, SideMenu } from "../components/Common";
import { ShellContext } from "../context/shell";
import { useIsWide } from "../hooks/useWindowKind";

/** The stack of screens, with the menu at its side in a wide window. */
export function WindowLayout({ state, navigation, children }) {
  const { places } = useContext(ShellContext);
  const hasMenu = useIsWide() && places.length > 0;
  return (
    <View style={styles.window}>
      {hasMenu && <SideMenu state={state} navigation={navigation} />}
      <Fill>{children}</Fill>
    </View>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, flexDirection: "row" } });
