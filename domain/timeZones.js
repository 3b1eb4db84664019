const DAY_MS = 24 * 3600 * 1000;

/** Gives `offsetAt(moment)`: how many milliseconds a zone's clocks are ahead of UTC, at a whole minute. It is slow. */
export function offsetFinder(timeZone) {
  const numeric = { year: "numeric", month: "numeric", day: "numeric", hour: "numeric", minute: "numeric" };
  const format = new Intl.DateTimeFormat("en-US", { timeZone, hourCycle: "h23", ...numeric });
  return (moment) => {
    const [month, day, year, hour, minute] = format.format(moment).match(/\d+/g).map(Number);
    return Date.UTC(year, month - 1, day, hour % 24, minute) - moment;
  };
}

/** The last second of a day, in the zone of an `offsetFinder`. */
export function endOfDayBy(offsetAt, day) {
  const midnightInUtc = Date.parse(day) + DAY_MS;
  const roughly = midnightInUtc - offsetAt(midnightInUtc);
  // Some zones change their clocks at midnight.
  return new Date(midnightInUtc - offsetAt(roughly - 60_000) - 1000).toISOString();
}
