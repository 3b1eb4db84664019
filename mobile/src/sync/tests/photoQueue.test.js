import * as fc from "fast-check";
import sharp from "sharp";
import { v7 as uuid } from "uuid";
import { backendForFile } from "../../../../backend/tests/support/backend.js";
import { change, issue, receive, turnIn } from "../../../../backend/tests/support/changes.js";
import { newUnit } from "../../../../backend/tests/support/unit.js";
import { memoryStorage } from "../../../../simulation/phone.js";
import { memoryFolders, namesIn } from "../../../../simulation/photoQueue.js";
import { createFileCache } from "../photos/cache.js";
import { unsentOnDevice } from "../waiting.js";
import { openPhotoDevice, picture } from "./photoDevice.js";

const backend = backendForFile();
let unit, item;

beforeAll(async () => (unit = await newUnit(backend)));
beforeEach(async () => (item = await unit.addItem({ quantity: 5 })));

const openDevice = (overrides) => openPhotoDevice({ server: backend.url, person: unit.lead, item, ...overrides });

const onServer = async () => (await unit.admin.get("/changes")).body.photos.filter(({ itemId }) => itemId === item.id);
const idsOnServer = async () => (await onServer()).map(({ id }) => id);
const drainStock = (quantity) => unit.admin.post("/transactions", issue(item, quantity)).expect(201);

async function refusedIssueWithPhoto(device) {
  const refused = issue(item, 5);
  const id = await device.take(refused);
  await drainStock(2);
  await device.round();
  return { id, reviewId: refused.clientId };
}

describe("faults", () => {
  test("behind a photo that always fails and an over-issue, a turn-in and another photo land", async () => {
    const device = await openDevice();
    device.doomed.add(await device.take());
    const [overIssue, good] = [issue(item, 5), turnIn(item, 1, { toFrom: "Another mechanic" })];
    await device.phone.submit(overIssue);
    await device.phone.submit(good);
    const other = await device.take();
    await drainStock(2);
    for (let round = 0; round < 3; round++) await device.round();

    expect((await unit.ledgerOf(item)).map(({ id }) => id)).toContain(good.clientId);
    expect(await idsOnServer()).toEqual([other]);
    expect(
      device.phone
        .view()
        .reviews()
        .map(({ id }) => id),
    ).toContain(overIssue.clientId);
    expect(device.shown()).toEqual(["failed: fault"]);
  });

  test("a photo is pending through two faults and failed at the third, and still gets there unasked", async () => {
    const device = await openDevice();
    const id = await device.take();
    for (const expected of ["pending: turn", "pending: turn", "failed: fault"]) {
      device.line.forceNext(507, { route: "/photos", code: "disk_full" });
      await device.send();
      expect(device.shown()).toEqual([expected]);
    }
    expect(device.queue.snapshot()[0].message).toMatch(/disk is full/);
    await device.round();
    expect([await idsOnServer(), device.shown(), namesIn(device.files, "unsent")]).toEqual([[id], [], []]);
  });

  test.each([
    ["another upload", "send", 2],
    ["the pull", "round", 1],
  ])("when the reply is lost there is one photo, confirmed by %s", async (_, next, uploads) => {
    const device = await openDevice();
    const id = await device.take();
    device.line.loseNextReply("/photos");
    await device.send();
    expect(namesIn(device.files, "unsent")).toEqual([id]);
    await device[next]();
    expect([await idsOnServer(), device.uploads(), namesIn(device.files, "unsent")]).toEqual([[id], uploads, []]);
  });

  test.each([
    [401, "signed_out"],
    [403, "not_a_member"],
    [429, "too_many_tries"],
  ])("a %i pauses the queue and counts against no photo", async (status, code) => {
    const device = await openDevice();
    await device.take();
    for (let round = 0; round < 4; round++) {
      device.line.forceNext(status, { route: "/photos", code });
      await expect(device.queue.uploadOnce()).rejects.toMatchObject({ status });
    }
    expect(device.shown()).toEqual(["pending: turn"]);
  });

  test("a refused photo keeps its file and is sent again only on Retry", async () => {
    const device = await openDevice();
    const id = await device.take(null, picture.subarray(0, 99));
    await device.round();
    await device.round();
    expect(device.queue.snapshot()).toMatchObject([{ state: "failed", message: expect.stringMatching(/damaged/) }]);
    expect([device.uploads(), namesIn(device.files, "unsent")]).toEqual([1, [id]]);
    await device.queue.retry(id);
    await device.round();
    expect(device.uploads()).toBe(2);
    await device.queue.remove(id);
    expect([device.shown(), device.files.size]).toEqual([[], 0]);
  });

  test("a photo refused for its author's role goes by itself once the role is back", async () => {
    const person = await unit.enroll("maintainer");
    const setRole = (role) => unit.admin.patch(`/members/${person.member.id}`, { role }).expect(200);
    const device = await openDevice({ person });
    const id = await device.take();
    await setRole("viewer");
    await device.round();
    expect(device.shown()).toEqual(["failed: refused"]);
    await setRole("maintainer");
    await device.round();
    expect(await idsOnServer()).toEqual([id]);
  });

  test("a file that is gone is reported", async () => {
    const device = await openDevice();
    await device.take();
    device.files.clear();
    await device.round();
    expect(device.shown()).toEqual(["failed: fileGone"]);
  });

  test("once started, it backs off and retries on its own timer", async () => {
    const timers = [];
    let onTimer;
    const nextTimer = () => new Promise((resolve) => (onTimer = resolve));
    const setTimeout = (run, delay) => onTimer(timers.push({ run, delay }));
    const device = await openDevice({ clock: { now: Date.now, random: () => 1, setTimeout, clearTimeout() {} } });
    const id = await device.take();
    device.doomed.add(id);
    device.queue.start();
    for (let tries = 1; tries <= 3; tries++) {
      await nextTimer();
      if (tries === 3) device.doomed.clear();
      timers.at(-1).run();
    }
    await nextTimer();
    expect(timers.slice(0, 3).map(({ delay }) => delay)).toEqual([1000, 2000, 4000]);
    expect(await idsOnServer()).toEqual([id]);
  });
});

