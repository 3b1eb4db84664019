import { v7 as uuid } from "uuid";
import { MAX_ORGANIZATIONS_CREATED } from "#domain/organizations.js";
import { createLink } from "../services/links.js";
import { createOrganization } from "../services/organizations.js";
import { backendForFile } from "./support/backend.js";
import { issue } from "./support/changes.js";
import { apiAs, newPerson, newUnit, PASSWORD } from "./support/unit.js";

const NEW_PASSWORD = "another-password-2";
const backend = backendForFile();
let unit, admin, orgId;

beforeEach(async () => {
  unit = await newUnit(backend);
  ({ admin } = unit);
  orgId = unit.organization.id;
});

const read = async (person, route) => (await person.get(route).expect(200)).body;
const history = async (count, by = admin) => (await read(by, `/members/events?limit=${count}`)).events;
const signIn = ({ user }, password) => apiAs(backend).post("/auth/signin", { email: user.email, password });

async function newcomer() {
  const person = await newPerson(backend, "Test newcomer");
  return { ...person, ...apiAs(backend, person.accountToken) };
}

describe("a display name", () => {
  test("shows from then on, is in each organization's history once, and leaves the log as it was", async () => {
    const { lead } = unit;
    const other = await newUnit(backend);
    await other.enroll("viewer", { person: lead });
    const item = await unit.addItem({ quantity: 5 });
    await lead.post("/transactions", issue(item, 1)).expect(201);
    const { cursor } = await read(lead, "/changes");

    for (const displayName of [" SGT Example ", "SGT Example"]) {
      expect((await lead.patch("/auth/profile", { displayName }).expect(200)).body.displayName).toBe("SGT Example");
    }
    await lead.post("/transactions", issue(item, 1)).expect(201);
    expect((await unit.ledgerOf(item)).slice(0, 2).map(({ userName }) => userName)).toEqual([
      "SGT Example",
      "Test lead",
    ]);
    const renamed = { action: "renamed", actorName: "Test lead", userName: "SGT Example" };
    for (const by of [admin, other.admin])
      expect(await history(2, by)).toMatchObject([renamed, { action: "approved" }]);
    expect(await read(lead, `/changes?since=${cursor}`)).toMatchObject({
      reset: false,
      membership: { displayName: "SGT Example" },
    });
  });

  test("cannot be empty", async () => {
    const { body } = await admin.patch("/auth/profile", { displayName: " " }).expect(422);
    expect(body.details).toEqual({ displayName: "Enter your name." });
  });
});

describe("a new password", () => {
  const change = (currentPassword, password = NEW_PASSWORD) =>
    admin.post("/auth/password/change", { currentPassword, password });

  test("keeps this session, ends the others and any reset link, and a repeat is told so", async () => {
    const elsewhere = apiAs(backend, (await signIn(admin, PASSWORD)).body.token);
    const token = new URL(await createLink(backend.services, "reset", admin.user)).searchParams.get("token");
    await change(PASSWORD).expect(204);
    expect((await change(PASSWORD).expect(422)).body.details.password).toMatch(/^This is already your password/);
    await admin.get("/items").expect(200);
    await elsewhere.get("/auth/status").expect(401);
    await elsewhere.post("/auth/password/reset", { token, password: PASSWORD }).expect(422);
    await signIn(admin, PASSWORD).expect(401);
    await signIn(admin, NEW_PASSWORD).expect(200);
  });

  test("is refused with a wrong current one, though the new one is the present one", async () => {
    const elsewhere = apiAs(backend, (await signIn(admin, PASSWORD)).body.token);
    const { body } = await change("wrong", PASSWORD).expect(422);
    expect(body.details.currentPassword).toBe("This is not your current password.");
    await elsewhere.get("/auth/status").expect(200);
  });

  test("needs the current one, which a session may guess ten times", async () => {
    expect(Object.keys((await change(PASSWORD, "short1").expect(422)).body.details)).toEqual(["password"]);
    const answers = await Promise.all(Array.from({ length: 10 }, () => change("wrong").expect(422)));
    expect(answers[0].body.details).toEqual({ currentPassword: "This is not your current password." });
    await change(PASSWORD).expect(429);
    await signIn(admin, PASSWORD).expect(200);
  });
});

