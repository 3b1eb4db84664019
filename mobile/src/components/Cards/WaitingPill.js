import { t } from "../../i18n";
import { Pill } from "../Common";

/** The badge for join requests that an admin has yet to answer. */
export function WaitingPill({ count }) {
  return count > 0 ? <Pill tone="bad" label={t("dashboard.waiting", { count })} /> : null;
}
