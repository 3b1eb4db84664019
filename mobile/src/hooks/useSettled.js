import { useEffect, useState } from "react";

const TYPING_PAUSE_MS = 150;

/** Typed text as it stood at the last pause, so that the server is not asked at every key. Clearing it shows at once. */
export function useSettled(text) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return text && settled;
}
