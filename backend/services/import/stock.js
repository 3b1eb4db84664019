import { isSerialized } from "#domain/items.js";
import { isImportedId } from "./ids.js";
import { likenessOf, traitsOf } from "./likeness.js";

const IDS_PER_CALL = 1000;

/** Yields the answer of a database call for each chunk of a long list. */
export async function* askInChunks(ask, call, list) {
  for (let from = 0; from < list.length; from += IDS_PER_CALL) yield ask(call, list.slice(from, from + IDS_PER_CALL));
}

/** An item with only what tells it from another. Its `traits` are worked out if they are needed. */
class StockedItem {
  #traits;

  constructor(row) {
    Object.assign(this, row);
    this.likeness = likenessOf(row, row);
  }

  get traits() {
    return (this.#traits ??= traitsOf(this, this.nomenclature));
  }
}

/**
 * What the organization holds: the items of the given sections `byId`, the section of each item `elsewhere`, and the
 * `spentIds` of imported items, deleted ones too, which no new item can take.
 */
export async function loadStock(ask, sectionIds) {
  const stock = { byId: new Map(), elsewhere: new Map(), spentIds: new Set() };
  for (let page, after = ""; (page = await ask("itemsAfter", after)).length; after = page.at(-1).id) {
    for (const row of page) {
      if (isImportedId(row.id)) stock.spentIds.add(row.id);
      if (row.deletedAt) continue;
      if (sectionIds.has(row.sectionId)) stock.byId.set(row.id, new StockedItem(row));
      else stock.elsewhere.set(row.id, row.sectionId);
    }
  }
  return stock;
}

/** Gives each serialized item its `serials`. */
export async function loadSerials(ask, { byId }) {
  const serialized = [...byId.values()].filter(isSerialized);
  for (const item of serialized) item.serials = [];
  const ids = serialized.map(({ id }) => id);
  for await (const serials of askInChunks(ask, "serialsOf", ids)) {
    for (const serial of serials) byId.get(serial.itemId).serials.push(serial);
  }
}
