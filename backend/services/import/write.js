import { inChunks } from "#domain/chunks.js";
import { Refusal } from "#domain/errors.js";
import { holdBack, isTicked } from "./edits.js";
import { stoppedPartWay } from "./refusals.js";
import { changesOf, stepsOf } from "./steps.js";
import { lotsField } from "./lots.js";
import { comparisonOf } from "./serials.js";
import { Comparison } from "./threeWay.js";

// Other requests wait while SQLite writes, so each commit is kept short.
const STEPS_PER_COMMIT = 200;

const isRepeat = ({ refusal, isNew }) => !isNew && (!refusal || refusal.code === "client_id_reused");

function reportSkipped({ entry, serial, edits = [], count, isNew }, outcome, findings) {
  const { refusal } = outcome;
  if (refusal?.code === "not_found" && isNew) throw new Refusal("not_found", refusal);
  if (isRepeat(outcome) && isNew && entry.serials) return;
  const problem = isRepeat(outcome) ? ["Another import has done this.", "already_there"] : [refusal.message, "refused"];
  for (const row of serial ? [serial.row] : entry.rows) findings.problem(row, null, ...problem);
  for (const change of edits) change.answer = "app";
  entry.isQuantityKept ||= !!count;
  entry.isRefused ||= isNew && !isRepeat(outcome);
}

/** Leaves out the fields that someone has edited since the preview, up to the moment before they would be written. */
async function holdBackEdited(steps, { ask, findings, seenVersion, version }) {
  const itemIds = [...new Set(steps.filter(({ edits }) => edits).map(({ entry }) => entry.id))];
  const edited = itemIds.length ? await ask("editsSince", { version: seenVersion ?? version, itemIds }) : [];
  const keysOf = ({ serialId, itemId, fields }) => Object.keys(fields).map((field) => (serialId ?? itemId) + field);
  const keys = new Set(edited.flatMap(keysOf));
  for (const change of steps.flatMap(({ edits = [] }) => edits)) {
    if (keys.has(change.stored.id + change.edit)) holdBack(change, findings);
  }
}

/** Commits some steps, and gives those that took effect. */
async function writeSteps(steps, context) {
  await holdBackEdited(steps, context);
  const lists = steps.map((step) => (step.entry.isRefused ? [] : changesOf(step, context.clock)));
  const outcomes = await context.ask("apply", lists.flat());
  if (outcomes.at(-1)?.status >= 500) throw stoppedPartWay();
  return steps.filter((step, at) => {
    const [first, ...others] = outcomes.splice(0, lists[at].length);
    const skipped = first?.isNew ? others.find((outcome) => !outcome.isNew && !isRepeat(outcome)) : first;
    if (skipped) reportSkipped(step, skipped, context.findings);
    return first?.isNew;
  });
}

/** What the next import of this file will be held against. `written` holds the entries and serials that were added. */
function basesOf(entry, written) {
  const { id, existing, changes, objections = [], serials = [], quantity, isQuantityKept, rowId, sectionId } = entry;
  if (!existing && !written.has(entry)) return [];
  const comparison = new Comparison({ ...entry.stated, ...lotsField(entry) }, existing, entry);
  const unwritten = objections.concat(changes.filter((change) => !isTicked(change)));
  const isPartial = entry.hasFaultyRow && (!existing || comparison.base?.isPartial) ? 1 : undefined;
  const facts = quantity === undefined || isQuantityKept ? {} : { quantity, isPartial };
  // An export finds its own item by its ID, and leaves the item's place in the shop's list as it is.
  const place = entry.exportId === id ? undefined : { rowId, listedIn: sectionId };
  const known = serials.filter((serial) => serial.stored || written.has(serial));
  const ofSerials = known.flatMap((serial) => comparisonOf(serial, entry).toSave(serial.id, unwritten));
  return comparison.toSave(id, unwritten, facts, place).concat(ofSerials);
}

/** Sends the entries through the write path, and gives the steps that took effect. */
export async function writeEntries(entries, context) {
  // Sorting by id is faster: each commit then writes to a few pages of each index.
  const sorted = entries.toSorted((a, b) => (a.id < b.id ? -1 : 1));
  const steps = sorted.flatMap(stepsOf);
  const done = [];
  for (const some of inChunks(steps, STEPS_PER_COMMIT)) done.push(...(await writeSteps(some, context)));
  const written = new Set(done.map(({ entry, serial }) => serial ?? entry));
  const basesFor = (some) => inChunks(some.flatMap((entry) => basesOf(entry, written)));
  for (const some of inChunks(sorted)) for (const bases of basesFor(some)) await context.ask("saveBases", bases);
  return done;
}
