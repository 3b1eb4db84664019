import { inTransaction } from "../connection.js";
import { query } from "../table.js";

/** `{jobId, stamp, records, syncedAt}`: the latest job, the newest stamp, the count, and when a job last finished. */
export const catalogState = async (db) =>
  (await query(db, "select jobId, stamp, records, syncedAt from catalogState where id = 1", []))[0];

export const updateCatalogState = (db, fields) =>
  db.updateTable("catalogState").set(fields).where("id", "=", 1).execute();

/** Runs `work(trx, state)` as the catalog's only writer. Writing its row first orders commits, across a cluster too. */
export const asCatalogWriter = (db, work) =>
  inTransaction(db, async (trx) => {
    await query(trx, "update catalogState set writes = writes + 1 where id = 1", []);
    return work(trx, await catalogState(trx));
  });

export const findJob = async (db, id) => (await query(db, "select * from syncJobs where id = ?", [id]))[0];
export const insertJob = (db, job) => db.insertInto("syncJobs").values(job).execute();
export const updateJob = (db, id, fields) => db.updateTable("syncJobs").set(fields).where("id", "=", id).execute();
