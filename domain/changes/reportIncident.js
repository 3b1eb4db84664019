import * as v from "valibot";
import { CAUSES, newIncident } from "../custody.js";
import { found, invalidField } from "../errors.js";
import { isLent, isSerialized } from "../items.js";
import { idSchema } from "../text.js";
import { readLentInTime, requireLentInTime } from "./lentInTime.js";
import { alreadyClosed, linkTo, loanNamed, moreThanIsOut, reduced, requireStanding } from "./loans.js";
import { againstHolderThen, readPassesSince } from "./passes.js";
import { post, requireRoomFor } from "./post.js";
import { moveSerial, readSerial, serialOfItem, unavailable } from "./serials.js";
import {
  actionableItem,
  changeSchema,
  itemOrSerial,
  noteSchema,
  readItem,
  requireNote,
  timeOf,
  toolCountSchema,
} from "./shared.js";

const STATUS_OF_CAUSE = { lost: "lost", broken: "unserviceable" };

/** What is reported: that of a loan, or else a quantity or a serial that should be on the shelf. */
function targetOf(state, change) {
  const loan = loanNamed(state, change.loanId);
  const { itemId, serialId } = loan ?? change;
  return { loan, itemId, serialId, quantity: change.quantity ?? loan?.quantity ?? 1 };
}

function checkShelf(state, item, { serialId, quantity }) {
  if (!isLent(item))
    throw invalidField("itemId", "Only tools and serialized items can be reported. Count this item instead.");
  if (!isSerialized(item) && !serialId) return requireRoomFor(item, -quantity);
  const serial = serialOfItem(state, item, serialId);
  if (quantity !== 1) throw invalidField("quantity", "A serial moves one at a time.");
  if (serial.status !== "on_hand") throw unavailable(serial);
}

/** The rows of the report that a context's change makes. `fields` go to its line of the ledger. */
export function report(context, fields) {
  const { state, actor, change } = context;
  const { clientId: id, cause, note } = change;
  const { loan, itemId, serialId, quantity } = targetOf(state, change);
  const item = found(state.item(itemId));
  const line = { type: cause, toFrom: loan?.holder ?? "", jobRef: loan?.jobRef ?? null, ...fields };
  if (serialId) return moveSerial(context, item, found(state.serial(serialId)), STATUS_OF_CAUSE[cause], line);
  const since = timeOf(context);
  const source = change.loanId ? { delta: 0, outDelta: -quantity } : { delta: -quantity };
  return [
    ...(loan ? [["loan", reduced(context, loan, quantity)]] : []),
    ["incident", newIncident({ id, itemId, loan, cause, quantity, note, since, userName: actor.displayName })],
    ...post(context, item, { ...line, ...linkTo(loan), ...source, quantity, missingDelta: quantity }),
  ];
}

export const reportIncident = {
  name: "incident.report",
  route: "POST /incidents",
  status: 201,
  answer: ({ clientId }) => ["incident", clientId],
  schema: changeSchema({
    loanId: v.nullish(idSchema),
    itemId: v.nullish(idSchema),
    serialId: v.nullish(idSchema),
    cause: v.picklist(CAUSES, "Choose lost or broken."),
    quantity: v.nullish(toolCountSchema),
    note: noteSchema,
  }),
  right: () => "turnIn",
  subjects: (state, change) => itemOrSerial(state, targetOf(state, change)),

  checkFields({ loanId, itemId, note }) {
    if (!loanId && !itemId) throw invalidField("loanId", "Name the loan, or the item if it was on the shelf.");
    requireNote(note);
  },

  reads(state, change) {
    const { loan, itemId, serialId } = targetOf(state, change);
    readPassesSince(state, loan, change);
    readLentInTime(state, change, loan?.itemId);
    readItem(state, itemId);
    readSerial(state, serialId);
  },

  check(context, right) {
    const { state, change } = context;
    requireStanding(state, change.loanId);
    const target = targetOf(state, change);
    const { loan, quantity } = target;
    const item = actionableItem(context, target.itemId, right);
    if (!change.loanId) return checkShelf(state, item, target);
    if (!loan || loan.deletedAt) throw alreadyClosed();
    requireLentInTime(context, loan, loan);
    if (quantity > loan.quantity) throw moreThanIsOut(loan.quantity, loan.holder);
  },

  effect: (context) => againstHolderThen(context, targetOf(context.state, context.change).loan, report(context)),
};
