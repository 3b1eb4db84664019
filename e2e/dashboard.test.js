import { randomUUID } from "node:crypto";
import {
  button,
  dialog,
  expectAccessibleInBothThemes,
  fill,
  heading,
  screenshot,
  setUpApp,
  text,
} from "./support/index.js";

const app = setUpApp();
let org, generators, bolt;

const issue = (item, fields) => ({
  kind: "transaction",
  clientId: randomUUID(),
  ...{ type: "issue", itemId: item.id, quantity: 1, toFrom: "Test mechanic", jobRef: "WO-1", ...fields },
});
const send = (changes) => app.api.call(org.admin, "POST", "/changes", { changes });
const latest = (page) => page.getByTestId("latest-transactions").getByRole("button", { name: /\d+:\d\d/ });

beforeEach(async () => {
  org = await app.api.createOrganization({ name: "Alpha Motor Pool" });
  generators = await app.api.createSection(org, "Generators");
  const add = (nomenclature, fields) => app.api.createItem(org, { nomenclature, quantity: 10, minLevel: 4, ...fields });
  bolt = await add("BOLT,MACHINE");
  await add("BELT,V", { quantity: 2 });
  await add("LUBRICATING OIL,ENGINE", { category: "pol", unitOfIssue: "GL" });
  await add("FUSE,CARTRIDGE", { sectionId: generators.id, quantity: 4 });
  await add("ANTIFREEZE", { sectionId: generators.id, category: "pol" });
  await send([issue(await add("WRENCH,TORQUE", { category: "tool" }))]);
});

async function filterBy(page, name) {
  await button(page, /^Section: /).click();
  await dialog(page).getByRole("radio", { name }).click();
}

test("it opens on one's own section, the filter changes every figure, and each figure opens its list", async () => {
  const { page } = await app.open(await app.api.addMember(org));
  async function expectList(figure, names) {
    await button(page, figure).click();
    await text(page, names.length === 1 ? "1 item" : `${names.length} items`).waitFor();
    for (const name of names) await expect(text(page, name)).toBeShown();
    await page.goBack();
  }
  await expect(button(page, "4 Items")).toBeShown();
  await expectList("1 Low stock", ["BELT,V"]);
  await button(page, "1 Signed out").click();
  await page.waitForURL(`**/*?section=${org.main.id}`);
  await expect(text(page, "WRENCH,TORQUE")).toBeShown();
  await page.goBack();
  await expectList("1 low in Generators", ["FUSE,CARTRIDGE"]);
  await expectList("1 healthy in Generators", ["ANTIFREEZE"]);
  await expect(page.getByRole("img", { name: "1 issue in the last 30 days" })).toBeShown();
  expect(await latest(page).count()).toBe(5);

  await filterBy(page, "All sections");
  await expectList("2 Low stock", ["BELT,V", "FUSE,CARTRIDGE"]);
  await expectList("2 POL", ["ANTIFREEZE", "LUBRICATING OIL,ENGINE"]);
  await filterBy(page, "Generators");
  await expect(button(page, "0 Signed out")).toBeShown();
  await expectList("2 Items", ["ANTIFREEZE", "FUSE,CARTRIDGE"]);
  expect(await latest(page).count()).toBe(2);
});

test("with several sections of one's own, each list opens on just those", async () => {
  const [wheels, tracks] = await Promise.all(["Wheels", "Tracks"].map((name) => app.api.createSection(org, name)));
  const tool = (nomenclature, { id }) =>
    app.api.createItem(org, { nomenclature, sectionId: id, category: "tool", quantity: 1 });
  await send([issue(await tool("JACK,HYDRAULIC", wheels)), issue(await tool("BAR,PINCH", tracks))]);
  const { page } = await app.open(await app.api.addMember(org, { sectionIds: [wheels.id, tracks.id] }));
  for (const figure of ["2 Signed out", "2 Items", "See all"]) {
    await button(page, figure).click();
    await page.waitForURL("**/*?section=mine");
    for (const name of ["JACK,HYDRAULIC", "BAR,PINCH"]) await expect(text(page, name).first()).toBeShown();
    expect(await text(page, "WRENCH,TORQUE").count()).toBe(0);
    await screenshot(page, `own-sections-${figure.replaceAll(" ", "-")}`);
    await page.goBack();
  }
});

test("offline and after a restart, it counts an issue that has not been sent", async () => {
  const { page, goOffline } = await app.open(await app.api.addMember(org));
  await button(page, "1 Low stock").waitFor();
  await goOffline();
  await page.goto(`/items/${bolt.id}/issue`);
  await page.getByRole("textbox", { name: /^Quantity/ }).fill("6");
  await fill(page, { "Issued to": "Test driver" });
  await button(page, /^Confirm/).click();
  await page.waitForURL((url) => !url.pathname.endsWith("/issue"));
  await page.goto("/");
  await expect(button(page, "2 Low stock")).toBeShown();
  expect(await latest(page).first().innerText()).toMatch(/BOLT,MACHINE[^]*Test driver[^]*Pending/);
});

test("a quiet section's latest transactions show, though they are older than the device's", async () => {
  const item = await app.api.createItem(org, { nomenclature: "WASHER,FLAT", quantity: 1000 });
  for (const count of [500, 500]) await send(Array.from({ length: count }, () => issue(item)));
  const { page } = await app.open(org.admin);
  await button(page, "7 Items").waitFor();
  expect(await latest(page).count()).toBe(10);
  await filterBy(page, "Generators");
  await latest(page).filter({ hasText: "FUSE,CARTRIDGE" }).waitFor();
  expect(await latest(page).count()).toBe(2);
});

test("it is accessible in both themes, stocked and empty", async () => {
  await app.api.requestToJoin(await app.api.createUser(), org);
  const { page } = await app.open(org.admin);
  await button(page, "1 new Admin").waitFor();
  await expectAccessibleInBothThemes(page, "dashboard");
  await send([issue(bolt, { quantity: 11 })]);
  await button(page, "1 Open reviews").waitFor();
  await heading(page, "Stock by section").evaluate((title) => title.scrollIntoView());
  await screenshot(page, "dashboard-lower");

  const empty = await app.open((await app.api.createOrganization()).admin);
  await button(empty.page, "Import a sheet").waitFor();
  await expectAccessibleInBothThemes(empty.page, "dashboard-empty");
  await button(empty.page, "Add an item").click();
  await empty.page.waitForURL(/edit-item/);
});
