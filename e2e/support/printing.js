/** Presses a button that prints, and gives the document. A headless browser has no print dialog, so this takes its place. */
export async function printedBy(page, printButton) {
  const sent = page.evaluate(async () => {
    const { target } = await new Promise((resolve) => document.addEventListener("load", resolve, true));
    await new Promise((resolve) => (target.contentWindow.print = resolve));
    target.contentWindow.dispatchEvent(new Event("afterprint"));
    return target.srcdoc;
  });
  await printButton.click();
  return sent;
}

export const pagesInPdf = (pdf) => pdf.toString("latin1").match(/\/Type \/Page\b/g).length;
