import fs from "node:fs/promises";
import path from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import { jpeg } from "../backend/tests/support/images.js";
import { AGREES, installationsPerTest, succeeded } from "../backend/tests/support/installation.js";
import { eventually } from "../e2e/support/waiting.js";

const TWO_HOURS_MS = 2 * 3600 * 1000;
const start = installationsPerTest();

test("the files of uploads that a kill cut short are cleared away, and no photo loses its own", async () => {
  const server = await start();
  const { admin, addItem, organization } = await server.newUnit();
  const picture = await jpeg();
  const files = () => fs.readdir(path.join(server.dataDir, "photos", organization.id)).catch(() => []);
  const countRows = async () =>
    (await server.inDatabase((db) => db.selectFrom("photos").select("id").execute())).length;
  const strayFiles = async () => (await files()).length - 2 * (await countRows());

  while (!(await strayFiles())) {
    const items = await Promise.all(Array.from({ length: 20 }, () => addItem()));
    const before = (await files()).length;
    const uploads = Promise.allSettled(
      items.map(({ id }) => admin.post("/photos").field({ itemId: id }).attach("file", picture, "a.jpg")),
    );
    while ((await files()).length < before + 10) await pause(1);
    await server.restart();
    await uploads;
  }

  await server.restart({ clockShiftMs: TWO_HOURS_MS });
  await eventually(async () => expect(await strayFiles()).toBe(0));
  expect(await server.run("verify")).toEqual(succeeded(AGREES));
});
