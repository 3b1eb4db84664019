import { endOfJob, madeUpRecords, placeCatalog, plainCsv } from "../backend/tests/support/catalog.js";
import { issue, turnIn } from "../backend/tests/support/changes.js";
import {
  button,
  dialog,
  eventually,
  expectAccessible,
  field,
  fill,
  screenshot,
  setUpApp,
  text,
} from "./support/index.js";

const app = setUpApp({ ownServer: true });
let org;

beforeEach(async () => {
  org = await app.api.createOrganization();
});

const suggestions = (page) => page.getByRole("group", { name: "NIIN suggestions" }).getByRole("button");
const listed = async (page) => {
  const buttons = await page.getByRole("button", { name: /^Issue ./ }).all();
  const placed = await Promise.all(
    buttons.map(async (one) => [(await one.boundingBox()).y, await one.getAttribute("aria-label")]),
  );
  return placed.sort(([a], [b]) => a - b).map(([, label]) => label.slice("Issue ".length));
};

async function loadCatalog(count) {
  await placeCatalog(app.server, { "test.csv": plainCsv(madeUpRecords(count)) });
  await app.api.call(org.admin, "POST", "/niin/sync");
  await endOfJob(async () => (await app.api.call(org.admin, "GET", "/niin/sync")).job);
}

/** Whether it is on the screen, with nothing over it. */
const isInView = (locator) =>
  locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });

test("the inventory goes by size or by bin, finds a shop name, and marks near matches", async () => {
  await app.api.createItem(org, { nomenclature: "SOCKET 10MM", location: "A-2" });
  await app.api.createItem(org, { nomenclature: "SOCKET 8MM", location: "A-10" });
  await app.api.createItem(org, { nomenclature: "WRENCH,ADJUSTABLE", location: "A-1", shopName: "Crescent" });
  const { page } = await app.open(org.admin, { address: "/inventory" });
  const shows = (...names) => eventually(async () => expect(await listed(page)).toEqual(names));
  await shows("SOCKET 8MM", "SOCKET 10MM", "WRENCH,ADJUSTABLE");
  await page.getByRole("checkbox", { name: "By bin" }).click();
  await shows("WRENCH,ADJUSTABLE", "SOCKET 10MM", "SOCKET 8MM");

  const search = field(page, "Search name, NIIN, serial or bin");
  await search.fill("wrnch");
  await expect(page.getByText("These are near matches")).toBeShown();
  await shows("WRENCH,ADJUSTABLE");
  await screenshot(page, "finding-near");
  await search.fill("crescent");
  await expect(page.getByText("These are near matches")).toBeGone();
  await shows("WRENCH,ADJUSTABLE");
});

test("the editor offers both units of a NIIN, brings the filled fields into view, and asks before a second item", async () => {
  await loadCatalog(30);
  await app.api.createItem(org, { nomenclature: "WRENCH,OURS", niin: "012000000", location: "T-4", quantity: 2 });
  const { page } = await app.open(org.admin, { address: "/edit-item" });

  await field(page, "NIIN").pressSequentially("01200");
  await suggestions(page).filter({ hasText: "01-200-1800" }).click();
  await eventually(async () => expect(await isInView(field(page, "NIIN"))).toBe(true));
  expect(await isInView(field(page, "Nomenclature"))).toBe(true);
  expect(await field(page, "Supply class (FSC)").inputValue()).toBe("5306");

  await field(page, "NIIN").fill("012000000");
  expect(await field(page, "Supply class (FSC)").inputValue()).toBe("");
  await expect(suggestions(page).filter({ hasText: "EA · In stock here" })).toBeShown();
  await suggestions(page).filter({ hasText: "01-200-0000 · HD" }).click();
  await expect(page.getByText("already has an item with this NIIN")).toBeShown();
  await screenshot(page, "finding-same-niin");
  await fill(page, { "Shop name": "Clicker" });
  await button(page, "Save").click();
  await expect(dialog(page).getByText("2 EA · Bin T-4")).toBeShown();
  await screenshot(page, "finding-same-niin-question");
  await expectAccessible(page);
  await button(page, "Save as a separate item").click();
  await expect(page.getByText("Clicker · 9150-01-200-0000")).toBeShown();
});

test("a real NIIN is not called unverified while the catalog is half downloaded and out of reach", async () => {
  const { page, context } = await app.open(org.admin, { serviceWorkers: "block" });
  await context.route(/\/niin(\?.*page=2|\/search)/, (route) => route.abort());
  await loadCatalog(2000);
  await page.goto("/edit-item");
  await field(page, "NIIN").fill("012199900");
  await expect(text(page, "Cannot check yet")).toBeShown();
  expect(await text(page, "unverified NIIN").count()).toBe(0);
});

test("the fifth of 30 serials, once looked up, is first on its item's page", async () => {
  const radio = await app.api.createItem(org, { nomenclature: "RADIO SET", category: "serialized" });
  for (let number = 1; number <= 30; number++) await app.api.createSerial(org, radio, `RT-${1000 + number}`);
  const { page } = await app.open(org.admin, { address: "/lookup", theme: "dark" });
  await field(page, "Search name, NIIN, serial or bin").fill("S/N RT1005");
  await text(page, "S/N RT-1005").click();
  await eventually(async () => expect(await isInView(text(page, "RT-1005"))).toBe(true));
  expect(await isInView(text(page, "The serial you looked up"))).toBe(true);
  await screenshot(page, "finding-serial");
});

test("Transactions says what went on a work order, over all pages, and from the device when offline", async () => {
  const oil = await app.api.createItem(org, { nomenclature: "OIL,ENGINE", unitOfIssue: "QT", quantity: 500 });
  const filter = await app.api.createItem(org, { nomenclature: "FILTER,OIL", quantity: 9 });
  const job = { jobRef: "WO-12" };
  const changes = [
    ...Array.from({ length: 120 }, () => issue(oil, 0.5, job)),
    ...[issue(filter, 3, job), turnIn(filter, 1, job), issue(filter, 4, { jobRef: "WO-120" })],
  ];
  await app.api.call(org.admin, "POST", "/changes", { changes });
  const { page, goOffline } = await app.open(org.admin, { address: "/transactions" });
  const search = field(page, "Search job, person, item or document");
  const answered = page.waitForResponse(/transactions\?.*q=wo12/);
  await search.fill("wo12");
  await answered;
  await expect(text(page, "60 QT net")).toBeShown();
  await expect(text(page, "2 EA net")).toBeShown();
  await screenshot(page, "finding-totals");
  await expectAccessible(page);

  await page.setViewportSize({ width: 1280, height: 844 });
  await page.emulateMedia({ colorScheme: "dark" });
  await page.getByRole("grid").waitFor();
  await screenshot(page, "finding-totals-wide");

  await goOffline();
  await search.fill("WO-120");
  await expect(text(page, "4 EA net")).toBeShown();
  await expect(page.getByText("may be partial")).toBeShown();
});
