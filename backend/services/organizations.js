import { randomInt } from "node:crypto";
import { v5 as derivedId, v7 as uuid } from "uuid";
import { found, Refusal } from "#domain/errors.js";
import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH, MAX_ORGANIZATIONS_CREATED } from "#domain/organizations.js";
import { can } from "#domain/permissions.js";
import { lockUser } from "../database/queries/accounts.js";
import { asOnlyWriter } from "../database/journal/commit.js";
import { countOrganizationsCreatedBy, findMembership, findOrganization } from "../database/queries/organizations.js";
import { newMembership, recordNewcomer, requireStillAdmin } from "./members.js";

async function unusedJoinCode(trx) {
  const character = () => JOIN_CODE_ALPHABET[randomInt(JOIN_CODE_ALPHABET.length)];
  const joinCode = Array.from({ length: JOIN_CODE_LENGTH }, character).join("");
  return (await findOrganization(trx, "joinCode", joinCode)) ? unusedJoinCode(trx) : joinCode;
}

function asSeenBy(member, { joinCode, ...organization }) {
  if (!can(member, "read")) throw new Refusal("not_a_member");
  return can(member, "administer") ? { ...organization, joinCode } : organization;
}

async function checkQuota(trx, { userId }) {
  if ((await countOrganizationsCreatedBy(trx, userId)) < MAX_ORGANIZATIONS_CREATED) return;
  const message = `An account can create ${MAX_ORGANIZATIONS_CREATED} organizations. Have someone else create this one.`;
  throw new Refusal("quota_reached", { message });
}

/** The id follows from the caller and their `clientId`, so a repeat finds the first organization. */
export function createOrganization({ db }, caller, { name, unitCode, clientId }) {
  const id = clientId ? derivedId(clientId, caller.userId) : uuid();
  return asOnlyWriter(db, id, async (turn) => {
    const { trx, version, now, save } = turn;
    await lockUser(trx, caller.userId);
    const earlier = await findOrganization(trx, "id", id);
    if (earlier) return asSeenBy(await findMembership(trx, id, caller.userId), earlier);
    await checkQuota(trx, caller);
    const joinCode = await unusedJoinCode(trx);
    const organization = { id, name, unitCode, joinCode, createdBy: caller.userId, createdAt: now };
    await save(["organizations", organization], ["sections", { id: uuid(), orgId: id, name: "Main", version }]);
    await recordNewcomer(turn, { ...newMembership(id, caller), role: "admin", status: "active", version }, "founded");
    return organization;
  });
}

export async function readOrganization({ db }, member, id) {
  found(id === member.orgId);
  return asSeenBy(member, await findOrganization(db, "id", id));
}

/** Takes `name`, `unitCode` or both. */
export function renameOrganization({ db }, member, id, fields) {
  found(id === member.orgId);
  return asOnlyWriter(db, id, async ({ trx, save }) => {
    await requireStillAdmin(trx, member);
    if (Object.keys(fields).length) await save(["organizations", { ...fields, id }]);
    return findOrganization(trx, "id", id);
  });
}

export function regenerateJoinCode({ db }, member, id) {
  found(id === member.orgId);
  return asOnlyWriter(db, id, async ({ trx, save }) => {
    await requireStillAdmin(trx, member);
    const joinCode = await unusedJoinCode(trx);
    await save(["organizations", { id, joinCode }]);
    return { joinCode };
  });
}
