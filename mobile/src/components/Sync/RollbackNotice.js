import { useTranslation } from "react-i18next";
import { useView } from "../../hooks/useSnapshot";
import { formatDateTime } from "../../utils/dates";
import { Notice } from "../Common";

const SHOWN_FOR_MS = 7 * 24 * 3600 * 1000;

/** Tells admins, who alone are sent the time, that the database was put back to an earlier copy. */
export function RollbackNotice() {
  const { t } = useTranslation();
  const view = useView();
  const noticedAt = view.organization?.rolledBackAt;
  if (!noticedAt || Date.parse(view.now()) - Date.parse(noticedAt) > SHOWN_FOR_MS) return null;
  return (
    <Notice
      tone="caution"
      title={t("recovery.rolledBack.title")}
      message={t("recovery.rolledBack.message", { time: formatDateTime(noticedAt) })}
    />
  );
}
