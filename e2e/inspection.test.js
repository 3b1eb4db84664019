import fs from "node:fs/promises";
import path from "node:path";
import { csvOf, withPart, workbookOf } from "../backend/tests/support/spreadsheets.js";
import { ROOT } from "../scripts/steps/run.js";
import {
  button,
  dialog,
  eventually,
  expectAccessibleInBothThemes,
  field,
  fill,
  openFromMenu,
  setUpApp,
  text,
} from "./support/index.js";
import { pagesInPdf, printedBy } from "./support/printing.js";

const app = setUpApp();
let org, lead;

beforeEach(async () => {
  org = await app.api.createOrganization();
  lead = await app.api.addMember(org, { role: "lead" });
});

const MARKUP = "<b>BOLD</b> &amp; <img src=x>";
const LIST = [
  ["NSN", "Item Name", "Quantity", "UI", "Bin", "Min", "Category", "Serial", "Price"],
  ["5120-01-000-0001", "WRENCH,TORQUE", 3, "Each", "T-1", "", "Tool", "", "$9.00"],
  ["6625-01-000-0002", "MULTIMETER,DIGITAL", 2, "Each", "T-2", "", "", "S1, S2", ""],
  ["5.31E+12", "NUT,PLAIN", 40, "Each", "A-1", "", "", "", ""],
  ["", MARKUP, 2, "Box", "A-2", 5, "", "", ""],
  ...Array.from({ length: 90 }, (_, at) => [
    `TEST-${"W".repeat(at % 40)}`,
    `PART ${at} ${"WIDE,WORDS AND MORE ".repeat(at % 9)}`,
    at,
    "EA",
    `B-${at}`,
  ]),
];

async function chooseFile(page, name, content) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /^Choose (a|another) file$/ }).click();
  await (await chooser).setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(content) });
}

async function downloadOf(page, name) {
  const [download] = await Promise.all([page.waitForEvent("download"), page.getByRole("button", { name }).click()]);
  return fs.readFile(await download.path());
}

/** Prints a sheet, and checks that paper of either size breaks its pages where they are numbered. Gives its text. */
async function print({ page, context }, title) {
  const html = await printedBy(page, button(page, `Print: ${title}`));
  const paper = await context.newPage();
  await paper.setContent(html);
  // A phone draws the frame after it has said that it printed.
  expect(await page.locator("iframe").count()).toBe(1);
  const content = await paper.locator("body").innerText();
  for (const format of ["A4", "Letter"]) {
    const pdf = await paper.pdf({ format, path: path.join(ROOT, "e2e/screenshots", `${title}.pdf`) });
    const pages = pagesInPdf(pdf);
    expect(content).toContain(`Page ${pages} of ${pages}`);
    expect(content.match(/Signature/g)).toHaveLength(pages);
  }
  await paper.close();
  expect(content).toMatch(/Unit: Test Motor Pool \(TEST01\) · Section: Main\s+Date: .+ · Last synced: /);
  return content;
}

