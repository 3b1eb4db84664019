import supertest from "supertest";
import { v7 as uuid } from "uuid";
import { admit, foundUnit, makePerson } from "../../demo/people.js";
import { createSection, listSections } from "../../services/sections.js";

export const PASSWORD = "test-password-1";

/** `get`, `post`, `patch` and `delete` under /api with a token. Each gives supertest's request. */
export function apiAs({ url }, token) {
  const call = (method) => (route, body) => {
    const request = supertest(url)[method](`/api${route}`);
    return (token ? request.auth(token, { type: "bearer" }) : request).send(body);
  };
  return { get: call("get"), post: call("post"), patch: call("patch"), delete: call("delete") };
}

export const newPerson = ({ services }, displayName) =>
  makePerson(services, { email: `${uuid()}@test.example`, password: PASSWORD, displayName });

/**
 * An organization with sections `a` and `b`, and an `admin`, `lead`, `maintainer` and `viewer` whose own section is `a`.
 * Each has `user`, `member`, `token`, `accountToken` and the calls of `apiAs`.
 */
export async function newUnit(backend, name = "Test unit", roles = ["lead", "maintainer", "viewer"]) {
  const { services } = backend;
  const withCalls = (person) => ({ ...person, ...apiAs(backend, person.token) });
  const founded = await foundUnit(services, await newPerson(backend, "Test admin"), { name, unitCode: "TEST" });
  const admin = withCalls(founded.admin);
  const [a] = await listSections(services, admin.member);
  const b = await createSection(services, admin.member, { name: "Section B" });

  async function enroll(role, { sectionIds = [a.id], person } = {}) {
    const newcomer = person ?? (await newPerson(backend, `Test ${role}`));
    return withCalls(await admit(services, founded, newcomer, { role, sectionIds }));
  }

  const [lead, maintainer, viewer] = await Promise.all(roles.map((role) => enroll(role)));
  const usual = { sectionId: a.id, nomenclature: "WASHER,FLAT", category: "bench_stock", unitOfIssue: "EA" };
  const addItem = async (fields) => (await admin.post("/items", { ...usual, ...fields }).expect(201)).body;
  const readItem = async ({ id }) => (await admin.get(`/items/${id}`).expect(200)).body;

  return {
    organization: founded.organization,
    sections: { a, b },
    ...{ admin, lead, maintainer, viewer, enroll, addItem, readItem },
    /** Resolves to the item with its `serials`. */
    async addSerialized(serialNumbers, fields) {
      const item = await addItem({ nomenclature: "MULTIMETER,DIGITAL", category: "serialized", ...fields });
      for (const serialNumber of serialNumbers)
        await admin.post(`/items/${item.id}/serials`, { serialNumber }).expect(201);
      return readItem(item);
    },
    /** An item's transactions, newest first. */
    ledgerOf: async ({ id }) => (await admin.get(`/transactions?item=${id}&limit=1000`).expect(200)).body.transactions,
  };
}
