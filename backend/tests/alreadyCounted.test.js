import { oppositeOf } from "#domain/changes/undo.js";
import { auditRecords } from "../services/auditRecords.js";
import { backendForFile } from "./support/backend.js";
import { adjust, change, issue, receive, turnIn } from "./support/changes.js";
import { startCount } from "./support/counts.js";
import { at, shelfOf } from "./support/shelf.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
let unit, shelf, send, standing;

beforeAll(async () => {
  unit = await newUnit(backend);
  ({ send, standing } = shelf = shelfOf(unit));
});
afterEach(async () => expect(await auditRecords(backend.services.db)).toEqual([]));

const counted = (item, quantity, fields) => adjust(item, undefined, { counted: quantity, ...fields });
const lineOf = async (item, id) => (await unit.ledgerOf(item)).find((line) => line.id === id);
const undoOf = async (item, id) => change(undefined, oppositeOf(await lineOf(item, id), { note: "Undone" }));
const undo = async (item, id) => send(await undoOf(item, id));
const writeOff = async (item) =>
  send(
    change("incident.settle", {
      incidentId: (await shelf.reportsOf(item))[0].id,
      result: "written_off",
      note: "DOC-1",
    }),
  );

test("the Undo of a receipt finds the lost tool that a count saw in its place, though none is left", async () => {
  const socket = await shelf.tools(1);
  await send(change("incident.report", { itemId: socket.id, cause: "lost", note: "Mislaid", ...at(50) }));
  const id = await send(receive(socket, 1, at(40)));
  await shelf.check(socket, 1, 30);
  await send(issue(socket, 1, at(20)));
  await undo(socket, id);
  expect([await standing(socket), await shelf.reportsOf(socket)]).toEqual(["0 in, 1 out", []]);
});

test("that Undo goes to review if no tool is lost, since there is none for it to find", async () => {
  const socket = await shelf.tools(1);
  const id = await send(receive(socket, 1, at(40)));
  await shelf.check(socket, 2, 30);
  await send(issue(socket, 2, at(20)));
  expect(await shelf.codeOf(await undoOf(socket, id))).toBe("insufficient_stock");
  expect(await standing(socket)).toBe("0 in, 2 out");
});

test("a serial's loss that is told after its later turn-in is found at once", async () => {
  const meter = await shelf.serials("S1");
  const [serial] = meter.serials;
  await send(issue(meter, serial, at(40)), turnIn(meter, serial, { unrecorded: true, ...at(20) }));
  await send(
    change("incident.report", { itemId: meter.id, serialId: serial.id, cause: "lost", note: "Gone", ...at(30) }),
  );
  expect(await standing(meter)).toBe("1 in");
});

describe("a tool that a check missed, whose entry was on an offline phone", () => {
  test("is out, nothing is asked, and the log shows both lines", async () => {
    const socket = await shelf.tools(3);
    await shelf.check(socket, 2, 20);
    const { body } = await unit.maintainer.post("/transactions", issue(socket, 1, at(30))).expect(201);
    expect([await standing(socket), await shelf.reportsOf(socket)]).toEqual(["2 in, 1 out", []]);
    const [correction, lost, issued] = await unit.ledgerOf(socket);
    expect(issued).toMatchObject({ id: body.id, type: "issue", balance: 2 });
    expect(correction).toMatchObject({
      delta: 1,
      explainedBy: body.id,
      occurredAt: lost.occurredAt,
      version: issued.version,
    });
    expect(correction.note).toMatch("the shift check by Test maintainer");
  });

  test.each([
    ["the only one", false],
    ["the only one, written off", true],
    ["a serial", false],
    ["a serial, written off", true],
  ])("is out though it is %s, and its Undo makes it lost again", async (what, isWrittenOff) => {
    const item = await (what.includes("serial") ? shelf.serials("S1") : shelf.tools(1));
    await shelf.check(item, item.serials ? [] : 0, 20);
    if (isWrittenOff) await writeOff(item);
    const id = await send(issue(item, item.serials?.[0] ?? 1, at(30)));
    expect(await standing(item)).toBe("0 in, 1 out");
    await undo(item, id);
    expect(await standing(item)).toBe("0 in, 1 missing");
  });

  test.each(["tool", "serial"])("is broken, and not lost as well, if a %s was reported so", async (what) => {
    const item = await (what === "serial" ? shelf.serials("S1") : shelf.tools(1));
    await shelf.check(item, item.serials ? [] : 0, 20);
    const report = { itemId: item.id, serialId: item.serials?.[0].id, cause: "broken", note: "Cracked", ...at(30) };
    await send(change("incident.report", report));
    expect([await standing(item), await shelf.reportsOf(item)]).toMatchObject([
      "0 in, 1 missing",
      [{ cause: "broken" }],
    ]);
  });

  test.each(["tool", "serial"])("is in the other section, if a %s was transferred", async (what) => {
    const item = await (what === "serial" ? shelf.serials("S1") : shelf.tools(1));
    await shelf.check(item, item.serials ? [] : 0, 20);
    const moved = { itemId: item.id, toSectionId: unit.sections.b.id, quantity: 1, serialId: item.serials?.[0].id };
    const { body } = await unit.admin.post("/transfers", change(undefined, { ...moved, ...at(30) })).expect(201);
    expect([await standing(item), body.delta]).toEqual(["0 in", -1]);
  });
});

