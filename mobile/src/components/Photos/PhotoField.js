import { photoLimitOf } from "@benchstock/domain/photos.js";
import { usePhotosOf } from "../../hooks/usePhotos";
import { t } from "../../i18n";
import { Field, Stack } from "../Common";
import { AddPhoto } from "./AddPhoto";
import { PhotoGrid } from "./PhotoGrid";
import { describeCount } from "./photoStates";

/** The photos of a form: those that its item or review already has, and the `draft`'s new ones. */
export function PhotoField({ draft, label }) {
  const { parent, drafts, capture } = draft;
  const saved = usePhotosOf(parent).filter(({ id }) => !drafts.some((photo) => photo.id === id));
  const photos = [...saved, ...drafts.map((photo) => ({ ...parent, ...photo, state: "draft" }))];
  const limit = photoLimitOf(parent);
  const isItems = !parent.transactionId;
  return (
    <Field
      label={label ?? t(isItems ? "photos.title" : "photos.optional")}
      hint={isItems && describeCount(photos, limit)}
    >
      <Stack gap="sm">
        <PhotoGrid photos={photos} isPreparing={capture.isPreparing} onRemoveDraft={draft.remove} />
        <AddPhoto capture={capture} room={limit - photos.length} />
      </Stack>
    </Field>
  );
}
