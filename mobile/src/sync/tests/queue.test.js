import { jest } from "@jest/globals";
import { backendForFile } from "../../../../backend/tests/support/backend.js";
import { change, issue, turnIn } from "../../../../backend/tests/support/changes.js";
import { createSwitchboard } from "../../../../backend/tests/support/switchboard.js";
import { newUnit, PASSWORD } from "../../../../backend/tests/support/unit.js";
import { memoryStorage, openPhone } from "../../../../simulation/phone.js";
import { createLocalLock } from "../../platform/localLock.js";
import { systemClock } from "../loop.js";

const backend = backendForFile();
const hurriedClock = { ...systemClock, setTimeout: (run, delay) => setTimeout(run, delay / 100) };
let unit, lead, maintainer;

beforeEach(async () => {
  unit = await newUnit(backend);
  ({ lead, maintainer } = unit);
});
afterEach(() => jest.restoreAllMocks());

async function phoneOf(person, options) {
  const line = createSwitchboard();
  const phone = {
    ...openPhone({ server: backend.url, person, adapter: line.adapter, clock: hurriedClock, ...options }),
    line,
  };
  await phone.syncOnce();
  return phone;
}

const shown = (phone, { id }) => phone.view().item(id).quantity;
const issuesOf = async (item) => (await unit.ledgerOf(item)).filter(({ type }) => type === "issue");
const drained = (phone) => new Promise((resolve) => phone.subscribe(({ view }) => view.pending.length || resolve()));

async function syncInTurn(...phones) {
  for (const phone of phones) await phone.syncOnce();
}

test("two offline phones issue the last unit: one lands, one is reviewed, and both show 0", async () => {
  const item = await unit.addItem({ quantity: 1 });
  const [first, second] = [await phoneOf(lead), await phoneOf(maintainer)];
  for (const phone of [first, second]) await phone.submit(issue(item, 1));
  await syncInTurn(first, second, first);
  for (const phone of [first, second]) {
    expect(shown(phone, item)).toBe(0);
    expect(phone.view().reviews()).toMatchObject([
      { userName: "Test maintainer", change: { toFrom: "Test mechanic" } },
    ]);
  }
});

test("a serial issued and turned in offline stays with whoever really took it", async () => {
  const item = await unit.addSerialized(["S1"]);
  const [serial] = item.serials;
  const phone = await phoneOf(maintainer);
  await phone.submit(issue(item, serial));
  await phone.submit(turnIn(item, serial));
  await lead.post("/transactions", issue(item, serial, { toFrom: "Real holder" })).expect(201);
  await phone.syncOnce();
  expect(
    phone
      .view()
      .reviews()
      .map(({ code }) => code)
      .sort(),
  ).toEqual(["issue_refused", "serial_unavailable"]);
  expect([phone.view().serial(serial.id).holder, shown(phone, item)]).toEqual(["Real holder", 0]);
});

test("a stale turn-in does not take a serial from its next holder", async () => {
  const item = await unit.addSerialized(["S1"]);
  const [serial] = item.serials;
  await lead.post("/transactions", issue(item, serial)).expect(201);
  const phone = await phoneOf(maintainer);
  await phone.submit(turnIn(item, serial));
  await lead.post("/changes", { changes: [turnIn(item, serial), issue(item, serial, { toFrom: "Next holder" })] });
  await phone.syncOnce();
  expect([phone.view().serial(serial.id).holder, phone.view().reviews().length]).toEqual(["Next holder", 1]);
});

test("two offline phones both add serial S1, and one goes to review", async () => {
  const item = await unit.addSerialized([]);
  const phones = [await phoneOf(lead), await phoneOf(unit.admin)];
  for (const phone of phones) await phone.submit(change("serial.create", { itemId: item.id, serialNumber: "S1" }));
  await syncInTurn(...phones);
  expect(phones[1].view().serialsOf(item.id)).toHaveLength(1);
  expect(phones[1].view().reviews()).toMatchObject([{ code: "duplicate_serial" }]);
});

test("three issues survive a lost reply and an ended session, and none is ever shown twice", async () => {
  const item = await unit.addItem({ quantity: 10 });
  const phone = await phoneOf(maintainer);
  for (let times = 0; times < 3; times++) await phone.submit(issue(item, 1));
  const seen = new Set();
  phone.subscribe(({ view }) => seen.add(view.item(item.id).quantity));
  phone.line.loseNextReply();
  phone.line.forceNext(503, { route: "pull" });
  await expect(phone.syncOnce()).rejects.toThrow();
  await maintainer.post("/auth/signout").expect(204);
  await expect(phone.syncOnce()).rejects.toMatchObject({ status: 401 });
  expect(phone.view().pending).toHaveLength(3);

  maintainer.token = (await lead.post("/auth/signin", { email: maintainer.user.email, password: PASSWORD })).body.token;
  maintainer.token = (await phone.client.post("/auth/org", { orgId: unit.organization.id })).token;
  await phone.syncOnce();
  expect([[...seen], phone.view().pending, (await issuesOf(item)).length]).toEqual([[7], [], 3]);
});

