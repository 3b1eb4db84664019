import { v7 as uuid } from "uuid";
import { inTransaction } from "../database/connection.js";
import { items, transactions } from "../database/tables.js";
import { auditRecords } from "../services/auditRecords.js";
import { backendForFile } from "./support/backend.js";
import { adjust, change, issue, receive, turnIn } from "./support/changes.js";
import { at, shelfOf } from "./support/shelf.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
let unit, shelf, send, standing, socket;

beforeAll(async () => {
  unit = await newUnit(backend);
  ({ send, standing } = shelf = shelfOf(unit));
});
beforeEach(async () => (socket = await shelf.tools(3)));

const counted = (item, quantity, fields) => adjust(item, undefined, { counted: quantity, ...fields });
const lost = (fields) => change("incident.report", { cause: "lost", note: "In the field", ...fields });
const restock = (incidentId) => change("incident.settle", { incidentId, result: "restocked", note: "Found" });
const word = (result, fields) => change("surplus.settle", { itemId: socket.id, result, quantity: 1, ...fields });
const unrecorded = (item, what, fields) => turnIn(item, what, { unrecorded: true, ...fields });

async function inOrder(order, ...steps) {
  for (const step of order === "first" ? steps : steps.reverse()) await step();
}

describe("the rule", () => {
  afterEach(async () => expect(await auditRecords(backend.services.db)).toEqual([]));

  test.each(["first", "second"])(
    "a socket that one check misses and the next sees is found, with Post %s",
    async (order) => {
      await shelf.check(socket, 2, 30);
      const [{ id }] = await shelf.reportsOf(socket);
      const next = await shelf.check(socket, 3, 20);
      await inOrder(
        order,
        () => next.post().expect(200),
        () => shelf.codeOf(restock(id)),
      );
      expect(await standing(socket)).toBe("3 in");
    },
  );

  test("a surplus is not added while a loan that has since come back unrecorded could explain it", async () => {
    await send(unrecorded(socket, 1, at(10)), issue(socket, 1, at(40)));
    const check = await shelf.check(socket, 3, 30);
    await check.post().expect(200);
    expect(await standing(socket)).toBe("3 in, asks");
  });

  test("a restock since the count, with another still lost, asks which of them the count saw", async () => {
    await shelf.check(socket, 1, 30);
    const next = await shelf.check(socket, 2, 20);
    await send({ ...restock((await shelf.reportsOf(socket))[0].id), quantity: 1 });
    await next.post().expect(200);
    expect(await standing(socket)).toBe("2 in, 1 missing, asks");
  });

  test("a lost serial that a count sees is found", async () => {
    const meter = await shelf.serials("S1", "S2");
    await shelf.check(meter, [meter.serials[0]], 30);
    const next = await shelf.check(meter, meter.serials, 20);
    await next.post().expect(200);
    expect([await standing(meter), (await next.read()).lines[0].result]).toEqual(["2 in", "found"]);
  });

  test.each(["first", "second"])("one that was put back with no turn-in is not added, with Post %s", async (order) => {
    await send(issue(socket, 1, at(30)));
    const check = await shelf.check(socket, 3, 20);
    await inOrder(
      order,
      () => check.post().expect(200),
      () => send(turnIn(socket, 1)),
    );
    expect([await standing(socket), (await check.read()).lines[0].result]).toEqual(["3 in, asks", "recount"]);
    expect([await shelf.codeOf(word("explained")), await shelf.codeOf(word("extra"))]).toEqual(["ok", "out_of_date"]);
    expect(await standing(socket)).toBe("3 in");
  });

  test("a loan that is closed as of the count explains its surplus", async () => {
    await send(issue(socket, 1, at(30)));
    await (await shelf.check(socket, 3, 20)).post().expect(200);
    await send(turnIn(socket, 1, at(21)));
    expect(await standing(socket)).toBe("3 in");
  });

  test.each([
    ["at a posting", async () => (await shelf.check(socket, 3, 20)).post({ extraItemIds: [socket.id] }).expect(200)],
    ["on the list", async () => (await (await shelf.check(socket, 3, 20)).post()) && send(word("extra"))],
    ["with a count of the item", () => send(counted(socket, 3, { extra: true }))],
  ])("a lead says that it is an extra %s", async (_, say) => {
    await send(issue(socket, 1, at(30)));
    await say();
    expect(await standing(socket)).toBe("3 in, 1 out");
  });

  test("a count of one item finds what is lost, is refused what may be out or broken, and adds the rest", async () => {
    await send(lost({ itemId: socket.id, ...at(40) }), lost({ itemId: socket.id, cause: "broken", ...at(40) }));
    expect((await unit.lead.post("/transactions", counted(socket, 3)).expect(409)).body.code).toBe("may_be_out");
    await send(counted(socket, 2, at(30)));
    expect(await standing(socket)).toBe("2 in, 1 missing");
    await send({ ...restock((await shelf.reportsOf(socket))[0].id), ...at(20) }, counted(socket, 5));
    expect(await standing(socket)).toBe("5 in");
  });

  test.each(["first", "second"])(
    "a surplus that was added goes to a lead once a late loan could explain it, arriving %s",
    async (order) => {
      await send(counted(socket, 4, at(20)));
      await inOrder(
        order,
        () => send(issue(socket, 1, at(40))),
        () => send(receive(socket, 1, at(30))),
      );
      expect(await standing(socket)).toBe("3 in, 1 out, asks");
    },
  );

  test("an import's count finds what is lost, and leaves what may be out for a lead", async () => {
    await send(lost({ itemId: socket.id, ...at(40) }), issue(socket, 1, at(30)), adjust(socket, 2, { expected: 1 }));
    expect(await standing(socket)).toBe("2 in, 1 out, asks");
  });

  test("a count that is not a shift check reports missing tools only if it is told to", async () => {
    await (await shelf.count(socket, 2, 30)).post({ reportsLost: true }).expect(200);
    await send(counted(socket, 1, at(20)));
    expect(await standing(socket)).toBe("1 in, 1 missing");
  });

  test.each(["tool", "serial"])("the only %s is lost, and comes back unrecorded: it is found, once", async (what) => {
    const drill = await (what === "serial" ? shelf.serials("S1") : shelf.tools(1));
    const one = drill.serials?.[0] ?? 1;
    const id = await send(lost({ loanId: await send(issue(drill, one, at(40))), ...at(30) }));
    expect(await shelf.codeOf(unrecorded(drill, one), unit.maintainer)).toBe("ok");
    expect([await shelf.codeOf(restock(id)), await standing(drill)]).toEqual(["incident_settled", "1 in"]);
  });

  test.each(["tool", "serial"])(
    "a %s that came back before its loss was heard of is found when that arrives",
    async (what) => {
      const drill = await (what === "serial" ? shelf.serials("S1") : shelf.tools(1));
      const serial = drill.serials?.[0];
      await send(unrecorded(drill, serial ?? 1, at(20)), lost({ itemId: drill.id, serialId: serial?.id, ...at(30) }));
      expect(await standing(drill)).toBe("1 in");
    },
  );

  test("what comes back closes its own holder's report first. A maintainer finds what is lost, but not broken", async () => {
    const lose = async (toFrom, cause) => send(lost({ loanId: await send(issue(socket, 1, { toFrom })), cause }));
    const [first, , broken] = [await lose("A", "lost"), await lose("B", "lost"), await lose("C", "broken")];
    await send(unrecorded(socket, 1, { toFrom: "B" }));
    const find = (incidentId) =>
      shelf.codeOf(change("incident.settle", { incidentId, result: "found" }), unit.maintainer);
    expect([await find(first), await find(broken), await standing(socket)]).toEqual([
      "ok",
      "invalid",
      "2 in, 1 missing",
    ]);
  });

  test("a tool that was taken for the lost one is lost again when its own issue arrives", async () => {
    await send(lost({ itemId: socket.id, ...at(50) }), unrecorded(socket, 1, at(20)));
    expect(await standing(socket)).toBe("3 in");
    await send(issue(socket, 1, at(30)));
    expect(await standing(socket)).toBe("2 in, 1 missing");
  });

  test("a return that a changed clock leaves before or after its holder's issue is not taken for a lost tool", async () => {
    const returnId = await send(unrecorded(socket, 1, at(20)));
    const undoes = await send(issue(socket, 1, { ...at(40), occurredBy: at(10).occurredAt }));
    await send(lost({ itemId: socket.id, ...at(50) }));
    expect(await standing(socket)).toBe("2 in, 1 out, 1 missing, asks");
    await send(turnIn(socket, 1, { undoes, returnId }));
    expect(await standing(socket)).toMatch(/^2 in, 1 missing/);
  });

  test("a return under another name outlasts a check, until its loan is closed with it, once", async () => {
    const returnId = await send(unrecorded(socket, 1, { toFrom: "Example J", ...at(30) }));
    const undoes = await send(issue(socket, 1, { toFrom: "SGT Example", ...at(40) }));
    await shelf.check(socket, 3, 20);
    expect(await standing(socket)).toBe("3 in, 1 out, asks");
    await send(turnIn(socket, 1, { undoes, returnId }));
    expect(await standing(socket)).toBe("3 in");
    expect(await shelf.codeOf(turnIn(socket, 1, { undoes: await send(issue(socket, 1)), returnId }))).toBe(
      "out_of_date",
    );
  });

  test.each([[[0, 3, 2, 1]], [[0, 3, 1, 2]], [[3, 0, 1, 2]]])(
    "one person's two loans are both closed by returns that arrive in the order %j",
    async (order) => {
      const told = [
        issue(socket, 1, at(50)),
        unrecorded(socket, 1, at(40)),
        issue(socket, 1, at(30)),
        unrecorded(socket, 1, at(20)),
      ];
      await send(...order.map((place) => told[place]));
      expect(await standing(socket)).toBe("3 in");
    },
  );

  test("an unrecorded return is kept on a lead's word", async () => {
    const returnId = await send(unrecorded(socket, 1));
    expect(await shelf.codeOf(word("extra", { returnId }), unit.maintainer)).toBe("forbidden");
    await send(word("extra", { returnId }));
    expect(await standing(socket)).toBe("4 in");
  });

  test("a serial's late issue opens no loan if it has come back since, though that closed an older loan", async () => {
    const meter = await shelf.serials("S1");
    const [serial] = meter.serials;
    await send(issue(meter, serial, at(50)), unrecorded(meter, serial, at(20)), issue(meter, serial, at(30)));
    expect(await standing(meter)).toBe("1 in");
  });
});

test.each([
  ["no reason", {}],
  ["a count's surplus while one was out", { basis: "count" }],
  ["a correction of nothing", { explainedBy: uuid() }],
])("verify reports a tool that was added with %s", async (_, fields) => {
  await send(issue(socket, 1));
  const [last] = await unit.ledgerOf(socket);
  const line = { ...last, id: uuid(), line: 1, type: "adjust", delta: 1, outDelta: 0, balance: 3, ...fields };
  const item = await unit.readItem(socket);
  await inTransaction(backend.services.db, async (trx) => {
    await transactions.insert(trx, [line]);
    await items.save(trx, [{ ...item, quantity: 3 }]);
  });
  const problems = (await auditRecords(backend.services.db)).filter((problem) => problem.includes(socket.id));
  expect(problems).toEqual([
    expect.stringMatching(/rose by 1 with no receipt, transfer, unrecorded turn-in or lead's word/),
  ]);
});
