import { sortKey } from "@benchstock/domain/order.js";

const keysOfColumns = new WeakMap();

/** Text sorts without regard to case, and its numbers by value: A-2 before A-10. */
const keyOf = (value) => (typeof value === "string" ? sortKey(value) || null : (value ?? null));

/** Each text's key is worked out once for as long as its column lives. */
function keyMaker(column) {
  if (!keysOfColumns.has(column)) keysOfColumns.set(column, new Map());
  const keys = keysOfColumns.get(column);
  return (row) => {
    const value = column.sortBy(row);
    if (typeof value !== "string") return keyOf(value);
    if (!keys.has(value)) keys.set(value, keyOf(value));
    return keys.get(value);
  };
}

/** Rows in the order of `column.sortBy(row)`. Blanks come last either way, and equals keep their order. */
export function sortRows(rows, column, descending) {
  const keys = rows.map(keyMaker(column));
  const sign = descending ? -1 : 1;
  function compare(a, b) {
    if (keys[a] === keys[b]) return a - b;
    if (keys[a] === null || keys[b] === null) return keys[a] === null ? 1 : -1;
    return keys[a] < keys[b] ? -sign : sign;
  }
  return [...keys.keys()].sort(compare).map((at) => rows[at]);
}
