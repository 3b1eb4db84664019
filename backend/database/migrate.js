import fs from "node:fs/promises";
import { Migrator } from "kysely";

const FOLDER = new URL("migrations/", import.meta.url);

async function getMigrations() {
  const migrations = {};
  for (const file of await fs.readdir(FOLDER)) {
    migrations[file.replace(/\.js$/, "")] = await import(`./migrations/${file}`);
  }
  return migrations;
}

export async function migrate(db) {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
}
