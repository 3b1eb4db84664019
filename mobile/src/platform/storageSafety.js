/** A phone erases an app's data only with the app. */
export const isInIosBrowser = false;
export const askToKeepStorage = async () => true;
export const isStorageKept = async () => true;