describe("parents", () => {
  test("a photo waits for the queued removal that makes room for it", async () => {
    const device = await openDevice();
    for (let count = 0; count < 5; count++) await device.take();
    await device.round();
    await device.phone.submit(change("photo.delete", { photoId: (await idsOnServer())[0] }));
    const id = await device.take();
    await device.send();
    expect(device.shown()).toEqual(["pending: change"]);
    await device.round();
    expect(await idsOnServer()).toContain(id);
  });

  test("a photo stays with its review through a refused correction, and follows a lead's", async () => {
    const device = await openDevice({ person: unit.maintainer });
    const { id, reviewId } = await refusedIssueWithPhoto(device);
    await unit.lead.post("/transactions", receive(item, 2)).expect(201);
    await device.round();
    await device.phone.submit(issue(item, 5, { replaces: reviewId }));
    await drainStock(1);
    await device.round();
    expect(device.queue.snapshot()).toMatchObject([{ state: "pending", reviewId }]);
    const { body } = await unit.lead.post("/transactions", issue(item, 1, { replaces: reviewId })).expect(201);
    await device.round();
    expect(await onServer()).toMatchObject([{ id, transactionId: body.id }]);
  });

  test("a dismissed issue's photo asks for a decision, and can go to the item", async () => {
    const device = await openDevice();
    const { id, reviewId } = await refusedIssueWithPhoto(device);
    await unit.admin.post(`/reviews/${reviewId}/dismiss`, { note: "Never left" }).expect(204);
    await device.round();
    expect(device.shown()).toEqual(["failed: dismissed"]);
    await device.queue.moveToItem(id);
    await device.round();
    expect(await onServer()).toMatchObject([{ id, transactionId: null }]);
  });

  test("a form that fails to save queues nothing, and can be confirmed again", async () => {
    const { queue, phone, round, values, files } = await openDevice();
    const drafts = [await queue.addDraft(picture)];
    const confirm = (quantity) => queue.confirm(drafts, { itemId: item.id }, () => phone.submit(issue(item, quantity)));
    await expect(confirm(6)).rejects.toMatchObject({ code: "insufficient_stock" });
    await round();
    expect([await idsOnServer(), await unsentOnDevice(memoryStorage(values))]).toEqual([[], []]);
    await confirm(1);
    await queue.abandon(drafts);
    expect(namesIn(files, "unsent")).toEqual([drafts[0].id]);
    await round();
    expect(await idsOnServer()).toEqual([drafts[0].id]);
  });

  test("after a crash between the photo and its change, the photo shows as failed and is not lost", async () => {
    const { queue, values, files } = await openDevice();
    const drafts = [await queue.addDraft(picture)];
    await new Promise((crash) =>
      queue.confirm(drafts, { itemId: item.id, transactionId: uuid() }, () => new Promise(crash)),
    );
    const restarted = await openDevice({ values, files });
    await restarted.round();
    expect([restarted.shown(), namesIn(files, "unsent")]).toEqual([["failed: noParent"], [drafts[0].id]]);
  });

  test("another user of the phone neither sees nor sends a waiting photo", async () => {
    const { take, values, files } = await openDevice();
    await take();
    const other = await openDevice({ person: unit.admin, values, files });
    await other.round();
    expect([other.shown(), other.uploads()]).toEqual([[], 0]);
    expect(await unsentOnDevice(other.phone.storage)).toMatchObject([
      { photos: [{}], scope: { userId: unit.lead.user.id } },
    ]);
  });
});

