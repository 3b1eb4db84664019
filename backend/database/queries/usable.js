import { usableOn } from "#domain/lots.js";
import { lots } from "../tables.js";

/** The quantity that `usableOn` gives an item, in SQL. It takes the day. */
export const USABLE = `(quantity - case when quantityInLots > 0 then (
  select coalesce(sum(l.quantity), 0) from lots l
  where l.orgId = items.orgId and l.itemId = items.id and l.isOpen = 1 and +l.dueOn < ?) else 0 end)`;

/** The items that are low only because some has expired, as a condition and its values. */
export const lowByExpiry = (orgId, today) => [
  `id in (select itemId from lots where orgId = ? and isOpen = 1 and dueOn < ?)
    and +isLow = 0 and minLevel > 0 and ${USABLE} <= minLevel`,
  [orgId, today, today],
];

/** Some items as `usableOn` makes them. */
export async function asUsable(db, orgId, items, today) {
  const byItem = new Map(items.flatMap(({ id, quantityInLots }) => (quantityInLots ? [[id, []]] : [])));
  if (!byItem.size) return items;
  const ids = [...byItem.keys()];
  for (const lot of await lots.where(db, orgId, `isOpen = 1 and itemId in (${ids.map(() => "?")})`, ids)) {
    byItem.get(lot.itemId).push(lot);
  }
  return items.map((item) => usableOn(today, item, (id) => byItem.get(id)));
}
