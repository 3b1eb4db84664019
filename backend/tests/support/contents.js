import { dataTables } from "../../database/schema.js";
import { query } from "../../database/table.js";

/** Every row of every table as it is stored, in an order that is the same on every engine. */
export async function contentsOf(db) {
  const contents = {};
  for (const table of await dataTables(db)) {
    const texts = (await query(db, `select * from ${table}`, [])).map((row) => [JSON.stringify(row), row]);
    contents[table] = texts.sort(([one], [other]) => (one < other ? -1 : 1)).map(([, row]) => row);
  }
  return contents;
}
