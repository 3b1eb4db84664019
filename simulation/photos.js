import assert from "node:assert/strict";
import { v7 as uuid } from "uuid";
import { idOfNewRow } from "#domain/changes/shared.js";
import { unpackPage } from "#domain/storedValues.js";
import { jpeg } from "../backend/tests/support/images.js";
import { stored } from "./copies.js";
import { checkPhotos } from "./photoInvariants.js";
import { memoryFolders, openPhotoQueue } from "./photoQueue.js";

const PICTURE = await jpeg({ width: 8, height: 6 });
const DAMAGED = PICTURE.subarray(0, 40);

function parentOf(change) {
  const { kind, type, itemId, clientId, replaces } = change;
  if (["issue", "turn_in"].includes(type)) return { itemId, transactionId: clientId, replaces };
  if (kind === "item.create") return { itemId: idOfNewRow(change) };
  return kind === "item.update" ? { itemId } : null;
}

/**
 * Where photos join a run. Each photo that is taken is noted in `taken` with its `fate`: "draft" until its form is
 * confirmed, "confirming" if the app crashed during that, and then "confirmed" or "abandoned". One that a person removes is
 * "removed". If it was published so long ago that its key has lapsed, it is not theirs to take back, and is "let go".
 */
export function joinPhotos(world) {
  const { random, clock } = world;
  const taken = new Map();
  const filesOf = new Map();
  const queueOf = new Map();
  const acknowledged = new Set();
  const firstUseOfKey = new Map();

  function noteAcknowledged(answer) {
    const { photos = [] } = answer.packed?.photos ? unpackPage({ packed: { photos: answer.packed.photos } }) : answer;
    for (const { id } of answer.storageKey ? [answer] : photos) acknowledged.add(id);
  }

  function checkRemoval(id) {
    const isSafe = taken.get(id)?.fate !== "confirmed" || acknowledged.has(id);
    assert.ok(isSafe, "a photo's file was deleted before its upload was confirmed");
  }

  async function take(device, parent) {
    const isDamaged = random.chance(0.05);
    const draft = await queueOf.get(device).addDraft(isDamaged ? DAMAGED : PICTURE);
    taken.set(draft.id, { ...draft, device, author: device.member, parent, isDamaged, fate: "draft" });
    world.count("photos taken");
    return draft;
  }

  async function removeAWaitingPhoto(device, { isUploading }) {
    const { life } = device;
    const queue = queueOf.get(device);
    const isWanted = ({ state, progress }) => state !== "uploaded" && isUploading === (progress !== undefined);
    const shown = random.pick(queue.snapshot().filter(isWanted));
    const photo = taken.get(shown?.id);
    if (!photo || life.isOver) return;
    const fateBefore = photo.fate;
    const hasLapsed = shown.wasSent && shown.withdrawalKey !== photo.firstKey;
    const unwantedSince = firstUseOfKey.get(shown.withdrawalKey) ?? clock.now();
    Object.assign(photo, { fate: hasLapsed ? "let go" : "removed", unwantedSince });
    await queue.remove(photo.id).finally(() => {
      // The app may have crashed before it stored that.
      const record = stored(device, `photos/${photo.id}`);
      if (record.id && !record.removed) photo.fate = fateBefore;
    });
    world.count(isUploading ? "photos removed during their upload" : "photos removed while waiting");
  }

  /** Left to chance, a phone seldom has an uploaded photo to remove. */
  async function removeAnUploadedPhoto(device) {
    const rows = device.phone.view().all("photos");
    const photo = random.pick(rows.filter(({ transactionId, deletedAt }) => !transactionId && !deletedAt));
    if (photo) await device.confirm({ kind: "photo.delete", photoId: photo.id, clientId: uuid() });
  }

  /** Now and then the photo is removed once its upload has left, and the server may hear of that first. */
  function transportOf(device) {
    const transport = device.phone.photos;
    async function upload(...request) {
      const photo = taken.get(request[0].id);
      world.watch(() => assert.ok(!["removed", "let go"].includes(photo.fate), "a removed photo is being sent"));
      const { withdrawalKey } = request[0];
      photo.firstKey ??= withdrawalKey;
      if (!firstUseOfKey.has(withdrawalKey)) firstUseOfKey.set(withdrawalKey, clock.now());
      if (!world.isCalm && random.chance(0.15)) {
        await removeAWaitingPhoto(device, { isUploading: true });
        if (random.chance(0.5)) await device.attempt(() => queueOf.get(device).withdrawOnce());
      }
      return transport.upload(...request);
    }
    return { ...transport, upload };
  }

  /** Left to chance, few reviews that hold a photo are settled. A correction here draws on the item that never runs out. */
  async function settleAReview(device) {
    const reviewId = random.pick(
      queueOf
        .get(device)
        .snapshot()
        .filter((photo) => photo.reviewId),
    )?.reviewId;
    const settler = random.chance(0.6) ? device : random.pick(world.devices);
    const type = settler.phone.view().review(reviewId)?.change.type;
    if (!type) return;
    const correction = {
      kind: "transaction",
      type,
      itemId: world.server.unit.plentyId,
      quantity: 1,
      toFrom: "Mechanic C",
      replaces: reviewId,
    };
    const dismissal = { kind: "review.dismiss", reviewId, note: "Not needed" };
    await settler.confirm({ ...(random.chance(0.7) ? correction : dismissal), clientId: uuid() });
  }

  async function opened(device) {
    const { phone } = device;
    const files = filesOf.get(device) ?? filesOf.set(device, new Map()).get(device);
    async function beforeWrite({ name, lasting, isRemoval }) {
      // A write to the phone's storage is what counts down to its crash.
      await phone.storage.removeMany(["nothing"]);
      if (lasting && isRemoval) world.watch(() => checkRemoval(name));
    }
    const openFolder = memoryFolders({ files, clock, beforeWrite });
    queueOf.set(device, openPhotoQueue(phone, { clock, openFolder, transport: transportOf(device) }));
    await queueOf.get(device).refresh();
  }

  return {
    opened,
    noteAcknowledged,
    /** That stops the queue, so another is opened. */
    clearCache: (device) =>
      queueOf
        .get(device)
        .clearCache()
        .then(() => opened(device)),

    async confirm(device, change, submit) {
      const parent = parentOf(change);
      if (!parent || !random.chance(parent.transactionId ? 0.3 : 0.7)) return submit();
      const { life } = device;
      const queue = queueOf.get(device);
      const drafts = [];
      const mark = (fate) => drafts.forEach(({ id }) => (taken.get(id).fate = fate));
      function abandon() {
        mark("abandoned");
        return queue.abandon(drafts);
      }
      for (let left = parent.transactionId ? 1 : random.between(1, 3); left; left--)
        drafts.push(await take(device, parent));
      if (random.chance(0.1)) return abandon();
      mark("confirming");
      try {
        await queue.confirm(drafts, parent, () => submit().then(() => mark("confirmed")));
      } catch (error) {
        if (!life.isOver) await abandon();
        throw error;
      }
    },

    async sync(device) {
      await device.attempt(() => queueOf.get(device).uploadOnce());
      await device.attempt(() => queueOf.get(device).withdrawOnce());
      if (world.isCalm) return;
      if (random.chance(0.1)) await device.attempt(() => removeAWaitingPhoto(device, { isUploading: false }));
      if (random.chance(0.2)) await removeAnUploadedPhoto(device);
      await settleAReview(device);
    },

    isSettled: () =>
      world.devices
        .map((device) => queueOf.get(device))
        .every((queue) => !queue.snapshot().some(({ ready }) => ready) && !queue.removals().untold.length),

    async check() {
      for (const device of world.devices) await settleAReview(device);
      for (const device of world.devices) await device.sync();
      await checkPhotos(world, { taken, acknowledged, filesOf, queueOf });
    },
  };
}
