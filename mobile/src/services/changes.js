import { LISTS } from "@benchstock/domain/records.js";
import { unpackPage } from "@benchstock/domain/storedValues.js";

const WAIT_SECONDS = 25;
const HELD_STALL_MS = (WAIT_SECONDS + 10) * 1000;
// Chromium makes a request wait for an identical one, so each window asks in its own way. The server ignores it.
const TAB = Math.random().toString(36).slice(2);

async function askForPage(client, { unanswered = [], ...position }, signal) {
  const params = { ...position, packed: true };
  // A long list of ids does not fit in an address.
  return unpackPage(
    await (unanswered.length
      ? client.post("/changes/pull", { ...params, unanswered })
      : client.get("/changes", { params, signal })),
  );
}

function joinParts(first, next) {
  const lists = Object.fromEntries(LISTS.map((list) => [list, first[list].concat(next[list])]));
  return { ...next, ...lists, reset: first.reset, rolledBack: first.rolledBack, journal: first.journal };
}

/** A large change comes in parts. They are joined here, so that no screen shows half of it. */
async function withOtherParts(client, request, page, signal) {
  while (page.partial) {
    const next = await askForPage(client, { ...request, since: page.cursor }, signal);
    page = next.reset ? next : joinParts(page, next);
  }
  return page;
}

/** The transport that `sync/` is handed, over one organization's client. */
export const changesTransport = (client) => ({
  push: (body) => client.post("/changes", body),
  readJournal: (params) => client.get("/journal", { params }),
  handIn: (body) => client.post("/journal", body),
  pull: async (request) => withOtherParts(client, request, await askForPage(client, request)),
  /** The server answers when there is news, or when the wait is over. */
  async pullWhenChanged(request, signal) {
    const params = { ...request, wait: WAIT_SECONDS, tab: TAB };
    const page = await client.get("/changes", { params, stallMs: HELD_STALL_MS, signal });
    return withOtherParts(client, request, page, signal);
  },
});
