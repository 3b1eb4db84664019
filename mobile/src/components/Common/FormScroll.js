import { createContext, useContext, useEffect, useRef, useState } from "react";
import { ScrollView } from "react-native";
import { space } from "../../styles/tokens";

const LAYOUT_MS = 50;

function createScroller() {
  const scroller = {
    marked: new Set(),
    scrollView: null,
    shown: { top: 0, height: 0 },
    showFirstMarked: () => scroller.showFirst([...scroller.marked]),
    async showFirst(fields) {
      const content = scroller.scrollView?.getInnerViewRef();
      if (!content || !fields.length) return;
      const placeOf = (field) =>
        new Promise((resolve) => field.measureLayout(content, (_x, top, _width, height) => resolve({ top, height })));
      const [first] = (await Promise.all(fields.map(placeOf))).sort((a, b) => a.top - b.top);
      const { top, height } = scroller.shown;
      const isInView = first.top >= top && first.top + first.height <= top + height;
      if (!isInView) scroller.scrollView?.scrollTo({ y: first.top - space.gutter });
    },
  };
  return scroller;
}

const ScrollerContext = createContext(null);

/** Joins a FormScroll's fields to the button that sends them, which may be pinned outside it. */
export function FormArea({ children }) {
  const [scroller] = useState(createScroller);
  return <ScrollerContext value={scroller}>{children}</ScrollerContext>;
}

/** The scrolling part of a FormArea. */
export function FormScroll(props) {
  const scroller = useContext(ScrollerContext);
  return (
    <ScrollView
      ref={(scrollView) => void Object.assign(scroller, { scrollView })}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => Object.assign(scroller.shown, { top: nativeEvent.contentOffset.y })}
      onLayout={({ nativeEvent }) => Object.assign(scroller.shown, { height: nativeEvent.layout.height })}
      {...props}
    />
  );
}

/** The ref for a field's outer view, by which it is found while it shows an error. */
export function useMarkedField(isMarked) {
  const scroller = useContext(ScrollerContext);
  const ref = useRef(null);
  useEffect(() => {
    const field = ref.current;
    if (!isMarked || !field || !scroller) return;
    scroller.marked.add(field);
    return () => scroller.marked.delete(field);
  }, [isMarked, scroller]);
  return ref;
}

/** Scrolls to the first field that shows an error, whenever `attempts` grows. */
export function useScrollToMarked(attempts) {
  const scroller = useContext(ScrollerContext);
  useEffect(() => {
    if (!attempts || !scroller) return;
    // The errors, and any notice over the button, must be laid out first.
    const timer = setTimeout(scroller.showFirstMarked, LAYOUT_MS);
    return () => clearTimeout(timer);
  }, [attempts, scroller]);
}

/** `[ref, reveal]`: `reveal()` brings the view with that ref back into sight, once the next render is laid out. */
export function useReveal() {
  const scroller = useContext(ScrollerContext);
  const ref = useRef(null);
  return [ref, () => setTimeout(() => ref.current && scroller.showFirst([ref.current]), LAYOUT_MS)];
}
