import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { membershipOf, useSession } from "../../stores/session";
import { exportUnsent } from "../../stores/unsentExport";
import { ErrorNotice, Notice } from "../Common";
import { useOwnUnsent } from "./useUnsent";

/** Unsent changes for an organization that the user was removed from. No server will take them, so they are exported. */
export function StrandedChanges() {
  const { t } = useTranslation();
  const session = useSession();
  const entries = useOwnUnsent().flatMap(({ scope, entries = [] }) =>
    membershipOf(session, scope.orgId) ? [] : entries,
  );
  const save = useAction(() => exportUnsent(entries));
  if (!entries.length) return null;
  return (
    <>
      <Notice
        tone="caution"
        message={t("queue.stranded", { count: entries.length })}
        action={{ label: t("queue.export"), onPress: save.run }}
      />
      <ErrorNotice error={save.error} onRetry={save.retry} />
    </>
  );
}
