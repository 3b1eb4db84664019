import { useFirstPhotoOf } from "../../hooks/usePhotos";
import { size } from "../../styles/tokens";
import { IconSquare } from "../Common";
import { Thumbnail } from "./Thumbnail";

/** A 44-point square with the item's first photo, or else the icon. */
export function ItemThumbnail({ item, icon }) {
  const photo = useFirstPhotoOf({ itemId: item.id });
  if (!photo) return <IconSquare name={icon} size={size.touch} />;
  return <Thumbnail marked photo={photo} side={size.touch} icon={icon} />;
}
