import { useMemo, useState } from "react";
import { ScrollView, View } from "react-native";
import { PaneContext } from "../../../hooks/usePane";
import { themedStyles } from "../../../context/theme";
import { radius, space } from "../../../styles/tokens";
import { Frame } from "../Frame";
import { Table } from "./Table";

/**
 * A screen that is one Table under its children. `common.table.renderPane(row)` draws a screen beside the chosen row.
 * `instead(padding)` draws a list in the table's place while the children stay, as for what their search finds.
 */
export function TablePage({ title, back, footer, actions, empty, instead, table: { renderPane, ...table }, children }) {
  const styles = useStyles();
  // The row is kept, so that its pane stays when an issue or a turn-in takes it off the list.
  const [chosen, choose] = useState(null);
  const pane = useMemo(() => ({ onClose: () => choose(null) }), []);
  const choice = renderPane && { chosenId: chosen?.id, onChoose: choose };
  return (
    <Frame {...{ title, back, footer, actions }}>
      {(paddingBottom) => (
        <>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.header}
            contentContainerStyle={styles.headerContent}
          >
            {children}
          </ScrollView>
          {instead ? (
            instead({ paddingHorizontal: space.gutter, paddingBottom })
          ) : (
            <View style={[styles.split, { paddingBottom }]}>
              <Table label={title} empty={empty} {...table} {...choice} />
              {!!chosen && (
                <View key={chosen.id} style={styles.pane}>
                  <PaneContext value={pane}>{renderPane(chosen)}</PaneContext>
                </View>
              )}
            </View>
          )}
        </>
      )}
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { flexGrow: 0, flexShrink: 0, maxHeight: "55%" },
  headerContent: { paddingHorizontal: space.gutter, paddingVertical: space.md, gap: space.sm },
  split: { flex: 1, flexDirection: "row", gap: space.md, paddingHorizontal: space.gutter },
  pane: {
    width: "35%",
    minWidth: 330,
    maxWidth: 520,
    overflow: "hidden",
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
}));
