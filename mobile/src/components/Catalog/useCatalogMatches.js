import { useEffect, useState } from "react";
import { useIsOffline } from "../../hooks/useSnapshot";
import { findOnDevice, findOnServer, useCatalog } from "../../stores/catalog";

const PAUSE_BEFORE_SERVER_MS = 200;

/**
 * The catalog's records for typed text: the device's at once, then the server's if it is asked. Until the first answer
 * for new text, `records` are those of the last. `settled` says that no more are coming, and `unchecked`
 * that a part of the catalog could not be reached.
 */
export function useCatalogMatches(typed) {
  const version = useCatalog(({ device }) => `${device.edition} ${device.asOf} ${!!device.download}`);
  const isOffline = useIsOffline();
  const [answer, setAnswer] = useState({ records: [] });
  useEffect(() => {
    let wanted = true;
    // Suggestions only help; a form works without them.
    const local = findOnDevice(typed).catch(() => null);
    local.then((records) => wanted && setAnswer({ typed, records: records ?? [] }));
    const timer = setTimeout(async () => {
      const lists = await Promise.all([local, findOnServer(typed).catch(() => null)]);
      const records = lists.filter(Boolean).flat();
      if (wanted) setAnswer({ typed, records, settled: true, unchecked: lists.includes(null) });
    }, PAUSE_BEFORE_SERVER_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [typed, version, isOffline]);
  return { ...answer, settled: answer.typed === typed && !!answer.settled };
}
