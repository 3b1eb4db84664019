/**
 * Clears away the files of removed photos and of uploads that never finished. A photo's file goes only because this
 * database says so, never for lacking a row: a server on the wrong or an older database must not empty the store.
 */
import { inTransaction } from "../../database/connection.js";
import {
  abandonedUploads,
  abandonUploadsStartedOutside,
  forgetUpload,
  noteFilesCleared,
  removedPhotosWithFiles,
} from "../../database/queries/photoFiles.js";
import { deleteWithdrawalsBefore } from "../../database/queries/photos.js";
import { photos } from "../../database/tables.js";
import { keysOfPhoto } from "./store.js";

const UPLOAD_ENDS_WITHIN_MS = 3600 * 1000;
// A backup that listed a photo just before its removal must still find the files.
const KEEP_REMOVED_MS = 24 * 3600 * 1000;
// No request arrives this late.
const KEEP_WITHDRAWALS_MS = 30 * 24 * 3600 * 1000;
const PHOTOS_PER_COMMIT = 200;

const removeFiles = (photoStore, photo) => Promise.all(Object.values(keysOfPhoto(photo)).map(photoStore.remove));

/** A commit can succeed though its answer is lost, so the database is asked before any file goes. */
export async function clearUpload({ db, photoStore }, upload) {
  const photo = await photos.byId(db, upload.orgId, upload.photoId);
  if (photo?.storageKey !== upload.storageKey) await removeFiles(photoStore, upload);
  await inTransaction(db, (trx) => forgetUpload(trx, upload.storageKey));
}

/** An upload is marked as abandoned before its files go. Should it still be running, it can then no longer commit. */
async function clearUnfinishedUploads(services, now) {
  const { db, photoStore } = services;
  const running = { from: now - UPLOAD_ENDS_WITHIN_MS, to: now + UPLOAD_ENDS_WITHIN_MS };
  await inTransaction(db, (trx) => abandonUploadsStartedOutside(trx, running));
  for (const upload of await abandonedUploads(db)) await clearUpload(services, upload);
  await photoStore.removeHalfWritten(running.from);
}

async function clearRemovedPhotos({ db, photoStore }, now) {
  for (;;) {
    const removed = await removedPhotosWithFiles(db, { before: now - KEEP_REMOVED_MS, limit: PHOTOS_PER_COMMIT });
    if (!removed.length) return;
    for (const photo of removed) await removeFiles(photoStore, photo);
    await inTransaction(db, async (trx) => {
      for (const photo of removed) await noteFilesCleared(trx, photo);
    });
  }
}

/** Safe to cut short, and to run in several processes at once. */
export async function clearPhotoFiles(services, now = Date.now()) {
  await clearRemovedPhotos(services, now);
  await clearUnfinishedUploads(services, now);
  await inTransaction(services.db, (trx) => deleteWithdrawalsBefore(trx, now - KEEP_WITHDRAWALS_MS));
}
