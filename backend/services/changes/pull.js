import { isoTime } from "#domain/clock.js";
import { Refusal } from "#domain/errors.js";
import { can } from "#domain/permissions.js";
import { PROTOCOL } from "#domain/protocol.js";
import { findCaller } from "../../database/queries/accounts.js";
import { inSnapshot, inTransaction } from "../../database/connection.js";
import { updateOrganization } from "../../database/queries/organizations.js";
import { stockCounts } from "../../database/queries/stockCounts.js";
import { outcomes } from "../../database/tables.js";
import { giveWay } from "../../giveWay.js";
import { requireActiveMember } from "../sessions.js";
import { cursorAt, isKnown, readCursor } from "./cursor.js";
import { NO_ROWS, readRows, rowsVisibleTo } from "./pages.js";
import { toResult } from "./results.js";

const WORTH_PACKING = 100;
const FAR_BEHIND = 2000;
const IDS_PER_STEP = 1000;
const NOTE_ROLLBACK_EVERY_MS = 3600 * 1000;

/** A long queue is looked up in steps, outside the page's snapshot, so what was decided since then is left out. */
async function outcomesUpTo(db, orgId, ids, latest) {
  const found = [];
  for (let from = 0; from < ids.length; from += IDS_PER_STEP) {
    if (ids.length > IDS_PER_STEP) await giveWay();
    found.push(...(await outcomes.whereIn(db, orgId, "clientId", ids.slice(from, from + IDS_PER_STEP))));
  }
  return found.filter(({ version }) => version <= latest);
}

/** The rows after a position, which is null for a first pull, and the outcomes of some changes, as of one moment. */
export async function readPage({ db, epoch }, orgId, position, { unanswered = [], packs } = {}) {
  const { commit, ...page } = await inSnapshot(db, async (snapshot) => {
    const read = await readRows(snapshot, orgId, position, packs);
    read.cursor = await cursorAt(snapshot, orgId, { ...read, epoch });
    read.isKnown = !position || (await isKnown(snapshot, orgId, position, read.latest));
    if (unanswered.length) read.commit = await cursorAt(snapshot, orgId, { epoch, version: read.latest });
    return read;
  });
  page.outcomes = await outcomesUpTo(db, orgId, unanswered, page.latest);
  return page.outcomes.length ? { ...page, commit } : page;
}

async function readAgain({ db }, { sessionId, member }) {
  const caller = await findCaller(db, sessionId, member.orgId);
  if (!caller) throw new Refusal("signed_out");
  requireActiveMember(caller);
  return caller;
}

async function noteRollback({ db, log }, { member: { orgId, userId }, organization }) {
  log.warn({ orgId, userId }, "a device has seen a commit that this database lacks, so the database was rolled back");
  if (Math.abs(Date.now() - organization.rolledBackAt) < NOTE_ROLLBACK_EVERY_MS) return;
  await inTransaction(db, (trx) => updateOrganization(trx, orgId, { rolledBackAt: Date.now() }));
}

/** Whether starting over is less work than catching up. An outside client may want every transaction, and catches up. */
async function isFarBehind(db, { member, organization }, { version, start }) {
  const missed = organization.version - Math.max(version, start);
  if (missed <= FAR_BEHIND) return false;
  return missed * 2 > (await stockCounts(db, member.orgId)).reduce((sum, { items }) => sum + items, 0);
}

/** Other reviews may now be the member's to see. */
const hasNewRights = ({ member }, { version, start }) => member.version > Math.max(version, start);

/** Resolves to the `position` that the caller can go on from, if any, and whether the database was `rolledBack`. */
async function findPosition(services, caller, { since, commit, upload, isApp }) {
  const { db, epoch } = services;
  const given = since && readCursor(since);
  const others = Object.entries({ commit, upload }).filter(([, cursor]) => cursor && cursor !== since);
  for (const seen of [given, ...others.map(([field, cursor]) => readCursor(cursor, field))]) {
    if (seen?.epoch !== epoch || (await isKnown(db, caller.member.orgId, seen, caller.organization.version))) continue;
    await noteRollback(services, caller);
    return { rolledBack: true };
  }
  if (given?.epoch !== epoch || hasNewRights(caller, given)) return {};
  return isApp && (await isFarBehind(db, caller, given)) ? {} : { position: given };
}

function answerOf({ epoch }, { member, organization }, page, fields) {
  const { name, unitCode, pendingMembers, rolledBackAt } = organization;
  const forAdmins = { pendingMembers, rolledBackAt: rolledBackAt ? isoTime(rolledBackAt) : undefined };
  return {
    cursor: page.cursor,
    protocol: PROTOCOL,
    now: isoTime(Date.now()),
    epoch,
    version: page.version,
    more: page.more,
    partial: page.rest && true,
    reset: false,
    // A phone that is not told of a change that waits sends it again, with all that it knows.
    outcomes: page.outcomes.filter(({ userId, refusal }) => userId === member.userId && !refusal?.waits).map(toResult),
    commit: page.commit,
    organization: { name, unitCode, ...(can(member, "administer") && forAdmins) },
    ...fields,
    ...rowsVisibleTo(member, page.rows),
  };
}

/**
 * Resolves to `{answer}`: the rows that changed after a cursor, and the outcomes of the named changes. If
 * the request allows it, some lists come apart from the answer, `packed` as text.
 *
 * With `wait` seconds, a caller who has read to the end is held until there is news. `onHeld(release)` lets it go sooner.
 * The result then also has the `page` that others were answered from too, and the answer leaves out the membership.
 */
export async function pull(services, caller, request) {
  const { since, unanswered, wait, onHeld } = request;
  const { orgId } = caller.member;
  const { position, rolledBack } = await findPosition(services, caller, request);
  // A phone acts on nothing, not even on a restore, until it has the last part of a large change.
  const hasNothingToSend = !!position && !position.rest && !unanswered.length;
  if (await services.writer.waiting.beforePull(caller.member, { hasNothingToSend })) {
    return pull(services, await readAgain(services, caller), request);
  }

  if (wait && hasNothingToSend && position.version >= position.start) {
    const held = services.news.hold(orgId, position, wait * 1000);
    onHeld(held.release);
    const page = await held.page;
    const now = await readAgain(services, caller);
    if (page?.isKnown && !hasNewRights(now, position)) return { answer: answerOf(services, now, page), page };
    return pull(services, now, { ...request, wait: 0 });
  }

  // Naming the columns once pays only where there are many rows.
  const hasManyRows = !position || position.rest || caller.organization.version - position.version > WORTH_PACKING;
  const packs = request.packed && hasManyRows;
  const isIdle = hasNothingToSend && position.mark && position.version === caller.organization.version;
  const page = isIdle
    ? { cursor: since, version: position.version, more: false, outcomes: [], rows: NO_ROWS }
    : await readPage(services, orgId, position, { unanswered, packs });
  // The cursor vouches for the rights that the page was read with.
  const now = page.latest > caller.organization.version ? await readAgain(services, caller) : caller;
  if (now.member.version !== caller.member.version) return pull(services, now, request);
  const fields = { reset: !!since && !position, rolledBack, membership: now.member };
  return { answer: answerOf(services, now, page, fields), packed: packs && page.packed };
}
