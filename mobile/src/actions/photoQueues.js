import { newId } from "../platform/ids";
import { ignoreFailure } from "../platform/ignoreFailure";
import { lock } from "../platform/lock";
import { syncChannel } from "../platform/otherTabs";
import { openFolder } from "../platform/photoFolder";
import { storage } from "../platform/storage";
import { openEngines, transportOf } from "../stores/engines";
import { canSync, keepsCacheOf, useSession } from "../stores/session";
import { prefixOf } from "../sync/keys";
import { systemClock } from "../sync/loop";
import { createPhotoQueue } from "../sync/photos/queue";

const queues = new Map();
const running = new Set();
// A form stays open when its session ends, though the engine and its queue are replaced.
const openDrafts = new Set();
const newsOf = (engine) => `${prefixOf(engine.scope)}photos`;

syncChannel.listen((news) => {
  for (const [engine, queue] of queues) if (newsOf(engine) === news) ignoreFailure(queue.refresh());
});

/** The photo queue that goes with a sync engine. It is opened when first asked for. */
export function photoQueueOf(engine) {
  if (!queues.has(engine)) {
    const queue = createPhotoQueue({
      engine,
      transport: transportOf(engine.scope).photos,
      clock: systemClock,
      onStored: () => syncChannel.announce(newsOf(engine)),
      ...{ storage, openFolder, lock, newId, openDrafts },
    });
    queues.set(engine, queue);
    ignoreFailure(queue.refresh());
  }
  return queues.get(engine);
}

/** A photo queue runs for as long as its engine is open. An organization that the user has left loses its cache. */
export function followEngines() {
  const session = useSession.getState();
  const open = openEngines();
  for (const [engine, queue] of queues) {
    if (open.includes(engine)) continue;
    queues.delete(engine);
    running.delete(engine);
    queue.stop();
    if (!keepsCacheOf(session, engine.scope.orgId)) ignoreFailure(queue.clearCache());
  }
  for (const engine of open) {
    if (running.has(engine) || !canSync(session) || !engine.snapshot().view.loaded) continue;
    running.add(engine);
    photoQueueOf(engine).start();
  }
}
