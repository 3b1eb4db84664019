import { newIncident } from "../custody.js";
import { Refusal } from "../errors.js";
import { addQuantities } from "../quantity.js";
import { timeOf } from "./shared.js";

/** The id that stands for an earlier change: its own, or its replacement's if it was refused and corrected. */
export function standingId(state, clientId) {
  const review = state.review(clientId);
  return review?.state === "replaced" ? review.settledBy : clientId;
}

/** What follows from a refused change falls with it. */
export function requireStanding(state, clientId) {
  const review = state.review(clientId);
  if (review?.state === "open") {
    throw new Refusal("issue_refused", { message: "This follows a change that was refused. Settle that one first." });
  }
  if (review?.state === "dismissed") {
    throw new Refusal("issue_refused", { message: "This follows a change that was refused and dismissed." });
  }
}

export const loanNamed = (state, id) => state.loan(standingId(state, id));

export function notSignedOut(message, field) {
  return new Refusal("not_signed_out", { message, details: field && { [field]: message } });
}

export const alreadyClosed = (field) => notSignedOut("That loan has already been closed.", field);

export const moreThanIsOut = (quantity, holder) => notSignedOut(`Only ${quantity} is out to ${holder}.`, "quantity");

/** A loan or an incident with less left on it. At zero it is closed. */
export function reduced(context, row, by) {
  const quantity = Math.max(0, addQuantities(row.quantity, -by));
  if (quantity) return { ...row, quantity };
  return { ...row, quantity, deletedAt: context.now, ...("closedAt" in row && { closedAt: timeOf(context) }) };
}

/** A report of lost tools with more on it. A device may have forgotten a closed one, and shows a bare one until it syncs. */
export function reopened({ state }, item, { incidentId: id, since }, more) {
  const incident = state.incident(id) ?? newIncident({ id, itemId: item.id, cause: "lost", quantity: 0, since });
  return { ...incident, quantity: incident.quantity + more, deletedAt: null };
}

/** Takes a quantity from some rows in their order. Gives those rows as they then are, and what they did not cover. */
export function takeFrom(context, record, rows, quantity) {
  const effect = [];
  let rest = quantity;
  for (const row of rows) {
    if (!rest) break;
    const taken = Math.min(rest, row.quantity);
    effect.push([record, reduced(context, row, taken)]);
    rest -= taken;
  }
  return { effect, rest };
}

/** How the ledger names the loan or the fitting that a line begins or ends. */
export function linkTo(held) {
  if (!held) return undefined;
  const { id, personId, equipment, isFitted } = held;
  return isFitted
    ? { fitted: true, issueId: id, equipment }
    : { loanId: id, personId, ...(equipment && { equipment }) };
}
