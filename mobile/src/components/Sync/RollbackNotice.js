import { can, canSomewhere } from "@benchstock/domain/permissions.js";
import { goOnPastGap } from "../../actions/backups";
import { useView } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { formatDateTime } from "../../utils/dates";
import { ConfirmButton, Notice } from "../Common";

const SHOWN_FOR_MS = 7 * 24 * 3600 * 1000;

function HeldChanges({ count, isAdmin }) {
  return (
    <>
      <Notice tone="caution" title={t("recovery.held.title", { count })} message={t("recovery.held.message")} />
      {isAdmin && <ConfirmButton words="recovery.held" variant="secondary" onConfirm={goOnPastGap} />}
    </>
  );
}

/** Tells leads of changes that wait for a gap to be filled, and admins, who alone are sent the time, of a rollback. */
export function RollbackNotice() {
  const { organization, actor, now } = useView();
  const { heldChanges, rolledBackAt } = organization ?? {};
  if (heldChanges && canSomewhere(actor, "settleReviews")) {
    return <HeldChanges count={heldChanges} isAdmin={can(actor, "administer")} />;
  }
  if (!rolledBackAt || Date.parse(now()) - Date.parse(rolledBackAt) > SHOWN_FOR_MS) return null;
  return (
    <Notice
      tone="caution"
      title={t("recovery.rolledBack.title")}
      message={t("recovery.rolledBack.message", { time: formatDateTime(rolledBackAt) })}
    />
  );
}
