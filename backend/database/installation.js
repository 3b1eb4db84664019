import { inTransaction } from "./connection.js";
import { orUpdate } from "./engine.js";
import { allTables } from "./schema.js";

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

/** Names an unbroken history of accounts and members. The live database is never behind a backup of its lineage. */
export const lineageOf = (db) => valueOf(db, "lineage");
export const forgetLineage = (db) => forget(db, ["lineage"]);

/** Why a database must not be served: "backup", "moved" or "incomplete". Undefined for one in service. */
export const holdOn = async (db) => ((await allTables(db)).includes("installation") ? valueOf(db, "hold") : undefined);

export const placeHold = (db, value) => insert(db, { name: "hold", value }, { value });
export const liftHold = (db) => forget(db, ["hold"]);

/**
 * Ends every session and link, and drops the signing secret and the epoch. The next server to start makes both anew,
 * and the new epoch is what has phones resend their changes.
 */
export const forgetSessionsAndEpoch = (db) =>
  inTransaction(db, async (trx) => {
    await trx.deleteFrom("sessions").execute();
    await trx.deleteFrom("links").execute();
    await forget(trx, ["signingSecret", "epoch"]);
  });
