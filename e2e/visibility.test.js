import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import Papa from "papaparse";
import {
  button,
  chooseOrganization,
  eventually,
  expectAccessible,
  field,
  fill,
  heading,
  openFromMenu,
  screenshot,
  setUpApp,
  signOut,
  text,
} from "./support/index.js";

const app = setUpApp();
const NIIN = "012340005";
const SEARCH = "Search all by NIIN or name";
let alpha, bravo, charlie;

/** Each unit holds the same NIIN, under a bin that names the unit. */
async function stockedUnit(name, quantity) {
  const org = await app.api.createOrganization({ name: `Test ${name}` });
  const fields = { nomenclature: "BELT,V", niin: NIIN, location: `${name}-1`, quantity, minLevel: 3 };
  return { ...org, belt: await app.api.createItem(org, fields) };
}

beforeEach(async () => {
  [alpha, bravo, charlie] = await Promise.all([
    stockedUnit("Alpha", 2),
    stockedUnit("Bravo", 14),
    stockedUnit("Charlie", 9),
  ]);
});

const edit = (org, member, edits) => app.api.call(org.admin, "PATCH", `/members/${member.membershipId}`, edits);
const actionsOn = (page) => Promise.all(["Issue", "Turn-in", "Edit"].map((name) => button(page, name).count()));
const row = (page, org) => page.getByRole("row").filter({ hasText: org.name });
const figure = (page, place, name) => button(page, `${name} in ${place.name}`);

async function memberOfAlphaAndBravo(role) {
  const inAlpha = await app.api.addMember(alpha, { role });
  return [inAlpha, await app.api.addMember(bravo, { role, user: inAlpha })];
}

/** Every key and value that the app has stored. */
const storedText = (page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open("benchstock"));
    const store = database.transaction("values").objectStore("values");
    return JSON.stringify(await Promise.all([result(store.getAllKeys()), result(store.getAll())]));
  });

async function openUserFilter(page) {
  await button(page, /^Filters/).click();
  await button(page, /^User: /).click();
}

async function issueOne(page, org) {
  await page.goto(`/items/${org.belt.id}/issue`);
  await page.getByRole("textbox", { name: /^Quantity/ }).fill("1");
  await fill(page, { "Issued to": `Driver of ${org.name}` });
  await button(page, /^Confirm/).click();
  await page.waitForURL((url) => !url.pathname.endsWith("/issue"));
}

describe("sections and roles", () => {
  test("acceptance check 9: a maintainer of Section A sees no Issue, Turn-in or Edit on an item in Section B", async () => {
    const [a, b] = [await app.api.createSection(alpha, "Section A"), await app.api.createSection(alpha, "Section B")];
    const own = await app.api.createItem(alpha, { sectionId: a.id, niin: "012340001", quantity: 1 });
    await app.api.createItem(alpha, { sectionId: b.id, niin: "012340001", quantity: 30, location: "B-7" });
    const { page } = await app.open(await app.api.addMember(alpha, { sectionIds: [a.id] }), {
      address: `/items/${own.id}`,
    });
    await heading(page, "Also stocked in").waitFor();
    expect(await actionsOn(page)).toEqual([1, 1, 1]);

    await button(page, /Section B/).click();
    await expect(page.getByRole("status").filter({ hasText: "Section B" })).toBeShown();
    expect(await actionsOn(page)).toEqual([0, 0, 0]);
  });

  test("a change of role or sections reaches an open app", async () => {
    const other = await app.api.createSection(alpha, "Generators");
    const member = await app.api.addMember(alpha, { role: "viewer", sectionIds: [] });
    const { page } = await app.open(member, { address: `/items/${alpha.belt.id}` });
    await heading(page, "BELT,V").waitFor();
    expect(await actionsOn(page)).toEqual([0, 0, 0]);
    await edit(alpha, member, { role: "maintainer", sectionIds: [alpha.main.id] });
    await expect(button(page, "Issue")).toBeShown();
    await edit(alpha, member, { sectionIds: [other.id] });
    await expect(button(page, "Issue")).toBeGone();

    await edit(alpha, member, { role: "admin" });
    await button(page, "Back").click();
    await button(page, "Admin").click();
    await text(page, alpha.joinCode).waitFor();
    await edit(alpha, member, { role: "lead" });
    await expect(heading(page, "For admins only")).toBeShown();
    await expect(text(page, alpha.joinCode)).toBeGone();
  });
});

