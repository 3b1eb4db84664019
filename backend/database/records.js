import { ABOVE, RECORDS } from "#domain/records.js";
import { lookUpValues } from "#domain/rowSet.js";
import { saveItems } from "./inventory.js";
import { transactionsWithIds } from "./ledger.js";
import * as tables from "./tables.js";

/** The table of each synced record, by the name of its list. */
export const TABLE_OF_LIST = Object.fromEntries(Object.values(RECORDS).map(({ list }) => [list, tables[list]]));

export const rowsWithIds = (db, orgId, list, ids) =>
  list === "transactions" ? transactionsWithIds(db, orgId, ids) : TABLE_OF_LIST[list].whereIn(db, orgId, "id", ids);

/** The rows that one of a record's look-ups finds for any of the examples. */
export function rowsLike(db, orgId, list, lookUp, examples) {
  const above = lookUp[ABOVE];
  const lists = examples.map((example) => lookUpValues(lookUp, example).concat(above ? example[above] : []));
  return TABLE_OF_LIST[list].whereAny(db, orgId, Object.keys(lookUp), lists, above);
}

/** `before` maps an id to its row as it was stored. */
export function saveRows(trx, orgId, list, rows, before) {
  if (list === "items") return saveItems(trx, orgId, before, rows);
  return list === "transactions" ? tables.transactions.insert(trx, rows) : TABLE_OF_LIST[list].save(trx, rows);
}
