const FIRST_STALL_MS = 30_000;
const LONGEST_STALL_MS = 120_000;

// An upload's progress counts what the system has buffered, so a slow link is silent for long after it reads 100%.
// That looks like a dead one, so each failed try earns the next more patience.
const stallAfter = (failures = 0) => Math.min(FIRST_STALL_MS * 2 ** failures, LONGEST_STALL_MS);

/** The transport that `sync/photos/` is handed, over one organization's client. */
export const photosTransport = (client) => ({
  upload({ id, itemId, transactionId, componentId, withdrawalKey, failures }, file, onProgress, signal) {
    const form = new FormData();
    form.append("id", id);
    form.append("withdrawalKey", withdrawalKey);
    // The server knows a transaction's item, which a correction may have changed.
    if (transactionId) form.append("transactionId", transactionId);
    else form.append("itemId", itemId);
    if (componentId) form.append("componentId", componentId);
    form.append("file", file);
    return client.post("/photos", form, {
      signal,
      stallMs: stallAfter(failures),
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    });
  },

  withdraw: ({ id, withdrawalKey }) => client.post(`/photos/${id}/withdraw`, { withdrawalKey }),

  download: async (id, size) =>
    new Uint8Array(await client.get(`/photos/${id}`, { params: { size }, responseType: "arraybuffer" })),
});
