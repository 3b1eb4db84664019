import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { workbookOf, XLSX_TYPE } from "./workbook";

/** Hands a CSV file to the share sheet. `parts` yields its text piece by piece, so a long one is never held whole. */
export async function saveCsv(name, parts) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  for await (const part of parts) file.write(part, { append: true });
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}

/** Hands rows to the share sheet as an .xlsx file. */
export async function saveXlsx(name, tabName, rows) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(await workbookOf(tabName, rows));
  await shareAsync(file.uri, { mimeType: XLSX_TYPE, UTI: "org.openxmlformats.spreadsheetml.sheet" });
}

/** Hands a file that `photoFolder.js` opened to the share sheet. */
export async function saveJpeg(name, { uri }) {
  const copy = new File(Paths.cache, name);
  await new File(uri).copy(copy, { overwrite: true });
  await shareAsync(copy.uri, { mimeType: "image/jpeg", UTI: "public.jpeg" });
}
