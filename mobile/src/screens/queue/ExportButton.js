import { useState } from "react";
import { exportUnsent } from "../../actions/unsentExport";
import { Button, ConfirmDialog } from "../../components/Common";
import { t } from "../../i18n";
import { currentEngine } from "../../stores/engines";

/** Asks first, since exported changes are no longer applied by themselves. */
export function ExportButton({ entries }) {
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  return (
    <>
      <Button compact variant="secondary" icon="download" label={t("queue.export")} onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        title={t("unsent.export.question")}
        message={t("unsent.export.consequence")}
        confirmLabel={t("unsent.export.confirm")}
        onConfirm={() => exportUnsent([{ scope: currentEngine().scope, entries }]).then(close)}
        onCancel={close}
      />
    </>
  );
}
