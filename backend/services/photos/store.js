export const createPhotoStore = () => ({});
