/** The open loans of some sections, or of all, oldest first. Each has its `item` and any `serial`. */
export const listLoans = (view, sectionIds) =>
  view
    .loans()
    .map((loan) => ({ ...loan, item: view.item(loan.itemId), serial: view.serial(loan.serialId) }))
    .filter(({ item }) => item && (!sectionIds || sectionIds.includes(item.sectionId)));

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
