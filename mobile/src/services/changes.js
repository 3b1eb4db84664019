/** The transport that `sync/` is handed, over one organization's client. */
export const changesTransport = (client) => ({
  push: (body) => client.post("/changes", body),
  // A long list of ids does not fit in an address.
  pull: ({ since, unanswered }) =>
    unanswered.length
      ? client.post("/changes/pull", { since, unanswered })
      : client.get("/changes", { params: { since } }),
});
