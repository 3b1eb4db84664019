import { fromThousandths, toThousandths } from "#domain/quantity.js";
import { quoted, shortened } from "./reading/cells.js";
import { newItemOf, stepsOf } from "./steps.js";

const SHOWN_LENGTH = 120;
const brief = (value) => (typeof value === "string" ? shortened(value, SHOWN_LENGTH) : value);

/** How many things a step adds, by status. */
function thingsOf({ entry, serial }) {
  if (serial) return [{ status: serial.status, quantity: 1 }];
  return entry.existing ? [] : [{ status: "on_hand", quantity: entry.quantity ?? 0 }, ...entry.away];
}

const TOTAL_OF_STATUS = {
  on_hand: "totalQuantity",
  issued: "onLoan",
  unserviceable: "lostOrBroken",
  lost: "lostOrBroken",
};

/** Adds up steps with `add(step)`. `totals()` says what they do. */
export function createTally() {
  const counts = { itemCount: 0, serialCount: 0, changedCount: 0, countedCount: 0 };
  const thousandths = { totalQuantity: 0, onLoan: 0, lostOrBroken: 0 };
  return {
    add(step) {
      const { entry, serial } = step;
      if (serial) counts.serialCount++;
      else if (!entry.existing) counts.itemCount++;
      else {
        counts.changedCount += Number(entry.changes.length > 0);
        counts.countedCount += Number(entry.count?.answer === "count");
      }
      for (const { status, quantity } of thingsOf(step)) {
        if (TOTAL_OF_STATUS[status]) thousandths[TOTAL_OF_STATUS[status]] += toThousandths(quantity);
      }
    },
    totals: () => ({
      ...counts,
      ...Object.fromEntries(Object.entries(thousandths).map(([name, sum]) => [name, fromThousandths(sum)])),
    }),
  };
}

function outcomeOf({ isLeftOut, existing, changes, serials, count }) {
  if (isLeftOut) return "possibly_same";
  if (!existing) return "new";
  return changes.length || serials?.length || count ? "changed" : "same";
}

function briefItem({ id, niin = null, fsc, partNumber = null, nomenclature, location = "", quantity, unitOfIssue }) {
  return { id, niin, fsc, partNumber, nomenclature, location, quantity, unitOfIssue };
}

function describeEntry(entry) {
  const { rows, sectionId, existing, suspect, serials = [], changes, count, choice } = entry;
  const shown = { row: rows[0], rowCount: rows.length, sectionId, choice, serialCount: serials.length };
  if (existing) {
    const listed = changes.map((change) => ({ ...change, from: brief(change.from), to: brief(change.to) }));
    return Object.assign(briefItem(existing), shown, { count, changes: listed });
  }
  const tally = createTally();
  for (const step of stepsOf({ ...entry, isLeftOut: false })) tally.add(step);
  const { totalQuantity: quantity, onLoan, lostOrBroken } = tally.totals();
  const item = newItemOf(entry);
  const { category, minLevel = 0, stockTo, dueOn } = item;
  const like = suspect && briefItem(suspect);
  return Object.assign(briefItem(item), shown, {
    category,
    minLevel,
    stockTo,
    dueOn,
    quantity,
    onLoan,
    lostOrBroken,
    like,
  });
}

/** The first `length` entries of each outcome, and how many are the same or possibly the same. */
export function previewOf(entries, length) {
  const having = (outcome) => entries.filter((entry) => outcomeOf(entry) === outcome);
  const [added, changed, same, possiblySame] = ["new", "changed", "same", "possibly_same"].map(having);
  const shown = (list) => list.slice(0, length).map(describeEntry);
  return {
    ...{ sameCount: same.length, possiblySameCount: possiblySame.length },
    ...{ preview: shown(added), changed: shown(changed), same: shown(same), possiblySame: shown(possiblySame) },
  };
}

/** Reports the rows that add nothing because their item is, or may be, there already. */
export function reportKnownRows(entries, findings) {
  const reported = findings.rowsWithProblems();
  for (const { isLeftOut, suspect, existing, changes, count, serials = [], rows } of entries) {
    if (isLeftOut) {
      const where = suspect.location && ` in bin ${suspect.location}`;
      const message = `This may be ${quoted(suspect.nomenclature)}${where}, which is there already, so it is not added.`;
      for (const row of rows) findings.problem(row, null, message, "possibly_there");
    } else if (existing && !changes.length && count?.answer !== "count") {
      const adding = new Set(serials.map(({ row }) => row));
      const known = rows.filter((row) => !adding.has(row) && !reported.has(row));
      for (const row of known) findings.problem(row, null, "The section already has this.", "already_there");
    }
  }
}
