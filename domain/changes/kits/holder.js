/** Who answers for what a check finds missing. */
import { standingId } from "../loans.js";
import { readPassesSince } from "../passes.js";
import { personWithId } from "../people.js";
import { timeOf } from "../shared.js";

/** For this long, a kit that came back unchecked is still as its holder left it. */
const UNCHECKED_MS = 24 * 3600 * 1000;

/** The loan that a check's turn-in closed, or was meant to close before another phone did. */
function loanOfTurnIn(state, { turnInId, serialId }) {
  const named = state.transaction(standingId(state, turnInId))?.loanId ?? state.review(turnInId)?.change.undoes;
  const loan = state.loan(named);
  return loan?.serialId === serialId ? loan : undefined;
}

const holderThen = (state, loan, change) => readPassesSince(state, loan, change) ?? personWithId(state, loan?.personId);

export function readHolder(state, serial, change) {
  const loans = [loanOfTurnIn(state, change), state.loan(serial?.issueId), state.loan(serial?.lastLoanId)];
  for (const loan of loans) holderThen(state, loan, change);
}

function loanAtTheTime(context, serial) {
  const { state } = context;
  const time = timeOf(context);
  const [open, last] = [serial.issueId, serial.lastLoanId].map((id) => state.loan(id));
  if (open?.since <= time) return open;
  if (!(last?.since <= time)) return undefined;
  const isUnchecked = serial.kitState?.check?.loanId !== last.id;
  const isRecent = Date.parse(time) - Date.parse(last.closedAt) < UNCHECKED_MS;
  return time <= last.closedAt || (isUnchecked && isRecent) ? last : undefined;
}

/** The loan that a kit was on at a check, with whoever held it then; or undefined if it was on the shelf. */
export function loanAtCheck(context, serial) {
  const { state, change } = context;
  const loan = loanOfTurnIn(state, change) ?? loanAtTheTime(context, serial);
  const person = holderThen(state, loan, change);
  return person ? { ...loan, personId: person.id, holder: person.name } : loan;
}

/** Nobody answers for a component that was not yet on the list when they took the kit. */
export const loanAnswering = (loan, component) => (component.listedAt <= loan?.since ? loan : undefined);
