import fs from "node:fs/promises";
import { randomUUID } from "node:crypto";
import Papa from "papaparse";
import { button, dialog, expectAccessible, field, fill, setUpApp, text } from "./support/index.js";
import { printedBy } from "./support/printing.js";
import { editMember, memberOfBoth, NIIN, threeUnits } from "./support/severalUnits.js";

const app = setUpApp();

test("two taps request what a search did not find, with no signal, and its author sees it ordered and in", async () => {
  const org = await app.api.createOrganization();
  await app.api.createItem(org);
  const [mechanic, lead] = [await app.api.addMember(org), await app.api.addMember(org, { role: "lead" })];
  const { page, goOffline, goOnline } = await app.open(mechanic);
  const search = field(page, "Search name, NIIN, serial or bin");
  await search.waitFor();
  await goOffline();
  await search.fill("glow plug");
  await button(page, "Request it").click();
  await button(page, "Send the request").click();
  await expect(text(page, "Waiting for a lead")).toBeShown();
  await button(page, "Done").click();
  await search.fill("");
  await goOnline();

  const { page: desk } = await app.open(lead);
  await button(desk, "1 Requests").click();
  await expectAccessible(desk);
  await button(desk, "Choose the item · glow plug").click();
  await button(dialog(desk), "Add it as a new item").click();
  await fill(desk, { Nomenclature: "GLOW PLUG" });
  await button(desk, "Save").click();
  await button(desk, "Order · GLOW PLUG").click();
  await fill(dialog(desk), { "Document number": "DOC-7" });
  await button(dialog(desk), "Confirm the order").click();
  await expect(text(page, /^DOC-7 · Ordered/)).toBeShown();

  await button(desk, "Receive GLOW PLUG · DOC-7").click();
  await button(desk, /^Confirm/).click();
  await expect(text(page, "It is in")).toBeShown();
  await expectAccessible(page);
  await button(page, "Got it · GLOW PLUG").click();
  await expect(text(page, "My requests")).toBeGone();
});

test("Excess shows only the units that have admitted the user, exports, and opens a filled-in transfer", async () => {
  const [alpha, bravo, charlie] = await threeUnits(app);
  const [officer, inBravo] = await memberOfBoth(app, alpha, bravo, "admin");
  await app.api.requestToJoin(officer, charlie);
  const { id: sectionId } = await app.api.createSection(alpha, "=Generators");
  await app.api.createItem(alpha, { sectionId, nomenclature: "BELT,V", niin: NIIN, quantity: 5, minLevel: 1 });
  const { page } = await app.open(officer, { address: "/overview", viewport: { width: 1280, height: 720 } });
  await page.getByRole("radio", { name: "Excess" }).click();
  await text(page, "Searched 2 of 2 organizations").waitFor();
  await button(page, "Sort by Excess").click();
  await expectAccessible(page);
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Export CSV").click()]);
  const { data } = Papa.parse(await fs.readFile(await download.path(), "utf8"), { header: true, skipEmptyLines: true });
  expect(data.map((line) => [line.Short, line["Excess in"], line["Section with excess"], line.Excess])).toEqual([
    ["4", "Test Bravo", "Main", "8"],
    ["4", "Test Alpha", "'=Generators", "3"],
  ]);

  await editMember(app, bravo, inBravo, { status: "removed" });
  await page.reload();
  await text(page, "Searched 1 of 1 organization").waitFor();
  expect(await page.getByRole("grid").innerText()).not.toMatch(/Bravo|Charlie/);
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(button(page, "Excess 3 EA Test Alpha, =Generators")).toBeShown();
  await button(page, "Transfer BELT,V from =Generators to Main").click();
  expect(await field(page, "Quantity").inputValue()).toBe("3");
  await button(page, "Confirm transfer").click();
  await expect(text(page, "No shortage can be filled from excess")).toBeShown();
});

test("the sheet of a past day ends at midnight where it is printed", async () => {
  const org = await app.api.createOrganization();
  const item = await app.api.createItem(org, { quantity: 90, clientId: randomUUID(), occurredAt: "2021-03-01T00:00Z" });
  for (const [quantity, time] of [
    [3, "2021-03-04T23:59+09:00"],
    [20, "2021-03-05T00:00+09:00"],
  ]) {
    const issue = { type: "issue", itemId: item.id, quantity, toFrom: "Test mechanic", occurredAt: time };
    await app.api.call(org.admin, "POST", "/transactions", { clientId: randomUUID(), ...issue });
  }
  const { page } = await app.open(org.admin, { address: "/sheets", timezoneId: "Asia/Seoul" });
  await fill(page, { Day: "2021-03-04" });
  const sheet = await printedBy(page, button(page, "Print: Inventory on a past day"));
  expect(sheet).toMatch(/Inventory on Mar 4, 2021.*BOLT,MACHINE.*>87</s);
});
