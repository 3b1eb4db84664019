import { useLocalPhotos } from "../../hooks/useLocalPhotos";
import { t } from "../../i18n";
import { Caption, Row, Stack } from "../Common";
import { ThumbnailButton } from "./Thumbnail";

/** The photos on this device that wait with a refused change. */
export function ReviewPhotos({ review }) {
  const photos = useLocalPhotos().filter(({ reviewId }) => reviewId === review.id);
  const nameOf = (at) => t("photos.numbered", { number: at + 1, total: photos.length });
  if (!photos.length) return null;
  return (
    <Stack gap="xs">
      <Row wrap gap="sm">
        {photos.map((photo, at) => (
          <ThumbnailButton marked key={photo.id} photo={photo} name={nameOf(at)} side={56} />
        ))}
      </Row>
      <Caption>{t("photos.reviewHint", { count: photos.length })}</Caption>
    </Stack>
  );
}
