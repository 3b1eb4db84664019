import fs from "node:fs";
import zlib from "node:zlib";
import { keyOfReference } from "#domain/references.js";
import { openDatabase } from "../database/connection.js";
import { openSqliteFile } from "../database/engines/sqlite.js";
import { findTransactions } from "../database/queries/ledger.js";

const read = (name) => fs.readFileSync(new URL(`../../fixtures/0.2.0/${name}`, import.meta.url));
const { orgId } = JSON.parse(read("about.json"));

test("the upgrade fits nothing, and the job filter finds the lines from before it", async () => {
  const sqlite = openSqliteFile(zlib.gunzipSync(read("benchstock.sqlite.gz")));
  const all = (sql) => sqlite.prepare(sql).all();
  const custody = () => [all("select id, status, holder from serials"), all("select id, isOpen from loans")];
  const [before, lines] = [custody(), all(`select id, jobRef from transactions where orgId = '${orgId}'`)];
  const db = await openDatabase({ sqlite });

  expect(custody()).toEqual(before);
  expect(all("select id from serials where isFitted")).toEqual([]);
  const jobs = new Set(lines.flatMap(({ jobRef }) => jobRef ?? []));
  expect(jobs.size).toBeGreaterThan(0);
  for (const job of jobs) {
    const found = await findTransactions(db, orgId, { job: job.toLowerCase().replaceAll("-", " "), limit: 1000 });
    const wanted = lines.filter(({ jobRef }) => keyOfReference(jobRef) === keyOfReference(job));
    expect(found.map(({ id }) => id).sort()).toEqual(wanted.map(({ id }) => id).sort());
  }
  expect(() => sqlite.exec("update transactions set jobKey = null")).toThrow("cannot be changed");
  await db.destroy();
});
