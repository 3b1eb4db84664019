import { useState } from "react";
import { stopSharing } from "../../actions/sharedDevice";
import { Button, ConfirmDialog, Notice } from "../../components/Common";
import { usePendingCount } from "../../components/Sync/useSyncCounts";
import { t } from "../../i18n";

export function StopSharingButton() {
  const [isAsking, setAsking] = useState(false);
  const count = usePendingCount();
  return (
    <>
      <Button variant="dangerPlain" icon="log-out" label={t("shared.stop.action")} onPress={() => setAsking(true)} />
      <ConfirmDialog
        danger
        visible={isAsking}
        title={t("shared.stop.question")}
        message={t("shared.stop.consequence")}
        confirmLabel={t("shared.stop.action")}
        onConfirm={stopSharing}
        onCancel={() => setAsking(false)}
      >
        {count > 0 && <Notice tone="caution" message={t("shared.stop.unsent", { count })} />}
      </ConfirmDialog>
    </>
  );
}
