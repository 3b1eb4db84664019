import { groupBySection } from "@benchstock/domain/matches.js";
import { useCallback } from "react";
import { useMinute } from "../../../hooks/useMinute";
import { useSettled } from "../../../hooks/useSettled";
import { summaryOf } from "../../../queries/figures";
import { searchItems } from "../../../queries/lookup";
import { searchEach, summarizeEach, useSavedSummaries } from "../../../stores/summaries";
import { useAnswers } from "./useAnswers";
import { useOrganizations } from "./useOrganizations";

export const MATCHES_PER_ORGANIZATION = 50;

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

/** Every active membership with `{data, error, asOf}`: its summary or, with a query, its matches. */
export function useOverview(typed) {
  const query = useSettled(typed.trim());
  const { orgIds, round, retry, describeEach } = useOrganizations();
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
  const minute = useMinute();
  const saved = useSavedSummaries((state) => state.saved);
  const organizations = query
    ? describeEach(matches, (view) => matchesOnDevice(view, query))
    : describeEach(summaries, (view, last) => summaryOnDevice(view, last, minute), saved);
  return { query, organizations, retry };
}
