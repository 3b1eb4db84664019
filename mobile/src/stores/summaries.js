import { Semaphore } from "async-mutex";
import { ignoreFailure } from "../platform/ignoreFailure";
import { fetchLevels, fetchMatches, fetchSummary } from "../services/summaries";
import { dayOf } from "../utils/days";
import { prefixOf } from "../sync/keys";
import { ownScopeOf } from "./engines";
import { createPersistedStore } from "./persisted";
import { clientFor, isActive, refreshStatus, tokenFor, useSession } from "./session";

// A browser makes six calls at a time. One is left to sync, and the rest wait here, where their time-out is not running.
const calls = new Semaphore(5);

export const keyOf = (orgId) => prefixOf(ownScopeOf(orgId));

// Version 1 kept three figures, and counted only the reviews that the member could read.
const fromVersion1 = ([key, { items, low, at }]) => [
  key,
  { items, lowStock: low, unreadableReviews: 0, sections: [], at },
];

/** The figures that the server last gave for each organization, and `at` what time, by `keyOf`. */
export const useSavedSummaries = createPersistedStore({
  name: "summaries",
  version: 2,
  initial: { saved: {} },
  migrate: ({ saved }) => ({ saved: Object.fromEntries(Object.entries(saved).map(fromVersion1)) }),
});

function saveSummaries(summaries) {
  const known = { ...useSavedSummaries.getState().saved, ...summaries };
  const keys = useSession
    .getState()
    .memberships.filter(isActive)
    .map(({ orgId }) => keyOf(orgId));
  return useSavedSummaries.setState({ saved: Object.fromEntries(keys.map((key) => [key, known[key]])) });
}

/** Reads the saved figures, and takes them off the device on sign-out and removal. A failed write is not shown. */
export function startSummaries() {
  const keepOwn = () => ignoreFailure(useSavedSummaries.load().then(() => saveSummaries()));
  useSession.subscribe(({ memberships }, before) => memberships !== before.memberships && keepOwn());
  keepOwn();
}

/**
 * Asks each organization with its own token, and calls `onAnswer(orgId, {data} or {error}, isLast)` for each.
 * Those whose turn comes after `signal` is aborted are not asked. A higher `priority` goes first.
 */
async function askEach(orgIds, ask, { signal, onAnswer, priority }) {
  let unanswered = orgIds.length;
  async function askOne(orgId) {
    if (signal?.aborted) return {};
    const answer = await ask(clientFor(orgId), orgId).then(
      (data) => ({ data }),
      (error) => ({ error }),
    );
    if (!signal?.aborted) onAnswer?.(orgId, answer, --unanswered === 0);
    return answer;
  }
  const answers = await Promise.all(orgIds.map((orgId) => calls.runExclusive(() => askOne(orgId), 1, priority)));
  if (answers.some(({ error }) => error?.code === "not_a_member")) await ignoreFailure(refreshStatus());
}

/** Fetches the tokens that the overview will need, which halves its first round. A failed one is fetched when needed. */
export function prepareOverview() {
  const { memberships, token } = useSession.getState();
  const fetchToken = (orgId) => useSession.getState().token === token && tokenFor(orgId);
  Promise.allSettled(
    memberships.filter(isActive).map(({ orgId }) => calls.runExclusive(() => fetchToken(orgId), 1, -1)),
  );
}

export async function summarizeEach(orgIds, options) {
  const summaries = {};
  async function summarize(client, orgId) {
    const key = keyOf(orgId);
    const { byCategory, recent, ...figures } = await fetchSummary(client, orgId, dayOf(new Date()));
    return (summaries[key] = { ...figures, at: Date.now() });
  }
  await askEach(orgIds, summarize, { ...options, priority: 0 });
  await ignoreFailure(saveSummaries(summaries));
}

/** Each answer's data is that of `groupBySection`, with at most `limit` items. */
export const searchEach = (orgIds, query, limit, options) =>
  askEach(orgIds, (client, orgId) => fetchMatches(client, orgId, query, limit), { ...options, priority: 1 });

/** Each answer's data is that of `levelsOf`. */
export const askLevelsOfEach = (orgIds, options) =>
  askEach(orgIds, (client, orgId) => fetchLevels(client, orgId, dayOf(new Date())), { ...options, priority: 1 });
