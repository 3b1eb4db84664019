import { jest } from "@jest/globals";
import Database from "better-sqlite3";
import { backendForFile } from "./support/backend.js";
import { change, issue, turnIn } from "./support/changes.js";
import { finishAndPost, minutesAgo, startCount } from "./support/counts.js";
import { newUnit } from "./support/unit.js";

const prepare = jest.spyOn(Database.prototype, "prepare");
const backend = backendForFile();
const onSqlite = process.env.TEST_DATABASE_URL ? test.skip : test;

onSqlite("no write, pull or filter reads all of an organization's rows", async () => {
  const unit = await newUnit(backend);
  const { admin, sections } = unit;
  prepare.mockClear();
  const item = await unit.addSerialized(["S1"]);
  const [plain, rename] = [await unit.addItem({ quantity: 5 }), { serialId: item.serials[0].id, serialNumber: "S2" }];
  const newSerials = ["S3", "S4", "S5"].map((serialNumber) =>
    change("serial.create", { itemId: item.id, serialNumber }),
  );
  await admin.post("/changes", {
    changes: [issue(plain, 1), issue(plain, 9), change("serial.update", rename), ...newSerials],
  });
  const tool = await unit.addItem({ category: "tool", quantity: 3 });
  const lent = issue(tool, 3);
  const lost = change("incident.report", { loanId: lent.clientId, cause: "lost", quantity: 1, note: "Lost" });
  for (const sent of [lent, turnIn(tool, 1), turnIn(tool, 1, { unrecorded: true }), lost]) {
    expect((await admin.post("/changes", { changes: [sent] })).body.results).toMatchObject([{ status: 201 }]);
  }
  const count = await startCount(unit, { scope: "shift" });
  await count.line(plain, 2, { occurredAt: minutesAgo(1) }).expect(201);
  await admin.post("/transactions", issue(plain, 1)).expect(201);
  await finishAndPost(count);
  await unit.addItem({ minLevel: 1 });
  for (const route of [
    ...["counts", `counts/${count.id}`, `reorder?section=${sections.a.id}`],
    ...["requests", "excess", "summary/levels"],
    ...["changes", "reviews", "signed-out", "incidents", `items/${tool.id}/edits`, `summary?section=${sections.a.id}`],
    ...["low=true", "category=tool", `section=${sections.a.id}`, "updatedSince=2020-01-01"].map(
      (query) => `items?${query}`,
    ),
    `transactions?section=${sections.a.id},${sections.b.id}`,
    ...[
      "type=adjust",
      `user=${admin.user.id}`,
      `item=${item.id}&type=issue`,
      `type=issue&section=${sections.b.id}`,
    ].map((query) => `transactions?${query}`),
  ]) {
    await admin.get(`/${route}`).expect(200);
  }

  const [sqlite] = prepare.mock.contexts;
  // The ledger's thousandth-latest version is found by walking back from its end.
  const statements = prepare.mock.calls
    .map(([sql]) => sql)
    .filter((sql) => !/order by version desc limit 1 offset/.test(sql));
  const steps = statements.flatMap((sql) =>
    [...sqlite.prepare(`explain query plan ${sql}`).all(sql.match(/\?/g)?.map(() => null) ?? [])].map(
      ({ detail }) => `${detail}: ${sql}`,
    ),
  );
  // A filter of the ledger seeks each run that it merges, or else reads only the item's own index.
  const ofFilters = steps.filter((step) => /^SEARCH .* transactions_by/.test(step) && !/`itemId` = \?/.test(step));
  expect(ofFilters.length).toBeGreaterThan(4);
  expect(ofFilters.filter((step) => !/^[^:]*COVERING[^:]*(sectionId=\? AND type=\?|itemId=\?)/.test(step))).toEqual([]);
  const large =
    "(items|serials|photos|transactions|reviews|outcomes|loans|incidents|people|edits|unrecordedReturns|counts|countLines|orders|requests)";
  expect(steps.filter((step) => step.includes("INDEX")).length).toBeGreaterThan(10);
  expect(steps.filter((step) => step.match(`^(SCAN ${large}|SEARCH ${large} [^(]*\\(orgId=\\?\\))`))).toEqual([]);
});
