import { fromThousandths } from "#domain/quantity.js";
import { defineTable, query } from "../table.js";
import { edits, lots } from "../tables.js";

const ROWS_PER_PAGE = 1000;

/**
 * What the last import said of an item or a serial: see `domain/importBase.js`. `rowId` stands for the row of the file
 * that the item came from, and `listedIn` is the section that the file gave it.
 */
const importBases = defineTable("importBases", {
  plain: ["orgId", "id", "rowId", "listedIn", "listBase", "exportBase"],
});

export const saveImportBases = (trx, { orgId, bases }) =>
  importBases.save(
    trx,
    bases.map((base) => ({ ...base, orgId })),
  );

const pageAfter = (db, orgId, afterId, selection) =>
  query(
    db,
    `${selection} left join importBases b on b.orgId = r.orgId and b.id = r.id
      where r.orgId = ? and r.id > ? order by r.id limit ${ROWS_PER_PAGE}`,
    [orgId, afterId],
  );

const ITEMS = `select r.id, version, sectionId, deletedAt, category, niin, partNumber, nomenclature, unitOfIssue,
  location, dueOn, quantity, b.rowId, listedIn, listBase, exportBase from items r`;

/** The next page of an organization's items, deleted ones too, with their bases and what tells one from another. */
export async function itemNamesAfter(db, orgId, afterId) {
  const rows = await pageAfter(db, orgId, afterId, ITEMS);
  return rows.map((row) => ({ ...row, quantity: fromThousandths(row.quantity) }));
}

const SERIALS = `select r.id, r.version, itemId, serialNumber, status, holder, r.\`condition\`, r.notes, r.dueOn, r.dueFor,
  sectionId, i.deletedAt, niin, partNumber, nomenclature, listBase, exportBase
  from serials r join items i on i.orgId = r.orgId and i.id = r.itemId`;

/** The next page of an organization's serials, with their bases and their items' names. */
export const serialsAfter = (db, orgId, afterId) => pageAfter(db, orgId, afterId, SERIALS);

export const lotsOfItems = (db, orgId, itemIds) =>
  lots.where(db, orgId, `itemId in (${itemIds.map(() => "?")}) and +isOpen = 1`, itemIds);

/** The edits of some items and their serials after a version, the latest first. */
export function editsSince(db, orgId, version, itemIds) {
  const condition = `itemId in (${itemIds.map(() => "?")}) and +version > ? order by +version desc`;
  return edits.where(db, orgId, condition, [...itemIds, version]);
}

/** By how much an item's quantity has moved after a time in milliseconds. */
export async function movedSince(db, orgId, itemId, time) {
  const sql = "select sum(delta) as moved from transactions where orgId = ? and itemId = ? and occurredAt > ?";
  const [{ moved }] = await query(db, sql, [orgId, itemId, time]);
  return fromThousandths(Number(moved));
}
