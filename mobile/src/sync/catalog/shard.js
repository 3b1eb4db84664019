import { searchTextOfName } from "@benchstock/domain/catalog.js";

/**
 * A shard is about a thousand records in NIIN order, kept and searched as text, because parsing half a million takes
 * far too long. `rows` has a tab-separated line for each record, and `names` its searchable name on the same line.
 * Every line starts with a line break, and both texts end with one.
 */

export const LINE_START = "\n";
// 0.1.0 stored names with their accents, and with no page break after them.
const UNFOLDED = /[^\n -_a-~]+/g;

const toText = (lines) => `\n${lines.join("\n")}\n`;
const toLines = (text) => text.slice(1, -1).split("\n");

export const encodeShard = ({ rows, names }) => `${rows}\f${names}\f`;

export function decodeShard(stored) {
  const [rows, names, rest] = stored.split("\f");
  return { rows, names: rest === undefined ? names.replace(UNFOLDED, searchTextOfName) : names };
}

export const entryOf = ({ niin, fsc, unitOfIssue, nomenclature }) => ({
  niin,
  row: [niin, fsc ?? "", unitOfIssue, nomenclature].join("\t"),
  name: searchTextOfName(nomenclature),
});

export function entriesOf(shard) {
  const names = toLines(shard.names);
  return toLines(shard.rows).map((row, line) => ({ niin: row.slice(0, 9), row, name: names[line] }));
}

export const shardOf = (entries) => ({
  rows: toText(entries.map(({ row }) => row)),
  names: toText(entries.map(({ name }) => name)),
});

export const lastNiinOf = ({ rows }) => rows.slice(rows.lastIndexOf("\n", rows.length - 2) + 1).slice(0, 9);

function recordOf(row) {
  const [niin, fsc, unitOfIssue, nomenclature] = row.split("\t");
  return { niin, fsc: fsc || null, nomenclature, unitOfIssue };
}

export function recordsWithPrefix({ rows }, prefix, limit) {
  const start = rows.indexOf(`\n${prefix}`);
  const lines = start < 0 ? [] : rows.slice(start + 1).split("\n", limit);
  return lines.filter((row) => row.startsWith(prefix)).map(recordOf);
}

/** Where each line that holds every term starts. Each term in turn leaps to its next line, until all agree. */
function linesHolding(names, terms, limit) {
  const starts = [];
  let start = 0;
  for (let turn = 0, agreed = 0; starts.length < limit; turn++) {
    const at = names.indexOf(terms[turn % terms.length], start);
    if (at < 0) break;
    const line = names.lastIndexOf("\n", at);
    agreed = line === start ? agreed + 1 : 1;
    start = line;
    if (agreed < terms.length) continue;
    starts.push(start);
    start = names.indexOf("\n", start + 1);
    agreed = 0;
  }
  return starts;
}

/** A term that begins with LINE_START must begin the name. */
export function recordsWithTerms({ rows, names }, terms, limit) {
  const starts = linesHolding(names, terms, limit);
  const lines = starts.length ? rows.split("\n") : [];
  return starts.map((start) => recordOf(lines[names.slice(0, start).split("\n").length]));
}
