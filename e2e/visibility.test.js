import { randomUUID } from "node:crypto";
import { storedText } from "./support/deviceStore.js";
import {
  button,
  chooseOrganization,
  eventually,
  field,
  fill,
  heading,
  setUpApp,
  signOut,
  text,
} from "./support/index.js";
import { actionsOn, editMember, memberOfBoth, threeUnits } from "./support/severalUnits.js";

const app = setUpApp();
let alpha, bravo;

beforeEach(async () => {
  [alpha, bravo] = await threeUnits(app);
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
    await editMember(app, alpha, member, { role: "maintainer", sectionIds: [alpha.main.id] });
    await expect(button(page, "Issue")).toBeShown();
    await editMember(app, alpha, member, { sectionIds: [other.id] });
    await expect(button(page, "Issue")).toBeGone();

    await editMember(app, alpha, member, { role: "admin" });
    await button(page, "Back").click();
    await button(page, "Admin").click();
    await text(page, alpha.joinCode).waitFor();
    await editMember(app, alpha, member, { role: "lead" });
    await expect(heading(page, "For admins only")).toBeShown();
    await expect(text(page, alpha.joinCode)).toBeGone();
  });
});

describe("several organizations on one device", () => {
  test("removal clears that organization from the device, and leaves the other", async () => {
    const [inAlpha] = await memberOfBoth(app, alpha, bravo, "maintainer");
    const { page } = await app.open(inAlpha, { address: "/overview" });
    await eventually(async () => expect(await storedText(page)).toMatch(/(?=.*Alpha-1)(?=.*Bravo-1)(?=.*openReviews)/));
    await editMember(app, alpha, inAlpha, { status: "removed" });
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
    const [admin] = await memberOfBoth(app, alpha, bravo, "admin");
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
      ["/lookup", () => fill(page, { "Search name, NIIN, serial or bin": "puller" }), "PULLER OF"],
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
    const [inAlpha] = await memberOfBoth(app, alpha, bravo, "maintainer");
    const { page, goOffline, goOnline } = await app.open(inAlpha);
    await eventually(async () => expect(await storedText(page)).toMatch(/(?=.*Alpha-1)(?=.*Bravo-1)/));
    await goOffline();
    await issueOne(page, alpha);
    await page.goto("/organizations");
    await chooseOrganization(page, bravo);
    await heading(page, "Needs action").waitFor();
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
