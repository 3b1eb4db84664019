import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { createContext, useContext, useEffect } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { usePreferences } from "../stores/preferences";
import { palettes } from "../styles/palettes";

const PaletteContext = createContext(palettes.light);

export function ThemeProvider({ children }) {
  const systemScheme = useColorScheme();
  const chosenScheme = usePreferences((state) => state.scheme);
  const colors = palettes[chosenScheme ?? systemScheme] ?? palettes.light;
  useEffect(() => {
    setBackgroundColorAsync(colors.page);
  }, [colors]);
  return (
    <PaletteContext value={colors}>
      <StatusBar style={colors.scheme === "dark" ? "light" : "dark"} />
      {children}
    </PaletteContext>
  );
}

export const useColors = () => useContext(PaletteContext);

/** Turns `(colors) => styles` into a hook. Each theme's sheet is built once. */
export function themedStyles(build) {
  const light = StyleSheet.create(build(palettes.light));
  const dark = StyleSheet.create(build(palettes.dark));
  return function useStyles() {
    return useColors().scheme === "dark" ? dark : light;
  };
}
