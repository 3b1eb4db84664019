import { jest } from "@jest/globals";
import { v7 as uuid } from "uuid";
import { PHOTO_QUOTA } from "#domain/photos.js";
import { photos } from "../database/tables.js";
import { backendForFile } from "./support/backend.js";
import { issue } from "./support/changes.js";
import { movableClock } from "./support/clock.js";
import { jpeg } from "./support/images.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
const pass = movableClock();
const picture = await jpeg();
let unit, author, item, photo;

beforeAll(async () => (unit = await newUnit(backend)));
beforeEach(async () => {
  author = unit.maintainer;
  item = await unit.addItem({ quantity: 5 });
  photo = { id: uuid(), itemId: item.id, withdrawalKey: uuid() };
});

const upload = (fields = photo, by = author) => by.post("/photos").field(fields).attach("file", picture, "photo.jpg");
const withdraw = ({ id, withdrawalKey } = photo, by = author) => by.post(`/photos/${id}/withdraw`, { withdrawalKey });
const isServed = async ({ id } = photo) => (await unit.viewer.get(`/photos/${id}`)).status === 200;

describe("a withdrawal wins", () => {
  test("before the upload arrives", async () => {
    await withdraw().expect(204);
    expect((await upload().expect(409)).body.code).toBe("withdrawn");
    expect(await isServed()).toBe(false);
  });

  test("while the files are being stored, which then go", async () => {
    const { photoStore } = backend.services;
    const { put } = photoStore;
    const spy = jest.spyOn(photoStore, "put").mockImplementation((...file) => withdraw().then(() => put(...file)));
    await upload().expect(409);
    expect(await Promise.all(spy.mock.calls.map(([key]) => photoStore.exists(key)))).toEqual([false, false]);
  });

  test("after it, on a transaction too, and against a late repeat; other devices learn of it", async () => {
    photo.transactionId = (await author.post("/transactions", issue(item, 1))).body.id;
    await upload().expect(201);
    const { cursor } = (await unit.viewer.get("/changes")).body;
    await withdraw().expect(204);
    await withdraw().expect(204);
    await upload().expect(201);
    expect(await isServed()).toBe(false);
    const pulled = await unit.viewer.get(`/changes?since=${cursor}`);
    expect(pulled.body.photos).toMatchObject([{ id: photo.id, deletedAt: expect.any(String) }]);
    await upload({ transactionId: photo.transactionId }).expect(201);
  });
});

test("only its author, with the key that came with the upload, can withdraw a photo", async () => {
  await withdraw(photo, unit.lead).expect(204);
  const { text } = await upload().expect(201);
  await withdraw(photo, unit.lead).expect(403);
  await withdraw({ ...photo, withdrawalKey: uuid() }).expect(403);
  const keyless = { ...(await upload({ itemId: item.id })).body, withdrawalKey: uuid() };
  await upload({ id: keyless.id, itemId: item.id, withdrawalKey: keyless.withdrawalKey }).expect(201);
  await withdraw(keyless).expect(403);
  expect([await isServed(), await isServed(keyless)]).toEqual([true, true]);
  expect(text + (await author.get("/changes")).text).not.toContain(photo.withdrawalKey);
});

describe("an account's quota, in all its organizations", () => {
  beforeEach(async () => (author = await unit.enroll("maintainer")));

  function addedElsewhere(count, fields) {
    const row = { orgId: uuid(), version: 1, itemId: uuid(), storageKey: "", width: 1, height: 1, ...fields };
    const rows = Array.from({ length: count }, (_, id) => ({ ...row, id: String(id), createdBy: author.user.id }));
    return photos.insert(backend.services.db, rows);
  }

  test("for a day counts removed photos too, spares repeats and other people, and passes", async () => {
    const now = new Date().toISOString();
    await addedElsewhere(PHOTO_QUOTA.perDay - 1, { createdAt: now, deletedAt: now });
    await upload().expect(201);
    expect((await upload({ itemId: item.id }).expect(409)).body).toEqual({
      code: "quota_reached",
      message: "An account can add 2,000 photos in 24 hours.",
    });
    await upload().expect(201);
    await upload({ itemId: item.id }, unit.lead).expect(201);
    pass(24 * 3600);
    await upload({ itemId: item.id }).expect(201);
  });

  test("in all is freed by removing one", async () => {
    await addedElsewhere(PHOTO_QUOTA.kept - 1, { createdAt: "2020-01-01" });
    await upload().expect(201);
    expect((await upload({ itemId: item.id }).expect(409)).body.message).toBe("An account can keep 50,000 photos.");
    await unit.lead.delete(`/photos/${photo.id}`).expect(204);
    await upload({ itemId: item.id }).expect(201);
  });
});
