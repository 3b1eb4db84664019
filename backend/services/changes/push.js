import { clockError } from "#domain/clock.js";
import { cursorAt, requireKnown } from "./cursor.js";
import { toResult } from "./results.js";
import { requireKnownFields } from "./submission.js";

/** Applies a batch, unless the sender has been told of a commit that the database no longer has. */
export async function push(services, caller, { cursor, changes, sentAt, isApp }) {
  const { db, writer, epoch } = services;
  const { member } = caller;
  const { orgId } = member;
  if (isApp) changes.forEach(requireKnownFields);
  const seen = await requireKnown(services, caller, cursor || epoch);

  const nowMs = Date.now();
  const clock = sentAt && { error: clockError({ askedMs: Date.parse(sentAt), serverMs: nowMs }), nowMs };
  const results = (await writer.apply(member, changes, { queued: true, clock })).map(toResult);
  const version = Math.max(seen.version, ...results.map((result) => result.version ?? 0));
  return { epoch, commit: await cursorAt(db, orgId, { epoch, version }), results };
}
