/** A phone has the app installed, and takes its updates from outside. */
export function keepAppForOffline() {}
export const canReloadApp = false;
export const reloadApp = undefined;
