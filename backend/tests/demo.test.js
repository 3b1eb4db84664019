import fs from "node:fs/promises";
import path from "node:path";
import { matchesOf } from "#domain/excess.js";
import { demoEmail, seedDemoUnit } from "../demo/unit.js";
import { findUser } from "../database/queries/accounts.js";
import { memberships } from "../database/tables.js";
import { auditRecords } from "../services/auditRecords.js";
import { readLevels } from "../services/excess.js";
import { summarize } from "../services/summary.js";
import { backendForFile } from "./support/backend.js";

const backend = backendForFile();

test("the demo unit has something behind each figure, and its records add up", async () => {
  const { services } = backend;
  await fs.mkdir(path.join(backend.dataDir, "catalog"));
  await seedDemoUnit(services);
  const { id } = await findUser(services.db, "email", demoEmail("admin"));
  const member = memberships.decode(
    await services.db.selectFrom("memberships").selectAll().where("userId", "=", id).executeTakeFirst(),
  );
  expect(await summarize(services, member, {})).toMatchObject({
    ...{ signedOut: 4, overdueLoans: 1, incidents: 3, countsToPost: 1, dueSoon: 2, lowStock: 6, toOrder: 4 },
    ...{ requests: 1, countsAsked: 0, openReviews: 0, lastCountAt: expect.any(String) },
  });
  expect(matchesOf([{ membership: member, levels: JSON.parse(await readLevels(services, member)) }])).toMatchObject([
    { need: { nomenclature: "FUSE,CARTRIDGE" }, covers: 16 },
  ]);
  expect(await auditRecords(services.db)).toEqual([]);
});
