import { v7 as uuid } from "uuid";
import { apiAs } from "./unit.js";

/** A device that a lead has shared. `add(person)` signs them in on it, and gives them with its token and calls. */
export async function shareDevice(backend, lead, deviceName = "Test tablet") {
  const id = uuid();
  const ask = ({ accountToken, member }) =>
    apiAs(backend, accountToken).post("/auth/org", { orgId: member.orgId, shared: true, deviceId: id, deviceName });
  async function add(person) {
    const { token, membership } = (await ask(person).expect(200)).body;
    return { ...person, token, member: membership, ...apiAs(backend, token) };
  }
  return { id, ask, add, lead: await add(lead) };
}
