import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useColors } from "../../context/theme";
import { useFailedPhotoCount } from "../../hooks/useLocalPhotos";
import { useIsOffline, useSnapshot } from "../../hooks/useSnapshot";
import { useSeenReviews } from "../../stores/seenReviews";
import { useSession } from "../../stores/session";
import { toneColors } from "../../styles/palettes";
import { pageColumn, space } from "../../styles/tokens";
import { Fill, Icon, Notice, Text, Touchable } from "../Common";
import { ownRefusalIds, usePendingCount } from "./useSyncCounts";

const line = { ...pageColumn, flexDirection: "row", alignItems: "center", gap: space.sm };

function Strip({ tone, icon, message, screen }) {
  const navigation = useNavigation();
  const backgroundColor = toneColors(useColors(), tone).ground;
  return (
    <View role="status" aria-live="polite" style={{ backgroundColor }}>
      <Touchable style={line} onPress={() => navigation.navigate(screen)}>
        <Icon name={icon} size={18} tone={tone} />
        <Fill>
          <Text variant="label" tone={tone}>
            {message}
          </Text>
        </Fill>
        <Icon name="chevron-right" size={18} tone={tone} />
      </Touchable>
    </View>
  );
}

export const SyncBanner = memo(function SyncBanner() {
  const { t } = useTranslation();
  const count = usePendingCount();
  const isOffline = useIsOffline();
  const isPaused = useSnapshot(({ error }) => !!error) && !isOffline;
  const seen = useSeenReviews();
  const unseenCount = useSnapshot(({ view }) => ownRefusalIds(view).filter((id) => !seen[id]).length);
  const failedPhotoCount = useFailedPhotoCount();
  const hasEnded = useSession((session) => session.ended);
  if (hasEnded) return <Notice tone="caution" message={t("queue.banner.ended")} style={{ borderRadius: 0 }} />;
  return (
    <>
      {isOffline && (
        <Strip tone="caution" icon="cloud-off" screen="Pending" message={t("queue.banner.offline", { count })} />
      )}
      {isPaused && (
        <Strip tone="caution" icon="pause-circle" screen="Pending" message={t("queue.banner.paused", { count })} />
      )}
      {unseenCount > 0 && (
        <Strip
          tone="bad"
          icon="alert-circle"
          screen="Reviews"
          message={t("queue.banner.refused", { count: unseenCount })}
        />
      )}
      {failedPhotoCount > 0 && !isOffline && (
        <Strip
          tone="bad"
          icon="image"
          screen="Pending"
          message={t("photos.failedCount", { count: failedPhotoCount })}
        />
      )}
    </>
  );
});
