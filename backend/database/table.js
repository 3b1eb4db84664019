import { CompiledQuery } from "kysely";
import { fromThousandths, toThousandths } from "#domain/quantity.js";
import { isSqlite } from "./engine.js";

const ROWS_PER_STATEMENT = 100;

/** How a value is stored, where that differs from how the API shows it. */
export const quantity = { encode: toThousandths, decode: fromThousandths };
export const time = { encode: Date.parse, decode: (milliseconds) => new Date(milliseconds).toISOString() };
export const flag = { encode: Number, decode: Boolean };
export const json = { encode: JSON.stringify, decode: JSON.parse };

/** Runs SQL that both engines read alike. It skips the query builder, for the paths that every request takes. */
export const query = async (db, sql, parameters) => (await db.executeQuery(CompiledQuery.raw(sql, parameters))).rows;

const quoted = (name) => `\`${name}\``;
const placeholders = (count) => `(${"?,".repeat(count - 1)}?)`;

function* inChunks(list) {
  for (let from = 0; from < list.length; from += ROWS_PER_STATEMENT) yield list.slice(from, from + ROWS_PER_STATEMENT);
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
  const derivations = Object.values(derived);

  const selectSql = `select ${columns.map(quoted)} from ${quoted(name)} where orgId = ? and `;
  const insertSql = `insert into ${quoted(name)} (${written.map(quoted)}) values `;
  const rowSql = placeholders(written.length);
  const sqliteUpsert = ` on conflict (${key}) do update set ${updated.map((column) => `${column} = excluded.${column}`)}`;
  const mysqlUpsert = ` on duplicate key update ${updated.map((column) => `${column} = values(${column})`)}`;

  function decode(row) {
    for (const [column, codec] of codecs) if (row[column] !== null) row[column] = codec.decode(row[column]);
    extend?.(row);
    return row;
  }

  async function write(db, rows, ending) {
    for (const chunk of inChunks(rows)) {
      const values = [];
      for (const row of chunk) {
        for (const column of plain) values.push(row[column] ?? null);
        for (const [column, codec] of codecs) values.push(row[column] == null ? null : codec.encode(row[column]));
        for (const derive of derivations) values.push(derive(row));
      }
      await query(db, insertSql + `${rowSql},`.repeat(chunk.length - 1) + rowSql + ending, values);
    }
  }

  /** An organization's rows that meet a condition in SQL. */
  const where = async (db, orgId, condition, values = []) =>
    (await query(db, selectSql + condition, [orgId, ...values])).map(decode);

  async function whereIn(db, orgId, column, values) {
    const rows = [];
    for (const chunk of inChunks([...values])) {
      rows.push(...(await where(db, orgId, `${column} in ${placeholders(chunk.length)}`, chunk)));
    }
    return rows;
  }

  return {
    name,
    columns,
    decode,
    where,
    whereIn,
    byId: async (db, orgId, id) => (await where(db, orgId, "id = ?", [id]))[0],
    /** A query for an organization's rows, to narrow and then hand to `all`. */
    select: (db, orgId) => db.selectFrom(name).select(columns).where(`${name}.orgId`, "=", orgId),
    all: async (selection) => (await selection.execute()).map(decode),
    insert: (db, rows) => write(db, rows, ""),
    save: (db, rows) => write(db, rows, isSqlite(db) ? sqliteUpsert : mysqlUpsert),
  };
}
