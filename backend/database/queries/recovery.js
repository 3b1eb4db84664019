import { defineTable, json, query, time } from "../table.js";

export const waitingChanges = defineTable("waitingChanges", {
  key: ["orgId", "clientId"],
  plain: ["orgId", "clientId", "reviewId"],
  coded: { since: time, submission: json },
});

export const hasWaitingChanges = async (db, orgId) =>
  (await query(db, "select 1 from waitingChanges where orgId = ? limit 1", [orgId])).length > 0;

export const stopWaiting = (trx, orgId, clientIds) =>
  trx.deleteFrom("waitingChanges").where("orgId", "=", orgId).where("clientId", "in", clientIds).execute();

const ROWS_PER_UPDATE = 50;

function lastChangesOf(list) {
  const table = defineTable(list, { plain: ["id", "lastChange"] });
  return {
    read: (trx, orgId, ids) => table.whereIn(trx, orgId, "id", ids),
    /** Takes `[id, lastChange]` pairs. */
    async save(trx, orgId, pairs) {
      for (let from = 0; from < pairs.length; from += ROWS_PER_UPDATE) {
        const some = pairs.slice(from, from + ROWS_PER_UPDATE);
        const sql = `update ${list} set lastChange = case id ${"when ? then ? ".repeat(some.length)}end
          where orgId = ? and id in (${some.map(() => "?")})`;
        await query(trx, sql, [...some.flat(), orgId, ...some.map(([id]) => id)]);
      }
    },
  };
}

/** The records whose changes are put back in order. Each has a column `lastChange`, which no device is sent. */
export const LAST_CHANGES = Object.fromEntries(
  ["sections", "items", "people", "counts"].map((list) => [list, lastChangesOf(list)]),
);

/** The fields of an item or a serial that were edited after a time. */
export async function fieldsEditedAfter(trx, orgId, { itemId, serialId }, decidedAt) {
  const sql = "select serialId, fields from edits where orgId = ? and itemId = ? and decidedAt > ?";
  const edits = await query(trx, sql, [orgId, itemId, time.encode(decidedAt)]);
  return edits.filter((edit) => edit.serialId === serialId).flatMap(({ fields }) => Object.keys(json.decode(fields)));
}
