import { can } from "@benchstock/domain/permissions.js";
import { photoLimitOf } from "@benchstock/domain/photos.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { submitChange } from "../../actions/queue";
import { useAction } from "../../hooks/useAction";
import { usePhotoQueue } from "../../hooks/useLocalPhotos";
import { usePhotosOf } from "../../hooks/usePhotos";
import { useView } from "../../hooks/useSnapshot";
import { newId } from "../../platform/ids";
import { Button, ConfirmDialog, ErrorNotice, Row } from "../Common";
import { isUploading } from "./photoStates";

/** Why a photo has no parent to go to. Sending it again cannot help, but its item can take it. */
const ORPHANED = ["dismissed", "changeRefused", "interrupted", "noItem"];

function useAllowedActions(photo) {
  const view = useView();
  const item = view.item(photo.itemId);
  const parent = { itemId: photo.itemId };
  const hasRoom = usePhotosOf(parent).filter(({ id }) => id !== photo.id).length < photoLimitOf(parent);
  const may = (action) => !!item && !item.deletedAt && can(view.actor, action, item.sectionId);
  if (photo.state === "uploaded") return { remove: photo.isOnServer && !photo.transactionId && may("removePhoto") };
  const hasFailed = photo.state === "failed";
  const isLoose = photo.transactionId ? !["fault", "fileGone"].includes(photo.reason) : photo.reason === "interrupted";
  return {
    retry: hasFailed && !ORPHANED.includes(photo.reason),
    moveToItem: hasFailed && isLoose && hasRoom && may("addPhoto"),
    remove: hasFailed || !!photo.reviewId || (!photo.transactionId && !isUploading(photo)),
  };
}

/** What may be done with a confirmed photo, as buttons; nothing if that is nothing. */
export function PhotoActions({ photo }) {
  const { t } = useTranslation();
  const queue = usePhotoQueue();
  const allowed = useAllowedActions(photo);
  const action = useAction((act) => act(photo.id));
  const [isAsking, setIsAsking] = useState(false);
  if (!Object.values(allowed).some(Boolean)) return null;

  async function remove() {
    if (photo.isOnServer) await submitChange({ kind: "photo.delete", clientId: newId(), photoId: photo.id });
    else await queue.remove(photo.id);
    setIsAsking(false);
  }

  const button = (label, icon, onPress, variant = "secondary") => (
    <Button compact {...{ label: t(label), icon, onPress, variant }} />
  );
  return (
    <>
      <ErrorNotice error={action.error} onRetry={action.retry} />
      <Row wrap gap="sm">
        {allowed.retry && button("common.retry", "refresh-cw", () => action.run(queue.retry))}
        {allowed.moveToItem && button("photos.keepOnItem", "plus", () => action.run(queue.moveToItem))}
        {allowed.remove && button("photos.remove", "trash-2", () => setIsAsking(true), "dangerPlain")}
      </Row>
      <ConfirmDialog
        danger
        visible={isAsking}
        title={t("photos.confirmRemove.title")}
        message={t(photo.isOnServer ? "photos.confirmRemove.uploaded" : "photos.confirmRemove.unsent")}
        confirmLabel={t("photos.remove")}
        onConfirm={remove}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
