import { v7 as uuid } from "uuid";
import { backendForFile } from "../../../../backend/tests/support/backend.js";
import { change, issue, receive, turnIn } from "../../../../backend/tests/support/changes.js";
import { at, shelfOf } from "../../../../backend/tests/support/shelf.js";
import { newUnit } from "../../../../backend/tests/support/unit.js";
import { openPhone } from "../../../../simulation/phone.js";
import { editsOfItem } from "../edits.js";
import { paramsOfCategory } from "../figures.js";
import { listItems } from "../items.js";
import { pastLoansOf } from "../loans.js";
import { likelyJobs, likelyNames, namesLike, personFields } from "../people.js";
import { listSettledReviews, ownDismissalIds } from "../reviews.js";
import { explanationsOf, likelyWayBack, listTurnedUp } from "../toExplain.js";
import { canUndo, isUndone, undoOf } from "../undo.js";

const backend = backendForFile();
let unit, tool;

beforeEach(async () => {
  unit = await newUnit(backend);
  tool = await unit.addItem({ category: "tool", quantity: 9 });
});

const send = (person, ...changes) => person.post("/changes", { changes }).expect(200);

async function phoneOf(person) {
  const phone = openPhone({ server: backend.url, person });
  await phone.syncOnce();
  return phone;
}
const viewOf = async (person) => (await phoneOf(person)).view();

test("names and jobs are offered with the user's own first, as the roster has them now", async () => {
  await send(unit.maintainer, issue(tool, 1, { toFrom: "SGT O'Example", jobRef: "WO-OWN" }));
  await send(unit.lead, issue(tool, 1, { toFrom: "Test driver", jobRef: "WO-LATER" }));
  const [idle, gone] = ["A test clerk", "Test leaver"].map((name) => change("person.create", { id: uuid(), name }));
  const { personId } = personFields(await viewOf(unit.lead), "sgt  o’example");
  const rename = change("person.update", { personId, name: "SSG O'Example" });
  await send(unit.lead, idle, gone, rename, change("person.update", { personId: gone.id, isRetired: true }));

  const view = await viewOf(unit.maintainer);
  expect(likelyNames(view)).toEqual(["Test maintainer", "SSG O'Example", "Test driver", "A test clerk"]);
  expect(likelyJobs(view)).toEqual(["WO-OWN", "WO-LATER"]);
  expect(namesLike("CPL O’Example", likelyNames(view))).toEqual(["SSG O'Example"]);
  expect(personFields(view, "SGT O'Example")).toEqual({ personId, toFrom: "SSG O'Example" });
  expect(personFields(view, " Newcomer ")).toEqual({ toFrom: "Newcomer" });
});

test("a serial that came back unrecorded may be of its loan, though that is another's and is dated later", async () => {
  const meter = await shelfOf(unit).serials("S1", "S2");
  const [back, other] = meter.serials;
  const loan = issue(meter, back, at(20));
  const unrecorded = turnIn(meter, back, { unrecorded: true, toFrom: "A runner", ...at(30) });
  await send(unit.lead, unrecorded, loan, issue(meter, other, at(40)));

  const view = await viewOf(unit.lead);
  const [row] = listTurnedUp(view);
  expect(explanationsOf(view, row).loans.map(({ id }) => id)).toEqual([loan.clientId]);
  expect(explanationsOf(view, { ...row, kind: "over", personId: undefined }).loans).toEqual([]);
});

test("the Undo of a turn-in lends it again to its holder, not its carrier, due as before, and only once", async () => {
  const loan = issue(tool, 2, { toFrom: "SGT Example", dueAt: "2030-01-01T00:00:00.000Z" });
  const [back, delivery] = [turnIn(tool, 2, { toFrom: "Test driver", undoes: loan.clientId }), receive(tool, 1)];
  const phone = await phoneOf(unit.maintainer);
  await send(unit.lead, loan, back, delivery);
  await phone.syncOnce();
  const lineOf = ({ clientId }) => phone.view().state.transaction(clientId);
  const undoable = () => [loan, back, delivery].map((made) => canUndo(phone.view(), lineOf(made)));
  expect(undoable()).toEqual([false, true, false]);

  await phone.submit({ ...undoOf(phone.view(), lineOf(back)), clientId: uuid() });
  const view = phone.view();
  expect(view.loans()).toMatchObject([{ holder: "SGT Example", quantity: 2, dueAt: loan.dueAt }]);
  expect(isUndone(view, lineOf(back))).toBe(true);
  expect(undoable()).toEqual([false, false, false]);
  expect(pastLoansOf(view, lineOf(loan).personId)).toMatchObject([{ id: loan.clientId, issued: 2 }]);
});

test("the Tool filter finds serialized items too, on a device and on the server", async () => {
  const meter = await unit.addSerialized(["S-1"]);
  await unit.addItem({ category: "pol" });
  const view = await viewOf(unit.viewer);
  const idsOf = (items) => items.map(({ id }) => id).sort();
  const { body } = await unit.viewer.get("/items?category=tool").expect(200);
  for (const items of [body.items, listItems(view, { category: "tool" })])
    expect(idsOf(items)).toEqual(idsOf([tool, meter]));
  expect(idsOf(listItems(view, paramsOfCategory("tool")))).toEqual([tool.id]);
});

test("a note that an offline edit overwrote can be read under that edit", async () => {
  const phone = await phoneOf(unit.maintainer);
  await phone.submit(change("item.update", { itemId: tool.id, notes: "Written offline" }));
  await send(unit.lead, change("item.update", { itemId: tool.id, notes: "Written later" }));
  await phone.syncOnce();
  expect(editsOfItem(phone.view(), tool.id).map(({ fields }) => fields.notes)).toEqual([
    { from: "Written later", to: "Written offline" },
    { from: "", to: "Written later" },
  ]);
});

test("a dismissal reaches its author, and a lead's new phone, and no viewer", async () => {
  const refused = issue(tool, 99);
  await send(unit.maintainer, refused);
  await send(unit.lead, change("review.dismiss", { reviewId: refused.clientId, note: "Entered twice" }));
  const [author, lead, viewer] = await Promise.all([unit.maintainer, unit.lead, unit.viewer].map(viewOf));
  expect([author, lead].map(ownDismissalIds)).toEqual([[refused.clientId], []]);
  expect(listSettledReviews(lead)).toMatchObject([{ settledByName: "Test lead", settledNote: "Entered twice" }]);
  expect(listSettledReviews(viewer)).toEqual([]);
});

test.each([
  ["whoever lost it", "Test loser", false],
  ["anyone else", "Test finder", true],
])("a lost tool that comes back with %s (%s) casts doubt on other loans: %s", async (_, bringer, isLikely) => {
  const [kept, lost] = ["Test keeper", "Test loser"].map((toFrom) => issue(tool, 1, { toFrom, ...at(30) }));
  const report = { itemId: tool.id, loanId: lost.clientId, cause: "lost", quantity: 1, note: "Left outside" };
  await send(unit.lead, kept, lost, change("incident.report", { ...report, ...at(20) }));
  await send(unit.lead, turnIn(tool, 1, { toFrom: bringer, unrecorded: true, ...at(10) }));
  const view = await viewOf(unit.lead);
  expect(view.item(tool.id)).toMatchObject({ quantity: 8, quantityMissing: 0 });
  expect(!!likelyWayBack(view, view.state.loan(kept.clientId))).toBe(isLikely);
});
