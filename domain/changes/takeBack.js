import { oldestFirst, totalOf } from "../custody.js";
import { alreadyClosed, linkTo, loanNamed, moreThanIsOut, notSignedOut, standingId, takeFrom } from "./loans.js";
import { enroll, findPerson } from "./people.js";
import { post, requireRoomFor } from "./post.js";
import { moveSerial, readSerial, serialOfItem, unavailable } from "./serials.js";
import { timeOf } from "./shared.js";

/** The holder's open loans of the item, the named job's first. The others are read only if those fall short. */
function loansOfHolder(state, holder, { itemId, jobRef, quantity, unrecorded }) {
  const personId = findPerson(state, holder)?.id;
  const forJob = state.loansForJob(personId && { personId, itemId, jobRef }).sort(oldestFirst);
  if (!unrecorded && totalOf(forJob) >= quantity) return forJob;
  const others = state.loansOfItem(personId && { personId, itemId }).filter((loan) => !forJob.includes(loan));
  return [...forJob, ...others.sort(oldestFirst)];
}

/** The open loans that a turn-in can settle, in order. */
function loansFor(state, change) {
  const named = !change.unrecorded && change.undoes;
  if (change.serialId) {
    const loan = state.loan(readSerial(state, change.serialId)?.issueId);
    return loan && (!named || loan.id === standingId(state, named)) ? [loan] : [];
  }
  if (!named) return loansOfHolder(state, change, change);
  const loan = loanNamed(state, named);
  if (loan) return loan.itemId === change.itemId && !loan.deletedAt ? [loan] : [];
  // The upgrade from release 0.1.0 could not tell which of a person's issues were still out.
  const issue = state.transaction(standingId(state, named));
  return issue?.type === "issue" && !issue.loanId
    ? loansOfHolder(state, issue, { ...change, jobRef: issue.jobRef })
    : [];
}

/** A phone that calls a return unrecorded may only have missed the issue, if that came first. */
function loansSettled(context) {
  const loans = loansFor(context.state, context.change);
  return context.change.unrecorded ? loans.filter(({ since }) => since <= timeOf(context)) : loans;
}

function checkSerial({ state, change }, item, loans) {
  const serial = serialOfItem(state, item, change.serialId);
  const mayAwaitItsIssue = change.unrecorded && ["on_hand", "issued"].includes(serial.status);
  // Nothing can be said of a serial's condition while the record has it elsewhere.
  if (!loans.length && (!mayAwaitItsIssue || change.serialStatus === "unserviceable")) throw unavailable(serial);
}

function checkTool({ change }, item, loans) {
  requireRoomFor(item, change.quantity);
  if (change.unrecorded || totalOf(loans) >= change.quantity) return;
  if (loans.length) throw moreThanIsOut(totalOf(loans), loans[0].holder);
  throw change.undoes ? alreadyClosed("undoes") : notSignedOut(`None of these is out to ${change.toFrom}.`, "toFrom");
}

/** The turn-in of a tool or a serial. Whoever carries it back has no effect on a loan that is named. */
export const takeBack = {
  reads: (state, change) => [loansFor(state, change), change.unrecorded && findPerson(state, change)],

  check: (context, item) => (context.change.serialId ? checkSerial : checkTool)(context, item, loansSettled(context)),

  effect(context, item) {
    const { state, change } = context;
    const quantity = change.quantity ?? 1;
    const loans = loansSettled(context);
    const serial = state.serial(change.serialId);
    const line = { type: "turn_in", undoes: change.isUndo ? (standingId(state, change.undoes) ?? null) : null };
    if (serial && loans.length) return moveSerial(context, item, serial, change.serialStatus ?? "on_hand", line);

    const { effect, rest } = takeFrom(context, "loan", loans, quantity);
    const unrecorded = change.unrecorded ? rest : 0;
    const delta = serial ? 0 : quantity;
    Object.assign(line, { serial, quantity, delta, outDelta: unrecorded - quantity }, linkTo(loans[0]));
    if (!unrecorded) return [...effect, ...post(context, item, line)];

    const { person, rows } = enroll(state, change);
    const ids = { id: change.clientId, itemId: item.id, serialId: serial?.id ?? null, personId: person.id };
    const awaiting = { ...ids, quantity: unrecorded, since: timeOf(context), deletedAt: null };
    const grown = { ...item, quantityUnrecorded: item.quantityUnrecorded + unrecorded };
    return [
      ...rows,
      ...effect,
      ["unrecordedReturn", awaiting],
      ...post(context, grown, { ...line, personId: person.id }),
    ];
  },
};
