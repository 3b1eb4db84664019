/**
 * The second rule of the shelf: only a person can say that the unit owns one more tool. Until then, a tool that turns
 * up is one that was lost or out.
 */
import { oldestFirst } from "../custody.js";
import { draftOf } from "./draft.js";
import { aside, ledgerLine } from "./ledgerLine.js";
import { reduced, reopened } from "./loans.js";
import { personWithId } from "./people.js";
import { withFlag } from "./recount.js";
import { moveSerial, readSerial } from "./serials.js";

/** Reads all that can explain a tool that turns up. */
export function readExplanations(state, itemId) {
  state.loansOn(itemId);
  for (const { personId } of state.incidentsOf(itemId)) personWithId(state, personId);
  for (const { personId, serialId, finds } of state.unrecordedReturnsOf(itemId)) {
    readSerial(state, serialId);
    personWithId(state, personId);
    for (const { incidentId } of finds ?? []) state.incident(incidentId);
  }
}

/** Which reports some tools close by turning up at a time, as `{incident, quantity}`. The same holder's come first. */
export function lostAmong(state, itemId, { quantity, time, personId, serialId = null }) {
  const isTheirs = (row) => !!personId && personWithId(state, row.personId)?.id === personWithId(state, personId)?.id;
  const lost = state
    .incidentsOf(itemId)
    .filter((row) => row.cause === "lost" && row.since <= time && row.serialId === serialId)
    .sort((a, b) => isTheirs(b) - isTheirs(a) || oldestFirst(a, b));
  let rest = quantity;
  return lost.flatMap((incident) => {
    const taken = Math.min(rest, incident.quantity);
    rest -= taken;
    return taken > 0 ? [{ incident, quantity: taken }] : [];
  });
}

const sumOf = (rows, field) => rows.reduce((sum, row) => sum + (row[field] ?? 0), 0);

/**
 * What a count's surplus of a tool is. `since` is the item's movements after the count. It gives the reports that it
 * `finds`, how many are `added`, and how many are `left` for a lead because a loan or a broken tool could explain them.
 */
function ofSurplus(state, item, { difference, countedAt }, { since, isExtra }) {
  const restocks = since.filter((line) => line.type === "restock" && !line.basis && !line.explainedBy && !line.undoes);
  const missingThen = item.quantityMissing - sumOf(since, "missingDelta");
  const restocked = Math.max(0, Math.min(difference, missingThen, sumOf(restocks, "delta")));
  const finds = lostAmong(state, item.id, { quantity: difference - restocked, time: countedAt });
  const rest = difference - restocked - sumOf(finds, "quantity");
  // What came back unrecorded was out too, though neither its line nor a late issue's says so.
  const unrecorded = since.filter(({ type, outDelta }) => (type === "turn_in" || type === "issue") && !outDelta);
  const outThen = item.quantityOut - sumOf(since, "outDelta") + Math.max(0, sumOf(unrecorded, "delta"));
  const awayThen = missingThen + outThen;
  const mayBeAnother = awayThen > difference - rest;
  const left = mayBeAnother && !isExtra ? rest : 0;
  // What was restocked may have gone missing or turned up after the count, and the count have seen another.
  return {
    finds,
    added: rest - left,
    left,
    isExtra: awayThen > difference - restocked - rest,
    isUnsure: restocked > 0 && (mayBeAnother || since.some(({ missingDelta }) => missingDelta > 0)),
  };
}

/** The fields of the ledger's line about a report. */
export const aboutReport = ({ loanId, personId, holder, jobRef }) => ({
  loanId,
  personId,
  toFrom: holder ?? "",
  jobRef,
});

/** Whether a changed clock has left a loan open that a return may be of. A lead then says which it is. */
function mayEndLoan(state, { itemId, serialId, personId, since }) {
  const isTheirs = (loan) => loan.personId === personWithId(state, personId)?.id;
  return !serialId && state.loansOn(itemId).some((loan) => loan.since <= since && isTheirs(loan));
}

