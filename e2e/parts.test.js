import { labelCode } from "#domain/labelCodes.js";
import { jpeg } from "../backend/tests/support/images.js";
import {
  button,
  dialog,
  eventually,
  expectAccessible,
  field,
  fill,
  heading,
  openFromMenu,
  setUpApp,
  text,
} from "./support/index.js";
import { asFile, pick, thumbnails } from "./support/photos.js";
import { handheldScanner } from "./support/scanner.js";
import { tapCounter } from "./support/taps.js";

const app = setUpApp();

async function newMotorPool() {
  const org = await app.api.createOrganization();
  const starter = await app.api.createItem(org, { nomenclature: "STARTER,ENGINE", category: "serialized" });
  const serials = [];
  for (const number of ["NEW-1", "NEW-2"]) serials.push(await app.api.createSerial(org, starter, number));
  return {
    org,
    starter,
    serials,
    alternator: await app.api.createItem(org, { nomenclature: "ALTERNATOR", quantity: 4 }),
    wrench: await app.api.createItem(org, { nomenclature: "WRENCH,TORQUE", category: "tool", quantity: 2 }),
    get: (route) => app.api.call(org.admin, "GET", route),
    post: (route, body) => app.api.call(org.admin, "POST", route, { clientId: crypto.randomUUID(), ...body }),
  };
}

const choice = (page, role, name) => page.getByRole(role, { name }).filter({ visible: true });

async function type(page, label, typed) {
  await field(page, label).click();
  await page.keyboard.type(typed);
}

test("offline, a starter is exchanged in 8 taps, and 4 show what went on its truck this year", async () => {
  const pool = await newMotorPool();
  const issue = { type: "issue", itemId: pool.alternator.id, quantity: 1, toFrom: "Test mechanic", jobRef: "WO-1" };
  const lastYear = `${new Date().getFullYear() - 1}-06-01T12:00:00Z`;
  await pool.post("/transactions", { ...issue, equipment: "Truck 12", occurredAt: lastYear });
  await pool.post("/transactions", { ...issue, equipment: "Truck 120" });
  const { page, goOffline, goOnline } = await app.open(await app.api.addMember(pool.org));
  await field(page, "Search name, NIIN, serial or bin").waitFor();
  await goOffline();
  const taps = await tapCounter(page);

  await type(page, "Search name, NIIN, serial or bin", "starter");
  await button(page, "Issue STARTER,ENGINE").click();
  await choice(page, "radio", "NEW-1").click();
  await button(page, "Me").click();
  await type(page, /^Work order/, "WO-40");
  await type(page, "Equipment", "TRUCK-12");
  await choice(page, "checkbox", "And take back the old one").click();
  await page.keyboard.type("OLD-9");
  await button(page, "Confirm exchange").click();
  await text(page, "Exchanged STARTER,ENGINE. The old one is listed for a lead.").waitFor();
  expect(await taps()).toBe(8);

  await openFromMenu(page, "Transactions");
  await button(page, "Equipment TRUCK-12").click();
  await choice(page, "checkbox", "This year").click();
  expect(await taps()).toBeLessThanOrEqual(4);
  await heading(page, "Fitted to TRUCK-12 now").waitFor();
  await text(page, "Issue 1 · Unserviceable 1 (EA)").waitFor();
  await text(page, "1 EA net").waitFor();
  expect(await text(page, "ALTERNATOR").count()).toBe(0);
  await expectAccessible(page);

  // The job's equipment is remembered, and the photo goes with the part that failed.
  await page.goto(`/items/${pool.alternator.id}/issue`);
  await button(page, "Me").click();
  await button(page, "WO-40").click();
  await choice(page, "checkbox", "And take back the old one").click();
  await pick(page, "Take photo", asFile(await jpeg()));
  await thumbnails(page).waitFor();
  await expectAccessible(page);
  await button(page, "Confirm exchange").click();
  await goOnline();
  await eventually(async () => {
    const { incidents } = await pool.get("/incidents");
    expect(incidents).toMatchObject(Array(2).fill({ cause: "broken", equipment: "TRUCK-12" }));
    const { photos } = await pool.get("/changes");
    expect(photos).toMatchObject([{ transactionId: incidents[1].id }]);
  });
  expect((await pool.get(`/items/${pool.starter.id}`)).serials).toMatchObject([
    { serialNumber: "NEW-1", status: "issued", holder: "TRUCK-12" },
    { serialNumber: "NEW-2", status: "on_hand" },
    { serialNumber: "OLD-9", status: "unserviceable" },
  ]);
  expect((await pool.get("/signed-out")).holdings).toEqual([]);

  await page.goto("/transactions");
  await pool.post("/transactions", { ...issue, jobRef: "WO-40A" });
  await type(page, "Search job, person, item or document", "wo40");
  await button(page, "Exactly job WO-40").click();
  await text(page, "1 EA net").nth(1).waitFor();
});

test("the Counter takes back unused and dead parts, a shop's wrench, and one whose issue has not synced", async () => {
  const pool = await newMotorPool();
  const { alternator, wrench, starter, serials } = pool;
  const issue = (item, fields) =>
    pool.post("/transactions", { type: "issue", itemId: item.id, quantity: 1, toFrom: "Test mechanic", ...fields });
  const forTruck = { jobRef: "WO-7", equipment: "Truck 12" };
  await pool.post("/people", { name: "Test calibration shop", isShop: true });
  await issue(wrench, { toFrom: "Test calibration shop" });
  await issue(alternator, { ...forTruck, quantity: 2 });
  await issue(starter, { ...forTruck, serialId: serials[0].id, fitted: true });
  const drawnAt = new Date().toISOString();
  const { page } = await app.open(pool.org.admin, { address: "/counter?mode=return" });
  await field(page, "Scan or search to turn in").waitFor();
  const scanner = await handheldScanner(page);
  const scan = (kind, { id }) => scanner(labelCode(pool.org.id, kind, id));
  const newest = page.getByRole("listitem").first();

  await scan("item", wrench);
  await field(page, "Next due date").fill("2041-03-31");
  await scan("item", wrench);
  await button(page, "Take it back with no loan").click();
  await scan("item", alternator);
  await text(newest, "ALTERNATOR").waitFor();
  await choice(newest, "radio", "Unserviceable").click();
  await scan("item", alternator);
  await scan("serial", serials[0]);
  await text(newest, "STARTER,ENGINE").waitFor();
  await choice(newest, "radio", "Unserviceable").click();
  await fill(page, { "Turned in by": "Test mechanic" });
  await button(page, "WO-7").click();
  await expectAccessible(page);
  await button(page, "Turn in 5 lines").click();
  await eventually(async () => expect((await pool.get("/incidents")).incidents).toHaveLength(2));

  await issue(wrench, { jobRef: "WO-7", occurredAt: drawnAt });
  const standing = { quantity: 2, quantityOut: 0, needsRecount: false, dueOn: "2041-03-31" };
  expect(await pool.get(`/items/${wrench.id}`)).toMatchObject(standing);
  const { totals } = await pool.get(`/transactions?equipment=truck12&item=${alternator.id}`);
  expect(totals[0].byType).toEqual({ issue: 2, turn_in: 1, unserviceable: 1 });

  await page.goto("/lost-and-broken");
  await page.getByRole("button", { name: "Send out · STARTER" }).click();
  await fill(dialog(page), { "Document number": "DOC-123" });
  await button(page, "Confirm send-out").click();
  await eventually(async () => expect((await pool.get(`/items/${starter.id}`)).serials[0].status).toBe("turned_in"));
});
