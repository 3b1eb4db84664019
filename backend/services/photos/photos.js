import { v7 as uuid } from "uuid";
import { found, invalidField, Refusal } from "#domain/errors.js";
import { checkNewPhoto, haveSameParent, PHOTO_QUOTA } from "#domain/photos.js";
import { inTransaction } from "../../database/connection.js";
import { asOnlyWriter } from "../../database/journal/commit.js";
import { findTransaction } from "../../database/queries/ledger.js";
import { finishUpload, noteUpload } from "../../database/queries/photoFiles.js";
import { countPhotosBy, photosOfParent } from "../../database/queries/photos.js";
import { items, kits, photos } from "../../database/tables.js";
import { ignoreFailure } from "../../ignoreFailure.js";
import { clearUpload } from "./clearing.js";
import { cleanImage } from "./image.js";
import { keysOfPhoto } from "./store.js";
import { refuseIfWithdrawn, withdrawalOf } from "./withdrawal.js";

const DAY_MS = 24 * 3600 * 1000;

/** Resolves to `{earlier}` for a repeat, or to the `{parent}` that has room. A row that lost its file is its own parent. */
async function admit(db, member, upload) {
  const { orgId } = member;
  const earlier = await photos.byId(db, orgId, upload.id);
  if (earlier) {
    if (earlier.createdBy !== member.userId || !haveSameParent(earlier, upload)) throw new Refusal("id_taken");
    return earlier.uploadState === "pending" ? { parent: earlier } : { earlier };
  }
  await refuseIfWithdrawn(db, member, upload);
  const { transactionId = null, componentId = null } = upload;
  const transaction = transactionId && found(await findTransaction(db, orgId, transactionId));
  const parent = { itemId: transaction?.itemId ?? upload.itemId, transactionId, componentId };
  if (upload.itemId && upload.itemId !== parent.itemId)
    throw invalidField("itemId", "The transaction is another item's.");
  const item = await items.byId(db, orgId, parent.itemId);
  const kit = componentId && (await kits.byId(db, orgId, parent.itemId));
  const { length: count } = await photosOfParent(db, orgId, parent);
  checkNewPhoto({ actor: member, parent, item, transaction, kit, count });
  return { parent };
}

async function putFiles(photoStore, keys, image) {
  // Both must have ended before either is cleaned up.
  const puts = await Promise.allSettled([
    photoStore.put(keys.full, image.full),
    photoStore.put(keys.thumb, image.thumb),
  ]);
  for (const put of puts) if (put.status === "rejected") throw put.reason;
}

async function checkQuota(db, { userId }) {
  const now = Date.now();
  const { kept, recent } = await countPhotosBy(db, userId, { from: now - DAY_MS, to: now });
  const refuse = (most) => new Refusal("quota_reached", { message: `An account can ${most}.` });
  if (kept >= PHOTO_QUOTA.kept) throw refuse(`keep ${PHOTO_QUOTA.kept.toLocaleString("en")} photos`);
  if (recent >= PHOTO_QUOTA.perDay) throw refuse(`add ${PHOTO_QUOTA.perDay.toLocaleString("en")} photos in 24 hours`);
}

/**
 * Notes the upload, stores the files, and then exchanges the note for the photo's row. Each try has storage keys of its
 * own, so one that loses a race harms no other.
 */
export async function addPhoto(services, member, upload, bytes) {
  const { db, photoStore, log } = services;
  const { orgId, userId } = member;
  const { earlier } = await admit(db, member, upload);
  if (earlier) return earlier;
  await checkQuota(db, member);

  const image = await cleanImage(bytes);
  const storageKey = `${orgId}/${uuid()}.jpg`;
  async function insertRow({ trx, version, now, save }) {
    const { earlier, parent } = await admit(trx, member, upload);
    if (earlier) return earlier;
    if (!(await finishUpload(trx, storageKey))) throw new Refusal("busy");
    const { width, height } = image;
    const created = { id: upload.id, orgId, createdBy: userId, createdAt: now };
    await save(["photos", { ...created, ...parent, storageKey, version, width, height }]);
    if (upload.withdrawalKey) await save(withdrawalOf(member, upload));
    return photos.byId(trx, orgId, upload.id);
  }

  const note = { storageKey, orgId, photoId: upload.id };
  await inTransaction(db, (trx) => noteUpload(trx, note));
  let stored;
  try {
    await putFiles(photoStore, keysOfPhoto(note), image);
    stored = await asOnlyWriter(db, orgId, insertRow);
    return stored;
  } finally {
    const isUnused = stored?.storageKey !== storageKey;
    if (isUnused) await ignoreFailure(clearUpload(services, note), log, "an unused photo file was not removed yet");
  }
}

/** `size` is "full" or "thumb". */
export async function readPhoto({ db, photoStore, log }, { orgId }, { id, size }) {
  const photo = await photos.byId(db, orgId, id);
  if (found(!photo?.deletedAt && photo).uploadState === "pending") {
    throw new Refusal("not_found", {
      message: "The server lost this photo. It comes back only if the device that took it still has it.",
    });
  }
  const key = keysOfPhoto(photo)[size];
  const bytes = await photoStore.read(key);
  if (bytes) return bytes;
  log.error({ orgId, photoId: id, key }, "a photo's file is missing");
  throw new Refusal("not_found", { message: "This photo's file is missing. Tell whoever runs the server." });
}
