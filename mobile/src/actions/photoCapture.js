import { Refusal } from "@benchstock/domain/errors.js";
import { compressPhoto, releasePicked } from "../platform/compressPhoto";
import { ignoreFailure } from "../platform/ignoreFailure";
import * as picker from "../platform/photoPicker";
import { storage } from "../platform/storage";
import { currentEngine, engineFor, scopeOf } from "../stores/engines";
import { prefixOf } from "../sync/keys";
import { withRoomMade } from "./makeRoom";
import { photoQueueOf } from "./photoQueues";

const PICKING_KEY = "photos/picking";
// A photo that is too large to decode would otherwise end the app at every start.
const TRIES_TO_RECOVER = 2;

/** `reason` names the words for it, under `photos.problems`. `fileName` is the file at fault, where it has a name. */
class CaptureError extends Error {
  constructor(reason, { cause, fileName } = {}) {
    super(reason, { cause });
    Object.assign(this, { reason, fileName });
  }
}

const failAs = (reason, fileName) => (cause) => {
  throw new CaptureError(reason, { cause, fileName });
};

const store = (queue, bytes) => withRoomMade(() => queue.addDraft(bytes)).catch(failAs("noSpace"));

/** Queues drafts for a parent, together with any change that `submit` saves. */
export function confirmPhotos(drafts, { itemId, transactionId, componentId, replaces }, submit = () => {}) {
  const engine = engineFor(drafts[0].orgId);
  const queue = photoQueueOf(engine);
  const nomenclature = engine.snapshot().view.item(itemId)?.nomenclature;
  const [{ author }] = drafts;
  // A photo takes a while to prepare, and the next clerk may be at the screen by then.
  const submitAsAuthor = () =>
    engine.author()?.userId === author?.userId ? submit() : Promise.reject(new Refusal("signed_out"));
  const parent = { itemId, transactionId, componentId, replaces, nomenclature };
  return withRoomMade(() => queue.confirm(drafts, parent, submitAsAuthor, author));
}

/** One at a time, since each is decoded at full size. A bad file takes no room. Resolves to what went wrong. */
async function makeDrafts(queue, picked, { room, onDraft }) {
  const problems = [];
  for (const [at, image] of picked.entries()) {
    try {
      if (at - problems.length >= room) throw new CaptureError("tooMany");
      await onDraft(await store(queue, await compressPhoto(image).catch(failAs("unreadable", image.fileName))));
    } catch (error) {
      problems.push(error);
    } finally {
      releasePicked(image);
    }
  }
  return problems;
}

async function pick(from, room) {
  if (from === "library") return picker.pickFromLibrary(room).catch(failAs("unreadable"));
  if (!(await picker.mayUseCamera())) throw new CaptureError("cameraDenied");
  return picker.pickFromCamera().catch(failAs("cameraFailed"));
}

/** The note stays until the photos are stored, since the system may also close the app while it compresses one. */
async function withNoteForNextStart(note, work) {
  if (!picker.pickerOutlivesApp) return work();
  await ignoreFailure(storage.set(PICKING_KEY, JSON.stringify(note)));
  return work().finally(() => ignoreFailure(storage.removeMany([PICKING_KEY])));
}

/**
 * Gets up to `room` photos `from` the "camera" or the "library", and hands each to `onDraft` once it is compressed and
 * in lasting storage. `onPicked()` says that the picker has closed and the work has begun. Resolves to a list of errors.
 */
export function capturePhotos({ from, parent, room, onPicked, onDraft }) {
  const engine = currentEngine();
  const { scope } = engine;
  const author = engine.author();
  async function capture() {
    const picked = await pick(from, room);
    if (picked.length) onPicked();
    return makeDrafts(photoQueueOf(engine), picked, {
      room,
      onDraft: (draft) => onDraft({ ...draft, orgId: scope.orgId, author }),
    });
  }
  return withNoteForNextStart({ scope, author, parent, room, launchedAt: Date.now() }, capture).catch((error) => [
    error,
  ]);
}

/** Keeps a photo that was taken while the system had closed the app. Its form is gone, so a person decides on it. */
export async function recoverPickedPhotos() {
  const note = JSON.parse(await storage.get(PICKING_KEY));
  if (!note) return;
  const { scope, author, parent, room, launchedAt = 0, tries = 0 } = note;
  await withNoteForNextStart({ ...note, tries: tries + 1 }, async () => {
    const picked = await picker.pickedWhileClosed(launchedAt);
    if (tries >= TRIES_TO_RECOVER || prefixOf(scope) !== prefixOf(scopeOf(scope.orgId))) {
      return picked.forEach(releasePicked);
    }
    const queue = photoQueueOf(engineFor(scope.orgId));
    const onDraft = (draft) => queue.confirm([draft], { itemId: parent.itemId, interrupted: true }, () => {}, author);
    await makeDrafts(queue, picked, { room, onDraft });
  });
}
