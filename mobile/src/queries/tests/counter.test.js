import { idOfName } from "@benchstock/domain/custody.js";
import { labelCode } from "@benchstock/domain/labelCodes.js";
import { idOfLot } from "@benchstock/domain/lots.js";
import { v7 as uuid } from "uuid";
import { backendForFile } from "../../../../backend/tests/support/backend.js";
import { change, issue, receive } from "../../../../backend/tests/support/changes.js";
import { newUnit } from "../../../../backend/tests/support/unit.js";
import { memoryStorage, openPhone } from "../../../../simulation/phone.js";
import { createKeystrokeLog } from "../../utils/keystrokes.js";
import { lastTimeOf, withLastTime } from "../counter/lastTime.js";
import { emptyList, isQuestion, withLineChanged, withoutLine, withoutSaved } from "../counter/list.js";
import { undoOf } from "../undo.js";
import { returnableAmong, returnOn } from "../counter/returning.js";
import { withScan } from "../counter/scans.js";

const backend = backendForFile();
let unit;

beforeEach(async () => (unit = await newUnit(backend)));

const label = (kind, { id }) => labelCode(unit.organization.id, kind, id);
const badge = (name) => label("person", { id: idOfName(name) });
const addTool = (fields) => unit.addItem({ category: "tool", quantity: 5, ...fields });
const lend = (item, what, toFrom) => unit.admin.post("/transactions", issue(item, what, { toFrom })).expect(201);
const reasons = ({ misses }) => misses.map(({ reason }) => reason);

async function openCounter(options) {
  const phone = openPhone({ server: backend.url, person: unit.maintainer, ...options });
  await phone.syncOnce();
  const context = () => ({ view: phone.view(), newId: uuid });
  const scan = (list, ...codes) => codes.reduce((before, code) => withScan(context(), before, code), list);
  return { phone, context, scan };
}

test("an issue's scan adds exactly what it names, or says why not", async () => {
  const own = await unit.addItem({ niin: "010000001", quantity: 5 });
  const theirs = await unit.addItem({ niin: "010000001", sectionId: unit.sections.b.id });
  const meter = await unit.addSerialized(["S100", "S200", "S300"]);
  const [out, first] = meter.serials;
  await lend(meter, out, "Test A");
  const { scan } = await openCounter();

  const list = scan(emptyList("issue"), "5310-01-000-0001", label("item", meter), label("item", own));
  expect(list.lines).toMatchObject([{ itemId: own.id, amount: "2" }, { among: [{ itemId: meter.id }] }]);
  const answered = scan(list, "S200");
  expect(answered.lines).toMatchObject([{ serialId: first.id }, { itemId: own.id }]);

  const missed = scan(answered, "S200", "S100", label("item", theirs), "washer", labelCode(uuid(), "item", own.id));
  expect(missed.lines).toEqual(answered.lines);
  expect(reasons(missed)).toEqual(["foreign", "unknown", "otherSection", "serial_issued", "listed"]);
});

test("a lot's label chooses that lot, and still finds its item once the lot has run out", async () => {
  const oil = await unit.addItem({ category: "pol", quantity: 0 });
  for (const [lot, dueOn] of Object.entries({ OLD: "2020-01-31", GOOD: "2090-01-31" })) {
    await unit.admin.post("/transactions", receive(oil, 5, { lot, dueOn })).expect(201);
  }
  const [old, good, gone] = ["OLD", "GOOD", "GONE"].map((lot) => idOfLot(oil.id, lot));
  const labelOf = (lotId) => labelCode(unit.organization.id, "lot", oil.id, lotId);
  const { scan } = await openCounter();
  expect(scan(emptyList("issue"), label("item", oil), ...[old, good, old, old].map(labelOf)).lines).toMatchObject([
    { itemId: oil.id, lotId: old, amount: "3" },
    { itemId: oil.id, lotId: undefined, amount: "2" },
  ]);
  expect(scan(emptyList("issue"), labelOf(gone)).lines).toMatchObject([{ itemId: oil.id, lotId: undefined }]);
});

test("a turn-in keeps each scanned lot apart, also one that has run out, and is by the person at the window", async () => {
  const [oil, tool] = [await unit.addItem({ category: "pol", quantity: 0 }), await addTool()];
  for (const lot of ["A", "B"]) await unit.admin.post("/transactions", receive(oil, 2, { lot })).expect(201);
  await unit.admin.post("/transactions", issue(oil, 2, { lot: "A", toFrom: "Test A" })).expect(201);
  await lend(tool, 1, "Test A");
  const [a, b] = ["A", "B"].map((lot) => idOfLot(oil.id, lot));
  const labelOf = (lotId) => labelCode(unit.organization.id, "lot", oil.id, lotId);
  const { scan } = await openCounter();
  expect(scan(emptyList("return"), badge("Test A"), ...[a, b, a].map(labelOf))).toMatchObject({
    name: "Test A",
    lines: [{ lotId: a, amount: "2" }, { lotId: b, amount: "1" }, { itemId: tool.id }],
  });
  expect(scan(emptyList("issue"), ...[a, a, b].map(labelOf)).lines).toMatchObject([{ amount: "3" }]);
});

