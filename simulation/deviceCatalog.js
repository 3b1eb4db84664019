import { v7 as uuid } from "uuid";
import { CATALOG_PAGE, catalogQuery } from "#domain/catalog.js";
import { createLocalLock } from "../mobile/src/platform/localLock.js";
import { createDeviceCatalog } from "../mobile/src/sync/catalog/deviceCatalog.js";
import { downloadCatalog } from "../mobile/src/sync/catalog/download.js";
import { systemClock as clock } from "../mobile/src/sync/loop.js";

/** The app's real copy of the catalog under plain Node. */
export function openCatalog({ storage, server = "https://stock.unit.example", lock = createLocalLock() }) {
  const catalog = createDeviceCatalog({ storage, lock, clock, newId: uuid });
  return {
    ...catalog,
    download: (fetchPage) => downloadCatalog({ catalog, server, fetchPage, clock }),
    find: (typed) => catalog.search(server, catalogQuery(typed)),
  };
}

/** Stands in for `GET /niin` with `total` records, where loading them into a server would only take time. */
export const pagesOf =
  (total, nthRecord, asOf = "2026-01-01T00:00:00.000Z") =>
  async ({ page }) => {
    const from = (page - 1) * CATALOG_PAGE;
    const records = Array.from({ length: Math.min(CATALOG_PAGE, total - from) }, (_, at) => nthRecord(from + at));
    return { records, total, asOf, edition: "test", partial: false };
  };
