import * as v from "valibot";
import { found, Refusal } from "../errors.js";
import { hasSignedOut, isSerialized } from "../items.js";
import { sortedByKey } from "../order.js";
import { quantitySchema } from "../quantity.js";
import { idSchema } from "../text.js";
import { recordEdit } from "./history.js";
import { writeOffShortages } from "./kits/settleShortage.js";
import { inTurn, post } from "./post.js";
import { moveSerial } from "./serials.js";
import { settle } from "./settleIncident.js";
import { actionableItem, changeSchema, itemOrSerial, readItem } from "./shared.js";

const NOTE = "The item was deleted";

// A line's id comes from its place in the effect, so the device and the server must take rows in one order.
const inOrder = (rows) => sortedByKey(rows, ({ id }) => id);

/** The steps that write off what is lost or broken, and adjust what is on hand to zero. */
function emptying(context, item) {
  const { state } = context;
  const writeOff = (incident) => (current) => settle(context, current, incident, { result: "written_off" });
  const remove = (serial) => (current) => moveSerial(context, current, serial, "turned_in", { type: "adjust" });
  const zero = (current) => post(context, current, { type: "adjust", quantity: -item.quantity, delta: -item.quantity });
  const onHand = inOrder(state.serialsOf(item.id)).filter(({ status }) => status === "on_hand");
  const stock = isSerialized(item) ? onHand.map(remove) : item.quantity ? [zero] : [];
  return [...inOrder(state.incidentsOf(item.id)).map(writeOff), ...stock];
}

export const deleteItem = {
  name: "item.delete",
  route: "DELETE /items/:itemId",
  status: 204,
  movesNoStock: true,
  mayLackAnId: true,
  schema: changeSchema({ itemId: idSchema, expected: v.nullish(quantitySchema) }),
  right: () => "manageItems",
  reads: (state, { itemId }) => [
    readItem(state, itemId),
    state.serialsOf(itemId),
    state.incidentsOf(itemId),
    state.reportsOn(itemId),
  ],
  subjects: itemOrSerial,
  serialsAltered: (state, { itemId }) => state.serialsOf(itemId),

  check(context, right) {
    const { itemId, expected } = context.change;
    const item = actionableItem(context, itemId, right);
    const { quantity, unitOfIssue } = item;
    if (hasSignedOut(item)) throw new Refusal("item_in_use");
    if (context.state.serialsOf(itemId).some(({ isFitted }) => isFitted)) {
      const message = "Some of this item is still fitted. Turn it in, or mark it as having left the unit.";
      throw new Refusal("item_in_use", { message });
    }
    if (quantity > (expected ?? quantity)) {
      throw new Refusal("stock_moved", { message: `More has come in since: ${quantity} ${unitOfIssue} are on hand.` });
    }
  },

  effect(context) {
    const { state, change, now } = context;
    const before = found(state.item(change.itemId));
    const noted = { ...context, change: { ...change, note: NOTE } };
    const remove = (item) => [["item", { ...item, updatedAt: now, deletedAt: now }]];
    return [
      ...inTurn(before, [...emptying(noted, before), remove]),
      ...writeOffShortages(context, before.id),
      ...recordEdit(context, { itemId: before.id, before, edits: { deletedAt: now } }),
    ];
  },
};
