import { RIGHT_FOR_TYPE } from "@benchstock/domain/changes/transaction.js";
import { can, canSomewhere } from "@benchstock/domain/permissions.js";
import { MOVEMENT_SCREENS } from "../../utils/changes";

const WAYS = {
  transaction: ({ type }) => ({ right: RIGHT_FOR_TYPE[type], screen: MOVEMENT_SCREENS[type] }),
  "item.update": () => ({ right: "editNotes", screen: "ItemEditor" }),
  "item.delete": () => ({ right: "manageItems" }),
  "serial.create": () => ({ right: "editSerials", screen: "SerialEditor" }),
  "serial.update": ({ serialId }) => ({ right: "editSerials", screen: "SerialEditor", params: { serialId } }),
  "photo.delete": () => ({ right: "removePhoto" }),
};

/**
 * How the member can send a refused change again: `{screen, params}` of the form that corrects it, `{}` when there is
 * nothing to correct, or null when they cannot.
 */
export function wayToResend(view, review) {
  const reviewId = review.id;
  if (review.kind === "item.create") {
    return canSomewhere(view.actor, "manageItems") ? { screen: "ItemEditor", params: { reviewId } } : null;
  }
  const item = view.item(review.itemId);
  const { right, screen, params } = WAYS[review.kind]?.(review.change) ?? {};
  if (!right || !item || item.deletedAt || !can(view.actor, right, item.sectionId)) return null;
  return { screen, params: { itemId: item.id, reviewId, ...params } };
}
