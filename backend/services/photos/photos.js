import { v7 as uuid } from "uuid";
import { found, invalidField, Refusal } from "#domain/errors.js";
import { checkNewPhoto, haveSameParent } from "#domain/photos.js";
import { asOnlyWriter } from "../../database/counter.js";
import { findTransaction } from "../../database/ledger.js";
import { photosOfParent } from "../../database/photos.js";
import { items, photos } from "../../database/tables.js";
import { cleanImage } from "./image.js";
import { keysOfPhoto } from "./store.js";

/** Resolves to `{earlier}` for a repeat, or to the `{parent}` that has room for the photo. */
async function admit(db, member, upload) {
  const { orgId } = member;
  const earlier = await photos.byId(db, orgId, upload.id);
  if (earlier) {
    if (earlier.createdBy !== member.userId || !haveSameParent(earlier, upload)) throw new Refusal("id_taken");
    return { earlier };
  }
  const { transactionId = null } = upload;
  const transaction = transactionId && found(await findTransaction(db, orgId, transactionId));
  const parent = { itemId: transaction?.itemId ?? upload.itemId, transactionId };
  if (upload.itemId && upload.itemId !== parent.itemId)
    throw invalidField("itemId", "The transaction is another item's.");
  const item = await items.byId(db, orgId, parent.itemId);
  const { length: count } = await photosOfParent(db, orgId, parent);
  checkNewPhoto({ actor: member, parent, item, transaction, count });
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

/** A commit can succeed though its answer is lost, so the database is asked before any file goes. */
async function removeUnlessUsed({ db, photoStore, log }, { orgId, id, storageKey }) {
  try {
    if ((await photos.byId(db, orgId, id))?.storageKey === storageKey) return;
    await Promise.all(Object.values(keysOfPhoto({ storageKey })).map(photoStore.remove));
  } catch (error) {
    log.warn({ err: error, storageKey }, "an unused photo file was not removed");
  }
}

/** Stores the files and then the row. Each try has keys of its own, so one that loses a race harms no other. */
export async function addPhoto(services, member, upload, bytes) {
  const { db, photoStore } = services;
  const { orgId, userId } = member;
  const { earlier } = await admit(db, member, upload);
  if (earlier) return earlier;

  const image = await cleanImage(bytes);
  const photo = { id: upload.id, orgId, storageKey: `${orgId}/${uuid()}.jpg` };
  async function insertRow(trx, version) {
    const { earlier, parent } = await admit(trx, member, upload);
    if (earlier) return earlier;
    const { width, height } = image;
    const createdAt = new Date().toISOString();
    await photos.insert(trx, [{ ...photo, ...parent, version, width, height, createdBy: userId, createdAt }]);
    return photos.byId(trx, orgId, photo.id);
  }

  let stored;
  try {
    await putFiles(photoStore, keysOfPhoto(photo), image);
    stored = await asOnlyWriter(db, orgId, insertRow);
    return stored;
  } finally {
    if (stored?.storageKey !== photo.storageKey) await removeUnlessUsed(services, photo);
  }
}

/** `size` is "full" or "thumb". */
export async function readPhoto({ db, photoStore, log }, { orgId }, { id, size }) {
  const photo = await photos.byId(db, orgId, id);
  const key = keysOfPhoto(found(!photo?.deletedAt && photo))[size];
  const bytes = await photoStore.read(key);
  if (bytes) return bytes;
  log.error({ orgId, photoId: id, key }, "a photo's file is missing");
  throw new Refusal("not_found", { message: "This photo's file is missing. Tell whoever runs the server." });
}
