import { groupBySection } from "@benchstock/domain/matches.js";
import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { useShallow } from "zustand/react/shallow";
import { useSettled } from "../../../hooks/useSettled";
import { useMinute } from "../../../hooks/useMinute";
import { useIsOffline, useOpenViews } from "../../../hooks/useSnapshot";
import { summaryOf } from "../../../queries/figures";
import { searchItems } from "../../../queries/lookup";
import { engineFor } from "../../../stores/engines";
import { isActive, useSession } from "../../../stores/session";
import { keyOf, searchEach, summarizeEach, useSavedSummaries } from "../../../stores/summaries";
import { useAnswers } from "./useAnswers";

export const MATCHES_PER_ORGANIZATION = 50;
const REFRESH_MS = 60_000;

/** A value that changes whenever the server should be asked again. */
function useRound() {
  const [count, setCount] = useState(0);
  const retry = useCallback(() => setCount((last) => last + 1), []);
  const isFocused = useIsFocused();
  useEffect(() => {
    const timer = isFocused ? setInterval(retry, REFRESH_MS) : undefined;
    return () => clearInterval(timer);
  }, [isFocused, retry]);
  return [`${count} ${useIsOffline()}`, retry];
}

const summariesOfViews = new WeakMap();

function summaryOnDevice(view, last, minute) {
  const held = summariesOfViews.get(view);
  if (held?.minute !== minute || held.last !== last)
    summariesOfViews.set(view, { last, minute, summary: summaryOf(view, last) });
  return summariesOfViews.get(view).summary;
}

const lastSearches = new WeakMap();

function matchesOnDevice(view, query) {
  if (lastSearches.get(view)?.query !== query) {
    const { items, near } = searchItems(view, { query });
    const matches = { ...groupBySection(items, view.sections(), MATCHES_PER_ORGANIZATION), near };
    lastSearches.set(view, { query, matches });
  }
  return lastSearches.get(view).matches;
}

/**
 * Every active membership with `{data, error, asOf}`: its summary or, with a query, its matches. The data is the
 * server's or the device's, and has `asOf` when it may be behind. The device's stands in until the server answers and
 * while changes wait to be sent. It always serves the organization on screen, where it is the fresher.
 */
export function useOverview(typed) {
  const query = useSettled(typed.trim());
  const memberships = useSession((session) => session.memberships).filter(isActive);
  const orgIds = useSession(useShallow((session) => session.memberships.filter(isActive).map(({ orgId }) => orgId)));
  const [round, retry] = useRound();
  const summaries = useAnswers(
    useCallback((options) => summarizeEach(orgIds, options), [orgIds]),
    round,
  );
  const matches = useAnswers(
    useCallback(
      async (options) => query && searchEach(orgIds, query, MATCHES_PER_ORGANIZATION, options),
      [orgIds, query],
    ),
    round,
  );
  const currentId = useSession((session) => session.orgId);
  const isOffline = useIsOffline();
  const minute = useMinute();
  const views = useOpenViews();
  const saved = useSavedSummaries((state) => state.saved);

  function describe(membership) {
    const { orgId } = membership;
    const { data, error } = (query ? matches : summaries)[orgId] ?? {};
    const view = views[keyOf(orgId)];
    if (error?.code === "not_a_member") return { membership, error };
    const isCurrent = orgId === currentId;
    const about = { membership, error, isCurrent };
    const last = query ? undefined : (data ?? saved[keyOf(orgId)]);
    if (view?.complete && (isCurrent || !data || view.pending.length > 0)) {
      const onDevice = query ? matchesOnDevice(view, query) : summaryOnDevice(view, last, minute);
      const isFresh = isCurrent && !isOffline && !error;
      return { ...about, data: onDevice, asOf: isFresh ? undefined : engineFor(orgId).syncedAt() };
    }
    return last && !data ? { ...about, data: last, asOf: last.at } : { ...about, data };
  }

  return { query, organizations: memberships.map(describe), retry };
}