describe("the cache", () => {
  const widthOf = async (blob) => (await sharp(await blob.arrayBuffer()).metadata()).width;

  test("shows offline what was seen, and never gives up an unsent photo to its limit or to a sign-out", async () => {
    const author = await openDevice();
    const ids = [await author.take(), await author.take(), await author.take()];
    await author.round();

    const device = await openDevice({
      cacheBytes: { thumb: 99_999, full: 2.5 * (await author.queue.open(ids[0], "full")).size },
    });
    const unsent = await device.take();
    for (const at of [0, 1]) await device.queue.open(ids[at], "thumb");
    for (const at of [0, 1, 0, 2]) await device.queue.open(ids[at], "full");
    device.line.setOffline(true);
    expect(await widthOf(await device.queue.open(ids[0], "full"))).toBe(400);
    expect(await widthOf(await device.queue.open(ids[1], "thumb"))).toBe(256);
    await expect(device.queue.open(ids[1], "full")).rejects.toMatchObject({ status: 0 });
    await device.queue.clearCache();
    expect([device.files.size, namesIn(device.files, "unsent")]).toEqual([1, [unsent]]);
  });

  test("stays within its limit and holds the newest file, across restarts", async () => {
    const steps = fc.array(
      fc.record({ name: fc.constantFrom(..."abcdef"), size: fc.integer({ min: 1, max: 60 }), restart: fc.boolean() }),
    );
    async function staysWithin(writes) {
      const folder = memoryFolders()("cache", {});
      let cache = createFileCache(folder, 100);
      for (const { name, size, restart } of writes) {
        if (restart) cache = createFileCache(folder, 100);
        await cache.write(name, new Uint8Array(size));
        expect((await folder.list()).reduce((sum, file) => sum + file.size, 0)).toBeLessThanOrEqual(100);
        expect(await cache.read(name)).toHaveLength(size);
      }
    }
    await fc.assert(fc.asyncProperty(steps, staysWithin), { seed: 1 });
  });
});
