import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { themedStyles } from "../../../context/theme";
import { hasMouse } from "../../../platform/pointer";
import { radius, size, space } from "../../../styles/tokens";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

export const ROW_HEIGHT = hasMouse ? size.denseRow : size.touch;

/** Tab stops only at the controls of the row that the arrow keys are on. */
export const TabStopContext = createContext(0);

/** The place of a column's cells. With `ownLine`, it takes a line above the other columns. */
export const placeOf = ({ width, grow = 0, isNumber, ownLine, outOfView }, scale) => [
  layout.cell,
  isNumber && layout.number,
  ownLine ? [layout.ownLine, { paddingRight: outOfView + 6 }] : { flexBasis: width * scale, flexGrow: grow },
];

export const CellText = ({ strong, style, ...props }) => (
  <Text variant={strong ? "cellStrong" : "small"} style={[layout.text, style]} {...props} />
);

/** A control inside a row. It shows `text`, or its children, and is read out as `label`. */
export function CellButton({ text, label = text, plain, style, children, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      tabIndex={useContext(TabStopContext)}
      style={[styles.button, !plain && styles.tinted, style]}
      {...props}
    >
      {children ?? (
        <CellText strong tone="accent">
          {text}
        </CellText>
      )}
    </Touchable>
  );
}

const layout = StyleSheet.create({
  cell: { flexDirection: "row", alignItems: "center", gap: space.sm, minWidth: 0, paddingHorizontal: 6 },
  number: { justifyContent: "flex-end", paddingRight: 14 },
  ownLine: { width: "100%" },
  text: { flexShrink: 1, paddingVertical: 3 },
});

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: hasMouse ? ROW_HEIGHT - 6 : size.touch,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.small,
  },
  tinted: { paddingHorizontal: space.md, backgroundColor: colors.tint },
}));
