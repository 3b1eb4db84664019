import { endOfJob, madeUpRecords, placeCatalog, plainCsv } from "../backend/tests/support/catalog.js";
import { button, eventually, expectAccessible, field, screenshot, setUpApp, text } from "./support/index.js";

const app = setUpApp({ ownServer: true });
let org;

beforeEach(async () => {
  org = await app.api.createOrganization();
});

const renamed = (records, word) => records.map((row) => ({ ...row, nomenclature: `${row.nomenclature} ${word}` }));
const suggestions = (page) => page.getByRole("group", { name: "NIIN suggestions" }).getByRole("button");
const latestJob = async () => (await app.api.call(org.admin, "GET", "/niin/sync")).job;
const startJob = () => app.api.call(org.admin, "POST", "/niin/sync");

test("with no files the sync says which to put where, and an item is saved with its NIIN unverified", async () => {
  const { page } = await app.open(org.admin, { address: "/admin" });
  await button(page, "Start sync").click();
  await page.getByText(/There are no catalog files.*DATA_DIR\/catalog/).waitFor();
  await page.goto("/edit-item");
  await field(page, "NIIN").fill("5120-01-999-0001");
  await text(page, "unverified NIIN").waitFor();
  await field(page, "Nomenclature").fill("PULLER,TEST");
  await button(page, "Save").click();
  await page.waitForURL(/\/items\//);
  await text(page, "unverified NIIN").waitFor();

  await page.goto("/edit-item");
  await field(page, "NIIN").pressSequentially("01999");
  await expect(suggestions(page).filter({ hasText: "PULLER,TEST" })).toBeShown();
});

test("acceptance check 4: typing 01234 offers at most 20 records, and one fills in the name and unit", async () => {
  await placeCatalog(app.server, { "test.csv": plainCsv(madeUpRecords(5000)) });
  const { page, goOffline } = await app.open(org.admin, { address: "/admin" });
  const lastPage = page.waitForResponse(/\/niin\?.*page=6/);
  await button(page, "Start sync").click();
  await lastPage;
  await text(page, "The catalog has 5,000 records.").waitFor();
  await button(page, "Start sync").waitFor();
  await goOffline();

  await page.goto("/edit-item");
  await field(page, "NIIN").pressSequentially("01234");
  await expect(suggestions(page).filter({ hasText: "01-234-0200" })).toBeShown();
  expect(await suggestions(page).count()).toBe(20);
  await expectAccessible(page);
  await screenshot(page, "niin-suggestions");
  await suggestions(page).filter({ hasText: "01-234-0200" }).click();
  expect(await field(page, "NIIN").inputValue()).toBe("012340200");
  expect(await field(page, "Nomenclature").inputValue()).toBe("WRENCH,FLAT TEST 3402");
  expect(await field(page, "Unit of issue").inputValue()).toBe("HD");
  await expect(suggestions(page)).toBeGone();

  await field(page, "Nomenclature").fill("torque wrench");
  await expect(suggestions(page).filter({ hasText: "WRENCH,TORQUE" })).toBeShown();
});

// A device would start on an earlier test's catalog by itself.
describe("on a server with no catalog yet", () => {
  const fresh = setUpApp({ ownServer: true });

  test("acceptance check 12: a download interrupted at 40% resumes from its last completed page", async () => {
    const { admin } = await fresh.api.createOrganization();
    await placeCatalog(fresh.server, { "test.csv": plainCsv(madeUpRecords(5000)) });
    const device = await fresh.open(admin, { address: "/admin", persistent: true, serviceWorkers: "block" });
    await device.context.route(/\/niin\?.*page=3/, (route) => route.abort());
    await button(device.page, "Start sync").click();
    await button(device.page, "Resume sync").waitFor();
    await text(device.page, "Step 2 of 2: this device downloads").waitFor();
    await text(device.page, "2,000 of 5,000 records").waitFor();
    await button(device.page, "Resume sync").scrollIntoViewIfNeeded();
    await expectAccessible(device.page);
    await screenshot(device.page, "niin-sync-interrupted");

    const page = await device.reopen("about:blank");
    const pages = [];
    page.on("request", (request) => pages.push(...(request.url().match(/(?<=\/niin\?.*page=)\d+/) ?? [])));
    await page.goto("/admin");
    await eventually(() => expect(pages.slice(0, 4)).toEqual(["3", "4", "5", "6"]));
    await button(page, "Start sync").waitFor();
  });
});

test("acceptance check 12: a server killed at 40% resumes from its last completed page", async () => {
  await placeCatalog(app.server, { "test.csv": plainCsv(renamed(madeUpRecords(200_000), "NEW")) });
  await startJob();
  while ((await latestJob()).processed < 80_000);
  await app.server.restart();
  const { processed, status } = await latestJob();
  expect(status).toBe("failed");

  const { page } = await app.open(org.admin, { address: "/admin", theme: "dark" });
  await text(page, `${processed.toLocaleString("en-US")} of 200,000 records`).waitFor();
  await page.getByText(/The server stopped during the sync/).waitFor();
  await button(page, "Resume sync").scrollIntoViewIfNeeded();
  await expectAccessible(page);
  await screenshot(page, "niin-sync-failed-dark");
  app.server.log = "";
  await button(page, "Resume sync").click();
  await eventually(() => expect(app.server.log.match(/"processed":(\d+)/)[1]).toBe(String(processed + 1000)));
  expect(await endOfJob(latestJob)).toMatchObject({ status: "done", processed: 200_000 });
});
