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

/** Turns `(colors) => styles` into a hook. Each theme's sheet is built when first used. */
export function themedStyles(build) {
  const sheets = new Map();
  const sheetOf = (colors) => sheets.get(colors) ?? sheets.set(colors, StyleSheet.create(build(colors))).get(colors);
  return function useStyles() {
    return sheetOf(useColors());
  };
}
