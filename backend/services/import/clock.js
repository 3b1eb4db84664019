import { endOfDayBy, offsetFinder } from "#domain/timeZones.js";

const MINUTE_MS = 60_000;

/** When an import `startedAt`, and by its caller's zone, if they gave one: their `utcOffset`, and a day's `dueAtOf`. */
export function clockIn(timeZone) {
  const startedAt = Date.now();
  // Noon in Greenwich is the same day almost everywhere.
  if (!timeZone) return { startedAt, dueAtOf: (day) => `${day}T12:00:00Z` };
  const offsetAt = offsetFinder(timeZone);
  const utcOffset = Math.round(offsetAt(startedAt - (startedAt % MINUTE_MS)) / MINUTE_MS);
  return { startedAt, utcOffset, dueAtOf: (day) => endOfDayBy(offsetAt, day) };
}
