import { randomInt } from "node:crypto";
import { v7 as uuid } from "uuid";
import { found } from "#domain/errors.js";
import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from "#domain/organizations.js";
import { can } from "#domain/permissions.js";
import { inTransaction } from "../database/connection.js";
import { asOnlyWriter } from "../database/counter.js";
import { findOrganization, insertOrganization, updateOrganization } from "../database/organizations.js";
import { sections } from "../database/tables.js";
import { newMembership, recordMembership, requireStillAdmin } from "./members.js";

async function unusedJoinCode(trx) {
  const character = () => JOIN_CODE_ALPHABET[randomInt(JOIN_CODE_ALPHABET.length)];
  const joinCode = Array.from({ length: JOIN_CODE_LENGTH }, character).join("");
  return (await findOrganization(trx, "joinCode", joinCode)) ? unusedJoinCode(trx) : joinCode;
}

export function createOrganization({ db }, caller, { name, unitCode }) {
  return inTransaction(db, async (trx) => {
    const id = uuid();
    const joinCode = await unusedJoinCode(trx);
    const organization = {
      id,
      name,
      unitCode,
      joinCode,
      createdBy: caller.userId,
      createdAt: new Date().toISOString(),
    };
    await insertOrganization(trx, organization);
    await sections.insert(trx, [{ id: uuid(), orgId: id, name: "Main", version: 1 }]);
    const founder = { ...newMembership(id, caller), role: "admin", status: "active", version: 1 };
    await recordMembership(trx, founder, { action: "founded", actor: caller, version: 1 });
    return organization;
  });
}

export async function readOrganization({ db }, member, id) {
  found(id === member.orgId);
  const { joinCode, ...organization } = await findOrganization(db, "id", id);
  return can(member, "administer") ? { ...organization, joinCode } : organization;
}

export function regenerateJoinCode({ db }, member, id) {
  found(id === member.orgId);
  return asOnlyWriter(db, id, async (trx) => {
    await requireStillAdmin(trx, member);
    const joinCode = await unusedJoinCode(trx);
    await updateOrganization(trx, id, { joinCode });
    return { joinCode };
  });
}
