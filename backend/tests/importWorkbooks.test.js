import { backendForFile } from "./support/backend.js";
import { importerForEachTest } from "./support/importing.js";
import { withPart, workbookOf } from "./support/spreadsheets.js";

const { importing, stock } = importerForEachTest(backendForFile());

const listOf = (name) => [
  ["Item", "Qty"],
  [name, 1],
];

/** SheetJS writes no hidden tab into an .ods file, so its first tab is given a hidden style here. */
const hideFirstTab = (xml) =>
  xml
    .replace(/(<table:table [^>]*style-name=")\w+/, "$1unseen")
    .replace(
      "</office:automatic-styles>",
      '<style:style style:name="unseen" style:family="table"><style:table-properties table:display="false"/></style:style>$&',
    );

describe.each(["xlsx", "biff8", "ods"])("a workbook saved as %s", (type) => {
  test("offers its visible tabs, and says which it did not read", async () => {
    const tabs = {
      Old: { rows: listOf("OLD"), isHidden: true },
      Cover: [["Test"]],
      Bench: listOf("NUT"),
      Tools: listOf("AWL"),
    };
    const file =
      type === "ods" ? withPart(workbookOf(tabs, type), "content.xml", hideFirstTab) : workbookOf(tabs, type);
    const answer = await importing(file);
    expect(answer).toMatchObject({ sheet: "Bench", sheets: ["Cover", "Bench", "Tools"] });
    expect(answer.warnings.map(({ message }) => message).join()).toMatch(/hidden tab “Old”.*“Cover”.*“Tools”/);
    await expect(importing(file, { sheet: "Old" })).rejects.toMatchObject({ status: 422 });
    await importing(file, { sheet: "Tools" });
    expect(await stock()).toMatchObject([{ nomenclature: "AWL" }, { nomenclature: "NUT" }]);
  });

  test("gives codes as they are shown, and quantities as they are", async () => {
    const shown = (v, z, w) => ({ t: "n", v, z, w });
    const rows = [
      ["NSN", "Part number", "Item", "Qty", "Bin"],
      [5120012345678, shown(42, "000000", "000042"), "CLÉ", shown(2.5, "0", "3"), shown(1.1, "0.00", "1.10")],
    ];
    await importing(workbookOf({ Stock: rows }, type));
    expect(await stock()).toMatchObject([
      { niin: "012345678", partNumber: "000042", nomenclature: "CLÉ", quantity: 2.5, location: "1.10" },
    ]);
  });

  test("gives a merged name or bin to each row, and counts a merged quantity once", async () => {
    const rows = [
      ["Item", "Qty", "Serial", "Notes", "Bin"],
      ["METER", 2, "S1", null, "A"],
      [null, null, "S2"],
      ["NUT", 5, null, "one"],
      [null, null, null, "two"],
    ];
    const merges = ["A2:A3", "B2:B3", "A4:A5", "B4:B5", "E2:E5"];
    expect(await importing(workbookOf({ Stock: { rows, merges } }, type))).toMatchObject({ problems: [] });
    expect(await stock()).toMatchObject([
      { nomenclature: "METER", quantity: 2, location: "A" },
      { nomenclature: "NUT", quantity: 5, location: "A", notes: "one\ntwo" },
    ]);
  });
});

test("a web page that a reporting system calls .xls is read, with its text as text", async () => {
  await importing(
    "<html><table><tr><td>Item</td><td>P/N</td><td>Qty</td></tr><tr><td>CLÉ</td><td>007</td><td>3</td></tr></table></html>",
  );
  expect(await stock()).toMatchObject([{ nomenclature: "CLÉ", partNumber: "007", quantity: 3 }]);
});

test("a month that a workbook stores as its first day means its last", async () => {
  const rows = [
    ["Item", "Qty", "Expires"],
    ["OIL", 1, { t: "n", v: 47058, z: "mmm-yy" }],
  ];
  expect((await importing(workbookOf({ Stock: rows }))).preview).toMatchObject([{ dueOn: "2028-11-30" }]);
});

test("a workbook that spells out to far more than it holds is refused before that", async () => {
  const spaces = (xml) => xml.replace(">NUT<", '>A<text:s text:c="250000000"/>B<');
  const files = [
    withPart(workbookOf({ Stock: listOf("NUT") }, "ods"), "content.xml", spaces),
    spaces(String(workbookOf({ Stock: listOf("NUT") }, "fods"))),
    workbookOf({ Stock: [["Item"], ...Array(2000).fill(["N".repeat(30_000)])] }),
  ];
  for (const file of files) await expect(importing(file)).rejects.toMatchObject({ status: 413 });
});
