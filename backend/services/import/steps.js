import { isLent } from "#domain/items.js";
import { sumOfLots } from "#domain/lots.js";
import { addQuantities } from "#domain/quantity.js";
import { editsOf, isTicked } from "./edits.js";
import { groupBy } from "./lists.js";
import { lotsOf } from "./lots.js";
import { importedIdUnder } from "./ids.js";

const IMPORTED = "Imported";
const MIN_NOTE_LENGTH = 3;

/** Takes things that were just received off the shelf: onto a loan or equipment, or onto the list of what is lost or broken. */
function awayChanges(clientId, subject, { status, loan, condition }, clock) {
  const dueAt = loan?.dueBack && clock.dueAtOf(loan.dueBack);
  const holding = loan?.equipment
    ? { toFrom: IMPORTED, fitted: true, equipment: loan.equipment }
    : { toFrom: loan?.holder, dueAt };
  const terms = loan && { ...holding, jobRef: loan.jobRef ?? IMPORTED };
  const issue = loan ? [{ kind: "transaction", type: "issue", clientId, ...subject, ...terms }] : [];
  if (status === "issued") return issue;
  const cause = status === "lost" ? "lost" : "broken";
  const report = { kind: "incident.report", clientId: importedIdUnder(clientId, cause), cause };
  const note = condition?.length >= MIN_NOTE_LENGTH ? condition : [IMPORTED, condition].filter(Boolean).join(": ");
  return [...issue, { ...report, ...(loan ? { loanId: clientId } : subject), note }];
}

/** A consumable that is unserviceable was never stock. */
function deadPartChanges(clientId, subject, { condition: note }) {
  return [{ kind: "transaction", type: "turn_in", clientId, ...subject, unserviceable: true, toFrom: IMPORTED, note }];
}

function creationOf(entry, clock) {
  const { id, sectionId, stated, filled, category, owned, away } = entry;
  const quantity = addQuantities(owned, -sumOfLots(lotsOf(entry)));
  const creation = { kind: "item.create", clientId: id, sectionId, ...stated, ...filled, category, quantity };
  const receipt = { kind: "transaction", type: "receive", itemId: id };
  const receipts = lotsOf(entry).map((lot) => ({
    ...receipt,
    ...lot,
    clientId: importedIdUnder(id, `lot ${lot.lot}`),
  }));
  const leaving = away.flatMap((part, at) =>
    (isLent(entry) ? awayChanges : deadPartChanges)(
      importedIdUnder(id, `away ${at}`),
      { itemId: id, quantity: part.quantity },
      part,
      clock,
    ),
  );
  return [creation, ...receipts, ...leaving];
}

function serialCreationOf(itemId, serial, clock) {
  const { id: serialId, serialNumber, status, loan, condition, notes, dueOn, dueFor } = serial;
  const creation = { kind: "serial.create", clientId: serialId, itemId, serialNumber, condition, notes, dueOn, dueFor };
  const isReceivedAsItIs = status === "turned_in" || (status !== "lost" && !loan);
  if (isReceivedAsItIs) return [{ ...creation, status }];
  return [creation, ...awayChanges(importedIdUnder(serialId, "issue"), { itemId, serialId }, serial, clock)];
}

/** An edit's id is made from the version that it edits, so two imports at once make it once, and a later one anew. */
const withId = ({ id, version }, change) => ({
  ...change,
  clientId: importedIdUnder(id, JSON.stringify([version, change])),
});

function updateOf({ stated }, changes) {
  const [{ stored, lots }] = changes;
  const edits = editsOf(changes);
  if (!changes.some(isTicked)) return [];
  if (lots) return [withId(stored, { kind: "lots.update", itemId: stored.id, lots })];
  if (stored.itemId) return [withId(stored, { kind: "serial.update", serialId: stored.id, ...edits })];
  // A new NIIN that comes without a supply class loses the old one.
  return [withId(stored, { kind: "item.update", itemId: stored.id, fsc: edits.niin && stated.fsc, ...edits })];
}

function countOf({ existing, carried, count: { answer, from, to, quantity } }, { startedAt, utcOffset }) {
  const posting =
    answer === "add"
      ? { type: "receive", quantity: addQuantities(to, -from), note: "Corrected rows of an imported list" }
      : { type: "adjust", counted: quantity, note: "Counted in an imported list" };
  const occurredAt = new Date(answer === "count" && carried ? Number(carried.exportedAt) : startedAt).toISOString();
  return [{ ...withId(existing, { kind: "transaction", itemId: existing.id, ...posting }), occurredAt, utcOffset }];
}

/** What an entry has to write, in steps of `{entry}` with its `isNew`, one record's `edits`, `count` or a `serial`. */
export function stepsOf(entry) {
  const { existing, changes, count, add, newSerials, isEmptied } = entry;
  const ticked = changes.filter(isTicked);
  const byRecord = groupBy(
    ticked.filter(({ lots }) => !lots),
    ({ stored }) => stored,
  );
  const steps = Array.from(byRecord.values(), (edits) => ({ entry, edits }));
  if (count && count.answer !== "keep") steps.push({ entry, count });
  // Lots divide what the count has left on hand.
  for (const change of ticked) if (change.lots) steps.push({ entry, edits: [change] });
  if (add?.answer !== "add" || isEmptied) return steps;
  return [...steps, ...(existing ? [] : [{ entry, isNew: true }]), ...newSerials.map((serial) => ({ entry, serial }))];
}

/** A step's changes, which are committed together. */
export function changesOf({ entry, serial, edits, count }, clock) {
  if (serial) return serialCreationOf(entry.id, serial, clock);
  if (edits) return updateOf(entry, edits);
  return count ? countOf(entry, clock) : creationOf(entry, clock);
}
