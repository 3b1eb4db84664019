import { requireRight } from "#domain/changes/shared.js";
import { found } from "#domain/errors.js";
import { catalogRecordsFor } from "../../database/catalog.js";
import { itemNamesAfter, serialNumbersOf } from "../../database/imports.js";
import { sections } from "../../database/tables.js";
import { runInChildProcess } from "./childProcess.js";
import { queueImport } from "./importQueue.js";

/** The database calls that the import's child process may make. */
const hostFor = ({ db, writer }, member) => ({
  catalogRecords: async (niins) => [...(await catalogRecordsFor(db, niins))],
  itemsAfter: (id) => itemNamesAfter(db, member.orgId, id),
  serialsOf: (itemId) => serialNumbersOf(db, member.orgId, itemId),
  apply: async (changes) =>
    (await writer.apply(member, changes)).map(({ status, refusal, effect }) => ({ status, refusal, isNew: !!effect })),
});

/** Adds the items in the file at `path` to a section, or without `commit` says what that would do. Gives JSON text. */
export async function importItems(services, member, request) {
  const section = await sections.byId(services.db, member.orgId, request.sectionId);
  found(section && !section.deletedAt);
  requireRight(member, "import", section.id);
  return queueImport(member.orgId, () => runInChildProcess(request, hostFor(services, member), services.log));
}
