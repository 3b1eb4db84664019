import { CODECS, rowMaker } from "#domain/storedValues.js";
import { CompiledQuery, sql } from "kysely";
import { isSqlite, orOverwrite, withNoUndo } from "./engine.js";

const ROWS_PER_STATEMENT = 100;

export const { quantity, time, flag, json } = CODECS;

const nameOfCodec = (codec) => Object.keys(CODECS).find((name) => CODECS[name] === codec);

/** Runs SQL that both engines read alike. It skips the query builder, for the paths that every request takes. */
export const query = async (db, text, parameters) =>
  (await (db.executeDirectly?.(text, parameters) ?? db.executeQuery(CompiledQuery.raw(text, parameters)))).rows;

/** The same, with each row as a list of values. SQLite's driver makes those twice as fast as objects. */
export async function queryValues(db, text, parameters) {
  if (db.executeDirectly) return (await db.executeDirectly(text, parameters, true)).rows;
  return (await query(db, text, parameters)).map(Object.values);
}

/** Each row's `text`, with commas between. SQLite joins them itself, as bytes; MySQL would cut the result short. */
async function joinedTexts(db, selection, parameters) {
  const text = isSqlite(db) ? `select cast(group_concat(text) as blob) from (${selection})` : selection;
  const rows = await queryValues(db, text, parameters);
  return isSqlite(db) ? (rows[0][0] ?? "") : rows.join();
}

/**
 * Narrows a query by each value, or list of values, that is given.
 * Only the first is offered to an index, so put the rarest first.
 */
export const whereEqual = (selection, values) =>
  Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .reduce(
      (found, [column, value], at) => found.where(at ? sql`+${sql.ref(column)}` : column, "in", [value].flat()),
      selection,
    );

const quoted = (name) => `\`${name}\``;
const placeholders = (count) => `(${"?,".repeat(count - 1)}?)`;

function* inChunks(list) {
  for (let from = 0; from < list.length; from += ROWS_PER_STATEMENT) yield list.slice(from, from + ROWS_PER_STATEMENT);
}

/** Runs `head (…), (…) tail`, with a group of values for each row. */
async function write(db, rows, head, encoders, tail) {
  const group = placeholders(encoders.length);
  for (const chunk of inChunks(rows)) {
    const values = [];
    for (const row of chunk) for (const encode of encoders) values.push(encode(row));
    await query(db, head + `${group},`.repeat(chunk.length - 1) + group + tail, values);
  }
}

/**
 * Reads and writes a table's rows in sets, in the API's form.
 *
 * - `plain` and `coded` name its columns; `derived` ones are computed on writing and never read back.
 * - `extend(row)` adds fields that the API shows and that need no column.
 */
