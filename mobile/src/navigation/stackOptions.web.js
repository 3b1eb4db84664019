import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { OnlyOpenForms } from "./OnlyOpenForms";

function HiddenWhenCovered({ children }) {
  const isFocused = useIsFocused();
  // The home screen lies beneath a bookmarked address, and need not be drawn until someone goes back to it.
  const [wasShown, setWasShown] = useState(isFocused);
  if (isFocused && !wasShown) setWasShown(true);
  return <View style={{ flex: 1, visibility: isFocused ? "visible" : "hidden" }}>{wasShown && children}</View>;
}

/**
 * The stack takes a covered screen out of the layout. A long list there would measure its rows as empty and draw them
 * all, and lose its place. Under a "transparent" screen it keeps its size, and is only made invisible.
 */
export const stackOptions = {
  screenOptions: { headerShown: false, presentation: "transparentModal" },
  screenLayout: (screen) => (
    <HiddenWhenCovered>
      <OnlyOpenForms {...screen} />
    </HiddenWhenCovered>
  ),
};
