import { isSerialized } from "#domain/items.js";
import { importedId, isImportedId, serialIdOf } from "./ids.js";
import { likenessOf } from "./merge.js";

/** The section's items, by id and by likeness, and the ids of imported items that were deleted or are elsewhere. */
async function loadStock(ask, sectionId) {
  const stock = { byId: new Map(), byLikeness: new Map(), goneIds: new Set() };
  for (let page, after = ""; (page = await ask("itemsAfter", after)).length; after = page.at(-1).id) {
    for (const row of page) {
      const { id, category } = row;
      if (row.sectionId === sectionId && !row.deletedAt) {
        const item = { id, category, likeness: likenessOf(row) };
        stock.byId.set(id, item);
        if (!stock.byLikeness.get(item.likeness)?.push(item)) stock.byLikeness.set(item.likeness, [item]);
      } else if (isImportedId(id)) stock.goneIds.add(id);
    }
  }
  return stock;
}

/** Gives each entry its `id`, and its `existing` item if the section has one. An item matches at most one entry. */
function pairUp(entries, sectionId, { byId, byLikeness, goneIds }) {
  const claimed = new Set();

  function firstId({ likeness, exportId }, isSpent) {
    for (let round = 0; ; round++) {
      const id = importedId(sectionId, likeness, exportId ?? "", round);
      if (!goneIds.has(id) && !isSpent?.(id)) return id;
    }
  }

  function claim(entry, item) {
    if (!item || entry.existing || claimed.has(item)) return;
    claimed.add(item);
    Object.assign(entry, { existing: item, id: item.id });
  }

  const ownItem = (entry) => byId.get(entry.exportId) ?? byId.get(entry.id);
  for (const entry of entries) {
    entry.id = firstId(entry);
    if (ownItem(entry)?.likeness === entry.likeness) claim(entry, ownItem(entry));
  }
  for (const entry of entries) {
    const alike = byLikeness.get(entry.likeness);
    while (!entry.existing && alike?.length) claim(entry, alike.pop());
  }
  for (const entry of entries) {
    // Its own item may have been renamed, or moved to another bin.
    claim(entry, ownItem(entry));
    if (!entry.existing && byId.has(entry.id)) entry.id = firstId(entry, (id) => byId.has(id));
  }
}

/** An import that was cut short can leave an item with only some of its serials. */
const mayLackSerials = ({ existing, serials }) =>
  existing && serials && isSerialized(existing) && isImportedId(existing.id);

async function dropKnownSerials(ask, entry, findings) {
  const stored = await ask("serialsOf", entry.id);
  const known = new Set(stored.flatMap(({ id, comparableNumber }) => [id, comparableNumber]));
  for (const [number, { row, serialNumber }] of entry.serials) {
    if (!known.has(number) && !known.has(serialIdOf(entry.id, number))) continue;
    entry.serials.delete(number);
    findings.alreadyThere(row, `This section already has serial ${serialNumber}, so it was left alone.`);
  }
}

function describeExisting({ existing, likeness, serials }) {
  if (existing.likeness !== likeness) return "This section already has this item, under another name, number or bin.";
  return `This section already has this item, so it was left alone.${serials ? " Add any new serials on the item." : ""}`;
}

/** The entries that have something to add to the section, each with its item's `id`. The others are reported. */
export async function withoutExisting(ask, sectionId, entries, findings) {
  pairUp(entries, sectionId, await loadStock(ask, sectionId));
  for (const entry of entries) {
    if (mayLackSerials(entry)) await dropKnownSerials(ask, entry, findings);
    else if (entry.existing) for (const row of entry.rows) findings.alreadyThere(row, describeExisting(entry));
  }
  return entries.filter((entry) => !entry.existing || (mayLackSerials(entry) && entry.serials.size > 0));
}
