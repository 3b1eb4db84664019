import { labelCode } from "#domain/labelCodes.js";
import { button, dialog, eventually, expectAccessible, fill, openFromMenu, setUpApp, text } from "./support/index.js";
import { printedBy } from "./support/printing.js";
import { handheldScanner } from "./support/scanner.js";

const app = setUpApp();

test("offline, good oil is issued with no warning beside an expired lot, which is then written off", async () => {
  const org = await app.api.createOrganization();
  const oil = await app.api.createItem(org, { nomenclature: "OIL,ENGINE", category: "pol", unitOfIssue: "QT" });
  const { page, goOffline, goOnline } = await app.open(org.admin, { address: `/items/${oil.id}` });
  const scan = await handheldScanner(page);
  const acknowledgement = page.getByRole("checkbox", { name: "Issue it though overdue" });
  await button(page, "Receive").waitFor();
  await goOffline();

  for (const [quantity, lot, day] of [
    ["12", "L2301", "2020-04-15"],
    ["24", "L2611", "2098-11-30"],
  ]) {
    await button(page, "Receive").click();
    if (lot === "L2301") await button(page, "Add a lot and its date").click();
    await fill(page, { Quantity: quantity, "Lot number": lot, "Use by": day });
    await button(page, "Confirm receipt").click();
  }
  await text(page, "12 QT expired").waitFor();
  await expectAccessible(page);

  await button(page, "Issue").click();
  await fill(page, { Quantity: "4", "Issued to": "Test mechanic" });
  await button(page, "Take from: Lot L2611 · 24 QT · Use by Nov 30, 2098").waitFor();
  expect(await acknowledgement.count()).toBe(0);
  await button(page, "Confirm issue").click();

  // More than the good lot has left reaches into the expired one.
  await button(page, "Issue").click();
  await fill(page, { Quantity: "21", "Issued to": "Test mechanic" });
  await button(page, "Confirm issue").click();
  await text(page, "Confirm that you know it is overdue.").waitFor();
  await text(page, "This takes from lot L2301, which expired on Apr 15, 2020.").waitFor();
  await acknowledgement.click();
  await text(page, "Takes 20 QT of lot L2611, 1 QT of lot L2301.").waitFor();
  await fill(page, { Quantity: "1" });
  await button(page, "Confirm issue").click();
  await button(page, "Receive").waitFor();
  await button(page, "Back").click();

  await openFromMenu(page, "Counter");
  await fill(page, { "Issued to": "Test mechanic" });
  await scan(labelCode(org.id, "item", oil.id));
  await text(page, "Lot L2611 · Leaves 30 QT").waitFor();
  expect(await acknowledgement.count()).toBe(0);
  await page.getByRole("listitem").getByRole("button", { name: "OIL,ENGINE" }).click();
  await page.getByRole("button", { name: /^Take from: / }).click();
  await page.getByRole("radio", { name: /^Lot L2301/ }).click();
  await acknowledgement.click();
  await button(page, "Issue 1 line").click();

  await openFromMenu(page, "Due dates");
  await button(page, "Printed list").click();
  expect(await printedBy(page, button(page, "Print: Due dates"))).toContain("L2301");
  await page.goBack();
  await button(page, "Write off: OIL,ENGINE · Lot L2301").click();
  await button(dialog(page), "Write off").click();
  await text(page, "Nothing is due in the next 30 days").waitFor();

  await goOnline();
  await eventually(async () =>
    expect(await app.api.call(org.admin, "GET", `/items/${oil.id}`)).toMatchObject({
      quantity: 19,
      lots: [{ lot: "L2611", dueOn: "2098-11-30", quantity: 19 }],
    }),
  );
  const { transactions } = await app.api.call(org.admin, "GET", "/transactions?type=issue&q=L2301");
  expect(transactions).toMatchObject([{ quantity: 1, pastDueOn: "2020-04-15" }]);
});
