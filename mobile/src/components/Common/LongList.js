import { FlashList } from "@shopify/flash-list";
import { useCallback, useState } from "react";
import { useWindowDimensions, View } from "react-native";

const DRAW_AHEAD = 120;
const STAY_PUT = { disabled: true };
const idOf = (row) => row.id;

/**
 * A list that fills its parent and draws only the rows in view. They are `gap` apart, and about `rowHeight` tall.
 * Other props are FlashList's, as far as the web's twin knows them.
 */
export function LongList({ gap = 0, rowHeight, ...list }) {
  // Each keystroke of a search draws every row again, so rows are drawn ahead only for someone who scrolls.
  const [drawDistance, setDrawDistance] = useState(0);
  const screenful = Math.ceil(useWindowDimensions().height / (rowHeight + gap));
  const Gap = useCallback(() => <View style={{ height: gap }} />, [gap]);
  return (
    <FlashList
      keyExtractor={idOf}
      overrideProps={{ initialDrawBatchSize: screenful }}
      drawDistance={drawDistance}
      onScroll={() => setDrawDistance(DRAW_AHEAD)}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAY_PUT}
      ItemSeparatorComponent={gap ? Gap : undefined}
      {...list}
    />
  );
}
