import { isOverdue } from "@benchstock/domain/custody.js";

const withItems = (view, rows, sectionIds) =>
  rows
    .map((row) => ({ ...row, item: view.item(row.itemId), serial: view.serial(row.serialId) }))
    .filter(({ item }) => item && (!sectionIds || sectionIds.includes(item.sectionId)));

/** The open loans of some sections, or of all, oldest first. Each has its `item` and any `serial`. */
export const listLoans = (view, sectionIds) => withItems(view, view.loans(), sectionIds);

/** Those loans as `{personId, holder, loans}` for each person. Whoever has the oldest loan comes first. */
export function loansByHolder(view, sectionIds) {
  const people = new Map();
  for (const loan of listLoans(view, sectionIds)) {
    const { personId, holder } = loan;
    if (!people.has(personId)) people.set(personId, { personId, holder, loans: [] });
    people.get(personId).loans.push(loan);
  }
  return [...people.values()];
}

/** Those of the open loans that are past their time. */
export const listOverdueLoans = (view, sectionIds, now = new Date().toISOString()) =>
  listLoans(view, sectionIds).filter((loan) => isOverdue(loan, now));

/** What is lost or broken and not yet settled, oldest first. Each has its `item` and any `serial`. */
export const listIncidents = (view, sectionIds) => withItems(view, view.incidents(), sectionIds);
