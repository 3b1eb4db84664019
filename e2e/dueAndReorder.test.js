import fs from "node:fs/promises";
import {
  button,
  dialog,
  eventually,
  expectAccessible,
  fill,
  openFromMenu,
  screenshot,
  setUpApp,
  text,
} from "./support/index.js";
import { printedBy } from "./support/printing.js";

const app = setUpApp();

test("a due day reads the same in Honolulu and in Seoul, where it is set, acknowledged and printed", async () => {
  const org = await app.api.createOrganization();
  const due = { dueOn: "2020-03-31", dueFor: "calibration" };
  const item = await app.api.createItem(org, { nomenclature: "WRENCH,TORQUE", category: "tool", quantity: 2, ...due });
  await app.api.createItem(org);
  const open = async (timezoneId) => (await app.open(org.admin, { address: "/due", timezoneId })).page;
  const [honolulu, seoul] = [await open("Pacific/Honolulu"), await open("Asia/Seoul")];
  for (const page of [honolulu, seoul]) await text(page, "Overdue Mar 31, 2020").waitFor();
  await screenshot(seoul, "due");

  await honolulu.goto(`/items/${item.id}`);
  await button(honolulu, "Issue").click();
  await fill(honolulu, { "Issued to": "Test mechanic", "Work order / job": "WO-1" });
  await button(honolulu, "Confirm issue").click();
  await text(honolulu, "Confirm that you know it is overdue.").waitFor();
  await screenshot(honolulu, "issue-overdue");
  await honolulu.getByRole("checkbox", { name: "Issue it though overdue" }).click();
  await button(honolulu, "Confirm issue").click();
  await honolulu.getByText("Issued though due Mar 31, 2020").waitFor();

  await button(seoul, "Next date: WRENCH,TORQUE").click();
  await fill(dialog(seoul), { "Due date": "2999-01-01" });
  await expectAccessible(seoul);
  await button(dialog(seoul), "Save").click();
  await text(seoul, "Nothing is due in the next 30 days").waitFor();
  await text(honolulu, "Due Jan 1, 2999").waitFor();
  await screenshot(honolulu, "item-due");
  await button(seoul, "Printed list").click();
  expect(await printedBy(seoul, button(seoul, "Print: Due dates"))).toContain("Jan 1, 2999");
});

test("offline, a lead orders what is low, exports it, receives a part and cancels the rest", async () => {
  const org = await app.api.createOrganization();
  const lead = await app.api.addMember(org, { role: "lead" });
  await app.api.createItem(org, { niin: "5306-00-123-4567", partNumber: "00123", quantity: 4, minLevel: 10 });
  await app.api.createItem(org, { nomenclature: "=GREASE", unitOfIssue: "CN", quantity: 1, minLevel: 2, stockTo: 6 });
  const { page, goOffline, goOnline } = await app.open(lead);
  await button(page, "2 To order").waitFor();
  await goOffline();

  await openFromMenu(page, "Reorder");
  await button(page, "Select all").click();
  await expectAccessible(page);
  await screenshot(page, "reorder");
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Export CSV").click()]);
  const csv = await fs.readFile(await download.path(), "utf8");
  expect(csv).toContain(`5306-00-123-4567,'00123,"BOLT,MACHINE",Main,EA,4,0,10,,0,0,,16`);
  expect(csv).toContain("'=GREASE");

  await button(page, "Mark 2 as ordered").click();
  await fill(dialog(page), { "Document number": "DOC-7", "=GREASE (CN)": "0" });
  await button(page, "Confirm the order").click();
  await text(page, "Enter more than zero.").waitFor();
  await screenshot(page, "mark-ordered");
  await fill(dialog(page), { "=GREASE (CN)": "5" });
  await button(page, "Confirm the order").click();
  await text(page, "16 EA due in").waitFor();

  await page.getByRole("radio", { name: "On order" }).click();
  await button(page, "Receive BOLT,MACHINE · DOC-7").click();
  await fill(page, { Quantity: "6" });
  await screenshot(page, "receive-order");
  await button(page, "Confirm receipt").click();
  await page.getByText("10 EA of 16 due in").filter({ visible: true }).waitFor();
  await screenshot(page, "orders");
  await button(page, "Cancel the order of BOLT,MACHINE · DOC-7").click();
  await button(dialog(page), "Cancel the order").click();
  await text(page, "1 open order").waitFor();
  await goOnline();
  await eventually(async () => {
    const { rows } = await app.api.call(lead, "GET", "/reorder");
    expect(rows.map(({ quantity, dueIn, suggested }) => [quantity, dueIn, suggested])).toEqual([
      [10, 0, 10],
      [1, 5, 0],
    ]);
  });
});
