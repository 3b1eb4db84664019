import { createRowKeys } from "./rowKeys.js";

const rows = (from, ids) => [...ids].map((id, at) => ({ id, index: from + at }));

test("a row keeps its key when it moves, so what is open in it never passes to another row", () => {
  const keysOf = createRowKeys();
  const [a, b, c] = keysOf(rows(0, "abc"));
  const [first, second, third] = keysOf(rows(0, "bcd"));
  expect([first, second]).toEqual([b, c]);
  expect([a, b, c]).not.toContain(third);
});

test("a search's rows take the keys of those that they replace, and a scrolled row that of one which has gone", () => {
  const keysOf = createRowKeys();
  const keys = keysOf(rows(0, "abc"));
  expect(keysOf(rows(0, "xbz"))).toEqual(keys);
  expect(keysOf(rows(1, "bzq"))).toEqual([keys[1], keys[2], keys[0]]);
});
