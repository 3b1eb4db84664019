// Safari spares a Home Screen app, whatever it answers here. Plain HTTP has no `navigator.storage`.
const isOnIosHomeScreen = navigator.standalone === true;
/** There, what is stored does not follow the app to the Home Screen. */
export const isInIosBrowser = navigator.standalone === false && navigator.maxTouchPoints > 0;

/** Whether the browser has promised not to erase what the app stores. */
export const isStorageKept = async () => isOnIosHomeScreen || !!(await navigator.storage?.persisted());

/** Resolves to the browser's answer. Firefox asks the person first. */
export const askToKeepStorage = async () => isOnIosHomeScreen || !!(await navigator.storage?.persist());
