import * as v from "valibot";
import { dueFields } from "../dueDates.js";
import { found, invalidField, Refusal } from "../errors.js";
import { isSerialized } from "../items.js";
import { quantitySchema } from "../quantity.js";
import { idSchema } from "../text.js";
import { newItem } from "./createItem.js";
import {
  destinationIdOf,
  earliestDateOf,
  offeredDestinationId,
  sameStockIn,
  twinsOf,
  unusedSharedId,
} from "./destination.js";
import { recordEdit } from "./history.js";
import { lotFields } from "./lotFields.js";
import { readKitTransfer, transferKit } from "./kits/transferKit.js";
import { requireRoomFor } from "./post.js";
import { inDoubt } from "./recount.js";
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
import { postTransferIn, postTransferOut } from "./transferLines.js";

/** The item that the author chose may have been deleted, moved or made into something else since. */
function requireSameStock(state, source, destination, toSectionId) {
  if (sameStockIn(state, source, toSectionId).some(({ id }) => id === destination.id)) return;
  const now = destination.deletedAt
    ? "has been deleted"
    : destination.sectionId === toSectionId
      ? "is not the same stock"
      : "is in another section";
  const message = `The item that this was to join, ${destination.nomenclature}, ${now}. Choose where it goes.`;
  throw new Refusal("out_of_date", { message });
}

/**
 * The date that the stock brings with it, as edits, if that is earlier than any it would have there. The change's own
 * date is the one that its author saw, which the stock left with even if the source has had a later one since.
 */
function earlierDate({ change }, source, destination, serial) {
  const [brought, there] = [earliestDateOf(source, change), earliestDateOf(destination, serial)];
  return brought && !(there?.dueOn <= brought.dueOn) ? brought : {};
}

/**
 * The items that its author did not see, and so makes one more of. The changes queued behind it need that one. Whoever
 * added these may have counted the same pieces, so all ask for a count.
 */
function unseenMatches(state, source, { toItemId, toSectionId }) {
  const isForLackOfOne = !!toItemId && !state.item(toItemId) && toItemId === unusedSharedId(state, source, toSectionId);
  return isForLackOfOne ? sameStockIn(state, source, toSectionId) : [];
}

export const transfer = {
  name: "transfer",
  route: "POST /transfers",
  status: 201,
  answer: ({ clientId }) => ["transaction", clientId],
  schema: changeSchema({
    itemId: idSchema,
    toSectionId: idSchema,
    toItemId: v.nullish(idSchema),
    quantity: v.nullish(v.pipe(quantitySchema, v.gtValue(0, "Enter more than zero."))),
    serialId: v.nullish(idSchema),
    note: noteSchema,
    ...dueFields,
    ...lotFields,
  }),
  checkFields: requireQuantityOrSerial,
  right: () => "manageItems",
  isDelivery: () => true,
  serialsAltered: (state, { serialId }) => [state.serial(serialId)],

  asSeen(state, change) {
    const source = state.item(change.itemId);
    if (!source) return {};
    return {
      toItemId: change.toItemId ?? offeredDestinationId(state, source, change),
      ...earliestDateOf(source, change),
    };
  },

  reads(state, change) {
    const [source, serial] = [readItem(state, change.itemId), state.serial(change.serialId)];
    state.section(change.toSectionId);
    if (!source) return;
    const itemId = destinationIdOf(state, source, change);
    readItem(state, itemId);
    sameStockIn(state, source, change.toSectionId);
    unseenMatches(state, source, change);
    state.serialsNumbered(serial && { ...serial, itemId });
    readKitTransfer(state, serial, itemId);
  },

  subjects(state, change) {
    const source = state.item(change.itemId);
    const itemId = source && destinationIdOf(state, source, change);
    return [...itemOrSerial(state, change), { ...source, itemId, sectionId: change.toSectionId }];
  },

  check(context, right) {
    const { state, change } = context;
    const source = actionableItem(context, change.itemId, right);
    requireSection(context, change.toSectionId, right);
    if (change.toSectionId === source.sectionId && !twinsOf(state, source).some(({ id }) => id === change.toItemId)) {
      throw invalidField("toSectionId", "Choose another section.");
    }
    const itemId = destinationIdOf(state, source, change);
    const destination = state.item(itemId);
    if (destination) requireSameStock(state, source, destination, change.toSectionId);
    if (isSerialized(source)) {
      const serial = serialOfItem(state, source, change.serialId);
      if (serial.status !== "on_hand") throw unavailable(serial);
      return requireUnusedNumber(state, { ...serial, itemId });
    }
    if (change.serialId) throw invalidField("serialId", "This item has no serials.");
    requireWhole(source, change.quantity);
    requireRoomFor(source, -change.quantity);
    requireRoomFor(destination ?? { quantity: 0 }, change.quantity);
  },

  effect(context) {
    const { state, change, now } = context;
    const source = found(state.item(change.itemId));
    const id = destinationIdOf(state, source, change);
    // A bin and its levels belong to the section, and not to the stock.
    const settled = { sectionId: change.toSectionId, location: null, minLevel: null, stockTo: null };
    const unseen = unseenMatches(state, source, change);
    const joined = state.item(id) ?? newItem(context, id, { ...source, ...settled });
    const destination = unseen.length ? inDoubt(joined) : joined;
    const before = change.serialId ? found(state.serial(change.serialId)) : undefined;
    // A serial keeps its own date, so that it makes no other serial overdue.
    const edits = earlierDate(context, source, destination, before);
    const serial = before && { ...before, ...edits, itemId: id, updatedAt: now };
    const moved = { quantity: change.quantity ?? 1, serial };
    return [
      ...unseen.map((item) => ["item", { ...inDoubt(item), updatedAt: now }]),
      ...(serial ? [["serial", serial]] : []),
      ...postTransferOut(context, source, change.toSectionId, moved),
      ...postTransferIn(context, serial ? destination : { ...destination, ...edits }, source.sectionId, moved),
      ...transferKit(context, before, serial),
      ...recordEdit(context, { itemId: id, serial, before: before ?? destination, edits }),
    ];
  },
};
