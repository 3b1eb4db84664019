/** `{draft, item?}`: the photos of a form. In the item editor, `item` is the item being edited. */
export const PhotoField = () => null;
