import { t } from "../i18n";
import { formatDate, formatDateTime } from "./dates";
import { dayOf, startOfDay } from "./days";

const DAYS_LATER = { today: 0, tomorrow: 1, week: 7 };

export const DUE_CHOICES = [...Object.keys(DAYS_LATER), "none"];
export const USUAL_DUE_CHOICE = "today";

export const endOfDay = (day, daysLater = 0) => new Date(startOfDay(day, daysLater + 1).getTime() - 1000).toISOString();

/** The `dueAt` of one of DUE_CHOICES, counted from `now`. Any other choice is a time already. */
export function dueAtOf(choice, now) {
  if (choice in DAYS_LATER) return endOfDay(dayOf(new Date(now)), DAYS_LATER[choice]);
  return choice === "none" ? null : choice;
}

/** The choice that gives a `dueAt`. */
export const dueChoiceOf = (dueAt, now) =>
  DUE_CHOICES.find((choice) => dueAtOf(choice, now) === (dueAt ?? null)) ?? dueAt;

/** A time that is the end of its day is written as the day. */
export const formatDueTime = (dueAt) =>
  dueAt === endOfDay(dayOf(new Date(dueAt))) ? formatDate(dueAt) : formatDateTime(dueAt);

/** "Due today", "Due 9 Jan 2027" or "No due date". */
export function describeDue(dueAt, now) {
  const choice = dueChoiceOf(dueAt, now);
  const isNamed = ["today", "tomorrow", "none"].includes(choice);
  return isNamed ? t(`loans.due.said.${choice}`) : t("loans.due.said.on", { time: formatDueTime(dueAt) });
}
