/** The devices' copy of the journal, which is what is left when the backups go back along with the server. */
import { printedSeal } from "#domain/seal.js";
import { isoTime } from "#domain/clock.js";
import { inTransaction } from "../../database/connection.js";
import { entryAt } from "../../database/journal/entries.js";
import { latestVersion } from "../../database/queries/counter.js";
import { noteRolledBack } from "../../database/queries/organizations.js";
import { cursorAt, requireKnown } from "../changes/cursor.js";
import { bundlesBetween, unlock } from "./bundles.js";
import { replay, replayHeld } from "./replay.js";

export function noteRollback({ db, log }, orgId) {
  log.warn({ orgId }, "the database lacks a commit that it once had, so it was rolled back");
  return inTransaction(db, (trx) => noteRolledBack(trx, orgId));
}

/** The bundles after a version, on the way to a cursor. */
export async function readJournal(services, caller, { after, cursor }) {
  const { version } = await requireKnown(services, caller, cursor);
  return bundlesBetween(services, caller.member.orgId, after, version);
}

/** Any member may hand entries in: each proves itself, and is applied as its own author's. */
export async function handIn(services, caller, { bundles, cursor }) {
  const { db, epoch } = services;
  const { orgId, userId } = caller.member;
  await requireKnown(services, caller, cursor || epoch);
  const opened = bundles.map((sealed) => unlock(services.journalKey, orgId, sealed));
  const refused = opened.filter((entries) => !entries).length;
  if (refused) services.log.warn({ orgId, userId, refused }, "a device handed in entries that are not this journal's");
  const options = { hasFile: services.photoStore.exists };
  const applied = await replay(services, orgId, opened.filter(Boolean).flat(), options);
  const held = await replayHeld(services, orgId, options);
  const commit = await cursorAt(db, orgId, { epoch, version: await latestVersion(db, orgId) });
  return { applied, refused, held, epoch, commit };
}

export const goOnPastGaps = (services, { orgId }) =>
  replayHeld(services, orgId, { hasFile: services.photoStore.exists, isPastGaps: true });

export async function latestSeal({ db }, { orgId }) {
  const { mark, madeAt } = await entryAt(db, orgId);
  return { seal: printedSeal(mark), at: isoTime(madeAt) };
}
