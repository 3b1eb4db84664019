import { useWindowDimensions } from "react-native";

/** How much the system enlarges text. */
export const useTextScale = () => useWindowDimensions().fontScale;
