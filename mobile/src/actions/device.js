import { ignoreFailure } from "../platform/ignoreFailure";
import { stayAboveKeyboard } from "../platform/keyboardSpace";
import { keepAppForOffline } from "../platform/offlineShell";
import { askToKeepStorage, isStorageKept } from "../platform/storageSafety";
import { useDevice } from "../stores/device";

export { isInIosBrowser } from "../platform/storageSafety";

const noteStorage = (isKept) => useDevice.setState({ mayBeErased: !isKept });

/** Resolves to whether the browser agreed. */
export async function protectStorage() {
  const isKept = await askToKeepStorage();
  noteStorage(isKept);
  return isKept;
}

export function startDevice() {
  keepAppForOffline({
    onUpdate: () => useDevice.setState({ hasUpdate: true }),
    onRefusal: (isRefused) => useDevice.setState({ needsSetUp: isRefused }),
  });
  stayAboveKeyboard();
  // Firefox's question can go unanswered for good, so the present state is noted first.
  ignoreFailure(isStorageKept().then(noteStorage).then(protectStorage));
}
