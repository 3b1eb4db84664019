const KEEP_FOR_DOWNLOAD_MS = 60_000;

/** Downloads a CSV file. `parts` yields its text piece by piece. */
export async function saveCsv(name, parts) {
  const blobs = [];
  for await (const part of parts) blobs.push(new Blob([part]));
  const href = URL.createObjectURL(new Blob(blobs, { type: "text/csv" }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_FOR_DOWNLOAD_MS);
}
