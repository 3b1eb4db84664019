import { isoTime } from "#domain/clock.js";
import { Refusal } from "#domain/errors.js";
import { can } from "#domain/permissions.js";
import { PROTOCOL } from "#domain/protocol.js";
import { inSnapshot } from "../../database/connection.js";
import { isTakenIn } from "../../database/journal/entries.js";
import { stockCounts } from "../../database/queries/stockCounts.js";
import { outcomes } from "../../database/tables.js";
import { giveWay } from "../../giveWay.js";
import { bundlesBetween } from "../journal/bundles.js";
import { noteRollback } from "../journal/devices.js";
import { readCaller, requireActiveMember } from "../sessions.js";
import { fellowClerks } from "../sharedDevices.js";
import { cursorAt, isKnown, readCursor } from "./cursor.js";
import { NO_ROWS, readRows, rowsVisibleTo } from "./pages.js";
import { toResult } from "./results.js";

const WORTH_PACKING = 100;
const FAR_BEHIND = 2000;
const IDS_PER_STEP = 1000;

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
export async function readPage(
  { db, epoch, journalKey },
  orgId,
  position,
  { unanswered = [], packs, isApp = true } = {},
) {
  const { commit, ...page } = await inSnapshot(db, async (snapshot) => {
    const read = await readRows(snapshot, orgId, position, packs);
    read.cursor = await cursorAt(snapshot, orgId, { ...read, epoch });
    read.isKnown = !position || (await isKnown(snapshot, orgId, position, read.latest));
    // A device that has just filled its cache asks for the journal apart, so that its first screen does not wait.
    if (isApp && position?.version >= position?.start && !position.rest) {
      read.journal = await bundlesBetween({ db: snapshot, journalKey }, orgId, position.version, read.version);
    }
    if (unanswered.length) read.commit = await cursorAt(snapshot, orgId, { epoch, version: read.latest });
    return read;
  });
  page.outcomes = await outcomesUpTo(db, orgId, unanswered, page.latest);
  return page.outcomes.length ? { ...page, commit } : page;
}

/** The page after a held pull's position. It is cut from an `earlier` position's, if that reaches past it. */
export async function readNews(services, orgId, position, earlier) {
  if (!earlier || earlier.rest || earlier.version <= position.version) return readPage(services, orgId, position);
  const isNews = ({ version }) => version > position.version;
  return {
    ...earlier,
    rows: Object.fromEntries(Object.entries(earlier.rows).map(([list, rows]) => [list, rows.filter(isNews)])),
    isKnown: await isKnown(services.db, orgId, position, earlier.latest),
    journal: await bundlesBetween(services, orgId, position.version, earlier.version),
  };
}

/** A shared device has one cache, so a pull by any of its clerks is for them all. */
const withClerks = async (db, caller) =>
  caller.deviceId && !caller.clerks ? { ...caller, clerks: await fellowClerks(db, caller) } : caller;

const readersOf = ({ member, clerks }) => clerks ?? [member];
const rightsOf = (caller) =>
  readersOf(caller)
    .map(({ userId, version }) => `${userId} ${version}`)
    .join();

async function readAgain({ db }, { sessionId, member }) {
  const caller = await readCaller(db, sessionId, member.orgId);
  if (!caller) throw new Refusal("signed_out");
  requireActiveMember(caller);
  return withClerks(db, caller);
}

/** Whether starting over is less work than catching up. An outside client may want every transaction, and catches up. */
async function isFarBehind(db, { member, organization }, { version, start }) {
  const missed = organization.version - Math.max(version, start);
  if (missed <= FAR_BEHIND) return false;
  return missed * 2 > (await stockCounts(db, member.orgId)).reduce((sum, { items }) => sum + items, 0);
}

/** Other reviews may now be a reader's to see. */
const hasNewRights = (caller, { version, start }) =>
  readersOf(caller).some((reader) => reader.version > Math.max(version, start));

