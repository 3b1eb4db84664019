import { fromThousandths } from "#domain/quantity.js";
import { query } from "../table.js";

const ITEMS_PER_PAGE = 1000;

/** The next page of an organization's items, deleted ones too, with only what tells one from another. */
export async function itemNamesAfter(db, orgId, afterId) {
  const rows = await query(
    db,
    "select id, sectionId, deletedAt, category, niin, partNumber, nomenclature, unitOfIssue, location, quantity " +
      `from items where orgId = ? and id > ? order by id limit ${ITEMS_PER_PAGE}`,
    [orgId, afterId],
  );
  return rows.map((row) => ({ ...row, quantity: fromThousandths(row.quantity) }));
}
