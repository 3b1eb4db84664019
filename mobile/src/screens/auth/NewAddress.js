/** A phone carries its unsent work to a new address by itself. */
export const NewAddress = () => null;
