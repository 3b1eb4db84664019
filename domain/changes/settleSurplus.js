import * as v from "valibot";
import { found, invalidField, Refusal } from "../errors.js";
import { isSerialized } from "../items.js";
import { idSchema } from "../text.js";
import { withPosting } from "./alreadyCounted.js";
import { ledgerLine } from "./ledgerLine.js";
import { requireRoomFor } from "./post.js";
import { unexplainedOf, withMoreUnexplained } from "./recount.js";
import { actionableItem, changeSchema, itemOrSerial, noteSchema, readItem, toolCountSchema } from "./shared.js";

const NOTES = { extra: "An extra, by a lead's word", explained: "What turned up was already on the record" };

/** How many wait for a lead: of an unrecorded return, or else of what the last count saw over. */
function waitingOf(state, item, { returnId }) {
  if (!returnId) return unexplainedOf(item);
  const back = state.unrecordedReturn(returnId);
  return back?.itemId === item.id ? back.quantity : 0;
}

/** The return has been on hand since it came back, so its line moves nothing. A serial's added nothing, and is done with. */
function keepReturn(context, item, line) {
  const { returnId, quantity } = context.change;
  const back = found(context.state.unrecordedReturn(returnId));
  const kept = back.serialId ? { deletedAt: context.now } : { extra: (back.extra ?? 0) + quantity };
  return [
    ["unrecordedReturn", { ...back, quantity: back.quantity - quantity, ...kept }],
    ...ledgerLine(context, { ...item, quantityUnrecorded: item.quantityUnrecorded - quantity }, line),
  ];
}

function settleCount(context, before, line) {
  const { result, quantity } = context.change;
  const item = withMoreUnexplained(before, null, -quantity);
  if (result === "explained") return ledgerLine(context, item, line);
  const added = withPosting(item, { at: item.countedAt, name: "the count" }, quantity, unexplainedOf(item));
  return ledgerLine(context, added, { ...line, quantity, delta: quantity, occurredAt: item.countedAt });
}

/** A lead's word on tools that turned up: each is an `extra`, or is `explained` by what has been entered since. */
export const settleSurplus = {
  name: "surplus.settle",
  route: "POST /items/:itemId/surplus",
  status: 201,
  movesNoStock: true,
  answer: ({ clientId }) => ["transaction", clientId],
  schema: changeSchema({
    itemId: idSchema,
    returnId: v.nullish(idSchema),
    result: v.picklist(Object.keys(NOTES), "Choose extra or explained."),
    quantity: toolCountSchema,
    note: noteSchema,
  }),
  right: () => "adjust",
  reads: (state, { itemId, returnId }) => [readItem(state, itemId), state.unrecordedReturn(returnId)],
  subjects: itemOrSerial,

  check(context, right) {
    const { state, change } = context;
    const item = actionableItem(context, change.itemId, right);
    const { returnId, result } = change;
    if (isSerialized(item) && (!returnId || result === "extra"))
      throw invalidField("result", "Add an extra as a new serial.");
    if (!isSerialized(item) && returnId && result !== "extra")
      throw invalidField("result", "Close its loan, or undo the turn-in.");
    if (waitingOf(state, item, change) < change.quantity) throw new Refusal("out_of_date");
    requireRoomFor(item, change.quantity);
  },

  effect(context) {
    const { itemId, returnId, result, note } = context.change;
    const basis = result === "extra" ? "extra" : "count";
    const line = { type: "adjust", quantity: 0, delta: 0, basis, note: note ?? NOTES[result] };
    return (returnId ? keepReturn : settleCount)(context, found(context.state.item(itemId)), line);
  },
};
