import assert from "node:assert/strict";
import { kindOf } from "#domain/changes/index.js";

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
    timesSet: 0,
    now: () => clock.now() + own.error,
    set: () => Object.assign(own, { error: random.weighted(ERRORS), timesSet: own.timesSet + 1 }),
    /** The true time, and what the device could know of it from its `lastSync`. */
    moment: (lastSync) => ({
      time: clock.now(),
      timesSet: own.timesSet,
      lastError: lastSync && lastSync.error + own.error,
    }),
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

/** The time of the earlier change that a line's own tells of, if any. After a loss, an Undo may be back before that. */
function timeOfOriginal(sqlite, { kind, type, isUndo, undoes, result, incidentId, replaces }, line) {
  const rowOf = (table, id) => sqlite.prepare(`select * from ${table} where id = ?`).get(id ?? "");
  const undoneId = result === "undone" ? incidentId : (isUndo || kind === "loan.fit") && undoes;
  const undone = undoneId && rowOf("transactions", rowOf("reviews", undoneId)?.settledBy ?? undoneId);
  if (undone?.version < line.version) return undone.occurredAt;
  const isDatedAnew = kindOf({ kind }).movesNoStock || (type === "adjust" && !undoes);
  return replaces && !isDatedAnew ? Date.parse(JSON.parse(rowOf("reviews", replaces).change).occurredAt) : undefined;
}

/**
 * The ledger dates each transaction when it happened, whatever its phone's clock said. A clock that was set just before
 * or since leaves two times, of which it takes the earlier. If it was set both before and since, neither is the true one.
 */
export function checkTimes({ server: { sqlite }, devices, clock: serverClock }) {
  const lineOf = sqlite.prepare("select * from transactions where id = ?");
  for (const { confirmedAt, clock } of devices) {
    for (const [change, { time, timesSet, lastError }] of confirmedAt) {
      const { kind, clientId, occurredAt } = change;
      const line = lineOf.get(clientId);
      // A count's lines are dated when the shelf was seen, which the simulation of the shelf holds against its world.
      if (!line || kind.startsWith("count.") || kind === "surplus.settle") continue;
      const dated = line.occurredAt;
      const stated = timeOfOriginal(sqlite, change, line) ?? (occurredAt && Date.parse(occurredAt));
      const [wasKnown, hasStood] = [Math.abs(lastError) < LONGEST_REQUEST_MS, timesSet === clock.timesSet];
      const isSure = hasStood && (wasKnown || lastError === undefined);
      const [earliest, latest] = stated
        ? [stated, stated]
        : [isSure ? time : 0, wasKnown || hasStood ? time : serverClock.now()];
      const slack = stated ? 0 : LONGEST_REQUEST_MS;
      assert.ok(
        dated >= earliest - slack && dated <= latest + slack,
        `a ${kind} is dated ${dated - (stated || time)} ms off, by a clock ${clock.error} ms off: ${JSON.stringify(change)}`,
      );
    }
  }
}
