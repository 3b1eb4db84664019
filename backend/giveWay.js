import { setImmediate as nextTurn } from "node:timers/promises";

// A write takes several turns of the event loop. Given only one, it would wait through as many steps of the long work.
const TURNS = 8;

/** Between two steps of long work, lets the requests that have arrived run to their end. Idle turns cost microseconds. */
export async function giveWay() {
  for (let turn = 0; turn < TURNS; turn++) await nextTurn();
}
