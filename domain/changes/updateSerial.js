import { found, Refusal } from "../errors.js";
import { serialFields } from "../items.js";
import { idSchema } from "../text.js";
import { recordEdit } from "./history.js";
import { moveSerial, readSerial, refuseDerivedStatus, requireUnusedNumber } from "./serials.js";
import {
  actionableItem,
  changeSchema,
  given,
  itemOrSerial,
  noteSchema,
  partial,
  readItem,
  requireNote,
} from "./shared.js";

/** A serial that had left the unit, or was fitted, comes back with no turn-in only on a lead's word. */
function lineOf(before, status) {
  const isOwnedAgain = before.status === "turned_in" || (before.isFitted && status !== "turned_in");
  return { type: "adjust", basis: isOwnedAgain ? "extra" : null };
}

export const updateSerial = {
  name: "serial.update",
  route: "PATCH /serials/:serialId",
  status: 200,
  movesNoStock: true,
  mayLackAnId: true,
  overwritesFields: true,
  answer: ({ serialId }) => ["serial", serialId],
  schema: changeSchema({
    serialId: idSchema,
    ...partial(serialFields),
    note: noteSchema,
    expectedStatus: serialFields.status,
  }),
  right: () => "editSerials",
  subjects: itemOrSerial,
  serialsAltered: (state, { serialId }) => [state.serial(serialId)],

  reads(state, { serialId, serialNumber }) {
    const serial = readSerial(state, serialId);
    readItem(state, serial?.itemId);
    state.serialsNumbered(serial && serialNumber && { ...serial, serialNumber });
  },

  check(context, right) {
    const { state, change } = context;
    const serial = found(state.serial(change.serialId));
    actionableItem(context, serial.itemId, right);
    if (change.serialNumber) requireUnusedNumber(state, { ...serial, serialNumber: change.serialNumber });
    if ((change.status ?? serial.status) === serial.status) return;
    refuseDerivedStatus(change);
    requireNote(change.note);
    if ((change.expectedStatus ?? serial.status) !== serial.status) {
      throw new Refusal("stock_moved", { message: `Serial ${serial.serialNumber} has changed status since.` });
    }
  },

  effect(context) {
    const { state, change, now } = context;
    const before = found(state.serial(change.serialId));
    const { status = before.status, ...edits } = given(serialFields, change);
    const serial = { ...before, ...edits, updatedAt: now };
    const history = recordEdit(context, { itemId: serial.itemId, serial, before, edits });
    if (status === before.status) return [["serial", serial], ...history];
    return [
      ...moveSerial(context, found(state.item(serial.itemId)), serial, status, lineOf(before, status)),
      ...history,
    ];
  },
};
