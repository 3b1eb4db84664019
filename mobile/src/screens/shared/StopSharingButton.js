import { stopSharing } from "../../actions/sharedDevice";
import { ConfirmButton, Notice } from "../../components/Common";
import { usePendingCount } from "../../components/Sync/useSyncCounts";
import { t } from "../../i18n";

export function StopSharingButton() {
  const count = usePendingCount();
  return (
    <ConfirmButton danger words="shared.stop" variant="dangerPlain" icon="log-out" onConfirm={stopSharing}>
      {() => count > 0 && <Notice tone="caution" message={t("shared.stop.unsent", { count })} />}
    </ConfirmButton>
  );
}
