import { Refusal } from "#domain/errors.js";
import { stoppedPartWay } from "./refusals.js";
import { changesOf, stepsOf } from "./steps.js";

// Other requests wait while SQLite writes, so each commit is kept short.
const CHANGES_PER_COMMIT = 200;

function* batchesOf(entries) {
  const sectionsBegun = new Set();
  let batch = [];
  let size = 0;
  // Sorting by id is faster: each commit then writes to a few pages of each index.
  for (const entry of entries.toSorted((a, b) => (a.id < b.id ? -1 : 1))) {
    for (const step of stepsOf(entry)) {
      if (entry.isRefused) break;
      const changes = changesOf(step);
      batch.push(Object.assign(step, { changes }));
      size += changes.length;
      // Commit a section's first item at once: a section that holds an item cannot be deleted during the import.
      if (size < CHANGES_PER_COMMIT && sectionsBegun.has(entry.sectionId)) continue;
      sectionsBegun.add(entry.sectionId);
      yield batch;
      [batch, size] = [[], 0];
    }
  }
  if (batch.length) yield batch;
}

const isRepeat = ({ refusal, isNew }) => !isNew && (!refusal || refusal.code === "client_id_reused");

function reportSkipped({ entry, serial }, outcome, findings) {
  const rows = serial ? [serial.row] : entry.rows;
  const { refusal } = outcome;
  if (isRepeat(outcome)) {
    if (!serial && entry.serials) return;
    for (const row of rows) findings.problem(row, null, "Another import has done this.", "already_there");
  } else if (refusal.code === "not_found" && !serial && !entry.existing) {
    throw new Refusal("not_found", refusal);
  } else {
    entry.isRefused = !serial || refusal.code !== "duplicate_serial";
    const rest = entry.isRefused && entry.serials?.length ? " The item's later serials were left out too." : "";
    for (const row of rows) findings.problem(row, null, refusal.message + rest, "refused");
  }
}

/** Sends the entries through the write path, and calls `onDone(step)` for each step that took effect. */
export async function writeEntries(ask, entries, { findings, onDone }) {
  for (const batch of batchesOf(entries)) {
    const changes = batch.flatMap((step) => step.changes);
    const outcomes = await ask("apply", changes);
    if (outcomes.at(-1).status >= 500) throw stoppedPartWay();
    for (const step of batch) {
      const own = outcomes.splice(0, step.changes.length);
      if (own[0].isNew) onDone(step);
      const skipped = own[0].isNew ? own.find((outcome) => !outcome.isNew && !isRepeat(outcome)) : own[0];
      if (skipped) reportSkipped(step, skipped, findings);
    }
  }
}
