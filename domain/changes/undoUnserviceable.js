/** The Undo of an unserviceable turn-in: the thing is where the record had it before. */
import { NIL } from "uuid";
import { newFitting, newLoan } from "../custody.js";
import { isLent } from "../items.js";
import { draftOf } from "./draft.js";
import { linkTo, reduced } from "./loans.js";
import { enroll, personWithId } from "./people.js";
import { post } from "./post.js";
import { moveSerial } from "./serials.js";
import { explainReturns, readExplanations } from "./turnedUp.js";
import { firstIssueOf } from "./undo.js";

/** The line that says who or what had it: the turn-in's own, or that of an issue which arrived after it. */
function lineOfCustody(state, turnIn) {
  const { itemId, serialId, version, occurredAt, loanId, fitted } = turnIn;
  if (!serialId || loanId || fitted || !version) return turnIn;
  const late = state.movementsPostedSince({ itemId, version, occurredAt });
  return late.find((line) => line.serialId === serialId && line.type === "issue") ?? turnIn;
}

/** The loan or the fitting that a line ended, as it began. A device may have forgotten the loan. */
function heldBefore({ state, change }, line, quantity) {
  const { itemId, serialId, loanId, personId, fitted, equipment } = line;
  const [loan, issue] = [state.loan(loanId), firstIssueOf(state, line)];
  const since = loan?.since ?? issue?.occurredAt ?? line.occurredAt;
  const shared = { id: change.clientId, jobRef: (loan ?? issue ?? line).jobRef, equipment, since };
  if (fitted) return newFitting(shared);
  const person = personWithId(state, personId);
  return person && newLoan({ ...shared, itemId, serialId, person, quantity, dueAt: loan?.dueAt });
}

export function readUndoOfUnserviceable(state, change, turnIn) {
  heldBefore({ state, change }, lineOfCustody(state, turnIn));
  if (state.unrecordedReturn(turnIn.id)) readExplanations(state, turnIn.itemId);
}

/** Whoever gets a loan back is on the roster again. */
const rowsOfHolder = (state, held) => (held?.personId ? enroll(state, { personId: held.personId }).rows : []);

/** Only its turn-in put this serial on record, so the unit never had it. Its row stays for the log, under no item. */
function unlist(context, item, serial, line) {
  const fields = { ...line, type: "write_off", serialStatus: null };
  return moveSerial(context, item, { ...serial, itemId: NIL }, "turned_in", fields);
}

function undoSerial(context, item, turnIn, line) {
  const { state } = context;
  const serial = { ...state.serial(turnIn.serialId), returnedAt: null };
  const move = (status, fields) => moveSerial(context, item, serial, status, { ...line, ...fields });
  const source = lineOfCustody(state, turnIn);
  if (source.loanId || source.fitted) {
    const loan = heldBefore(context, source, 1);
    return [...rowsOfHolder(state, loan), ...move("issued", { type: "restock", loan })];
  }
  if (serial.id === turnIn.id && !serial.kitState)
    return unlist(context, item, serial, { ...line, basis: turnIn.basis });
  if (turnIn.basis) return move("turned_in", { type: "write_off", basis: turnIn.basis });
  return turnIn.delta ? move("on_hand", { type: "restock" }) : move("lost", { type: "lost" });
}

/** What came back with no loan to close never came back. The rest is on loan again. */
function undoTools(context, item, turnIn, line) {
  const draft = draftOf(context);
  const { state } = draft;
  const back = state.unrecordedReturn(turnIn.id);
  const outDelta = explainReturns(draft, back && !back.deletedAt ? [back] : [], turnIn.quantity);
  const loan = outDelta ? heldBefore(context, turnIn, outDelta) : undefined;
  if (loan) draft.add([...rowsOfHolder(state, loan), ["loan", loan]]);
  draft.add(post(draft, state.item(item.id), { ...line, type: "restock", outDelta, ...linkTo(loan) }));
  return draft.rows;
}

export function undoUnserviceable(context, item, incident, turnIn) {
  const { id: undoes, quantity, toFrom, jobRef, equipment } = turnIn;
  const line = { undoes, toFrom, jobRef, equipment };
  if (turnIn.serialId) return undoSerial(context, item, turnIn, line);
  const counted = { ...line, quantity, delta: 0, missingDelta: -quantity };
  return [
    ["incident", reduced(context, incident, quantity)],
    ...(isLent(item)
      ? undoTools(context, item, turnIn, counted)
      : post(context, item, { ...counted, type: "write_off" })),
  ];
}
