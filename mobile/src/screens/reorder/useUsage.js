import { startOfUse } from "@benchstock/domain/orders.js";
import { useCallback, useMemo, useState } from "react";
import { loadUse } from "../../actions/reorder";
import { useLoad } from "../../hooks/useLoad";
import { useIsOffline } from "../../hooks/useSnapshot";
import { ledgerEdge } from "../../queries/dailyTotals";
import { usedOnDevice } from "../../queries/reorder";

/**
 * Gives `of(itemId)`, a low item's use over 90 days, and `isWhole(itemId)`. A device that holds less of the ledger than
 * that asks the server, and meanwhile knows only the recent part.
 */
export function useUsage(view, sectionIds) {
  const isOffline = useIsOffline();
  const [since] = useState(() => startOfUse(Date.parse(view.now())));
  const holdsAll = useMemo(() => !(ledgerEdge(view)?.time >= since), [view, since]);
  const onDevice = useMemo(() => usedOnDevice(view, since), [view, since]);
  const [section, asks] = [sectionIds?.join(), !holdsAll && !isOffline];
  const { data: onServer } = useLoad(useCallback(async () => (asks ? loadUse(section) : null), [asks, section]));
  return {
    of: (itemId) => onServer?.get(itemId) ?? Math.max(0, onDevice.get(itemId) ?? 0),
    isWhole: (itemId) => holdsAll || !!onServer?.has(itemId),
  };
}