describe("a late entry", () => {
  test("is applied as far as the count does not explain it, and asks until another explains the rest", async () => {
    const nuts = await shelf.parts(10);
    await send(counted(nuts, 8, at(20)), issue(nuts, 3, at(40)));
    expect(await standing(nuts)).toBe("7 in, asks");
    await send(turnIn(nuts, 1, at(30)));
    expect(await standing(nuts)).toBe("8 in");
  });

  test("is explained by the count that followed it, though another has been made since", async () => {
    const nuts = await shelf.parts(10);
    await send(counted(nuts, 8, at(30)), counted(nuts, 7, at(20)), issue(nuts, 2, at(40)));
    expect(await standing(nuts)).toBe("7 in");
  });

  test("of a receipt takes back a surplus, and puts back on the lost list what that had found", async () => {
    const socket = await shelf.tools(3);
    await shelf.check(socket, 2, 50);
    await send(counted(socket, 4, at(20)));
    expect(await standing(socket)).toBe("4 in");
    await send(receive(socket, 2, at(30)));
    expect(await standing(socket)).toBe("4 in, 1 missing");
  });

  test("is explained by an import's count, which gives its difference", async () => {
    const nuts = await shelf.parts(10);
    await send(adjust(nuts, -10, { expected: 10 }), issue(nuts, 10, at(5)));
    expect(await standing(nuts)).toBe("0 in");
  });

  test("changes a difference that is not yet posted, on the record too", async () => {
    const oil = await shelf.parts(21.5);
    const count = await shelf.count(oil, 16.5, 20);
    await send(issue(oil, 2, at(30)));
    await count.post().expect(200);
    expect((await count.read()).lines).toMatchObject([{ expected: 19.5, difference: -3, posted: -3 }]);
    expect((await unit.ledgerOf(oil))[0].delta).toBe(-3);
  });
});

describe("an Undo", () => {
  test.each(["before", "after"])("of an issue that a count has seen leaves 10 of 10, %s the posting", async (when) => {
    const nuts = await shelf.parts(10);
    const id = await send(issue(nuts, 4, at(30)));
    const count = await shelf.count(nuts, 10, 20);
    const steps = [() => undo(nuts, id), () => count.post().expect(200)];
    for (const step of when === "before" ? steps : steps.reverse()) await step();
    expect(await standing(nuts)).toBe("10 in");
  });

  test("of a delivery that was entered twice leaves what was counted", async () => {
    const nuts = await shelf.parts(10);
    const id = await send(receive(nuts, 10, at(40)), receive(nuts, 10, at(30)));
    await send(counted(nuts, 20, at(20)));
    await undo(nuts, id);
    expect(await standing(nuts)).toBe("20 in");
  });

  test("of a turn-in that a check has seen opens the loan again, from its first date", async () => {
    const socket = await shelf.tools(3);
    const lent = issue(socket, 1, at(4 * 24 * 60));
    const id = await send(lent, turnIn(socket, 1, at(30)));
    await shelf.check(socket, 2, 20);
    await undo(socket, id);
    expect(await standing(socket)).toBe("2 in, 1 out");
    const { holdings } = (await unit.lead.get("/signed-out")).body;
    expect(holdings.filter(({ itemId }) => itemId === socket.id)).toMatchObject([{ since: lent.occurredAt }]);
  });

  test("of a report, by a maintainer, gives the tool back to its holder. A count's report has no Undo", async () => {
    const socket = await shelf.tools(2);
    const loanId = await send(issue(socket, 1, at(40)));
    const id = await send(change("incident.report", { loanId, cause: "broken", note: "Wrong line" }));
    expect(await shelf.codeOf(await undoOf(socket, id), unit.maintainer)).toBe("ok");
    expect(await standing(socket)).toBe("1 in, 1 out");
    await shelf.check(socket, 0, 0);
    const [{ id: incidentId }] = await shelf.reportsOf(socket);
    expect(await shelf.codeOf(change("incident.settle", { incidentId, result: "undone" }))).toBe("invalid");
  });

  test.each([
    [6, "already_undone"],
    [2, "ok"],
  ])("of an issue of 6 gives back only what has not come back, after a turn-in of %i", async (back, code) => {
    const nuts = await shelf.parts(10);
    const id = await send(issue(nuts, 6, at(30)));
    await send(issue(nuts, 1, { jobRef: "WO-2" }), turnIn(nuts, 1, { jobRef: "WO-2" }), turnIn(nuts, back));
    expect([await shelf.codeOf(await undoOf(nuts, id)), await standing(nuts)]).toEqual([code, "10 in"]);
  });

  test("is not lessened by what someone else brings back of their own issue for the same job", async () => {
    const nuts = await shelf.parts(10);
    const id = await send(issue(nuts, 2, at(40)), issue(nuts, 1, { toFrom: "The wrong person", ...at(30) }));
    await send(turnIn(nuts, 1));
    await undo(nuts, id);
    expect(await standing(nuts)).toBe("9 in");
  });

  test("that arrives before a turn-in of the same parts sends that to review", async () => {
    const nuts = await shelf.parts(10);
    const issueId = await send(issue(nuts, 6));
    await undo(nuts, issueId);
    expect([await shelf.codeOf(turnIn(nuts, 6, { issueId })), await standing(nuts)]).toEqual([
      "already_undone",
      "10 in",
    ]);
  });
});

