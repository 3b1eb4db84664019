import { randomUUID } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { createApp } from "../../app.js";
import { openDatabase } from "../../database/connection.js";
import { openSqliteFile } from "../../database/engines/sqlite.js";
import { createLog } from "../../log.js";
import { createServices } from "../../services/index.js";
import { readSettings } from "../../settings.js";

/** In memory, or a database of its own on the MySQL server that TEST_DATABASE_URL names. */
export async function scratchDatabase(serverUrl = process.env.TEST_DATABASE_URL) {
  if (!serverUrl) return { source: { sqlitePath: ":memory:" }, async drop() {} };
  const { createConnection } = await import("mysql2/promise");
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  const server = await createConnection(serverUrl);
  await server.query(`create database ${name}`);
  return {
    source: { mysqlUrl: new URL(`/${name}`, serverUrl).href },
    drop: () => server.query(`drop database ${name}`).finally(() => server.end()),
  };
}

let migrated;

/** The migrations take longer than most tests, so in memory they run once, and later databases are copies. */
async function openMigrated(source) {
  if (source.mysqlUrl) return openDatabase(source);
  const sqlite = openSqliteFile(migrated ?? source.sqlitePath);
  const db = await openDatabase({ sqlite });
  migrated ??= sqlite.serialize();
  return db;
}

/** The real backend on a scratch database and a free loopback port. `env` holds settings. */
export async function startBackend(env = {}) {
  const dataDir = await fs.mkdtemp(path.join(os.tmpdir(), "benchstock-test-"));
  const settings = readSettings({ DATA_DIR: dataDir, ...env });
  const database = await scratchDatabase();
  const logs = [];
  const printed = [];
  const log = createLog({ write: (line) => logs.push(JSON.parse(line)) });
  const db = await openMigrated(database.source);
  const services = await createServices({ db, settings, log, print: (line) => printed.push(line) });
  const server = createApp(services).listen(0, "127.0.0.1");
  await once(server, "listening");
  const url = `http://127.0.0.1:${server.address().port}`;
  settings.publicUrl ??= url;
  return {
    url,
    services,
    dataDir,
    logs,
    printed,
    async close() {
      server.close();
      server.closeAllConnections();
      await services.close();
      await database.drop();
      await fs.rm(dataDir, { recursive: true });
    },
  };
}

/** One backend for a test file. Its fields are there once the tests run. */
export function backendForFile(env) {
  const backend = {};
  beforeAll(async () => Object.assign(backend, await startBackend(env)));
  afterAll(() => backend.close());
  return backend;
}
