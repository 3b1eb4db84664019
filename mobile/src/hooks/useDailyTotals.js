import { useCallback, useMemo } from "react";
import { dailyTotals, ledgerEdge, olderQuery } from "../queries/dailyTotals";
import { fetchDailyTotals } from "../services/summaries";
import { currentClient } from "../stores/session";
import { dayOf, startOfDay } from "../utils/days";
import { useLoad } from "./useLoad";
import { useIsOffline } from "./useSnapshot";

/** `{starts, totals, loading}` of the last `dayCount` days, today last. See `dailyTotals` for `item` and `sectionIds`. */
export function useDailyTotals(view, dayCount, { item, sectionIds }) {
  const isOffline = useIsOffline();
  const today = dayOf(new Date(view.now()));
  const starts = useMemo(
    () => Array.from({ length: dayCount }, (_, day) => startOfDay(today, day + 1 - dayCount).toISOString()),
    [today, dayCount],
  );
  const edge = useMemo(() => ledgerEdge(view), [view]);
  const asked = JSON.stringify(isOffline ? null : olderQuery(edge, { starts, item, sectionIds }));
  const older = useLoad(
    useCallback(async () => {
      const params = JSON.parse(asked);
      return params && (await fetchDailyTotals(currentClient(), params)).totals;
    }, [asked]),
  );
  const totals = useMemo(
    () => dailyTotals(view, edge, { starts, item, sectionIds }, older.data),
    [view, edge, starts, item, sectionIds, older.data],
  );
  return { starts, totals, loading: older.loading };
}
