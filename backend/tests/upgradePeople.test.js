import fs from "node:fs";
import zlib from "node:zlib";
import { openDatabase } from "../database/connection.js";
import { openSqliteFile } from "../database/engines/sqlite.js";
import { incidents, people } from "../database/tables.js";

const read = (name) => fs.readFileSync(new URL(`../../fixtures/0.2.0/${name}`, import.meta.url));
const { orgId } = JSON.parse(read("about.json"));

/** Upgrades the 0.2.0 database after some SQL, and gives its people by name. */
async function upgraded(sql) {
  const sqlite = openSqliteFile(zlib.gunzipSync(read("benchstock.sqlite.gz")));
  sqlite.exec(sql);
  const versions = () => sqlite.prepare("select version from organizations").all();
  const before = versions();
  const db = await openDatabase({ sqlite });
  expect(versions()).toEqual(before);
  const [roster, reports] = await Promise.all([people, incidents].map((table) => table.where(db, orgId, "true")));
  const leadId = sqlite.prepare("select userId from memberships where role = 'lead'").get().userId;
  await db.destroy();
  return { byName: Object.fromEntries(roster.map((person) => [person.name, person])), reports, leadId };
}

test("a member is linked to the entry of their name, and one who only asked to join is not", async () => {
  const { byName, leadId } = await upgraded(`
    update users set displayName = 'test  MECHANIC' where displayName = 'Test lead';
    update users set displayName = 'Test driver' where displayName = 'Test User'`);
  expect(byName).toMatchObject({ "Test mechanic": { userId: leadId }, "Test driver": { userId: null } });
});

test("a name that two members have is linked to neither", async () => {
  const { byName } = await upgraded("update users set displayName = 'Test mechanic'");
  expect(byName["Test mechanic"].userId).toBeNull();
});

test("earlier renames and merges give former names, and the reports that they left behind follow", async () => {
  const { byName, reports } = await upgraded(`
    update people set name = 'SGT Example', comparableName = 'sgt example' where name = 'Test mechanic';
    update people set mergedInto = (select id from people where name = 'SGT Example') where name = 'Test driver'`);
  expect(byName["SGT Example"].formerNames).toEqual(["Test driver", "Test mechanic"]);
  expect(reports).toMatchObject([{ personId: byName["SGT Example"].id, holder: "SGT Example" }]);
});
