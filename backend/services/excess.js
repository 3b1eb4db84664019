import { excessOf, levelsOf } from "#domain/excess.js";
import { isLow } from "#domain/items.js";
import { dueInOf } from "#domain/orders.js";
import { openOrdersOf } from "../database/queries/reorder.js";
import { findItemsInExcess, findItemsOffLevel } from "../database/queries/stock.js";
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

/** Items and their orders are read at one moment, so that a delivery is never both on hand and due in. */
const readStep = (db, orgId, after) =>
  inSnapshot(db, async (snapshot) => {
    const items = await findItemsOffLevel(snapshot, orgId, { after, limit: ITEMS_PER_STEP });
    const lowIds = items.filter(isLow).map(({ id }) => id);
    return { items, orders: await openOrdersOf(snapshot, orgId, lowIds) };
  });

/** All that the organization is short of or has in excess, for the app to hold against its user's other organizations. */
export async function readLevels({ db }, member) {
  const steps = [await readStep(db, member.orgId)];
  while (steps.at(-1).items.length === ITEMS_PER_STEP) {
    await giveWay();
    steps.push(await readStep(db, member.orgId, steps.at(-1).items.at(-1).id));
  }
  const orders = new Map(steps.flatMap((step) => [...step.orders]));
  return levelsOf(
    steps.flatMap(({ items }) => items),
    await listSections({ db }, member),
    (itemId) => dueInOf(orders.get(itemId) ?? []),
  );
}
