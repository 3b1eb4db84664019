import { useMemo, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { themedStyles } from "../../../context/theme";
import { useTextScale } from "../../../platform/textScale";
import { space } from "../../../styles/tokens";
import { rowSurface } from "../Card";
import { LongList } from "../LongList";
import { ROW_HEIGHT } from "./cells";
import { fittingColumns } from "./columns";
import { Headings } from "./Headings";
import { TableRow } from "./TableRow";
import { useRowKeys } from "./useRowKeys";

const EDGE = space.sm;

function Grid({ label, rows, columns, scale, sort, onSort, chosenId, onChoose, empty, footer }) {
  const styles = useStyles();
  const list = useRef(null);
  const { currentId, onKeyDown, takeFocus, onFocus } = useRowKeys({ rows, list, chosenId, onChoose });
  const isStacked = columns.some(({ ownLine }) => ownLine);
  const shared = { columns, scale, style: isStacked ? styles.stackedLine : styles.line };
  function sortFromTop(next) {
    onSort(next);
    list.current.scrollToOffset({ offset: 0, animated: false });
  }
  return (
    <View style={styles.fill}>
      <View
        role="grid"
        aria-label={label}
        aria-rowcount={rows.length + 1}
        onKeyDown={onKeyDown}
        style={rows.length > 0 && styles.fill}
      >
        <Headings {...shared} sort={sort} onSort={rows.length ? sortFromTop : onSort} />
        {rows.length > 0 && (
          <LongList
            ref={list}
            role="rowgroup"
            data={rows}
            rowHeight={ROW_HEIGHT}
            renderItem={({ item: row, index }) => (
              <TableRow
                {...{ row, index, onChoose, onFocus }}
                {...shared}
                isChosen={row.id === chosenId}
                takeFocus={row.id === currentId ? takeFocus : undefined}
              />
            )}
          />
        )}
      </View>
      {rows.length === 0 && <ScrollView>{empty}</ScrollView>}
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

/**
 * A dense table that fills its parent, and draws only the rows in view. Each of `rows` has an `id`. `useSorted` gives
 * `rows`, `sort` and `onSort`. With `onChoose(row or null)`, a row can be chosen by a press or by Enter.
 *
 * A column is `{ key, label, width }` with `text(row)` or `render(row)`, and any of:
 * - `sortBy(row)`, which gives a text or a number, and makes its heading sort
 * - `grow`, its share of the room that is left
 * - `optional`, a number: the highest is the first to go when the table is narrow
 * - `isNumber`, `isCentered`, `strong`, `tone`, `hideLabel`
 * - `mayTakeLine`, which puts it on a line above the others when the table is narrow
 *
 * Keep `columns` and `onChoose` the same between renders, so that rows are not drawn again.
 */
export function Table({ columns, ...props }) {
  const styles = useStyles();
  const scale = useTextScale();
  const [frameWidth, setFrameWidth] = useState(0);
  const { shown, gridWidth } = useMemo(() => {
    const fitting = fittingColumns(columns, (frameWidth - 2 * EDGE) / scale);
    const width = Math.max(frameWidth, fitting.width * scale + 2 * EDGE);
    // Where the table scrolls sideways, a column with a line of its own stays within the part that shows first.
    const keptInView = (column) => (column.ownLine ? { ...column, outOfView: width - frameWidth } : column);
    return { shown: fitting.shown.map(keptInView), gridWidth: width };
  }, [columns, frameWidth, scale]);
  return (
    <View style={styles.frame}>
      <ScrollView
        horizontal
        testID="table"
        keyboardShouldPersistTaps="handled"
        scrollEnabled={gridWidth > frameWidth}
        onLayout={({ nativeEvent }) => setFrameWidth(Math.floor(nativeEvent.layout.width))}
        contentContainerStyle={{ width: gridWidth }}
      >
        {frameWidth > 0 && <Grid {...props} columns={shown} scale={scale} />}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    ...rowSurface(colors),
    flex: 1,
    overflow: "hidden",
  },
  fill: { flex: 1 },
  line: { flexDirection: "row", paddingHorizontal: EDGE },
  stackedLine: { flexDirection: "row", flexWrap: "wrap", paddingHorizontal: EDGE, paddingVertical: space.xs },
  footer: { padding: space.sm, borderTopWidth: 1, borderTopColor: colors.hairline },
}));
