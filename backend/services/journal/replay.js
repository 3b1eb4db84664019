/**
 * The one way that lost entries come back, from the backups or from a device. An entry that follows the journal's
 * latest is decided again at its own time, and so ends with the same rows and mark. Any other is late.
 */
import { inChunks } from "#domain/chunks.js";
import { Refusal } from "#domain/errors.js";
import { inTransaction } from "../../database/connection.js";
import { outageOf } from "../../database/engine.js";
import { inCommit } from "../../database/journal/commit.js";
import { hasEntry, heldEntries, heldMarks, recountHeld, releaseHeld } from "../../database/journal/entries.js";
import { storeRows } from "../../database/journal/rows.js";
import { updateOrganization } from "../../database/queries/organizations.js";
import { openBatch } from "../changes/decide.js";
import { inParts, MOST_CHANGES, MOST_WORK } from "../changes/parts.js";
import { asLate, takenInRow } from "./lateEntries.js";

const follows = (entry, { mark }) => entry.previous === mark;
const entryBefore = ({ firstVersion, previous }) => ({ firstVersion: firstVersion - 1, mark: previous });

function read(entry) {
  const { changes = [], rows } = JSON.parse(entry.body);
  let author;
  const submissions = changes.map(({ actor = author, refusal, ...fields }) => {
    author = actor;
    return { ...fields, actor, refusal: refusal && new Refusal(refusal.code, refusal), isReplayed: true };
  });
  return { ...entry, submissions, rows };
}

/** The first entry, and those after it for as long as each passes the test. */
async function firstWhile(entries, passes) {
  let count = 1;
  while (count < entries.length && (await passes(entries[count], entries[count - 1]))) count++;
  return entries.slice(0, count);
}

/** Entries of changes share a commit. Other rows are not in the working set, so an entry that has any goes alone. */
function sharingCommit(entries) {
  const fits = (entry) => entry.lastVersion - entries[0].firstVersion < MOST_CHANGES;
  const hasRows = ({ body }) => body.includes('"rows":');
  return firstWhile(entries, (entry, last) => follows(entry, last) && fits(entry) && !hasRows(entry) && !hasRows(last));
}

/** A photo whose file is gone keeps its place, and has every device look for those that it took. */
async function storeWithoutLostFiles({ trx, orgId }, rows, hasFile) {
  for (const [table, row] of rows) {
    const isLost = table === "photos" && !row.deletedAt && !(await hasFile(row.storageKey));
    await storeRows(trx, [[table, isLost ? { ...row, storageKey: "" } : row]]);
    if (isLost) await updateOrganization(trx, orgId, { photosLostAt: Date.now() });
  }
}

/** Resolves to those of the first entries that it has applied. */
async function apply(commit, entries, { hasFile }) {
  const all = entries.flatMap(({ submissions }) => submissions);
  const batch = await openBatch(commit, all, entries.length > 1 ? MOST_WORK : undefined);
  if (!batch) return [];
  const applied = [];
  for (const entry of entries) {
    const { submissions, rows, madeAt, isLate } = entry;
    for (const submission of submissions) await batch.decide(submission, madeAt);
    await storeWithoutLostFiles(commit, rows ?? [], hasFile);
    await batch.endEntry(madeAt, rows);
    applied.push(entry);
    // Another release's rules may have decided it otherwise. The entries after it are then late.
    const differs = !isLate && commit.head.mark !== entry.mark;
    if (differs) {
      await storeRows(commit.trx, [takenInRow(entry)]);
      await commit.append({ madeAt, rows: [takenInRow(entry)] });
    }
    if (differs || batch.isFull()) break;
  }
  await batch.save();
  return applied;
}

/** Resolves to how many changes it applied of each of the first few entries. */
async function replayFirst(commit, entries, options) {
  const { trx, orgId, head } = commit;
  const [first] = entries;
  const isKnown = (entry) => hasEntry(trx, orgId, entry);
  let [fate, done] = ["applied"];
  if (follows(first, head) && !options.instead) {
    done = await apply(commit, (await sharingCommit(entries)).map(read), options);
  } else if (await isKnown(first)) {
    [fate, done] = ["known", await firstWhile(entries, isKnown)];
  } else if (options.isPastGaps || (await isKnown(entryBefore(first)))) {
    done = await apply(commit, [await asLate(commit, read(first), options.instead)], options);
  } else {
    [fate, done] = ["held", await firstWhile(entries, follows)];
  }
  const marks = done.map(({ mark }) => mark);
  if (fate === "held") await heldEntries.save(trx, done);
  else if (done.length) await releaseHeld(trx, orgId, marks);
  return done.map(({ firstVersion, lastVersion }) => (fate === "applied" ? lastVersion - firstVersion + 1 : 0));
}

/**
 * Replays one organization's entries in order, and resolves to how many changes it applied.
 *
 * - `hasFile(key)` tells whether a photo's file is still there.
 * - `isPastGaps`: an entry is not held for the one before it.
 * - `instead`: "leaveOut" or "review" is done with the changes, in place of applying them.
 */
export async function replay({ db, log }, orgId, entries, options) {
  const commitFirst = (some, how) => inCommit(db, orgId, (commit) => replayFirst(commit, some, how));
  /** A fault makes the part smaller, until the entry that causes it is alone and goes to review. */
  function afterFault(error, some) {
    if (outageOf(error)) throw error;
    if (some.length > 1) return [];
    log.error({ err: error, orgId, mark: some[0].mark }, "a journal entry could not be replayed");
    return commitFirst(some, { ...options, instead: "review" });
  }
  let applied = 0;
  const tryFirst = (some) => commitFirst(some, options).catch((error) => afterFault(error, some));
  for await (const counts of inParts(entries, tryFirst)) for (const count of counts) applied += count;
  return applied;
}

/** Tries the held entries for as long as one lets another in. Resolves to how many are still held. */
export async function replayHeld(services, orgId, options) {
  const { db } = services;
  let marks = await heldMarks(db, orgId);
  for (let before = Infinity; marks.length && marks.length < before; marks = await heldMarks(db, orgId)) {
    before = marks.length;
    for (const some of inChunks(marks, MOST_CHANGES)) {
      const entries = await heldEntries.whereIn(db, orgId, "mark", some);
      entries.sort((one, other) => some.indexOf(one.mark) - some.indexOf(other.mark));
      await replay(services, orgId, entries, options);
    }
  }
  await inTransaction(db, (trx) => recountHeld(trx, orgId));
  return marks.length;
}
