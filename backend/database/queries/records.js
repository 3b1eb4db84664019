import { ABOVE, FIRST_OPEN, MOST, RECORDS, UP_TO } from "#domain/records.js";
import { lookUpValues } from "#domain/rowSet.js";
import { saveItems } from "./inventory.js";
import { transactionsWithIds } from "./ledger.js";
import * as tables from "../tables.js";

/** The table of each synced record, by the name of its list. */
export const TABLE_OF_LIST = Object.fromEntries(Object.values(RECORDS).map(({ list }) => [list, tables[list]]));

export const rowsWithIds = (db, orgId, list, ids) =>
  list === "transactions" ? transactionsWithIds(db, orgId, ids) : TABLE_OF_LIST[list].whereIn(db, orgId, "id", ids);

/** The rows that one of a record's look-ups finds for any of the examples, up to `most` in all. */
export function rowsLike(db, orgId, list, lookUp, examples, most) {
  const bounds = [
    [lookUp[ABOVE], ">"],
    [lookUp[UP_TO], "<="],
  ].filter(([column]) => column);
  const lists = examples.map((example) => [
    ...lookUpValues(lookUp, example),
    ...bounds.map(([column]) => example[column]),
  ]);
  const ending = lookUp[FIRST_OPEN]
    ? `and isOpen = 1 order by ${lookUp[ABOVE]} limit 1`
    : lookUp[MOST] && `limit ${lookUp[MOST]}`;
  return TABLE_OF_LIST[list].whereAny(db, orgId, Object.keys(lookUp), lists, { bounds, ending, most });
}

/** `before` maps an id to its row as it was stored. */
export function saveRows(trx, orgId, list, rows, before) {
  if (list === "items") return saveItems(trx, orgId, before, rows);
  return list === "transactions" ? tables.transactions.insert(trx, rows) : TABLE_OF_LIST[list].save(trx, rows);
}
