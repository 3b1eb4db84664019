// The server is silent while it waits for other imports and then writes this one.
const IMPORT_STALL_MS = 5 * 60_000;

/** Previews a file, or with `commit` imports it. `onSent` gets the fraction of the file that has been sent. */
export function sendImport(client, { file, sectionId, category, columns, commit }, onSent) {
  const form = new FormData();
  const fields = {
    sectionId,
    category,
    commit: String(!!commit),
    ...(columns && { columns: JSON.stringify(columns) }),
  };
  for (const [name, value] of Object.entries({ ...fields, file })) form.append(name, value);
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
