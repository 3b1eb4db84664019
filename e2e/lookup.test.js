import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { endOfJob, madeUpRecords, placeCatalog, plainCsv } from "../backend/tests/support/catalog.js";
import { button, expectAccessible, field, screenshot, setUpApp, text } from "./support/index.js";
import { photoOfLabel } from "./support/labels.js";

const cameraFolder = fs.mkdtempSync(path.join(os.tmpdir(), "benchstock-camera-"));
const cameraFile = path.join(cameraFolder, "view.mjpeg");
const FAKE_CAMERA = ["--use-fake-device-for-media-stream", `--use-file-for-fake-video-capture=${cameraFile}`];
const app = setUpApp({ ownServer: true, browserArgs: [...FAKE_CAMERA, "--use-fake-ui-for-media-stream"] });
const FIELD = "Search name, NIIN, serial or bin";
const pointCameraAt = async (...label) => fs.writeFileSync(cameraFile, await photoOfLabel(...label));
let org, wrench, meter, serial;

beforeAll(async () => {
  await pointCameraAt("code39", "0");
  org = await app.api.createOrganization();
  wrench = await app.api.createItem(org, { nomenclature: "WRENCH,TORQUE", niin: "019990001", quantity: 4 });
  meter = await app.api.createItem(org, { nomenclature: "MULTIMETER,DIGITAL", category: "serialized" });
  serial = await app.api.createSerial(org, meter, "4471-B");
  await placeCatalog(app.server, { "test.csv": plainCsv(madeUpRecords(100)) });
  const { id } = await app.api.call(org.admin, "POST", "/niin/sync");
  await endOfJob(() => app.api.call(org.admin, "GET", `/niin/sync/${id}`));
});
afterAll(() => fs.rmSync(cameraFolder, { recursive: true }));

async function openLookup(user, options) {
  const device = await app.open(user, { address: "/lookup", ...options });
  await field(device.page, FIELD).fill("multimeter");
  await text(device.page, "MULTIMETER,DIGITAL").waitFor();
  await field(device.page, FIELD).fill("");
  return device;
}

/** Types as a handheld scanner does, into whatever has the focus. */
async function scan(page, payload) {
  const keys = { "\x1d": "Control+]", "\x1e": "Control+6", "\x04": "Control+d" };
  for (const character of payload) await page.keyboard.press(keys[character] ?? character);
  await page.keyboard.press("Enter");
}

test("a handheld scanner leads to the item, the serial, or a new item from the catalog", async () => {
  const { page } = await openLookup(org.admin);
  await scan(page, "5120019990001");
  await page.waitForURL(`**/items/${wrench.id}`);
  await button(page, "Back").click();
  await field(page, FIELD).waitFor();
  await scan(page, "[)>\x1e12\x1dCAG 1TEST\x1dSER 4471-b\x1e\x04");
  await page.waitForURL(`**/items/${meter.id}?serialId=${serial.id}`);
  await button(page, "Back").click();
  await field(page, FIELD).waitFor();

  await scan(page, "[)>0617V1TESTS4471-B");
  await page.getByText(/left out this label's field separators/).waitFor();
  await scan(page, "5120018880001");
  await button(page, "Add an item with this NIIN").waitFor();
  await scan(page, "[)>\x1e06\x1dN9150012000000\x1d7Q4CN\x1e\x04");
  await page.getByRole("button", { name: "WRENCH,TORQUE TEST 0," }).click();
  expect(await field(page, "Nomenclature").inputValue()).toBe("WRENCH,TORQUE TEST 0");
  expect(await field(page, "Unit of issue").inputValue()).toBe("HD");
});

test.each(["light", "dark"])("in the %s theme, words find items and catalog records", async (theme) => {
  const person = theme === "light" ? org.admin : await app.api.addMember(org, { role: "viewer" });
  const { page } = await openLookup(person, { theme });
  await expectAccessible(page);
  await screenshot(page, `lookup-empty-${theme}`);
  await field(page, FIELD).fill("torque wrench");
  await text(page, "WRENCH,TORQUE").waitFor();
  await text(page, "WRENCH,TORQUE TEST 35").waitFor();
  expect(await page.getByRole("button", { name: "TEST 35" }).count()).toBe(theme === "light" ? 1 : 0);
  await expectAccessible(page);
  await screenshot(page, `lookup-${theme}`);
});

test("offline, the camera reads each kind of label, with a decoder that the page loads only then", async () => {
  const { page, goOffline } = await openLookup(org.admin);
  const loaded = await page.evaluate(() => performance.getEntriesByType("resource").map(({ name }) => name));
  expect(loaded.filter((name) => /\.wasm|\/js\//.test(name))).toHaveLength(1);
  await goOffline();
  for (const [symbology, payload, item] of [
    ["code39", "5120019990001", wrench],
    ["datamatrix", "[)>\x1e06\x1d18S1TEST4471-B\x1e\x04", meter],
    ["pdf417", "[)>\x1e06\x1d12SW11TST61230002\x1dN5120019990001\x1e\x04", wrench],
  ]) {
    await pointCameraAt(symbology, payload);
    await page.goto("/lookup");
    await button(page, "Scan with the camera").click();
    await page.waitForURL(new RegExp(`/items/${item.id}`));
  }
  await pointCameraAt("azteccode", "not ours");
  await page.goto("/lookup");
  await button(page, "Scan with the camera").click();
  await page.waitForFunction(() => document.querySelector("video")?.currentTime > 0);
  await expectAccessible(page);
  await screenshot(page, "lookup-camera");
});

test("a refused camera is explained", async () => {
  const browserArgs = [...FAKE_CAMERA, "--use-fake-ui-for-media-stream=deny"];
  const { page } = await openLookup(org.admin, { persistent: true, browserArgs });
  await button(page, "Scan with the camera").click();
  await expect(page.getByText(/or type the number/)).toBeShown();
});
