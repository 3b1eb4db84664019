import { dayInUtc } from "#domain/dueDates.js";
import { excessOf, levelsOf, shortagesOf } from "#domain/excess.js";
import { addQuantities } from "#domain/quantity.js";
import { findLowItems, openOrdersOf } from "../database/queries/reorder.js";
import { excessValuesAfter, findItemsInExcess } from "../database/queries/stock.js";
import { inSnapshot } from "../database/connection.js";
import { giveWay } from "../giveWay.js";
import { toPage } from "./paging.js";
import { listSections } from "./sections.js";

const ITEMS_PER_STEP = 2500;

export async function listExcess({ db }, { orgId }, { limit, today = dayInUtc(), ...filter }) {
  const found = await findItemsInExcess(db, orgId, { ...filter, today, limit: limit + 1 });
  const rows = found.map((item) => {
    const { id, niin, sectionId, nomenclature, unitOfIssue, expired = 0 } = item;
    const quantity = addQuantities(item.quantity, expired);
    return { itemId: id, niin, excess: excessOf(item), sectionId, nomenclature, unitOfIssue, quantity, expired };
  });
  return toPage("rows", rows, limit, ({ itemId }) => itemId);
}

/** Joins what `read(after)` gives, as `{rows, last}`, until there is no `last`. Other requests run in between. */
async function inSteps(read) {
  const steps = [await read("")];
  while (steps.at(-1).last) {
    await giveWay();
    steps.push(await read(steps.at(-1).last));
  }
  return [].concat(...steps.map(({ rows }) => rows));
}

/** Items and their orders are read at one moment, so that a delivery is never both on hand and due in. */
const readShortages = (db, orgId, step) =>
  inSnapshot(db, async (snapshot) => {
    const low = await findLowItems(snapshot, orgId, step);
    const ids = low.map(({ id }) => id);
    const orders = await openOrdersOf(snapshot, orgId, ids);
    return { rows: shortagesOf(low, (id) => orders.get(id)), last: ids[ITEMS_PER_STEP - 1] };
  });

async function readExcess(db, orgId, step) {
  const rows = await excessValuesAfter(db, orgId, step);
  return { rows, last: rows[ITEMS_PER_STEP - 1]?.[0] };
}

/** All that the organization is short of or has in excess, for the app to hold against its user's other organizations. */
export async function readLevels({ db }, member, { today = dayInUtc() } = {}) {
  const stepAfter = (after) => ({ after, today, limit: ITEMS_PER_STEP });
  const short = await inSteps((after) => readShortages(db, member.orgId, stepAfter(after)));
  const excess = await inSteps((after) => readExcess(db, member.orgId, stepAfter(after)));
  return levelsOf(await listSections({ db }, member), short, excess);
}
