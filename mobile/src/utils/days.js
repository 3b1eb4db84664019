// A day is written `2026-07-02`, and runs from midnight to midnight on this device's clock.

/** Stands in for typed text that is no day. `daySchema` refuses it. */
export const UNREADABLE_DAY = "?";

const twoDigits = (number) => String(number).padStart(2, "0");

export const dayOf = (date) => `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;

export function startOfDay(day, daysLater = 0) {
  const [year, month, date] = day.split("-").map(Number);
  return new Date(year, month - 1, date + daysLater);
}

export const timeZoneHere = () => Intl.DateTimeFormat().resolvedOptions().timeZone ?? "UTC";

/** Today here, by the server's clock. */
export const todayOf = (view) => dayOf(new Date(view.now()));