describe("a refused issue of 2 that a lead resends after counting 6", () => {
  const resent = (sent) => ({ ...sent, ...change("transaction"), occurredAt: undefined, replaces: sent.clientId });

  test("leaves 6, where the record had too few", async () => {
    const nuts = await shelf.parts(1);
    const refused = issue(nuts, 2, at(30));
    expect(await shelf.codeOf(refused, unit.maintainer)).toBe("insufficient_stock");
    const id = await send(counted(nuts, 6), resent(refused));
    expect([await standing(nuts), (await lineOf(nuts, id)).occurredAt]).toEqual(["6 in", refused.occurredAt]);
  });

  test("leaves 6, where its author had no right", async () => {
    const nuts = await shelf.parts(8);
    const refused = issue(nuts, 2, at(30));
    expect(await shelf.codeOf(refused, unit.viewer)).toBe("forbidden");
    await send(counted(nuts, 6), resent(refused));
    expect(await standing(nuts)).toBe("6 in");
  });
});

test("more parts than were ever issued ask for a count, which only a later count or the missing issue clears", async () => {
  const nuts = await shelf.parts(10);
  await send(issue(nuts, 6, at(50)));
  const earlier = await shelf.count(nuts, 3, 40);
  await send(turnIn(nuts, 500, at(30)));
  await earlier.post().expect(200);
  expect(await standing(nuts)).toBe("503 in, asks");
  await send(counted(nuts, 8), turnIn(nuts, 2));
  expect(await standing(nuts)).toBe("10 in, asks");
  await send(issue(nuts, 2));
  expect(await standing(nuts)).toBe("8 in");
});

describe("a count of 7 by a slow clock that has since been set right", () => {
  const HOUR = 3600_000;
  async function countLate(item, scope) {
    const count = await startCount(unit, { scope });
    const lastSync = { at: Date.now() - 5 * HOUR, error: 2 * HOUR };
    const changes = [change("count.line", { countId: count.id, itemId: item.id, counted: 7, ...at(130), lastSync })];
    await unit.maintainer.post("/changes", { sentAt: new Date().toISOString(), changes }).expect(200);
    await count.finish().expect(200);
    await count.post().expect(200);
  }

  test.each([
    ["parts", "all", "7 in, asks"],
    ["tools", "shift", "7 in, 3 out, asks"],
  ])("posts nothing of %s if 3 were issued between its two times", async (what, scope, expected) => {
    const item = await shelf[what](10);
    await send(issue(item, 3, at(60)));
    await countLate(item, scope);
    expect(await standing(item)).toBe(expected);
  });

  test("is posted if both times give one difference", async () => {
    const nuts = await shelf.parts(10);
    await countLate(nuts);
    expect(await standing(nuts)).toBe("7 in");
  });
});
