import { IMPORT_TITLES } from "#domain/importing.js";
import { refusalOf } from "#domain/errors.js";

/** Collects what an import has to say about rows. A problem's row is left out; a warning's row is not. */
export function createFindings() {
  const problems = [];
  const warnings = [];
  const addTo = (list) => (row, field, message, code) => void list.push({ row, field, message, code });
  const problem = addTo(problems);
  return {
    problem,
    warning: addTo(warnings),

    /** The rows that `work(row)` accepts. A Refusal that it throws becomes that row's problem. */
    accepted: (rows, work) =>
      rows.filter((source) => {
        const refusal = refusalOf(() => work(source));
        if (refusal?.details.answers) throw refusal;
        if (refusal) problem(source.row, ...Object.entries(refusal.details)[0]);
        return !refusal;
      }),

    rowsWithProblems: () => new Set(problems.map(({ row }) => row)),

    /** The problems that a person can correct in the file. */
    faults: () => problems.filter(({ code }) => !code),

    /** Both lists in row order, each finding with its column's heading. */
    report(columns) {
      const headings = new Map(columns.map(({ field, heading }) => [field, heading]));
      const columnOf = (field) => (field && (headings.get(field) || IMPORT_TITLES[field])) || null;
      const present = ({ row, field, message, code }) => ({ row, column: columnOf(field), message, code });
      const inOrder = (list) => list.sort((a, b) => a.row - b.row).map(present);
      return { problems: inOrder(problems), warnings: inOrder(warnings) };
    },
  };
}
