/**
 * An entry is late if the server has taken other writes since it lost that one. Its changes then go through the ordinary
 * rules, and its other rows give way to what has happened since.
 */
import { kindOf } from "#domain/changes/index.js";
import { timeOf } from "#domain/changes/shared.js";
import { isoTime } from "#domain/clock.js";
import { Refusal } from "#domain/errors.js";
import { ROLES } from "#domain/organizations.js";
import { can } from "#domain/permissions.js";
import { photoLimitOf } from "#domain/photos.js";
import { hasEntry } from "../../database/journal/entries.js";
import { findUser } from "../../database/queries/accounts.js";
import { findTransaction } from "../../database/queries/ledger.js";
import { liveSections, membersOf } from "../../database/queries/organizations.js";
import { photosOfParent } from "../../database/queries/photos.js";
import { stockCounts } from "../../database/queries/stockCounts.js";
import { edits, items, memberEvents, outcomes, photos, serials } from "../../database/tables.js";
import { isImportedId } from "../import/ids.js";

export const takenInRow = ({ orgId, mark, firstVersion }) => ["takenIn", { orgId, mark, firstVersion }];

/** The change with the time that it was first given. An edit gives up the fields that have been edited since. */
async function asOfNow(trx, { orgId, madeAt }, change) {
  const dated = { ...change, occurredAt: timeOf({ change, now: isoTime(madeAt) }) };
  if (!kindOf(change).overwritesFields) return dated;
  const { serialId = null, itemId = (await serials.byId(trx, orgId, serialId))?.itemId } = change;
  const later = await edits.where(trx, orgId, "itemId = ? and occurredAt > ?", [itemId ?? null, madeAt]);
  for (const edit of later.filter((each) => each.serialId === serialId)) {
    for (const field of Object.keys(edit.fields)) delete dated[field];
  }
  return dated;
}

function whatBothAllow(one, other) {
  const [lower, higher] = [one, other].sort((a, b) => ROLES.indexOf(a.role) - ROLES.indexOf(b.role));
  return {
    role: lower.role,
    status: other.status === "removed" ? "removed" : one.status,
    sectionIds: lower.sectionIds.filter((id) => higher.role === "admin" || higher.sectionIds.includes(id)),
  };
}

/** Each gives the row to store now, if any. */
const AS_OF_NOW = {
  users: async (trx, user) => !(user.email && (await findUser(trx, "email", user.email))?.passwordHash) && user,

  // A removal or a lost right stands, whichever of the two histories it is from.
  async memberships(trx, member, { orgId, madeAt }) {
    const members = await membersOf(trx, orgId);
    const stored = members.find(({ userId }) => userId === member.userId);
    const sql = "userId = ? and createdAt > ? and action != 'renamed'";
    const isChangedSince = stored && (await memberEvents.where(trx, orgId, sql, [member.userId, madeAt])).length;
    if (isChangedSince && member.status === "pending") return null;
    const next = { ...member, id: stored?.id ?? member.id, ...(isChangedSince && whatBothAllow(stored, member)) };
    const live = (await liveSections(trx, orgId)).map(({ id }) => id);
    const hasAdmin = [next, ...members.filter((each) => each !== stored)].some((each) => can(each, "administer"));
    return hasAdmin && { ...next, sectionIds: next.sectionIds.filter((id) => live.includes(id)) };
  },

  async sections(trx, section, { orgId }) {
    if (!section.deletedAt) return section;
    const isInUse = (await stockCounts(trx, orgId)).some((count) => count.sectionId === section.id && count.items);
    return !isInUse && (await liveSections(trx, orgId)).length > 1 && section;
  },

  // The device that took a photo sends it again if it finds no row, and follows its transaction through a review.
  async photos(trx, photo, { orgId }) {
    const { id, itemId, transactionId, version, deletedAt } = photo;
    const stored = await photos.byId(trx, orgId, id);
    if (stored) return deletedAt && { ...stored, version, deletedAt };
    const parent = await (transactionId ? findTransaction(trx, orgId, transactionId) : items.byId(trx, orgId, itemId));
    return parent && (await photosOfParent(trx, orgId, photo)).length < photoLimitOf(photo) && photo;
  },

  outcomes: async (trx, outcome, { orgId }) =>
    !(await outcomes.whereIn(trx, orgId, "clientId", [outcome.clientId])).length && outcome,
};

/** An import makes its ids from the file, so a refusal of those would bar the same rows from the next import. */
const mayBeSentAgain = ({ change }) => !isImportedId(change.clientId);

/** With an outcome stored, neither a device nor another program brings the change back. */
function leftOutRow({ orgId, firstVersion: version }, { actor: { userId }, change: { clientId }, fingerprint }) {
  const refusal = new Refusal("left_out");
  return ["outcomes", { orgId, clientId, userId, fingerprint, version, status: refusal.status, refusal }];
}

/** What to write now for an entry that has been read. `instead` is as `replay` takes it. */
export async function asLate({ trx, orgId, head }, entry, instead) {
  const originals = entry.rows?.filter(([table]) => table === "takenIn") ?? [];
  const late = { ...entry, isLate: true, madeAt: Date.now(), submissions: [], rows: [takenInRow(entry), ...originals] };
  // This entry may itself have been late, and the one that it stood for may be back.
  for (const [, original] of originals) if (await hasEntry(trx, orgId, original)) return late;

  const isLeftOut = instead === "leaveOut";
  for (const submission of isLeftOut ? [] : entry.submissions) {
    const refusal = submission.refusal ?? (instead && new Refusal("withdrawn"));
    const review = instead && !submission.refusal && { queued: true, reviewId: submission.change.clientId };
    late.submissions.push({ ...submission, ...review, refusal, change: await asOfNow(trx, entry, submission.change) });
  }

  const leftOut = isLeftOut
    ? entry.submissions.filter(mayBeSentAgain).map((submission) => leftOutRow(entry, submission))
    : [];
  for (const [table, row] of instead ? leftOut : (entry.rows ?? []).filter((each) => !originals.includes(each))) {
    const renumbered = row.version ? { ...row, version: row.version - entry.firstVersion + head.version + 1 } : row;
    const toStore = AS_OF_NOW[table] ? await AS_OF_NOW[table](trx, renumbered, entry) : renumbered;
    if (toStore) late.rows.push([table, toStore]);
  }
  return late;
}
