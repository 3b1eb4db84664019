export const XLSX_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

const WIDEST_COLUMN = 40;
const ROWS_THAT_SET_WIDTHS = 200;

/** Text is formatted as text, so that it is never a formula, and `00123` keeps its zeros also when it is edited. */
function cellOf(value) {
  if (value == null || value === "") return undefined;
  return typeof value === "number" ? { t: "n", v: value } : { t: "s", v: value, z: "@" };
}

function widthsOf(rows) {
  const sample = rows.slice(0, ROWS_THAT_SET_WIDTHS);
  const widest = (at) => Math.max(...sample.map((row) => String(row[at] ?? "").length));
  return rows[0].map((_, at) => ({ wch: Math.min(widest(at) + 2, WIDEST_COLUMN) }));
}

/** The bytes of an .xlsx file with one tab. The library is large, so it is loaded only here. */
export async function workbookOf(tabName, rows) {
  const { utils, write } = await import("@e965/xlsx");
  const sheet = utils.aoa_to_sheet(
    rows.map((row) => row.map(cellOf)),
    { dense: true },
  );
  sheet["!cols"] = widthsOf(rows);
  return new Uint8Array(write(utils.book_new(sheet, tabName), { type: "array", bookSST: true, compression: true }));
}