describe("several organizations on one device", () => {
  test("removal clears that organization from the device, and leaves the other", async () => {
    const [inAlpha] = await memberOfAlphaAndBravo("maintainer");
    const { page } = await app.open(inAlpha, { address: "/overview" });
    await eventually(async () => expect(await storedText(page)).toMatch(/(?=.*Alpha-1)(?=.*Bravo-1)(?=.*openReviews)/));
    await edit(alpha, inAlpha, { status: "removed" });
    await heading(page, "Your organizations").waitFor();
    await eventually(async () =>
      expect(await storedText(page)).not.toMatch(new RegExp(`Alpha-1|${alpha.id}/(rows|cursor)`)),
    );
    // The name stays until the notice of the removal has been read.
    await text(page, /^You are no longer a member of Test Alpha/).waitFor();
    await button(page, "OK").click();
    await eventually(async () => expect(await storedText(page)).not.toMatch(/Alpha/));
    expect(await storedText(page)).toContain("Bravo-1");
    await signOut(page);
    await eventually(async () => expect(await storedText(page)).not.toMatch(/Bravo|openReviews/));
  });

  test("pickers and suggestions offer only the organization on screen", async () => {
    const [admin] = await memberOfAlphaAndBravo("admin");
    for (const [at, org] of [alpha, bravo].entries()) {
      await app.api.createSection(org, `Shop of ${org.name}`);
      await app.api.addMember(org, { displayName: `Clerk of ${org.name}` });
      await app.api.createItem(org, { nomenclature: `PULLER OF ${org.name}`, niin: `01234010${at}` });
      const issue = { type: "issue", itemId: org.belt.id, quantity: 1, toFrom: `Driver of ${org.name}` };
      await app.api.call(org.admin, "POST", "/transactions", { ...issue, clientId: randomUUID() });
    }
    const { page } = await app.open(admin, { address: "/organizations" });
    await eventually(async () => expect(await storedText(page)).toMatch(/(?=.*Alpha-1)(?=.*Bravo-1)/));
    await chooseOrganization(page, bravo);
    for (const [address, open, offered] of [
      ["/edit-item", () => fill(page, { NIIN: "01234" }), "PULLER OF"],
      ["/edit-item", () => button(page, /^Section: /).click(), "Shop of"],
      ["/lookup", () => fill(page, { "NIIN, NSN, serial or name": "puller" }), "PULLER OF"],
      [`/items/${bravo.belt.id}/issue`, () => field(page, "Issued to").waitFor(), "Driver of"],
      ["/transactions", () => openUserFilter(page), "Clerk of"],
    ]) {
      await page.goto(address);
      await open();
      await expect(text(page, `${offered} Test Bravo`)).toBeShown();
      expect(await page.locator("body").textContent()).not.toMatch(/Alpha/);
    }
  });

  test("switching offline mixes neither caches nor queues", async () => {
    const [inAlpha] = await memberOfAlphaAndBravo("maintainer");
    const { page, goOffline, goOnline } = await app.open(inAlpha);
    await eventually(async () => expect(await storedText(page)).toMatch(/(?=.*Alpha-1)(?=.*Bravo-1)/));
    await goOffline();
    await issueOne(page, alpha);
    await page.goto("/organizations");
    await chooseOrganization(page, bravo);
    await button(page, "0 Low stock").waitFor();
    expect(await page.locator("body").innerText()).not.toMatch(/Alpha/);

    await page.goto(`/items/${alpha.belt.id}`);
    await button(page, "Back").waitFor();
    await expect(heading(page, "BELT,V")).toBeGone();
    await issueOne(page, bravo);

    await goOnline();
    for (const [org, balance] of [
      [alpha, 1],
      [bravo, 13],
    ]) {
      await eventually(async () => {
        const { transactions } = await app.api.call(org.admin, "GET", "/transactions?type=issue");
        expect(transactions).toMatchObject([{ toFrom: `Driver of ${org.name}`, balance }]);
      });
      expect((await app.api.call(org.admin, "GET", "/reviews")).reviews).toEqual([]);
    }
  });
});

describe("All my organizations", () => {
  let viewer;

  beforeEach(async () => {
    [viewer] = await memberOfAlphaAndBravo("viewer");
    await app.api.requestToJoin(viewer, charlie);
  });

  test.each(["light", "dark"])("a viewer in A and B, not in C, sees and searches A and B only (%s)", async (theme) => {
    const { id: sectionId } = await app.api.createSection(bravo, "Generators");
    await app.api.createItem(bravo, { sectionId, nomenclature: "BELT,V", niin: NIIN, location: "G-11", quantity: 6 });
    const { page } = await app.open(viewer, { theme });
    await openFromMenu(page, "All my organizations");
    await expect(figure(page, alpha, "1 Low stock")).toBeShown();
    await expect(figure(page, bravo, "0 Low stock")).toBeShown();
    expect(await button(page, /^Open Test/).count()).toBe(2);
    await expectAccessible(page);
    await screenshot(page, `overview-${theme}`);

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
    await expectAccessible(page);
    await screenshot(page, `overview-search-${theme}`);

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
      await expect(figure(page, org, "0 Out of stock")).toBeShown();
      await expect(text(row(page, org), "On this device, updated 3 h ago")).toBeShown();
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
    await figure(page, bravo, "0 Low stock").waitFor();
    const { members } = await app.api.call(bravo.admin, "GET", "/members");
    await edit(bravo, { membershipId: members.find(({ userId }) => userId === viewer.id).id }, { status: "removed" });
    await fill(page, { [SEARCH]: NIIN });
    await expect(text(page, "Searched 1 of 1 organization")).toBeShown();
    await expect(text(page, "14 EA")).toBeGone();
  });
});
