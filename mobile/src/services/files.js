import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Hands a CSV file to the share sheet. `parts` yields its text piece by piece, so a long one is never held whole. */
export async function saveCsv(name, parts) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  for await (const part of parts) file.write(part, { append: true });
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}
