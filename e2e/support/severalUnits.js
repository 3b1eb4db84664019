import { button } from "./page.js";

export const NIIN = "012340005";

async function stockedUnit(api, name, quantity) {
  const org = await api.createOrganization({ name: `Test ${name}` });
  const fields = { nomenclature: "BELT,V", niin: NIIN, location: `${name}-1`, quantity, minLevel: 3 };
  return { ...org, belt: await api.createItem(org, fields) };
}

/** Each unit holds the same NIIN, under a bin that names the unit. */
export const threeUnits = ({ api }) =>
  Promise.all([stockedUnit(api, "Alpha", 2), stockedUnit(api, "Bravo", 14), stockedUnit(api, "Charlie", 9)]);

export async function memberOfBoth({ api }, one, other, role) {
  const inOne = await api.addMember(one, { role });
  return [inOne, await api.addMember(other, { role, user: inOne })];
}

export const editMember = ({ api }, org, member, edits) =>
  api.call(org.admin, "PATCH", `/members/${member.membershipId}`, edits);

export const actionsOn = (page) => Promise.all(["Issue", "Turn-in", "Edit"].map((name) => button(page, name).count()));
