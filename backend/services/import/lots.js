import { MAX_LOTS_PER_CHANGE } from "#domain/changes/updateLots.js";
import { lotsText } from "#domain/importBase.js";
import { isLent } from "#domain/items.js";
import { lotFacts } from "#domain/lots.js";
import { comparable } from "#domain/text.js";
import { conflictAnswer, editsOf, holdBack, SIDES } from "./edits.js";
import { Comparison } from "./threeWay.js";

export const lotsOf = ({ lots }) => [...(lots?.values() ?? [])];

/** The file's lots as a field that its base can remember. */
export const lotsField = (entry) => (entry.lots ? { lots: lotsText(lotsOf(entry)) } : {});

/** The item's lots with the dates that the file gives them and, if it tells of all that is on hand, its quantities. */
function lotsAfter({ lots }, stored, isWhole) {
  const after = new Map(stored.map((lot) => [comparable(lot.lot), lot]));
  for (const [key, lot] of after) {
    const { dueOn = lot.dueOn, quantity = 0 } = lots.get(key) ?? {};
    after.set(key, { ...lot, dueOn, quantity: isWhole ? quantity : lot.quantity });
  }
  for (const [key, lot] of isWhole ? lots : []) if (!after.has(key)) after.set(key, lot);
  return [...after.values()];
}

/** Adds to `entry.changes` one for all of an item's lots, if the file has changed them. They follow its count. */
export function compareLots(entry, item, storedRows, context) {
  const { findings, questions, seenVersion } = context;
  const { count, quantity, rows, changes } = entry;
  const [row] = rows;
  const comparison = new Comparison(lotsField(entry), entry.existing, entry);
  const isCounted = !!count && count.answer !== "keep";
  if (isLent({ ...item, ...editsOf(changes) }) || !(isCounted || comparison.isChangedInFile("lots"))) return;

  const stored = storedRows.map(lotFacts);
  const isWhole = quantity === (isCounted ? count.to : item.quantity);
  const lots = lotsAfter(entry, stored, isWhole);
  const [from, to] = [lotsText(stored), lotsText(lots)];
  if (!isWhole && lotsText(lotsAfter(entry, stored, true)) !== to) {
    findings.warning(row, "lot", "The file's total is not what will be on hand, so its lots' quantities are not used.");
  }
  if (from === to) return;
  if (lots.length > MAX_LOTS_PER_CHANGE) return findings.warning(row, "lot", "An import changes at most 1,000 lots.");

  const hasOwnLots = comparison.base?.lots ? comparison.isConflict("lots", from) : !!from;
  const isConflict = hasOwnLots && !(isCounted && isWhole);
  const id = `change:${row}:lot`;
  const { answer } = questions.choice(id, SIDES, isConflict ? conflictAnswer(questions, row) : "file");
  const change = { id, answer, row, field: "lot", edit: "lots", stored: comparison.stored, from, to, isConflict };
  change.lots = isWhole ? lots : lots.map(({ lot, dueOn }) => ({ lot, dueOn }));
  if (item.version > seenVersion) holdBack(change, findings);
  changes.push(change);
}
