import { found, Refusal } from "../errors.js";
import { serialFields } from "../items.js";
import { idSchema } from "../text.js";
import { post } from "./post.js";
import { countOnHand, NOT_LENT, refuseIssuedStatus, requireUnusedNumber } from "./serials.js";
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

export const updateSerial = {
  name: "serial.update",
  route: "PATCH /serials/:serialId",
  status: 200,
  answer: ({ serialId }) => ["serial", serialId],
  schema: changeSchema({
    serialId: idSchema,
    ...partial(serialFields),
    note: noteSchema,
    expectedStatus: serialFields.status,
  }),
  right: () => "editSerials",
  subjects: itemOrSerial,

  reads(state, { serialId, serialNumber }) {
    const serial = state.serial(serialId);
    readItem(state, serial?.itemId);
    state.serialsNumbered(serial && serialNumber && { ...serial, serialNumber });
  },

  check(context, right) {
    const { state, change } = context;
    const serial = found(state.serial(change.serialId));
    actionableItem(context, serial.itemId, right);
    if (change.serialNumber) requireUnusedNumber(state, { ...serial, serialNumber: change.serialNumber });
    if ((change.status ?? serial.status) === serial.status) return;
    refuseIssuedStatus(change);
    requireNote(change.note);
    if ((change.expectedStatus ?? serial.status) !== serial.status) {
      throw new Refusal("stock_moved", { message: `Serial ${serial.serialNumber} has changed status since.` });
    }
  },

  effect(context) {
    const { state, change, now } = context;
    const before = found(state.serial(change.serialId));
    const edited = { ...before, ...given(serialFields, change), updatedAt: now };
    if (edited.status === before.status) return [["serial", edited]];
    const serial = { ...edited, ...NOT_LENT };
    const item = found(state.item(serial.itemId));
    const serialsOut = item.serialsOut - (before.status === "issued" ? 1 : 0);
    const delta = countOnHand(serial) - countOnHand(before);
    const adjustment = { type: "adjust", quantity: delta, delta, serial };
    return [["serial", serial], ...post(context, { ...item, serialsOut }, adjustment)];
  },
};
