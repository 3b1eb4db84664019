import { can } from "@benchstock/domain/permissions.js";
import { photoLimitOf } from "@benchstock/domain/photos.js";
import { leadsDevice } from "@benchstock/domain/sharedDevices.js";
import { exportUnsentPhotos } from "../../actions/unsentExport";
import { useAction } from "../../hooks/useAction";
import { usePhotoQueue } from "../../hooks/useLocalPhotos";
import { usePhotosOf } from "../../hooks/usePhotos";
import { useView } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { currentEngine } from "../../stores/engines";
import { Button, ErrorNotice, Row } from "../Common";

/** The failures that the server decided or a network caused. For the others, sending the photo again cannot help. */
const WORTH_A_RETRY = ["fault", "refused", "tooLarge", "noParent", "quota"];

function useAllowedActions(photo) {
  const view = useView();
  const item = view.item(photo.itemId);
  const parent = { itemId: photo.itemId };
  const hasRoom = usePhotosOf(parent).filter(({ id }) => id !== photo.id).length < photoLimitOf(parent);
  const may = (action) => !!item && !item.deletedAt && can(view.actor, action, item.sectionId);
  if (photo.state === "uploaded") return { remove: photo.isOnServer && !photo.transactionId && may("removePhoto") };
  const hasFailed = photo.state === "failed";
  // Sending it anywhere else would be a choice made in its author's name.
  if (photo.author && photo.author.userId !== view.actor.userId) {
    const isLeadsToSettle = leadsDevice(view.actor) && (hasFailed || view.isAway(photo.author));
    return { save: isLeadsToSettle && photo.reason !== "fileGone", remove: isLeadsToSettle };
  }
  const isLoose =
    photo.transactionId || photo.componentId
      ? !["fault", "fileGone", "quota"].includes(photo.reason)
      : photo.reason === "interrupted";
  return {
    retry: hasFailed && WORTH_A_RETRY.includes(photo.reason),
    moveToItem: hasFailed && isLoose && hasRoom && may("addPhoto"),
    save: hasFailed && photo.reason !== "fileGone",
    remove: hasFailed || !!photo.reviewId || !photo.transactionId,
  };
}

/** What may be done with a confirmed photo, as buttons; nothing if that is nothing. `onRemove` gets the photo. */
export function PhotoActions({ photo, onRemove }) {
  const queue = usePhotoQueue();
  const allowed = useAllowedActions(photo);
  const action = useAction((act) => act(photo.id));
  if (!Object.values(allowed).some(Boolean)) return null;

  const save = () => exportUnsentPhotos([{ ...photo, scope: currentEngine().scope }]);
  const button = (label, icon, onPress, variant = "secondary") => (
    <Button compact {...{ label: t(label), icon, onPress, variant }} />
  );
  return (
    <>
      <ErrorNotice error={action.error} onRetry={action.retry} />
      <Row wrap gap="sm">
        {allowed.retry && button("common.retry", "refresh-cw", () => action.run(queue.retry))}
        {allowed.moveToItem && button("photos.keepOnItem", "plus", () => action.run(queue.moveToItem))}
        {allowed.save && button("photos.saveCopy", "download", () => action.run(save))}
        {allowed.remove && button("photos.remove", "trash-2", () => onRemove(photo), "dangerPlain")}
      </Row>
    </>
  );
}
