import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";

function HiddenWhenCovered({ children }) {
  return <View style={{ flex: 1, visibility: useIsFocused() ? "visible" : "hidden" }}>{children}</View>;
}

/**
 * The stack takes a covered screen out of the layout. A long list there would measure its rows as empty and draw them
 * all, and lose its place. Under a "transparent" screen it keeps its size, and is only made invisible.
 */
export const stackOptions = {
  screenOptions: { headerShown: false, presentation: "transparentModal" },
  screenLayout: ({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>,
};
