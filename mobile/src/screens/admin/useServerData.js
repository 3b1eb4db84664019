import { useIsFocused } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { usePolling } from "../../hooks/usePolling";
import { useIsOffline } from "../../hooks/useSnapshot";

const FOLLOW_EVERY_MS = 3000;

/**
 * What `load` gives, as `{data, loaded, error, reload}`. It is loaded again every few seconds while the screen shows, so
 * that another admin's changes appear. `reload` never rejects, and resolves once the screen has its answer.
 */
export function useServerData(load) {
  const [result, setResult] = useState({ loaded: false });
  const turns = useRef({ asked: 0, shown: 0 });
  const reload = useCallback(async () => {
    const turn = ++turns.current.asked;
    const news = await load().then(
      (data) => ({ data, loaded: true, error: undefined }),
      (error) => ({ error }),
    );
    if (turn < turns.current.shown) return;
    turns.current.shown = turn;
    setResult((last) => ({ ...last, ...news }));
  }, [load]);
  const [isFocused, isOffline] = [useIsFocused(), useIsOffline()];
  usePolling(reload, FOLLOW_EVERY_MS, isFocused && !isOffline);
  return { ...result, reload };
}
