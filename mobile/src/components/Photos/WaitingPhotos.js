import { useTranslation } from "react-i18next";
import { isWaiting, useLocalPhotos } from "../../hooks/useLocalPhotos";
import { Card, Pill, Stack } from "../Common";
import { WaitingPhoto } from "./WaitingPhoto";

const failedFirst = (a, b) => (b.state === "failed") - (a.state === "failed");

/** The photos part of the Pending screen; nothing when none wait. */
export function WaitingPhotos() {
  const { t } = useTranslation();
  const photos = useLocalPhotos().filter(isWaiting).sort(failedFirst);
  if (!photos.length) return null;
  return (
    <Card title={t("photos.waitingTitle")} aside={<Pill label={String(photos.length)} />}>
      <Stack gap="gutter">
        {photos.map((photo) => (
          <WaitingPhoto key={photo.id} photo={photo} />
        ))}
      </Stack>
    </Card>
  );
}
