import { clockError } from "#domain/clock.js";
import { Refusal } from "#domain/errors.js";
import { cursorAt, epochOf, isKnown, readCursor } from "./cursor.js";
import { toResult } from "./results.js";
import { requireKnownFields } from "./submission.js";

/** Applies a batch, unless the sender has been told of a commit that the database no longer has. */
export async function push({ db, writer, epoch }, { member, organization }, { cursor, changes, sentAt, isApp }) {
  const { orgId } = member;
  if (isApp) changes.forEach(requireKnownFields);
  if (cursor && epochOf(cursor) !== epoch) throw new Refusal("reset");
  const seen = cursor && cursor !== epoch ? readCursor(cursor, "cursor") : { version: 0 };
  if (!(await isKnown(db, orgId, seen, organization.version))) throw new Refusal("reset");

  const nowMs = Date.now();
  const clock = sentAt && { error: clockError({ askedMs: Date.parse(sentAt), serverMs: nowMs }), nowMs };
  const results = (await writer.apply(member, changes, { queued: true, clock, isApp })).map(toResult);
  const version = Math.max(seen.version, ...results.map((result) => result.version ?? 0));
  return { epoch, commit: await cursorAt(db, orgId, { epoch, version }), results };
}
