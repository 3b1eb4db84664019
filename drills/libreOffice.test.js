import fs from "node:fs/promises";
import path from "node:path";
import { inventoryCsv, inventoryRows } from "#domain/inventoryCsv.js";
import { stockAwkwardItems } from "../backend/tests/support/awkwardStock.js";
import { backendForFile } from "../backend/tests/support/backend.js";
import { exportableStockOf } from "../backend/tests/support/importing.js";
import * as sheets from "../backend/tests/support/spreadsheets.js";
import { newUnit } from "../backend/tests/support/unit.js";
import { workbookOf } from "../mobile/src/platform/workbook.js";
import { installFromDebian, onPath } from "../scripts/steps/run.js";
import { exec, scratchFolder } from "./support/programs.js";

// Commas, quotation marks and UTF-8. On opening, numbers and dates are looked for everywhere, as Excel does.
const OPEN_CSV = "--infilter=CSV:44,34,76,1,,1033,false,true";
const FILTERS = { csv: "csv:Text - txt - csv (StarCalc):44,34,76", xlsx: "xlsx", xls: "xls", ods: "ods" };

const backend = backendForFile();
let unit, stock, folder;

beforeAll(async () => {
  if (!onPath("soffice")) installFromDebian("libreoffice-calc-nogui");
  [unit, folder] = [await newUnit(backend), await scratchFolder()];
  await stockAwkwardItems(backend, unit, 300);
  stock = await exportableStockOf(unit);
});

/** Opens a file in LibreOffice, saves it in a format, and previews the import of that. */
async function previewSaved(name, content, format) {
  const [source, saved] = [path.join(folder, name), await scratchFolder()];
  await fs.writeFile(source, content);
  const options = [
    `-env:UserInstallation=file://${folder}/profile`,
    "--headless",
    ...(/csv$/.test(name) ? [OPEN_CSV] : []),
  ];
  await exec("soffice", [...options, "--convert-to", FILTERS[format], "--outdir", saved, source]);
  const file = await fs.readFile(path.join(saved, `${path.parse(name).name}.${format}`));
  return (await sheets.importAs(unit.lead, unit.sections.a.id, file, { commit: "false" }).expect(200)).body;
}

describe.each(Object.keys(FILTERS))("saved by LibreOffice as %s", (format) => {
  const expectNoChange = ({ problems, ...answer }) => {
    expect(problems.filter(({ code }) => code !== "already_there")).toEqual([]);
    expect(answer).toMatchObject({ changed: [], preview: [], warnings: [], sameCount: stock.items.length });
  };

  test("the CSV export imports back with no change", async () => {
    expectNoChange(await previewSaved("export.csv", [...inventoryCsv(stock)].join(""), format));
  });

  test("the .xlsx export imports back with no change", async () => {
    expectNoChange(await previewSaved("export.xlsx", await workbookOf("Inventory", inventoryRows(stock)), format));
  });
});

test.each(["xlsx", "xls", "ods"])("a list that LibreOffice saved as %s is read as it is shown", async (format) => {
  const rows = [
    ["Item", "P/N", "Qty", "Cal due", "Bin"],
    ["CLÉ", { t: "n", v: 42, z: "000000" }, 2.5, { t: "n", v: 46450, z: "m/d/yy" }, "A"],
    ["AWL", 5120012345678, 1000],
  ];
  const file = sheets.workbookOf({ Stock: { rows, merges: ["E2:E3"] }, Old: { rows, isHidden: true } });
  expect(await previewSaved("list.xlsx", file, format)).toMatchObject({
    sheets: ["Stock"],
    preview: [
      { nomenclature: "CLÉ", partNumber: "000042", quantity: 2.5, dueOn: "2027-03-04" },
      { partNumber: "5120012345678", quantity: 1000, location: "A" },
    ],
  });
});
