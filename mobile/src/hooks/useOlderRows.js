import { useEffect, useRef } from "react";
import { useLoad } from "./useLoad";
import { useIsOffline } from "./useSnapshot";

/**
 * Loads what the server holds beyond the device's rows. If that fails, it tries again when the signal is back.
 * Offline it `isPartial` from the start, so that no late notice moves the buttons under a thumb.
 */
export function useOlderRows(load) {
  const { data, loaded, loading, error, retry } = useLoad(load);
  const isOffline = useIsOffline();
  const wasOffline = useRef(isOffline);
  useEffect(() => {
    if (wasOffline.current && !isOffline && error) retry();
    wasOffline.current = isOffline;
  }, [isOffline, error, retry]);
  return { data, loading, isPartial: !!error || (isOffline && !loaded) };
}
