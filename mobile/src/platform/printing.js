import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

// In points. iOS takes them from here, and Android from the page's own style.
const margins = { top: 36, right: 36, bottom: 36, left: 36 };

export const canSharePdf = true;

export async function printHtml(html) {
  try {
    await printAsync({ html, margins });
  } catch (error) {
    // iOS reports a closed print dialog as an error.
    if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
  }
}

export async function sharePdf(html) {
  const { uri } = await printToFileAsync({ html, margins });
  await shareAsync(uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}
