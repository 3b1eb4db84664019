import { isOverdue } from "@benchstock/domain/custody.js";
import { isPastDue } from "@benchstock/domain/dueDates.js";
import { isSerialized } from "@benchstock/domain/items.js";
import { lotsOnHand } from "@benchstock/domain/lots.js";
import { numberOfItem } from "@benchstock/domain/stockNumber.js";
import { t } from "../../../i18n";
import { listDue } from "../../../queries/due";
import { loansByHolder } from "../../../queries/loans";
import { reorderOf } from "../../../queries/reorder";
import { formatDateTime, formatDay } from "../../../utils/dates";
import { todayOf } from "../../../utils/days";
import { reasonOfDue } from "../../../utils/due";
import { formatDueTime } from "../../../utils/dueBack";
import { amountOf, describeStatus } from "../../../utils/loans";
import { describeLot } from "../../../utils/lots";
import { joinFacts } from "../../../utils/quantities";
import { columnsOf } from "./columns";

/** In the order of a walk along the shelves, with unshelved items last. */
const itemsByBin = (view, { id }, filter) => view.findItems({ sectionIds: [id], byBin: true, ...filter });

const stockCells = (item, marked) => [item.location, marked(item), numberOfItem(item), item.unitOfIssue, item.quantity];
const STOCK_COLUMNS = { bin: 9, item: null, number: 16, unit: 4, onHand: 9 };

/** Items with what is on hand and what is away. `hasBlank` adds a column to write a count in. */
export function stockTable(items, marked, { hasBlank }) {
  // The page is narrow, so a column that would be empty leaves its room to the names.
  const hasMissing = items.some(({ quantityMissing }) => quantityMissing > 0);
  const awayCells = ({ quantityOut, quantityMissing }) => (hasMissing ? [quantityOut, quantityMissing] : [quantityOut]);
  return {
    columns: columnsOf({
      ...STOCK_COLUMNS,
      out: 4,
      ...(hasMissing && { missing: 7 }),
      ...(hasBlank && { count: hasMissing ? 6 : 9 }),
    }),
    rows: items.map((item) => [
      ...stockCells(item, marked),
      ...awayCells(item).map((count) => count || ""),
      ...(hasBlank ? [""] : []),
    ]),
  };
}

/** A count is of the total, so the lots stand under their item's name and not in its columns. */
function withLotRows(view, items, { columns, rows }) {
  const rowOf = (item) => (lot) => [
    "",
    `– ${describeLot(lot, item, todayOf(view))}`,
    ...columns.slice(2).map(() => ""),
  ];
  const withLots = items.flatMap((item, at) => [rows[at], ...lotsOnHand(view.state, item).map(rowOf(item))]);
  return { columns, rows: withLots, count: items.length };
}

/**
 * Each sheet's `{columns, rows}`, with a `count` if not every row counts. `marked(item)` is an item's name, with a mark
 * if a change to it is open.
 */
export const TABLES = {
  inventory(view, section, marked) {
    const items = itemsByBin(view, section);
    return withLotRows(view, items, stockTable(items, marked, { hasBlank: true }));
  },

  signedOut: (view, section, marked) => ({
    columns: columnsOf({ holder: 16, item: null, serialOrQuantity: 13, job: 11, since: 13, due: 12 }),
    rows: loansByHolder(view, [section.id]).flatMap(({ holder, loans }) =>
      loans.map(({ item, serial, quantity, jobRef, since, dueAt }) => [
        holder,
        joinFacts(marked(item), numberOfItem(item)),
        amountOf({ item, serial, quantity }),
        jobRef,
        formatDateTime(since),
        joinFacts(dueAt && formatDueTime(dueAt), isOverdue({ dueAt }, view.now()) && t("loans.overdue")),
      ]),
    ),
  }),

  serials: (view, section, marked) => ({
    columns: columnsOf({ item: null, serial: 16, status: 13, condition: 11, where: 18 }),
    rows: view
      .findItems({ sectionIds: [section.id] })
      .filter(isSerialized)
      .flatMap((item) =>
        view
          .serialsOf(item.id)
          .map(({ serialNumber, status, isFitted, condition, holder, jobRef }) => [
            joinFacts(marked(item), numberOfItem(item)),
            serialNumber,
            describeStatus({ status, isFitted }),
            condition,
            { issued: joinFacts(holder, jobRef), turned_in: "", lost: "" }[status] ?? item.location,
          ]),
      ),
  }),

  lowStock: (view, section, marked) => ({
    columns: columnsOf({ ...STOCK_COLUMNS, onHand: 7, minimum: 7, dueIn: 6, suggested: 5 }),
    rows: itemsByBin(view, section, { low: true }).map((item) => {
      const { dueIn, suggested } = reorderOf(view, item);
      return [...stockCells(item, marked), item.minLevel, dueIn || "", suggested];
    }),
  }),

  due: (view, section, marked) => ({
    columns: columnsOf({ dueOn: 13, item: null, serial: 14, dueFor: 11, where: 16 }),
    rows: listDue(view, [section.id], "all", todayOf(view)).map(({ item, serial, lot, ...due }) => [
      isPastDue(due, todayOf(view)) ? t("due.overdue", { day: formatDay(due.dueOn) }) : formatDay(due.dueOn),
      joinFacts(marked(item), numberOfItem(item), lot && describeLot({ ...lot, dueOn: null }, item)),
      serial?.serialNumber,
      reasonOfDue(due),
      serial?.holder ?? item.location,
    ]),
  }),
};
