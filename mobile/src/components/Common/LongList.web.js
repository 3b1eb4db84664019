import { defaultRangeExtractor, useVirtualizer } from "@tanstack/react-virtual";
import { memo, startTransition, useImperativeHandle, useLayoutEffect, useRef, useState } from "react";
import { View } from "react-native";
import { createRowKeys } from "./rowKeys";

// One row past the edge lets Tab go on. More are drawn only for someone who scrolls, since a search draws each again.
const ROWS_AHEAD = 1;
const ROWS_AHEAD_WHEN_SCROLLED = 2;
// A short list is thus whole for a screen reader and the browser's Find, however tall its header.
const FEWEST_ROWS = 8;
const COLUMN = { display: "flex", flexDirection: "column" };
const SCROLLER = { ...COLUMN, flex: 1, minHeight: 0, overflowX: "hidden", overflowY: "auto", contain: "strict" };
const idOf = (row) => row.id;

const rangeExtractor = (range) =>
  defaultRangeExtractor({ ...range, endIndex: Math.max(range.endIndex, FEWEST_ROWS - 1 - ROWS_AHEAD) });

const Slot = memo(function Slot({ item, index, renderItem, extraData, measure }) {
  return (
    // A new function has the row measured again when it moves.
    <div ref={(element) => measure(element)} data-index={index} style={COLUMN}>
      {renderItem({ item, index, extraData })}
    </div>
  );
});

/** The part of FlashList's handle that the app uses. */
const handleOf = (virtualizer) => ({
  computeVisibleIndices: () => virtualizer.range,
  scrollToOffset: ({ offset }) => virtualizer.scrollToOffset(offset),
  scrollToIndex: ({ index, viewPosition }) =>
    virtualizer.scrollToIndex(index, { align: viewPosition ? "end" : "start" }),
});

/** The rows in view, with room for the others. They start `top` points down the `scroller`. */
function Rows({ ref, scroller, top, data, renderItem, keyExtractor = idOf, extraData, gap = 0, rowHeight }) {
  const [isScrolled, setScrolled] = useState(false);
  // eslint-disable-next-line react-hooks/incompatible-library -- The app does not use React's compiler.
  const virtualizer = useVirtualizer({
    count: data.length,
    getScrollElement: () => scroller.current,
    estimateSize: () => rowHeight,
    scrollMargin: top,
    gap,
    overscan: isScrolled ? ROWS_AHEAD_WHEN_SCROLLED : ROWS_AHEAD,
    rangeExtractor,
    // Rows are made between two frames, so that a scroll's own frame never waits for them.
    useFlushSync: false,
    onChange: ({ scrollOffset }) => startTransition(() => setScrolled(scrollOffset > 0)),
  });
  useImperativeHandle(ref, () => handleOf(virtualizer), [virtualizer]);

  const [keysOf] = useState(createRowKeys);
  const shown = virtualizer.getVirtualItems();
  const keys = keysOf(shown.map(({ index }) => ({ index, id: keyExtractor(data[index], index) })));
  const [start, end] = [shown[0]?.start ?? top, shown.at(-1)?.end ?? top];
  const room = { paddingTop: start - top, paddingBottom: virtualizer.getTotalSize() - (end - top) };
  return (
    // The virtualizer keeps the place itself when the rows above it are measured.
    <div style={{ ...COLUMN, ...room, gap, overflowAnchor: "none" }}>
      {shown.map(({ index }, at) => (
        <Slot
          key={keys[at]}
          item={data[index]}
          measure={virtualizer.measureElement}
          {...{ index, renderItem, extraData }}
        />
      ))}
    </div>
  );
}

/**
 * The browser's twin of LongList.js. FlashList draws a list several times over to place its rows, and leaves them out
 * of order for Tab and screen readers. Here the browser places them.
 */
export function LongList({ role, tabIndex, contentContainerStyle, ...list }) {
  const scroller = useRef(null);
  const header = useRef(null);
  const [top, setTop] = useState(null);
  const measureHeader = () => setTop(header.current?.offsetHeight ?? 0);
  useLayoutEffect(measureHeader, []);
  return (
    // A ScrollView would replace the element's `scrollTo`, which the virtualizer needs.
    <div ref={scroller} role={role} tabIndex={tabIndex} style={SCROLLER}>
      <View style={contentContainerStyle}>
        <View ref={header} onLayout={measureHeader}>
          {list.ListHeaderComponent}
        </View>
        {top !== null && <Rows {...list} {...{ scroller, top }} />}
        {list.data.length === 0 && list.ListEmptyComponent}
        {list.ListFooterComponent}
      </View>
    </div>
  );
}
