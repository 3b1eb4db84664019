/**
 * Gives a function from the rows in view, as `{id, index}`, to React's keys for them. A row keeps its key while it is
 * in view. A new row takes over the key of one that has left its place or scrolled away, because updating a row costs
 * half as much as making one.
 */
export function createRowKeys() {
  let before = [];
  let made = 0;
  return function keysOf(rows) {
    const ids = new Set(rows.map(({ id }) => id));
    const kept = new Map(before.map(({ id, key }) => [id, key]));
    const freed = new Map(before.filter(({ id }) => !ids.has(id)).map(({ index, key }) => [index, key]));
    const scrolledAway = [...freed].flatMap(([index, key]) => (rows.some((row) => row.index === index) ? [] : key));
    const keyOf = ({ id, index }) => kept.get(id) ?? freed.get(index) ?? scrolledAway.pop() ?? made++;
    before = rows.map((row) => ({ ...row, key: keyOf(row) }));
    return before.map(({ key }) => key);
  };
}
