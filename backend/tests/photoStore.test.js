import { randomBytes, randomUUID } from "node:crypto";
import { S3mini } from "s3mini";
import { keysOfPhoto } from "../services/photos/store.js";
import { backendForFile } from "./support/backend.js";
import { jpeg } from "./support/images.js";
import { newUnit } from "./support/unit.js";

const { TEST_S3_URL: S3_URL, TEST_S3_ACCESS_KEY: S3_ACCESS_KEY, TEST_S3_SECRET_KEY: S3_SECRET_KEY } = process.env;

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
}

describe("the folder store", () => behavesAsAStore());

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
