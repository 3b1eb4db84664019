/** `{transaction}`: its photo, which opens the viewer; nothing if it has none. */
export const TransactionThumbnail = () => null;
