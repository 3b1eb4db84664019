import { StyleSheet } from "react-native";
import { usePane } from "../../hooks/usePane";
import { useIsWide } from "../../hooks/useWindowKind";
import { pageColumn, space } from "../../styles/tokens";
import { FormScroll } from "./FormScroll";
import { Frame } from "./Frame";
import { Stack } from "./Layout";
import { LongList } from "./LongList";
import { useSorted } from "./Table/columns";
import { TablePage } from "./Table/TablePage";

/**
 * A screen whose children scroll. `footer` is pinned above the keyboard. `actions` go in a bar under the page or, in
 * a wide window, in the top bar. With `fullWidth` it is not held to a column.
 */
export function Page({ fullWidth, children, ...frame }) {
  const isInPane = !!usePane();
  return (
    <Frame {...frame}>
      {(paddingBottom) => (
        <FormScroll
          tabIndex={0}
          contentContainerStyle={[
            styles.content,
            !fullWidth && pageColumn,
            isInPane && styles.inPane,
            { paddingBottom },
          ]}
        >
          {children}
        </FormScroll>
      )}
    </Frame>
  );
}

const CARDS = { gap: 6, rowHeight: 80 };

function CardsPage({ title, back, footer, actions, empty, children, ...list }) {
  return (
    <Frame {...{ title, back, footer, actions }}>
      {(paddingBottom) => (
        <LongList
          {...CARDS}
          ListHeaderComponent={
            <Stack gap="sm" style={styles.header}>
              {children}
            </Stack>
          }
          ListEmptyComponent={empty}
          contentContainerStyle={{ ...pageColumn, paddingBottom }}
          {...list}
        />
      )}
    </Frame>
  );
}

function SortedTablePage({ table: { rows, sortedNote, ...table }, data, ListFooterComponent, ...page }) {
  const sorted = useSorted(rows ?? data, table.columns);
  const footer =
    (sorted.sort && sortedNote) || ListFooterComponent ? (
      <Stack gap="xs">
        {sorted.sort && sortedNote}
        {ListFooterComponent}
      </Stack>
    ) : null;
  return <TablePage {...page} table={{ ...table, ...sorted, footer }} />;
}

/**
 * A screen that is one long list. Children stand above its rows; other props go to LongList.
 * With `table`, a wide window shows a table instead. It is `{ columns, rows?, renderPane?, sortedNote? }`: `rows` if
 * they are not `data`, `renderPane(row)` for the screen beside a chosen row, and a note to show while it is sorted.
 */
export function ListPage({ table, ...props }) {
  return useIsWide() && table ? <SortedTablePage table={table} {...props} /> : <CardsPage {...props} />;
}

const styles = StyleSheet.create({
  content: { padding: space.gutter, gap: 14 },
  inPane: { paddingTop: 0 },
  header: { paddingVertical: space.md },
});
