import { createContext, useCallback, useContext, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

const DOUBLE_TAP_MS = 500;
const SIDE = 96;
const ShieldContext = createContext(() => {});

/** Gives a function that takes a press, and makes a second tap on the same spot do nothing. */
export const useTapShield = () => useContext(ShieldContext);

/** A confirmed form closes between the two taps of a double tap, and the second would press what lay beneath it. */
export function TapShield({ children }) {
  const [spot, setSpot] = useState(null);
  const cover = useCallback((press) => {
    const { pageX, pageY } = press?.nativeEvent ?? {};
    if (pageX > 0) setSpot({ left: pageX - SIDE / 2, top: pageY - SIDE / 2 });
  }, []);
  useEffect(() => {
    const timer = spot && setTimeout(setSpot, DOUBLE_TAP_MS, null);
    return () => clearTimeout(timer);
  }, [spot]);
  return (
    <ShieldContext value={cover}>
      <View style={styles.app}>
        {children}
        {spot && <View aria-hidden collapsable={false} style={[styles.shield, spot]} />}
      </View>
    </ShieldContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: "hidden" },
  shield: { position: "absolute", width: SIDE, height: SIDE },
});
