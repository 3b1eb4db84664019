import { useState } from "react";
import { submitChange } from "../../actions/queue";
import { usePhotoQueue } from "../../hooks/useLocalPhotos";
import { t } from "../../i18n";
import { newId } from "../../platform/ids";
import { ConfirmDialog } from "../Common";

/**
 * Gives `ask(photo)` and the `question` to render. Call it above the photo's own row: the question must stay, and its
 * answer hold, when the upload finishes and that row goes.
 */
export function useRemovalQuestion() {
  const queue = usePhotoQueue();
  const [photo, ask] = useState(null);
  async function remove() {
    if (photo.isOnServer) await submitChange({ kind: "photo.delete", clientId: newId(), photoId: photo.id });
    else await queue.remove(photo.id);
    ask(null);
  }
  const question = photo && (
    <ConfirmDialog
      danger
      title={t("photos.confirmRemove.title")}
      message={t(photo.isOnServer ? "photos.confirmRemove.uploaded" : "photos.confirmRemove.unsent")}
      confirmLabel={t("photos.remove")}
      onConfirm={remove}
      onCancel={() => ask(null)}
    />
  );
  return { ask, question };
}
