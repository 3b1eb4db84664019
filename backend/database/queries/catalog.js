import { likelyStartsOf } from "#domain/catalog.js";
import { inChunks } from "#domain/chunks.js";
import { giveWay } from "../../giveWay.js";
import { defineTable, query } from "../table.js";

const ROWS_PER_STATEMENT = 250;
const ROWS_PER_SLICE = 20_000;
const LAST_TEXT = "\u{10ffff}";

const marks = (count) => `(${"?,".repeat(count - 1)}?)`;

/** A table that all organizations share. Its first column is its key. */
function sharedTable(name, columns) {
  const [key] = columns;
  const where = (db, condition, values) => query(db, `select ${columns} from ${name} where ${condition}`, values);
  return {
    where,
    async byKeys(db, keys) {
      const found = new Map();
      for (const some of inChunks(keys, ROWS_PER_STATEMENT)) {
        for (const row of await where(db, `${key} in ${marks(some.length)}`, some)) found.set(row[key], row);
      }
      return found;
    },
    save: defineTable(name, { key: [key], plain: columns }).save,
    /** Yields `[after, upTo]` ranges of keys. A long scan is made of these, and other requests run between them. */
    async *slices(db, after = "") {
      const sql = `select ${key} from ${name} where ${key} > ? order by ${key} limit 1 offset ${ROWS_PER_SLICE - 1}`;
      for (let from = after; from !== LAST_TEXT; await giveWay()) {
        const upTo = (await query(db, sql, [from]))[0]?.[key] ?? LAST_TEXT;
        yield [from, upTo];
        from = upTo;
      }
    },
  };
}

export const niinRecords = sharedTable("niinRecords", ["niin", "fsc", "nomenclature", "unitOfIssue", "stamp"]);
export const niinNames = sharedTable("niinNames", ["searchText", "niins"]);
export const niinUnits = sharedTable("niinUnits", ["niin", "unitOfIssue", "effective", "fingerprint"]);

/** A Map from each NIIN that the catalog has to `{niin, fsc, nomenclature, unitOfIssue}`. The unit may be empty. */
export async function catalogRecordsFor(db, niins) {
  const found = await niinRecords.byKeys(db, [...niins]);
  return new Map([...found].map(([niin, { stamp, ...record }]) => [niin, record]));
}

/** `classes`, when given, are four-digit classes or two-digit groups. */
function changedIn(slice, { since, classes }) {
  const list = classes && marks(classes.length);
  const ofClass = classes ? ` and (fsc in ${list} or substr(fsc, 1, 2) in ${list})` : "";
  return [`niin > ? and niin <= ? and stamp > ?${ofClass}`, [...slice, since, ...(classes ?? []), ...(classes ?? [])]];
}

/** How many records pass a filter of `{since, classes}`, as `{after, count}` for each slice. */
export async function tallyRecords(db, filter) {
  const tally = [];
  for await (const slice of niinRecords.slices(db)) {
    const [condition, values] = changedIn(slice, filter);
    const [{ count }] = await query(db, `select count(*) as count from niinRecords where ${condition}`, values);
    tally.push({ after: slice[0], count });
  }
  return tally;
}

/** Records that pass a filter, in NIIN order. `skip` passes over some of the first slice's. */
export async function recordsAfter(db, filter, { after, skip, limit }) {
  const records = [];
  let offset = skip;
  for await (const slice of niinRecords.slices(db, after)) {
    const [condition, values] = changedIn(slice, filter);
    const bounds = [limit - records.length, offset];
    records.push(
      ...(await niinRecords.where(db, `${condition} order by niin limit ? offset ?`, [...values, ...bounds])),
    );
    if (records.length === limit) break;
    offset = 0;
  }
  return records;
}

export const recordsStartingWith = (db, prefix, limit) =>
  niinRecords.where(db, "niin >= ? and niin < ? order by niin limit ?", [prefix, prefix + LAST_TEXT, limit]);

/** Yields batches of the names that hold every term: first the likeliest, then all of them. */
export async function* namesHolding(db, terms, limit) {
  const holdsTerms = terms.map(() => "instr(searchText, ?) > 0").join(" and ");
  const sql = `searchText >= ? and searchText <= ? and ${holdsTerms} order by searchText limit ?`;
  const within = (range) => niinNames.where(db, sql, [...range, ...terms, limit]);
  for (const start of new Set([...likelyStartsOf(terms), ...terms])) yield await within([start, start + LAST_TEXT]);
  for await (const slice of niinNames.slices(db)) yield await within(slice);
}
