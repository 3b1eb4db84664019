import { useSnapshot } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { formatDateTime } from "../../utils/dates";
import { joinFacts } from "../../utils/quantities";
import { Caption, Fill, Pill, Row, Stack, Text } from "../Common";
import { PhotoActions } from "./PhotoActions";
import { describeState } from "./photoStates";
import { PhotoStatus } from "./PhotoStatus";
import { ThumbnailButton } from "./Thumbnail";

/** An unsent photo: what it is of, why it waits and, once it has failed, what can be done. */
export function WaitingPhoto({ photo, onRemove }) {
  const itemName = useSnapshot(({ view }) => view.item(photo.itemId)?.nomenclature);
  const kind = t(photo.transactionId ? "photos.forTransaction" : "photos.forItem");
  return (
    <Stack gap="sm">
      <Row>
        <ThumbnailButton photo={photo} name={kind} side={56} />
        <Fill>
          <Text variant="label" numberOfLines={2}>
            {itemName ?? photo.nomenclature ?? t("photos.unnamedItem")}
          </Text>
          <Caption>{kind}</Caption>
          <Caption>{joinFacts(photo.author?.displayName, formatDateTime(photo.takenAt))}</Caption>
        </Fill>
        <Pill {...describeState(photo)} />
      </Row>
      <PhotoStatus photo={photo} />
      {photo.state === "failed" && <PhotoActions photo={photo} onRemove={onRemove} />}
    </Stack>
  );
}
