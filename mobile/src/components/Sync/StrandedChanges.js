import { useTranslation } from "react-i18next";
import { exportUnsent, exportUnsentPhotos } from "../../actions/unsentExport";
import { useAction } from "../../hooks/useAction";
import { membershipOf, useSession } from "../../stores/session";
import { ErrorNotice, Notice } from "../Common";
import { useOwnUnsent } from "./useUnsent";

function ExportOffer({ rows, messageKey, fullLabel, onExport }) {
  const { t } = useTranslation();
  const save = useAction(() => onExport(rows));
  if (!rows.length) return null;
  return (
    <>
      <Notice
        tone="caution"
        message={t(messageKey, { count: rows.length })}
        action={{ label: t("queue.export"), fullLabel, onPress: save.run }}
      />
      <ErrorNotice error={save.error} onRetry={save.retry} />
    </>
  );
}

/** Unsent work for an organization that the user was removed from. No server will take it, so it is exported. */
export function StrandedChanges() {
  const { t } = useTranslation();
  const session = useSession();
  const queues = useOwnUnsent().filter(({ scope }) => !membershipOf(session, scope.orgId));
  const changes = queues.flatMap(({ entries }) => entries);
  const photos = queues.flatMap((queue) => queue.photos.map((photo) => ({ ...photo, scope: queue.scope })));
  return (
    <>
      <ExportOffer rows={changes} messageKey="queue.stranded" onExport={exportUnsent} />
      <ExportOffer
        rows={photos}
        messageKey="queue.strandedPhotos"
        fullLabel={t("queue.exportPhotos")}
        onExport={exportUnsentPhotos}
      />
    </>
  );
}
