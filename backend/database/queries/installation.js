import { randomBytes } from "node:crypto";
import { inTransaction } from "../connection.js";
import { orUpdate } from "../engine.js";
import { allTables } from "../schema.js";

const valueOf = async (db, name) =>
  (await db.selectFrom("installation").select("value").where("name", "=", name).executeTakeFirst())?.value;

const insert = (db, row, ifPresent) =>
  orUpdate(db, db.insertInto("installation").values(row), ["name"], ifPresent).execute();

/** A value that every process of this installation shares. The first to ask decides it. */
export const installationValue = async (db, name, valueIfUnset) =>
  (await valueOf(db, name)) ??
  inTransaction(db, async (trx) => {
    await insert(trx, { name, value: valueIfUnset }, { name });
    return valueOf(trx, name);
  });

const forget = (db, names) => db.deleteFrom("installation").where("name", "in", names).execute();

/** What a backup leaves out. Whoever finds one must not be able to make tokens for the live server from it. */
export const NOT_BACKED_UP = {
  tables: ["sessions", "links", "limits"],
  values: ["signingSecret", "epoch", "hold", "backups", "upgrading"],
};

/** Names the installation for good, through moves and restores. An earlier release's restore moved the name to "id". */
export const installationIdOf = async (db) => (await valueOf(db, "id")) ?? valueOf(db, "lineage");

/** Seals the devices' copy of the journal. Backups hold it, since that copy is wanted after a restore. */
export const journalKeyOf = (db) => installationValue(db, "journalKey", randomBytes(32).toString("hex"));

/** What the processes tell each other of the automatic "backups", or of the journal's "copier". */
export const sharedStateOf = async (db, name) => JSON.parse((await valueOf(db, name)) ?? "{}");

/** Resolves to false, and changes nothing, if another process has changed the state since it was read. */
export async function amendSharedState(trx, name, state, fields) {
  const [before, value] = [JSON.stringify(state), JSON.stringify({ ...state, ...fields })];
  const update = trx.updateTable("installation").set({ value }).where("name", "=", name).where("value", "=", before);
  return (await update.executeTakeFirst()).numUpdatedRows > 0;
}

/** The number of the file that the journal's next entry goes to or after. */
export const journalFileOf = async (db) => (await sharedStateOf(db, "copier")).file ?? 1;

/** Set from the backup before an upgrade until its last migration. MySQL's tables may be half changed meanwhile. */
export const isUpgrading = async (db) => !!(await valueOf(db, "upgrading"));
export const beginUpgrade = (db) => installationValue(db, "upgrading", "yes");
export const endUpgrade = (db) => forget(db, ["upgrading"]);

/** Why a database must not be served: "backup", "moved" or "incomplete". Undefined for one in service. */
export const holdOn = async (db) => ((await allTables(db)).includes("installation") ? valueOf(db, "hold") : undefined);

export const placeHold = (db, value) => insert(db, { name: "hold", value }, { value });
export const liftHold = (db) => forget(db, ["hold"]);

/**
 * Drops what a backup leaves out, from a database that was never one. The next server to start makes a signing secret
 * and an epoch anew.
 */
export const forgetSessionsAndEpoch = (db) =>
  inTransaction(db, async (trx) => {
    for (const table of NOT_BACKED_UP.tables) await trx.deleteFrom(table).execute();
    await forget(trx, NOT_BACKED_UP.values);
  });
