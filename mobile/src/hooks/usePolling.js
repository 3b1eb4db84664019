import { useEffect } from "react";
import { AppState } from "react-native";
import { ignoreFailure } from "../platform/ignoreFailure";

/** Calls `poll` now and then every `intervalMs` while the app is in front. A failed round waits for the next. */
export function usePolling(poll, intervalMs, enabled = true) {
  useEffect(() => {
    if (!enabled) return;
    let waiting = false;
    async function round() {
      if (waiting || AppState.currentState === "background") return;
      waiting = true;
      await ignoreFailure(poll());
      waiting = false;
    }
    round();
    const timer = setInterval(round, intervalMs);
    const foreground = AppState.addEventListener("change", round);
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }, [poll, intervalMs, enabled]);
}
