import { backendForFile } from "../../../../backend/tests/support/backend.js";
import { issue } from "../../../../backend/tests/support/changes.js";
import { createSwitchboard } from "../../../../backend/tests/support/switchboard.js";
import { newUnit } from "../../../../backend/tests/support/unit.js";
import { eventually } from "../../../../e2e/support/waiting.js";
import { openPhone } from "../../../../simulation/phone.js";

const backend = backendForFile();
const running = [];
let unit, item;

beforeEach(async () => {
  unit = await newUnit(backend);
  item = await unit.addItem({ quantity: 10 });
});
afterEach(() => Promise.all(running.splice(0).map((phone) => phone.stop())));

/** A phone that never pulls by the clock, once its pull is held. */
async function livePhone(person) {
  const line = createSwitchboard();
  const phone = openPhone({ server: backend.url, person, adapter: line.adapter });
  running.push(phone);
  phone.start(Infinity, { live: true });
  await eventually(() => expect(line.calls).toEqual(["GET /changes", "GET /journal", "GET /changes"]));
  line.calls.splice(1, 1);
  return { ...phone, line };
}

const shows = (phone, quantity) => eventually(() => expect(phone.view().item(item.id).quantity).toBe(quantity));

test("each issue reaches another phone in the answer to the one pull that it holds open", async () => {
  const [counter, other] = [await livePhone(unit.lead), await livePhone(unit.maintainer)];
  for (const left of [9, 8]) {
    await counter.submit(issue(item, 1));
    await shows(other, left);
  }
  await eventually(() => expect(other.line.calls).toEqual(Array(4).fill("GET /changes")));
  expect([other.view().actor.role, counter.view().item(item.id).quantity]).toEqual(["maintainer", 8]);
});

test("those who wait together are each sent only the reviews that are theirs to see", async () => {
  const phones = [await livePhone(unit.lead), await livePhone(unit.viewer), await livePhone(unit.admin)];
  await unit.maintainer.post("/changes", { changes: [issue(item, 11), issue(item, 1)] }).expect(200);
  for (const phone of phones) await shows(phone, 9);
  expect(phones.map((phone) => phone.view().all("reviews").length)).toEqual([1, 0, 1]);
  expect(phones.map((phone) => phone.view().organization.pendingMembers)).toEqual([undefined, undefined, 0]);
});

test("a member who is removed while waiting is sent nothing, and one who is promoted learns it", async () => {
  const { cursor } = (await unit.maintainer.get("/changes")).body;
  const held = unit.maintainer.get(`/changes?since=${cursor}&wait=25`).then();
  const promoted = await livePhone(unit.viewer);
  await unit.admin.patch(`/members/${unit.maintainer.member.id}`, { status: "removed" }).expect(200);
  await unit.admin.patch(`/members/${unit.viewer.member.id}`, { role: "lead" }).expect(200);
  expect((await held).body).toEqual({ code: "not_a_member", message: expect.any(String) });
  await eventually(() => expect(promoted.view().actor.role).toBe("lead"));
});

test("an idle pull is under 1 kB with its headers, and only a large answer varies by encoding", async () => {
  for (let count = 0; count < 2; count++) await unit.addItem();
  const first = await unit.lead.get("/changes").expect("Vary", "Accept-Encoding");
  const { headers, res } = await unit.lead.get(`/changes?since=${first.body.cursor}`).expect(200);
  expect(headers).not.toHaveProperty("vary");
  expect(res.rawHeaders.join(": ").length + Number(headers["content-length"])).toBeLessThan(1000);
});

test("a wait with no news ends with an empty page", async () => {
  const { cursor } = (await unit.lead.get("/changes")).body;
  const { body } = await unit.lead.get(`/changes?since=${cursor}&wait=1`).expect(200);
  expect(body).toMatchObject({ cursor, items: [], membership: { role: "lead" } });
});
