import { isWaiting, useLocalPhotos, usePhotoRemovals } from "../../hooks/useLocalPhotos";
import { t } from "../../i18n";
import { Card, Pill, Stack, Text } from "../Common";
import { useRemovalQuestion } from "./useRemovalQuestion";
import { WaitingPhoto } from "./WaitingPhoto";

const failedFirst = (a, b) => (b.state === "failed") - (a.state === "failed");

/** The photos part of the Pending screen; nothing when none wait. */
export function WaitingPhotos() {
  const photos = useLocalPhotos().filter(isWaiting).sort(failedFirst);
  const removed = usePhotoRemovals().untold.length;
  const { ask, question } = useRemovalQuestion();
  return (
    <>
      {photos.length + removed > 0 && (
        <Card title={t("photos.waitingTitle")} aside={<Pill label={String(photos.length + removed)} />}>
          <Stack gap="gutter">
            {photos.map((photo) => (
              <WaitingPhoto key={photo.id} photo={photo} onRemove={ask} />
            ))}
            {removed > 0 && <Text tone="quiet">{t("photos.removalWaits", { count: removed })}</Text>}
          </Stack>
        </Card>
      )}
      {question}
    </>
  );
}
