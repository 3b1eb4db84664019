import { exportUnsent, exportUnsentPhotos } from "../../actions/unsentExport";
import { useAction } from "../../hooks/useAction";
import { t } from "../../i18n";
import { membershipOf, useSession } from "../../stores/session";
import { ErrorNotice, Notice, Text } from "../Common";
import { StrandedList } from "./StrandedList";
import { useOwnUnsent } from "./useUnsent";

function ExportOffer({ rows, messageKey, fullLabel, onExport }) {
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

/** Unsent work for an organization that the user is not in. No server will take it, so it is read or exported. */
export function StrandedChanges() {
  const session = useSession();
  const queues = useOwnUnsent().filter(({ scope }) => !membershipOf(session, scope.orgId));
  const changes = queues.flatMap(({ entries }) => entries);
  const photos = queues.flatMap((queue) => queue.photos.map((photo) => ({ ...photo, scope: queue.scope })));
  return (
    <>
      <ExportOffer rows={changes} messageKey="queue.stranded" onExport={() => exportUnsent(queues)} />
      <ExportOffer
        rows={photos}
        messageKey="queue.strandedPhotos"
        fullLabel={t("queue.exportPhotos")}
        onExport={exportUnsentPhotos}
      />
      {queues.length > 0 && <Text tone="quiet">{t("unsent.ifAdmitted")}</Text>}
      {changes.length > 0 && <StrandedList entries={changes} />}
    </>
  );
}
