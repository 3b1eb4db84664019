import { excessValuesOf, levelsOf, matchesOf, shortagesOf, SOURCES_PER_SHORTAGE } from "#domain/excess.js";
import { requestToJoin } from "../services/members.js";
import { backendForFile } from "./support/backend.js";
import { change, issue, receive } from "./support/changes.js";
import { shareDevice } from "./support/sharedDevice.js";
import { apiAs, newUnit } from "./support/unit.js";

const backend = backendForFile();
const NIIN = "012340005";
let unit, other;

const addBelts = (to, fields) => to.addItem({ nomenclature: "BELT,V", niin: NIIN, minLevel: 3, ...fields });
const order = (item, quantity) =>
  unit.admin.post("/orders", change(undefined, { itemId: item.id, quantity })).expect(201);

async function matches() {
  const answerTo = async ({ admin }) => ({
    membership: admin.member,
    levels: (await admin.get("/summary/levels").expect(200)).body,
  });
  const found = matchesOf([await answerTo(unit), await answerTo(other)]);
  return found.map(({ need, source, covers }) => [need.itemId, need.short, source.itemId, source.excess, covers]);
}

beforeEach(async () => {
  [unit, other] = await Promise.all([newUnit(backend), newUnit(backend, "Other unit", [])]);
});

test("excess is what is on hand above the stock-to level, or twice the minimum, a page at a time", async () => {
  const above = [await addBelts(unit, { quantity: 30.5 }), await addBelts(unit, { quantity: 30, stockTo: 20 })];
  await addBelts(unit, { quantity: 6 });
  await addBelts(unit, { quantity: 30, minLevel: 0 });
  await unit.admin.delete(`/items/${(await addBelts(unit, { quantity: 30 })).id}`).expect(204);
  const tool = await addBelts(unit, { category: "tool", quantity: 8 });
  await unit.admin.post("/transactions", issue(tool, 2)).expect(201);

  const first = (await unit.viewer.get("/excess?limit=1").expect(200)).body;
  const rest = (await unit.viewer.get(`/excess?after=${first.next}`).expect(200)).body;
  expect([...first.rows, ...rest.rows]).toMatchObject([
    { itemId: above[0].id, niin: NIIN, excess: 24.5 },
    { itemId: above[1].id, niin: NIIN, excess: 10 },
  ]);
  expect(rest.next).toBeNull();
  expect((await unit.viewer.get(`/excess?section=${unit.sections.b.id}`)).body.rows).toEqual([]);
});

test("what has expired is offered to nobody, and leaves its holder short", async () => {
  const [stale, mixed] = [await addBelts(unit, { quantity: 1 }), await addBelts(other, { quantity: 10 })];
  const expired = { lot: "OLD", dueOn: "2020-06-30" };
  await unit.admin.post("/transactions", receive(stale, 30, expired)).expect(201);
  await other.admin.post("/transactions", receive(mixed, 30, expired)).expect(201);
  expect(await matches()).toEqual([[stale.id, 5, mixed.id, 4, 4]]);
  expect((await unit.admin.get("/excess")).body.rows).toEqual([]);
  expect((await other.admin.get("/excess")).body.rows).toMatchObject([{ quantity: 40, expired: 30, excess: 4 }]);
  expect((await unit.admin.get("/excess?today=2020-06-30")).body.rows).toMatchObject([{ excess: 25 }]);
});

test("a shortage is less what is on order, and its own organization's excess comes first", async () => {
  const short = await addBelts(unit, { quantity: 1 });
  const [near, far] = [
    await addBelts(unit, { quantity: 8, sectionId: unit.sections.b.id }),
    await addBelts(other, { quantity: 30 }),
  ];
  await addBelts(unit, { quantity: 30, location: "In the same section" });
  await addBelts(other, { quantity: 30, niin: "012340006" });
  expect(await matches()).toEqual([
    [short.id, 5, near.id, 2, 2],
    [short.id, 5, far.id, 24, 5],
  ]);
  await order(short, 4);
  expect((await matches())[1]).toEqual([short.id, 1, far.id, 24, 1]);
  await order(short, 1);
  expect(await matches()).toEqual([]);
});

test("quantities in different units of issue are not compared, and items with no stock number never match", async () => {
  const short = await addBelts(unit, { quantity: 0 });
  const boxes = await addBelts(other, { quantity: 30, unitOfIssue: "BX" });
  const each = await addBelts(other, { quantity: 8, unitOfIssue: "EACH" });
  await addBelts(unit, { quantity: 0, niin: null });
  await addBelts(other, { quantity: 30, niin: null });
  expect(await matches()).toEqual([
    [short.id, 6, each.id, 2, 2],
    [short.id, 6, boxes.id, 24, null],
  ]);
});

test("a shortage is shown with its largest sources", async () => {
  await addBelts(unit, { quantity: 0 });
  for (let more = 1; more <= SOURCES_PER_SHORTAGE + 2; more++) await addBelts(other, { quantity: 6 + more });
  expect((await matches()).map(([, , , excess]) => excess)).toEqual([7, 6, 5, 4, 3]);
});

test("a device works out the same levels as the server", async () => {
  const kinds = [0, 2.5, 6, 6.001].flatMap((quantity) => [
    { quantity },
    { quantity, stockTo: 5 },
    { quantity, minLevel: 0 },
  ]);
  const items = [];
  for (const fields of [...kinds, { quantity: 9, niin: null }]) items.push(await addBelts(unit, fields));
  const levels = (await unit.viewer.get("/summary/levels").expect(200)).body;
  expect([levels.short.length, levels.excess.length]).toEqual([4, 3]);
  expect(levels).toEqual(
    levelsOf(
      levels.sections,
      shortagesOf(items, () => []),
      excessValuesOf(items),
    ),
  );
});

describe.each(["/excess", "/summary/levels"])("%s gives nothing of another organization", (route) => {
  let belts;
  beforeEach(async () => (belts = await addBelts(other, { quantity: 30 })));

  /** Whether the caller can see the other unit's belts, with the token that they have or with one that they ask for. */
  async function sees(caller, sessionToken = caller.accountToken) {
    const orgId = other.organization.id;
    const { token } = (await apiAs(backend, sessionToken).post("/auth/org", { orgId })).body;
    const address = `${route}?org=${orgId}&section=${other.sections.a.id}`;
    const answers = [await caller.get(address), await apiAs(backend, token).get(address)];
    return answers.some(({ text }) => text.includes(belts.id));
  }

  test("to a stranger, or to someone who has only asked to join", async () => {
    expect(await sees(unit.admin)).toBe(false);
    await requestToJoin(backend.services, unit.admin.caller, other.organization);
    expect(await sees(unit.admin)).toBe(false);
  });

  test("to someone who was removed and still has its token", async () => {
    const member = await other.enroll("viewer", { person: unit.lead });
    expect(await sees(member)).toBe(true);
    await other.admin.patch(`/members/${member.member.id}`, { status: "removed" }).expect(200);
    expect(await sees(member)).toBe(false);
  });

  test("to a shared device, though its clerk is a member there", async () => {
    await other.enroll("admin", { person: unit.lead });
    const { lead: clerk } = await shareDevice(backend, unit.lead);
    expect(await sees(unit.lead)).toBe(true);
    expect(await sees(clerk, clerk.token)).toBe(false);
  });
});
