import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import Papa from "papaparse";
import { storedText } from "./support/deviceStore.js";
import {
  button,
  eventually,
  expectAccessible,
  expectAccessibleInBothThemes,
  field,
  fill,
  heading,
  openFromMenu,
  screenshot,
  setUpApp,
  signOut,
  text,
} from "./support/index.js";
import { brokenWords, enlargeText } from "./support/largeText.js";
import { actionsOn, editMember, memberOfBoth, NIIN, threeUnits } from "./support/severalUnits.js";

const app = setUpApp();
const SEARCH = "Search all by NIIN or name";
let alpha, bravo, charlie;

beforeEach(async () => {
  [alpha, bravo, charlie] = await threeUnits(app);
});

const row = (page, org) => page.getByRole("row").filter({ hasText: org.name });
const figure = (page, place, name) => button(page, `${name} in ${place.name}`);

describe("All my organizations", () => {
  let viewer;

  beforeEach(async () => {
    [viewer] = await memberOfBoth(app, alpha, bravo, "viewer");
    await app.api.requestToJoin(viewer, charlie);
  });

  test("a viewer in A and B, not in C, sees and searches A and B only", async () => {
    const { id: sectionId } = await app.api.createSection(bravo, "Generators");
    await app.api.createItem(bravo, { sectionId, nomenclature: "BELT,V", niin: NIIN, location: "G-11", quantity: 6 });
    const { page } = await app.open(viewer);
    await openFromMenu(page, "All my organizations");
    await expect(figure(page, alpha, "1 Low stock")).toBeShown();
    await expect(figure(page, bravo, "2 Items")).toBeShown();
    expect(await button(page, /^Open Test/).count()).toBe(2);
    await expectAccessibleInBothThemes(page, "overview");

    await fill(page, { [SEARCH]: "3030-01-234-0005" });
    await text(page, "Searched 2 of 2 organizations").waitFor();
    await text(page, "6 EA").waitFor();
    await expect(text(page, /Bin Alpha-1/)).toBeShown();
    const topOf = async (locator) => (await locator.boundingBox()).y;
    const inOrder = [heading(page, "Test Bravo"), heading(page, "Generators"), text(page, "6 EA"), text(page, "14 EA")];
    const tops = await Promise.all(inOrder.map(topOf));
    expect(tops).toEqual([...tops].sort((a, b) => a - b));
    expect(await page.locator("body").innerText()).not.toMatch(/Charlie/);
    expect(await storedText(page)).not.toMatch(/Bravo-1|Charlie-1/);
    await expectAccessibleInBothThemes(page, "overview-search");

    await button(page, "Open Test Bravo").click();
    await expect(button(page, "1 Items")).toBeShown();
    await page.goto(`/items/${bravo.belt.id}`);
    await heading(page, "BELT,V").waitFor();
    expect(await actionsOn(page)).toEqual([0, 0, 0]);
  });

  test("the table sorts, opens into sections and exports, and each cell opens its list in that unit", async () => {
    const generators = await app.api.createSection(bravo, "=Generators");
    await app.api.createItem(bravo, { sectionId: generators.id, nomenclature: "FUSE,CARTRIDGE" });
    const overIssue = {
      kind: "transaction",
      type: "issue",
      itemId: bravo.belt.id,
      quantity: 99,
      toFrom: "Test driver",
    };
    const changes = Array.from({ length: 10 }, () => ({ ...overIssue, clientId: randomUUID() }));
    await app.api.call(bravo.admin, "POST", "/changes", { changes });
    const { page } = await app.open(viewer, { address: "/overview", viewport: { width: 1440, height: 900 } });
    await figure(page, bravo, "10 Open reviews").waitFor();
    await button(page, "Sort by Open reviews").click();
    await row(page, bravo).getByRole("button", { expanded: false }).click();
    await expect(text(page.locator('[aria-rowindex="3"]'), "Main")).toBeShown();
    await expectAccessible(page);

    const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Export CSV").click()]);
    const { data } = Papa.parse(await fs.readFile(await download.path(), "utf8"), {
      header: true,
      skipEmptyLines: true,
    });
    expect(data.map((line) => [line.Organization, line.Section, line["Open reviews"], line["Out of stock"]])).toEqual([
      ["Test Bravo", "All sections", "10", "1"],
      ["Test Bravo", "Main", "10", "0"],
      ["Test Bravo", "'=Generators", "0", "1"],
      ["Test Alpha", "All sections", "0", "0"],
      ["Test Alpha", "Main", "0", "0"],
    ]);

    await figure(page, { name: "=Generators, Test Bravo" }, "1 Out of stock").click();
    await expect(text(page, "FUSE,CARTRIDGE")).toBeShown();
    await expect(text(page, "1 item")).toBeShown();
    await button(page, "Back").click();
    await figure(page, { name: "Main, Test Bravo" }, "10 Open reviews").click();
    await expect(text(page, /^10 open reviews are shown only to/)).toBeShown();
    await button(page.getByRole("navigation"), "Dashboard").click();
    await expect(button(page, "10 Open reviews")).toBeShown();
  });

  test("the browser's Back returns from another organization to the table, with its search", async () => {
    const { page } = await app.open(viewer, { address: "/overview", viewport: { width: 1280, height: 720 } });
    await figure(page, bravo, "1 Items").click();
    await text(page, "Bravo-1").waitFor();
    await page.goBack();
    await fill(page, { [SEARCH]: "belt" });
    await button(page, /BELT,V.*2 EA/).click();
    await heading(page, "BELT,V").waitFor();
    await page.goBack();
    await expect(text(page, "14 EA")).toBeShown();
    expect(await field(page, SEARCH).inputValue()).toBe("belt");

    await fill(page, { [SEARCH]: "" });
    await figure(page, bravo, "1 Items").waitFor();
    const cutOff = () => page.getByTestId("table").evaluate((table) => table.scrollWidth - table.clientWidth);
    expect(await cutOff()).toBe(0);
    await enlargeText(page);
    await eventually(async () => expect([await cutOff(), await brokenWords(page)]).toEqual([0, []]));
    await screenshot(page, "overview-large-text");
  });

  test("a search result shows an issue that was made from it", async () => {
    const { page } = await app.open(alpha.admin, { address: "/overview" });
    await fill(page, { [SEARCH]: "belt" });
    await button(page, /BELT,V.*2 EA/).click();
    await button(page, "Issue").click();
    await fill(page, { "Issued to": "Test driver" });
    await button(page, /^Confirm/).click();
    await eventually(async () => expect((await app.api.call(alpha.admin, "GET", "/items")).items[0].quantity).toBe(1));
    await button(page, /^Sync.* 0 pending/).waitFor();
    await button(page, "Back").click();
    await expect(button(page, /BELT,V.*1 EA/)).toBeShown({ timeout: 3000 });
  });

  test("signing out takes the saved figures off the device, also when they were not looked at since it started", async () => {
    const { page } = await app.open(viewer, { address: "/overview" });
    await eventually(async () => expect(await storedText(page)).toMatch(/openReviews/));
    await page.goto("/inventory");
    await signOut(page);
    await eventually(async () => expect(await storedText(page)).not.toMatch(/openReviews|Alpha-1/));
  });

  test("offline it shows what the device has, with its age, and says what it could not search", async () => {
    const { page, goOffline, goOnline } = await app.open(viewer, { address: "/overview" });
    await eventually(async () => expect(await storedText(page)).toMatch(/(?=.*Alpha-1)(?=.*openReviews)/));
    await goOffline();
    await page.clock.setSystemTime(Date.now() + 3 * 3600 * 1000 + 60_000);
    await page.reload();
    await text(page, "Offline. This is what the device has.").waitFor();
    for (const org of [alpha, bravo]) {
      await expect(figure(page, org, "1 Items")).toBeShown();
      await expect(button(page, new RegExp(`^${org.name}.*On this device, updated 3 h ago`))).toBeShown();
    }
    await screenshot(page, "overview-offline");
    await fill(page, { [SEARCH]: "v belt" });
    await expect(text(page, "2 EA")).toBeShown();
    await expect(page.getByRole("status").filter({ hasText: /not searched.*Test Bravo/ })).toBeShown();
    await screenshot(page, "overview-search-offline");
    await goOnline();
    await expect(text(page, "14 EA")).toBeShown();
  });

  test("one organization failing does not blank the others, and Retry brings it back", async () => {
    const { page } = await app.open(viewer);
    const ofBravo = (url) => url.searchParams.get("org") === bravo.id;
    await page.context().route(ofBravo, (route) => route.fulfill({ status: 503, json: { code: "busy" } }));
    await openFromMenu(page, "All my organizations");
    await expect(page.getByRole("alert").filter({ hasText: bravo.name })).toBeShown();
    await expect(figure(page, alpha, "1 Low stock")).toBeShown();
    await fill(page, { [SEARCH]: NIIN });
    await expect(text(page, "Searched 1 of 2 organizations")).toBeShown();
    await expect(text(page, "2 EA")).toBeShown();
    await page.context().unroute(ofBravo);
    await button(page, "Retry").click();
    await expect(text(page, "14 EA")).toBeShown();
  });

  test("an organization that has removed the viewer leaves the overview", async () => {
    const { page } = await app.open(viewer, { address: "/overview" });
    await figure(page, bravo, "1 Items").waitFor();
    const { members } = await app.api.call(bravo.admin, "GET", "/members");
    await editMember(
      app,
      bravo,
      { membershipId: members.find(({ userId }) => userId === viewer.id).id },
      { status: "removed" },
    );
    await fill(page, { [SEARCH]: NIIN });
    await expect(text(page, "Searched 1 of 1 organization")).toBeShown();
    await expect(text(page, "14 EA")).toBeGone();
  });
});
