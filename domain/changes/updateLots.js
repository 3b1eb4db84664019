import * as v from "valibot";
import { dueFields } from "../dueDates.js";
import { found, invalidField, Refusal } from "../errors.js";
import { listOf } from "../lists.js";
import { idOfLot, lotFacts, lotNumberSchema, lotRow, lotsOnHand, sumOfLots } from "../lots.js";
import { addQuantities, quantitySchema } from "../quantity.js";
import { idSchema } from "../text.js";
import { recordEdit } from "./history.js";
import { requireConsumable } from "./lotFields.js";
import { withCountState } from "./recount.js";
import { actionableItem, changeSchema, itemOrSerial, timeOf } from "./shared.js";

export const MAX_LOTS_PER_CHANGE = 1000;

const lotSchema = v.object({
  lot: lotNumberSchema,
  dueOn: dueFields.dueOn,
  quantity: v.nullish(quantitySchema),
  expected: v.nullish(quantitySchema),
});

/** Each lot that the change names, as it is and as it will be. */
function stepsOf({ state, change, now }, item) {
  const onHand = new Map(lotsOnHand(state, item).map((lot) => [lot.id, lot]));
  return change.lots.map(({ lot, dueOn, quantity, expected }) => {
    const before = onHand.get(idOfLot(item.id, lot)) ?? { lot, dueOn: null, quantity: 0 };
    const fields = { lot, dueOn: dueOn === undefined ? before.dueOn : dueOn, quantity: quantity ?? before.quantity };
    return { before, after: lotRow(item.id, fields, now), expected };
  });
}

const sumOf = (steps, side) => sumOfLots(steps.map((step) => step[side]));
const quantityInLots = (item, steps) =>
  addQuantities(item.quantityInLots ?? 0, addQuantities(sumOf(steps, "after"), -sumOf(steps, "before")));

/** Gives lots their dates, or says how much of what is on hand is in them. It moves no stock, and other lots stay. */
export const updateLots = {
  name: "lots.update",
  route: "PATCH /items/:itemId/lots",
  status: 200,
  movesNoStock: true,
  mayLackAnId: true,
  answer: ({ itemId }) => ["item", itemId],
  schema: changeSchema({
    itemId: idSchema,
    lots: listOf(lotSchema, MAX_LOTS_PER_CHANGE, "Give a list of lots.", "Give at most 1,000 lots."),
  }),
  right: () => "manageItems",
  subjects: itemOrSerial,
  reads: (state, { itemId }) => state.item(itemId),

  checkFields({ itemId, lots }) {
    const ids = new Set(lots.map(({ lot }) => idOfLot(itemId, lot)));
    if (!lots.length || ids.size < lots.length) throw invalidField("lots", "Give each lot once.");
  },

  check(context, right) {
    const item = actionableItem(context, context.change.itemId, right);
    requireConsumable(item, "lots");
    const steps = stepsOf(context, item);
    const stale = steps.find(({ before, expected }) => (expected ?? before.quantity) !== before.quantity)?.before;
    if (stale) {
      const message = `Lot ${stale.lot} has moved since: ${stale.quantity} ${item.unitOfIssue} are on hand.`;
      throw new Refusal("stock_moved", { message, details: { quantity: message } });
    }
    const total = quantityInLots(item, steps);
    if (total <= item.quantity) return;
    const message = `The lots would add up to ${total}, but only ${item.quantity} ${item.unitOfIssue} are on hand.`;
    throw new Refusal("insufficient_stock", { message, details: { quantity: message } });
  },

  effect(context) {
    const item = found(context.state.item(context.change.itemId));
    const steps = stepsOf(context, item).filter(
      ({ before, after }) => before.quantity !== after.quantity || (after.quantity && before.dueOn !== after.dueOn),
    );
    if (!steps.length) return [["item", { ...item }]];
    // A lead's word on the quantities replaces what counts have guessed.
    const isDivided = steps.some(({ before, after }) => before.quantity !== after.quantity);
    const known = isDivided ? withCountState(item, { lotsTaken: null, lotsSeenAt: timeOf(context) }) : item;
    const [from, to] = ["before", "after"].map((side) => steps.map((step) => lotFacts(step[side])));
    return [
      ...steps.map(({ after }) => ["lot", after]),
      ["item", { ...known, quantityInLots: quantityInLots(item, steps), updatedAt: context.now }],
      ...recordEdit(context, { itemId: item.id, before: { lots: from }, edits: { lots: to } }),
    ];
  },
};
