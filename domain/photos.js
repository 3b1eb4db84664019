import { found, Refusal } from "./errors.js";
import { componentWithId } from "./kits/list.js";
import { actionableItem, requireRight } from "./changes/shared.js";

export const LONG_EDGE = 1600;
/** What the app compresses at, from 0 to 1. */
export const JPEG_QUALITY = 0.8;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
/** For one account, in all its organizations. */
export const PHOTO_QUOTA = { kept: 50_000, perDay: 2000 };
/** The side of a square thumbnail, in pixels. */
export const THUMBNAIL_SIDE = 256;

/** How many photos a parent takes. A parent is `{itemId}`, with any `transactionId` or a kit's `componentId`. */
export const photoLimitOf = ({ transactionId, componentId }) => (transactionId || componentId ? 1 : 5);

export const haveSameParent = (a, b) =>
  a.transactionId || b.transactionId
    ? a.transactionId === b.transactionId
    : a.itemId === b.itemId && (a.componentId ?? null) === (b.componentId ?? null);

/** The same shape within a long edge, never enlarged. */
export function fitWithin({ width, height }, longEdge = LONG_EDGE) {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/**
 * Throws unless the actor may add one more photo to a parent that has `count`. A transaction's photo belongs to the
 * history, so it is judged by the section at the time, and is taken even if the item has since been deleted.
 */
export function checkNewPhoto({ actor, parent, item, transaction, kit, count }) {
  if (parent.transactionId) requireRight(actor, "addPhoto", found(transaction).sectionId);
  else actionableItem({ actor, state: { item: () => item } }, parent.itemId, "addPhoto");
  if (parent.componentId) found(componentWithId(kit, parent.componentId));
  if (count < photoLimitOf(parent)) return;
  const holder = parent.transactionId ? "transaction" : parent.componentId && "component";
  throw new Refusal("photo_limit", holder ? { message: `This ${holder} already has a photo.` } : {});
}
