// An upload's progress counts what the system has buffered, so a slow link is silent for long after it reads 100%.
const UPLOAD_STALL_MS = 60_000;

/** The transport that `sync/photos/` is handed, over one organization's client. */
export const photosTransport = (client) => ({
  upload({ id, itemId, transactionId }, file, onProgress) {
    const form = new FormData();
    form.append("id", id);
    // The server knows a transaction's item, which a correction may have changed.
    if (transactionId) form.append("transactionId", transactionId);
    else form.append("itemId", itemId);
    form.append("file", file);
    return client.post("/photos", form, {
      stallMs: UPLOAD_STALL_MS,
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    });
  },

  download: async (id, size) =>
    new Uint8Array(await client.get(`/photos/${id}`, { params: { size }, responseType: "arraybuffer" })),
});
