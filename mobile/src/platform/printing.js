import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

const marginsOf = (margin) => ({ top: margin, right: margin, bottom: margin, left: margin });

/**
 * In points. iOS takes margins from here, and Android from the page's own style. A `page` of `{width, height}` is
 * printed from edge to edge, as a sheet of labels is.
 */
const layoutOf = (page) => ({ ...page, margins: marginsOf(page ? 0 : 36) });

export const canSharePdf = true;
export const mayAddMargins = false;

export async function printHtml(html, page) {
  try {
    await printAsync({ html, ...layoutOf(page) });
  } catch (error) {
    // iOS reports a closed print dialog as an error.
    if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
  }
}

export async function sharePdf(html, page) {
  const { uri } = await printToFileAsync({ html, ...layoutOf(page) });
  await shareAsync(uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}
