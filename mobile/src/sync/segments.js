import { BULKY_LISTS, LISTS } from "@benchstock/domain/records.js";
import { packRows, unpackRows } from "./columns.js";
import { inListOrder, toListing } from "./listings.js";

// Android cannot read back a value past about 2 MB, and a character may take three bytes.
const MAX_CHARACTERS = 500_000;
const MAX_ROWS = 1000;
const MAX_BULKY_ROWS = 16;

/** Items are stored in list order with their keys, so that a cold start has only to merge sorted runs. */
const entriesOf = (list, rows) =>
  list === "items"
    ? rows
        .map(toListing)
        .sort(inListOrder)
        .map(({ row, key }) => ({ list, row, key }))
    : rows.map((row) => ({ list, row }));

/** A block is rows that follow each other in one list, and have the same fields. */
function toBlocks(entries) {
  const blocks = [];
  let lastShape;
  for (const { list, row, key } of entries) {
    const shape = `${list} ${Object.keys(row)}`;
    if (shape !== lastShape) blocks.push({ list, rows: [], listKeys: key && [] });
    lastShape = shape;
    blocks.at(-1).rows.push(row);
    blocks.at(-1).listKeys?.push(key);
  }
  return blocks.map(({ rows, ...block }) => ({ ...block, ...packRows(rows) }));
}

function* ofSafeSize(entries) {
  const text = JSON.stringify({ blocks: toBlocks(entries) });
  if (text.length <= MAX_CHARACTERS || entries.length === 1) return yield { text, count: entries.length };
  yield* ofSafeSize(entries.slice(0, entries.length >> 1));
  yield* ofSafeSize(entries.slice(entries.length >> 1));
}

/** Yields a page's rows as `{text, count, isBulky}` segments, in table order. Each is made only when it is asked for. */
export function* toSegments(page) {
  for (const isBulky of [true, false]) {
    const lists = LISTS.filter((list) => BULKY_LISTS.includes(list) === isBulky);
    const entries = lists.flatMap((list) => entriesOf(list, page[list]));
    const most = isBulky ? MAX_BULKY_ROWS : MAX_ROWS;
    for (let from = 0; from < entries.length; from += most) {
      for (const segment of ofSafeSize(entries.slice(from, from + most))) yield { ...segment, isBulky };
    }
  }
}

/** A segment's rows by list, with the `listKeys` of its items. Release 0.1.0 stored the plain lists. */
export function fromSegment(text) {
  const { blocks = [], ...page } = JSON.parse(text);
  for (const { list, listKeys, ...packed } of blocks) {
    page[list] = (page[list] ?? []).concat(unpackRows(packed));
    if (listKeys) page.listKeys = (page.listKeys ?? []).concat(listKeys);
  }
  return page;
}
