import { Image } from "expo-image";
import { ActivityIndicator, Animated, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { ErrorNotice, IconButton, Notice } from "../../components/Common";
import { usePhotoSource } from "../../hooks/usePhotos";
import { t } from "../../i18n";
import { palettes } from "../../styles/palettes";
import { space } from "../../styles/tokens";
import { useZoom } from "./useZoom";

function LoadFailure({ error, onRetry }) {
  if (error?.status === 404) return <Notice tone="bad" message={t("photos.viewer.missing")} />;
  if (error?.status !== 0) return <ErrorNotice error={error} onRetry={onRetry} />;
  const action = { label: t("common.retry"), onPress: onRetry };
  return <Notice tone="caution" icon="wifi-off" message={t("photos.viewer.offline")} action={action} />;
}

/** One photo on a dark ground, to pinch and swipe. Its thumbnail stands in until it has loaded. */
export function PhotoStage({ photoId, name, onStep }) {
  const { gestureFor, transform, isZoomed, toggle, onLayout, onLoad } = useZoom();
  const { source, error, retry, onError } = usePhotoSource(photoId, "full");
  const thumbnail = usePhotoSource(photoId, "thumb").source;
  const shown = source ?? thumbnail;
  return (
    <View style={styles.stage}>
      <GestureDetector gesture={gestureFor(onStep)}>
        <View testID="photo-stage" collapsable={false} style={StyleSheet.absoluteFill} onLayout={onLayout}>
          <Animated.View style={[styles.photo, { transform }]}>
            {shown && (
              <Image
                source={shown}
                accessible
                accessibilityLabel={name}
                contentFit="contain"
                cachePolicy="none"
                allowDownscaling={false}
                style={StyleSheet.absoluteFill}
                onLoad={onLoad}
                onError={onError}
              />
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      {!source && !error && (
        <ActivityIndicator aria-label={t("common.loading")} size="large" color={palettes.dark.accent} />
      )}
      <View style={styles.corner}>
        <LoadFailure error={error} onRetry={retry} />
        {source && (
          <IconButton
            icon={isZoomed ? "zoom-out" : "zoom-in"}
            label={t(isZoomed ? "photos.viewer.zoomOut" : "photos.viewer.zoomIn")}
            style={styles.zoom}
            onPress={toggle}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: "center", overflow: "hidden", backgroundColor: palettes.dark.page },
  // A browser would drag the image out of the page.
  photo: { flex: 1, pointerEvents: "none" },
  corner: { position: "absolute", left: space.md, right: space.md, bottom: space.md, pointerEvents: "box-none" },
  zoom: { alignSelf: "flex-end" },
});
