import { apiAs, newPerson } from "./unit.js";

/** An account that belongs to no organization, and can ask to `join` the unit's. */
export async function newcomer(backend, unit) {
  const person = await newPerson(backend, "Test newcomer");
  const calls = apiAs(backend, person.accountToken);
  return {
    ...person,
    ...calls,
    join: (joinCode = unit.organization.joinCode) => calls.post("/orgs/join", { joinCode }),
  };
}

export const editMember = (by, { id }, edits) => by.patch(`/members/${id}`, edits);
export const read = async (person, route) => (await person.get(route).expect(200)).body;
export const historyOf = async (admin, count) => (await read(admin, `/members/events?limit=${count}`)).events;
