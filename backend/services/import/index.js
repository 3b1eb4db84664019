import { requireRight } from "#domain/changes/shared.js";
import { found } from "#domain/errors.js";
import { can } from "#domain/permissions.js";
import { asOnlyWriter } from "../../database/journal/commit.js";
import { catalogRecordsFor } from "../../database/queries/catalog.js";
import { latestVersion } from "../../database/queries/counter.js";
import { editsSince, itemNamesAfter, lotsOfItems, movedSince, serialsAfter } from "../../database/queries/imports.js";
import { items } from "../../database/tables.js";
import { listSections } from "../sections.js";
import { runInChildProcess } from "./childProcess.js";
import { queueImport } from "./importQueue.js";

const briefOutcome = ({ status, refusal, effect }) => ({ status, refusal, isNew: !!effect });

/** The calls by which an import learns what is asked of it and reaches the database, if the member may import. */
export async function callsFor({ db, writer }, member, request) {
  const { orgId } = member;
  const describe = ({ id, name }) => ({ id, name, mayImport: can(member, "import", id) });
  const sections = (await listSections({ db }, member)).map(describe);
  requireRight(member, "import", found(sections.find(({ id }) => id === request.sectionId)).id);
  return {
    job: () => "items",
    request: async () => ({ ...request, member, sections, version: await latestVersion(db, orgId) }),
    catalogRecords: async (niins) => [...(await catalogRecordsFor(db, niins))],
    itemsAfter: (id) => itemNamesAfter(db, orgId, id),
    itemsWithIds: (ids) => items.whereIn(db, orgId, "id", ids),
    lotsOfItems: (ids) => lotsOfItems(db, orgId, ids),
    serialsAfter: (id) => serialsAfter(db, orgId, id),
    editsSince: ({ version, itemIds }) => editsSince(db, orgId, version, itemIds),
    movedSince: ({ itemId, time }) => movedSince(db, orgId, itemId, time),
    saveBases: (bases) => asOnlyWriter(db, orgId, ({ save }) => save(["importBases", { orgId, bases }])),
    apply: async (changes) => (await writer.apply(member, changes)).map(briefOutcome),
  };
}

/** Imports the file at `path`, or without `commit` says what that would do. Gives JSON in gzip. */
export async function importItems(services, member, request) {
  const calls = await callsFor(services, member, request);
  return queueImport(member.orgId, () => runInChildProcess(calls, services.log));
}

/** Reads a kit's components from the file at `path`. Gives JSON in gzip. */
export async function readComponentSheet(services, member, { path, itemId }) {
  const { sectionId } = found(await items.byId(services.db, member.orgId, itemId));
  const { request, catalogRecords } = await callsFor(services, member, { path, sectionId });
  const calls = { job: () => "components", request, catalogRecords };
  return queueImport(member.orgId, () => runInChildProcess(calls, services.log));
}
