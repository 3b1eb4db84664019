import fs from "node:fs/promises";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { marked } from "marked";
import { launchBrowser } from "../../e2e/support/device.js";
import { pagesInPdf } from "../../e2e/support/printing.js";
import { ROOT } from "../steps/run.js";

const DOCS = path.join(ROOT, "docs");
const STYLE = `
  @page { margin: 0.5in }
  body { font: 10.5pt/1.3 Arial, "Liberation Sans", sans-serif; margin: 0 }
  h1 { font-size: 17pt; margin: 0 }
  h2 { font-size: 12pt; margin: 7pt 0 2pt; color: #5b21b6 }
  p, ol, ul { margin: 3pt 0 }
  img { width: 100% }`;

/** Prints docs/using.md, down to its first rule, as docs/mechanics.pdf. Fails unless that fits one sheet. */
export async function printMechanicsSheet() {
  const [sheet] = (await fs.readFile(path.join(DOCS, "using.md"), "utf8")).split("\n---\n");
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage();
    // The page's own address is what lets it load the pictures.
    await page.goto(pathToFileURL(`${DOCS}/`).href);
    await page.setContent(`<title>Benchstock for mechanics</title><style>${STYLE}</style>${marked.parse(sheet)}`);
    const [letter, a4] = [await page.pdf({ format: "Letter" }), await page.pdf({ format: "A4" })];
    if (pagesInPdf(letter) > 1 || pagesInPdf(a4) > 1) throw new Error("The mechanics' page no longer fits one sheet.");
    await fs.writeFile(path.join(DOCS, "mechanics.pdf"), letter);
    console.log("Wrote docs/mechanics.pdf, which fits one sheet of Letter or A4.");
  } finally {
    await browser.close();
  }
}