test("in an exchange, a scan of the fitted serial names the old part", async () => {
  const starter = await unit.addSerialized(["NEW", "OLD"]);
  const [fresh, old] = starter.serials;
  await unit.admin.post("/transactions", issue(starter, old, { fitted: true, equipment: "TRUCK-12" })).expect(201);
  const { scan } = await openCounter();
  const list = scan(emptyList("issue"), label("serial", fresh));
  expect(reasons(scan(list, label("serial", old)))).toEqual(["serial_fitted"]);
  expect(scan(withLineChanged(list, list.lines[0].id, { exchanges: true }), label("serial", old))).toMatchObject({
    lines: [{ serialId: fresh.id, serialNumber: "OLD" }],
    misses: [],
  });
});

test("the next person's label does not take over an unconfirmed list", async () => {
  const tool = await addTool();
  for (const name of ["Test A", "Test B"]) await lend(tool, 1, name);
  const { scan } = await openCounter();
  const list = scan(emptyList("issue"), badge("Test B"), badge("Test A"), label("item", tool), badge("Test B"));
  expect([list.name, ...reasons(list)]).toEqual(["Test A", "anotherPerson"]);
});

test("a return asks only about what several people hold, and never guesses another's loan", async () => {
  const [shared, alsoShared, single] = [await addTool(), await addTool(), await addTool()];
  for (const tool of [shared, alsoShared]) for (const name of ["Test A", "Test B"]) await lend(tool, 1, name);
  await lend(single, 2, "Test A");
  const { scan, context } = await openCounter();
  const [sharedCode, alsoSharedCode, singleCode] = [shared, alsoShared, single].map((tool) => label("item", tool));

  const thrice = scan(emptyList("return"), singleCode, singleCode, singleCode);
  expect([thrice.lines[0].amount, ...reasons(thrice)]).toEqual(["2", "listed"]);

  const asked = scan(emptyList("return"), sharedCode, alsoSharedCode);
  const [question] = asked.lines;
  const [, ofB] = returnableAmong(context().view, asked, question.among);
  const answered = returnOn(context(), withoutLine(asked, question.id), ofB);
  expect(answered.lines.map(({ personId }) => personId)).toEqual([ofB.personId, ofB.personId]);
  expect(isQuestion(scan(answered, sharedCode).lines[0])).toBe(true);

  const all = scan(emptyList("return"), badge("Test A"));
  expect(all.lines.map(({ amount }) => amount)).toEqual(["1", "1", "2"]);
  const ticked = scan(withLineChanged(all, all.lines[2].id, { isKept: true }), singleCode);
  expect(ticked.lines[0]).toMatchObject({ itemId: single.id, amount: "1", isKept: false });
});

test("a scan confirms the line of the person who was chosen, and closes nobody else's loan", async () => {
  const drill = await addTool();
  for (const name of ["Test A", "Test B"]) await lend(drill, 1, name);
  const { scan } = await openCounter();
  const [code, ofA] = [label("item", drill), { personId: idOfName("Test A"), amount: "1", seen: 1 }];

  const confirmed = scan(emptyList("return"), badge("Test A"), code);
  expect(confirmed).toMatchObject({ lines: [ofA], misses: [] });
  expect(scan(emptyList("return"), code, badge("Test A")).lines).toMatchObject([ofA]);
  // Only a second drill can be the other's.
  expect(scan(confirmed, code).lines).toMatchObject([{ among: [{ itemId: drill.id }] }, ofA]);
  expect(scan(emptyList("return"), code, code, badge("Test A")).lines).toMatchObject([ofA, { among: [{}] }]);
});

