// The server is silent while it waits for other imports and then writes this one.
const IMPORT_STALL_MS = 5 * 60_000;

/** Previews a file, or with `commit` imports it. `onSent` gets the fraction of the file that has been sent. */
export function sendImport(client, { file, ...fields }, onSent) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ ...fields, whole: true })) {
    if (value !== undefined) form.append(name, typeof value === "string" ? value : JSON.stringify(value));
  }
  form.append("file", file);
  return client.post("/imports/items", form, {
    headers: { "Content-Type": "multipart/form-data" },
    stallMs: IMPORT_STALL_MS,
    onUploadProgress: ({ progress }) => onSent?.(progress ?? 0),
  });
}

export async function countItems(client, section) {
  const { byCategory } = await client.get("/summary", { params: { section } });
  return Object.values(byCategory).reduce((sum, count) => sum + count, 0);
}
