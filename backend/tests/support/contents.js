import { dataTables } from "../../database/schema.js";

/** Every row of every table as it is stored, in an order that is the same on every engine. */
export async function contentsOf(db) {
  const contents = {};
  for (const table of await dataTables(db)) {
    const texts = (await db.selectFrom(table).selectAll().execute()).map((row) => JSON.stringify(row));
    contents[table] = texts.sort().map((text) => JSON.parse(text));
  }
  return contents;
}
