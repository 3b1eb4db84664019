import { readFileSync } from "node:fs";
import Papa from "papaparse";
import { backendForFile } from "./support/backend.js";
import { issue } from "./support/changes.js";
import { exportedRowsOf, importerForEachTest, lines } from "./support/importing.js";

const importer = importerForEachTest(backendForFile());
const { importing, stock } = importer;

const SHEET = readFileSync(new URL("sheets/lots.csv", import.meta.url), "utf8");
const NOTHING = { itemCount: 0, changed: [], possiblySame: [] };
const AS_IMPORTED = "36: 12 L2301 1999-04-15, 24 L2611 2028-11-30";

/** An item by its place in the list, such as "36: 12 L2301 1999-04-15". */
async function lotsOf(at = 0) {
  const { quantity, lots } = await importer.unit.readItem((await stock())[at]);
  return `${quantity}: ${lots.map((each) => `${each.quantity} ${each.lot} ${each.dueOn}`).join(", ")}`;
}
const issueOil = async (quantity) => importer.unit.lead.post("/transactions", issue((await stock())[0], quantity));

test("rows with lots are one item, and the same list changes nothing after an issue", async () => {
  expect(await importing(SHEET)).toMatchObject({ problems: [], itemCount: 2, totalQuantity: 39 });
  expect([await lotsOf(0), await lotsOf(1)]).toEqual([AS_IMPORTED, "3: 3 B77 2027-09-30"]);
  expect(await stock()).toMatchObject([{ dueOn: null }, { dueOn: null }]);
  await issueOil(1);
  const [header, ...rows] = SHEET.trim().split(/\r?\n/);
  expect(await importing(lines(header, ...rows.toReversed()))).toMatchObject(NOTHING);
});

test("a list divides the stock of an item that is there", async () => {
  await importing(lines("NSN,Nomenclature,UI,Qty,Bin", '9150-01-234-0007,"OIL,ENGINE",QT,36,POL-2'));
  const { changed } = await importing(SHEET);
  expect(changed[0].changes).toMatchObject([{ from: "", to: "12 of L2301 (1999-04-15), 24 of L2611 (2028-11-30)" }]);
  expect(await lotsOf()).toBe(AS_IMPORTED);
});

test("a list's lots follow its count, and stay as they are while its quantity is not taken", async () => {
  await importing(SHEET);
  const later = SHEET.replace("12,POL-2,L2301,4/15/99", "5,POL-2,L2900,2031-01-31");
  const { warnings } = await importing(later);
  expect(warnings.map(({ message }) => message).join()).toMatch(/lots' quantities are not used/);
  expect(await lotsOf()).toBe(AS_IMPORTED);
  await importing(later, { answers: { counts: "count" } });
  expect(await lotsOf()).toBe("29: 24 L2611 2028-11-30, 5 L2900 2031-01-31");
});

test("a lot with two dates takes the earlier, and a tool keeps its own date and has no lot", async () => {
  const rows = ["OIL,POL,1,A,2031-01-31", "OIL,POL,2,a,2030-01-31", "OIL,POL,4,,", "WRENCH,Tool,1,T,2029-01-31"];
  const { warnings } = await importing(lines("Item,Category,Qty,Batch,Expires", ...rows));
  expect(warnings.filter(({ row }) => row === 3)).toMatchObject([{ message: expect.stringMatching(/two dates/) }]);
  expect([await lotsOf(0), await lotsOf(1)]).toEqual(["7: 3 A 2030-01-31", "1: "]);
  expect((await stock())[1].dueOn).toBe("2029-01-31");
});

describe("an export", () => {
  async function exported() {
    await importing(SHEET);
    const rows = await exportedRowsOf(importer.unit);
    return (lot, cells) => Papa.unparse(rows.map((row) => (row.Lot === lot ? { ...row, ...cells } : row)));
  }

  test("brings back no lot that has been issued since", async () => {
    const edited = await exported();
    await issueOil(24);
    expect(await importing(edited())).toMatchObject(NOTHING);
  });

  test("changes a lot's date, and a bin that was edited in any one of an item's rows", async () => {
    const edited = await exported();
    expect(await importing(edited("L2611", { "Lot due date": "2030-06-30", Bin: "POL-9" }))).toMatchObject({
      itemCount: 0,
    });
    expect([await lotsOf(), (await stock())[0].location]).toEqual([AS_IMPORTED.replace("2028-11", "2030-06"), "POL-9"]);
  });

  test("asks before it overwrites lots that have moved since", async () => {
    const edited = await exported();
    await issueOil(4);
    const file = edited("L2301", { "Lot due date": "2030-06-30" });
    expect((await importing(file)).changed[0].changes).toMatchObject([{ isConflict: true, answer: "app" }]);
    await importing(file, { answers: { conflicts: "file" } });
    expect(await lotsOf()).toBe("32: 20 L2611 2028-11-30, 12 L2301 2030-06-30");
  });
});
