import { useCallback, useRef, useState } from "react";

const PAGE = 15;
const STEPS = { ArrowDown: 1, ArrowUp: -1, PageDown: PAGE, PageUp: -PAGE, End: Infinity, Home: -Infinity };

/** Moves through a table's rows by keyboard. While a row is chosen, the choice moves along, and Escape drops it. */
export function useRowKeys({ rows, list, chosenId, onChoose }) {
  const [current, setCurrent] = useState({});
  const wantsFocus = useRef(false);
  const currentIndex = Math.max(0, current.id ? rows.findIndex(({ id }) => id === current.id) : 0);

  function onKeyDown(event) {
    if (event.key === "Escape" && chosenId) return onChoose(null);
    if (!(event.key in STEPS) || !rows.length) return;
    event.preventDefault();
    const step = event.target.closest("[role=columnheader]") ? 0 : STEPS[event.key];
    const index = Math.min(Math.max(currentIndex + step, 0), rows.length - 1);
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    wantsFocus.current = true;
    setCurrent({ id: rows[index].id });
    if (chosenId) onChoose(rows[index]);
    if (index > startIndex && index < endIndex) return;
    list.current.scrollToIndex({ index, viewPosition: index <= startIndex ? 0 : 1 });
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
