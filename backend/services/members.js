import { v7 as uuid } from "uuid";
import { found, Refusal } from "#domain/errors.js";
import { can } from "#domain/permissions.js";
import { asOnlyWriter } from "../database/counter.js";
import { takeBackHit } from "../database/limits.js";
import {
  findOrganization,
  latestMemberEvents,
  liveSections,
  membersOf,
  recountPendingMembers,
} from "../database/organizations.js";
import { memberEvents, memberships } from "../database/tables.js";
import { attempt, WRONG_GUESSES } from "./limits.js";
import { toPage } from "./paging.js";

export const newMembership = (orgId, { userId, displayName }) => ({
  id: uuid(),
  orgId,
  userId,
  displayName,
  role: "viewer",
  sectionIds: [],
  status: "pending",
  createdAt: new Date().toISOString(),
});

/** Saves a membership together with the record of who changed it. */
export async function recordMembership(trx, member, { action, actor, version, sectionNames = [] }) {
  const { orgId, userId, displayName: userName, role } = member;
  const by = { actorId: actor.userId, actorName: actor.displayName, createdAt: new Date().toISOString() };
  await memberships.save(trx, [member]);
  await memberEvents.insert(trx, [{ orgId, version, action, userId, userName, role, sectionNames, ...by }]);
  await recountPendingMembers(trx, orgId);
}

/** The actor may have been demoted while their request waited its turn as the organization's only writer. */
export async function requireStillAdmin(trx, { orgId, userId }) {
  const [actor] = await memberships.whereIn(trx, orgId, "userId", [userId]);
  if (!can(actor, "administer")) throw new Refusal("forbidden", { message: "Your role does not allow this." });
}

export async function requestToJoin({ db }, caller, { joinCode }) {
  const limitName = `join:${caller.userId}`;
  await attempt(db, limitName, WRONG_GUESSES);
  const organization = await findOrganization(db, "joinCode", joinCode);
  if (!organization) {
    const message = "No organization has this join code. Check it with your admin.";
    throw new Refusal("not_found", { message, details: { joinCode: message } });
  }
  await takeBackHit(db, limitName);
  return asOnlyWriter(db, organization.id, async (trx, version) => {
    const [earlier] = await memberships.whereIn(trx, organization.id, "userId", [caller.userId]);
    if (earlier && earlier.status !== "removed") throw new Refusal("already_requested");
    const member = { ...newMembership(organization.id, caller), ...(earlier && { id: earlier.id }), version };
    await recordMembership(trx, member, { action: "requested", actor: caller, version });
    return { ...member, orgName: organization.name, unitCode: organization.unitCode };
  });
}

export async function listMembers({ db }, member) {
  const members = await membersOf(db, member.orgId);
  if (can(member, "administer")) return members;
  return members
    .filter(({ status }) => status === "active")
    .map(({ userId, displayName }) => ({ userId, displayName }));
}

export async function listMemberEvents({ db }, { orgId }, { after, limit }) {
  const rows = await latestMemberEvents(db, orgId, { before: after, limit: limit + 1 });
  return toPage("events", rows, limit, ({ version }) => String(version));
}

function actionBetween(before, after) {
  if (before.status === after.status) return "changed";
  if (after.status === "active") return "approved";
  return before.status === "pending" ? "rejected" : "removed";
}

const rightsOf = ({ status, role, sectionIds }) => [status, role, ...[...sectionIds].sort()].join();

export function updateMember({ db }, actor, id, edits) {
  return asOnlyWriter(db, actor.orgId, async (trx, version) => {
    const members = await membersOf(trx, actor.orgId);
    const before = found(members.find((member) => member.id === id));
    const after = { ...before, ...edits, sectionIds: [...new Set(edits.sectionIds ?? before.sectionIds)], version };
    const remaining = members.map((member) => (member === before ? after : member));
    if (!remaining.some((member) => can(member, "administer"))) throw new Refusal("last_admin");
    await requireStillAdmin(trx, actor);
    const live = await liveSections(trx, actor.orgId);
    const sectionNames = after.sectionIds.map(
      (sectionId) => found(live.find((section) => section.id === sectionId)).name,
    );
    if (rightsOf(before) === rightsOf(after)) return before;
    await recordMembership(trx, after, { action: actionBetween(before, after), actor, version, sectionNames });
    return after;
  });
}
