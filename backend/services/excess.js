import { dayInUtc } from "#domain/dueDates.js";
import { excessOf, levelsOf, shortagesOf } from "#domain/excess.js";
import { addQuantities } from "#domain/quantity.js";
import { findLowItems, openOrdersOf } from "../database/queries/reorder.js";
import { excessAsJsonAfter, findItemsInExcess } from "../database/queries/stock.js";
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

async function readExcess(db, orgId, sections, step) {
  const sectionIds = sections.map(({ id }) => id);
  const rows = await excessAsJsonAfter(db, orgId, sectionIds, step);
  return { rows, last: rows.length === ITEMS_PER_STEP && JSON.parse(rows.at(-1))[0] };
}

/** The organization's `levelsOf` as JSON, for the app to hold against its user's other organizations. */
export async function readLevels({ db }, member, { today = dayInUtc() } = {}) {
  const stepAfter = (after) => ({ after, today, limit: ITEMS_PER_STEP });
  const known = await listSections({ db }, member);
  const low = await inSteps((after) => readShortages(db, member.orgId, stepAfter(after)));
  const excess = await inSteps((after) => readExcess(db, member.orgId, known, stepAfter(after)));
  const { sections, short } = levelsOf(known, low, []);
  return `{"sections":${JSON.stringify(sections)},"short":${JSON.stringify(short)},"excess":[${excess.join()}]}`;
}
