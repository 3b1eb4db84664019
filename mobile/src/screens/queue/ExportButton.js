import { exportUnsent } from "../../actions/unsentExport";
import { ConfirmButton } from "../../components/Common";
import { t } from "../../i18n";
import { currentEngine } from "../../stores/engines";

/** Asks first, since exported changes are no longer applied by themselves. */
export function ExportButton({ entries }) {
  return (
    <ConfirmButton
      compact
      words="unsent.export"
      variant="secondary"
      icon="download"
      label={t("queue.export")}
      onConfirm={() => exportUnsent([{ scope: currentEngine().scope, entries }])}
    />
  );
}
