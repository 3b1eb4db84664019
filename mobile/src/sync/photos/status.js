import { haveSameParent, photoLimitOf } from "@benchstock/domain/photos.js";

const FAILURES_TO_SHOW = 3;

const waitingFor = (reason, fields) => ({ state: "pending", reason, ...fields });
const failedBy = (reason) => ({ state: "failed", reason });

/** These say nothing of the photo: every upload would get the same. */
export const pausesQueue = ({ status, code }) =>
  [401, 426, 429].includes(status) || ["unverified", "not_a_member"].includes(code);

/** A refused transaction's photo stays with its review, and then goes to whichever change settled that. */
function followTransaction({ transactionId, replaces }, view) {
  const review = view.review(replaces ?? transactionId);
  const id = review?.state === "replaced" ? review.settledBy : transactionId;
  const isIt = ({ change }) => change.clientId === id;
  if (view.pending.some(isIt)) return waitingFor("change", { transactionId: id });
  if (review?.state === "open") return waitingFor("review", { reviewId: review.id });
  if (review?.state === "dismissed") return failedBy("dismissed");
  if (id === transactionId && view.refusedHereOnly.some(isIt)) return failedBy("changeRefused");
  return { transactionId: id };
}

/** These may make a photo's parent, and a removal may be what makes room for it. */
const KINDS_BEFORE_A_PHOTO = ["item.create", "transfer", "component.create", "kit.edit", "photo.delete"];

function followItem({ itemId }, view) {
  const comesFirst = ({ change, subjects }) =>
    subjects.at(-1).itemId === itemId && KINDS_BEFORE_A_PHOTO.includes(change.kind);
  if (view.pending.some(comesFirst)) return waitingFor("change");
  if (view.item(itemId)?.deletedAt) return failedBy("itemDeleted");
  if (view.item(itemId) || !view.complete) return {};
  const review = view.reviews().find((review) => review.kind === "item.create" && review.itemId === itemId);
  return review ? waitingFor("review", { reviewId: review.id }) : failedBy("noItem");
}

/** A row that has come back without its file waits for that, whatever has become of its parent since. */
function follow(record, view) {
  const row = view.state.photo(record.id);
  if (row) return { transactionId: row.transactionId ?? undefined };
  return (record.transactionId ? followTransaction : followItem)(record, view);
}

/** A photo's row, unless it has come back from the journal without its file. */
export function uploadedRow(view, id) {
  const row = view.state.photo(id);
  return row?.uploadState === "pending" && !row.deletedAt ? undefined : row;
}

function hasRoom(photo, view) {
  // A correction may have taken the transaction to another item.
  const { itemId } = view.state.transaction(photo.transactionId) ?? photo;
  const others = view.photosOf(itemId).filter((other) => other.id !== photo.id && haveSameParent(other, photo));
  return others.length < photoLimitOf(photo);
}

/** What the server's answer depended on. A refusal is tried again when any of it changes. */
export function circumstancesOf({ itemId, transactionId, componentId, author }, view) {
  // Removed photos count, since one may have come and gone between two pulls.
  const latestPhoto = Math.max(0, ...view.state.photosOf(itemId).map(({ version }) => version));
  const parent = [transactionId, !!view.state.transaction(transactionId), view.item(itemId)?.sectionId];
  if (componentId) parent.push(view.state.kit(itemId)?.version);
  return [view.generation, view.seenBy(author).actor.version, ...parent, latestPhoto].join();
}

/** Whether the person at the screen is shown a photo. One that hangs on a refused change is for those who may read that. */
export function isShownTo(view, { author = view.actor, reason, reviewId, replaces, transactionId }) {
  if (author.userId === view.actor.userId) return true;
  if (reason === "changeRefused") return view.refusedHereOnly.some(({ change }) => change.clientId === transactionId);
  return !["review", "dismissed"].includes(reason) || !!view.review(reviewId ?? replaces ?? transactionId);
}

/** Whether the server confirmed this photo and, rebuilt from a backup, no longer has it. */
export const isLostByServer = ({ id, sent }, view) =>
  !!sent && view.complete && sent.generation !== view.generation && !uploadedRow(view, id);

/**
 * A record with where it stands now: its `state` (pending, failed or uploaded), the `reason`, whether it is `ready` to
 * be sent, and the `reviewId` that it waits with. `transactionId` becomes that of the transaction it will go to.
 */
export function withStatus(record, { view, online, error }) {
  const photo = { ...record, ...follow(record, view.seenBy(record.author)) };
  if (uploadedRow(view, record.id) || (record.sent && !isLostByServer(record, view))) {
    return { ...photo, state: "uploaded", reason: undefined, reviewId: undefined };
  }
  if (photo.state) return photo;
  if (view.isAway(record.author)) return { ...photo, ...failedBy("authorAway") };
  if (record.interrupted) return { ...photo, ...failedBy("interrupted") };
  if (!hasRoom(photo, view)) return { ...photo, ...failedBy("noRoom") };
  if (record.refusal?.circumstances === circumstancesOf(photo, view)) {
    return { ...photo, ...failedBy(record.refusal.reason), message: record.refusal.message };
  }
  if (online === false || !view.complete) return { ...photo, ...waitingFor("connection") };
  if (error && pausesQueue(error)) return { ...photo, ...waitingFor("paused"), message: error.message, ready: true };
  if (record.failures >= FAILURES_TO_SHOW)
    return { ...photo, ...failedBy("fault"), message: record.fault, ready: true };
  return { ...photo, ...waitingFor("turn"), ready: true };
}
