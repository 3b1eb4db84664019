/** `{review}`: the photos that wait with a refused change. */
export const ReviewPhotos = () => null;
