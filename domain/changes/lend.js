import { newFitting, newLoan, oldestFirst } from "../custody.js";
import { draftOf } from "./draft.js";
import { aside } from "./ledgerLine.js";
import { linkTo, reduced, standingId } from "./loans.js";
import { readDateOfUndone, withFormerDate } from "./outsideShops.js";
import { enroll, findPerson, personWithId } from "./people.js";
import { post, requireRoomFor } from "./post.js";
import { inDoubt } from "./recount.js";
import { moveSerial, readSerial, serialOfItem, unavailable } from "./serials.js";
import { timeOf } from "./shared.js";
import { explainReturns, readExplanations } from "./turnedUp.js";
import { checkUndo, firstIssueOf, readUndone } from "./undo.js";

/**
 * What has come back since an issue at a time, which waited on an offline phone: the unrecorded `returns` that it
 * explains, and whether it `isBack`. A serial may be back though its return closed another loan.
 */
function backSince({ state, change, now }, time, person) {
  const all = state.unrecordedReturnsOf(change.itemId);
  const ofUndone = all.filter(({ id }) => id === standingId(state, change.undoes));
  // A return in the future was dated by a server clock that has since been set back.
  const isLater = ({ since, lentBy }) => time < (lentBy ?? since) && since <= now;
  const isOfIt = ({ serialId, personId }) =>
    serialId ? serialId === change.serialId : personWithId(state, personId)?.id === person?.id;
  const returns = ofUndone.length ? ofUndone : all.filter((back) => isLater(back) && isOfIt(back)).sort(oldestFirst);
  return { returns, isBack: returns.length > 0 || isLater({ since: state.serial(change.serialId)?.returnedAt }) };
}

/** If a changed clock leaves it open whether an issue came before a return, its loan is kept. */
const latestTimeOf = (context) => context.change.occurredBy ?? timeOf(context);

/** How the loan or the fitting began that an undone turn-in had ended. A device may have forgotten the loan, and still have its issue. */
function firstLent(state, change) {
  const turnIn = readUndone(state, change).original ?? {};
  const [loan, issue] = [state.loan(turnIn.loanId), firstIssueOf(state, turnIn)];
  return { since: loan?.since ?? issue?.occurredAt, jobRef: issue?.jobRef };
}

/** The rows of an issue of which some has already come back unrecorded. */
function lendReturned(context, returns, loan, line) {
  const { change } = context;
  const draft = draftOf(context);
  const { state } = draft;
  const serial = state.serial(change.serialId);
  const rest = explainReturns(draft, returns, line.quantity);
  const outDelta = serial ? 0 : rest;
  if (!loan.isFitted) draft.add([["loan", reduced(context, loan, line.quantity - outDelta)]]);
  // A serial that came back unrecorded never left the record's shelf.
  const delta = serial ? 0 : -line.quantity;
  draft.add(post(draft, state.item(change.itemId), { ...line, serial, delta, outDelta }));
  const undoesFind = serial?.status === "on_hand" && returns[0]?.id === line.undoes && returns[0].finds?.length > 0;
  if (undoesFind) {
    const noted = aside(draft, { occurredAt: timeOf(context), note: "Still lost: its return was undone" });
    draft.add(moveSerial(noted, state.item(change.itemId), { ...serial, returnedAt: null }, "lost", { type: "lost" }));
  }
  return draft.rows;
}

/** An item offers the next issue of a serial whichever was chosen last. */
function remembering(item, { serialId, undoes, fitted }) {
  const isAsBefore = !serialId || undoes || !!fitted === !!item.wasLastFitted;
  return isAsBefore ? item : { ...item, wasLastFitted: !!fitted };
}

function rowsOfIssue(context, item) {
  const { state, change } = context;
  const { clientId: id, serialId, jobRef, equipment, dueAt, fitted } = change;
  const quantity = change.quantity ?? 1;
  // A fitted part is on nobody's name, so it adds nobody to the roster.
  const { person, rows } = fitted ? { rows: [] } : enroll(state, change);
  const before = state.serial(serialId);
  const undoesReturn = !!change.undoes && before?.returnedAt === timeOf(context);
  const serial = undoesReturn ? { ...before, returnedAt: null } : before;
  if (undoesReturn) rows.push(["serial", serial]);
  const first = firstLent(state, change);
  // A part comes off under a job of its own, which its Undo repeats.
  const shared = { id, jobRef: (fitted && first.jobRef) || jobRef, equipment, since: first.since ?? timeOf(context) };
  const loan = fitted ? newFitting(shared) : newLoan({ ...shared, itemId: item.id, serialId, person, dueAt, quantity });
  const line = { type: "issue", quantity, ...linkTo(loan), undoes: standingId(state, change.undoes) ?? null };
  const { returns, isBack } = backSince(context, latestTimeOf(context), person);
  if (isBack) return [...rows, ...lendReturned(context, returns, loan, line)];
  const mayBeBack = !!change.occurredBy && backSince(context, timeOf(context), person).isBack;
  const lent = remembering(mayBeBack ? inDoubt(item) : item, change);
  if (serialId) return [...rows, ...moveSerial(context, lent, serial, "issued", { ...line, loan })];
  return [...rows, ["loan", loan], ...post(context, lent, { ...line, delta: -quantity, outDelta: quantity })];
}

/** The issue of a tool or a serial, which opens a loan or a fitting with the issue's id. */
export const lend = {
  reads(state, change) {
    firstLent(state, change);
    readDateOfUndone(state, change);
    readSerial(state, change.serialId);
    findPerson(state, change);
    if (state.unrecordedReturnsOf(change.itemId).length) readExplanations(state, change.itemId);
  },

  check(context, item) {
    const { state, change } = context;
    if (change.undoes) checkUndo(context);
    if (!change.serialId) return requireRoomFor(item, -change.quantity);
    const serial = serialOfItem(state, item, change.serialId);
    if (serial.status !== "on_hand" && !backSince(context, latestTimeOf(context)).isBack) throw unavailable(serial);
  },

  effect: (context, item) => withFormerDate(context, rowsOfIssue(context, item)),
};
