import { useFirstPhotoOf } from "../../hooks/usePhotos";
import { t } from "../../i18n";
import { space } from "../../styles/tokens";
import { ThumbnailButton } from "./Thumbnail";

/** A transaction's photo, which opens the viewer; nothing if it has none. */
export function TransactionThumbnail({ transaction }) {
  const parent = { itemId: transaction.itemId, transactionId: transaction.id };
  const photo = useFirstPhotoOf(parent);
  return (
    photo && (
      <ThumbnailButton
        marked
        style={{ marginLeft: space.sm }}
        photo={{ ...parent, ...photo }}
        name={t("photos.ofTransaction")}
      />
    )
  );
}
