import { sql } from "kysely";
import { inTransaction } from "../connection.js";
import { orUpdate } from "../engine.js";

/** How far the clocks of an installation's machines may be apart. A time further ahead was set by a wrong clock. */
export const CLOCKS_DIFFER_MS = 60_000;

/**
 * Counts a hit in a named window, which starts at its first hit. Resolves to `{hits, resetAt}`.
 * A window that began in the future is over, so a clock that is set back leaves nobody waiting.
 */
export function countHit(db, name, windowMs) {
  return inTransaction(db, async (trx) => {
    const now = Date.now();
    const fresh = { name, hits: 1, resetAt: now + windowMs };
    const isOver = sql`resetAt <= ${now} or resetAt > ${fresh.resetAt + CLOCKS_DIFFER_MS}`;
    // MySQL assigns in order, so `hits` must read `resetAt` before that changes.
    await orUpdate(trx, trx.insertInto("limits").values(fresh), ["name"], {
      hits: sql`case when ${isOver} then 1 else hits + 1 end`,
      resetAt: sql`case when ${isOver} then ${fresh.resetAt} else resetAt end`,
    }).execute();
    return trx.selectFrom("limits").select(["hits", "resetAt"]).where("name", "=", name).executeTakeFirst();
  });
}

export const takeBackHit = (db, name) =>
  inTransaction(db, (trx) =>
    trx
      .updateTable("limits")
      .set({ hits: sql`hits - 1` })
      .where("name", "=", name)
      .execute(),
  );

export const clearHits = (db, names) =>
  inTransaction(db, (trx) => trx.deleteFrom("limits").where("name", "in", names).execute());

export const deleteEndedWindows = (trx) => trx.deleteFrom("limits").where("resetAt", "<", Date.now()).execute();
