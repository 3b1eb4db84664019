import { addQuantities } from "#domain/quantity.js";
import { importedIdUnder, serialIdOf } from "./ids.js";

const IMPORTED = "Imported";
const MIN_NOTE_LENGTH = 3;

/** A new item's fields. Its quantity is what is on hand. */
export const newItemOf = ({ stated, filled, category, quantity = 0 }) =>
  Object.assign({}, stated, filled, { category, quantity });

function issueOf(clientId, subject, { holder, jobRef, dueBack }) {
  // Noon in Greenwich is the same day almost everywhere.
  const dueAt = dueBack && `${dueBack}T12:00:00Z`;
  return {
    kind: "transaction",
    type: "issue",
    clientId,
    ...subject,
    toFrom: holder,
    jobRef: jobRef ?? IMPORTED,
    dueAt,
  };
}

/** Takes things that were just received off the shelf: onto a loan, or onto the list of what is lost or broken. */
function awayChanges(clientId, subject, { status, loan, condition }) {
  const issue = loan ? [issueOf(clientId, subject, loan)] : [];
  if (status === "issued") return issue;
  const cause = status === "lost" ? "lost" : "broken";
  const report = { kind: "incident.report", clientId: importedIdUnder(clientId, cause), cause };
  const note = condition?.length >= MIN_NOTE_LENGTH ? condition : [IMPORTED, condition].filter(Boolean).join(": ");
  return [...issue, { ...report, ...(loan ? { loanId: clientId } : subject), note }];
}

function creationOf(entry) {
  const { id, sectionId, owned, away } = entry;
  const creation = Object.assign(newItemOf(entry), { kind: "item.create", clientId: id, sectionId, quantity: owned });
  const leaving = away.flatMap((part, at) =>
    awayChanges(importedIdUnder(id, `away ${at}`), { itemId: id, quantity: part.quantity }, part),
  );
  return [creation, ...leaving];
}

function serialCreationOf(itemId, serial) {
  const { row, status, loan, ...fields } = serial;
  const serialId = serialIdOf(itemId, serial.serialNumber);
  const creation = { kind: "serial.create", clientId: serialId, itemId, ...fields };
  const isReceivedAsItIs = status === "turned_in" || (status !== "lost" && !loan);
  if (isReceivedAsItIs) return [{ ...creation, status }];
  return [creation, ...awayChanges(importedIdUnder(serialId, "issue"), { itemId, serialId }, serial)];
}

/** An edit's id is made from the version that it edits, so two imports at once make it once, and a later one anew. */
const withId = (ownerId, version, change) => ({
  ...change,
  clientId: importedIdUnder(ownerId, JSON.stringify([version, change])),
});

function updatesOf({ id: itemId, version, edits, serialEdits, count }) {
  const updates = serialEdits.map(({ stored, edits }) =>
    withId(stored.id, stored.version, { kind: "serial.update", serialId: stored.id, ...edits }),
  );
  if (Object.keys(edits).length) updates.push(withId(itemId, version, { kind: "item.update", itemId, ...edits }));
  if (count?.answer === "count") {
    const difference = { quantity: addQuantities(count.to, -count.from), expected: count.from };
    const adjustment = {
      kind: "transaction",
      type: "adjust",
      itemId,
      ...difference,
      note: "Counted in an imported list",
    };
    updates.push(withId(itemId, version, adjustment));
  }
  return updates;
}

/** What an entry has to write: steps of `{entry, serial?}`, the first for the item unless that stays as it is. */
export function stepsOf(entry) {
  if (entry.isLeftOut) return [];
  const changesItem = !entry.existing || entry.changes.length > 0 || entry.count?.answer === "count";
  return [...(changesItem ? [{ entry }] : []), ...(entry.serials ?? []).map((serial) => ({ entry, serial }))];
}

/** A step's changes, which are committed together. */
export function changesOf({ entry, serial }) {
  if (serial) return serialCreationOf(entry.id, serial);
  return entry.existing ? updatesOf(entry) : creationOf(entry);
}
