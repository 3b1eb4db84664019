/** `{item}`: the gallery card of Item Detail. */
export const ItemGallery = () => null;
