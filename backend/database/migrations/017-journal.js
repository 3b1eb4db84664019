import { addColumns, createTable, dropColumns } from "../ddl.js";
import { linesBetween, seal } from "../journal/seal.js";
import { allTables } from "../schema.js";
import { query } from "../table.js";

const VERSIONS_PER_MARK = 500;
const ENTRY = {
  orgId: "id",
  firstVersion: "integer",
  lastVersion: "integer",
  madeAt: "integer",
  previous: "text(24)",
  mark: "text(24)",
};

/** Nothing here is random, so that a backup from before the upgrade is sealed alike and the journal fits on it. */
async function sealLedger(db, { id: orgId, version, createdAt: madeAt }) {
  let previous = "";
  for (let after = 0; after < version; after += VERSIONS_PER_MARK) {
    const lastVersion = Math.min(after + VERSIONS_PER_MARK, version);
    const entry = { orgId, firstVersion: after + 1, lastVersion, madeAt, previous, digest: orgId.slice(-16) };
    const sealed = seal(entry, await linesBetween(db, orgId, after, lastVersion));
    await db
      .insertInto("journal")
      .values({ ...entry, ...sealed })
      .execute();
    previous = sealed.mark;
  }
  // The earlier marks stand for no version past this one.
  await query(db, "replace into commitMarks values (?, ?, 'ended')", [orgId, version + 1]);
}

export async function sealLedgers(db) {
  await db.deleteFrom("journal").execute();
  for (const organization of await query(db, "select * from organizations", [])) await sealLedger(db, organization);
}

/** A resent change that still waits for its turn becomes an ordinary review. */
async function endWaiting(db) {
  if (!(await allTables(db)).includes("waitingChanges")) return;
  const refusal = {
    code: "withdrawn",
    message: "The server lost this change in a restore, and could not put it back.",
  };
  const sql = "select orgId, clientId, reviewId from waitingChanges where reviewId is not null";
  for (const { orgId, clientId, reviewId } of await query(db, sql, [])) {
    const outcome = db.updateTable("outcomes").set({ status: 409, refusal: JSON.stringify(refusal) });
    await outcome.where((eb) => eb.and({ orgId, clientId })).execute();
    const review = db.updateTable("reviews").set(refusal);
    await review.where((eb) => eb.and({ orgId, id: reviewId })).execute();
  }
  // A MySQL account may lack the right to drop a table, which then stays, empty.
  await db.deleteFrom("waitingChanges").execute();
  const unlessDenied = (error) => error.code === "ER_TABLEACCESS_DENIED_ERROR" || Promise.reject(error);
  await db.schema.dropTable("waitingChanges").execute().catch(unlessDenied);
}

export async function up(db) {
  await createTable(db, "journal", {
    columns: { ...ENTRY, digest: "text(16)", checks: "text", body: "text?" },
    key: ["orgId", "firstVersion"],
  });
  await createTable(db, "heldEntries", { columns: { ...ENTRY, body: "text" }, key: ["orgId", "mark"] });
  await createTable(db, "takenIn", {
    columns: { orgId: "id", mark: "text(24)", firstVersion: "integer" },
    key: ["orgId", "mark"],
  });
  await createTable(db, "journalProgress", {
    columns: { orgId: "id", copied: "integer", trimmed: "integer" },
    key: ["orgId"],
  });
  await addColumns(db, "organizations", { heldChanges: "integer", photosLostAt: "integer?" });
  await endWaiting(db);
  await dropColumns(db, "outcomes", ["place"]);
  for (const table of ["sections", "items", "people", "counts"]) await dropColumns(db, table, ["lastChange"]);
  await sealLedgers(db);
}
