import { dayInUtc } from "#domain/dueDates.js";
import { componentsShort } from "#domain/kits/shortages.js";
import { sortedBy } from "#domain/order.js";
import { dueInOf, startOfUse, suggestedOrder } from "#domain/orders.js";
import { addQuantities } from "#domain/quantity.js";
import { formatStockNumber } from "#domain/stockNumber.js";
import { inSnapshot } from "../database/connection.js";
import { findLowItems, findShortKits, openOrdersOf, shortSerialsOf, usedSince } from "../database/queries/reorder.js";
import { kits } from "../database/tables.js";
import { toPage } from "./paging.js";

const idOf = ({ id }) => id;

async function rowsOfLow(db, orgId, low) {
  const used = await usedSince(db, orgId, low.map(idOf), startOfUse(Date.now()));
  const open = await openOrdersOf(db, orgId, low.map(idOf));
  return low.map((item) => {
    const { id, sectionId, nomenclature, partNumber, unitOfIssue, quantityOut, minLevel, stockTo, expired = 0 } = item;
    const own = open.get(id);
    const dueIn = dueInOf(own);
    return {
      ...{ itemId: id, sectionId, nomenclature, nsn: formatStockNumber(item), partNumber, unitOfIssue },
      ...{ quantity: addQuantities(item.quantity, expired), expired, quantityOut, minLevel, stockTo },
      ...{ used: used.get(id) ?? 0, dueIn, suggested: suggestedOrder(item, dueIn), orders: own },
    };
  });
}

async function shortagesOfKit(db, orgId, { id: itemId, sectionId }) {
  const kit = await kits.byId(db, orgId, itemId);
  return sortedBy(await shortSerialsOf(db, orgId, itemId), "serialNumber").flatMap((serial) =>
    componentsShort({ kit: () => kit }, serial).map((component) => ({
      ...{ itemId, sectionId, serialId: serial.id, serialNumber: serial.serialNumber, componentId: component.id },
      ...{ nomenclature: component.nomenclature, nsn: formatStockNumber(component), short: component.short },
    })),
  );
}

/** A page has up to `limit` items, each of which is low, or is a kit that lacks something, or both. */
export const listReorder = ({ db }, { orgId }, { limit, today = dayInUtc(), ...filter }) =>
  inSnapshot(db, async (snapshot) => {
    const wanted = { ...filter, today, limit: limit + 1 };
    const low = await findLowItems(snapshot, orgId, wanted);
    const short = await findShortKits(snapshot, orgId, wanted);
    const { next } = toPage("ids", [...new Set([...low, ...short].map(idOf))].sort(), limit, String);
    const isOnPage = ({ id }) => !next || id <= next;
    const kitShortages = [];
    for (const item of short.filter(isOnPage)) kitShortages.push(await shortagesOfKit(snapshot, orgId, item));
    return { rows: await rowsOfLow(snapshot, orgId, low.filter(isOnPage)), kitShortages: kitShortages.flat(), next };
  });
