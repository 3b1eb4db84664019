/** A roster entry that `isShop` is an outside shop. What is lent to one needs no job, and comes back with a new date. */
import { invalidField } from "../errors.js";
import { recordEdit } from "./history.js";
import { loanNamed, standingId } from "./loans.js";
import { findPerson, personWithId } from "./people.js";
import { readSerial } from "./serials.js";

export const isWithShop = (state, loan) => !!personWithId(state, loan?.personId)?.isShop;

/** Whether an issue or a turn-in of a tool may leave out the job: it is a shop's, or it ends a loan that has none. */
export function needsNoJob(state, change) {
  const { type, serialId, undoes, fitted } = change;
  const loan = type === "turn_in" && (loanNamed(state, undoes) ?? state.loan(readSerial(state, serialId)?.issueId));
  return (!fitted && !!findPerson(state, change)?.isShop) || (!!loan && !loan.jobRef);
}

/** A date is a lead's to change, but for the one on the shop's new sticker. */
export function checkNextDate({ state, change }, loan) {
  if (!change.nextDueOn || isWithShop(state, loan)) return;
  throw invalidField("nextDueOn", "Only what comes back from an outside shop takes a next due date.");
}

/** Some rows, and then those that edit the serial, or else the item, as the rows leave it. */
function withEdits(context, rows, editsOf) {
  const { itemId, serialId } = context.change;
  const record = serialId ? "serial" : "item";
  const before = rows.filter(([name, { id }]) => name === record && id === (serialId ?? itemId)).at(-1)?.[1];
  const edits = before && editsOf(before);
  if (!edits) return rows;
  const after = { ...before, ...edits };
  return [...rows, [record, after], ...recordEdit(context, { itemId, serial: serialId && after, before, edits })];
}

/** The rows of a turn-in, with its next due date if it gives one. */
export function withNextDate(context, rows) {
  const { nextDueOn: dueOn } = context.change;
  return dueOn ? withEdits(context, rows, ({ dueFor }) => ({ dueOn, dueFor: dueFor ?? "calibration" })) : rows;
}

/** What the turn-in that a change undoes did to the date. */
export const readDateOfUndone = (state, { undoes }) => state.edit(standingId(state, undoes))?.fields;

/** The rows of an Undo, with the date that its turn-in replaced, unless someone has set another since. */
export function withFormerDate(context, rows) {
  const fields = readDateOfUndone(context.state, context.change);
  if (!fields?.dueOn) return rows;
  const former = Object.fromEntries(Object.entries(fields).map(([field, { from }]) => [field, from]));
  return withEdits(context, rows, ({ dueOn }) => dueOn === fields.dueOn.to && former);
}
