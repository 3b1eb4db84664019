import { ledgerCsv } from "@benchstock/domain/ledgerCsv.js";
import Papa from "papaparse";
import { v7 as uuid } from "uuid";
import { backendForFile } from "../../../../backend/tests/support/backend.js";
import { issue, turnIn } from "../../../../backend/tests/support/changes.js";
import { at, shelfOf } from "../../../../backend/tests/support/shelf.js";
import { newUnit } from "../../../../backend/tests/support/unit.js";
import { openPhone } from "../../../../simulation/phone.js";
import { dailyTotals } from "../dailyTotals.js";
import { markedBatches, totalsOf, transactionsOnDevice } from "../ledger.js";
import { canUndo } from "../undo.js";

const backend = backendForFile();
const starts = [new Date(Date.now() - 3_600_000).toISOString()];
const handoverId = uuid();
let unit, oil, phone, kept, mistaken, partlyBack;

const send = (...changes) => unit.admin.post("/changes", { changes }).expect(200);
const read = async (route, query) => (await unit.viewer.get(route).query(query).expect(200)).body;
const undo = (line) => turnIn(oil, line.quantity, { undoes: line.clientId, isUndo: true });
const remarksIn = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data.map((row) => row.Remark);

beforeEach(async () => {
  unit = await newUnit(backend);
  oil = await unit.addItem({ nomenclature: "OIL", quantity: 50 });
  [kept, mistaken, partlyBack] = [1, 4, 6].map((quantity) => issue(oil, quantity, { handoverId }));
  await send(kept, mistaken, partlyBack, turnIn(oil, 2, { issueId: partlyBack.clientId }));
  await send(undo(mistaken), undo(partlyBack));
  phone = openPhone({ server: backend.url, person: unit.lead });
  await phone.syncOnce();
});

test("the server marks an undone line, also where the filter leaves its Undo out", async () => {
  const undoneOf = ({ transactions }) => Object.fromEntries(transactions.map((line) => [line.quantity, line.undone]));
  expect(undoneOf(await read("/transactions", { type: "issue" }))).toEqual({ 4: 4, 6: 4 });
  expect(undoneOf(await read(`/handovers/${handoverId}`))).toEqual({ 4: 4, 6: 4 });
  const { text } = await unit.viewer.get("/transactions.csv?type=issue").expect(200);
  expect(remarksIn(text)).toEqual(["Partly undone", "Undone", ""]);
});

test("totals count neither an Undo nor what it undid, in one page or several, and offline", async () => {
  const filter = { q: "WO-1" };
  const offline = totalsOf(phone.view(), undefined, transactionsOnDevice(phone.view(), filter));
  const pages = [await read("/transactions", filter), await read("/transactions", { ...filter, limit: 1 })];
  for (const [total] of [offline, ...pages.map(({ totals }) => totals)])
    expect(total.byType).toEqual({ issue: 3, turn_in: 2 });
});

test("the chart counts no issue that was wholly undone, and no Undo of a turn-in", async () => {
  const back = turnIn(oil, 1);
  await send(back, issue(oil, 1, { undoes: back.clientId, isUndo: true }));
  await phone.syncOnce();
  expect(await read("/summary/daily", { starts: starts[0] })).toEqual({ totals: [2] });
  expect(await read("/summary/daily", { starts: starts[0], section: unit.sections.b.id })).toEqual({ totals: [0] });
  expect(dailyTotals(phone.view(), null, { starts })).toEqual([2]);
});

test("an Undo that is still queued leaves the totals, and is marked in an export", async () => {
  const filter = { q: "WO-1", type: "issue" };
  const page = await read("/transactions", filter);
  await phone.submit(undo(kept));
  const view = phone.view();
  expect(totalsOf(view, page, transactionsOnDevice(view, filter))[0].byType).toEqual({ issue: 2 });
  let csv = "";
  for await (const part of ledgerCsv("UTC", markedBatches(view, [page.transactions]), view.item)) csv += part;
  expect(remarksIn(csv)).toEqual(["Partly undone", "Undone", "Undone"]);
});

test("a serial's turn-in offers no Undo once the serial has gone out again, unless that was undone", async () => {
  const meter = await shelfOf(unit).serials("M-1");
  const [serial] = meter.serials;
  const [back, mistake, backAgain] = [
    turnIn(meter, serial, at(40)),
    issue(meter, serial, at(30)),
    turnIn(meter, serial, at(10)),
  ];
  async function offersUndo(...changes) {
    await phone.syncOnce();
    return changes.map(({ clientId }) => canUndo(phone.view(), phone.view().state.transaction(clientId)));
  }
  await send(
    issue(meter, serial, at(50)),
    back,
    mistake,
    turnIn(meter, serial, { undoes: mistake.clientId, isUndo: true }),
  );
  expect(await offersUndo(back)).toEqual([true]);
  await send(issue(meter, serial, at(20)), backAgain);
  expect(await offersUndo(back, backAgain)).toEqual([false, true]);
});
