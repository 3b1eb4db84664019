import { useCallback, useRef, useState } from "react";

const PAGE = 15;
const STEPS = { ArrowDown: 1, ArrowUp: -1, PageDown: PAGE, PageUp: -PAGE, End: Infinity, Home: -Infinity };

/** Moves through a table's rows by keyboard. While a row is chosen, the choice moves along, and Escape drops it. */
export function useRowKeys({ rows, list, chosenId, onChoose }) {
  const [current, setCurrent] = useState({});
  const wantsFocus = useRef(false);
  const lastMove = useRef(null);
  const currentIndex = Math.max(0, current.id ? rows.findIndex(({ id }) => id === current.id) : 0);

  function focusRow(id) {
    wantsFocus.current = true;
    setCurrent({ id });
  }

  async function onKeyDown(event) {
    lastMove.current = null;
    if (event.key === "Escape" && chosenId) return onChoose(null);
    if (!(event.key in STEPS) || !rows.length) return;
    event.preventDefault();
    const step = event.target.closest("[role=columnheader]") ? 0 : STEPS[event.key];
    const index = Math.min(Math.max(currentIndex + step, 0), rows.length - 1);
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    const { id } = rows[index];
    lastMove.current = event;
    focusRow(id);
    if (chosenId) onChoose(rows[index]);
    if (index > startIndex && index < endIndex) return;
    await list.current.scrollToIndex({ index, viewPosition: index <= startIndex ? 0 : 1 });
    // On the way, the view that had the focus may have been reused for another row.
    if (lastMove.current === event) focusRow(id);
  }

  const takeFocus = useCallback(
    (view) => {
      if (current.id && wantsFocus.current) view.focus({ preventScroll: true });
      wantsFocus.current = false;
    },
    [current],
  );
  // While the focus is on its way to another row, the one that it leaves must not claim it back.
  const onFocus = useCallback(
    ({ id }) => wantsFocus.current || setCurrent((last) => (last.id === id ? last : { id })),
    [],
  );
  return { currentId: rows[currentIndex]?.id, onKeyDown, takeFocus, onFocus };
}
