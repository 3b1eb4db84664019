import { ignoreFailure } from "../platform/ignoreFailure";
import { storage } from "../platform/storage";
import { closeEngine, engineFor, onAnySnapshot, scopeOf } from "../stores/engines";
import { onSignOut } from "../stores/session";
import { prefixOf, storedScopes } from "../sync/keys";
import { recoverPickedPhotos } from "./photoCapture";
import { followEngines, photoQueueOf } from "./photoQueues";

async function clearCaches() {
  for (const scope of await storedScopes(storage)) {
    if (prefixOf(scope) !== prefixOf(scopeOf(scope.orgId))) continue;
    const engine = engineFor(scope.orgId);
    await photoQueueOf(engine).clearCache();
    await closeEngine(engine);
  }
}

export function startPhotos() {
  onAnySnapshot(followEngines);
  onSignOut(clearCaches);
  ignoreFailure(recoverPickedPhotos());
}
