import { GONE_STATUSES, isPastDue, lastDayDueSoon } from "@benchstock/domain/dueDates.js";
import { sortedByKey, sortKey } from "@benchstock/domain/order.js";

export const DUE_FILTERS = ["overdue", "soon", "all"];

export const isDated = ({ dueOn, status, deletedAt }) => !!dueOn && !deletedAt && !GONE_STATUSES.includes(status);

function matcherOf(filter, today) {
  const last = lastDayDueSoon(today);
  const tests = { overdue: (row) => isPastDue(row, today), soon: ({ dueOn }) => dueOn <= last };
  return (row) => isDated(row) && (tests[filter]?.(row) ?? true);
}

/** The items, serials and lots with a date, soonest first, as `{id, item, serial?, lot?, dueOn, dueFor}`. */
export function listDue(view, sectionIds, filter, today) {
  const matches = matcherOf(filter, today);
  const entry = ({ id, dueOn, dueFor }, item, serial) => ({ id, dueOn, dueFor, item, serial });
  const entries = [
    ...view
      .all("items")
      .filter(matches)
      .map((item) => entry(item, item)),
    ...view
      .serials()
      .filter(matches)
      .map((serial) => entry(serial, view.item(serial.itemId), serial)),
    ...view
      .all("lots")
      .filter(matches)
      .map((lot) => ({ ...entry({ ...lot, dueFor: "shelf_life" }, view.item(lot.itemId)), lot })),
  ].filter(({ item }) => item && !item.deletedAt && (sectionIds?.includes(item.sectionId) ?? true));
  return sortedByKey(
    entries,
    ({ dueOn, item, serial, lot }) =>
      `${dueOn}${sortKey(item.nomenclature)}\n${serial?.serialNumber ?? lot?.lot ?? ""}`,
  );
}

/** The earliest day among some items, serials and lots, or null. */
export const earliestDue = (rows) =>
  rows.reduce((first, row) => (row && isDated(row) && !(first <= row.dueOn) ? row.dueOn : first), undefined) ?? null;
