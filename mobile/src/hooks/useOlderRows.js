import { useEffect, useRef } from "react";
import { useLoad } from "./useLoad";
import { useIsOffline } from "./useSnapshot";

/** Loads what the server holds beyond the device's rows. If that fails, it tries again when the signal is back. */
export function useOlderRows(load) {
  const loading = useLoad(load);
  const { error, retry } = loading;
  const isOffline = useIsOffline();
  const wasOffline = useRef(isOffline);
  useEffect(() => {
    if (wasOffline.current && !isOffline && error) retry();
    wasOffline.current = isOffline;
  }, [isOffline, error, retry]);
  return loading;
}
