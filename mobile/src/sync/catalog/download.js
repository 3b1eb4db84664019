import { CATALOG_PAGE } from "@benchstock/domain/catalog.js";

function stateAfter(page, { server, asOf, syncedAt, download }, now) {
  const { records, edition, partial } = page;
  const begun = download ?? { asOf: page.asOf, total: page.total, processed: 0, page: 0 };
  // Page 1's `asOf` is kept, so whatever changes during the download comes with the next one.
  if (records.length < CATALOG_PAGE) return { server, edition, partial, asOf: begun.asOf, syncedAt: now };
  const processed = begun.processed + records.length;
  const progress = { processed, total: Math.max(begun.total, processed), page: begun.page + 1 };
  return { server, edition, partial, asOf, syncedAt, download: { ...begun, ...progress, after: records.at(-1).niin } };
}

/** Brings the device's catalog up to date, from the last page that it completed. */
export async function downloadCatalog({ catalog, server, fetchPage, clock }) {
  let state = await catalog.state();
  let position = state.server === server ? state : { server };
  let hasResumed = !!position.download;
  for (;;) {
    const { asOf, download, edition } = position;
    const page = await fetchPage({ updatedSince: asOf, page: (download?.page ?? 0) + 1, after: download?.after });
    if (edition && edition !== page.edition) {
      position = { server };
      continue;
    }
    if (!download && page.asOf === asOf) return;
    position = state = await catalog.store(state, page.records, stateAfter(page, position, clock.now()));
    if (!state) return;
    if (state.download) continue;
    if (!hasResumed || state.asOf === page.asOf) return;
    hasResumed = false;
  }
}
