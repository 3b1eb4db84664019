import { PROTOCOL, PROTOCOL_HEADER } from "@benchstock/domain/protocol.js";
import { getAdapter } from "axios";
import { backendForFile } from "../../../../backend/tests/support/backend.js";
import { change, issue } from "../../../../backend/tests/support/changes.js";
import { newUnit } from "../../../../backend/tests/support/unit.js";
import { memoryStorage, openPhone } from "../../../../simulation/phone.js";
import { fromSegment } from "../segments.js";

const backend = backendForFile();
const http = getAdapter("http");
let unit, item, storage;

const open = (adapter) => openPhone({ server: backend.url, person: unit.admin, storage, adapter });

beforeEach(async () => {
  unit = await newUnit(backend);
  item = await unit.addItem({ quantity: 4 });
  storage = memoryStorage();
  await open().syncOnce();
});

/** Makes the stored cache what an app with other records would have left. */
function asFilledByAnOlderApp(unknownList) {
  for (const [key, text] of storage.values) {
    const {
      filledBy,
      listKeys,
      [unknownList]: dropped,
      ...known
    } = key.includes("/rows/") ? fromSegment(text) : JSON.parse(text);
    storage.values.set(key, JSON.stringify(known));
  }
}

async function expectToWait(phone, code) {
  await phone.submit(issue(item, 1));
  for (let round = 0; round < 4; round++) await expect(phone.syncOnce()).rejects.toMatchObject({ code });
  expect(phone.view().pending).toMatchObject([{ setAside: false }]);
  expect([phone.view().item(item.id).quantity, (await unit.readItem(item)).quantity]).toEqual([3, 4]);
  await open().syncOnce();
  expect((await unit.readItem(item)).quantity).toBe(3);
}

test.each([
  [1, "server_outdated"],
  [-1, "app_outdated"],
])("an app %d from the server's version keeps its queue, and says %s", (step, code) => {
  const phone = open((config) => http({ ...config, headers: config.headers.set(PROTOCOL_HEADER, PROTOCOL + step) }));
  return expectToWait(phone, code);
});

test("an updated app sends nothing to a server that names no version", () => {
  asFilledByAnOlderApp();
  const phone = open(async (config) => {
    const response = await http(config);
    return { ...response, data: { ...JSON.parse(response.data), protocol: undefined } };
  });
  return expectToWait(phone, "server_outdated");
});

test("an app that has learnt a record pulls its rows, and shows the old ones meanwhile", async () => {
  const meter = await unit.addSerialized(["S1"]);
  const changes = Array.from({ length: 400 }, () => change("item.create", { ...item, id: undefined, quantity: 0 }));
  for (let batch = 0; batch < 3; batch++) {
    await unit.admin.post("/changes", { changes: changes.map((each) => ({ ...each, ...change(each.kind) })) });
  }
  await open().syncOnce();
  asFilledByAnOlderApp("serials");

  const phone = open();
  await phone.refresh();
  expect(phone.view().serialsOf(meter.id)).toEqual([]);
  const counts = new Set();
  phone.subscribe(({ view }) => counts.add(view.findItems().length));
  await phone.syncOnce();
  expect([phone.view().serialsOf(meter.id).length, ...counts]).toEqual([1, 1202]);
});
