import {
  button,
  dialog,
  eventually,
  expectAccessible,
  expectAccessibleInBothThemes,
  field,
  fill,
  setUpApp,
  text,
} from "./support/index.js";

const app = setUpApp();
let org, lead;

beforeEach(async () => {
  org = await app.api.createOrganization();
  lead = await app.api.addMember(org, { role: "lead" });
});

const serverItems = async () => (await app.api.call(lead, "GET", "/items")).items;
const expectOnServer = (items) => eventually(async () => expect(await serverItems()).toMatchObject(items));
const row = (page, name) => page.getByRole("button", { name: new RegExp(`^${name}`) });

async function stockShelves() {
  const other = await app.api.createSection(org, "Generators");
  const add = (nomenclature, fields) => app.api.createItem(org, { nomenclature, quantity: 12, minLevel: 4, ...fields });
  const wrench = await add("WRENCH,TORQUE", { category: "tool", niin: "012340007", location: "T-01", quantity: 4 });
  await add("WRENCH,TORQUE", { category: "tool", niin: "012340007", location: "G-9", sectionId: other.id });
  await add("LUBRICATING OIL,ENGINE", {
    category: "pol",
    unitOfIssue: "GL",
    quantity: 27.5,
    niin: "012340009",
    location: "POL-1",
  });
  for (const [at, name] of [
    "BELT,V",
    "BOLT,MACHINE",
    "FILTER ELEMENT,FLUID",
    "NUT,SELF-LOCKING",
    "WASHER,FLAT",
  ].entries()) {
    await add(name, { niin: `01234010${at}`, location: `A-0${at}`, quantity: 3 + at * 20 });
  }
  await add("FUSE,CARTRIDGE", { sectionId: other.id, partNumber: "F02-B250" });
  const meter = await add("MULTIMETER,DIGITAL", { category: "serialized", quantity: 0, minLevel: 1 });
  for (const number of ["MM-101", "MM-102", "MM-103"]) await app.api.createSerial(org, meter, number);
  return { wrench, meter };
}

test("offline, a lead adds the first item and its serials, and they all arrive", async () => {
  const { page, goOffline, goOnline } = await app.open(lead, { address: "/inventory" });
  await text(page, "No items yet. Add your first item.").waitFor();
  await goOffline();
  await button(page, "Add item").first().click();
  await fill(page, { NIIN: "12345" });
  await button(page, "Save").click();
  await text(page, "A NIIN has exactly 9 digits.").waitFor();
  await text(page, "Enter the item's name.").waitFor();
  await fill(page, { NIIN: "6625-01-234-5678", Nomenclature: "MULTIMETER" });
  await page.getByRole("radio", { name: "Serialized" }).click();
  await button(page, "Save").click();
  for (const number of ["S-1", "s-1"]) {
    await button(page, "Add serial").click();
    await fill(page, { "Serial number": number });
    await button(page, "Save").click();
  }
  await text(page, "This item already has serial S-1.").waitFor();
  await fill(page, { "Serial number": "S-2" });
  await button(page, "Save").click();
  await text(page, "2 EA").waitFor();
  await row(page, "S-2").click();
  await page.getByRole("radio", { name: "Unserviceable" }).click();
  await fill(page, { Reason: "Cracked case" });
  await button(page, "Save").click();
  await text(page, "Offline – 4 changes pending").waitFor();
  await goOnline();
  await button(page, "Sync: 0 pending, 0 to review").waitFor();
  await expectOnServer([{ niin: "012345678", quantity: 1, category: "serialized" }]);
});

test("an edit sends only its own fields, a count adjusts, and deletion keeps the history", async () => {
  const item = await app.api.createItem(org, { quantity: 10, location: "A-1" });
  const { page } = await app.open(lead, { address: `/items/${item.id}` });
  await button(page, "Edit").click();
  await fill(page, { "Minimum level": "2,5" });
  await app.api.call(org.admin, "PATCH", `/items/${item.id}`, { location: "B-2" });
  await button(page, "Save").click();
  await expectOnServer([{ minLevel: 2.5, location: "B-2" }]);
  await button(page, "Adjust").click();
  await fill(page, { "Counted quantity": "8", Reason: "Monthly count" });
  await button(page, "Confirm adjustment").click();
  await expectOnServer([{ quantity: 8 }]);
  await button(page, "Delete").click();
  await button(dialog(page), "Delete").click();
  await expectOnServer([]);
  expect((await app.api.call(lead, "GET", "/transactions")).transactions).toMatchObject([
    { delta: -8 },
    { delta: -2 },
    { delta: 10 },
  ]);
});

