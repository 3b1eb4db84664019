import { newLoan, oldestFirst } from "../custody.js";
import { draftOf } from "./draft.js";
import { aside } from "./ledgerLine.js";
import { linkTo, reduced, standingId } from "./loans.js";
import { enroll, findPerson, personWithId } from "./people.js";
import { post, requireRoomFor } from "./post.js";
import { moveSerial, readSerial, serialOfItem, unavailable } from "./serials.js";
import { timeOf } from "./shared.js";
import { explainReturns, readExplanations } from "./turnedUp.js";
import { checkUndo, readUndone } from "./undo.js";

/** The unrecorded returns that this issue explains: it happened first, but waited on an offline phone. */
function returnsExplained(context, person) {
  const { state, change, now } = context;
  const returns = state.unrecordedReturnsOf(change.itemId);
  const [time, undone] = [timeOf(context), standingId(state, change.undoes)];
  const ofUndone = returns.filter(({ id }) => id === undone);
  if (ofUndone.length) return ofUndone;
  // A return in the future was dated by a server clock that has since been set back.
  const isLater = ({ since, lentBy }) => time < (lentBy ?? since) && since <= now;
  const isOfIt = ({ serialId, personId }) =>
    serialId ? serialId === change.serialId : personWithId(state, personId)?.id === person?.id;
  return returns.filter((unrecorded) => isLater(unrecorded) && isOfIt(unrecorded)).sort(oldestFirst);
}

/** Whether a serial has come back since this issue, though that return closed another loan. */
function hasComeBack(context) {
  const returnedAt = context.state.serial(context.change.serialId)?.returnedAt;
  return timeOf(context) < returnedAt && returnedAt <= context.now;
}

/** When the loan began that an undone turn-in had closed. A device may have forgotten the loan, and still have its issue. */
function firstLentAt(state, change) {
  const loanId = readUndone(state, change).original?.loanId;
  return state.loan(loanId)?.since ?? state.transaction(loanId)?.occurredAt;
}

/** The rows of an issue of which some has already come back unrecorded. `loanOf(returned)` gives its loan. */
function lendReturned(context, returns, loanOf, line) {
  const { change } = context;
  const draft = draftOf(context);
  const { state } = draft;
  const serial = state.serial(change.serialId);
  const rest = explainReturns(draft, returns, line.quantity);
  const outDelta = serial ? 0 : rest;
  const loan = loanOf(line.quantity - outDelta);
  // A serial that came back unrecorded never left the record's shelf.
  const delta = serial ? 0 : -line.quantity;
  draft.add([["loan", loan], ...post(draft, state.item(change.itemId), { ...line, serial, delta, outDelta })]);
  const undoesFind = serial?.status === "on_hand" && returns[0]?.id === line.undoes && returns[0].finds?.length > 0;
  if (undoesFind) {
    const noted = aside(draft, { occurredAt: timeOf(context), note: "Still lost: its return was undone" });
    draft.add(moveSerial(noted, state.item(change.itemId), { ...serial, returnedAt: null }, "lost", { type: "lost" }));
  }
  return draft.rows;
}

/** The issue of a tool or a serial, which opens a loan with the id. */
export const lend = {
  reads(state, change) {
    firstLentAt(state, change);
    readSerial(state, change.serialId);
    findPerson(state, change);
    if (state.unrecordedReturnsOf(change.itemId).length) readExplanations(state, change.itemId);
  },

  check(context, item) {
    const { state, change } = context;
    if (change.undoes) checkUndo(context);
    if (!change.serialId) return requireRoomFor(item, -change.quantity);
    const serial = serialOfItem(state, item, change.serialId);
    if (serial.status !== "on_hand" && !returnsExplained(context).length && !hasComeBack(context))
      throw unavailable(serial);
  },

  effect(context, item) {
    const { state, change } = context;
    const { clientId: id, serialId, jobRef, dueAt } = change;
    const quantity = change.quantity ?? 1;
    const { person, rows } = enroll(state, change);
    const before = state.serial(serialId);
    const undoesReturn = !!change.undoes && before?.returnedAt === timeOf(context);
    const serial = undoesReturn ? { ...before, returnedAt: null } : before;
    if (undoesReturn) rows.push(["serial", serial]);
    const since = firstLentAt(state, change) ?? timeOf(context);
    const loan = newLoan({ id, itemId: item.id, serialId, person, jobRef, dueAt, quantity, since });
    const line = { type: "issue", quantity, ...linkTo(loan), undoes: standingId(state, change.undoes) ?? null };
    const returns = returnsExplained(context, person);
    if (returns.length || hasComeBack(context))
      return [...rows, ...lendReturned(context, returns, (by) => reduced(context, loan, by), line)];
    if (serialId) return [...rows, ...moveSerial(context, item, serial, "issued", { ...line, loan })];
    return [...rows, ["loan", loan], ...post(context, item, { ...line, delta: -quantity, outDelta: quantity })];
  },
};
