import { query } from "./table.js";

const ITEMS_PER_PAGE = 1000;

/** The next page of an organization's items, deleted ones too, with only what tells one from another. */
export const itemNamesAfter = (db, orgId, afterId) =>
  query(
    db,
    "select id, sectionId, deletedAt, category, niin, partNumber, nomenclature, unitOfIssue, location from items " +
      `where orgId = ? and id > ? order by id limit ${ITEMS_PER_PAGE}`,
    [orgId, afterId],
  );

export const serialNumbersOf = (db, orgId, itemId) =>
  query(db, "select id, comparableNumber from serials where orgId = ? and itemId = ?", [orgId, itemId]);
