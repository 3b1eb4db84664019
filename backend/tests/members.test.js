import { v7 as uuid } from "uuid";
import { regenerateJoinCode } from "../services/organizations.js";
import { createSection } from "../services/sections.js";
import { backendForFile } from "./support/backend.js";
import { issue } from "./support/changes.js";
import { editMember, historyOf, newcomer, read } from "./support/members.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
let unit, admin;

beforeEach(async () => {
  unit = await newUnit(backend);
  ({ admin } = unit);
});

describe("members", () => {
  test("approval sets the role and sections in one step, and each change is recorded", async () => {
    const person = await newcomer(backend, unit);
    const request = (await person.join()).body;
    const rights = { status: "active", role: "maintainer", sectionIds: [unit.sections.b.id] };
    expect((await editMember(admin, request, rights).expect(200)).body).toMatchObject(rights);
    await editMember(admin, request, rights).expect(200);
    await editMember(admin, request, { role: "lead" }).expect(200);
    await editMember(admin, request, { status: "removed" }).expect(200);
    const byAdmin = { actorName: "Test admin", userName: "Test newcomer", createdAt: expect.stringMatching(/Z$/) };
    expect(await historyOf(admin, 4)).toMatchObject([
      { action: "removed", ...byAdmin },
      { action: "changed", role: "lead", ...byAdmin },
      { action: "approved", role: "maintainer", sectionNames: ["Section B"], ...byAdmin },
      { action: "requested", actorName: "Test newcomer" },
    ]);
  });

  test("the history is read in pages, back to the founding", async () => {
    const first = await read(admin, "/members/events?limit=4");
    const rest = await read(admin, `/members/events?after=${first.next}`);
    expect([...first.events, ...rest.events]).toEqual(await historyOf(admin, 100));
    expect([rest.events.at(-1).action, rest.next]).toEqual(["founded", null]);
  });

  test("a rejected person can ask again, and a removed one comes back with none of their old rights", async () => {
    const person = await newcomer(backend, unit);
    await editMember(admin, (await person.join()).body, { status: "removed" }).expect(200);
    expect(await historyOf(admin, 1)).toMatchObject([{ action: "rejected" }]);
    expect((await read(person, "/auth/status")).memberships).toEqual([]);
    expect((await read(admin, "/changes")).organization.pendingMembers).toBe(0);
    await person.join().expect(201);

    await editMember(admin, unit.lead.member, { status: "removed" }).expect(200);
    const { body } = await unit.lead.post("/orgs/join", unit.organization).expect(201);
    expect(body).toMatchObject({ status: "pending", role: "viewer", sectionIds: [] });
  });

  test("new rights hold from the next call, and the next pull says so", async () => {
    const { maintainer } = unit;
    const item = await unit.addItem({ quantity: 5 });
    const { cursor } = await read(maintainer, "/changes");
    await editMember(admin, maintainer.member, { sectionIds: [unit.sections.b.id] }).expect(200);
    await maintainer.post("/transactions", issue(item, 1)).expect(403);
    expect(await read(maintainer, `/changes?since=${cursor}`)).toMatchObject({
      reset: true,
      membership: { sectionIds: [unit.sections.b.id] },
    });
  });

  test.each([
    ["demoted", "active", { role: "viewer" }],
    ["removed", "active", { status: "removed" }],
    ["approved", "pending", { status: "active", role: "maintainer" }],
    ["rejected", "pending", { status: "removed" }],
  ])("a form that was open while another admin %s the person saves nothing", async (_, status, meanwhile) => {
    const seen = status === "active" ? unit.lead.member : (await (await newcomer(backend, unit)).join()).body;
    const { version } = (await editMember(admin, seen, { ...meanwhile, expectedVersion: seen.version }).expect(200))
      .body;
    const before = [await read(admin, "/members"), await historyOf(admin, 1)];
    const form = { status: "active", role: "lead", sectionIds: [unit.sections.b.id] };
    expect((await editMember(admin, seen, { ...form, expectedVersion: seen.version }).expect(409)).body.code).toBe(
      "out_of_date",
    );
    expect([await read(admin, "/members"), await historyOf(admin, 1)]).toEqual(before);
    await editMember(admin, seen, { ...form, expectedVersion: version }).expect(200);
  });

  test("of two forms saved at once, one wins", async () => {
    const { member } = unit.viewer;
    const save = (role) => editMember(admin, member, { role, expectedVersion: member.version });
    expect((await Promise.all([save("lead"), save("admin")])).map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test("a removed person is given no role, even by a client that names no version", async () => {
    await editMember(admin, unit.viewer.member, { status: "removed" }).expect(200);
    await editMember(admin, unit.viewer.member, { role: "admin" }).expect(409);
    await editMember(admin, unit.viewer.member, { status: "removed", role: "admin" }).expect(200);
    expect(await historyOf(admin, 1)).toMatchObject([{ action: "removed", role: "viewer" }]);
  });

  test("a bad edit changes nothing", async () => {
    const { member } = unit.viewer;
    await editMember(admin, member, { role: "owner" }).expect(422);
    await editMember(admin, member, { status: "pending" }).expect(422);
    await editMember(admin, member, { role: "lead", sectionIds: [uuid()] }).expect(404);
    await editMember(admin, { id: uuid() }, { role: "lead" }).expect(404);
    expect((await read(unit.viewer, "/changes")).membership).toEqual(member);
  });
});

describe("the last admin", () => {
  test.each([{ role: "lead" }, { status: "removed" }])("is refused %j, with the reason", async (edits) => {
    // A request that was given the role, and not approved, is no admin.
    await editMember(admin, (await (await newcomer(backend, unit)).join()).body, { role: "admin" }).expect(200);
    const { body } = await editMember(admin, admin.member, edits).expect(409);
    expect(body).toEqual({ code: "last_admin", message: expect.stringContaining("at least one admin") });
    await unit.enroll("admin");
    await editMember(admin, admin.member, edits).expect(200);
  });

  test.each([
    ["each other", { role: "viewer" }, (pair, at) => pair[1 - at]],
    ["each other", { status: "removed" }, (pair, at) => pair[1 - at]],
    ["themselves", { role: "viewer" }, (pair, at) => pair[at]],
  ])("stays when two admins give %s %j at once", async (_, edits, targetOf) => {
    const pair = [admin, await unit.enroll("admin")];
    const answers = await Promise.all(pair.map((actor, at) => editMember(actor, targetOf(pair, at).member, edits)));
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
    const stillAdmin = await Promise.all(pair.map((actor) => actor.get("/members/events")));
    expect(stillAdmin.map(({ status }) => status).sort()).toEqual([200, 403]);
  });

  test("an admin who is demoted while their call waits its turn changes nothing", async () => {
    const { member } = await unit.enroll("admin");
    await editMember(admin, member, { role: "viewer" }).expect(200);
    const forbidden = { code: "forbidden" };
    await expect(createSection(backend.services, member, { name: "Late" })).rejects.toMatchObject(forbidden);
    await expect(regenerateJoinCode(backend.services, member, member.orgId)).rejects.toMatchObject(forbidden);
  });
});
