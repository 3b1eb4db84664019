import { totalOf } from "#domain/custody.js";
import { groupBy } from "./lists.js";
import { lotsOf } from "./lots.js";
import { quoted, shortened } from "./reading/cells.js";
import { whereIs } from "./sections.js";
import { stepsOf } from "./steps.js";

const SHOWN_LENGTH = 120;
const brief = (value) => (typeof value === "string" ? shortened(value, SHOWN_LENGTH) : value);

/** How much of some things, each `{status, quantity}`, is on hand, on loan, and lost or broken. What is fitted is none. */
function totalsOf(things) {
  const owned = things.filter(({ status, loan }) => !(status === "issued" && loan?.equipment));
  const sumOf = (...statuses) => totalOf(owned.filter(({ status }) => statuses.includes(status)));
  return { totalQuantity: sumOf("on_hand"), onLoan: sumOf("issued"), lostOrBroken: sumOf("unserviceable", "lost") };
}

const stockOf = ({ quantity = 0, away }) => [{ status: "on_hand", quantity }, ...away];

/** What some steps do in all. */
export function tally(steps) {
  const having = (part) => steps.filter((step) => step[part]);
  return {
    itemCount: having("isNew").length,
    serialCount: having("serial").length,
    changedCount: new Set(having("edits").map(({ entry }) => entry)).size,
    countedCount: having("count").length,
    ...totalsOf(steps.flatMap(({ entry, isNew, serial }) => (isNew ? stockOf(entry) : (serial ?? [])))),
  };
}

function listOf({ isLeftOut, isEmptied, existing, changes, newSerials, count }) {
  if (isLeftOut) return "possiblySame";
  if (!existing) return isEmptied ? "none" : "preview";
  return changes.length || newSerials.length || count ? "changed" : "same";
}

function briefItem({ id, niin = null, fsc, partNumber = null, nomenclature, location = "", quantity, unitOfIssue }) {
  return { id, niin, fsc, partNumber, nomenclature, location, quantity, unitOfIssue };
}

function describeChange({ id, answer, field, stored: { serialNumber }, from, to, isConflict }) {
  return { id, answer, field, serialNumber, from: brief(from), to: brief(to), isConflict };
}

function describeEntry(entry, sections) {
  const { rows, sectionId, existing, stated, suspect, gone, newSerials, changes, count, choice, add } = entry;
  const serials = entry.isLeftOut ? (entry.serials ?? []) : newSerials;
  const shown = { row: rows[0], rowCount: rows.length, sectionId, choice, add, serialCount: serials.length };
  if (existing) return Object.assign(briefItem(existing), shown, { count, changes: changes.map(describeChange) });
  const { totalQuantity: quantity, ...away } = totalsOf([...stockOf(entry), ...serials]);
  const { minLevel = 0, stockTo, dueOn } = stated;
  const lots = entry.lots && lotsOf(entry);
  const doubt = { like: suspect && briefItem(suspect), gone: gone && whereIs(gone, entry, sections) };
  const item = briefItem({ ...stated, ...entry.filled, quantity });
  return Object.assign(item, shown, away, doubt, { category: entry.category, minLevel, stockTo, dueOn, lots });
}

/** The first `length` entries of each outcome, and how many are the same or possibly the same. */
export function previewOf(entries, length, sections) {
  const lists = groupBy(entries, listOf);
  const countOf = (name) => lists.get(name)?.length ?? 0;
  const answer = { sameCount: countOf("same"), possiblySameCount: countOf("possiblySame") };
  for (const name of ["preview", "changed", "same", "possiblySame"]) {
    answer[name] = (lists.get(name) ?? []).slice(0, length).map((entry) => describeEntry(entry, sections));
  }
  return answer;
}

function whyUnwritten(entry, sections) {
  const { isLeftOut, suspect, gone, add } = entry;
  if (add?.answer === "leave_out") return ["This was unticked.", "unticked"];
  if (!isLeftOut) return ["The section already has this.", "already_there"];
  if (gone) return [`This item ${whereIs(gone, entry, sections)}, so it is not added again.`, "possibly_there"];
  const like = quoted(suspect.nomenclature) + (suspect.location && ` in bin ${suspect.location}`);
  return [`This may be ${like}, which is there already, so it is not added.`, "possibly_there"];
}

/** Reports the rows that write nothing, and have no other problem. */
export function reportUnwrittenRows(entries, { findings, sections }) {
  const reported = findings.rowsWithProblems();
  for (const entry of entries) {
    const steps = stepsOf(entry);
    if (steps.some(({ serial }) => !serial)) continue;
    for (const { serial } of steps) reported.add(serial.row);
    for (const row of entry.rows) if (!reported.has(row)) findings.problem(row, null, ...whyUnwritten(entry, sections));
  }
}
