import { idFrom } from "@benchstock/domain/ids.js";
import { formatStockNumber } from "@benchstock/domain/stockNumber.js";
import { saveCsv } from "../platform/files";
import { ordersOfItem } from "../queries/reorder";
import { fetchReorderPage } from "../services/counts";
import { allPages } from "../services/paging";
import { currentClient } from "../stores/session";
import { csvOfCells } from "../utils/csv";
import { submitChanges } from "./queue";

/** Each low item's use by the whole ledger, as a Map. */
export async function loadUse(section) {
  const pages = await allPages((after) => fetchReorderPage(currentClient(), { section, after, limit: 1000 }));
  return new Map(pages.flatMap(({ rows }) => rows).map(({ itemId, used }) => [itemId, used]));
}

/** Takes `{itemId, quantity, knownOrderIds}` for each. The ids follow from the form's, so confirming twice saves once. */
export const markOrdered = (formId, orders, documentNumber) =>
  submitChanges(
    orders.map((order) => ({ kind: "order.create", clientId: idFrom(formId, order.itemId), ...order, documentNumber })),
  );

/** A use that this device knows only in part is left empty. */
export function exportReorder(view, rows, usage) {
  const cells = {
    nsn: ({ item }) => formatStockNumber(item),
    partNumber: ({ item }) => item.partNumber,
    nomenclature: ({ item }) => item.nomenclature,
    section: ({ item }) => view.section(item.sectionId)?.name,
    unit: ({ item }) => item.unitOfIssue,
    onHand: ({ item }) => item.quantity,
    out: ({ item }) => item.quantityOut,
    minimum: ({ item }) => item.minLevel,
    stockTo: ({ item }) => item.stockTo,
    used: ({ id }) => (usage.isWhole(id) ? usage.of(id) : null),
    dueIn: ({ dueIn }) => dueIn,
    documents: ({ id }) =>
      ordersOfItem(view, id)
        .flatMap(({ documentNumber }) => documentNumber ?? [])
        .join("; "),
    suggested: ({ suggested }) => suggested,
    expired: ({ expired }) => expired || null,
  };
  return saveCsv("reorder.csv", csvOfCells("reorder", cells, rows));
}
