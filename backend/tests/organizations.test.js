import { v7 as uuid } from "uuid";
import { giveEveryOrganizationASection } from "../database/migrations/009-accounts-and-photos.js";
import { regenerateJoinCode } from "../services/organizations.js";
import { createSection } from "../services/sections.js";
import { backendForFile } from "./support/backend.js";
import { issue } from "./support/changes.js";
import { movableClock } from "./support/clock.js";
import { apiAs, newPerson, newUnit } from "./support/unit.js";

const backend = backendForFile();
const pass = movableClock();
let unit, admin;

beforeEach(async () => {
  unit = await newUnit(backend);
  ({ admin } = unit);
});

async function newcomer() {
  const person = await newPerson(backend, "Test newcomer");
  const calls = apiAs(backend, person.accountToken);
  return {
    ...person,
    ...calls,
    join: (joinCode = unit.organization.joinCode) => calls.post("/orgs/join", { joinCode }),
  };
}

const edit = ({ id }, edits, by = admin) => by.patch(`/members/${id}`, edits);
const read = async (person, route) => (await person.get(route).expect(200)).body;
const historyOf = async (count) => (await read(admin, `/members/events?limit=${count}`)).events;

describe("creating and joining", () => {
  test("the founder is the admin of one section, Main, and the code has no look-alike characters", async () => {
    const founder = await newcomer();
    const { body } = await founder.post("/orgs", { name: " Alpha Motor Pool ", unitCode: "TEST01" }).expect(201);
    expect(body.joinCode).toMatch(/^[^0O1IL5S2Z8B\Wa-z]{8}$/);
    expect((await read(founder, "/auth/status")).memberships).toMatchObject([
      { orgName: "Alpha Motor Pool", unitCode: "TEST01", role: "admin", status: "active" },
    ]);
    const inside = apiAs(backend, (await founder.post("/auth/org", { orgId: body.id })).body.token);
    expect((await read(inside, "/sections")).sections).toMatchObject([{ name: "Main" }]);
  });

  test("only an admin sees the join code, the waiting count, and members' addresses and requests", async () => {
    await (await newcomer()).join().expect(201);
    const everything = async (person) =>
      JSON.stringify([
        await read(person, `/orgs/${unit.organization.id}`),
        await read(person, "/members"),
        await read(person, "/changes"),
      ]);
    const [seenByAdmin, seenByLead] = [await everything(admin), await everything(unit.lead)];
    for (const secret of [unit.organization.joinCode, '"pendingMembers":1', "@test.example", "Test newcomer"]) {
      expect(seenByAdmin).toContain(secret);
      expect(seenByLead).not.toContain(secret);
    }
  });

  test("a code is read as people type it, and makes one request however often it is sent", async () => {
    const person = await newcomer();
    const { joinCode } = unit.organization;
    const answers = await Promise.all([
      person.join(` ${joinCode.slice(0, 4)}-${joinCode.slice(4).toLowerCase()}`),
      person.join(),
    ]);
    expect(answers.map(({ body }) => body.code ?? body.status).sort()).toEqual(["already_requested", "pending"]);
    await unit.lead.post("/orgs/join", { joinCode }).expect(409);
    expect((await read(unit.lead, "/changes")).membership).toMatchObject({ role: "lead", status: "active" });
  });

  test("regenerating ends the old code, and keeps a waiting request", async () => {
    const [early, late] = [await newcomer(), await newcomer()];
    const request = (await early.join().expect(201)).body;
    const { joinCode } = (await admin.post(`/orgs/${unit.organization.id}/joincode/regenerate`).expect(200)).body;
    await late.join().expect(404);
    await late.join(joinCode).expect(201);
    await edit(request, { status: "active" }).expect(200);
  });

  test("ten wrong codes pause one user for 15 minutes, and a right code in between forgives none", async () => {
    const [guesser, neighbour] = [await newcomer(), await newcomer()];
    const guess = (count) => Promise.all(Array.from({ length: count }, () => guesser.join("00000000")));
    const ownCode = (await guesser.post("/orgs", { name: "Own", unitCode: "OWN" })).body.joinCode;
    await guess(6);
    await guesser.join(ownCode).expect(409);
    expect((await guess(8)).filter(({ status }) => status === 404)).toHaveLength(4);
    expect(Number((await guesser.join().expect(429)).headers["retry-after"])).toBeGreaterThan(14 * 60);
    await neighbour.join().expect(201);
    pass(15 * 60);
    await guesser.join().expect(201);
  });
});

