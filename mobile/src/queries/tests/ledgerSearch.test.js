import { v7 as uuid } from "uuid";
import { transactions } from "../../../../backend/database/tables.js";
import { backendForFile } from "../../../../backend/tests/support/backend.js";
import { issue, receive, turnIn } from "../../../../backend/tests/support/changes.js";
import { createSwitchboard } from "../../../../backend/tests/support/switchboard.js";
import { newUnit } from "../../../../backend/tests/support/unit.js";
import { openPhone } from "../../../../simulation/phone.js";
import { totalsOf, transactionsOnDevice } from "../ledger.js";

const backend = backendForFile();
const pageOf = async ({ viewer }, query) => (await viewer.get("/transactions").query(query).expect(200)).body;
const send = ({ admin }, ...changes) => admin.post("/changes", { changes }).expect(200);
const briefly = (totals) => totals.map(({ nomenclature, byType }) => [nomenclature, byType]);

describe("a search of the log", () => {
  const made = {};
  let unit, phone;

  beforeAll(async () => {
    unit = await newUnit(backend);
    const oil = await unit.addItem({ nomenclature: "OIL,ENGINE", niin: "011784725", unitOfIssue: "GL" });
    Object.assign(made, {
      delivery: receive(oil, 50, { jobRef: "W11TST61230002", toFrom: "Test depot" }),
      job12: issue(oil, 1, { jobRef: "WO-12", toFrom: "SGT O’Example" }),
      job120: issue(oil, 1, { jobRef: "WO-120", toFrom: "SPC Peña-Example" }),
      dated: issue(oil, 1, { jobRef: "2027-0045", note: "Spilled by the generator" }),
    });
    await send(unit, ...Object.values(made));
    const other = await newUnit(backend, "Other test unit");
    await send(other, issue(await other.addItem({ quantity: 1 }), 1, { jobRef: "WO-12" }));
    phone = openPhone({ server: backend.url, person: unit.lead });
    await phone.syncOnce();
  });

  test.each([
    ["WO-12", "job12"],
    ["wo12", "job12"],
    ["WO 120", "job120"],
    ["12", "job12"],
    ["WO-1", ""],
    ["20270045", "dated"],
    ["2027-0045", "dated"],
    ["o'example", "job12"],
    ["pena", "job120"],
    ["w11tst61230002", "delivery"],
    ["0002", "delivery"],
    ["gener", "dated"],
    ["engine sgt", "job12"],
    ["NSN 9150-01-178-4725", "dated delivery job12 job120"],
    ["%", ""],
  ])("for %s finds, on the server and on a device: %s", async (q, names) => {
    const namesOf = (rows) =>
      Object.keys(made)
        .filter((name) => rows.some(({ id }) => id === made[name].clientId))
        .sort()
        .join(" ");
    const page = await pageOf(unit, { q });
    expect([namesOf(page.transactions), namesOf(transactionsOnDevice(phone.view(), { q }))]).toEqual([names, names]);
    expect(page.transactions).toHaveLength(names.split(" ").filter(Boolean).length);
  });
});

test("totals count each transaction once, from when it is queued until it has been pulled", async () => {
  const unit = await newUnit(backend);
  const oil = await unit.addItem({ nomenclature: "OIL", unitOfIssue: "GL", quantity: 50 });
  await send(unit, issue(oil, 0.1), issue(oil, 0.2), issue(oil, 9, { jobRef: "WO-10" }));
  const line = createSwitchboard();
  const phone = openPhone({ server: backend.url, person: unit.lead, adapter: line.adapter });
  await phone.syncOnce();
  const filter = { q: "WO-1" };
  const shown = (page) => briefly(totalsOf(phone.view(), page, transactionsOnDevice(phone.view(), filter)));
  const before = await pageOf(unit, { ...filter, limit: 1 });
  const expected = [["OIL", { issue: 0.3, turn_in: 0.05 }]];

  const queued = turnIn(oil, 0.05);
  await phone.submit(queued);
  expect([shown(undefined), shown(before)]).toEqual([expected, expected]);
  // The server has it, and the phone has not heard.
  await unit.lead.post("/changes", { changes: [phone.view().pending[0].change] }).expect(200);
  const after = await pageOf(unit, { ...filter, limit: 1 });
  expect(shown(after)).toEqual(expected);
  await phone.syncOnce();
  expect([shown(before), shown(after)]).toEqual([expected, expected]);
});

test("pages and totals of a long ledger miss nothing and repeat nothing, under other filters too", async () => {
  const unit = await newUnit(backend);
  const bolt = await unit.addItem({ nomenclature: "BOLT", quantity: 1 });
  const [model] = await unit.ledgerOf(bolt);
  const start = Date.parse("2026-01-01");
  // Seven at each moment, so that a stretch or a page can end among equals.
  const rows = Array.from({ length: 21_000 }, (_, at) => ({
    ...model,
    id: uuid(),
    line: at + 1,
    type: at % 3 ? "issue" : "turn_in",
    jobRef: at % 20 ? "WO-70" : "WO-7",
    occurredAt: new Date(start + Math.floor(at / 7)).toISOString(),
  }));
  await transactions.insert(backend.services.db, rows);

  const first = await pageOf(unit, { q: "WO-7", limit: 400 });
  const found = [...first.transactions];
  for (let page = first; page.next; found.push(...page.transactions)) {
    page = await pageOf(unit, { q: "WO-7", limit: 400, after: page.next });
  }
  expect(found.map(({ id }) => id)).toEqual(
    rows
      .filter(({ jobRef }) => jobRef === "WO-7")
      .map(({ id }) => id)
      .reverse(),
  );
  expect(briefly(first.totals)).toEqual([["BOLT", { issue: 700, turn_in: 350 }]]);

  const [from, to] = [rows[420].occurredAt, rows[16_800].occurredAt];
  expect(briefly((await pageOf(unit, { q: "WO-7", type: "turn_in", from, to })).totals)).toEqual([
    ["BOLT", { turn_in: 273 }],
  ]);
});
