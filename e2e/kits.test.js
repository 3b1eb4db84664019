import fs from "node:fs";
import { labelCode } from "#domain/labelCodes.js";
import { jpeg } from "../backend/tests/support/images.js";
import { button, dialog, eventually, expectAccessible, field, fill, setUpApp, text } from "./support/index.js";
import { asFile, pick, thumbnails } from "./support/photos.js";
import { printedBy } from "./support/printing.js";
import { handheldScanner } from "./support/scanner.js";
import { tapCounter } from "./support/taps.js";

const app = setUpApp();

const SHEET = fs.readFileSync(new URL("../backend/tests/sheets/kit-components.csv", import.meta.url));

async function newShop() {
  const org = await app.api.createOrganization();
  const call = (...request) => app.api.call(org.admin, ...request);
  async function serialized(nomenclature, serialNumber) {
    const item = await app.api.createItem(org, { nomenclature, category: "serialized" });
    return { ...item, serial: await app.api.createSerial(org, item, serialNumber) };
  }
  const lostList = async () =>
    (await call("GET", "/incidents")).incidents
      .map((row) => `${row.quantity} ${row.componentName}: ${row.holder}`)
      .sort();
  return { org, call, lostList, kit: await serialized("TOOL KIT", "K-1"), meter: await serialized("METER", "M-1") };
}

const radio = (page, name) => page.getByRole("radio", { name, exact: true });
const missing = (page, name) => dialog(page).getByRole("checkbox", { name: `Missing: ${name}`, exact: true });

test("a kit of 150 takes one tap more than a tool, and two offline phones report its shortage once", async () => {
  const { org, call, lostList, kit, meter } = await newShop();
  const names = Array.from({ length: 150 }, (_, at) => `SOCKET ${at + 1} MM`);
  const set = names.map((nomenclature) => ({ id: crypto.randomUUID(), nomenclature, quantity: 1 }));
  await call("PATCH", `/items/${kit.id}/components`, { set });
  const phone = await app.open(org.admin, { address: "/counter" });
  const { page } = phone;
  await field(page, "Scan or search").waitFor();
  const [taps, scan] = [await tapCounter(page), await handheldScanner(page)];

  async function outAndBack({ serial }, answer) {
    await radio(page, "Issue").click();
    await scan(labelCode(org.id, "serial", serial.id));
    await fill(page, { "Issued to": "SGT Example", "Work order / job": "WO-1" });
    await button(page, "Issue 1 line").click();
    await page.getByRole("list", { name: "The list" }).waitFor({ state: "detached" });
    await radio(page, "Turn-in").click();
    await scan(labelCode(org.id, "serial", serial.id));
    await answer?.();
    await button(page, "Turn in 1 line").click();
    await page.getByRole("list", { name: "The list" }).waitFor({ state: "detached" });
    return taps();
  }
  async function markSocket() {
    await field(dialog(page), "Search the components").click();
    await page.keyboard.type("140");
    await missing(page, "SOCKET 140 MM").click();
  }

  const forTool = await outAndBack(meter);
  const forKit = await outAndBack(kit, () => radio(page, "As listed").click());
  expect(forKit).toBe(forTool + 1);

  const other = await app.open(org.admin, { address: `/items/${kit.id}/kit` });
  await other.page.getByText(/Checked .* by/).waitFor();
  await Promise.all([phone.goOffline(), other.goOffline()]);
  const withShortage = await outAndBack(kit, async () => {
    await radio(page, "Mark missing").click();
    await markSocket();
    await expectAccessible(page);
    await button(page, "Done: Short 1").click();
  });
  expect(withShortage - forKit).toBeLessThanOrEqual(4);

  await other.page.getByRole("button", { name: "Mark missing" }).click();
  await missing(other.page, "SOCKET 140 MM").click();
  await button(other.page, "Save: Short 1").click();
  await other.goOnline();
  await eventually(async () => expect(await lostList()).toEqual(["1 SOCKET 140 MM: null"]));
  await phone.goOnline();
  await eventually(async () => expect(await lostList()).toEqual(["1 SOCKET 140 MM: SGT Example"]));

  await other.page.getByRole("button", { name: "Mark missing" }).click();
  await missing(other.page, "SOCKET 140 MM").click();
  await button(other.page, "Save: Complete").click();
  await eventually(async () => expect(await lostList()).toEqual([]));
});

