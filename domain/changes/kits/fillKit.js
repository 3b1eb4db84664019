/** Puts a component back in a kit: it was `found`, taken from `stock`, or came by a `receipt` straight into the kit. */
import * as v from "valibot";
import { found, invalidField, Refusal } from "../../errors.js";
import { isSerialized } from "../../items.js";
import { componentCountSchema, componentWithId } from "../../kits/list.js";
import { quantityIn, reportsOfKit, withShortList } from "../../kits/shortages.js";
import { sortedByKey } from "../../order.js";
import { idSchema } from "../../text.js";
import { post, requireRoomFor } from "../post.js";
import { actionableItem, changeSchema, itemOrSerial, noteSchema, readItem } from "../shared.js";
import { isCheckedSince, kitDraftOf, readKit } from "./kitDraft.js";

export const FILL_SOURCES = ["found", "stock", "receipt"];
export const RIGHT_FOR_SOURCE = { found: "turnIn", stock: "adjust", receipt: "receive" };

/** The most that a fill can be of. One that a later check has seen is only recorded, since the stock has moved. */
const roomFor = (context, serial, { id, quantity }) =>
  isCheckedSince(context, serial) ? quantity : quantityIn(serial.short, id);

/** Components are not stock, so what goes into a kit leaves the number owned. */
function takeFromStock(context, serial) {
  const { state, change } = context;
  const note = change.note ?? `Into ${state.item(serial.itemId).nomenclature}, serial ${serial.serialNumber}`;
  const line = { type: "adjust", quantity: -change.quantity, delta: -change.quantity, note };
  return post(context, found(state.item(change.fromItemId)), line);
}

function checkStock(context, right) {
  const stock = actionableItem(context, context.change.fromItemId, right);
  if (isSerialized(stock)) throw invalidField("fromItemId", "Choose an item that has no serials.");
  requireRoomFor(stock, -context.change.quantity);
}

export const fillKit = {
  name: "kit.fill",
  route: "POST /serials/:serialId/fills",
  status: 201,
  answer: ({ serialId }) => ["serial", serialId],
  present: withShortList,
  schema: changeSchema({
    serialId: idSchema,
    componentId: idSchema,
    quantity: componentCountSchema,
    source: v.picklist(FILL_SOURCES, "Choose found, stock or receipt."),
    fromItemId: v.nullish(idSchema),
    // Of several reports of this component, the one to close first.
    incidentId: v.nullish(idSchema),
    note: noteSchema,
  }),
  right: ({ source }) => RIGHT_FOR_SOURCE[source],
  reads: (state, { serialId, fromItemId }) => [readKit(state, serialId), readItem(state, fromItemId)],
  subjects: (state, change) => [
    ...itemOrSerial(state, change),
    ...(change.fromItemId ? [{ itemId: change.fromItemId }] : []),
  ],

  checkFields({ source, fromItemId }) {
    if (source === "stock" && !fromItemId) throw invalidField("fromItemId", "Choose the item that it is taken from.");
    if (source !== "stock" && fromItemId) throw invalidField("fromItemId", "This goes only with the source stock.");
  },

  check(context, right) {
    const { state, change } = context;
    const serial = found(state.serial(change.serialId));
    actionableItem(context, serial.itemId, right);
    const component = componentWithId(state.kit(serial.itemId), change.componentId);
    if (!component) throw new Refusal("not_found", { message: "That component is not on this kit's list." });
    const room = roomFor(context, serial, component);
    // Two phones may tell of one find, which does no harm.
    if (change.quantity > room && change.source !== "found") {
      const message = `This kit lacks ${room || "none"} of ${component.nomenclature}. Someone else may have filled it.`;
      throw new Refusal("out_of_date", { message, details: { quantity: message } });
    }
    if (change.fromItemId) checkStock(context, right);
  },

  effect(context) {
    const { state, change } = context;
    const serial = found(state.serial(change.serialId));
    const component = found(componentWithId(state.kit(serial.itemId), change.componentId));
    const kit = kitDraftOf(context, serial.id, change.fromItemId ? takeFromStock(context, serial) : []);
    const quantity = Math.min(change.quantity, roomFor(context, serial, component));
    const reports = sortedByKey(reportsOfKit(state, serial, component.id), ({ id }) =>
      Number(id !== change.incidentId),
    );
    if (quantity) kit.gain(component, quantity, change.source, reports);
    if (quantityIn(serial.short, component.id)) kit.endRequests(component);
    return kit.rows();
  },
};
