import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Caption, EmptyState, Fill, IconButton, Pill, Row, Stack, Text, usePageTitle } from "../../components/Common";
import { PhotoActions } from "../../components/Photos/PhotoActions";
import { describeState } from "../../components/Photos/photoStates";
import { PhotoStatus } from "../../components/Photos/PhotoStatus";
import { useRemovalQuestion } from "../../components/Photos/useRemovalQuestion";
import { themedStyles } from "../../context/theme";
import { useGoBack } from "../../hooks/useGoBack";
import { usePhotosOf } from "../../hooks/usePhotos";
import { useSnapshot } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { pageColumn, space } from "../../styles/tokens";
import { formatDateTime } from "../../utils/dates";
import { joinFacts } from "../../utils/quantities";
import { PhotoStage } from "./PhotoStage";

/** The photo on show among `photos`. When it is removed, its neighbour takes its place. */
function useShownPhoto(photos, firstId) {
  const [chosen, choose] = useState({ id: firstId });
  const found = photos.findIndex(({ id }) => id === chosen.id);
  if (found >= 0 && found !== chosen.at) choose({ ...chosen, at: found });
  const at = found >= 0 ? found : Math.min(chosen.at, photos.length - 1);
  const step = (by) => photos[at + by] && choose({ id: photos[at + by].id, at: at + by });
  return { photo: photos[at], at, step };
}

export function PhotoViewerScreen({ route }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const { itemId, transactionId, componentId, photoId, draft } = route.params;
  const confirmed = usePhotosOf({ itemId, transactionId, componentId });
  const photos = draft ? [{ id: photoId, state: "draft" }] : confirmed;
  const { photo, at, step } = useShownPhoto(photos, photoId);
  const { ask, question } = useRemovalQuestion();
  const title = useSnapshot(({ view }) => view.item(itemId)?.nomenclature) ?? t("photos.photo");
  const name = photo && t("photos.numbered", { number: at + 1, total: photos.length });
  const time = photo?.takenAt ?? photo?.createdAt;
  const clearOfBars = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  usePageTitle(title);

  const stepButton = (by, icon, label) =>
    photos.length > 1 && (
      <IconButton icon={icon} label={t(label)} disabled={!photos[at + by]} onPress={() => step(by)} />
    );

  return (
    <GestureHandlerRootView role="main" style={[styles.page, clearOfBars]}>
      <Row style={styles.bar}>
        <IconButton icon="x" label={t("common.close")} onPress={goBack} />
        <Fill>
          <Text variant="label" role="heading" aria-level={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Caption aria-live="polite">{joinFacts(name, time && formatDateTime(time))}</Caption>
        </Fill>
      </Row>
      {photo ? (
        <>
          <PhotoStage key={photo.id} photoId={photo.id} name={name} onStep={step} />
          <Stack gap="sm" style={styles.bar}>
            <PhotoStatus photo={photo} />
            <Row gap="sm">
              <Fill>
                <Pill {...describeState(photo)} />
              </Fill>
              {stepButton(-1, "chevron-left", "photos.viewer.previous")}
              {stepButton(1, "chevron-right", "photos.viewer.next")}
            </Row>
            {!draft && <PhotoActions key={photo.id} photo={photo} onRemove={ask} />}
          </Stack>
        </>
      ) : (
        <EmptyState
          icon="image"
          message={t("photos.viewer.gone")}
          action={{ label: t("common.back"), onPress: goBack }}
        />
      )}
      {question}
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  bar: { ...pageColumn, paddingVertical: space.md },
}));
