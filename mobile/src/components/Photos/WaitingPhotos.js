/** The photos part of the Pending screen; nothing when none wait. */
export const WaitingPhotos = () => null;
