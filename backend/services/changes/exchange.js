import { clockError, isoTime } from "#domain/clock.js";
import { Refusal } from "#domain/errors.js";
import { can } from "#domain/permissions.js";
import { PROTOCOL } from "#domain/protocol.js";
import { inSnapshot } from "../../database/connection.js";
import { outcomes } from "../../database/tables.js";
import { epochOf, readCursor, writeCursor } from "./cursor.js";
import { NO_ROWS, readRows } from "./pages.js";
import { requireKnownFields } from "./submission.js";

const toResult = ({ clientId, status, version, refusal, reviewId }) => ({
  clientId,
  status,
  version,
  code: refusal?.code,
  message: refusal?.message,
  reviewId: reviewId ?? undefined,
});

export async function push({ writer, epoch }, member, { cursor, changes, sentAt, isApp }) {
  if (isApp) changes.forEach(requireKnownFields);
  if (cursor && epochOf(cursor) !== epoch) throw new Refusal("reset");
  const nowMs = Date.now();
  const clock = sentAt && { error: clockError({ askedMs: Date.parse(sentAt), serverMs: nowMs }), nowMs };
  return { epoch, results: (await writer.apply(member, changes, { queued: true, clock })).map(toResult) };
}

async function readPage(snapshot, member, position, unanswered) {
  const page = await readRows(snapshot, member, position);
  const answered = await outcomes.whereIn(snapshot, member.orgId, "clientId", unanswered);
  return { ...page, outcomes: answered.filter(({ userId }) => userId === member.userId).map(toResult) };
}

/** The rows that changed after a cursor, and the outcomes of the named changes, all as of one moment. */
export async function pull({ db, epoch }, { member, organization }, { since, unanswered }) {
  const given = since ? readCursor(since) : null;
  const reset =
    !!given && (given.epoch !== epoch || given.rights !== member.version || given.version > organization.version);
  const position = reset ? null : given;
  const isIdle = position?.version === organization.version && !unanswered.length;
  const page = isIdle
    ? { ...position, more: false, outcomes: [], rows: NO_ROWS }
    : await inSnapshot(db, (snapshot) => readPage(snapshot, member, position, unanswered));
  const { name, unitCode, pendingMembers } = organization;
  return {
    cursor: writeCursor({ ...page, epoch, rights: member.version }),
    protocol: PROTOCOL,
    now: isoTime(Date.now()),
    epoch,
    version: page.version,
    more: page.more,
    reset,
    outcomes: page.outcomes,
    membership: member,
    organization: { name, unitCode, pendingMembers: can(member, "administer") ? pendingMembers : undefined },
    ...page.rows,
  };
}
