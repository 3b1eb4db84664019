import { clockError } from "#domain/clock.js";
import { Refusal } from "#domain/errors.js";
import { leadsDevice } from "#domain/sharedDevices.js";
import { findUser } from "../../database/queries/accounts.js";
import { findMembership } from "../../database/queries/organizations.js";
import { cursorAt, requireKnown } from "./cursor.js";
import { toResult } from "./results.js";
import { requireKnownFields } from "./submission.js";

/**
 * A lead at a shared device may hand in what a clerk left there. It is never applied. Its review and its outcome are
 * the author's, so it still counts once if the author had sent it, or sends it later.
 */
async function leftBehind(db, { member, deviceId }, userId) {
  if (!deviceId || !leadsDevice(member)) {
    throw new Refusal("forbidden", { message: "Only a lead at a shared device can send another's changes to review." });
  }
  const author = await findMembership(db, member.orgId, userId);
  return {
    // A restore may have lost the author altogether.
    actor: author ? { ...author, displayName: (await findUser(db, "id", userId)).displayName } : member,
    leftReason: `This was left unsent on a shared device, and ${member.displayName} sent it to review.`,
  };
}

/** Applies a batch, unless the sender has been told of a commit that the database no longer has. */
export async function push(services, caller, { cursor, changes, sentAt, leftBy, isApp }) {
  const { db, writer, epoch } = services;
  const { member } = caller;
  const { orgId } = member;
  if (isApp) changes.forEach(requireKnownFields);
  const seen = await requireKnown(services, caller, cursor || epoch);

  const { actor = member, leftReason } = leftBy ? await leftBehind(db, caller, leftBy) : {};
  const nowMs = Date.now();
  const clock = sentAt && { error: clockError({ askedMs: Date.parse(sentAt), serverMs: nowMs }), nowMs };
  const results = (await writer.apply(actor, changes, { queued: true, clock, leftReason })).map(toResult);
  const version = Math.max(seen.version, ...results.map((result) => result.version ?? 0));
  return { epoch, commit: await cursorAt(db, orgId, { epoch, version }), results };
}
