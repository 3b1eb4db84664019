import { strToU8, zipSync } from "fflate";
import Papa from "papaparse";

export const csvOf = (rows, options) => Papa.unparse(rows, options);

const SCHEMAS = "http://schemas.openxmlformats.org";
const escaped = (text) => text.replace(/[&<]/g, (mark) => `&#${mark.charCodeAt(0)};`);

function cellXml(value, column, row) {
  const address = String.fromCharCode(65 + column) + row;
  if (typeof value === "number") return `<c r="${address}"><v>${value}</v></c>`;
  return value ? `<c r="${address}" t="inlineStr"><is><t>${escaped(value)}</t></is></c>` : "";
}

export const sheetXml = (rowsXml) =>
  `<worksheet xmlns="${SCHEMAS}/spreadsheetml/2006/main"><sheetData>${rowsXml}</sheetData></worksheet>`;

const rowXml = (cells, at) =>
  `<row r="${at + 1}">${cells.map((value, column) => cellXml(value, column, at + 1)).join("")}</row>`;

/** An .xlsx file of sheets, each given by name as rows of up to 26 cells, or as its XML. */
export function workbookOf(sheetsByName) {
  const sheets = Object.entries(sheetsByName);
  const each = (write) => sheets.map(([name], at) => write(at + 1, name)).join("");
  const type = `${SCHEMAS}/officeDocument/2006/relationships`;
  const listed = each((id, name) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`);
  const linked = each(
    (id) => `<Relationship Id="rId${id}" Type="${type}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
  );
  const files = {
    "xl/workbook.xml": `<workbook xmlns:r="${type}"><sheets>${listed}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${linked}</Relationships>`,
  };
  sheets.forEach(([, rows], at) => {
    files[`xl/worksheets/sheet${at + 1}.xml`] = Array.isArray(rows) ? sheetXml(rows.map(rowXml).join("")) : rows;
  });
  const entries = Object.entries(files).map(([name, xml]) => [name, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1 }));
}

/** Supertest's request to import a file as a person of `newUnit`. It commits unless the fields say otherwise. */
export const importAs = (person, sectionId, file, fields) =>
  person
    .post("/imports/items")
    .type("multipart/form-data")
    .field({ sectionId, category: "bench_stock", commit: "true", ...fields })
    .attach("file", Buffer.from(file), "list.csv");
