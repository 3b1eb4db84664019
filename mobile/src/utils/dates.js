import { t } from "../i18n";
import { startOfDay } from "./days";

// Making a formatter costs far more than using one, and lists format a time per row.
const dateFormat = new Intl.DateTimeFormat(undefined, { day: "numeric", month: "short", year: "numeric" });
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: "2-digit", minute: "2-digit", hourCycle: "h23" });

export const formatDate = (time) => dateFormat.format(new Date(time));
/** A calendar day, which no time zone moves. */
export const formatDay = (day) => formatDate(startOfDay(day));
const formatTime = (time) => timeFormat.format(new Date(time));
export const formatDateTime = (time) => `${formatDate(time)}, ${formatTime(time)}`;

/** How long ago a time was, such as "5 min ago". */
export function formatAge(time, now = Date.now()) {
  const minutes = Math.floor((now - new Date(time).getTime()) / 60_000);
  if (minutes < 1) return t("common.age.now");
  if (minutes < 60) return t("common.age.minutes", { count: minutes });
  if (minutes < 24 * 60) return t("common.age.hours", { count: Math.floor(minutes / 60) });
  return t("common.age.days", { count: Math.floor(minutes / (24 * 60)) });
}
