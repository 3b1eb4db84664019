import { fromThousandths, toThousandths } from "./quantity.js";

/** How a value is stored, where that differs from how the API shows it. */
export const CODECS = {
  quantity: { encode: toThousandths, decode: fromThousandths },
  time: { encode: Date.parse, decode: (milliseconds) => new Date(milliseconds).toISOString() },
  flag: { encode: Number, decode: Boolean },
  json: { encode: JSON.stringify, decode: JSON.parse },
};

/** Gives the function that makes a row of a list of stored values. `coded` maps a column to its codec's name. */
export function rowMaker(columns, coded) {
  // Copies of one object share its layout, which makes them quick to build and to read.
  const blank = Object.fromEntries(columns.map((column) => [column, null]));
  const decoders = columns.map((column) => CODECS[coded[column]]?.decode);
  return (values) => {
    const row = { ...blank };
    for (let at = 0; at < columns.length; at++) {
      if (values[at] !== null) row[columns[at]] = decoders[at] ? decoders[at](values[at]) : values[at];
    }
    return row;
  };
}

/** A pull's answer with its `packed` lists, each `{columns, coded, rows}`, as lists of rows like the others. */
export function unpackPage({ packed = {}, ...page }) {
  for (const [list, { columns, coded, rows }] of Object.entries(packed))
    page[list] = rows.map(rowMaker(columns, coded));
  return page;
}
