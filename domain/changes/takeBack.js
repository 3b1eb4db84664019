import { readMovementsAfter } from "../counts/balance.js";
import { oldestFirst, totalOf } from "../custody.js";
import { found, invalidField, Refusal } from "../errors.js";
import { draftOf } from "./draft.js";
import { fitsAfter, latestLoanAt, readLentInTime, requireLentInTime, requireNotFittedSince } from "./lentInTime.js";
import { alreadyClosed, linkTo, loanNamed, moreThanIsOut, notSignedOut, standingId, takeFrom } from "./loans.js";
import { checkNextDate, isWithShop, withNextDate } from "./outsideShops.js";
import { loansPassedOnBy } from "./passes.js";
import { enroll, findPerson } from "./people.js";
import { post, requireRoomFor } from "./post.js";
import { heldBy, moveSerial, readSerial, serialOfItem, sourceOf, unavailable } from "./serials.js";
import { timeOf } from "./shared.js";
import { explainReturns, readExplanations, toExplain } from "./turnedUp.js";
import { isUnserviceable, reportOfTurnIn, straySerial } from "./unserviceable.js";

/** The holder's open loans of the item, the named job's first. The others are read only if those fall short. */
function loansOfHolder(state, holder, { itemId, jobRef, quantity, unrecorded }) {
  const personId = findPerson(state, holder)?.id;
  const forJob = state.loansForJob(personId && { personId, itemId, jobRef }).sort(oldestFirst);
  if (!unrecorded && totalOf(forJob) >= quantity) return forJob;
  const others = state.loansOfItem(personId && { personId, itemId }).filter((loan) => !forJob.includes(loan));
  return [...forJob, ...others.sort(oldestFirst)];
}