export function defineTable(name, { key = ["orgId", "id"], plain, coded = {}, derived = {}, extend }) {
  const codecs = Object.entries(coded);
  const columns = [...plain, ...Object.keys(coded)];
  const written = [...columns, ...Object.keys(derived)];
  const updated = written.filter((column) => !key.includes(column)).map(quoted);

  const selectSql = `select ${columns.map(quoted)} from ${quoted(name)} where orgId = ? and `;
  const insertSql = `insert into ${quoted(name)} (${written.map(quoted)}) values `;

  const codecNames = Object.fromEntries(codecs.map(([column, codec]) => [column, nameOfCodec(codec)]));
  const makeRow = rowMaker(columns, codecNames);

  async function read(db, text, values) {
    const rows = (await queryValues(db, text, values)).map(makeRow);
    if (extend) rows.forEach(extend);
    return rows;
  }

  const packedSql = `select cast(json_array(${columns.map(quoted)}) as char) as text from ${quoted(name)} where orgId = ? and `;
  const packedHead = `{"columns":${JSON.stringify(columns)},"coded":${JSON.stringify(codecNames)},"rows":[`;

  /**
   * Like `where`, but as the JSON of `{columns, coded, rows}`, which the database writes several times as fast. It comes
   * in pieces, each text or bytes.
   */
  const packedWhere = async (db, orgId, condition, values) => [
    packedHead,
    await joinedTexts(db, packedSql + condition, [orgId, ...values]),
    "]}",
  ];

  function decode(row) {
    for (const [column, codec] of codecs) if (row[column] !== null) row[column] = codec.decode(row[column]);
    extend?.(row);
    return row;
  }

  function encoderOf(column) {
    const encode = coded[column]?.encode;
    if (encode) return (row) => (row[column] == null ? null : encode(row[column]));
    return derived[column] ?? ((row) => row[column] ?? null);
  }

  /** Gives the function that lists some of a row's values as they are stored. */
  function valuesOf(some) {
    const encoders = some.map(encoderOf);
    return (row) => encoders.map((encode) => encode(row));
  }

  const allEncoders = written.map(encoderOf);
  const save = (db, rows) => rows.length && write(db, rows, insertSql, allEncoders, orOverwrite(db, key, updated));

  /** Leaves out the columns that are null in every row, as half of the ledger's usually are. */
  function insert(db, rows) {
    if (!rows.length) return;
    const given = written.filter((column) => column in derived || rows.some((row) => row[column] != null));
    const encoders = given.map((column) => allEncoders[written.indexOf(column)]);
    const head = `insert ${withNoUndo(db)} into ${quoted(name)} (${given.map(quoted)}) values `;
    return write(db, rows, head, encoders, "");
  }

  /**
   * Gives a function that saves only some columns of rows that exist. SQLite rewrites every index on a column that a
   * statement sets, changed or not; MySQL sees for itself which have changed.
   */
  function updaterOf(some) {
    const equal = (column) => `${quoted(column)} = ?`;
    const text = `update ${quoted(name)} set ${some.map(equal)} where ${key.map(equal).join(" and ")}`;
    const values = valuesOf([...some, ...key]);
    return async (db, rows) => {
      if (!isSqlite(db)) return save(db, rows);
      for (const row of rows) await query(db, text, values(row));
    };
  }

  /** An organization's rows that meet a condition in SQL. */
  const where = (db, orgId, condition, values = []) => read(db, selectSql + condition, [orgId, ...values]);

  async function whereIn(db, orgId, column, values) {
    const rows = [];
    for (const chunk of inChunks([...values])) {
      rows.push(...(await where(db, orgId, `${column} in ${placeholders(chunk.length)}`, chunk)));
    }
    return rows;
  }

  /**
   * The rows whose columns hold one of some lists of values. Each list is a query of its own, so it finds its index.
   * A list ends with a value for each of the `bounds`, such as `["version", ">"]`. `ending` is SQL that ends each
   * list's query, such as a limit. It stops at `most` rows in all.
   */
  async function whereAny(db, orgId, names, lists, { bounds = [], ending, most = Number.MAX_SAFE_INTEGER } = {}) {
    const equals = (column, value) => `${quoted(column)} ${value === null ? "is null" : "= ?"}`;
    const withinBounds = bounds.map(([column, test]) => ` and ${quoted(column)} ${test} ?`).join("");
    function selectOne(list) {
      const all = selectSql + names.map((column, at) => equals(column, list[at])).join(" and ") + withinBounds;
      return ending ? `select * from (${all} ${ending}) as found` : all;
    }
    const valuesOf = (list) => [
      orgId,
      ...list.slice(0, names.length).filter((value) => value !== null),
      ...bounds.map(([column], at) => encoderOf(column)({ [column]: list[names.length + at] })),
    ];
    const rows = [];
    for (const chunk of inChunks(lists)) {
      const values = [...chunk.flatMap(valuesOf), most - rows.length];
      for (const row of await read(db, `${chunk.map(selectOne).join(" union all ")} limit ?`, values)) rows.push(row);
    }
    return rows;
  }

  return {
    name,
    key,
    columns,
    decode,
    where,
    /** A row that `extend` adds to cannot be packed. */
    packedWhere: extend ? undefined : packedWhere,
    whereIn,
    whereAny,
    byId: async (db, orgId, id) => (await where(db, orgId, "id = ?", [id]))[0],
    /** A query for an organization's rows, to narrow and then hand to `all`. */
    select: (db, orgId) => db.selectFrom(name).select(columns).where(`${name}.orgId`, "=", orgId),
    all: async (selection) => (await selection.execute()).map(decode),
    insert,
    save,
    updaterOf,
    valuesOf,
  };
}
