import { can } from "@benchstock/domain/permissions.js";
import { photoLimitOf } from "@benchstock/domain/photos.js";
import { confirmPhotos } from "../../actions/photoCapture";
import { usePhotosOf } from "../../hooks/usePhotos";
import { useSnapshot } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { Caption, Card, Stack, Text } from "../Common";
import { AddPhoto } from "./AddPhoto";
import { PhotoActions } from "./PhotoActions";
import { PhotoGrid } from "./PhotoGrid";
import { describeCount } from "./photoStates";
import { PhotoStatus } from "./PhotoStatus";
import { usePhotoCapture } from "./usePhotoCapture";
import { useRemovalQuestion } from "./useRemovalQuestion";

function Failure({ photo, number, total, onRemove }) {
  return (
    <Stack gap="xs">
      <Text variant="label">{t("photos.numbered", { number, total })}</Text>
      <PhotoStatus photo={photo} />
      <PhotoActions photo={photo} onRemove={onRemove} />
    </Stack>
  );
}

/** The gallery card of an item, or of one of its components. A photo taken here needs no form, and is queued at once. */
export function ItemGallery({ item, componentId }) {
  const parent = { itemId: item.id, componentId };
  const photos = usePhotosOf(parent);
  const capture = usePhotoCapture(parent, (draft) => confirmPhotos([draft], parent));
  const mayAdd = useSnapshot(({ view }) => can(view.actor, "addPhoto", item.sectionId)) && !item.deletedAt;
  const { ask, question } = useRemovalQuestion();
  const limit = photoLimitOf(parent);
  const add = mayAdd && <AddPhoto capture={capture} room={limit - photos.length} />;
  if (!photos.length && !capture.isPreparing) return add;
  return (
    <Card title={t("photos.title")} aside={photos.length > 0 && <Caption>{describeCount(photos, limit)}</Caption>}>
      <PhotoGrid photos={photos} isPreparing={capture.isPreparing} />
      {photos.map(
        (photo, at) =>
          photo.state === "failed" && (
            <Failure key={photo.id} photo={photo} number={at + 1} total={photos.length} onRemove={ask} />
          ),
      )}
      {add}
      {mayAdd && photos.length === limit && (
        <Caption>{t(componentId ? "photos.fullComponent" : "photos.full", { limit })}</Caption>
      )}
      {question}
    </Card>
  );
}