/** The rows that take each of an item's unrecorded returns as a tool that was lost before it, where there is one. */
function findAmongReturns(context, itemId) {
  const draft = draftOf(context);
  const { state } = draft;
  for (const { id, since, ...turnedIn } of state.unrecordedReturnsOf(itemId).sort(oldestFirst)) {
    if (mayEndLoan(state, { ...turnedIn, since })) continue;
    const noted = aside(draft, { occurredAt: since, note: "Found: it came back with no loan to close" });
    for (const { incident, quantity } of lostAmong(state, itemId, { ...turnedIn, time: since })) {
      const [before, back] = [state.item(itemId), state.unrecordedReturn(id)];
      const item = { ...before, quantityUnrecorded: before.quantityUnrecorded - quantity };
      const finds = [...(back.finds ?? []), { incidentId: incident.id, quantity }];
      const line = { type: "restock", basis: "found", ...aboutReport(incident) };
      draft.add([["unrecordedReturn", { ...back, quantity: back.quantity - quantity, finds }]]);
      // A serial's return moved nothing, where any other's has put its tools on hand already.
      if (back.serialId) draft.add(moveSerial(noted, item, state.serial(back.serialId), "on_hand", line));
      else {
        const counted = { ...line, quantity, delta: 0, missingDelta: -quantity };
        draft.add([["incident", reduced(context, incident, quantity)], ...ledgerLine(noted, item, counted)]);
      }
    }
  }
  return draft.rows;
}

/** The rows that find a serial whose loss was told only after a later turn-in of it. */
function findReturned(context, serial) {
  const incident = serial.status === "lost" && context.state.incident(serial.incidentId);
  if (!(incident?.since < serial.returnedAt && serial.returnedAt <= context.now)) return [];
  const noted = aside(context, { occurredAt: serial.returnedAt, note: "Found: it was turned in afterwards" });
  const line = { type: "restock", basis: "found", ...aboutReport(incident) };
  return moveSerial(noted, context.state.item(serial.itemId), serial, "on_hand", line);
}

/** How many of an unrecorded return a loan could still explain, whatever they have been taken for meanwhile. */
export const toExplain = ({ quantity, extra, finds }) => quantity + (extra ?? 0) + sumOf(finds ?? [], "quantity");

/**
 * Adds to a draft the rows that say that up to `quantity` of some unrecorded returns came off a loan. A report that one
 * of them had closed is open again. Gives how many they did not cover.
 */
export function explainReturns(draft, returns, quantity) {
  let rest = quantity;
  function take(from) {
    const taken = Math.min(rest, from ?? 0);
    rest -= taken;
    return taken;
  }
  for (const back of returns) {
    if (!rest) break;
    const [unexplained, extra] = [take(back.quantity), take(back.extra)];
    const item = draft.state.item(back.itemId);
    draft.add([
      ["item", withFlag({ ...item, quantityUnrecorded: Math.max(0, item.quantityUnrecorded - unexplained) })],
    ]);
    const finds = (back.finds ?? []).flatMap((find) => {
      const taken = take(find.quantity);
      if (taken && !back.serialId) loseAgain(draft, back, find.incidentId, taken);
      return taken < find.quantity ? [{ ...find, quantity: find.quantity - taken }] : [];
    });
    const after = { ...back, quantity: back.quantity - unexplained, extra: (back.extra ?? 0) - extra, finds };
    draft.add([["unrecordedReturn", toExplain(after) ? after : { ...after, deletedAt: draft.now }]]);
  }
  return rest;
}

function loseAgain(draft, { itemId, since }, incidentId, quantity) {
  const item = draft.state.item(itemId);
  const incident = reopened(draft, item, { incidentId, since }, quantity);
  const line = { type: "lost", quantity, delta: 0, missingDelta: quantity, explainedBy: draft.change.clientId };
  const noted = aside(draft, { occurredAt: since, note: "Still lost: what came back was not this one" });
  draft.add([["incident", incident], ...ledgerLine(noted, item, { ...line, ...aboutReport(incident) })]);
}

export const turnedUp = { ofSurplus, findAmongReturns, findReturned };
