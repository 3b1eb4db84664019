import { Refusal } from "#domain/errors.js";
import { importedIdUnder, serialIdOf } from "./ids.js";
import { stoppedPartWay } from "./refusals.js";

// Other requests wait while SQLite writes, so each commit is kept short.
const CHANGES_PER_COMMIT = 200;
const JOB_OF_IMPORTED_LOANS = "Imported";

function serialChanges(itemId, { serialNumber, status, condition, notes, holder, jobRef }) {
  const serialId = serialIdOf(itemId, serialNumber);
  const creation = { kind: "serial.create", clientId: serialId, itemId, serialNumber, condition, notes };
  if (status !== "issued") return [{ ...creation, status }];
  const loan = { type: "issue", itemId, serialId, toFrom: holder, jobRef: jobRef ?? JOB_OF_IMPORTED_LOANS };
  return [creation, { kind: "transaction", clientId: importedIdUnder(serialId, "issue"), ...loan }];
}

/** Yields `{entry, serial?, changes}` for each thing to add. A step's changes are committed together. */
function* stepsOf(entries, sectionId) {
  // Sorting by id is faster: each commit then writes to a few pages of each index.
  for (const entry of entries.toSorted((a, b) => (a.id < b.id ? -1 : 1))) {
    const { id, item, serials, existing } = entry;
    if (!existing) yield { entry, changes: [{ kind: "item.create", clientId: id, sectionId, ...item }] };
    for (const serial of serials?.values() ?? []) {
      if (!entry.refused) yield { entry, serial, changes: serialChanges(id, serial) };
    }
  }
}

function* batchesOf(steps) {
  // Commit one item first: a section that holds an item cannot be deleted during the import.
  let room = 1;
  let batch = [];
  for (const step of steps) {
    batch.push(step);
    room -= step.changes.length;
    if (room > 0) continue;
    yield batch;
    [batch, room] = [[], CHANGES_PER_COMMIT];
  }
  if (batch.length) yield batch;
}

function reportSkipped({ entry, serial }, { refusal }, findings) {
  const rows = serial ? [serial.row] : entry.rows;
  if (!refusal || refusal.code === "client_id_reused") {
    if (serial || !entry.serials) for (const row of rows) findings.alreadyThere(row, "Another import has added this.");
  } else if (refusal.code === "not_found" && !serial) {
    throw new Refusal("not_found", refusal);
  } else {
    entry.refused = !serial || refusal.code !== "duplicate_serial";
    const rest = entry.refused && entry.serials ? " The item's later serials were left out too." : "";
    for (const row of rows) findings.problem(row, null, refusal.message + rest);
  }
}

/** What a preview would add, in the form that `writeEntries` gives to `onAdded`. */
export const partsOf = (entry) => [
  ...(entry.existing ? [] : [{ entry }]),
  ...[...(entry.serials?.values() ?? [])].map((serial) => ({ entry, serial })),
];

/** Sends the entries through the write path, and calls `onAdded({entry, serial?})` for each new item and serial. */
export async function writeEntries(ask, { entries, sectionId, findings, onAdded }) {
  for (const batch of batchesOf(stepsOf(entries, sectionId))) {
    const changes = batch.flatMap((step) => step.changes);
    const outcomes = await ask("apply", changes);
    if (outcomes.at(-1).status >= 500) throw stoppedPartWay();
    for (const step of batch) {
      const [outcome] = outcomes.splice(0, step.changes.length);
      if (outcome.isNew) onAdded(step);
      else reportSkipped(step, outcome, findings);
    }
  }
}
