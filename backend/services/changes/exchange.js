import { TRANSACTIONS_IN_FIRST_PULL } from "#domain/changes/index.js";
import { Refusal } from "#domain/errors.js";
import { can, canSeeReview } from "#domain/permissions.js";
import { inSnapshot } from "../../database/connection.js";
import { latestVersion, nthLatestVersion, nthVersionAfter, rowsBetween } from "../../database/counter.js";
import { outcomes, SYNCED, transactions } from "../../database/tables.js";
import { epochOf, readCursor, writeCursor } from "./cursor.js";

const ROWS_PER_PAGE = 1000;
const NO_ROWS = Object.fromEntries(Object.keys(SYNCED).map((name) => [name, []]));

const toResult = ({ clientId, status, version, refusal, reviewId }) => ({
  clientId,
  status,
  version,
  code: refusal?.code,
  message: refusal?.message,
  reviewId: reviewId ?? undefined,
});

export async function push({ writer, epoch }, member, { cursor, changes }) {
  if (cursor && epochOf(cursor) !== epoch) throw new Refusal("reset");
  return { epoch, results: (await writer.apply(member, changes, { queued: true })).map(toResult) };
}

async function readPage(snapshot, member, position, unanswered) {
  const { orgId } = member;
  const latest = await latestVersion(snapshot, orgId);
  const since = position?.version ?? 0;
  const floor =
    position?.floor ?? (await nthLatestVersion(snapshot, transactions, orgId, TRANSACTIONS_IN_FIRST_PULL + 1)) ?? 0;
  const startOf = (table) => (table === transactions ? Math.max(since, floor) : since);

  // The page ends at a version, so it never splits a change.
  let version = latest;
  for (const table of latest - since > ROWS_PER_PAGE ? Object.values(SYNCED) : []) {
    version = Math.min(
      version,
      (await nthVersionAfter(snapshot, table, orgId, startOf(table), ROWS_PER_PAGE)) ?? latest,
    );
  }

  const rows = {};
  for (const [name, table] of Object.entries(SYNCED)) {
    rows[name] = await rowsBetween(snapshot, table, orgId, startOf(table), version);
  }
  rows.reviews = rows.reviews.filter((review) => canSeeReview(member, review));
  const answered = await outcomes.whereIn(snapshot, orgId, "clientId", unanswered);
  const own = answered.filter(({ userId }) => userId === member.userId).map(toResult);
  return { version, floor, more: version < latest, outcomes: own, rows };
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
