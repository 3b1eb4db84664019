/** A phone has the app installed. */
export function keepAppForOffline() {}
