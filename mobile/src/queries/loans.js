import { personWithId } from "@benchstock/domain/changes/people.js";
import { fittingOf, isOverdue, oldestFirst } from "@benchstock/domain/custody.js";
import { rowsHolding } from "@benchstock/domain/searchRows.js";

export const withItems = (view, rows, sectionIds) =>
  rows
    .map((row) => ({ ...row, item: view.item(row.itemId), serial: view.serial(row.serialId) }))
    .filter(({ item }) => item && (!sectionIds || sectionIds.includes(item.sectionId)));

/** The open loans of some sections, or of all, oldest first. Each has its `item` and any `serial`. */
export const listLoans = (view, sectionIds) => withItems(view, view.loans(), sectionIds);

export const loansOfItem = (view, itemId) => withItems(view, view.state.loansOn(itemId)).sort(oldestFirst);

/** An item's fitted serials, in the form of loans to nobody. */
export function fittingsOfItem(view, itemId) {
  const fitted = view.state.serialsOf(itemId).filter(({ isFitted }) => isFitted);
  const asLoan = (serial) => ({ ...fittingOf(serial), itemId, serialId: serial.id, personId: null, quantity: 1 });
  return withItems(view, fitted.map(asLoan)).sort(oldestFirst);
}

/** All that can come back of an item: its loans, and then its fittings. */
export const heldOfItem = (view, itemId) => [...loansOfItem(view, itemId), ...fittingsOfItem(view, itemId)];

export const loansOfPerson = (view, personId) => withItems(view, view.state.loansOf(personId)).sort(oldestFirst);

/** One loan, for as long as it is open. */
export function loanWithId(view, id) {
  const loan = view.state.loan(id);
  return loan && !loan.deletedAt ? withItems(view, [loan])[0] : undefined;
}

export const serialsOnHand = (view, itemId) => view.serialsOf(itemId).filter(({ status }) => status === "on_hand");

export const textOfLoan = ({ holder, jobRef, item, serial }) => [holder, jobRef, serial?.serialNumber, item];

export const searchLoans = (query, loans) => rowsHolding(query, loans, textOfLoan);

/** Some loans as `{personId, holder, loans}` for each person, in the order of each one's first. */
export function groupByHolder(loans) {
  const people = new Map();
  for (const loan of loans) {
    const { personId, holder } = loan;
    if (!people.has(personId)) people.set(personId, { personId, holder, loans: [] });
    people.get(personId).loans.push(loan);
  }
  return [...people.values()];
}

export const loansByHolder = (view, sectionIds) => groupByHolder(listLoans(view, sectionIds));

/** Those of the open loans that are past their time. */
export const listOverdueLoans = (view, sectionIds, now = view.now()) =>
  listLoans(view, sectionIds).filter((loan) => isOverdue(loan, now));

/** What is lost or broken and not yet settled, oldest first. Each has its `item` and any `serial`. */
export const listIncidents = (view, sectionIds) => withItems(view, view.incidents(), sectionIds);

/** Each time that someone held a loan, as far as the device's ledger shows. One that a pass ended has that pass's id. */
function holdingsInLedger(view) {
  const holdings = [];
  const latest = new Map();
  for (const line of [...view.transactions()].reverse()) {
    if (!line.loanId || (line.type !== "issue" && line.type !== "pass")) continue;
    const before = latest.get(line.loanId);
    if (before) Object.assign(before, { id: line.id, issued: line.quantity, closedAt: line.occurredAt });
    holdings.push({ ...line, id: line.loanId, issued: line.quantity, since: line.occurredAt });
    latest.set(line.loanId, holdings.at(-1));
  }
  return holdings;
}

/** A person's closed loans, newest first: some of the server's, and those whose issue is still on the device. */
export function pastLoansOf(view, personId, serverLoans = []) {
  const { state } = view;
  const issued = holdingsInLedger(view).filter((held) => personWithId(state, held.personId)?.id === personId);
  const known = new Map([...issued, ...serverLoans].map((loan) => [loan.id, state.loan(loan.id) ?? loan]));
  const wasReal = ({ id }) => !state.transactionsUndoing(id).length;
  const closed = [...known.values()].filter((loan) => !loanWithId(view, loan.id) && wasReal(loan));
  return withItems(view, closed).sort(oldestFirst).reverse();
}
