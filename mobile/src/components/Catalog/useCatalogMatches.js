import { useEffect, useState } from "react";
import { findOnDevice, findOnServer, useCatalog } from "../../stores/catalog";

const PAUSE_BEFORE_SERVER_MS = 200;

/**
 * The catalog's records for typed text: the device's at once, then the server's if it is asked. Until the first answer
 * for new text, `records` are those of the last. `settled` says that no more are coming.
 */
export function useCatalogMatches(typed) {
  const version = useCatalog(({ device }) => `${device.edition} ${device.asOf}`);
  const [answer, setAnswer] = useState({ records: [] });
  useEffect(() => {
    let wanted = true;
    // Suggestions only help; a form works without them.
    const local = findOnDevice(typed).catch(() => []);
    local.then((records) => wanted && setAnswer({ typed, records }));
    const timer = setTimeout(async () => {
      const lists = await Promise.all([local, findOnServer(typed).catch(() => [])]);
      if (wanted) setAnswer({ typed, records: lists.flat(), settled: true });
    }, PAUSE_BEFORE_SERVER_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [typed, version]);
  return { records: answer.records, settled: answer.typed === typed && !!answer.settled };
}