test("a lead imports a list, lends a tool with no signal, prints each sheet, and takes the tool back", async () => {
  const device = await app.open(lead);
  const { page } = device;
  await openFromMenu(page, "Import");
  await text(page, "Import a spreadsheet").waitFor();
  await expectAccessibleInBothThemes(page, "import-start");
  await chooseFile(page, "list.csv", csvOf(LIST));
  await text(page, "Row 4 · NSN").scrollIntoViewIfNeeded();
  await expectAccessibleInBothThemes(page, "import-preview");
  await button(page, "Import 93 items").click();
  await text(page, "Imported into Main").waitFor();
  await expectAccessibleInBothThemes(page, "import-done");

  await button(page, "Open the inventory").click();
  await page.getByRole("textbox").filter({ visible: true }).fill("wrench");
  await button(page, "Issue WRENCH,TORQUE").waitFor();
  await device.goOffline();
  await button(page, "Issue WRENCH,TORQUE").click();
  await fill(page, { Quantity: "2", "Issued to": "Test mechanic", "Work order / job": "WO-7" });
  await button(page, "Confirm issue").click();
  await text(page, "1 EA").waitFor();
  await button(page, "Back").click();

  await openFromMenu(page, "Inspection sheets");
  await button(page, "Print: Serial register").waitFor();
  await expectAccessibleInBothThemes(page, "sheets");
  const inventory = await print(device, "Inventory by bin");
  expect(inventory.replace(/\s+/g, " ")).toContain(MARKUP);
  expect(inventory).toContain(`Ledger seal: ${(await app.api.call(lead, "GET", "/seal")).seal}`);
  expect(inventory).toMatch(/B-9\t[^]*B-10\t[^]*T-1\t\* WRENCH,TORQUE\t5120-01-000-0001\tEA\t1\t2\t/);
  expect(inventory).toMatch(/Unsent changes on this device: 1[^]*Unsent, in\sthe figures\tWRENCH,TORQUE/);
  expect(await print(device, "Signed-out list")).toMatch(/Test mechanic\t\* WRENCH,TORQUE[^\t]*\t2 EA\tWO-7/);
  expect(await print(device, "Serial register")).toMatch(/\tS1\tOn hand[^]*\tS2\tOn hand/);
  expect(await print(device, "Low-stock list")).toMatch(/1 item[^]*\tBX\t2\t5\t\t8/);

  await openFromMenu(page, "Signed out");
  await button(page, "Test mechanic").waitFor();
  await expectAccessibleInBothThemes(page, "signed-out");
  await page.getByRole("button", { name: /^Turn in · WRENCH,TORQUE/ }).click();
  expect(await field(page, "Turned in by").inputValue()).toBe("Test mechanic");
  await button(page, "Confirm turn-in").click();
  await text(page, "Nothing is signed out").waitFor();
  await device.goOnline();
  await eventually(async () => {
    const { transactions } = await app.api.call(lead, "GET", "/transactions?type=turn_in");
    expect(transactions).toMatchObject([{ quantity: 2, balance: 3, jobRef: "WO-7" }]);
  });
});

test("a workbook's tab and columns are chosen by hand, and its edited export updates the items", async () => {
  const { page } = await app.open(lead, { address: "/import" });
  const rows = [["Thing", "Got"], ...Array.from({ length: 12 }, (_, at) => [`BOLT ${at + 1}`, 4]), ["NUT", "some"]];
  await chooseFile(page, "list.xlsx", workbookOf({ Cover: [["Test list"]], Stock: rows }));
  async function choose(name, option) {
    await button(page, name).click();
    await dialog(page).getByRole("radio", { name: option, exact: true }).click();
  }
  await choose("Tab: Cover", "Stock");
  await button(page, "Change").click();
  await choose("Thing: Leave out", "Nomenclature");
  await choose("Got: Leave out", "Quantity");
  await choose("Unit where none is given: EA, each", "BX, box");
  await button(page, "Next page").click();
  await text(page, "BOLT 12").waitFor();
  await expectAccessibleInBothThemes(page, "import-columns");
  expect(String(await downloadOf(page, "Save the rows to correct"))).toMatch(/14,.*not a number.*,NUT,some/);
  await button(page, "Import 12 items").click();
  await button(page, "Open the inventory").click();
  await button(page, "Issue BOLT 1").waitFor();
  await button(page, "Back").click();

  await openFromMenu(page, "Inspection sheets");
  const exported = await downloadOf(page, /^Export .xlsx/);
  const edit = (part, from, to) => (file) => withPart(file, part, (xml) => xml.replace(from, to));
  const renamed = edit("xl/sharedStrings.xml", ">BOLT 1<", ">HEX BOLT<")(exported);
  await page.goto("/import");
  await chooseFile(
    page,
    "inventory-main.xlsx",
    edit("xl/worksheets/sheet1.xml", /(?<=r="F2"[^>]*><v>)4/, "9")(renamed),
  );
  await choose("Where the quantity differs: Keep the recorded quantity", "Record the file's as a count");
  await text(page, "12 rows read · 0 new items · 1 changed · 1 counted · 11 the same").waitFor();
  await text(page, "Nomenclature: BOLT 1 → HEX BOLT").scrollIntoViewIfNeeded();
  await expectAccessibleInBothThemes(page, "import-changes");
  await button(page, "Update 1 item").click();
  await text(page, "Imported into Main").waitFor();
  const { items } = await app.api.call(lead, "GET", "/items?q=hex");
  expect(items).toMatchObject([{ quantity: 9, unitOfIssue: "BX" }]);
});
