import { randomBytes, randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import { jest } from "@jest/globals";
import { S3mini } from "s3mini";
import { clearPhotoFiles } from "../services/photos/clearing.js";
import { keysOfPhoto } from "../services/photos/store.js";
import { backendForFile } from "./support/backend.js";
import { jpeg } from "./support/images.js";
import { newUnit } from "./support/unit.js";

const { TEST_S3_URL: S3_URL, TEST_S3_ACCESS_KEY: S3_ACCESS_KEY, TEST_S3_SECRET_KEY: S3_SECRET_KEY } = process.env;

const HOUR_MS = 3600 * 1000;
afterEach(() => jest.restoreAllMocks());

function behavesAsAStore(env) {
  const backend = backendForFile(env);

  test("keeps, replaces and removes a file", async () => {
    const store = backend.services.photoStore;
    const key = `${randomUUID()}/photo.jpg`;
    expect([await store.exists(key), await store.read(key)]).toEqual([false, null]);
    for (const bytes of [randomBytes(300_000), randomBytes(10)]) {
      await store.put(key, bytes);
      expect((await store.read(key)).equals(bytes)).toBe(true);
    }
    expect(await store.exists(key)).toBe(true);
    await store.remove(key);
    await store.remove(key);
    expect(await store.exists(key)).toBe(false);
  });

  test("serves what was uploaded, and says when a file has gone", async () => {
    const store = backend.services.photoStore;
    const { admin, addItem } = await newUnit(backend);
    const [item, bytes] = [await addItem(), await jpeg()];
    const { body } = await admin.post("/photos").field({ itemId: item.id }).attach("file", bytes, "a.jpg").expect(201);
    for (const [size, key] of Object.entries(keysOfPhoto(body))) {
      expect((await admin.get(`/photos/${body.id}?size=${size}`).expect(200)).body).toEqual(await store.read(key));
      await store.remove(key);
    }
    expect((await admin.get(`/photos/${body.id}`).expect(404)).body.message).toMatch(/file is missing/);
  });

  describe("clearing away", () => {
    let store, admin, upload;
    beforeEach(async () => {
      const unit = await newUnit(backend);
      const [{ id: itemId }, bytes] = [await unit.addItem(), await jpeg()];
      [store, admin] = [backend.services.photoStore, unit.admin];
      upload = () => admin.post("/photos").field({ itemId }).attach("file", bytes, "a.jpg");
    });

    const filesLeftOf = async (photo) =>
      (await Promise.all(Object.values(keysOfPhoto(photo)).map(store.exists))).filter(Boolean).length;

    // The clock itself stays, since a bucket refuses a request that was signed at another time.
    const sweepAfter = (hours) => clearPhotoFiles(backend.services, Date.now() + hours * HOUR_MS);

    /** An upload that stands still once its files are stored, as if the server had been killed, until `resume()`. */
    async function stalledUpload() {
      const { put } = store;
      let resume, onStored;
      const resumed = new Promise((resolve) => (resume = resolve));
      const stored = new Promise((resolve) => (onStored = resolve));
      const keys = [];
      const spy = jest.spyOn(store, "put").mockImplementation(async (key, bytes) => {
        await put(key, bytes);
        if (keys.push(key) === 2) onStored();
        await resumed;
      });
      const answer = upload().then(({ status }) => status);
      await stored;
      spy.mockRestore();
      return { storageKey: keys.find((key) => !key.includes("thumb")), resume: () => (resume(), answer) };
    }

    test("takes a removed photo's files after a day, when no backup can still want them, and no others", async () => {
      const [removed, kept] = [(await upload()).body, (await upload()).body];
      const unknown = { storageKey: `${kept.orgId}/${randomUUID()}.jpg` };
      await store.put(unknown.storageKey, randomBytes(10));
      await admin.delete(`/photos/${removed.id}`).expect(204);
      await sweepAfter(23);
      expect(await filesLeftOf(removed)).toBe(2);
      await sweepAfter(25);
      expect(await Promise.all([removed, kept, unknown].map(filesLeftOf))).toEqual([0, 2, 1]);
      const remove = jest.spyOn(store, "remove");
      await sweepAfter(26);
      expect(remove).not.toHaveBeenCalled();
    });

    test("leaves an upload that is under way", async () => {
      const stalled = await stalledUpload();
      await sweepAfter(0.9);
      expect([await stalled.resume(), await filesLeftOf(stalled)]).toEqual([201, 2]);
    });

    test("takes the files of an upload that never finished, which then cannot make a photo without files", async () => {
      const stalled = await stalledUpload();
      await sweepAfter(1.1);
      expect([await filesLeftOf(stalled), await stalled.resume()]).toEqual([0, 503]);
      expect((await admin.get("/changes")).body.photos).toEqual([]);
      await upload().expect(201);
    });

    test("goes on where the store failed", async () => {
      const { body } = await upload();
      await admin.delete(`/photos/${body.id}`).expect(204);
      jest.spyOn(store, "remove").mockRejectedValueOnce(new Error("The store is down."));
      await expect(sweepAfter(25)).rejects.toThrow("The store is down.");
      await sweepAfter(26);
      expect(await filesLeftOf(body)).toBe(0);
    });
  });
  return backend;
}

describe("the folder store", () => {
  const backend = behavesAsAStore();

  test("loses a half-written file after an hour", async () => {
    const folder = path.join(backend.dataDir, "photos", randomUUID());
    await fs.mkdir(folder, { recursive: true });
    await fs.writeFile(path.join(folder, "a.jpg.1.part"), "half");
    await clearPhotoFiles(backend.services);
    expect(await fs.readdir(folder)).toHaveLength(1);
    await clearPhotoFiles(backend.services, Date.now() + 1.1 * HOUR_MS);
    expect(await fs.readdir(folder)).toEqual([]);
  });
});

(S3_URL ? describe : describe.skip)("the S3 store", () => {
  beforeAll(() =>
    new S3mini({
      endpoint: S3_URL,
      accessKeyId: S3_ACCESS_KEY,
      secretAccessKey: S3_SECRET_KEY,
      region: "us-east-1",
    }).createBucket(),
  );
  behavesAsAStore({ S3_URL, S3_ACCESS_KEY, S3_SECRET_KEY });
});
