import { jest } from "@jest/globals";
import { CanceledError, getAdapter } from "axios";
import { backendForFile } from "../../../../backend/tests/support/backend.js";
import { issue } from "../../../../backend/tests/support/changes.js";
import { newUnit } from "../../../../backend/tests/support/unit.js";
import { namesIn } from "../../../../simulation/photoQueue.js";
import { systemClock } from "../loop.js";
import { unsentOnDevice } from "../waiting.js";
import { openPhotoDevice, picture } from "./photoDevice.js";

const HOUR_MS = 3600 * 1000;
const http = getAdapter("http");
const backend = backendForFile();
let unit, item, ahead, duringUpload;

beforeAll(async () => (unit = await newUnit(backend)));
beforeEach(async () => {
  item = await unit.addItem({ quantity: 5 });
  [ahead, duringUpload] = [0, null];
});

/** A maintainer's phone: they have no right to remove a photo that has been uploaded. */
const openDevice = (overrides) =>
  openPhotoDevice({
    ...{ server: backend.url, person: unit.maintainer, item },
    forward: (config) => (config.url === "/photos" && duringUpload ? duringUpload(config) : http(config)),
    clock: { ...systemClock, now: () => Date.now() + ahead },
    ...overrides,
  });

const published = async () =>
  (await unit.admin.get("/changes")).body.photos.flatMap((row) =>
    row.itemId === item.id && !row.deletedAt ? row.id : [],
  );
const addElsewhere = async () =>
  (await unit.lead.post("/photos").field({ itemId: item.id }).attach("file", picture, "a.jpg").expect(201)).body;
/** The request as it is once it has left the phone, where nothing can call it back. */
const onItsWay = ({ signal, ...config }) => http(config);

describe("a removal wins", () => {
  async function expectGone(device) {
    await device.round();
    expect([await published(), device.shown(), device.files.size]).toEqual([[], [], 0]);
    expect(device.queue.removals()).toEqual({ hidden: [], untold: [] });
  }

  test.each(["an item", "a transaction"])(
    "over a retry in flight that reaches the server first, for %s",
    async (parent) => {
      const device = await openDevice();
      const id = await device.take(parent === "a transaction" ? issue(item, 1) : undefined);
      device.doomed.add(id);
      for (let round = 0; round < 3; round++) await device.round();
      expect(device.shown()).toEqual(["failed: fault"]);
      device.doomed.clear();
      duringUpload = (config) => device.queue.remove(id).then(() => onItsWay(config));
      await device.send();
      await device.sync();
      expect([await published(), device.queue.removals().hidden, device.shown()]).toEqual([[id], [id], []]);
      await expectGone(device);
    },
  );

  test("over an upload that arrives after it, and which it cuts off", async () => {
    const device = await openDevice();
    const id = await device.take();
    let late;
    duringUpload = async (config) => {
      late = config;
      await device.queue.remove(id);
      throw new CanceledError(null, config);
    };
    await device.queue.uploadOnce();
    expect(late.signal.aborted).toBe(true);
    await device.send();
    await expect(onItsWay(late)).rejects.toMatchObject({ status: 409 });
    await expectGone(device);
  });

  test("when made offline after a lost reply, across a restart and a sign-out", async () => {
    const device = await openDevice();
    const id = await device.take();
    device.line.loseNextReply("/photos");
    await device.send();
    device.line.setOffline(true);
    await device.queue.remove(id);
    await device.send();
    await device.queue.clearCache();
    expect([device.queue.removals().untold, await unsentOnDevice(device.phone.storage)]).toEqual([[id], []]);
    ahead = 400 * 24 * HOUR_MS;
    await expectGone(await openDevice({ values: device.values, files: device.files }));
  });

  test("when confirmed just after the upload ended, and not an hour later", async () => {
    const device = await openDevice();
    const [early, late] = [await device.take(), await device.take()];
    await device.round();
    await device.queue.remove(early);
    ahead = 1.1 * HOUR_MS;
    await device.round();
    await device.queue.remove(late);
    await device.round();
    expect(await published()).toEqual([late]);
  });

  test("with no word to the server if the photo was never sent", async () => {
    const device = await openDevice();
    await device.queue.remove(await device.take());
    await expectGone(device);
    expect(device.line.calls.filter((call) => call.includes("/photos"))).toEqual([]);
  });
});

describe("a sixth photo", () => {
  async function refusedAsSixth() {
    for (let count = 0; count < 4; count++) await addElsewhere();
    const device = await openDevice();
    const [id, fifth] = [await device.take(), await addElsewhere()];
    await device.send();
    expect(device.shown()).toEqual(["failed: noRoom"]);
    return { device, id, fifth };
  }

  test("waits unsent while the item is full, and goes by itself when a lead makes room", async () => {
    const { device, id, fifth } = await refusedAsSixth();
    await device.round();
    ahead = 2 * HOUR_MS;
    await device.round();
    expect([device.shown(), device.uploads()]).toEqual([["failed: noRoom"], 1]);
    await unit.lead.delete(`/photos/${fifth.id}`).expect(204);
    await device.round();
    expect(await published()).toContain(id);
  });

  test("also goes when the fifth came and went between two pulls", async () => {
    const { device, id, fifth } = await refusedAsSixth();
    await unit.lead.delete(`/photos/${fifth.id}`).expect(204);
    await device.round();
    expect(await published()).toContain(id);
  });
});

test("a photo whose item was deleted says so, keeps its file, and is not sent again", async () => {
  const device = await openDevice();
  const id = await device.take();
  await unit.lead.delete(`/items/${item.id}`).expect(204);
  for (const step of [device.send, device.round, () => device.queue.retry(id), device.round]) {
    await step();
    expect(device.shown()).toEqual(["failed: itemDeleted"]);
  }
  expect([device.uploads(), namesIn(device.files, "unsent")]).toEqual([1, [id]]);
});

test("a photo past the quota says so, and is tried again in an hour", async () => {
  const device = await openDevice();
  const id = await device.take();
  device.line.forceNext(409, { route: "/photos", code: "quota_reached" });
  await device.round();
  await device.round();
  expect([device.shown(), device.uploads()]).toEqual([["failed: quota"], 1]);
  ahead = 1.1 * HOUR_MS;
  await device.round();
  expect(await published()).toEqual([id]);
});

test("a photo behind a paused queue says that", async () => {
  const device = await openDevice();
  await device.take();
  device.line.forceNext(426, { code: "server_outdated" });
  await device.sync();
  expect(device.shown()).toEqual(["pending: paused"]);
});

test("an upload that hangs at 100% times out, and each later try is given longer", async () => {
  const device = await openDevice();
  const id = await device.take();
  const waited = [];
  duringUpload = async (config) => {
    jest.useFakeTimers({ now: 0 });
    config.onUploadProgress({ progress: 1 });
    jest.runAllTimers();
    waited.push(config.signal.aborted && Date.now() / 1000);
    jest.useRealTimers();
    throw new CanceledError(null, config);
  };
  for (let tries = 0; tries < 4; tries++) await device.send();
  expect([waited, device.shown()]).toEqual([[30, 60, 120, 120], ["failed: fault"]]);
  duringUpload = null;
  await device.round();
  expect(await published()).toEqual([id]);
});

test("a wrong year on the phone does not make it forget a photo that a restore then loses", async () => {
  const device = await openDevice();
  const id = await device.take();
  await device.round();
  ahead = 365 * 24 * HOUR_MS;
  await device.round();
  await backend.services.db.deleteFrom("photos").where("id", "=", id).execute();
  await device.phone.clearCache();
  await device.round();
  expect(await published()).toEqual([id]);
});