test("a lead imports a kit's list, adds to it, prints it, and fills its shortages", async () => {
  const { org, call, lostList, kit } = await newShop();
  const stock = await app.api.createItem(org, {
    nomenclature: "WRENCH",
    category: "tool",
    niin: "012340013",
    quantity: 5,
  });
  const { page, goOffline, goOnline } = await app.open(org.admin, { address: `/items/${kit.id}/kit` });
  await button(page, "Import").click();
  await pick(page, "Choose a file", asFile(SHEET, "kit.csv", "text/csv"));
  await text(page, "4 components · 15 authorized · 3 short").waitFor();
  await goOffline();
  await button(page, "Import 4 components").click();
  await text(page, "Short 3").waitFor();

  await button(page, "Add").click();
  await fill(page, { Nomenclature: "FILE,HAND" });
  await button(page, "Add to the list").click();
  await text(page, "Added 1 × FILE,HAND").waitFor();
  await button(page, "Back").click();
  await page.getByRole("button", { name: /^FILE,HAND/ }).click();
  await pick(page, "Choose photo", asFile(await jpeg()));
  await thumbnails(page).waitFor();
  await button(page, "Back").click();
  await expectAccessible(page);

  const printed = await printedBy(page, button(page, "Print"));
  for (const words of ["Short of 2 components", "5 components", "Issued by", "Received by"])
    expect(printed).toContain(words);

  await page.getByRole("button", { name: "Fill · WRENCH,COMBINATION" }).click();
  await radio(page, "From stock").click();
  await button(page, "Put it in the kit").click();
  await goOnline();
  await eventually(async () => expect(await lostList()).toEqual(["1 SOCKET 3/4: null"]));
  expect((await call("GET", `/items/${stock.id}`)).quantity).toBe(3);
  const { components } = await call("GET", `/items/${kit.id}`);
  await eventually(async () =>
    expect((await call("GET", "/changes")).photos).toMatchObject([{ componentId: components.at(-1).id }]),
  );

  await page.goto("/reorder");
  await radio(page, "Kits short").click();
  await page.getByRole("button", { name: "Fill · SOCKET 3/4" }).click();
  await radio(page, "Received").click();
  await button(page, "Put it in the kit").click();
  await text(page, "Every kit is complete").waitFor();
  await eventually(async () => expect(await lostList()).toEqual([]));
});

test("a shift check and the Turn-in form ask about a kit, and Undo takes the answer back", async () => {
  const { org, call, lostList, kit } = await newShop();
  await call("POST", `/items/${kit.id}/components`, { nomenclature: "WRENCH", quantity: 12 });
  const count = await call("POST", "/counts", {
    clientId: crypto.randomUUID(),
    sectionId: org.main.id,
    scope: "shift",
  });
  const { page } = await app.open(org.admin, { address: `/counts/${count.id}` });
  await button(page, "As listed · K-1").click();
  await Promise.all([text(page, "Checked").waitFor(), text(page, "1 of 2 counted").waitFor()]);

  const lent = { type: "issue", itemId: kit.id, serialId: kit.serial.id, toFrom: "SGT Example", jobRef: "WO-1" };
  await call("POST", "/transactions", { ...lent, clientId: crypto.randomUUID() });
  await page.getByText("1 out").waitFor();
  await page.goto(`/items/${kit.id}/turn-in`);
  await button(page, "Confirm turn-in").click();
  await text(page, "Say whether the kit is as listed.").waitFor();
  await radio(page, "Mark missing").click();
  await missing(page, "WRENCH").click();
  await button(page, "One more missing: WRENCH").click();
  await button(page, "Done: Short 2").click();
  await button(page, "Confirm turn-in").click();
  await eventually(async () => expect(await lostList()).toEqual(["2 WRENCH: SGT Example"]));
  await button(page, "Undo").first().click();
  await eventually(async () => expect(await lostList()).toEqual([]));
});
