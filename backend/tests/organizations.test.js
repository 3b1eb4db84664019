import { backendForFile } from "./support/backend.js";
import { issue } from "./support/changes.js";
import { movableClock } from "./support/clock.js";
import { editMember, newcomer, read } from "./support/members.js";
import { apiAs, newUnit } from "./support/unit.js";

const backend = backendForFile();
const pass = movableClock();
let unit, admin;

beforeEach(async () => {
  unit = await newUnit(backend);
  ({ admin } = unit);
});

describe("creating and joining", () => {
  test("the founder is the admin of one section, Main, and the code has no look-alike characters", async () => {
    const founder = await newcomer(backend, unit);
    const { body } = await founder.post("/orgs", { name: " Alpha Motor Pool ", unitCode: "TEST01" }).expect(201);
    expect(body.joinCode).toMatch(/^[^0O1IL5S2Z8B\Wa-z]{8}$/);
    expect((await read(founder, "/auth/status")).memberships).toMatchObject([
      { orgName: "Alpha Motor Pool", unitCode: "TEST01", role: "admin", status: "active" },
    ]);
    const inside = apiAs(backend, (await founder.post("/auth/org", { orgId: body.id })).body.token);
    expect((await read(inside, "/sections")).sections).toMatchObject([{ name: "Main" }]);
  });

  test("only an admin sees the join code, the waiting count, and members' addresses and requests", async () => {
    await (await newcomer(backend, unit)).join().expect(201);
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
    const person = await newcomer(backend, unit);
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
    const [early, late] = [await newcomer(backend, unit), await newcomer(backend, unit)];
    const request = (await early.join().expect(201)).body;
    const { joinCode } = (await admin.post(`/orgs/${unit.organization.id}/joincode/regenerate`).expect(200)).body;
    await late.join().expect(404);
    await late.join(joinCode).expect(201);
    await editMember(admin, request, { status: "active" }).expect(200);
  });

  test("ten wrong codes pause one user for 15 minutes, and a right code in between forgives none", async () => {
    const [guesser, neighbour] = [await newcomer(backend, unit), await newcomer(backend, unit)];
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
    await editMember(inB, inB.member, { role: "admin" }).expect(403);
    await editMember(admin, inB.member, { role: "admin" }).expect(404);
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
