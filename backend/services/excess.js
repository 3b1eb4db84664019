import { excessOf, levelsOf, shortagesOf } from "#domain/excess.js";
import { openOrdersOf } from "../database/queries/reorder.js";
import { excessValuesAfter, findItemsInExcess, lowItemsAfter } from "../database/queries/stock.js";
import { inSnapshot } from "../database/connection.js";
import { giveWay } from "../giveWay.js";
import { toPage } from "./paging.js";
import { listSections } from "./sections.js";

const ITEMS_PER_STEP = 2500;

export async function listExcess({ db }, { orgId }, { limit, ...filter }) {
  const found = await findItemsInExcess(db, orgId, { ...filter, limit: limit + 1 });
  const rows = found.map((item) => {
    const { id, niin, sectionId, nomenclature, unitOfIssue, quantity } = item;
    return { itemId: id, niin, excess: excessOf(item), sectionId, nomenclature, unitOfIssue, quantity };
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
const readShortages = (db, orgId, after) =>
  inSnapshot(db, async (snapshot) => {
    const low = await lowItemsAfter(snapshot, orgId, after, ITEMS_PER_STEP);
    const ids = low.map(({ id }) => id);
    const orders = await openOrdersOf(snapshot, orgId, ids);
    return { rows: shortagesOf(low, (id) => orders.get(id)), last: ids[ITEMS_PER_STEP - 1] };
  });

async function readExcess(db, orgId, after) {
  const rows = await excessValuesAfter(db, orgId, after, ITEMS_PER_STEP);
  return { rows, last: rows[ITEMS_PER_STEP - 1]?.[0] };
}

/** All that the organization is short of or has in excess, for the app to hold against its user's other organizations. */
export async function readLevels({ db }, member) {
  const short = await inSteps((after) => readShortages(db, member.orgId, after));
  const excess = await inSteps((after) => readExcess(db, member.orgId, after));
  return levelsOf(await listSections({ db }, member), short, excess);
}
