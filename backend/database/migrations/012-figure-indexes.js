import { sql } from "kysely";
import { isSqlite } from "../engine.js";

// The summary counts the items with nothing on hand, and those that wait for a count. SQLite indexes only those.
export async function up(db) {
  for (const [column, value] of Object.entries({ quantity: 0, needsRecount: 1 })) {
    const index = db.schema.createIndex(`items_orgId_${column}`).on("items").columns(["orgId", column]);
    await (isSqlite(db) ? index.where(sql.ref(column), "=", sql.lit(value)) : index)
      .execute()
      .catch((error) => (error.code === "ER_DUP_KEYNAME" ? undefined : Promise.reject(error)));
  }
}
