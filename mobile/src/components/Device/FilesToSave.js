/** A phone opens its share sheet without a tap. */
export const FilesToSave = () => null;