test.each([503, 429, 409])("after one %d, the queue drains by itself", async (status) => {
  const item = await unit.addItem({ quantity: 10 });
  const phone = await phoneOf(maintainer);
  await phone.submit(issue(item, 1));
  phone.line.forceNext(status, { route: "POST /changes" });
  phone.start(Infinity);
  await drained(phone);
  await phone.stop();
  expect(await issuesOf(item)).toHaveLength(1);
});

test("one person's queue is neither sent nor shown as the next person's", async () => {
  const item = await unit.addItem({ quantity: 10 });
  const storage = memoryStorage();
  const first = await phoneOf(maintainer, { storage });
  for (const quantity of [1, 2]) await first.submit(issue(item, quantity));
  await first.clearCache();
  const second = await phoneOf(lead, { storage });
  expect([shown(second, item), second.view().pending, await issuesOf(item)]).toEqual([10, [], []]);
  await phoneOf(maintainer, { storage });
  expect(await issuesOf(item)).toMatchObject(Array(2).fill({ userName: "Test maintainer" }));
});

test("thousands of rows in one millisecond, another between pages, and a clock going back all reach the phone", async () => {
  const phone = await phoneOf(maintainer);
  const clock = jest.spyOn(Date.prototype, "toISOString").mockReturnValue("2027-01-01T00:00:00.000Z");
  const create = () =>
    change("item.create", { sectionId: unit.sections.a.id, nomenclature: "X", category: "other", unitOfIssue: "EA" });
  const batches = Array.from({ length: 5 }, () => Array.from({ length: 500 }, create));
  for (const changes of batches) await lead.post("/changes", { changes }).expect(200);
  clock.mockReturnValue("2020-01-01T00:00:00.000Z");
  let edit;
  phone.subscribe(() => (edit ??= lead.patch(`/items/${batches[0][0].clientId}`, { location: "MOVED" }).then()));
  await phone.syncOnce();
  await edit;
  await phone.syncOnce();
  expect([phone.view().findItems().length, phone.view().findItems({ query: "moved" }).length]).toEqual([2500, 1]);
});

test("someone who joins later gets the old items", async () => {
  const item = await unit.addItem({ quantity: 3 });
  expect(shown(await phoneOf(await unit.enroll("viewer")), item)).toBe(3);
});

test("confirming stores that change and nothing else, and a refused write shows nothing", async () => {
  const item = await unit.addItem({ quantity: 10 });
  const written = [];
  let isFull = false;
  const storage = memoryStorage(new Map(), (key) =>
    isFull ? Promise.reject(new Error("Disk is full")) : written.push(key),
  );
  const phone = await phoneOf(maintainer, { storage });
  const confirmed = issue(item, 1);
  [isFull, written.length] = [true, 0];
  await expect(phone.submit(confirmed)).rejects.toThrow("Disk is full");
  expect(shown(phone, item)).toBe(10);
  isFull = false;
  await Promise.all([1, 2, 3].map(() => phone.submit(confirmed)));
  expect([shown(phone, item), written]).toEqual([9, [expect.stringContaining(confirmed.clientId)]]);
});

test("an idle pull changes nothing on screen", async () => {
  const phone = await phoneOf(maintainer);
  const before = phone.snapshot();
  await phone.syncOnce();
  expect(phone.snapshot()).toBe(before);
});

test("the stored cache stays small however often rows change, and two tabs agree on it", async () => {
  const item = await unit.addItem();
  const shared = { storage: memoryStorage(), lock: createLocalLock() };
  const tabs = [await phoneOf(lead, shared), await phoneOf(lead, shared)];
  for (let minLevel = 1; minLevel <= 120; minLevel++) {
    const tab = tabs[minLevel % 2];
    await tab.submit(change("item.update", { itemId: item.id, minLevel }));
    await tab.syncOnce();
  }
  expect(shared.storage.values.size).toBeLessThan(50);
  for (const tab of [...tabs, openPhone({ server: backend.url, person: lead, ...shared })]) {
    await tab.refresh();
    expect([tab.view().item(item.id).minLevel, tab.view().pending]).toEqual([120, []]);
  }
});