test("an organization is renamed field by field, and its members learn of it", async () => {
  const { cursor } = await read(unit.viewer, "/changes");
  await admin.patch(`/orgs/${orgId}`, { name: " Test Bravo " }).expect(200);
  await admin.patch(`/orgs/${orgId}`, { unitCode: "TEST02" }).expect(200);
  await admin.patch(`/orgs/${orgId}`, { name: "" }).expect(422);
  await admin.patch(`/orgs/${orgId}`, { joinCode: "AAAAAAAA" }).expect(200);
  const renamed = { name: "Test Bravo", unitCode: "TEST02" };
  expect(await read(admin, `/orgs/${orgId}`)).toEqual({ ...unit.organization, ...renamed });
  expect((await read(unit.viewer, `/changes?since=${cursor}`)).organization).toMatchObject(renamed);
});

describe("leaving", () => {
  const leave = (person, body) => person.post(`/orgs/${orgId}/leave`, body);

  test("ends access at once, and is recorded once", async () => {
    await leave(unit.lead).expect(204);
    await leave(unit.lead).expect(204);
    await unit.lead.get("/items").expect(403);
    expect(await history(2)).toMatchObject([{ action: "left", userName: "Test lead" }, { action: "approved" }]);
  });

  test("is refused to the last admin, also when two leave at once", async () => {
    expect((await leave(admin).expect(409)).body.code).toBe("last_admin");
    const answers = await Promise.all([admin, await unit.enroll("admin")].map((person) => leave(person)));
    expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  test("withdraws a request, which a stale screen then cannot approve", async () => {
    const person = await newcomer();
    const { id, version: expectedVersion } = (await person.post("/orgs/join", unit.organization)).body;
    await leave(person, { expectedVersion }).expect(204);
    await leave(person, { expectedVersion }).expect(204);
    expect(await history(1)).toMatchObject([{ action: "withdrew" }]);
    expect((await read(admin, "/changes")).organization.pendingMembers).toBe(0);
    await admin.patch(`/members/${id}`, { status: "active", expectedVersion }).expect(409);
    await person.post("/orgs/join", unit.organization).expect(201);
  });

  test("does not withdraw a request that has just been approved", async () => {
    const person = await newcomer();
    const { id, version: expectedVersion } = (await person.post("/orgs/join", unit.organization)).body;
    await admin.patch(`/members/${id}`, { status: "active" }).expect(200);
    expect((await leave(person, { expectedVersion }).expect(409)).body.code).toBe("out_of_date");
    expect((await read(person, "/auth/status")).memberships).toMatchObject([{ status: "active" }]);
  });
});

describe("creating an organization", () => {
  const fields = { name: "Test Alpha", unitCode: "TEST01" };

  test("200 repeats with one clientId make one, and another account's same clientId makes its own", async () => {
    const [founder, other, clientId] = [await newcomer(), await newcomer(), uuid()];
    const create = async (person) => (await person.post("/orgs", { ...fields, clientId }).expect(201)).body;
    const answers = [];
    for (let round = 0; round < 20; round++) {
      answers.push(...(await Promise.all(Array.from({ length: 10 }, () => create(founder)))));
    }
    expect(answers).toEqual(Array(200).fill(answers[0]));
    expect((await read(founder, "/auth/status")).memberships).toHaveLength(1);
    expect((await create(other)).id).not.toBe(answers[0].id);
  });

  test("a repeat shows a founder no more than they may now see", async () => {
    const [founder, request] = [await newcomer(), { ...fields, clientId: uuid() }];
    const { id, joinCode } = (await founder.post("/orgs", request)).body;
    const inside = apiAs(backend, (await founder.post("/auth/org", { orgId: id })).body.token);
    const successor = (await admin.post("/orgs/join", { joinCode })).body;
    await inside.patch(`/members/${successor.id}`, { status: "active", role: "admin" }).expect(200);
    const [own] = (await read(founder, "/auth/status")).memberships;
    await inside.patch(`/members/${own.id}`, { role: "viewer" }).expect(200);
    expect((await founder.post("/orgs", request).expect(201)).text).not.toContain(joinCode);
    await founder.post(`/orgs/${id}/leave`).expect(204);
    await founder.post("/orgs", request).expect(403);
  });

  test("an account has a quota, which spares repeats and joining", async () => {
    const [founder, first] = [await newcomer(), { ...fields, clientId: uuid() }];
    await founder.post("/orgs/join", unit.organization).expect(201);
    await founder.post("/orgs", first).expect(201);
    for (let made = 1; made < MAX_ORGANIZATIONS_CREATED - 1; made++) {
      await createOrganization(backend.services, founder.caller, fields);
    }
    const answers = await Promise.all([1, 2, 3].map(() => founder.post("/orgs", fields)));
    expect(answers.map(({ body }) => body.code).sort()).toEqual(["quota_reached", "quota_reached", undefined]);
    await founder.post("/orgs", first).expect(201);
  });
});
