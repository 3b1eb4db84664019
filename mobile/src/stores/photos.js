export function startPhotos() {}

/** How many photos of the organization on screen are not yet uploaded. */
export const useWaitingPhotoCount = () => 0;

/** Every photo queue on this device with unsent photos, as `{scope, count}`, whoever is signed in. */
export const readUnsentPhotos = async () => [];
