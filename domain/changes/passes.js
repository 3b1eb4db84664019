/** What a late change needs to know of a loan that has been [passed](./passLoan.js) since. */
import { readMovementsAfter } from "../counts/balance.js";
import { sortedByKey } from "../order.js";
import { personWithId } from "./people.js";

function laterPasses(state, loan, { occurredAt }) {
  const later = loan ? readMovementsAfter(state, loan.itemId, occurredAt) : [];
  const passes = later.filter(({ type, loanId }) => type === "pass" && loanId === loan.id);
  return sortedByKey(passes, (pass) => pass.occurredAt);
}

const giverOf = (state, pass) => personWithId(state, state.loan(pass?.id)?.personId);

/** Reads the passes since a change, and gives whoever held the loan before the first of them. */
export const readPassesSince = (state, loan, change) => giverOf(state, laterPasses(state, loan, change)[0]);

/** A loan's passes since a change happened, oldest first. One in the future was dated by a clock that ran ahead. */
export const passesSince = ({ state, change, now }, loan) =>
  laterPasses(state, loan, change).filter(({ occurredAt }) => occurredAt <= now);

/** The open loans of a change's item that a person held at its time, and has passed on since. */
export function loansPassedOnBy(state, personId, change) {
  const later = personId ? readMovementsAfter(state, change.itemId, change.occurredAt) : [];
  const ids = new Set(later.filter(({ type }) => type === "pass").map(({ loanId }) => loanId));
  return [...ids]
    .map((id) => state.loan(id))
    .filter((loan) => loan && !loan.deletedAt && loan.personId !== personId)
    .filter((loan) => readPassesSince(state, loan, change)?.id === personId);
}

/** The rows of a loan's report, naming whoever held it at the time. Nobody answers for a tool that was gone before they took it over. */
export function againstHolderThen(context, loan, rows) {
  const giver = giverOf(context.state, passesSince(context, loan)[0]);
  if (!giver) return rows;
  const names = { incident: { holder: giver.name }, transaction: { toFrom: giver.name } };
  return rows.map(([record, row]) => [
    record,
    record in names && row.loanId === loan.id ? { ...row, personId: giver.id, ...names[record] } : row,
  ]);
}
