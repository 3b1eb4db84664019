import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import sharp from "sharp";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { comparable } from "#domain/text.js";
import { decodeBarcode } from "../mobile/src/platform/barcodeDecoder.js";
import { lookUp } from "../mobile/src/queries/lookup.js";
import { ROOT } from "../scripts/steps/run.js";
import { openPhone } from "../simulation/phone.js";
import { button, dialog, expectAccessible, field, heading, screenshot, setUpApp, text } from "./support/index.js";
import { pagesInPdf, printedBy } from "./support/printing.js";

const DOTS_PER_PIXEL = 300 / 96;
const LONG_NAME = `${"ADAPTER,STRAIGHT,TUBE TO BOSS WITH A VERY LONG NAME ".repeat(3)}LEFT`;
const MARKUP = "<b>BOLD</b> &amp; <img src=x>";

const app = setUpApp();

beforeAll(async () => {
  const wasm = createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm");
  prepareZXingModule({ overrides: { wasmBinary: await fs.readFile(wasm) } });
});

/** Each label's text and its code, as both the browser's and Android's decoder read it from 300 dpi in black and white. */
async function readSheets(printer, html, name) {
  const { page } = printer;
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true, path: path.join(ROOT, `e2e/screenshots/labels-${name}.pdf`) });
  expect(pagesInPdf(pdf)).toBe(await page.locator("section").count());
  const labels = await page.locator("article").evaluateAll((articles) =>
    articles.map((article) => ({
      box: article.getBoundingClientRect().toJSON(),
      lines: [...article.querySelectorAll("h2, p")].map(({ textContent }) => textContent.replaceAll("\u200b", "")),
      // Letters may reach a little past their line.
      isCut: [...article.querySelectorAll("div, h2")].some((part) => part.scrollHeight > part.clientHeight + 3),
    })),
  );
  const picture = await page.screenshot({
    fullPage: true,
    path: path.join(ROOT, `e2e/screenshots/labels-${name}.png`),
  });
  const { data, info } = await sharp(picture).threshold().raw().toBuffer({ resolveWithObject: true });
  for (const label of labels) {
    const [left, top, width, height] = ["x", "y", "width", "height"].map((side) =>
      Math.floor(label.box[side] * DOTS_PER_PIXEL),
    );
    const jpeg = await sharp(data, { raw: info }).extract({ left, top, width, height }).jpeg().toBuffer();
    label.code = decodeBarcode(jpeg);
    expect((await readBarcodes(jpeg, { formats: ["QRCode"] })).map((barcode) => barcode.text)).toEqual([label.code]);
  }
  expect(labels.filter(({ isCut }) => isCut)).toEqual([]);
  return labels;
}

async function viewOf(user) {
  const phone = openPhone({
    server: app.server.url,
    person: { ...user, member: { userId: user.id, orgId: user.org.id } },
  });
  await phone.syncOnce();
  return phone.view();
}

async function choose(page, name, option) {
  await page.getByRole("button", { name: new RegExp(`^${name}:`) }).click();
  await dialog(page).getByRole("radio", { name: option }).click();
}

test("every label printed offline scans to its own record, and to nothing in another organization", async () => {
  const [org, other] = [
    await app.api.createOrganization(),
    await app.api.createOrganization({ name: "Other test unit" }),
  ];
  // The first two differ only in their bins.
  const stock = [
    { nomenclature: "NUT,PLAIN,HEXAGON", niin: "5310-01-000-0001", location: "A-1", unitOfIssue: "HD" },
    { nomenclature: "NUT,PLAIN,HEXAGON", niin: "5310-01-000-0001", location: "A-2", unitOfIssue: "HD" },
    { nomenclature: LONG_NAME, partNumber: "M83248/1-012", location: "a-2" },
    { nomenclature: MARKUP, location: "FLAMMABLES LOCKER, SHELF 3" },
    { nomenclature: "MULTIMETER,DIGITAL", niin: "010000002", category: "serialized", location: "T-1" },
  ];
  const items = [];
  for (const fields of stock) items.push(await app.api.createItem(org, fields));
  for (const number of ["TEST-1", "TEST-2"]) await app.api.createSerial(org, items.at(-1), number);
  await app.api.call(org.admin, "POST", "/people", { clientId: randomUUID(), name: "SGT O’Example" });
  const [ours, theirs] = [await viewOf(org.admin), await viewOf(other.admin)];

  const device = await app.open(org.admin, { address: "/sheets" });
  const { page } = device;
  const printer = await app.open(null, { viewport: { width: 816, height: 1056 }, deviceScaleFactor: DOTS_PER_PIXEL });
  await printer.page.goto("about:blank");
  await button(page, /^Labels /).click();
  await device.goOffline();
  await button(page, "Print 5 labels").waitFor();
  await screenshot(page, "labels");
  await expectAccessible(page);

  const codes = [];
  async function print(kind, paper, describe) {
    await page.getByRole("radio", { name: kind }).click();
    await choose(page, "Paper", paper);
    const html = await printedBy(page, page.getByRole("button", { name: /^Print \d/ }));
    const labels = await readSheets(printer, html, `${kind}-${paper.replace(/\W+/g, "")}`);
    for (const { code, lines } of labels) {
      expect(lines.map(comparable)).toEqual(expect.arrayContaining(describe(lookUp(ours, code)).map(comparable)));
      expect(lookUp(theirs, code)).toMatchObject({ target: null, items: [], serials: [], label: { isOurs: false } });
      codes.push(code);
    }
    return labels.map(({ lines }) => lines);
  }

  function ofItem({ target }) {
    const { nomenclature, location, unitOfIssue } = ours.item(target.itemId);
    return [nomenclature, `Bin ${location} · ${unitOfIssue}`];
  }
  await choose(page, "First unused label", "Row 10, column 1");
  await text(page, "2 sheets").waitFor();
  for (const paper of ["Letter, 30", "Letter, 10", "A4", "Plain"])
    expect(await print("Items", paper, ofItem)).toHaveLength(5);
  const serials = await print("Serials", "Letter, 30", ({ target }) => [
    `S/N ${ours.serial(target.serialId).serialNumber}`,
  ]);
  expect(serials[1]).toEqual(["MULTIMETER,DIGITAL", "S/N TEST-2", "01-000-0002", "Bin T-1"]);
  const bins = await print("Bins", "Letter, 30", ({ bin }) => [bin.location]);
  expect(bins.map(([name]) => name.toUpperCase())).toEqual(["A-1", "A-2", "FLAMMABLES LOCKER, SHELF 3", "T-1"]);
  const people = await print("People", "Letter, 30", ({ person }) => [person.name]);
  expect(people).toEqual([["SGT O’Example", "Test Motor Pool"]]);

  await page.goto("/lookup");
  await field(page, "Search name, NIIN, serial or bin").fill(codes.at(-1));
  await text(page, "SGT O’Example").waitFor();
  await field(page, "Search name, NIIN, serial or bin").fill("");
  await field(page, "Search name, NIIN, serial or bin").pressSequentially(`${codes[0]}\n`);
  await heading(page, "NUT,PLAIN,HEXAGON").waitFor();
  const outsider = await app.open(other.admin, { address: "/lookup" });
  await field(outsider.page, "Search name, NIIN, serial or bin").fill(codes[0]);
  await outsider.page.getByText("printed by another organization").waitFor();
});
