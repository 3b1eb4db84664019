import { useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { typography } from "../../../styles/tokens";
import { Text } from "../Text";

const EM_SPACES = "\u2003".repeat(10);
const USUAL_WIDTH = EM_SPACES.length * typography.small.fontSize;

/** How much text is enlarged. A phone says so, and a browser does not: there the unseen `ruler` measures it. */
export function useTextScale() {
  const { fontScale } = useWindowDimensions();
  const [measured, setMeasured] = useState(1);
  const measure = ({ nativeEvent }) => setMeasured(Math.round((10 * nativeEvent.layout.width) / USUAL_WIDTH) / 10);
  const ruler = (
    <Text aria-hidden variant="small" style={styles.ruler} onLayout={measure}>
      {EM_SPACES}
    </Text>
  );
  return { scale: Math.max(fontScale, measured), ruler };
}

const styles = StyleSheet.create({ ruler: { position: "absolute", pointerEvents: "none" } });
