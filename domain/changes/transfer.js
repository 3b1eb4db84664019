import * as v from "valibot";
import { found, invalidField } from "../errors.js";
import { idFrom } from "../ids.js";
import { isSerialized } from "../items.js";
import { quantitySchema } from "../quantity.js";
import { comparable, idSchema } from "../text.js";
import { newItem } from "./createItem.js";
import { post, requireRoomFor } from "./post.js";
import { requireQuantityOrSerial, requireUnusedNumber, serialOfItem, unavailable } from "./serials.js";
import {
  actionableItem,
  changeSchema,
  itemOrSerial,
  noteSchema,
  readItem,
  requireSection,
  requireWhole,
} from "./shared.js";

/** With no stock number, the same name and part number make the same stock. */
const stockNameOf = ({ niin, nomenclature, partNumber }) =>
  niin ?? `${comparable(nomenclature)}\n${comparable(partNumber ?? "")}`;

/** The item that the stock joins in the other section: one that is there, or `{id}` for one to be made. */
export function destinationOf(state, source, { toSectionId, clientId }) {
  const alike = state
    .itemsStockedAs({ ...source, sectionId: toSectionId })
    .filter((item) => !item.deletedAt && stockNameOf(item) === stockNameOf(source));
  if (alike.length) return alike.reduce((first, item) => (item.id < first.id ? item : first));
  // Two offline phones then make the same item, and what each does with it afterwards still finds it.
  const id = idFrom(toSectionId, stockNameOf(source), source.unitOfIssue, source.category);
  return { id: state.item(id) ? idFrom(clientId, "item") : id };
}

export const transfer = {
  name: "transfer",
  route: "POST /transfers",
  status: 201,
  answer: ({ clientId }) => ["transaction", clientId],
  schema: changeSchema({
    itemId: idSchema,
    toSectionId: idSchema,
    quantity: v.nullish(v.pipe(quantitySchema, v.gtValue(0, "Enter more than zero."))),
    serialId: v.nullish(idSchema),
    note: noteSchema,
  }),
  checkFields: requireQuantityOrSerial,
  right: () => "manageItems",

  reads(state, change) {
    const [source, serial] = [readItem(state, change.itemId), state.serial(change.serialId)];
    state.section(change.toSectionId);
    const itemId = source && destinationOf(state, source, change).id;
    state.item(itemId);
    state.serialsNumbered(itemId && serial && { ...serial, itemId });
  },

  subjects(state, change) {
    const source = state.item(change.itemId);
    const itemId = source && destinationOf(state, source, change).id;
    return [...itemOrSerial(state, change), { ...source, itemId, sectionId: change.toSectionId }];
  },

  check(context, right) {
    const { state, change } = context;
    const source = actionableItem(context, change.itemId, right);
    requireSection(context, change.toSectionId, right);
    if (change.toSectionId === source.sectionId) throw invalidField("toSectionId", "Choose another section.");
    const destination = destinationOf(state, source, change);
    if (isSerialized(source)) {
      const serial = serialOfItem(state, source, change.serialId);
      if (serial.status !== "on_hand") throw unavailable(serial);
      return requireUnusedNumber(state, { ...serial, itemId: destination.id });
    }
    if (change.serialId) throw invalidField("serialId", "This item has no serials.");
    requireWhole(source, change.quantity);
    requireRoomFor(source, -change.quantity);
    requireRoomFor({ quantity: 0, ...destination }, change.quantity);
  },

  effect(context) {
    const { state, change, now } = context;
    const source = found(state.item(change.itemId));
    const { id } = destinationOf(state, source, change);
    // A bin and its levels belong to the section, and not to the stock.
    const settled = { sectionId: change.toSectionId, location: null, minLevel: null, stockTo: null };
    const destination = state.item(id) ?? newItem(context, id, { ...source, ...settled });
    const serial = change.serialId && { ...found(state.serial(change.serialId)), itemId: id, updatedAt: now };
    const quantity = change.quantity ?? 1;
    const side = (item, type, delta, other) => {
      const toFrom = state.section(other.sectionId)?.name ?? "";
      return post(context, item, { type, quantity: delta, delta, serial, toFrom, transferId: change.clientId });
    };
    return [
      ...(serial ? [["serial", serial]] : []),
      ...side(source, "adjust", -quantity, destination),
      ...side(destination, "receive", quantity, source),
    ];
  },
};
