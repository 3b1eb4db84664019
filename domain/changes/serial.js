import * as v from "valibot";
import { found, invalidField, Refusal } from "../errors.js";
import { isSerialized, serialFields } from "../items.js";
import { idSchema } from "../text.js";
import { idOfNewRow } from "./item.js";
import { actionableItem, changeSchema, given, noteSchema, partial, post, requireNote } from "./shared.js";
import { NOT_LENT } from "./transaction.js";

function refuseIssuedStatus({ status }) {
  if (status === "issued") throw invalidField("status", "Only an issue makes a serial issued.");
}

function requireUnusedNumber(state, { id, itemId, serialNumber }) {
  const holderOfNumber = state.serialNumbered(itemId, serialNumber);
  if (!holderOfNumber || holderOfNumber.id === id) return;
  const message = `This item already has serial ${holderOfNumber.serialNumber}.`;
  throw new Refusal("duplicate_serial", { message, details: { serialNumber: message } });
}

const countOnHand = ({ status }) => (status === "on_hand" ? 1 : 0);

export const createSerial = {
  schema: changeSchema({ id: v.nullish(idSchema), itemId: idSchema, ...serialFields }),
  checkFields: refuseIssuedStatus,

  check(context) {
    const { state, change } = context;
    const item = actionableItem(context, change.itemId, "editSerials");
    if (!isSerialized(item)) throw invalidField("itemId", "Only a serialized item has serials.");
    if (state.serial(idOfNewRow(change))) throw new Refusal("id_taken");
    requireUnusedNumber(state, change);
  },

  effect(context) {
    const { state, change, now } = context;
    const item = found(state.item(change.itemId));
    const blank = { status: "on_hand", condition: "", notes: "", ...NOT_LENT };
    const serial = {
      id: idOfNewRow(change),
      itemId: item.id,
      ...blank,
      ...given(serialFields, change),
      updatedAt: now,
    };
    if (!countOnHand(serial)) return { serial, item: { ...item, hasHistory: true, updatedAt: now } };
    return { serial, ...post(context, item, { type: "receive", quantity: 1, delta: 1, serial }) };
  },
};

export const updateSerial = {
  schema: changeSchema({
    serialId: idSchema,
    ...partial(serialFields),
    note: noteSchema,
    expectedStatus: serialFields.status,
  }),

  check(context) {
    const { state, change } = context;
    const serial = found(state.serial(change.serialId));
    actionableItem(context, serial.itemId, "editSerials");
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
    if (edited.status === before.status) return { serial: edited };
    const serial = { ...edited, ...NOT_LENT };
    const item = found(state.item(serial.itemId));
    const serialsOut = item.serialsOut - (before.status === "issued" ? 1 : 0);
    const delta = countOnHand(serial) - countOnHand(before);
    return { serial, ...post(context, { ...item, serialsOut }, { type: "adjust", quantity: delta, delta, serial }) };
  },
};
