import { jpeg } from "../backend/tests/support/images.js";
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
import { asFile, pick, thumbnails } from "./support/photos.js";

const app = setUpApp();
const LONG_AGO = { occurredAt: "2020-01-01", dueAt: "2020-01-02" };
let org, lead;

beforeEach(async () => {
  org = await app.api.createOrganization();
  lead = await app.api.addMember(org, { role: "lead" });
});

const call = (...request) => app.api.call(org.admin, ...request);
const addTool = (nomenclature, quantity) => app.api.createItem(org, { category: "tool", nomenclature, quantity });
const lend = (item, toFrom, fields) =>
  call("POST", "/transactions", {
    ...{ clientId: crypto.randomUUID(), itemId: item.id, type: "issue", quantity: 1, jobRef: "WO-1" },
    ...{ toFrom, ...fields },
  });
const expectOnServer = (route, expected) =>
  eventually(async () => expect(await call("GET", route)).toMatchObject(expected));
const named = (page, name) => page.getByRole("button", { name });

test("offline, a tool goes out in a few taps, is lost with a photo, and is found by the lead", async () => {
  const tool = await addTool("WRENCH,TORQUE", 3);
  await lend(await addTool("DRILL,ELECTRIC", 1), "SGT Example", { jobRef: "WO-7" });
  const { page, goOffline, goOnline } = await app.open(lead, { address: "/inventory" });
  await text(page, "0 of 1 in, out to SGT Example").waitFor();
  await goOffline();
  await button(page, "Issue WRENCH,TORQUE").click();
  for (const chip of ["Me", "WO-7"]) await button(page, chip).click();
  await expectAccessible(page);
  await screenshot(page, "loans-issue");
  await button(page, "Confirm issue").click();
  await text(page, "Issued 1 EA of WRENCH,TORQUE to Test lead.").waitFor();
  await screenshot(page, "loans-issued");

  await text(page, "2 of 3 in, out to Test lead").click();
  await named(page, /Due today/).waitFor();
  await screenshot(page, "loans-item");
  await named(page, /Due today/).click();
  await dialog(page).getByRole("radio", { name: "Tomorrow" }).click();
  await text(dialog(page), /Due tomorrow/).waitFor();
  await screenshot(page, "loans-dialog");
  await button(dialog(page), "Report lost or broken").click();
  await page.getByRole("radio", { name: "Lost" }).click();
  await fill(page, { "Where and how": "Left in the field" });
  await screenshot(page, "loans-report");
  await pick(page, "Take photo", asFile(await jpeg()));
  await thumbnails(page).waitFor();
  await button(page, "Confirm report").click();
  await text(page, "2 of 3 in, 1 lost or broken").waitFor();
  await text(page, "Offline – 4 changes pending").click();
  await text(page, "Report 1 EA as lost · Left in the field").waitFor();
  await screenshot(page, "loans-pending");

  await goOnline();
  await text(page, "All sent").waitFor();
  await expectOnServer("/incidents", { incidents: [{ cause: "lost", holder: "Test lead" }] });
  await page.goto("/lost-and-broken");
  await thumbnails(page).waitFor();
  await expectAccessible(page);
  await screenshot(page, "loans-incidents");
  await named(page, /^Restock/).click();
  for (const name of ["Found", "Confirm restock"]) await button(dialog(page), name).click();
  await text(page, "Nothing needs explaining").waitFor();
  await expectOnServer(`/items/${tool.id}`, { quantity: 3, quantityOut: 0, quantityMissing: 0 });
});

test("Signed out finds what is overdue, opens one loan among many, and turns in all that a person holds", async () => {
  const [wrench, drill] = [await addTool("WRENCH,TORQUE", 30), await addTool("DRILL,ELECTRIC", 1)];
  for (let number = 1; number <= 14; number++) await lend(wrench, `Test driver ${number}`);
  await lend(wrench, "SGT Example", { jobRef: "WO-7" });
  await lend(drill, "SGT Example", LONG_AGO);
  const { page } = await app.open(lead, { address: "/signed-out?only=overdue", theme: "dark" });
  await text(page, "1 loan to 1 person").waitFor();
  await page.getByRole("checkbox", { name: "Overdue (1)" }).click();
  await text(page, "16 loans to 15 people").waitFor();
  await expectAccessible(page);
  await screenshot(page, "loans-signed-out");

  await fill(page, { "Search person, item, serial or job": "driver 14" });
  await button(page, "Turn in · WRENCH,TORQUE · 1 EA · Test driver 14").click();
  const chosen = page.getByRole("radio", { name: /Test driver 14/, checked: true });
  const [row, confirm] = [await chosen.boundingBox(), await button(page, "Confirm turn-in").boundingBox()];
  expect(row.y + row.height).toBeLessThan(confirm.y);
  await screenshot(page, "loans-turn-in");
  await button(page, "Confirm turn-in").click();

  await field(page, "Search person, item, serial or job").fill("");
  await button(page, "Turn in all · SGT Example").click();
  await screenshot(page, "loans-turn-in-all");
  await button(dialog(page), "Turn in 2 loans").click();
  await text(page, "13 loans to 13 people").waitFor();
  await button(page, "Undo").click();
  await text(page, "15 loans to 14 people").waitFor();
  await page.getByRole("checkbox", { name: "Overdue (1)" }).waitFor();
  await expectOnServer(`/items/${wrench.id}`, { quantity: 16, quantityOut: 14 });

  await page.setViewportSize({ width: 1440, height: 900 });
  await text(page, "DRILL,ELECTRIC").click();
  await text(page, "0 of 1 in, out to SGT Example").waitFor();
  await expectAccessible(page);
  await screenshot(page, "loans-wide");
});

test("a lead merges, renames and retires a person, and reads what an edit overwrote", async () => {
  const tool = await addTool("WRENCH,TORQUE", 3);
  for (const name of ["SGT Example", "Example"]) await lend(tool, name);
  for (const notes of ["Handle is loose", "Calibrated"]) await call("PATCH", `/items/${tool.id}`, { notes });
  const { page } = await app.open(lead, { address: "/people" });
  await named(page, /^Example/).waitFor();
  await screenshot(page, "loans-roster");
  await named(page, /^Example/).click();
  await button(page, "Merge").click();
  await dialog(page).getByRole("radio", { name: "SGT Example" }).click();
  await button(dialog(page), "Merge into SGT Example").click();
  await text(page, "2 open loans").waitFor();
  await button(page, "Rename").click();
  await fill(page, { Name: "SSG Example" });
  await button(dialog(page), "Save").click();
  await button(page, "Retire").click();
  await text(page, "SSG Example still holds something. Turn it in first.").waitFor();
  await expectAccessible(page);
  await screenshot(page, "loans-person");
  await button(page, "Turn in all").click();
  await button(dialog(page), "Turn in 2 loans").click();
  await text(page, "Holds nothing").waitFor();
  await button(page, "Retire").click();
  await text(page, "Has left the unit").waitFor();
  await screenshot(page, "loans-has-held");

  await named(page, /^WRENCH,TORQUE/)
    .last()
    .click();
  await text(page, "Was: Handle is loose").waitFor();
  await button(page, "Show older").first().click();
  await named(page, /^Undo · Received|^Undo · Receive/).click();
  await button(dialog(page), "Undo").click();
  await text(page, "Undone").scrollIntoViewIfNeeded();
  await screenshot(page, "loans-history");
  await expectOnServer(`/items/${tool.id}`, { quantity: 0 });
});
