import { randomBytes } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs/promises";
import http from "node:http";
import path from "node:path";
import { jest } from "@jest/globals";
import sharp from "sharp";
import { v7 as uuid } from "uuid";
import { MAX_PHOTO_BYTES } from "#domain/photos.js";
import { keysOfPhoto } from "../services/photos/store.js";
import { backendForFile } from "./support/backend.js";
import { issue } from "./support/changes.js";
import { cameraJpeg, jpeg, metadataIn, picture, redCorner } from "./support/images.js";
import { apiAs, newUnit } from "./support/unit.js";

const backend = backendForFile();
let unit, admin, lead, maintainer, viewer, item, small;

beforeAll(async () => {
  unit = await newUnit(backend);
  ({ admin, lead, maintainer, viewer } = unit);
  small = await jpeg();
});
beforeEach(async () => (item = await unit.addItem({ quantity: 10 })));

// Whatever a test did, each row has its two files and each file its row.
afterEach(async () => {
  jest.restoreAllMocks();
  const root = path.join(backend.dataDir, "photos");
  const entries = await fs.readdir(root, { recursive: true, withFileTypes: true }).catch(() => []);
  const files = entries.filter((entry) => entry.isFile()).map(({ parentPath, name }) => path.join(parentPath, name));
  const rows = await backend.services.db.selectFrom("photos").select("storageKey").execute();
  const expected = rows.flatMap((row) => Object.values(keysOfPhoto(row))).map((key) => path.join(root, key));
  expect(files.sort()).toEqual(expected.sort());
});

const upload = (person, fields = { itemId: item.id }, bytes = small) =>
  person.post("/photos").field(fields).attach("file", bytes, "photo.jpg");
const bytesOf = async ({ id }, query = "") =>
  (await viewer.get(`/photos/${id}${query}`).expect(200).expect("Content-Type", "image/jpeg")).body;
const photoCount = async () => (await unit.readItem(item)).photos.length;
const newIssue = async () => (await maintainer.post("/transactions", issue(item, 1)).expect(201)).body;
const statuses = (answers) => answers.map(({ status }) => status).sort();

describe("what is stored", () => {
  test("a photo is turned upright and loses its location, and anything hidden after its end", async () => {
    const sent = await cameraJpeg({ width: 1600, height: 1200, orientation: 6 });
    expect(await metadataIn(sent)).toContain("exif");
    const { body } = await upload(maintainer, undefined, Buffer.concat([sent, Buffer.from("trailer")])).expect(201);
    expect(body).toMatchObject({ itemId: item.id, width: 1200, height: 1600, uploadState: "uploaded" });
    for (const stored of [await bytesOf(body), await bytesOf(body, "?size=thumb")]) {
      expect(await metadataIn(stored)).toEqual([]);
      expect(await redCorner(stored)).toBe("top right");
      expect(stored.includes("trailer")).toBe(false);
    }
  });

  test("a thumbnail is under 20 kB even of pure noise", async () => {
    const noise = sharp(randomBytes(256 * 256 * 3), { raw: { width: 256, height: 256, channels: 3 } });
    const { body } = await upload(maintainer, undefined, await noise.jpeg({ quality: 100 }).toBuffer()).expect(201);
    expect((await bytesOf(body, "?size=thumb")).length).toBeLessThan(20_000);
  });

  test.each([
    ["progressive", () => picture().jpeg({ progressive: true })],
    ["greyscale", () => picture().toColourspace("b-w").jpeg()],
    ["CMYK", () => picture().toColourspace("cmyk").jpeg()],
    ["one pixel high", () => picture({ width: 1600, height: 1 }).jpeg()],
  ])("a JPEG that is %s is taken", async (_, make) => {
    const { body } = await upload(maintainer, undefined, await make().toBuffer()).expect(201);
    expect((await sharp(await bytesOf(body)).metadata()).channels).toBe(3);
  });

  test("a photo travels in the pull, and so does its removal", async () => {
    const { cursor } = (await viewer.get("/changes")).body;
    const { body } = await upload(maintainer).expect(201);
    expect((await viewer.get(`/changes?since=${cursor}`)).body.photos).toEqual([body]);
    await lead.delete(`/photos/${body.id}`).expect(204);
    expect((await viewer.get(`/changes?since=${cursor}`)).body.photos[0].deletedAt).toBeTruthy();
    await viewer.get(`/photos/${body.id}`).expect(404);
  });
});

