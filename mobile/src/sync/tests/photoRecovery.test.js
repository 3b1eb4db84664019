import { AxiosError, getAdapter } from "axios";
import { change, receive } from "../../../../backend/tests/support/changes.js";
import { memoryStorage } from "../../../../simulation/phone.js";
import { memoryFolders } from "../../../../simulation/photoQueue.js";
import { createLocalLock } from "../../platform/localLock.js";
import { carryOver } from "../carryOver.js";
import { packWork, unpackWork } from "../workFile.js";
import { openPhotoDevice } from "./photoDevice.js";
import { addItem, api, get, passTime, rollBack, server } from "./restorable.js";

const DAY = 24 * 3600 * 1000;
const http = getAdapter("http");
let item;

beforeEach(async () => (item = await addItem({ quantity: 5 })));

const openDevice = (at, fields) =>
  openPhotoDevice({ server: server.url, person: server.unit.people[at], item, ...fields });
const published = async () => (await get(`/items/${item.id}`)).photos.map(({ id }) => id).sort();
const signOut = ({ queue, phone }) => phone.clearCache().then(queue.clearCache);

async function rounds(...devices) {
  for (const device of devices) await device.round();
}

test("an upload that arrives after a rollback has lost its withdrawal is withdrawn again", async () => {
  let heldBack;
  function forward(config) {
    if (config.url !== "/photos") return http(config);
    heldBack = { ...config, signal: undefined, onUploadProgress: undefined };
    throw new AxiosError("Held in the network", AxiosError.ERR_NETWORK, config);
  }
  const device = await openDevice(3, { forward });
  const id = await device.take();
  await device.round();
  const copy = server.backUp();
  await device.queue.remove(id);
  await device.send();

  await rollBack(copy);
  await http(heldBack);
  expect(await published()).toEqual([id]);
  await device.round();
  expect([await published(), device.queue.removals()]).toEqual([[], { hidden: [], untold: [] }]);
});

test("photos whose files a rollback lost keep their room, and come back from their own phone", async () => {
  const copy = server.backUp();
  const [owner, late, five] = [await openDevice(1), await openDevice(2), []];
  while (five.length < 5) five.push(await owner.take());
  await late.take();
  await rounds(owner, late);
  await rollBack(copy);
  await rounds(late, late);
  expect([await published(), late.shown()]).toEqual([five.sort(), ["failed: noRoom"]]);
  expect((await api.get(`/photos/${five[0]}`).expect(404)).body.message).toMatch(
    /comes back only if the device that took it/,
  );

  // The other phone has put history back exactly, so this one's cursor shows it no loss.
  await rounds(owner, owner);
  for (const id of five) await api.get(`/photos/${id}`).expect(200);
  expect(owner.shown()).toEqual([]);
});

test("a photo that went with its deleted item does not come back as failed", async () => {
  const copy = server.backUp();
  const device = await openDevice(1);
  await device.take();
  await device.round();
  await device.phone.submit(change("item.delete", { itemId: item.id }));
  await device.round();
  await rollBack(copy);
  await device.round();
  expect(device.shown()).toEqual([]);
});

test("a row that came back without its file gets that, though its item has been deleted since", async () => {
  const copy = server.backUp();
  const [owner, other] = [await openDevice(1), await openDevice(2)];
  const id = await owner.take();
  await owner.round();
  await other.phone.submit(change("item.delete", { itemId: item.id }));
  await other.round();
  await rollBack(copy);
  await rounds(other, owner, owner);
  await api.get(`/photos/${id}`).expect(200);
});

test("a photo that a rollback lost outlasts a deletion of its item that is only queued", async () => {
  const copy = server.backUp();
  const device = await openDevice(1);
  const id = await device.take();
  await device.round();
  await rollBack(copy);
  await device.sync();
  await device.phone.submit(change("item.delete", { itemId: item.id, expected: 5 }));
  await device.send();
  await api.post("/transactions", receive(item, 1)).expect(201);
  await device.round();
  expect(await published()).toEqual([id]);
});

describe("a photo and an issue that the backup lacks", () => {
  const asDevice = ({ values, files }) => ({
    ...{ storage: memoryStorage(values), lock: createLocalLock() },
    openFolder: memoryFolders({ files }),
  });
  const sessionAt = (address) => {
    const { user, member } = server.unit.people[3];
    return { server: address, user, memberships: [member] };
  };
  const newAddress = "https://new.unit.example";
  let old, id;

  beforeEach(async () => {
    const copy = server.backUp();
    old = await openDevice(3);
    id = await old.take(change("transaction", { type: "issue", itemId: item.id, quantity: 2, toFrom: "Bay 1" }));
    await old.round();
    await rollBack(copy);
  });

  async function expectBack({ values, files }) {
    const device = await openDevice(3, { address: newAddress, values, files });
    await device.round();
    expect([device.phone.view().item(item.id).quantity, device.phone.view().photosOf(item.id)]).toMatchObject([
      3,
      [{ id }],
    ]);
  }

  test("reach the server's new address from a phone, through a sign-out", async () => {
    await signOut(old);
    await carryOver(asDevice(old), sessionAt(newAddress));
    await expectBack(old);
    expect([...old.files.keys(), ...old.values.keys()].filter((key) => key.includes("127.0.0.1"))).toEqual([]);
  });

  test("reach it from a browser, through a file", async () => {
    const fresh = { values: new Map(), files: new Map() };
    await unpackWork(asDevice(fresh), sessionAt(newAddress), await packWork(asDevice(old), sessionAt(server.url)));
    await expectBack(fresh);
  });
});

test.each([
  [29, 1],
  [31, 0],
])("a sign-out %i days after an upload leaves %i of the user's own photos", async (days, kept) => {
  const device = await openDevice(3);
  await device.take();
  await device.round();
  for (let day = 0; day < days; day++) {
    passTime(DAY);
    await addItem({ nomenclature: "BOLT" });
    await rounds(device, device);
  }
  await signOut(device);
  expect(device.files.size).toBe(kept);
});
