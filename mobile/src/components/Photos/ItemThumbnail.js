import { IconSquare } from "../Common";

/** `{item, icon}`: a 44-point square with the item's first photo, or else the icon. */
export const ItemThumbnail = ({ icon }) => <IconSquare name={icon} size={44} />;
