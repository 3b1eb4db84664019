import assert from "node:assert/strict";
import { can, canSeeReview } from "#domain/permissions.js";
import { photoLimitOf } from "#domain/photos.js";
import { reviews } from "../backend/database/tables.js";
import { keysOfPhoto } from "../backend/services/photos/store.js";
import { stored } from "./copies.js";
import { namesIn } from "./photoQueue.js";

const TWO_DAYS_MS = 48 * 3600 * 1000;

const rowIn = (sqlite, table, id) => sqlite.prepare(`select * from ${table} where id = ?`).get(id ?? "");

/** Where a photo belongs by the server's own records: its transaction, or the one that replaced it. */
function transactionOf(sqlite, { transactionId, replaces }) {
  const review = rowIn(sqlite, "reviews", replaces ?? transactionId);
  return review?.state === "replaced" ? review.settledBy : (transactionId ?? null);
}

/** Whether a database has taken a lead's removal of a photo. */
function hasRemoval({ changes }, sqlite, { id }) {
  const isAccepted = sqlite.prepare("select 1 from outcomes where clientId = ? and status < 300");
  const removals = [...changes.values()].filter(({ kind, photoId }) => kind === "photo.delete" && photoId === id);
  return removals.some(({ clientId }) => isAccepted.get(clientId));
}

/**
 * A device forgets a published photo once the server has removed it, or has deleted its item while the photo was lost.
 * A restore may undo that afterwards.
 */
function wasRightlyForgotten(world, photo, { acknowledged }) {
  const { id, device, parent } = photo;
  const wentWithItem = (sqlite) => !parent.transactionId && rowIn(sqlite, "items", parent.itemId)?.deletedAt;
  const wasGone = world.server.databases().some((sqlite) => hasRemoval(world, sqlite, photo) || wentWithItem(sqlite));
  return wasGone && acknowledged.has(id) && !stored(device, `photos/${id}`).id;
}

/** A photo that is not on the server must say so, and for a reason that the server's records bear out. */
function checkWaiting(sqlite, photo, shown) {
  const { itemId, transactionId } = photo.parent;
  const { actor } = photo.device.phone.view().seenBy(photo.author);
  // Someone who may no longer read the review that they corrected cannot learn which change settled it instead.
  const corrected = rowIn(sqlite, "reviews", photo.parent.replaces);
  const canFollow = !corrected || canSeeReview(actor, reviews.decode(corrected));
  const parent = transactionId
    ? rowIn(sqlite, "transactions", canFollow ? transactionOf(sqlite, photo.parent) : transactionId)
    : rowIn(sqlite, "items", itemId);
  if (shown.reason === "review") assert.equal(rowIn(sqlite, "reviews", shown.reviewId).state, "open");
  else assert.equal(shown.state, "failed", `a photo is stuck waiting for its ${shown.reason}`);
  const live = sqlite.prepare("select 1 from photos where itemId = ? and transactionId is ? and deletedAt is null");
  const isBorneOut = {
    refused: () => photo.isDamaged || !can(actor, "addPhoto", parent.sectionId),
    itemDeleted: () => parent.deletedAt,
    noRoom: () =>
      (transactionId ? live.all(parent.itemId, parent.id) : live.all(itemId, null)).length >=
      photoLimitOf(photo.parent),
  }[shown.reason];
  assert.ok(!parent || isBorneOut?.(), `a photo whose parent is there was not sent: ${shown.reason}`);
}

async function checkServer(world, photos) {
  const { sqlite, services } = world.server;
  for (const row of sqlite.prepare("select * from photos").all()) {
    const photo = photos.taken.get(row.id);
    assert.ok(!["draft", "abandoned", undefined].includes(photo?.fate), "a photo that nobody confirmed was sent");
    assert.equal(row.createdBy, photo.author.userId, "a photo was sent as someone else");
    if (row.deletedAt) {
      const isRemoved = ["removed", "let go"].includes(photo.fate) || hasRemoval(world, sqlite, photo);
      assert.ok(isRemoved, "a photo that nobody removed is gone");
    } else if (row.storageKey) {
      for (const key of Object.values(keysOfPhoto(row)))
        assert.ok(await services.photoStore.exists(key), "a row has no file");
    } else {
      // A file that was lost with the server and its backups can come back only from the phone that took it.
      const isNowhere =
        !world.devices.includes(photo.device) || photo.fate === "let go" || wasRightlyForgotten(world, photo, photos);
      assert.ok(isNowhere, "a lost photo was not sent again");
      world.count("photos whose last file is gone");
    }
  }
  const parents = sqlite.prepare(
    "select transactionId, count(*) as count from photos where deletedAt is null group by itemId, transactionId",
  );
  for (const parent of parents.all()) assert.ok(parent.count <= photoLimitOf(parent), "a parent has too many photos");
}

/** Its author cannot take back a published photo, so the journal may return its row. No upload that they removed makes one. */
function checkLetGo(world, { id, device, unwantedSince }, row, { acknowledged, queueOf }) {
  assert.ok(acknowledged.has(id), "the key of a photo that was never published has lapsed");
  if (!row || row.deletedAt) return;
  assert.ok(row.createdAt < unwantedSince, "an upload that was taken back is published");
  assert.ok(!queueOf.get(device).removals().hidden.includes(id), "its author alone cannot see a photo");
  world.count("published photos that outlasted their author's removal");
}

function checkPlace(world, { parent }, row) {
  const { sqlite } = world.server;
  assert.equal(row.transactionId, transactionOf(sqlite, parent), "a photo went to the wrong transaction");
  const { itemId } = rowIn(sqlite, "transactions", row.transactionId) ?? parent;
  assert.equal(row.itemId, itemId, "a photo went to the wrong item");
  const hasFollowed = row.transactionId !== (parent.transactionId ?? null);
  world.count(hasFollowed ? "photos that followed a correction" : "photos uploaded");
}

function checkOnDevice(world, photo, photos) {
  const { sqlite } = world.server;
  const { id, device, fate } = photo;
  const row = rowIn(sqlite, "photos", id);
  const isIt = (waiting) => waiting.id === id && waiting.state !== "uploaded";
  const shown = photos.queueOf.get(device).snapshot().find(isIt);
  const hasFile = namesIn(photos.filesOf.get(device), "unsent").includes(id);
  assert.equal(hasFile, !!shown, "a waiting photo has no file, or a file has no waiting photo");
  if (shown) {
    assert.ok(!row && ["confirming", "confirmed"].includes(fate), `a photo that is ${row ? "uploaded" : fate} waits`);
    checkWaiting(sqlite, photo, shown);
    world.count(`photos waiting: ${shown.reason}`);
  } else if (fate === "removed") {
    assert.ok(!row || row.deletedAt, "a photo that was removed is published");
    if (row) world.count("photos withdrawn from the server");
  } else if (fate === "let go") {
    checkLetGo(world, photo, row, photos);
  } else if (row) {
    checkPlace(world, photo, row);
  } else if (fate === "confirmed") {
    assert.ok(wasRightlyForgotten(world, photo, photos), "a photo is neither on the server nor shown as waiting");
  }
}

/** `photos` has what `photos.js` keeps: `{taken, acknowledged, filesOf, queueOf}`. */
export async function checkPhotos(world, photos) {
  // By then the drafts that a crash left behind must have gone.
  world.pass(TWO_DAYS_MS);
  for (const device of world.devices) await device.sync();
  assert.deepEqual(world.violations, []);
  await checkServer(world, photos);
  for (const photo of photos.taken.values())
    if (world.devices.includes(photo.device)) checkOnDevice(world, photo, photos);
}
