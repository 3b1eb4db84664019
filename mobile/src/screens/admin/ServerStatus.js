import { ErrorNotice, Notice, Spinner } from "../../components/Common";
import { useIsOffline } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { syncNow } from "../../stores/engines";

/** What an admin screen says of its load: that it needs a connection, why it failed, or that it is under way. */
export function ServerStatus({ load }) {
  const isOffline = useIsOffline();
  function retry() {
    syncNow();
    return load.reload();
  }
  if (isOffline || load.error?.status === 0) {
    const action = { label: t("common.retry"), onPress: retry };
    return <Notice tone="caution" icon="cloud-off" message={t("admin.needsConnection")} action={action} />;
  }
  if (load.error) return <ErrorNotice error={load.error} onRetry={load.reload} />;
  return load.loaded ? null : <Spinner />;
}
