import { v7 as uuid } from "uuid";
import { updateUser } from "../../database/queries/accounts.js";
import { latestVersion, nthOfEach } from "../../database/queries/counter.js";
import { findOrganization } from "../../database/queries/organizations.js";
import { TABLE_OF_LIST } from "../../database/queries/records.js";
import { memberships, reviews } from "../../database/tables.js";
import { requestToJoin } from "../../services/members.js";
import { issue } from "../support/changes.js";
import { jpeg } from "../support/images.js";
import { shareDevice } from "../support/sharedDevice.js";
import { apiAs, newPerson } from "../support/unit.js";

export const ROLES = ["viewer", "maintainer", "lead", "admin"];
export const OUTSIDERS = ["pending", "removed", "noOrganization", "unverified", "signedOut", "anonymous"];

const PHOTO = await jpeg();

export const uploadPhoto = (caller, parent) => caller.post("/photos").field(parent).attach("file", PHOTO, "photo.jpg");

/** A caller for each role and each kind of outsider. The outsiders were admins, and still hold those tokens. */
export async function newCallers(backend, unit) {
  const names = [...ROLES, ...OUTSIDERS];
  const people = await Promise.all(names.map((name) => unit.enroll(ROLES.includes(name) ? name : "admin")));
  const callers = Object.fromEntries(names.map((name, at) => [name, people[at]]));
  const { pending, removed, noOrganization, unverified, signedOut } = callers;
  for (const { member } of [pending, removed]) {
    await unit.admin.patch(`/members/${member.id}`, { status: "removed" }).expect(200);
  }
  await requestToJoin(backend.services, pending.caller, unit.organization);
  await updateUser(backend.services.db, unverified.user.id, { emailVerified: 0 });
  await signedOut.post("/auth/signout").expect(204);
  return { ...callers, noOrganization: apiAs(backend, noOrganization.accountToken), anonymous: apiAs(backend) };
}

/** The roles that do work, on a shared device, with a clerk who was removed and one whose device was ended. */
export async function newClerks(backend, unit) {
  const [device, ended] = [await shareDevice(backend, unit.admin), await shareDevice(backend, unit.admin)];
  const clerks = {};
  for (const role of ROLES.slice(1)) clerks[`shared ${role}`] = await device.add(await unit.enroll(role));
  clerks["shared removed"] = await device.add(await unit.enroll("admin"));
  clerks["shared ended"] = await ended.add(unit.admin);
  await unit.admin.patch(`/members/${clerks["shared removed"].member.id}`, { status: "removed" }).expect(200);
  await unit.admin.delete(`/devices/${ended.id}`).expect(204);
  return clerks;
}

/** Makes new rows to aim a call at, in one section of one unit. Their names carry `mark`. */
export async function placeIn(backend, unit, section, mark) {
  const { admin } = unit;
  const made = async (request) => (await request.expect(201)).body;
  const fields = { sectionId: section.id, nomenclature: `${mark} PART` };
  const item = (more) => unit.addItem({ ...fields, quantity: 10, ...more });
  const { member } = await unit.enroll("viewer", { person: await newPerson(backend, `${mark} colleague`) });
  return {
    orgId: unit.organization.id,
    sectionId: section.id,
    admin,
    member,
    item,
    serialized: () => unit.addSerialized([`${mark}-1`], fields),
    photo: async () => made(uploadPhoto(admin, { itemId: (await item()).id })),
    transaction: async () => made(admin.post("/transactions", issue(await item(), 1))),
    device: () => shareDevice(backend, admin, `${mark} tablet`),
    emptySection: () => made(admin.post("/sections", { name: `${mark} ${uuid()}` })),
    /** The id of a refused issue that none of the callers made. */
    async review() {
      const refused = issue(await item(), 11);
      await admin.post("/transactions", refused).expect(409);
      return { id: refused.clientId, itemId: refused.itemId };
    },
  };
}

/** Resolves to a function that lists what has changed in a unit since now. A refusal may only open a review. */
export async function watch({ services: { db } }, { organization: { id } }) {
  const since = await latestVersion(db, id);
  const before = await findOrganization(db, "id", id);
  return async () => {
    const tables = [...Object.values(TABLE_OF_LIST).filter((table) => table !== reviews), memberships];
    const ranges = tables.map((table) => [table, { since }]);
    const versions = await nthOfEach(db, id, ranges, "version", 1);
    const written = tables.filter((_, at) => versions[at] !== null).map(({ name }) => name);
    const after = await findOrganization(db, "id", id);
    return [...written, ...(after.joinCode === before.joinCode ? [] : [after])];
  };
}
