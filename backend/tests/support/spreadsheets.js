import { utils, write } from "@e965/xlsx";
import { strToU8, unzipSync, zipSync } from "fflate";
import Papa from "papaparse";

export const csvOf = (rows, options) => Papa.unparse(rows, options);

/** A workbook of tabs, each given by name as rows, or as `{rows, merges?, isHidden?}`. A cell may be SheetJS's object. */
export function workbookOf(tabsByName, bookType = "xlsx") {
  const book = utils.book_new();
  for (const [name, tab] of Object.entries(tabsByName)) {
    const { rows = tab, merges = [], isHidden } = tab;
    const sheet = utils.aoa_to_sheet(rows, { dense: true });
    utils.book_append_sheet(book, { ...sheet, "!merges": merges.map(utils.decode_range) }, name);
    utils.book_set_sheet_visibility(book, name, isHidden ? 1 : 0);
  }
  return write(book, { type: "buffer", bookType, bookSST: bookType === "xlsx", compression: true });
}

/** A zipped workbook with the text of one part changed. */
export function withPart(workbook, name, change) {
  const parts = unzipSync(workbook);
  return Buffer.from(zipSync({ ...parts, [name]: strToU8(change(Buffer.from(parts[name]).toString())) }, { level: 1 }));
}

/** An .xlsx file whose rows are this XML. */
export const workbookOfXml = (rowsXml) =>
  withPart(workbookOf({ Stock: [["Item"]] }), "xl/worksheets/sheet1.xml", (xml) =>
    xml.replace(/(?<=<sheetData>).*(?=<\/sheetData>)/, rowsXml),
  );

/** Supertest's request to import a file as a person of `newUnit`. It commits unless the fields say otherwise. */
export const importAs = (person, sectionId, file, fields) =>
  person
    .post("/imports/items")
    .type("multipart/form-data")
    .field({ sectionId, category: "bench_stock", commit: "true", ...fields })
    .attach("file", Buffer.from(file), "list.csv");