/** The open loans that a turn-in can settle, in order. A serial's may be a fitting. */
function loansFor(state, change) {
  const named = !change.unrecorded && change.undoes;
  if (change.serialId) {
    const loan = heldBy(state, readSerial(state, change.serialId));
    return loan && (!named || loan.id === standingId(state, named)) ? [loan] : [];
  }
  if (change.unrecorded) {
    // The tool was back before its loan was passed on, so the receiver never had it.
    const passedOn = loansPassedOnBy(state, findPerson(state, change)?.id, change);
    return [...loansOfHolder(state, change, change), ...passedOn];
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

const latestLoanOf = ({ state, change, now }) =>
  latestLoanAt({ state, now }, { ...change, personId: findPerson(state, change)?.id });

/** A phone that calls a return unrecorded may only have missed the issue, if that came first. */
function loansSettled(context) {
  const loans = loansFor(context.state, context.change);
  const { unrecorded, serialNumber } = context.change;
  if (!unrecorded && !serialNumber) return loans;
  const until = unrecorded ? latestLoanOf(context) : timeOf(context);
  return loans.filter(({ since }) => since <= until);
}

function checkSerial(context, item, loans) {
  const { state, change } = context;
  const serial = serialOfItem(state, item, change.serialId);
  if (change.returnId) throw invalidField("returnId", "A serial's loan is closed by turning in that serial.");
  if (loans.length) return requireNotFittedSince(context, loans[0]);
  if (isUnserviceable(change)) return straySerial.check(context, serial);
  if (!change.unrecorded || !["on_hand", "issued", "lost"].includes(serial.status)) throw unavailable(serial);
}

function checkPairing({ state, change }) {
  const back = state.unrecordedReturn(change.returnId);
  if (change.unrecorded) throw invalidField("returnId", "Give returnId or unrecorded, not both.");
  if (back?.itemId === change.itemId && toExplain(back) >= change.quantity) return;
  throw new Refusal("out_of_date", { message: "That unrecorded turn-in has been explained in the meantime." });
}

function checkTool(context, item, loans) {
  const { change } = context;
  requireRoomFor(item, change.quantity);
  if (change.returnId) checkPairing(context);
  if (change.unrecorded || totalOf(loans) >= change.quantity) return;
  if (loans.length) throw moreThanIsOut(totalOf(loans), loans[0].holder);
  throw change.undoes ? alreadyClosed("undoes") : notSignedOut(`None of these is out to ${change.toFrom}.`, "toFrom");
}

/** A phone that saw no loan may have missed several. Any that began before this time is over, whenever it arrives. */
function withReturn(context, serial) {
  const time = timeOf(context);
  const isLatest =
    (context.change.unrecorded || context.change.serialNumber) &&
    !(serial.returnedAt > time && serial.returnedAt <= context.now);
  return isLatest ? { ...serial, returnedAt: time } : serial;
}

/** The tool is on hand already, so the loan closes and nothing is added. */
function pair(context, closed, line) {
  const { itemId, returnId } = context.change;
  const draft = draftOf(context, closed);
  const back = found(draft.state.unrecordedReturn(returnId));
  explainReturns(draft, [back], line.quantity);
  draft.add(post(draft, draft.state.item(itemId), { ...line, delta: 0, occurredAt: back.since }));
  return draft.rows;
}

/** What comes back with no loan to close is kept as an unrecorded return, for a late issue or a lead to explain. */
function keepUnrecorded(context, item, quantity, line) {
  const { state, change } = context;
  const { person, rows } = enroll(state, change);
  const { serial } = line;
  const back = {
    id: change.clientId,
    itemId: item.id,
    serialId: serial?.id ?? null,
    personId: person.id,
    quantity,
    extra: 0,
    finds: [],
    since: timeOf(context),
    lentBy: latestLoanOf(context),
    deletedAt: null,
  };
  const incident = state.incident(serial?.incidentId);
  if (serial?.status === "lost" && !(incident?.since > back.since)) {
    return [
      ...rows,
      ["unrecordedReturn", { ...back, quantity: 0, finds: [{ incidentId: serial.incidentId, quantity }] }],
      ...moveSerial(context, item, serial, "on_hand", { type: "turn_in", personId: person.id }),
    ];
  }
  const grown = { ...item, quantityUnrecorded: item.quantityUnrecorded + quantity };
  if (serial) rows.push(["serial", serial]);
  return [...rows, ["unrecordedReturn", back], ...post(context, grown, { ...line, personId: person.id })];
}

function rowsOfTurnIn(context, item) {
  const { state, change } = context;
  const quantity = change.quantity ?? 1;
  const loans = loansSettled(context);
  const isDead = isUnserviceable(change);
  const serial = change.serialId && withReturn(context, found(state.serial(change.serialId)));
  const line = { type: "turn_in", undoes: change.isUndo ? (standingId(state, change.undoes) ?? null) : null };
  if (serial && loans.length) return moveSerial(context, item, serial, isDead ? "unserviceable" : "on_hand", line);
  if (serial && isDead) return straySerial.effect(context, item, serial);

  const { effect, rest } = takeFrom(context, "loan", loans, quantity);
  const unrecorded = change.unrecorded ? rest : 0;
  const delta = serial || isDead ? 0 : quantity;
  Object.assign(line, { serial, quantity, delta, outDelta: unrecorded - quantity }, linkTo(loans[0]));
  if (isDead) {
    line.missingDelta = quantity;
    effect.push(reportOfTurnIn(context, { loan: loans[0], source: loans[0] ?? sourceOf(change) }));
  }
  if (change.returnId) return pair(context, effect, line);
  return [...effect, ...(unrecorded ? keepUnrecorded(context, item, unrecorded, line) : post(context, item, line))];
}

/** The turn-in of a tool or a serial. Whoever carries it back has no effect on a loan that is named. */
export const takeBack = {
  reads(state, change) {
    const loans = loansFor(state, change);
    if (change.nextDueOn) for (const loan of loans) isWithShop(state, loan);
    if (change.serialId && isUnserviceable(change)) straySerial.reads(state, change);
    if (change.unrecorded) findPerson(state, change);
    if (change.unrecorded) readMovementsAfter(state, change.itemId, change.occurredAt);
    readLentInTime(state, change, change.itemId);
    fitsAfter(state, change, loans[0]);
    if (state.unrecordedReturn(change.returnId)) readExplanations(state, change.itemId);
  },

  check(context, item) {
    const loans = loansSettled(context);
    (context.change.serialId ? checkSerial : checkTool)(context, item, loans);
    if (loans.length && !context.change.unrecorded) requireLentInTime(context, context.change, loans[0]);
    checkNextDate(context, loans[0]);
  },

  effect: (context, item) => withNextDate(context, rowsOfTurnIn(context, item)),
};
