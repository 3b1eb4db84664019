import { memo, useEffect, useRef } from "react";
import { Pressable, View } from "react-native";
import { themedStyles } from "../../../context/theme";
import { useSteadyCallback } from "../../../hooks/useSteadyCallback";
import { CellText, placeOf, ROW_HEIGHT, TabStopContext } from "./cells";

function Cell({ column, row }) {
  if (column.render) return column.render(row);
  return (
    <CellText strong={column.strong} tone={column.tone} style={column.isNumber && alignRight}>
      {column.text(row)}
    </CellText>
  );
}

const alignRight = { textAlign: "right" };

/** `takeFocus(view)` is given to the row that the arrow keys are on, which may be drawn only after a scroll. */
export const TableRow = memo(function TableRow(props) {
  const { row, index, columns, scale, isChosen, takeFocus, onChoose, onFocus, style } = props;
  const styles = useStyles();
  const ref = useRef(null);
  useEffect(() => takeFocus?.(ref.current), [takeFocus, row.id]);
  const choose = useSteadyCallback(() => onChoose(row));
  const tabIndex = takeFocus ? 0 : -1;
  const Body = onChoose ? Pressable : View;
  const look = [style, styles.row, isChosen && styles.chosen];
  return (
    <Body
      ref={ref}
      role="row"
      aria-rowindex={index + 2}
      tabIndex={tabIndex}
      onFocus={() => onFocus(row)}
      {...(onChoose && { "aria-selected": isChosen, onPress: choose })}
      style={onChoose ? ({ hovered, pressed }) => [look, (hovered || pressed) && !isChosen && styles.pointed] : look}
    >
      {isChosen && <View style={styles.marker} />}
      <TabStopContext value={tabIndex}>
        {columns.map((column) => (
          <View key={column.key} role="cell" style={[placeOf(column, scale), column.isCentered && styles.centered]}>
            <Cell column={column} row={row} />
          </View>
        ))}
      </TabStopContext>
    </Body>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { minHeight: ROW_HEIGHT, borderTopWidth: 1, borderTopColor: colors.hairline, outlineOffset: -2 },
  chosen: { backgroundColor: colors.tint },
  pointed: { backgroundColor: colors.page },
  marker: { position: "absolute", left: 0, top: 0, bottom: 0, width: 4, backgroundColor: colors.accent },
  centered: { justifyContent: "center", paddingLeft: 1, paddingRight: 1 },
}));
