import { hasIdOfTransfer } from "#domain/changes/destination.js";
import { isLent } from "#domain/items.js";
import { itemAsOf, quantitiesAsOf } from "#domain/pastStock.js";
import { inSnapshot } from "../database/connection.js";
import * as stock from "../database/queries/stock.js";
import { giveWay } from "../giveWay.js";
import { toPage } from "./paging.js";

const ITEMS_PER_STEP = 100;

const idsOf = (pairs) => pairs.map(({ now }) => now.id);
const isEverLent = ({ now, then }) => isLent(now) || isLent(then);
const holdsAny = ({ quantity, quantityOut, quantityMissing }) => quantity + quantityOut + quantityMissing > 0;

function rowOf({ id, sectionId, nomenclature, niin, fsc, partNumber, unitOfIssue, location }, quantities) {
  return { itemId: id, ...quantities, sectionId, nomenclature, niin, fsc, partNumber, unitOfIssue, location };
}

/** The rows of some items. One that held nothing is left out only if it is known not to have been on the books. */
async function rowsOf(db, orgId, items, { at, section }) {
  const edits = await stock.editsOfItems(
    db,
    orgId,
    items.map(({ id }) => id),
  );
  const editsOf = ({ id }) => edits.filter(({ itemId }) => itemId === id);
  // A late entry names the section that its item is in now, so the ledger cannot say where the item was.
  const pairs = items
    .map((now) => ({ now, then: itemAsOf(now, editsOf(now), at) }))
    .filter(({ then }) => !section || then.sectionId === section);
  const moved = new Map([
    ...(await stock.consumablesMovedAfter(db, orgId, idsOf(pairs.filter((pair) => !isEverLent(pair))), at)),
    ...(await stock.toolsMovedAfter(db, orgId, idsOf(pairs.filter(isEverLent)), at)),
  ]);
  const found = pairs.map((pair) => ({
    ...pair,
    quantities: quantitiesAsOf(pair.now, pair.then, moved.get(pair.now.id) ?? {}),
  }));
  const empty = found.filter(({ quantities }) => !holdsAny(quantities));
  const withLines = await stock.itemsWithLinesBy(db, orgId, idsOf(empty), at);
  const added = await stock.wereItemsAddedBy(db, orgId, idsOf(empty), at);
  const wasEdited = (item) => editsOf(item).some(({ occurredAt }) => occurredAt <= at);
  // What a transfer made has a line from that moment. Nothing dates an item that an outside client gave its own id.
  const mayHaveBeenAdded = (item) => added.get(item.id) ?? !hasIdOfTransfer(item);
  const wasOnBooks = ({ now, then }) =>
    !then.deletedAt && (mayHaveBeenAdded(then) || withLines.has(now.id) || wasEdited(now) || now.updatedAt <= at);
  return found
    .filter((each) => holdsAny(each.quantities) || wasOnBooks(each))
    .map(({ then, quantities }) => rowOf(then, quantities));
}

/** Each item as it was at a time, by when things happened and not by when they were entered. In order of id. */
export async function listStock({ db }, { orgId }, { at = new Date().toISOString(), section, after = "", limit }) {
  const rows = [];
  while (after !== null && rows.length <= limit) {
    await inSnapshot(db, async (snapshot) => {
      const items = await stock.everyItemAfter(snapshot, orgId, after, ITEMS_PER_STEP);
      rows.push(...(await rowsOf(snapshot, orgId, items, { at, section })));
      after = items.length === ITEMS_PER_STEP ? items.at(-1).id : null;
    });
    await giveWay();
  }
  return toPage("rows", rows, limit, ({ itemId }) => itemId);
}
