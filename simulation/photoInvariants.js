import assert from "node:assert/strict";
import { photoLimitOf } from "#domain/photos.js";
import { keysOfPhoto } from "../backend/services/photos/store.js";
import { namesIn } from "./photoQueue.js";

const TWO_DAYS_MS = 48 * 3600 * 1000;

/** Where a photo belongs by the server's own records: its transaction, or the one that replaced it. */
function transactionOf({ transactionId, replaces }, lookUp) {
  const review = lookUp("reviews", replaces ?? transactionId);
  return review?.state === "replaced" ? review.settledBy : (transactionId ?? null);
}

/** A photo that is not on the server must say so, and for a reason that the server's records bear out. */
function checkWaiting(photo, shown, { lookUp, countLive }) {
  assert.ok(shown, `the photo ${photo.id} is neither on the server nor shown as waiting`);
  const { itemId, transactionId } = photo.parent;
  const parent = transactionId ? lookUp("transactions", transactionOf(photo.parent, lookUp)) : lookUp("items", itemId);
  if (shown.reason === "review") assert.equal(lookUp("reviews", shown.reviewId).state, "open");
  else assert.equal(shown.state, "failed", `a photo is stuck waiting for its ${shown.reason}`);
  const isBorneOut = {
    refused: () => true,
    itemDeleted: () => parent.deletedAt,
    noRoom: () =>
      countLive(transactionId ? { itemId: parent.itemId, transactionId: parent.id } : { itemId }) >=
      photoLimitOf(photo.parent),
  }[shown.reason];
  assert.ok(!parent || isBorneOut?.(), `a photo whose parent is there was not sent: ${shown.reason}`);
}

async function checkServer({ server: { sqlite, services }, devices }, { taken, filesOf }) {
  for (const row of sqlite.prepare("select * from photos").all()) {
    assert.ok(
      !["draft", "abandoned", undefined].includes(taken.get(row.id)?.fate),
      "a photo that nobody confirmed was sent",
    );
    assert.equal(row.createdBy, taken.get(row.id).authorId, "a photo was sent as someone else");
    // A file that was lost with the server and its backups can come back only from the phone that took it, which rightly
    // forgets one that someone has removed.
    const { device, fate, isUnwanted } = taken.get(row.id);
    const isOnPhone =
      fate !== "removing" &&
      !isUnwanted &&
      devices.includes(device) &&
      namesIn(filesOf.get(device), "full").includes(row.id);
    if (row.deletedAt || (!row.storageKey && !isOnPhone)) continue;
    assert.ok(row.storageKey, "a lost photo was not sent again");
    for (const key of Object.values(keysOfPhoto(row)))
      assert.ok(await services.photoStore.exists(key), "a row has no file");
  }
  const parents = sqlite.prepare(
    "select transactionId, count(*) as count from photos where deletedAt is null group by itemId, transactionId",
  );
  for (const parent of parents.all()) assert.ok(parent.count <= photoLimitOf(parent), "a parent has too many photos");
}

export async function checkPhotos(world, { taken, acknowledged, filesOf, queueOf }) {
  const lookUp = (table, id) => world.server.sqlite.prepare(`select * from ${table} where id = ?`).get(id ?? "");
  const live = world.server.sqlite.prepare(
    "select count(*) from photos where itemId = ? and transactionId is ? and deletedAt is null",
  );
  const countLive = ({ itemId, transactionId = null }) => live.pluck().get(itemId, transactionId);
  // By then the drafts that a crash left behind must have gone.
  world.pass(TWO_DAYS_MS);
  for (const device of world.devices) await device.sync();
  assert.deepEqual(world.violations, []);
  await checkServer(world, { taken, filesOf });

  for (const photo of [...taken.values()].filter(({ device }) => world.devices.includes(device))) {
    const { id, device, parent, fate } = photo;
    const row = lookUp("photos", id);
    const shown = queueOf
      .get(device)
      .snapshot()
      .find((waiting) => waiting.id === id && waiting.state !== "uploaded");
    const hasFile = namesIn(filesOf.get(device), "unsent").includes(id);
    assert.equal(hasFile, !!shown, "a waiting photo has no file, or a file has no waiting photo");
    const wentWithItem = acknowledged.has(id) && !parent.transactionId && lookUp("items", parent.itemId)?.deletedAt;
    if (fate === "removed") {
      assert.ok(!shown && (!row || row.deletedAt), "a photo that was removed is published, or still waits");
      if (row) world.count("photos withdrawn from the server");
    } else if (row) {
      assert.ok(!row.deletedAt || fate === "removing" || photo.isUnwanted, "a photo that nobody removed is gone");
      assert.ok(!shown, "an uploaded photo still shows as waiting");
      assert.equal(row.transactionId, transactionOf(parent, lookUp), "a photo went to the wrong transaction");
      assert.equal(
        row.itemId,
        (lookUp("transactions", row.transactionId) ?? parent).itemId,
        "a photo went to the wrong item",
      );
      world.count(
        row.transactionId === (parent.transactionId ?? null) ? "photos uploaded" : "photos that followed a correction",
      );
    } else if ((fate === "confirmed" && !photo.isUnwanted && !wentWithItem) || shown) {
      assert.notEqual(fate, "abandoned", "an abandoned photo is queued");
      checkWaiting(photo, shown, { lookUp, countLive });
      world.count(`photos waiting: ${shown.reason}`);
    }
  }
}
