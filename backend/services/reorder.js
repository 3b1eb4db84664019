import { dueInOf, startOfUse, suggestedOrder } from "#domain/orders.js";
import { formatStockNumber } from "#domain/stockNumber.js";
import { inSnapshot } from "../database/connection.js";
import { findLowItems, openOrdersOf, usedSince } from "../database/queries/reorder.js";
import { toPage } from "./paging.js";

export const listReorder = ({ db }, { orgId }, { limit, ...filter }) =>
  inSnapshot(db, async (snapshot) => {
    const low = await findLowItems(snapshot, orgId, { ...filter, limit: limit + 1 });
    const ids = low.map(({ id }) => id);
    const used = await usedSince(snapshot, orgId, ids, startOfUse(Date.now()));
    const open = await openOrdersOf(snapshot, orgId, ids);
    const rows = low.map((item) => {
      const { id, sectionId, nomenclature, partNumber, unitOfIssue, quantity, quantityOut, minLevel, stockTo } = item;
      const own = open.get(id);
      const dueIn = dueInOf(own);
      return {
        ...{ itemId: id, sectionId, nomenclature, nsn: formatStockNumber(item), partNumber, unitOfIssue },
        ...{ quantity, quantityOut, minLevel, stockTo, used: used.get(id) ?? 0 },
        ...{ dueIn, suggested: suggestedOrder(item, dueIn), orders: own },
      };
    });
    return toPage("rows", rows, limit, ({ itemId }) => itemId);
  });
