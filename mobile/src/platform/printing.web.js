const FRAME_ID = "sheet-to-print";

/** The browser's print dialog saves a PDF itself. */
export const canSharePdf = false;
export const sharePdf = undefined;
/** Safari, which is under every browser on iOS, may print with margins of its own whatever the page asks for. */
export const mayAddMargins = !!navigator.vendor?.startsWith("Apple");

/** Prints from a frame, since expo-print would print the app's own page. No script can run in the frame. */
export async function printHtml(html) {
  // A frame stays until the next print, because a phone's browser draws it after print() and "afterprint".
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement("iframe"), { srcdoc: html, tabIndex: -1, ariaHidden: "true" });
  frame.id = FRAME_ID;
  frame.sandbox = "allow-same-origin allow-modals";
  frame.style = "position: fixed; width: 0; height: 0; border: 0";
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.print();
}
