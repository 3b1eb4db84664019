import fs from "node:fs/promises";
import { Migrator } from "kysely";
import { OperatorError } from "../operatorError.js";
import { teachPlanner } from "./engines/planner.js";
import { allTables } from "./schema.js";

const FOLDER = new URL("migrations/", import.meta.url);

const knownMigrations = async () => (await fs.readdir(FOLDER)).flatMap((file) => file.match(/^\d.*(?=\.js$)/) ?? []);

/** The names of the migrations that a database has had. It is refused if this program does not know them all. */
export async function appliedMigrations(db) {
  if (!(await allTables(db)).includes("kysely_migration")) return [];
  const applied = (await db.selectFrom("kysely_migration").select("name").execute()).map(({ name }) => name);
  const known = await knownMigrations();
  if (applied.every((name) => known.includes(name))) return applied;
  throw new OperatorError("This database was made by a newer Benchstock. Install that version or a later one.");
}

/** Whether a database that has tables still lacks some of this program's migrations. */
export async function needsUpgrade(db) {
  const { length } = await appliedMigrations(db);
  return length > 0 && length < (await knownMigrations()).length;
}

/** Applies those of the named migrations that a database lacks: by default, all that there are. */
export async function migrate(db, names) {
  const wanted = names ?? (await knownMigrations());
  const applied = await appliedMigrations(db);
  // The migrator always writes, which a full disk would refuse.
  if (wanted.every((name) => applied.includes(name))) return;
  const migrations = {};
  for (const name of wanted) migrations[name] = await import(`./migrations/${name}.js`);
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider, allowUnorderedMigrations: true }).migrateToLatest();
  if (error) throw error;
  await teachPlanner(db);
}
