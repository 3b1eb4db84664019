/** A smaller difference between two clocks is only the time that a request took. */
const NOISE_MS = 2000;

export const isoTime = (milliseconds) => new Date(milliseconds).toISOString();

/**
 * What must be added to a device's clock to get the server's, in milliseconds. The server's read `serverMs` while the
 * device's went from `askedMs` to `answeredMs`. No error, or the one `known` so far, is kept if it fits.
 */
export function clockError({ askedMs, answeredMs = askedMs, serverMs, known = 0 }) {
  const fits = (error) => askedMs + error - NOISE_MS <= serverMs && serverMs <= answeredMs + error + NOISE_MS;
  return [0, known].find(fits) ?? serverMs - answeredMs;
}

/**
 * When something happened by the server's clock, as the `[earliest, latest]` that it can have been, from what a device's
 * clock read then. `error` is that clock's error now, and `lastSync` is `{at, error}` from the device's last contact
 * before it happened. The clock may have been set in between, so either error can be the right one. If neither fits,
 * it happened at any time since that contact.
 */
export function correctedTimes(readMs, { error, lastSync, nowMs }) {
  if (!lastSync || lastSync.at > nowMs) return Array(2).fill(Math.max(0, Math.min(readMs + error, nowMs)));
  const isPossible = (time) => time >= lastSync.at - NOISE_MS && time <= nowMs + NOISE_MS;
  const possible = [readMs + error, readMs + lastSync.error].filter(isPossible);
  const [earliest, latest] = possible.length
    ? [Math.min(...possible, nowMs), Math.min(Math.max(...possible), nowMs)]
    : [lastSync.at, nowMs];
  // Two measures of one error differ by as long as a request took.
  return [earliest, latest - earliest > NOISE_MS ? latest : earliest];
}
