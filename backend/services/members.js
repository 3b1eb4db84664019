import { v7 as uuid } from "uuid";
import { found, Refusal } from "#domain/errors.js";
import { can } from "#domain/permissions.js";
import { asOnlyWriter } from "../database/journal/commit.js";
import { findUser } from "../database/queries/accounts.js";
import { takeBackHit } from "../database/queries/limits.js";
import {
  findMembership,
  findOrganization,
  latestMemberEvents,
  liveSections,
  membershipsOfUser,
  membersOf,
} from "../database/queries/organizations.js";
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

function eventOf(member, { action, actor, version, now, sectionNames = [] }) {
  const { orgId, userId, displayName: userName, role } = member;
  const by = { actorId: actor.userId, actorName: actor.displayName, createdAt: now };
  return ["memberEvents", { orgId, version, action, userId, userName, role, sectionNames, ...by }];
}

/** Saves a membership together with the record of who changed it. */
export const recordMembership = ({ save, now }, member, event) =>
  save(["memberships", member], eventOf(member, { ...event, version: member.version, now }));

/** Saves the caller's own membership, with as much of their account as the organization's journal may hold. */
export async function recordNewcomer(turn, member, action) {
  const { id, email, displayName, createdAt } = await findUser(turn.trx, "id", member.userId);
  await turn.save(["newcomers", { id, email, displayName, createdAt }]);
  await recordMembership(turn, member, { action, actor: member });
}

/** The ledger keeps a name as it was, so each organization's history says who is now called what. */
export async function recordNewName({ db }, actor, displayName) {
  for (const member of await membershipsOfUser(db, actor.userId)) {
    await asOnlyWriter(db, member.orgId, ({ save, version, now }) =>
      save(eventOf({ ...member, displayName }, { action: "renamed", actor, version, now })),
    );
  }
}

/** The actor may have been demoted while their request waited its turn as the organization's only writer. */
export async function requireStillAdmin(trx, { orgId, userId }) {
  const actor = await findMembership(trx, orgId, userId);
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
  return asOnlyWriter(db, organization.id, async (turn) => {
    const { trx, version } = turn;
    const earlier = await findMembership(trx, organization.id, caller.userId);
    if (earlier && earlier.status !== "removed") throw new Refusal("already_requested");
    const member = { ...newMembership(organization.id, caller), ...(earlier && { id: earlier.id }), version };
    await recordNewcomer(turn, member, "requested");
    return { ...member, orgName: organization.name, unitCode: organization.unitCode };
  });
}

export async function listMembers({ db }, member, { after, limit }) {
  const isAdmin = can(member, "administer");
  const rows = await membersOf(db, member.orgId, { status: isAdmin ? undefined : "active", after, limit: limit + 1 });
  const shown = isAdmin ? rows : rows.map(({ userId, displayName }) => ({ userId, displayName }));
  return toPage("members", shown, limit, ({ userId }) => userId);
}

export async function listMemberEvents({ db }, { orgId }, { after, limit }) {
  const rows = await latestMemberEvents(db, orgId, { before: after, limit: limit + 1 });
  return toPage("events", rows, limit, ({ version }) => String(version));
}

function actionBetween(before, after, actor) {
  if (before.status === after.status) return "changed";
  if (after.status === "active") return "approved";
  if (actor.userId === before.userId) return before.status === "pending" ? "withdrew" : "left";
  return before.status === "pending" ? "rejected" : "removed";
}

const rightsOf = ({ status, role, sectionIds }) => [status, role, ...[...sectionIds].sort()].join();

/** The membership with its edits, unless they were made on an older one or would leave no admin among `members`. */
function edited(members, before, { expectedVersion = before.version, ...edits }, version) {
  if (expectedVersion !== before.version) throw new Refusal("out_of_date");
  if (before.status === "removed" && !edits.status) {
    throw new Refusal("out_of_date", { message: "This person is no longer a member." });
  }
  if (before.status === "removed" && edits.status === "removed") return before;
  const after = { ...before, ...edits, sectionIds: [...new Set(edits.sectionIds ?? before.sectionIds)], version };
  if (!members.some((member) => can(member === before ? after : member, "administer"))) throw new Refusal("last_admin");
  return after;
}

async function saveIfChanged(turn, actor, before, after) {
  const live = await liveSections(turn.trx, after.orgId);
  const sectionNames = after.sectionIds.map((id) => found(live.find((section) => section.id === id)).name);
  if (rightsOf(before) === rightsOf(after)) return before;
  const action = actionBetween(before, after, actor);
  await recordMembership(turn, after, { action, actor, sectionNames });
  return after;
}

export function updateMember({ db }, actor, id, edits) {
  return asOnlyWriter(db, actor.orgId, async (turn) => {
    const { trx, version } = turn;
    const members = await membersOf(trx, actor.orgId);
    const before = found(members.find((member) => member.id === id));
    const after = edited(members, before, edits, version);
    await requireStillAdmin(trx, actor);
    return saveIfChanged(turn, actor, before, after);
  });
}

/** Ends the caller's own membership, or withdraws their request. A repeat does nothing. */
export async function leaveOrganization({ db }, caller, orgId, { expectedVersion }) {
  if (found(await findMembership(db, orgId, caller.userId)).status === "removed") return;
  await asOnlyWriter(db, orgId, async (turn) => {
    const { trx, version } = turn;
    const members = await membersOf(trx, orgId);
    const before = members.find(({ userId }) => userId === caller.userId);
    await saveIfChanged(turn, caller, before, edited(members, before, { expectedVersion, status: "removed" }, version));
  });
}
