// The server is silent while it waits for other imports and then writes this one.
const IMPORT_STALL_MS = 5 * 60_000;

function sendFile(client, address, { file, ...fields }, onSent) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, typeof value === "string" ? value : JSON.stringify(value));
  }
  form.append("file", file);
  return client.post(address, form, {
    headers: { "Content-Type": "multipart/form-data" },
    stallMs: IMPORT_STALL_MS,
    onUploadProgress: ({ progress }) => onSent?.(progress ?? 0),
  });
}

/** Previews a file, or with `commit` imports it. `onSent` gets the fraction of the file that has been sent. */
export const sendImport = (client, request, onSent) =>
  sendFile(client, "/imports/items", { ...request, whole: true }, onSent);

export const sendComponentSheet = (client, request) => sendFile(client, "/imports/components", request);

export async function countItems(client, section) {
  const { byCategory } = await client.get("/summary", { params: { section } });
  return Object.values(byCategory).reduce((sum, count) => sum + count, 0);
}
