import { Dimensions, useWindowDimensions } from "react-native";

const WIDE_WIDTH = 740;
// A phone on its side is as wide as a tablet, but too low for a table. The screen, unlike the window, keeps its
// height when the keyboard opens.
const TABLET_SIDE = 500;
const ROOMY_WIDTH = 1180;

/** Whether the window takes the side menu and tables: a tablet, or a desktop's. */
export function useIsWide() {
  const { width, fontScale } = useWindowDimensions();
  const screen = Dimensions.get("screen");
  return width / fontScale >= WIDE_WIDTH && Math.min(screen.width, screen.height) >= TABLET_SIDE;
}

/** Whether a wide window also has room for the menu's full width, and for two columns of cards. */
export function useIsRoomy() {
  const { width, fontScale } = useWindowDimensions();
  return useIsWide() && width / fontScale >= ROOMY_WIDTH;
}
