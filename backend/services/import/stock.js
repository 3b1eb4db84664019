import { groupBy } from "./lists.js";
import { codeKeyOf, IDENTIFYING, identityOf } from "./identity.js";

async function* pagesOf(ask, call) {
  for (let page, after = ""; (page = await ask(call, after)).length; after = page.at(-1).id) yield page;
}

/** Rows must find the items that they found in the preview, so those that were renamed since take their old names. */
async function undoEditsSince(ask, version, items) {
  const itemIds = items.filter((item) => item.version > version).map(({ id }) => id);
  for (const { itemId, serialId, fields } of itemIds.length ? await ask("editsSince", { version, itemIds }) : []) {
    const item = items.find(({ id }) => id === itemId);
    for (const field in serialId ? {} : fields) if (IDENTIFYING.includes(field)) item[field] = fields[field].from;
  }
}

/**
 * What the organization holds. `here` has the items of the records' sections by id, and `away` the others. One that was
 * deleted from those sections or has left them is also `gone`, under its last row and its identity. The serials are
 * those that are here, and those anywhere that have a number of the file.
 */
export async function loadStock(ask, records, seenVersion) {
  const sectionIds = new Set(records.map(({ sectionId }) => sectionId));
  const stock = { here: new Map(), away: new Map(), gone: new Map(), serials: [] };
  for await (const page of pagesOf(ask, "itemsAfter")) {
    await undoEditsSince(ask, seenVersion, page);
    for (const item of page) {
      const { id, sectionId, deletedAt, version, listedIn } = item;
      const place = { sectionId, deletedAt, version };
      if (sectionIds.has(sectionId) && !deletedAt) stock.here.set(id, item);
      else stock.away.set(id, place);
      const left = listedIn && listedIn !== sectionId ? listedIn : deletedAt && sectionId;
      if (sectionIds.has(left)) stock.gone.set(item.rowId, place).set(identityOf({ ...item, sectionId: left }), place);
    }
  }
  const numbers = new Set(records.flatMap(({ serials = [] }) => serials.map(({ key }) => key)));
  for await (const page of numbers.size ? pagesOf(ask, "serialsAfter") : []) {
    for (const serial of page) serial.key = codeKeyOf(serial.serialNumber);
    stock.serials.push(...page.filter(({ itemId, key }) => stock.here.has(itemId) || numbers.has(key)));
  }
  const serialsBy = (field) => groupBy(stock.serials, (serial) => serial[field]);
  return { ...stock, serialsOf: serialsBy("itemId"), serialsNumbered: serialsBy("key") };
}
