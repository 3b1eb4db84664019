import { requireRight } from "#domain/changes/shared.js";
import { found } from "#domain/errors.js";
import { catalogRecordsFor } from "../../database/catalog.js";
import { itemNamesAfter, serialNumbersOf } from "../../database/imports.js";
import { sections } from "../../database/tables.js";
import { runApart } from "./childProcess.js";
import { inTurn } from "./importQueue.js";

/** All that an import's own process can ask of the server. */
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
  return inTurn(member.orgId, () => runApart(request, hostFor(services, member), services.log));
}
