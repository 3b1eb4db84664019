import { inChunks } from "#domain/chunks.js";
import { checkLevels, findEdits } from "./edits.js";
import { compareQuantity } from "./quantities.js";
import { LEAVE_OUT } from "./questions.js";
import { compareSerials } from "./serials.js";
import { groupBy } from "./lists.js";
import { compareLots } from "./lots.js";
import { Comparison } from "./threeWay.js";

// Whole items are large, and more at once would outlive the collector's quick pass in both processes.
const ENTRIES_PER_STEP = 200;
const ADDING = ["add", LEAVE_OUT];

async function plan(entry, item, lots, context) {
  const [row] = entry.rows;
  if (item) {
    const comparison = new Comparison(entry.stated, entry.existing, entry);
    findEdits(entry, comparison, { row, stored: item }, context);
    checkLevels(entry, item, context.findings);
    await compareQuantity(entry, comparison.base, item, context);
    if (entry.lots) compareLots(entry, item, lots, context);
  }
  if (entry.serials) compareSerials(entry, context);
  // A serial that is elsewhere leaves no empty item behind.
  entry.isEmptied = !item && entry.serials?.length > 0 && !entry.newSerials.length;
  if (!item || entry.newSerials.length) entry.add = context.questions.choice(`add:${row}`, ADDING, "add");
}

/** Gives each entry its `changes`, its `count`, its `newSerials`, and the choice to `add` what is new. */
export async function planEntries(entries, context) {
  const wanted = entries.filter(({ isLeftOut }) => !isLeftOut);
  for (const chunk of inChunks(wanted, ENTRIES_PER_STEP)) {
    const ids = chunk.filter(({ existing }) => existing).map(({ id }) => id);
    const items = new Map((await context.ask("itemsWithIds", ids)).map((item) => [item.id, item]));
    const withLots = ids.filter((id) => items.get(id)?.quantityInLots);
    const lots = groupBy(withLots.length ? await context.ask("lotsOfItems", withLots) : [], ({ itemId }) => itemId);
    for (const entry of chunk) await plan(entry, items.get(entry.id), lots.get(entry.id) ?? [], context);
  }
}
