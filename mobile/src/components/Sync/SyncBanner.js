import { memo } from "react";
import { useFailedPhotoCount } from "../../hooks/useLocalPhotos";
import { useIsOffline, useSnapshot } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { canReloadApp, reloadApp } from "../../platform/offlineShell";
import { unreadDismissalIds, useReadDismissals } from "../../stores/readDismissals";
import { useSeenReviews } from "../../stores/seenReviews";
import { useSession } from "../../stores/session";
import { useHasUnsavedInput } from "../../stores/unsavedInput";
import { Notice } from "../Common";
import { DeviceStrips } from "../Device/DeviceStrips";
import { Strip } from "./Strip";
import { ownRefusalIds, usePendingCount } from "./useSyncCounts";

const VERSION_MISMATCHES = ["app_outdated", "server_outdated"];

/** The server answers, but takes no changes. When the versions differ, it says which side to update. */
function PausedStrip({ count }) {
  const code = useSnapshot(({ error }) => error?.code);
  const reason = useSnapshot(({ error }) => error?.message);
  const needsReload = code === "app_outdated" && canReloadApp;
  const isTyping = useHasUnsavedInput(needsReload);
  if (needsReload && !isTyping) {
    return <Strip tone="caution" icon="download" message={t("device.outdated")} onPress={reloadApp} />;
  }
  const message = VERSION_MISMATCHES.includes(code) ? reason : t("queue.banner.paused", { count });
  return <Strip tone="caution" icon="pause-circle" screen="Pending" message={message} />;
}

export const SyncBanner = memo(function SyncBanner() {
  const count = usePendingCount();
  const isOffline = useIsOffline();
  const isPaused = useSnapshot(({ error }) => !!error) && !isOffline;
  const seen = useSeenReviews();
  const unseenCount = useSnapshot(({ view }) => ownRefusalIds(view).filter((id) => !seen[id]).length);
  const read = useReadDismissals();
  const dismissedCount = useSnapshot(({ view }) => unreadDismissalIds(view, read).length);
  const setAsideCount = useSnapshot(({ view }) => view.setAsideCount);
  const leftCount = useSnapshot(({ view }) => view.leftCount);
  const failedPhotoCount = useFailedPhotoCount();
  const hasEnded = useSession((session) => session.ended);
  if (hasEnded) return <Notice tone="caution" message={t("queue.banner.ended")} style={{ borderRadius: 0 }} />;
  return (
    <>
      {isOffline && (
        <Strip tone="caution" icon="cloud-off" screen="Pending" message={t("queue.banner.offline", { count })} />
      )}
      {isPaused && <PausedStrip count={count} />}
      {setAsideCount > 0 && !isOffline && !isPaused && (
        <Strip
          tone="caution"
          icon="alert-triangle"
          screen="Pending"
          message={t("loans.reviews.setAside", { count: setAsideCount })}
        />
      )}
      {leftCount > 0 && (
        <Strip tone="caution" icon="user-x" screen="Pending" message={t("shared.left.banner", { count: leftCount })} />
      )}
      {dismissedCount > 0 && !unseenCount && (
        <Strip
          tone="caution"
          icon="x-circle"
          screen="SettledReviews"
          message={t("loans.reviews.dismissedBanner", { count: dismissedCount })}
        />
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
      <DeviceStrips hasWaitingWork={count > 0 && (isOffline || isPaused || setAsideCount > 0)} />
    </>
  );
});