describe("repeats and limits", () => {
  test("an id sent many times at once is one photo", async () => {
    const fields = { id: uuid(), itemId: item.id };
    const answers = await Promise.all([1, 2, 3, 4].map(() => upload(maintainer, fields).expect(201)));
    expect(new Set(answers.map(({ body }) => body.storageKey)).size).toBe(1);
    expect(await photoCount()).toBe(1);
  });

  test("a repeat does not bring a removed photo back", async () => {
    const fields = { id: uuid(), itemId: item.id };
    await upload(maintainer, fields).expect(201);
    await lead.delete(`/photos/${fields.id}`).expect(204);
    await upload(maintainer, fields).expect(201);
    expect(await photoCount()).toBe(0);
  });

  test("an id that is another photo's is refused", async () => {
    const { body } = await upload(maintainer).expect(201);
    const other = await unit.addItem();
    expect((await upload(maintainer, { id: body.id, itemId: other.id })).body.code).toBe("id_taken");
    expect((await upload(lead, { id: body.id, itemId: item.id })).body.code).toBe("id_taken");
  });

  test("of eight at once an item takes five, and a removal makes room", async () => {
    const answers = await Promise.all(Array.from({ length: 8 }, () => upload(maintainer)));
    expect(statuses(answers)).toEqual([201, 201, 201, 201, 201, 409, 409, 409]);
    expect(answers.find(({ status }) => status === 409).body.code).toBe("photo_limit");
    await lead.delete(`/photos/${answers.find(({ ok }) => ok).body.id}`).expect(204);
    await upload(maintainer).expect(201);
  });

  test("of three at once a transaction takes one, which is permanent and is not among the item's five", async () => {
    const transactionId = (await newIssue()).id;
    const answers = await Promise.all([1, 2, 3].map(() => upload(maintainer, { transactionId })));
    expect(statuses(answers)).toEqual([201, 409, 409]);
    const photo = answers.find(({ ok }) => ok).body;
    expect(photo).toMatchObject({ itemId: item.id, transactionId });
    await admin.delete(`/photos/${photo.id}`).expect(403);
    expect(await photoCount()).toBe(0);
  });
});

describe("who may", () => {
  test("viewers add none, maintainers only in their sections, and only leads remove", async () => {
    const elsewhere = await unit.addItem({ sectionId: unit.sections.b.id });
    await upload(viewer).expect(403);
    await upload(viewer, { transactionId: (await newIssue()).id }).expect(403);
    await upload(maintainer, { itemId: elsewhere.id }).expect(403);
    const { body } = await upload(maintainer).expect(201);
    await maintainer.delete(`/photos/${body.id}`).expect(403);
  });

  test("a transaction takes its photo after the item has moved and been deleted; the item takes none", async () => {
    const transactionId = (await newIssue()).id;
    await admin.patch(`/items/${item.id}`, { sectionId: unit.sections.b.id }).expect(200);
    await admin.delete(`/items/${item.id}`).expect(204);
    await upload(maintainer, { transactionId }).expect(201);
    expect((await upload(admin)).body.code).toBe("item_deleted");
  });

  test("another organization can neither read nor add, and its equal id is another photo", async () => {
    const { body } = await upload(maintainer).expect(201);
    const other = await newUnit(backend, "Other unit");
    await other.admin.get(`/photos/${body.id}`).expect(404);
    await upload(other.admin).expect(404);
    await upload(other.admin, { transactionId: (await newIssue()).id }).expect(404);
    await upload(other.admin, { id: body.id, itemId: (await other.addItem()).id }, await jpeg({ width: 9 })).expect(
      201,
    );
    expect((await sharp(await bytesOf(body)).metadata()).width).toBe(80);
  });

  test("a token counts only in the header, and only while its member is one", async () => {
    const { body } = await upload(maintainer).expect(201);
    await apiAs(backend).get(`/photos/${body.id}?token=${viewer.token}`).expect(401);
    const leaver = await unit.enroll("viewer");
    await admin.patch(`/members/${leaver.member.id}`, { status: "removed" }).expect(200);
    await leaver.get(`/photos/${body.id}`).expect(403);
  });
});

