import assert from "node:assert/strict";

const HOUR = 3600 * 1000;
const ERRORS = [
  [6, 0],
  [1, 2 * HOUR],
  [1, -24 * HOUR],
  [1, -27 * 365 * 24 * HOUR],
];
// An estimate of a clock's error is off by as long as a request took, and the world moves while one is on its way.
const LONGEST_REQUEST_MS = 15 * 60 * 1000;

/** A phone's clock, which may be wrong by hours or years, and may be set at any moment. */
export function createDeviceClock({ random, clock }) {
  const own = {
    ...clock,
    error: random.weighted(ERRORS),
    wasSet: false,
    now: () => clock.now() + own.error,
    set: () => Object.assign(own, { error: random.weighted(ERRORS), wasSet: true }),
  };
  return own;
}

/** Runs `work` with the server, which shares this process, on a clock that `work` moves. */
export async function withSimulatedTime(work) {
  const realNow = Date.now;
  // Well after the unit was stocked, however long this process has run.
  let now = realNow() + HOUR;
  Date.now = () => now;
  try {
    return await work({ now: () => now, pass: (milliseconds) => (now += milliseconds) });
  } finally {
    Date.now = realNow;
  }
}

/** The ledger dates each transaction when it happened, whatever its phone's clock said. */
export function checkTimes({ server: { sqlite }, devices }) {
  const dateOf = sqlite.prepare("select occurredAt from transactions where id = ?").pluck();
  for (const { confirmedAt, clock } of devices.filter((device) => !device.clock.wasSet)) {
    for (const [{ kind, clientId, occurredAt, isUndo, result, replaces, undoes }, time] of confirmedAt) {
      // What a count posts is dated when the shelf was seen, and an Undo or a correction with the original.
      const tellsOfEarlier = isUndo || replaces || result === "undone" || (kind === "loan.fit" && undoes);
      if (kind.startsWith("count.") || kind === "surplus.settle" || tellsOfEarlier) continue;
      const dated = occurredAt ? time : (dateOf.get(clientId) ?? time);
      assert.ok(
        Math.abs(dated - time) < LONGEST_REQUEST_MS,
        `a ${kind} is dated ${dated - time} ms off, by a clock ${clock.error} ms off`,
      );
    }
  }
}
