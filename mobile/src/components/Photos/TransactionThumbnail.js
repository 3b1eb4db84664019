import { useTranslation } from "react-i18next";
import { useFirstPhotoOf } from "../../hooks/usePhotos";
import { space } from "../../styles/tokens";
import { ThumbnailButton } from "./Thumbnail";

/** A transaction's photo, which opens the viewer; nothing if it has none. */
export function TransactionThumbnail({ transaction }) {
  const { t } = useTranslation();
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
