import { Readable } from "node:stream";
import { gzipSync } from "node:zlib";
import { v7 as uuid } from "uuid";
import { MAX_IMPORT_ROWS } from "#domain/importing.js";
import { MAX_PHOTO_BYTES } from "#domain/photos.js";
import { change } from "../backend/tests/support/changes.js";
import { jpeg } from "../backend/tests/support/images.js";
import { AGREES, installationsPerTest, succeeded } from "../backend/tests/support/installation.js";
import { csvOf, importAs, workbookOfXml } from "../backend/tests/support/spreadsheets.js";
import { peakMemoryOf } from "./support/memory.js";
import { say } from "./support/programs.js";

const CAP_MB = 512;
// The heap that Node gives itself under that cap.
const NODE_OPTIONS = "--max-old-space-size=256";
const MB = 2 ** 20;
const AT_ONCE = 100;

const start = installationsPerTest();

/** The different statuses that some calls get when made at once. One that is told to wait tries again. */
async function statusesOf(count, call) {
  const untilTaken = async (at) => {
    const { status } = await call(at);
    if (status !== 503) return status;
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return untilTaken(at);
  };
  return [...new Set(await Promise.all(Array.from({ length: count }, (_, at) => untilTaken(at))))].sort();
}

const rawPost =
  (server, { token }, route) =>
  async (body, headers) => {
    const options = { method: "POST", duplex: "half", body, headers: { Authorization: `Bearer ${token}`, ...headers } };
    const response = await fetch(`${server.url}/api${route}`, options);
    await response.arrayBuffer();
    return response;
  };

function largestBatch({ sections }) {
  const fields = { sectionId: sections.a.id, category: "other", unitOfIssue: "EA", quantity: 1 };
  const item = () => change("item.create", { ...fields, nomenclature: uuid(), notes: "工".repeat(1000) });
  return Buffer.from(JSON.stringify({ changes: Array.from({ length: 500 }, item) }));
}

const LOADS = {
  async "bodies past the limits of size and nesting"(server, { admin }) {
    const post = rawPost(server, admin, "/changes");
    const spaces = Buffer.alloc(MB, " ");
    const packed = gzipSync(Buffer.alloc(500 * MB, " "));
    expect(await statusesOf(10, () => post(Readable.from(Array(100).fill(spaces))))).toEqual([413]);
    expect(await statusesOf(AT_ONCE, () => post(packed, { "Content-Encoding": "gzip" }))).toEqual([413]);
    expect(await statusesOf(AT_ONCE, () => post("[".repeat(MB) + "]".repeat(MB)))).toEqual([400]);
  },

  async "the largest batches"(server, unit) {
    const post = rawPost(server, unit.admin, "/changes");
    const batches = Array.from({ length: AT_ONCE }, () => largestBatch(unit));
    expect(await statusesOf(AT_ONCE, (at) => post(batches[at]))).toEqual([200]);
  },

  async "first pulls of the longest items"(server, unit) {
    const post = rawPost(server, unit.admin, "/changes");
    expect(await statusesOf(4, () => post(largestBatch(unit)))).toEqual([200]);
    const pull = () => unit.admin.get("/changes").parse((body, done) => body.on("data", () => {}).on("end", done));
    expect(await statusesOf(AT_ONCE, pull)).toEqual([200]);
  },

  async "batches padded with empty objects"(server, { admin, addItem }) {
    const post = rawPost(server, admin, "/changes");
    const { id: itemId } = await addItem();
    const padding = `[${"{},".repeat(149_000)}{}]`;
    const body = () =>
      `{"changes":[${JSON.stringify(change("item.update", { itemId, notes: "" }))}],"more":${padding}}`;
    const statuses = await statusesOf(AT_ONCE, () => post(body()));
    expect(statuses.filter((status) => status >= 500)).toEqual([]);
  },

  async "the largest photos"(_server, { admin, addItem }) {
    const picture = await jpeg({ width: 1600, height: 1600, grain: 60 });
    const file = Buffer.concat([picture], MAX_PHOTO_BYTES - 1);
    const items = await Promise.all(Array.from({ length: AT_ONCE }, () => addItem()));
    const upload = (at) => admin.post("/photos").field({ itemId: items[at].id }).attach("file", file, "a.jpg");
    expect(await statusesOf(AT_ONCE, upload)).toEqual([201]);
  },

  async "the largest imports, and files past the limits"(_server, { admin, sections }) {
    const row = (_, at) => [`PART ${at}`, "EA", 1, "n".repeat(380)];
    const largest = csvOf([["Item", "UI", "Qty", "Notes"], ...Array.from({ length: MAX_IMPORT_ROWS }, row)]);
    const files = [
      largest,
      workbookOfXml(" ".repeat(70 * MB)),
      workbookOfXml('<row r="900000000"><c r="A900000000"><v>1</v></c></row>'),
      largest,
    ];
    expect(await statusesOf(files.length, (at) => importAs(admin, sections.a.id, files[at]))).toEqual([200, 413]);
  },

  async "calls past the limit of one address"(server) {
    const post = rawPost(server, {}, "/auth/verify");
    for (let round = 0; round < 3000 / AT_ONCE; round++)
      expect(await statusesOf(AT_ONCE, () => post("{}"))).toEqual([422]);
    expect(await statusesOf(AT_ONCE, () => post("{}"))).toEqual([429]);
  },
};

test.each(Object.keys(LOADS))(`the server stays under ${CAP_MB} MB with %s`, async (name) => {
  const server = await start({ NODE_OPTIONS });
  const unit = await server.newUnit();
  const peak = await peakMemoryOf(server.pid(), () => LOADS[name](server, unit));
  say(`${name}: ${peak} MB`);
  expect(peak).toBeLessThan(CAP_MB);
  expect(await server.run("verify")).toEqual(succeeded(AGREES));
});
