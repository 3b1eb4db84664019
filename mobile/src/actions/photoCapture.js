import { Refusal } from "@benchstock/domain/errors.js";
import { compressPhoto, releasePicked } from "../platform/compressPhoto";
import { ignoreFailure } from "../platform/ignoreFailure";
import * as picker from "../platform/photoPicker";
import { storage } from "../platform/storage";
import { surrenderCatalogSpace } from "../stores/catalog";
import { currentEngine, engineFor, scopeOf } from "../stores/engines";
import { prefixOf } from "../sync/keys";
import { photoQueueOf } from "./photoQueues";

const PICKING_KEY = "photos/picking";

/** `reason` names the words for it, under `photos.problems`. */
export class CaptureError extends Error {
  constructor(reason, cause) {
    super(reason, { cause });
    this.reason = reason;
  }
}

const failAs = (reason) => (cause) => {
  throw new CaptureError(reason, cause);
};

async function withRoomMade(queue, write) {
  try {
    return await write();
  } catch (error) {
    if (error instanceof Refusal) throw error;
    // These can be downloaded again, and a new photo cannot.
    await Promise.all([queue.emptyCache(), surrenderCatalogSpace()].map(ignoreFailure));
    return write();
  }
}

const store = (queue, bytes) => withRoomMade(queue, () => queue.addDraft(bytes)).catch(failAs("noSpace"));

/** Queues drafts for a parent, together with any change that `submit` saves. */
export function confirmPhotos(drafts, { itemId, transactionId, replaces }, submit = () => {}) {
  const engine = engineFor(drafts[0].orgId);
  const queue = photoQueueOf(engine);
  const nomenclature = engine.snapshot().view.item(itemId)?.nomenclature;
  return withRoomMade(queue, () => queue.confirm(drafts, { itemId, transactionId, replaces, nomenclature }, submit));
}

/** One at a time, since each is decoded at full size. A bad file does not cost the others. */
async function makeDrafts(queue, picked, { room, onDraft }) {
  let problem = picked.length > room ? new CaptureError("tooMany") : null;
  for (const [at, image] of picked.entries()) {
    try {
      if (at < room) await onDraft(await store(queue, await compressPhoto(image).catch(failAs("unreadable"))));
    } catch (error) {
      problem = error;
    } finally {
      releasePicked(image);
    }
  }
  if (problem) throw problem;
}

async function pick(from, room) {
  if (from === "library") return picker.pickFromLibrary(room).catch(failAs("unreadable"));
  if (!(await picker.mayUseCamera())) throw new CaptureError("cameraDenied");
  return picker.pickFromCamera().catch(failAs("cameraFailed"));
}

async function pickAndOutlive(from, room, note) {
  if (!picker.pickerOutlivesApp) return pick(from, room);
  await ignoreFailure(storage.set(PICKING_KEY, JSON.stringify(note)));
  return pick(from, room).finally(() => ignoreFailure(storage.removeMany([PICKING_KEY])));
}

/**
 * Gets up to `room` photos `from` the "camera" or the "library", and hands each to `onDraft` once it is compressed and
 * in lasting storage. `onPicked()` says that the picker has closed and the work has begun.
 */
export async function capturePhotos({ from, parent, room, onPicked, onDraft }) {
  const engine = currentEngine();
  const picked = await pickAndOutlive(from, room, { scope: engine.scope, parent, room });
  if (picked.length) onPicked();
  await makeDrafts(photoQueueOf(engine), picked, {
    room,
    onDraft: (draft) => onDraft({ ...draft, orgId: engine.scope.orgId }),
  });
}

/** Keeps a photo that was taken while the system had closed the app. Its form is gone, so a person decides on it. */
export async function recoverPickedPhotos() {
  const note = JSON.parse(await storage.get(PICKING_KEY));
  if (!note) return;
  await storage.removeMany([PICKING_KEY]);
  const { scope, parent, room } = note;
  if (prefixOf(scope) !== prefixOf(scopeOf(scope.orgId))) return;
  const queue = photoQueueOf(engineFor(scope.orgId));
  const onDraft = (draft) => queue.confirm([draft], { itemId: parent.itemId, interrupted: true }, () => {});
  await makeDrafts(queue, await picker.pickedWhileClosed(), { room, onDraft });
}
