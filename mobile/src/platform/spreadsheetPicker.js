import { getDocumentAsync } from "expo-document-picker";

/** Resolves to `{name, size, file}`, where `file` is what a FormData takes, or to null if nothing was chosen. */
export async function pickSpreadsheet() {
  // Every type is offered, because systems disagree on the type of a CSV file. The server judges by its content.
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.length) return null;
  const { name, size, uri, file } = assets[0];
  return { name, size, file: file ?? { uri, name, type: "application/octet-stream" } };
}
