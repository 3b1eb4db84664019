import { randomUUID } from "node:crypto";
import { jpeg } from "../backend/tests/support/images.js";
import {
  button,
  dialog,
  eventually,
  field,
  heading,
  openFromMenu,
  screenshot,
  setUpApp,
  text,
} from "./support/index.js";
import { brokenWords, enlargeText } from "./support/largeText.js";

const app = setUpApp();
const DESKTOP = { width: 1280, height: 720 };
let org;

beforeEach(async () => {
  org = await app.api.createOrganization();
});

const call = (...request) => app.api.call(org.admin, ...request);
const lend = ({ id }) =>
  call("POST", "/transactions", {
    clientId: randomUUID(),
    type: "issue",
    itemId: id,
    quantity: 1,
    toFrom: "Test mechanic",
    jobRef: "WO-1",
    dueAt: new Date(Date.now() + 3_600_000).toISOString(),
  });

async function typeDay(page, label, digits) {
  await field(dialog(page), label).focus();
  await page.keyboard.type(digits, { delay: 40 });
}

test("a typed day is saved only when it is whole and real", async () => {
  const year = new Date().getFullYear() + 1;
  const tool = await app.api.createItem(org, {
    nomenclature: "GAUGE",
    category: "tool",
    quantity: 1,
    dueOn: "2020-01-01",
  });
  await lend(tool);
  const { page } = await app.open(org.admin, { address: "/signed-out", timezoneId: "UTC" });
  await text(page, "GAUGE").click();
  await typeDay(page, "Or on another day", `0125${year}`);
  const dueAt = async () => (await call("GET", "/signed-out")).holdings[0].dueAt;
  await eventually(async () => expect(await dueAt()).toMatch(`${year}-01-25`));

  await page.goto("/due");
  await button(page, /^Next date/).click();
  await typeDay(page, "Due date", `0230${year}`);
  for (let times = 0; times < 2; times++) await button(dialog(page), "Save").click();
  await expect(text(dialog(page), /^That is not a whole, real day/)).toBeShown();
  expect((await call("GET", `/items/${tool.id}`)).dueOn).toBe("2020-01-01");
  await typeDay(page, "Due date", "0228");
  await page.keyboard.press("Enter");
  await button(dialog(page), "Save").click();
  await eventually(async () => expect((await call("GET", `/items/${tool.id}`)).dueOn).toBe(`${year}-02-28`));
});

test("fourteen lines are counted and within reach for a signature, also sideways", async () => {
  for (let at = 1; at <= 14; at++)
    await lend(await app.api.createItem(org, { nomenclature: `SOCKET ${at}`, category: "tool", quantity: 1 }));
  const { page } = await app.open(org.admin, { address: "/counter?mode=return" });
  await text(page, "Test mechanic · 14").click();
  await button(page, "Sign").click();
  await expect(text(dialog(page), "Test mechanic signs for 14 lines")).toBeShown();
  for (const [width, height] of [
    [390, 844],
    [844, 390],
    [568, 320],
  ]) {
    await page.setViewportSize({ width, height });
    for (const control of [
      text(dialog(page), "14 of 14"),
      text(dialog(page), "1 of 14"),
      dialog(page).getByLabel("Sign here with a finger"),
    ])
      await control.hover();
    const confirm = await button(dialog(page), "Confirm").boundingBox();
    expect(confirm.y + confirm.height).toBeLessThan(height);
  }
});

test("the browser's Back leads from a place of the menu to the Dashboard", async () => {
  const { page } = await app.open(org.admin);
  for (const place of ["Inventory", "Transactions"]) await openFromMenu(page, place);
  await page.waitForURL("**/transactions");
  await page.goBack();
  await expect(heading(page, "Dashboard")).toBeShown();
});

test("a lead's menu shows all of its places on a small phone, upright and on its side", async () => {
  const { page } = await app.open(await app.api.addMember(org, { role: "lead" }));
  await button(page, "Menu").click();
  for (const viewport of [
    { width: 320, height: 568 },
    { width: 844, height: 390 },
  ]) {
    await page.setViewportSize(viewport);
    await eventually(async () => {
      const { y, height } = await dialog(page).getByRole("button", { name: "More" }).boundingBox();
      expect(y + height).toBeLessThan(viewport.height - 20);
    });
  }
});

test("large text breaks no word in the log or in a count", async () => {
  const fields = { nomenclature: "TRANSMITTER,TEMPERATURE", partNumber: "MS35338", location: "A-1" };
  await lend(await app.api.createItem(org, { ...fields, category: "tool", quantity: 120 }));
  await app.api.createItem(org, { nomenclature: "NUT,PLAIN", unitOfIssue: "HD", location: "A-2", quantity: 12 });
  const count = await call("POST", "/counts", { clientId: randomUUID(), sectionId: org.main.id });
  const { page } = await app.open(org.admin);
  for (const [name, address] of Object.entries({ log: "/transactions", count: `/counts/${count.id}` })) {
    await page.goto(address);
    await text(page, /^NUT/).first().waitFor();
    await enlargeText(page);
    for (const viewport of [DESKTOP, { width: 390, height: 844 }, { width: 320, height: 568 }]) {
      await page.setViewportSize(viewport);
      await text(page, /^TRANSMITTER/)
        .first()
        .waitFor();
      await screenshot(page, `large-${name}-${viewport.width}`);
      await eventually(async () => expect(await brokenWords(page)).toEqual([]));
    }
  }
});

test("offline, a photo that is not on the device says that it needs a connection", async () => {
  const item = await app.api.createItem(org);
  const body = new FormData();
  body.append("id", randomUUID());
  body.append("itemId", item.id);
  body.append("file", new Blob([await jpeg({ width: 120, height: 90 })], { type: "image/jpeg" }), "photo.jpg");
  await fetch(`${app.server.url}/api/photos`, {
    method: "POST",
    headers: { Authorization: `Bearer ${org.admin.token}` },
    body,
  });
  const { page, goOffline } = await app.open(org.admin, { address: `/items/${item.id}` });
  await button(page, /^Photo 1 of 1/).waitFor();
  await goOffline();
  await button(page, /^Photo 1 of 1/).click();
  await expect(text(page, /^The full photo is not on this device yet/)).toBeShown();
});
