import { unpackPage } from "@benchstock/domain/storedValues.js";

const WAIT_SECONDS = 25;
const HELD_STALL_MS = (WAIT_SECONDS + 10) * 1000;

/** The transport that `sync/` is handed, over one organization's client. */
export const changesTransport = (client) => ({
  push: (body) => client.post("/changes", body),
  async pull({ unanswered, ...position }) {
    const params = { ...position, packed: true };
    // A long list of ids does not fit in an address.
    return unpackPage(
      await (unanswered.length
        ? client.post("/changes/pull", { ...params, unanswered })
        : client.get("/changes", { params })),
    );
  },
  /** The server answers when there is news, or when the wait is over. */
  pullWhenChanged: (params, signal) =>
    client.get("/changes", { params: { ...params, wait: WAIT_SECONDS }, stallMs: HELD_STALL_MS, signal }),
});
