import { newLoan, oldestFirst } from "../custody.js";
import { linkTo, reduced, standingId, takeFrom } from "./loans.js";
import { enroll, findPerson, personWithId } from "./people.js";
import { post, requireRoomFor } from "./post.js";
import { moveSerial, readSerial, serialOfItem, unavailable } from "./serials.js";
import { timeOf } from "./shared.js";
import { checkUndo, readUndone } from "./undo.js";

/** The unrecorded returns that this issue explains: it happened first, but waited on an offline phone. */
function returnsExplained(context, person) {
  const { state, change, now } = context;
  const [time, undone] = [timeOf(context), standingId(state, change.undoes)];
  // A return in the future was dated by a server clock that has since been set back.
  const isLater = ({ since }) => time < since && since <= now;
  const isOfIt = ({ serialId, personId }) =>
    serialId ? serialId === change.serialId : personWithId(state, personId)?.id === person?.id;
  return state
    .unrecordedReturnsOf(change.itemId)
    .filter((unrecorded) => unrecorded.id === undone || (isLater(unrecorded) && isOfIt(unrecorded)))
    .sort(oldestFirst);
}

/** The issue of a tool or a serial, which opens a loan with the id. */
export const lend = {
  reads(state, change) {
    readUndone(state, change);
    readSerial(state, change.serialId);
    findPerson(state, change);
    for (const unrecorded of state.unrecordedReturnsOf(change.itemId)) personWithId(state, unrecorded.personId);
  },

  check(context, item) {
    const { state, change } = context;
    if (change.undoes) checkUndo(context);
    if (!change.serialId) return requireRoomFor(item, -change.quantity);
    const serial = serialOfItem(state, item, change.serialId);
    if (serial.status !== "on_hand" && !returnsExplained(context).length) throw unavailable(serial);
  },

  effect(context, item) {
    const { state, change } = context;
    const { clientId: id, serialId, jobRef, dueAt } = change;
    const quantity = change.quantity ?? 1;
    const { person, rows } = enroll(state, change);
    const { effect, rest } = takeFrom(context, "unrecordedReturn", returnsExplained(context, person), quantity);
    const lent = newLoan({ id, itemId: item.id, serialId, person, jobRef, dueAt, quantity, since: timeOf(context) });
    const loan = reduced(context, lent, quantity - rest);
    const line = { type: "issue", ...linkTo(loan), undoes: standingId(state, change.undoes) ?? null };
    const serial = state.serial(serialId);
    if (serial && rest) return [...rows, ...moveSerial(context, item, serial, "issued", { ...line, loan })];
    // A serial that came back unrecorded never left the record's shelf.
    const delta = serial ? 0 : -quantity;
    const explained = { ...item, quantityUnrecorded: Math.max(0, item.quantityUnrecorded - (quantity - rest)) };
    return [
      ...rows,
      ...effect,
      ["loan", loan],
      ...post(context, explained, { ...line, serial, quantity, delta, outDelta: rest }),
    ];
  },
};