/** Resolves to the `position` that the caller can go on from, if any, and whether the database was `rolledBack`. */
async function findPosition(services, caller, { since, commit, upload, isApp }) {
  const { db, epoch } = services;
  const { orgId } = caller.member;
  const given = since && readCursor(since);
  const others = Object.entries({ commit, upload }).filter(([, cursor]) => cursor && cursor !== since);
  for (const seen of [given, ...others.map(([field, cursor]) => readCursor(cursor, field))]) {
    if (!seen || (await isKnown(db, orgId, seen, caller.organization.version))) continue;
    if (seen.mark && !(await isTakenIn(db, orgId, seen.mark))) await noteRollback(services, orgId);
    return { rolledBack: true };
  }
  if (given?.epoch !== epoch || hasNewRights(caller, given)) return {};
  return isApp && (await isFarBehind(db, caller, given)) ? {} : { position: given };
}

function organizationOf({ member, organization, clerks }) {
  const { name, unitCode, pendingMembers, heldChanges, rolledBackAt, photosLostAt } = organization;
  const forAdmins = { pendingMembers, rolledBackAt: rolledBackAt ? isoTime(rolledBackAt) : undefined };
  const afterLoss = { heldChanges: heldChanges || undefined, photosLostAt: photosLostAt ?? undefined };
  return { name, unitCode, clerks, ...afterLoss, ...(can(member, "administer") && forAdmins) };
}

function answerOf({ epoch }, caller, page, fields) {
  // A device must learn what became of a change whose author can no longer ask.
  const isTold = ({ userId }) => !!caller.deviceId || userId === caller.member.userId;
  return {
    cursor: page.cursor,
    protocol: PROTOCOL,
    now: isoTime(Date.now()),
    epoch,
    version: page.version,
    more: page.more,
    partial: page.rest && true,
    reset: false,
    outcomes: page.outcomes.filter(isTold).map(toResult),
    commit: page.commit,
    organization: organizationOf(caller),
    ...fields,
    ...rowsVisibleTo(readersOf(caller), page.rows),
  };
}

/**
 * Resolves to `{answer}`: the rows that changed after a cursor, and the outcomes of the named changes. If
 * the request allows it, some lists come apart from the answer, `packed` as text.
 *
 * With `wait` seconds, a caller who has read to the end is held until there is news. `onHeld(release)` lets it go sooner.
 * The result then also has the `page` that others were answered from too, and the answer leaves out the membership.
 */
export async function pull(services, asker, request) {
  const caller = await withClerks(services.db, asker);
  const { since, unanswered, wait, onHeld, isApp } = request;
  const { orgId } = caller.member;
  const { position, rolledBack } = await findPosition(services, caller, request);
  const hasNothingToSend = !!position && !position.rest && !unanswered.length;

  if (wait && hasNothingToSend && position.version >= position.start) {
    const held = services.news.hold(orgId, position, wait * 1000);
    onHeld(held.release);
    const page = await held.page;
    const now = await readAgain(services, caller);
    if (page?.isKnown && !hasNewRights(now, position)) {
      return { answer: answerOf(services, now, page, isApp && { journal: page.journal }), page };
    }
    return pull(services, now, { ...request, wait: 0 });
  }

  // Naming the columns once pays only where there are many rows.
  const hasManyRows = !position || position.rest || caller.organization.version - position.version > WORTH_PACKING;
  const packs = request.packed && hasManyRows;
  const isIdle = hasNothingToSend && position.mark && position.version === caller.organization.version;
  const page = isIdle
    ? { cursor: since, version: position.version, more: false, outcomes: [], rows: NO_ROWS }
    : await readPage(services, orgId, position, { unanswered, packs, isApp });
  // The cursor vouches for the rights that the page was read with.
  const now = page.latest > caller.organization.version ? await readAgain(services, caller) : caller;
  if (rightsOf(now) !== rightsOf(caller)) return pull(services, now, request);
  const fields = { reset: !!since && !position, rolledBack, membership: now.member, journal: page.journal };
  return { answer: answerOf(services, now, page, fields), packed: packs && page.packed };
}
