import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import { read, utils } from "@e965/xlsx";
import Papa from "papaparse";
import { issue, receive } from "../backend/tests/support/changes.js";
import {
  button,
  dialog,
  eventually,
  expectAccessibleInBothThemes,
  fill,
  screenshot,
  setUpApp,
  text,
} from "./support/index.js";

const app = setUpApp();
let org, lead, item;

beforeEach(async () => {
  org = await app.api.createOrganization();
  lead = await app.api.addMember(org, { role: "lead" });
  item = await app.api.createItem(org, { niin: "001234567", quantity: 50 });
});

const post = (person, changes) => app.api.call(person, "POST", "/changes", { changes });
const issuedTo = (page) => page.getByText(/^Issued to/).filter({ visible: true });
const expectIssues = (page, people) =>
  eventually(async () =>
    expect((await issuedTo(page).allInnerTexts()).map((line) => line.split(" ")[2]).sort()).toEqual(people),
  );

async function choose(page, label, option) {
  await page.getByRole("button", { name: `${label}: ` }).click();
  await dialog(page).getByRole("radio", { name: option, exact: true }).click();
}

const BALANCE = "Balance when recorded";

async function exportCsv(page) {
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Export CSV").click()]);
  const { data } = Papa.parse(await fs.readFile(await download.path(), "utf8"), { header: true, skipEmptyLines: true });
  return { name: download.suggestedFilename(), rows: data };
}

test("the log filters by local days, user, type and section", async () => {
  await app.api.createSection(org, "Generators");
  // The clocks in Chicago go forward on this day, which has 23 hours.
  await post(lead, [
    issue(item, 1, { toFrom: "Before", occurredAt: "2026-03-08T05:59:59Z" }),
    issue(item, 1, { toFrom: "First", occurredAt: "2026-03-08T06:00:00Z" }),
    issue(item, 1, { toFrom: "After", occurredAt: "2026-03-09T05:00:00Z" }),
  ]);
  await post(org.admin, [issue(item, 1, { toFrom: "Last", occurredAt: "2026-03-09T04:59:59Z" })]);
  const { page } = await app.open(lead, { address: "/transactions", timezoneId: "America/Chicago" });
  await expectIssues(page, ["After", "Before", "First", "Last"]);
  await screenshot(page, "transactions");
  await button(page, "Filters").click();
  await fill(page, { From: "2026-03-08", To: "2026-03-08" });
  await expectIssues(page, ["First", "Last"]);
  await expectAccessibleInBothThemes(page, "transactions-filters");
  await choose(page, "User", "Test lead");
  await expectIssues(page, ["First"]);
  expect((await exportCsv(page)).rows).toMatchObject([
    { "Occurred (America/Chicago)": "2026-03-08 00:00:00", NIIN: "00-123-4567", "To or from": "First" },
  ]);
  await choose(page, "Type", "Turn-in");
  await text(page, "No transactions match").waitFor();
  await button(page, "Clear filters").click();
  await expectIssues(page, ["After", "Before", "First", "Last"]);
  await choose(page, "Section", "Generators");
  await text(page, "No transactions match").waitFor();
});

test("the export has every row, also those that the device does not hold", async () => {
  for (let batch = 0; batch < 5; batch++) {
    await post(
      lead,
      Array.from({ length: 500 }, () => receive(item, 1, { jobRef: randomUUID() })),
    );
  }
  const { page } = await app.open(lead, { address: "/transactions" });
  const { rows } = await exportCsv(page);
  expect(rows.map((row) => Number(row[BALANCE]))).toEqual(Array.from({ length: 2501 }, (_, at) => 2550 - at));

  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Export .xlsx").click()]);
  const inWorkbook = utils.sheet_to_json(read(await fs.readFile(await download.path())).Sheets.Transactions);
  expect(inWorkbook.reduce((sum, { Change }) => sum + Change, 0)).toBe(inWorkbook[0]["On hand now"]);
});

test("offline, a queued issue shows once with a warning, and still once after it is sent", async () => {
  const { page, goOffline, goOnline } = await app.open(lead, { address: `/items/${item.id}` });
  await button(page, "Issue").waitFor();
  await goOffline();
  await button(page, "Issue").click();
  await page.getByRole("textbox", { name: /Issued to|Receiv/ }).fill("Queued");
  await page.getByRole("textbox", { name: /Quantity/ }).fill("2");
  await page.getByRole("button", { name: /^Confirm/ }).click();
  await button(page, "See all").click();
  await page.getByText(/which may be partial/).waitFor();
  await expectIssues(page, ["Queued"]);
  await screenshot(page, "transactions-offline");
  const offline = await exportCsv(page);
  expect(offline.name).toMatch(/-partial\.csv$/);
  expect(Object.values(offline.rows[0])).toContain("Not yet sent");

  await goOnline();
  await expect(page.getByText(/which may be partial/)).toBeGone();
  await expect(text(page, "Pending")).toBeGone();
  await expectIssues(page, ["Queued"]);
  expect((await exportCsv(page)).rows).toMatchObject([{ Quantity: "2", [BALANCE]: "48" }, { [BALANCE]: "50" }]);
});
