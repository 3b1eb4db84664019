import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useLoad } from "../../hooks/useLoad";
import { useIsOffline, useSnapshot } from "../../hooks/useSnapshot";

/** useLoad, run again when the screen is shown again, the connection returns, or a join request comes or goes. */
export function useServerData(load) {
  const result = useLoad(load);
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const canLoad = isFocused && !isOffline;
  const waiting = useSnapshot(({ view }) => view.organization?.pendingMembers);
  const isFirstRun = useRef(true);
  const { retry } = result;
  useEffect(() => {
    if (canLoad && !isFirstRun.current) retry();
    isFirstRun.current = false;
  }, [canLoad, waiting, retry]);
  return result;
}
