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

/** Names the installation for good, through moves and restores. One that 0.1.0 made takes the name of its lineage. */
export const installationIdOf = async (db) => (await valueOf(db, "id")) ?? lineageOf(db);

/** What the processes tell each other of the automatic backups, as text. */
export const backupStateOf = (db) => valueOf(db, "backups");

/** Resolves to false, and changes nothing, if another process has changed the state since it was read. */
export async function replaceBackupState(db, before, after) {
  if (before === undefined) return (await installationValue(db, "backups", after)) === after;
  const { numUpdatedRows } = await inTransaction(db, (trx) =>
    trx
      .updateTable("installation")
      .set({ value: after })
      .where("name", "=", "backups")
      .where("value", "=", before)
      .executeTakeFirst(),
  );
  return numUpdatedRows > 0;
}

/** Set from the backup before an upgrade until its last migration. MySQL's tables may be half changed meanwhile. */
export const isUpgrading = async (db) => !!(await valueOf(db, "upgrading"));
export const beginUpgrade = (db) => installationValue(db, "upgrading", "yes");
export const endUpgrade = (db) => forget(db, ["upgrading"]);

/** Names an unbroken history of accounts and members. The live database is never behind a backup of its lineage. */
export const lineageOf = (db) => valueOf(db, "lineage");
export async function forgetLineage(db) {
  const id = await installationIdOf(db);
  if (id) await installationValue(db, "id", id);
  await forget(db, ["lineage"]);
}

/** Why a database must not be served: "backup", "moved" or "incomplete". Undefined for one in service. */
export const holdOn = async (db) => ((await allTables(db)).includes("installation") ? valueOf(db, "hold") : undefined);

export const placeHold = (db, value) => insert(db, { name: "hold", value }, { value });
export const liftHold = (db) => forget(db, ["hold"]);

/**
 * Drops what a backup leaves out, from a database that was never one. The next server to start makes a signing secret
 * and an epoch anew, and the new epoch is what has phones resend their changes.
 */
export const forgetSessionsAndEpoch = (db) =>
  inTransaction(db, async (trx) => {
    for (const table of NOT_BACKED_UP.tables) await trx.deleteFrom(table).execute();
    await forget(trx, NOT_BACKED_UP.values);
  });