test("last time is a person's last tools, without what was undone or is still held, and with a serial that is there", async () => {
  const [wrench, jack, mistake] = [await addTool(), await addTool(), await addTool()];
  const meter = await unit.addSerialized(["S100", "S200"]);
  const nuts = await unit.addItem({ quantity: 9, unitOfIssue: "HD" });
  const { phone, context } = await openCounter();
  const toA = { toFrom: "Test A", jobRef: "WO-1", handoverId: uuid() };
  const drawn = [
    issue(wrench, 2, toA),
    issue(jack, 1, toA),
    issue(meter, meter.serials[0], toA),
    issue(nuts, 0.04, toA),
  ];
  await phone.submit(...drawn);
  await phone.submit(
    ...[drawn[0], drawn[2]].map((line) => ({ ...line, type: "turn_in", clientId: uuid(), handoverId: undefined })),
  );
  await phone.submit(issue(meter, meter.serials[0], { toFrom: "Test B" }));
  await phone.submit(issue(nuts, 1, { toFrom: "Test A", jobRef: "WO-2", handoverId: uuid() }));
  const wrong = issue(mistake, 1, { toFrom: "Test A", jobRef: "WO-3", handoverId: uuid() });
  await phone.submit(wrong);
  await phone.submit({ ...undoOf(phone.view(), phone.view().state.transaction(wrong.clientId)), clientId: uuid() });

  const list = withLastTime(context(), { ...emptyList("issue"), name: "test a" });
  expect(list.jobRef).toBe("WO-2");
  expect(list.lines).toHaveLength(3);
  for (const line of [
    { itemId: wrench.id, amount: "2" },
    { serialId: meter.serials[1].id },
    { itemId: nuts.id, amount: "4", inPieces: true },
  ])
    expect(list.lines).toContainEqual(expect.objectContaining(line));
  expect(withLastTime(context(), list)).toBe(list);
  expect(lastTimeOf(phone.view(), "Test C")).toEqual({ issues: [] });
});

test("a crash at any write leaves all of a handover or none, and a list that was stored does not come back", async () => {
  const items = [await unit.addItem({ quantity: 9 }), await unit.addItem({ quantity: 9 })];
  const { phone, scan } = await openCounter();
  const list = scan({ ...emptyList("issue"), name: "Test A" }, ...items.map((item) => label("item", item)));
  const changes = list.lines.map(({ id, itemId }) => issue({ id: itemId }, 1, { clientId: id }));
  const open = async (...storage) => {
    const reopened = openPhone({ server: backend.url, person: unit.maintainer, storage: memoryStorage(...storage) });
    return reopened.refresh().then(() => reopened);
  };

  const seen = [];
  for (let writes = 0; writes <= 4; writes++) {
    const values = new Map(phone.storage.values);
    let left = writes;
    const dying = await open(values, () => left-- <= 0 && Promise.reject(new Error("Crash")));
    await Promise.allSettled([dying.submit(...changes)]);
    const next = await open(values);
    seen.push([next.view().pending.length, withoutSaved(next.view(), list).lines.length]);
    await next.submit(issue(items[0], 1));
    expect((await open(values)).view().pending).toHaveLength(seen.at(-1)[0] + 1);
  }
  expect(seen).toEqual([...Array(4).fill([0, 2]), [2, 0]]);

  await expect(phone.submit(issue(items[0], 5), issue(items[0], 5))).rejects.toThrow("Only 4 EA on hand.");
  expect(phone.view().pending).toEqual([]);
});

test("a corrected line rejoins its handover, which is signed once", async () => {
  const { maintainer } = unit;
  const [item, handoverId] = [await unit.addItem({ quantity: 1 }), uuid()];
  const refused = issue(item, 2, { handoverId });
  await maintainer.post("/transactions", refused).expect(409);
  const sign = (path) =>
    maintainer.post(`/handovers/${handoverId}/signature`, change(undefined, { name: "Test A", path, lineIds: [] }));
  await sign('M1 1"/><script>').expect(422);
  await sign("M1 1L9 9").expect(201);
  await sign("M2 2L9 9").expect(409);
  await unit.lead.post("/transactions", change("transaction", { ...issue(item, 1), replaces: refused.clientId }));
  expect((await unit.viewer.get(`/handovers/${handoverId}`)).body).toMatchObject({
    transactions: [{ quantity: 1 }],
    signature: { path: "M1 1L9 9", userName: "Test maintainer" },
  });
});

test("a scan is told from typing by its pace, and our own label at any pace", () => {
  function typing(...runs) {
    const log = createKeystrokeLog();
    let [at, before] = [0, ""];
    for (const [keys, gap] of runs) {
      at += 500;
      for (const text of keys) {
        log.note({ text, at: (at += gap), before });
        before += text;
      }
    }
    return log.end(at + runs.at(-1)[1]);
  }
  const code = label("item", { id: uuid() });
  expect(typing(["WO-1234", 120])).toBeNull();
  expect(typing(["WO-1", 120], ["010000001", 10])).toEqual({ payload: "010000001", before: "WO-1" });
  expect(typing(["JOBS1", 120], [`]Q1${code}`, 200])).toEqual({ payload: code, before: "JOBS1" });
});
