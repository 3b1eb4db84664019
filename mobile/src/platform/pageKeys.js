/** A phone gives keys only to a text field. */
export const onPageKey = () => () => {};

/** On a phone the touches come through the views. */
export const onPageInput = () => () => {};
