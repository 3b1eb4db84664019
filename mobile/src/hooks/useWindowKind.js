import { Dimensions, useWindowDimensions } from "react-native";
import { useTextScale } from "../platform/textScale";

const WIDE_WIDTH = 740;
// A phone on its side is as wide as a tablet, but too low for a table. The screen, unlike the window, keeps its
// height when the keyboard opens.
const TABLET_SIDE = 500;
const ROOMY_WIDTH = 1180;
const NARROW_WIDTH = 350;
const CRAMPED_WIDTH = 300;
const SHORT_HEIGHT = 640;
// An upright phone whose keyboard is open is low too, but never this wide.
const SIDEWAYS_WIDTH = 560;

/** The window's width, which large text divides. */
export const useWidthForText = () => useWindowDimensions().width / useTextScale();

/** Whether a small phone, or large text, leaves no room for an icon that only decorates its words. */
export const useIsNarrow = () => useWidthForText() < NARROW_WIDTH;

/** Whether the window is too low for what only decorates a page. */
export const useIsShort = () => useWindowDimensions().height < SHORT_HEIGHT;

/** Whether the window is as low and wide as a phone on its side. */
export function useIsSideways() {
  const { width, height } = useWindowDimensions();
  return height < TABLET_SIDE && width >= SIDEWAYS_WIDTH;
}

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
