import { useTranslation } from "react-i18next";
import { Pill } from "../Common";

/** The badge for join requests that an admin has yet to answer. */
export function WaitingPill({ count }) {
  const { t } = useTranslation();
  return count > 0 ? <Pill tone="bad" label={t("dashboard.waiting", { count })} /> : null;
}
