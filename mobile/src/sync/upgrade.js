import { carryOver } from "@benchstock/domain/carriedOver.js";
import { isLent } from "@benchstock/domain/items.js";
import { RECORDS } from "@benchstock/domain/records.js";

// What an earlier release stored is brought up to date as it is read.

/** In 0.1.0 an entry named one `item`. In 0.2.0 its outcome could be to wait, which was not yet an answer. */
export function upgradeEntry({ item, ...entry }) {
  if (entry.outcome?.waits) delete entry.outcome;
  if (!item) return entry;
  const { id, ...names } = item;
  return { ...entry, subjects: [{ itemId: id, ...names }] };
}

const { serialsOf } = RECORDS.serial.lookUps;
const NOTHING_LENT = { quantityOut: 0, quantityMissing: 0, quantityUnrecorded: 0 };

/** Gives a cache its loans, people and incidents, so that tools can come back before the next pull. */
export function upgradeTables(tables) {
  const { items, serials } = tables.rows;
  for (const item of items.values()) {
    Object.assign(item, NOTHING_LENT, { isInDoubt: item.needsRecount });
    if (!isLent(item) && !item.holdings?.length) continue;
    const { itemFields, ...records } = carryOver({ holdings: [], ...item }, serials.find(serialsOf, item.id));
    Object.assign(item, itemFields);
    for (const { id, serialId } of records.incidents) serials.get(serialId).incidentId = id;
    tables.merge(records);
  }
}