test("the list opens on one's own sections, and search and filters narrow it", async () => {
  await stockShelves();
  const { page } = await app.open(lead, { address: "/inventory" });
  const search = field(page, "Search name, NIIN, serial or bin");
  await text(page, "8 items").waitFor();
  for (const [query, name] of [
    ["torque wrench", "WRENCH"],
    ["9150-01-234-0009", "LUBRICATING"],
    ["mm-102", "MULTIMETER"],
    ["a-03", "NUT"],
  ]) {
    await search.fill(query);
    await text(page, "1 item").waitFor();
    await row(page, name).waitFor();
  }
  await search.fill("f02");
  await button(page, "Show 1 in another section").click();
  await row(page, "FUSE").waitFor();
  await search.fill("");
  await text(page, "10 items").waitFor();
  await page.getByRole("checkbox", { name: "Low stock" }).click();
  await text(page, "2 items").waitFor();
  await expectAccessible(page);
  await button(page, "Filters, 2 on").click();
  await button(page, "Category: All categories").click();
  await dialog(page).getByText("Tool").click();
  await text(page, "1 item").waitFor();
  await button(page, "Clear filters").click();
  await text(page, "8 items").waitFor();
});

test("a long list shows six rows, draws only those near the screen, and keeps its place under an item", async () => {
  const fields = { kind: "item.create", sectionId: org.main.id, category: "other", unitOfIssue: "EA", minLevel: 1 };
  const changes = Array.from({ length: 500 }, (_, at) => ({
    ...fields,
    clientId: crypto.randomUUID(),
    nomenclature: `PART ${1000 + at},OF A USUAL LENGTH`,
  }));
  await app.api.call(lead, "POST", "/changes", { changes });
  const { page } = await app.open(lead, { address: "/inventory" });
  const sixth = await row(page, "PART 1005").boundingBox();
  const list = await page.getByRole("main").boundingBox();
  expect(sixth.y + sixth.height).toBeLessThanOrEqual(list.y + list.height);
  expect((await button(page, "Add item").boundingBox()).y).toBeGreaterThanOrEqual(list.y + list.height);
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 8800);
  await row(page, "PART 1005").waitFor({ state: "detached" });
  const farDown = row(page, (await row(page, "PART").nth(4).innerText()).match(/PART \d+/)[0]);
  // A locator's click may scroll the list first, so it only waits for the row to rest.
  await farDown.click({ trial: true });
  const place = await farDown.boundingBox();
  await page.mouse.click(place.x + 20, place.y + 20);
  await text(page, "Details").waitFor();
  expect(await page.locator('[aria-label^="Issue PART"]').count()).toBeLessThan(60);
  await button(page, "Back").click();
  await eventually(async () => expect(await farDown.boundingBox()).toEqual(place));
});

test("the inventory's screens are accessible in both themes", async () => {
  const { wrench, meter } = await stockShelves();
  const loan = { itemId: wrench.id, type: "issue", quantity: 1, toFrom: "Test mechanic", jobRef: "WO-1042" };
  await app.api.call(lead, "POST", "/transactions", { clientId: crypto.randomUUID(), ...loan });
  const { page } = await app.open(lead);
  for (const [name, address, sign] of [
    ["inventory", "/inventory", "8 items"],
    ["item", `/items/${wrench.id}`, "Also stocked in"],
    ["item-serials", `/items/${meter.id}`, "MM-103"],
    ["item-editor", "/edit-item", "Minimum level"],
    ["serial-editor", `/items/${meter.id}/serial`, "Serial number"],
    ["issue", `/items/${wrench.id}/issue`, "Same as last time"],
    ["issue-serial", `/items/${meter.id}/issue`, "MM-103"],
    ["turn-in", `/items/${wrench.id}/turn-in`, "Whose loan is it?"],
    ["adjust", `/items/${wrench.id}/adjust`, "Reason"],
    ["receive", `/items/${wrench.id}/receive`, "Document number"],
  ]) {
    await page.goto(address);
    await text(page, sign).waitFor();
    await expectAccessibleInBothThemes(page, name);
  }
});
