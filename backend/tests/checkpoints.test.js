import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { eventually } from "../../e2e/support/waiting.js";
import { startCheckpoints } from "../database/engines/checkpoints.js";
import { withDatabase } from "../database/connection.js";
import { LONGEST_LOG_PAGES } from "../database/engines/sqlite.js";
import { query } from "../database/table.js";

const LONGEST_LOG_BYTES = LONGEST_LOG_PAGES * 4096;

test("another thread copies the log into the database, and the log then starts over", async () => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "benchstock-test-"));
  const sqlitePath = path.join(folder, "test.sqlite");
  const warnings = [];
  await withDatabase({ sqlitePath }, async (db) => {
    const stop = await startCheckpoints(db, sqlitePath, { warn: (fields) => warnings.push(fields) });
    await query(db, "create table filler as select zeroblob(?) as bytes", [LONGEST_LOG_BYTES]);
    await eventually(() => expect(fs.statSync(sqlitePath).size).toBeGreaterThan(LONGEST_LOG_BYTES));
    await stop();
    await query(db, "insert into filler values (1)", []);
    expect((await query(db, "pragma wal_checkpoint(passive)", []))[0].log).toBeLessThan(10);
  });
  expect([warnings, fs.readdirSync(folder)]).toEqual([[], ["test.sqlite"]]);
  fs.rmSync(folder, { recursive: true });
});
