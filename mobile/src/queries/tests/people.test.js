import { idOfMember } from "@benchstock/domain/custody.js";
import { backendForFile } from "../../../../backend/tests/support/backend.js";
import { change, issue, turnIn } from "../../../../backend/tests/support/changes.js";
import { newPerson, newUnit } from "../../../../backend/tests/support/unit.js";
import { openPhone } from "../../../../simulation/phone.js";
import { doubtAbout, likelyNames, namesLike, ownEntry, personFields, textOfPerson } from "../people.js";

const backend = backendForFile();
let unit, tool;

beforeEach(async () => {
  unit = await newUnit(backend);
  tool = await unit.addItem({ category: "tool", quantity: 9 });
});

const send = async (person, ...changes) =>
  (await person.post("/changes", { changes }).expect(200)).body.results.map(({ status }) => status);
const read = async (route) => (await unit.admin.get(route).expect(200)).body;
const holders = async () => (await read("/signed-out")).holdings.map(({ holder }) => holder).sort();
const memberNamed = async (name) => unit.enroll("maintainer", { person: await newPerson(backend, name) });
const idOf = async (name) => (await read("/people")).people.find((person) => person.name === name).id;

async function phoneOf(person) {
  const phone = openPhone({ server: backend.url, person });
  await phone.syncOnce();
  return phone;
}
const me = (phone) => personFields(phone.view(), likelyNames(phone.view())[0]);

async function drawAsMe(phone) {
  const drawn = issue(tool, 1, me(phone));
  await phone.submit(drawn);
  return drawn;
}

test("a member who draws as Me, changes their name and draws again is one holder", async () => {
  const member = await memberNamed("SPC Example");
  const phone = await phoneOf(member);
  await drawAsMe(phone);
  await phone.syncOnce();
  await member.patch("/auth/profile", { displayName: "SGT Example" }).expect(200);
  const renamed = await phoneOf(member);
  expect(renamed.view().actor.displayName).toBe("SGT Example");
  expect(personFields(renamed.view(), "SGT Example")).toEqual(me(renamed));
  await drawAsMe(renamed);
  await renamed.syncOnce();
  expect((await read("/people")).people).toMatchObject([{ name: "SPC Example", userId: member.user.id }]);
  expect(renamed.view().state.loansOf(ownEntry(renamed.view()).id)).toHaveLength(2);
});

test.each([
  ["an empty roster", false],
  ["an entry of that name", true],
])("two members of one name are two holders, though both first draw offline from %s", async (_, isListed) => {
  if (isListed) await send(unit.lead, change("person.create", { name: "SPC Example" }));
  const phones = [await phoneOf(await memberNamed("SPC Example")), await phoneOf(await memberNamed("SPC Example"))];
  for (const phone of [...phones, phones[1], phones[1]]) await drawAsMe(phone);
  await phones[1].submit(turnIn(tool, 1, me(phones[1])));
  for (const phone of phones) await phone.syncOnce();
  expect(await holders()).toEqual(["SPC Example", "SPC Example (2)", "SPC Example (2)"]);
  expect(phones.map((phone) => me(phone).toFrom)).toEqual(["SPC Example", "SPC Example (2)"]);
  expect(personFields(phones[1].view(), "SPC Example").toUserId).toBeUndefined();
});

test("a first draw as Me takes the entry that a clerk made, though a lead renamed it meanwhile", async () => {
  const personId = crypto.randomUUID();
  await send(unit.lead, issue(tool, 1, { personId, toFrom: "Test maintainer" }));
  const phone = await phoneOf(unit.maintainer);
  await drawAsMe(phone);
  await send(unit.lead, change("person.update", { personId, name: "SSG Example" }));
  await phone.syncOnce();
  expect((await read("/people")).people).toMatchObject([{ id: personId, userId: unit.maintainer.user.id }]);
});

test("only someone who manages people links an entry to another member's account", async () => {
  const toViewer = () => issue(tool, 1, { toUserId: unit.viewer.user.id, toFrom: "Test viewer" });
  const byTheirId = issue(tool, 1, { personId: idOfMember(unit.viewer.user.id), toFrom: "Someone else" });
  expect(await send(unit.maintainer, toViewer(), byTheirId)).toEqual([403, 201]);
  expect(ownEntry((await phoneOf(unit.viewer)).view())).toBeUndefined();
  expect(await send(unit.lead, toViewer())).toEqual([201]);
  expect(ownEntry((await phoneOf(unit.viewer)).view()).name).toBe("Test viewer");
  expect(await holders()).toEqual(["Someone else", "Test viewer"]);
});

test("a report and an account follow a merge and a rename, and every earlier name finds the person", async () => {
  const own = await phoneOf(unit.maintainer);
  const { clientId: loanId } = await drawAsMe(own);
  await own.submit(change("incident.report", { itemId: tool.id, loanId, cause: "lost", quantity: 1, note: "Lost" }));
  await own.syncOnce();
  await send(unit.lead, change("person.create", { name: "SPC Maiden" }));
  const [personId, intoId] = [await idOf("Test maintainer"), await idOf("SPC Maiden")];
  const lead = await phoneOf(unit.lead);
  await lead.submit(change("person.merge", { personId, intoId }));
  expect(lead.view().incidents()).toMatchObject([{ personId: intoId, holder: "SPC Maiden" }]);
  for (const name of ["SPC Married", "SGT Example"]) await lead.submit(change("person.update", { personId, name }));
  for (const phone of [lead, own]) await phone.syncOnce();

  expect((await read("/incidents")).incidents).toMatchObject([{ personId: intoId, holder: "SGT Example" }]);
  expect(me(own)).toMatchObject({ personId: intoId, toFrom: "SGT Example" });
  for (const typed of ["maiden", "married", "maintainer"]) {
    expect(namesLike(typed, own.view().people(), textOfPerson)).toMatchObject([{ id: intoId }]);
  }
});

test("a name that was merged away is added for a new person, once, and a late issue to the old entry follows the merge", async () => {
  const add = (name) => change("person.create", { name });
  await send(unit.lead, add("Example"), add("SPC Example"));
  const [personId, intoId] = [await idOf("Example"), await idOf("SPC Example")];
  await send(unit.lead, change("person.merge", { personId, intoId }), add("Example"), add("example"));
  await send(unit.lead, issue(tool, 1, { personId, toFrom: "Example" }), issue(tool, 1, { toFrom: "Example" }));
  expect((await read("/people")).people).toHaveLength(2);
  expect(await holders()).toEqual(["Example", "SPC Example"]);
});

test("a new name is in doubt only if it is like another", async () => {
  await send(unit.lead, change("person.create", { name: "SPC Example" }));
  const view = (await phoneOf(unit.lead)).view();
  const isAsked = (name) => !!doubtAbout(view, personFields(view, name));
  const names = ["example", "SGT Example", "Example, SPC", "SPC Example Jr", "spc example", "SPC Other", "Examples"];
  expect(names.filter(isAsked)).toEqual(names.slice(0, 4));
});
