import { sql } from "kysely";
import { inTransaction } from "./connection.js";
import { orUpdate } from "./engine.js";

/** Counts a hit in a named window, which starts at its first hit. Resolves to `{hits, resetAt}`. */
export function countHit(db, name, windowMs) {
  return inTransaction(db, async (trx) => {
    const now = Date.now();
    const fresh = { name, hits: 1, resetAt: now + windowMs };
    // MySQL assigns in order, so `hits` must read `resetAt` before that changes.
    await orUpdate(trx, trx.insertInto("limits").values(fresh), ["name"], {
      hits: sql`case when resetAt <= ${now} then 1 else hits + 1 end`,
      resetAt: sql`case when resetAt <= ${now} then ${fresh.resetAt} else resetAt end`,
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

export const clearHits = (db, name) =>
  inTransaction(db, (trx) => trx.deleteFrom("limits").where("name", "=", name).execute());
