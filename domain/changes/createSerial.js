import * as v from "valibot";
import { custodyOf } from "../custody.js";
import { found, invalidField, Refusal } from "../errors.js";
import { isSerialized, serialFields } from "../items.js";
import { idSchema } from "../text.js";
import { checkOrderOfReceipt, settleOrder } from "./orders.js";
import { moveSerial, refuseDerivedStatus, requireUnusedNumber } from "./serials.js";
import { actionableItem, changeSchema, given, idOfNewRow, itemOrSerial, readItem } from "./shared.js";

const BLANK = {
  status: "on_hand",
  condition: "",
  notes: "",
  dueOn: null,
  dueFor: null,
  ...custodyOf(null),
  incidentId: null,
  missedAt: null,
  returnedAt: null,
  short: null,
  kitState: null,
};

export const newSerial = ({ now }, fields) => ({ ...BLANK, ...fields, updatedAt: now });

export const createSerial = {
  name: "serial.create",
  route: "POST /items/:itemId/serials",
  status: 201,
  movesNoStock: true,
  mayLackAnId: true,
  answer: (change) => ["serial", idOfNewRow(change)],
  schema: changeSchema({ id: v.nullish(idSchema), itemId: idSchema, ...serialFields, orderId: v.nullish(idSchema) }),
  checkFields: refuseDerivedStatus,
  right: () => "editSerials",
  isDelivery: () => true,
  subjects: itemOrSerial,

  reads(state, change) {
    readItem(state, change.itemId);
    state.serial(idOfNewRow(change));
    state.serialsNumbered(change);
    state.order(change.orderId);
  },

  check(context, right) {
    const { state, change } = context;
    const item = actionableItem(context, change.itemId, right);
    if (!isSerialized(item)) throw invalidField("itemId", "Only a serialized item has serials.");
    if (state.serial(idOfNewRow(change))) throw new Refusal("id_taken");
    requireUnusedNumber(state, change);
    checkOrderOfReceipt(context);
  },

  effect(context) {
    const { state, change, now } = context;
    const item = found(state.item(change.itemId));
    const serial = newSerial(context, { id: idOfNewRow(change), itemId: item.id, ...given(serialFields, change) });
    if (serial.status !== "turned_in") {
      const receipt = moveSerial(context, item, { ...serial, status: null }, serial.status, { type: "receive" });
      return [...receipt, ...settleOrder(context, change.orderId, 1)];
    }
    return [
      ["serial", serial],
      ["item", { ...item, hasHistory: true, updatedAt: now }],
    ];
  },
};