describe("bad uploads", () => {
  const cutShort = async () => (await jpeg({ width: 800, height: 600, grain: 30 })).subarray(0, 20_000);

  test.each([
    ["a PNG", () => picture().png().toBuffer(), 422, /not a JPEG/],
    ["an empty file", () => Buffer.alloc(0), 422, /not a JPEG/],
    ["half a JPEG", cutShort, 422, /cut short/],
    ["a JPEG's first bytes", () => small.subarray(0, 12), 422, /cut short/],
    ["1601 pixels", () => jpeg({ height: 1601 }), 422, /at most 1600 pixels/],
    ["a byte too many", () => Buffer.alloc(MAX_PHOTO_BYTES + 1), 413, /at most 5 MB/],
    ["far too many bytes", () => Buffer.alloc(2 * MAX_PHOTO_BYTES), 413, /at most 5 MB/],
  ])("%s is refused with the reason", async (_, make, status, reason) => {
    expect((await upload(maintainer, undefined, await make()).expect(status)).body.message).toMatch(reason);
  });

  test("a missing or wrong field is named", async () => {
    const fieldsNamedBy = async (request) => Object.keys((await request.expect(422)).body.details);
    const mismatched = { itemId: uuid(), transactionId: (await newIssue()).id };
    expect(await fieldsNamedBy(maintainer.post("/photos", { itemId: item.id }))).toEqual(["file"]);
    expect(await fieldsNamedBy(maintainer.post("/photos").attach("image", small, "a.jpg"))).toEqual(["file"]);
    expect(await fieldsNamedBy(upload(maintainer, { id: uuid() }))).toEqual(["itemId"]);
    expect(await fieldsNamedBy(upload(maintainer, { id: "7", itemId: item.id }))).toEqual(["id"]);
    expect(await fieldsNamedBy(upload(maintainer, mismatched))).toEqual(["itemId"]);
    expect(await fieldsNamedBy(viewer.get(`/photos/${uuid()}?size=huge`))).toEqual(["size"]);
  });

  test("a form that ends early gets a 400, and a dropped connection stores nothing", async () => {
    const type = "multipart/form-data; boundary=edge";
    const opening = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
    const half = Buffer.concat([Buffer.from(opening), small]);
    expect((await maintainer.post("/photos", half).type(type).expect(400)).body.message).toMatch(/cut off/);

    const headers = { authorization: `Bearer ${maintainer.token}`, "content-type": type, "content-length": 99_999 };
    const request = http.request(`${backend.url}/api/photos`, { method: "POST", headers });
    request.write(half, () => request.destroy());
    await once(request, "error");
    await upload(maintainer).expect(201);
    expect(await photoCount()).toBe(1);
  });

  test("a disk that fills between the photo and its thumbnail gets a 507, and a later try works", async () => {
    const { writeFile } = fs;
    jest.spyOn(fs, "writeFile").mockImplementation(async (file, bytes, options) => {
      if (!file.includes("thumb")) return writeFile(file, bytes, options);
      await writeFile(file, bytes.subarray(0, 10));
      throw Object.assign(new Error("no space left on device"), { code: "ENOSPC" });
    });
    const fields = { id: uuid(), itemId: item.id };
    expect((await upload(maintainer, fields).expect(507)).body.code).toBe("disk_full");
    expect(await photoCount()).toBe(0);
    jest.restoreAllMocks();
    await upload(maintainer, fields).expect(201);
  });
});