describe("members", () => {
  test("approval sets the role and sections in one step, and each change is recorded", async () => {
    const person = await newcomer();
    const request = (await person.join()).body;
    const rights = { status: "active", role: "maintainer", sectionIds: [unit.sections.b.id] };
    expect((await edit(request, rights).expect(200)).body).toMatchObject(rights);
    await edit(request, rights).expect(200);
    await edit(request, { role: "lead" }).expect(200);
    await edit(request, { status: "removed" }).expect(200);
    const byAdmin = { actorName: "Test admin", userName: "Test newcomer", createdAt: expect.stringMatching(/Z$/) };
    expect(await historyOf(4)).toMatchObject([
      { action: "removed", ...byAdmin },
      { action: "changed", role: "lead", ...byAdmin },
      { action: "approved", role: "maintainer", sectionNames: ["Section B"], ...byAdmin },
      { action: "requested", actorName: "Test newcomer" },
    ]);
  });

  test("the history is read in pages, back to the founding", async () => {
    const first = await read(admin, "/members/events?limit=4");
    const rest = await read(admin, `/members/events?after=${first.next}`);
    expect([...first.events, ...rest.events]).toEqual(await historyOf(100));
    expect([rest.events.at(-1).action, rest.next]).toEqual(["founded", null]);
  });

  test("a rejected person can ask again, and a removed one comes back with none of their old rights", async () => {
    const person = await newcomer();
    await edit((await person.join()).body, { status: "removed" }).expect(200);
    expect(await historyOf(1)).toMatchObject([{ action: "rejected" }]);
    expect((await read(person, "/auth/status")).memberships).toEqual([]);
    expect((await read(admin, "/changes")).organization.pendingMembers).toBe(0);
    await person.join().expect(201);

    await edit(unit.lead.member, { status: "removed" }).expect(200);
    const { body } = await unit.lead.post("/orgs/join", unit.organization).expect(201);
    expect(body).toMatchObject({ status: "pending", role: "viewer", sectionIds: [] });
  });

  test("new rights hold from the next call, and the next pull says so", async () => {
    const { maintainer } = unit;
    const item = await unit.addItem({ quantity: 5 });
    const { cursor } = await read(maintainer, "/changes");
    await edit(maintainer.member, { sectionIds: [unit.sections.b.id] }).expect(200);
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
    const seen = status === "active" ? unit.lead.member : (await (await newcomer()).join()).body;
    const { version } = (await edit(seen, { ...meanwhile, expectedVersion: seen.version }).expect(200)).body;
    const before = [await read(admin, "/members"), await historyOf(1)];
    const form = { status: "active", role: "lead", sectionIds: [unit.sections.b.id] };
    expect((await edit(seen, { ...form, expectedVersion: seen.version }).expect(409)).body.code).toBe("out_of_date");
    expect([await read(admin, "/members"), await historyOf(1)]).toEqual(before);
    await edit(seen, { ...form, expectedVersion: version }).expect(200);
  });

  test("of two forms saved at once, one wins", async () => {
    const { member } = unit.viewer;
    const save = (role) => edit(member, { role, expectedVersion: member.version });
    expect((await Promise.all([save("lead"), save("admin")])).map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test("a removed person is given no role, even by a client that names no version", async () => {
    await edit(unit.viewer.member, { status: "removed" }).expect(200);
    await edit(unit.viewer.member, { role: "admin" }).expect(409);
    await edit(unit.viewer.member, { status: "removed", role: "admin" }).expect(200);
    expect(await historyOf(1)).toMatchObject([{ action: "removed", role: "viewer" }]);
  });

  test("a bad edit changes nothing", async () => {
    const { member } = unit.viewer;
    await edit(member, { role: "owner" }).expect(422);
    await edit(member, { status: "pending" }).expect(422);
    await edit(member, { role: "lead", sectionIds: [uuid()] }).expect(404);
    await edit({ id: uuid() }, { role: "lead" }).expect(404);
    expect((await read(unit.viewer, "/changes")).membership).toEqual(member);
  });
});

describe("the last admin", () => {
  test.each([{ role: "lead" }, { status: "removed" }])("is refused %j, with the reason", async (edits) => {
    // A request that was given the role, and not approved, is no admin.
    await edit((await (await newcomer()).join()).body, { role: "admin" }).expect(200);
    const { body } = await edit(admin.member, edits).expect(409);
    expect(body).toEqual({ code: "last_admin", message: expect.stringContaining("at least one admin") });
    await unit.enroll("admin");
    await edit(admin.member, edits).expect(200);
  });

  test.each([
    ["each other", { role: "viewer" }, (pair, at) => pair[1 - at]],
    ["each other", { status: "removed" }, (pair, at) => pair[1 - at]],
    ["themselves", { role: "viewer" }, (pair, at) => pair[at]],
  ])("stays when two admins give %s %j at once", async (_, edits, targetOf) => {
    const pair = [admin, await unit.enroll("admin")];
    const answers = await Promise.all(pair.map((actor, at) => edit(targetOf(pair, at).member, edits, actor)));
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
    const stillAdmin = await Promise.all(pair.map((actor) => actor.get("/members/events")));
    expect(stillAdmin.map(({ status }) => status).sort()).toEqual([200, 403]);
  });

  test("an admin who is demoted while their call waits its turn changes nothing", async () => {
    const { member } = await unit.enroll("admin");
    await edit(member, { role: "viewer" }).expect(200);
    const forbidden = { code: "forbidden" };
    await expect(createSection(backend.services, member, { name: "Late" })).rejects.toMatchObject(forbidden);
    await expect(regenerateJoinCode(backend.services, member, member.orgId)).rejects.toMatchObject(forbidden);
  });
});

describe("sections", () => {
  test("names are unique without regard to case or spacing, also when sent at once", async () => {
    const answers = await Promise.all(["Wheel shop", " WHEEL  SHOP"].map((name) => admin.post("/sections", { name })));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 422]);
    await admin.patch(`/sections/${unit.sections.b.id}`, { name: "wheel shop" }).expect(422);
    await admin.patch(`/sections/${unit.sections.b.id}`, { name: "SECTION B" }).expect(200);
    await admin.post("/sections", { name: "  " }).expect(422);
  });

  test("one with live items cannot be deleted, and the log keeps the name that it had", async () => {
    const { id } = unit.sections.b;
    const item = await unit.addItem({ sectionId: id, quantity: 1 });
    await admin.patch(`/sections/${id}`, { name: "Renamed" }).expect(200);
    expect((await admin.delete(`/sections/${id}`).expect(409)).body.code).toBe("section_in_use");
    await admin.delete(`/items/${item.id}`).expect(204);
    await admin.delete(`/sections/${id}`).expect(204);
    await admin.delete(`/sections/${id}`).expect(404);
    expect(await unit.ledgerOf(item)).toMatchObject([
      { type: "adjust", sectionName: "Renamed" },
      { type: "receive", sectionName: "Section B" },
    ]);
    await admin.post("/sections", { name: "Renamed" }).expect(201);
  });

  test("the last one stays, also when the last two are deleted at once", async () => {
    const answers = await Promise.all(Object.values(unit.sections).map(({ id }) => admin.delete(`/sections/${id}`)));
    expect(answers.map(({ body }) => body.code).sort()).toEqual(["last_section", undefined]);
    expect((await read(admin, "/sections")).sections).toHaveLength(1);
  });

  test("the upgrade gives one to an organization that had deleted its last", async () => {
    const { db } = backend.services;
    const { cursor } = await read(admin, "/changes");
    await db.updateTable("sections").set({ deletedAt: 1 }).where("orgId", "=", unit.organization.id).execute();
    await giveEveryOrganizationASection(db);
    await giveEveryOrganizationASection(db);
    expect((await read(admin, `/changes?since=${cursor}`)).sections).toMatchObject([{ name: "Main", deletedAt: null }]);
  });

  test("a search groups live matches by section, and says when it left some out", async () => {
    const sectionId = unit.sections.b.id;
    await unit.addItem({ nomenclature: "BELT,V", sectionId, quantity: 14, location: "G-11" });
    await unit.addItem({ nomenclature: "BELT,FLAT", sectionId });
    await unit.addItem({ nomenclature: "BELT,V" });
    await unit.addItem({ nomenclature: "BOLT" });
    await admin.delete(`/items/${(await unit.addItem({ nomenclature: "BELT,WORN" })).id}`).expect(204);
    expect(await read(unit.viewer, "/sections/search?q=belt&limit=3")).toMatchObject({
      sections: [
        { name: "Main", items: [{ nomenclature: "BELT,V" }] },
        { name: "Section B", items: [{ nomenclature: "BELT,FLAT" }, { quantity: 14, location: "G-11" }] },
      ],
      more: false,
    });
    expect(await read(unit.viewer, "/sections/search?q=belt&limit=2")).toMatchObject({
      sections: [{ id: sectionId }],
      more: true,
    });
  });

  test("a deletion and a new item at once never leave an item with no section", async () => {
    const sectionId = unit.sections.b.id;
    const item = { sectionId, nomenclature: "BOLT", category: "other", unitOfIssue: "EA" };
    const answers = await Promise.all([admin.delete(`/sections/${sectionId}`), admin.post("/items", item)]);
    expect(["204,404", "409,201"]).toContain(answers.map(({ status }) => status).join());
  });

  test("a deleted section is taken from each of its members, on the record and by their next pull", async () => {
    const { a, b } = unit.sections;
    await edit(unit.lead.member, { sectionIds: [a.id, b.id] }).expect(200);
    await edit(unit.viewer.member, { status: "removed" }).expect(200);
    const { cursor } = await read(unit.lead, "/changes");
    await admin.delete(`/sections/${a.id}`).expect(204);
    const pulled = await read(unit.lead, `/changes?since=${cursor}`);
    expect(pulled.membership.sectionIds).toEqual([b.id]);
    expect(pulled.sections.find(({ id }) => id === a.id).deletedAt).not.toBeNull();
    await edit(unit.maintainer.member, { role: "viewer" }).expect(200);
    expect((await historyOf(4)).map((event) => [event.action, event.userName, event.role, event.sectionNames])).toEqual(
      [
        ["changed", "Test maintainer", "viewer", []],
        ["changed", "Test maintainer", "maintainer", []],
        ["changed", "Test lead", "lead", ["Section B"]],
        ["removed", "Test viewer", "viewer", ["Main"]],
      ],
    );
  });
});

describe("across organizations", () => {
  test("a viewer in A and B, not in C, reads A and B apart, and every write is refused", async () => {
    const [b, c] = [await newUnit(backend, "Test B"), await newUnit(backend, "Test C")];
    const inB = await b.enroll("viewer", { person: unit.viewer });
    const items = await Promise.all([unit, b, c].map((each) => each.addItem({ niin: "012345678", quantity: 3 })));
    const { memberships } = await read(inB, "/auth/status");
    expect(memberships.map(({ orgName }) => orgName)).toEqual(["Test B", "Test unit"]);
    await inB.post("/auth/org", { orgId: c.organization.id }).expect(403);
    for (const [at, viewer] of [unit.viewer, inB].entries()) {
      expect((await read(viewer, `/items?q=012345678&org=${c.organization.id}`)).items).toMatchObject([
        { id: items[at].id },
      ]);
      expect((await read(viewer, "/summary")).byCategory.bench_stock).toBe(1);
      const answers = await Promise.all(items.map((item) => viewer.post("/transactions", issue(item, 1))));
      expect(answers.map(({ status }) => status)).toEqual(items.map((_, index) => (index === at ? 403 : 404)));
    }
  });

  test("a role in one organization gives nothing in another", async () => {
    const b = await newUnit(backend, "Test B");
    const inB = await b.enroll("viewer", { person: admin });
    await edit(inB.member, { role: "admin" }, inB).expect(403);
    await edit(inB.member, { role: "admin" }, admin).expect(404);
  });

  test("the summary follows issues, moves and deletions, section by section", async () => {
    const { a, b } = unit.sections;
    const bolt = await unit.addItem({ quantity: 10, minLevel: 4 });
    const [oil, rag] = [
      await unit.addItem({ category: "pol", minLevel: 1 }),
      await unit.addItem({ category: "other" }),
    ];
    await admin.post("/transactions", issue(bolt, 6)).expect(201);
    await admin.patch(`/items/${oil.id}`, { sectionId: b.id }).expect(200);
    await admin.delete(`/items/${rag.id}`).expect(204);
    expect(await read(unit.viewer, "/summary")).toMatchObject({
      byCategory: { bench_stock: 1, pol: 1, other: 0 },
      lowStock: 2,
    });
    expect(await read(unit.viewer, `/summary?section=${a.id}`)).toMatchObject({
      byCategory: { bench_stock: 1, pol: 0 },
      lowStock: 1,
      recent: [{ type: "issue" }, { type: "receive" }],
    });
  });
});
