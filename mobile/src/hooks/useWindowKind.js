import { Dimensions, useWindowDimensions } from "react-native";
import { useTextScale } from "../platform/textScale";

const WIDE_WIDTH = 740;
// A phone on its side is as wide as a tablet, but too low for a table. The screen, unlike the window, keeps its
// height when the keyboard opens.
const TABLET_SIDE = 500;
const ROOMY_WIDTH = 1180;
const CRAMPED_WIDTH = 300;

/** The window's width, which large text divides. */
export const useWidthForText = () => useWindowDimensions().width / useTextScale();

/** Whether large text leaves a row too little room for two things side by side. */
export const useIsCramped = () => useWidthForText() < CRAMPED_WIDTH;

/** Whether the window takes the side menu and tables: a tablet, or a desktop's. */
export function useIsWide() {
  const width = useWidthForText();
  const screen = Dimensions.get("screen");
  return width >= WIDE_WIDTH && Math.min(screen.width, screen.height) >= TABLET_SIDE;
}

/** Whether a wide window also has room for the menu's full width, and for two columns of cards. */
export function useIsRoomy() {
  const width = useWidthForText();
  return useIsWide() && width >= ROOMY_WIDTH;
}
