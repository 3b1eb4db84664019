/** Decides when to try the resent changes that wait. */
import { setTimeout as pause } from "node:timers/promises";
import { hasWaitingChanges } from "../../database/queries/recovery.js";
import { tryEach } from "./waiting.js";

const IDLE_TRY_EVERY_MS = 60_000;
// Thousands may wait for a list to be imported again, and trying them must not take the server's time.
const TRIED_WITHOUT_REST = 200;
const REST_PER_MS_OF_WORK = 20;
// A phone gives up on a silent server. A longer try goes on after the answer.
const LONGEST_DELAY_OF_ANSWER_MS = 1000;

export function createWaitingRoom({ db, log }) {
  /**
   * For each organization known to have changes waiting: the people `heardFrom`, when the changes were `triedAt`, until
   * when to rest after that, the try that is `running`, and whether another is wanted after it.
   */
  const rooms = new Map();
  const startedAt = Date.now();
  const roomOf = (orgId) => rooms.get(orgId) ?? rooms.set(orgId, { heardFrom: new Set() }).get(orgId);

  async function tryWhileWanted(orgId, room) {
    let left;
    while (room.isWanted) {
      room.isWanted = false;
      const began = performance.now();
      left = await tryEach({ db, log }, orgId, { startedAt, heardFrom: room.heardFrom }).catch((error) => {
        log.error({ err: error, orgId }, "the changes that wait could not be tried");
        return Infinity;
      });
      const restMs = left > TRIED_WITHOUT_REST ? (performance.now() - began) * REST_PER_MS_OF_WORK : 0;
      Object.assign(room, { triedAt: Date.now(), restsUntil: performance.now() + restMs });
    }
    room.running = null;
    if (!left) rooms.delete(orgId);
  }

  function retry(orgId) {
    const room = roomOf(orgId);
    room.isWanted = true;
    room.running ??= tryWhileWanted(orgId, room);
    return Promise.race([room.running, pause(LONGEST_DELAY_OF_ANSWER_MS, null, { ref: false })]);
  }

  const hasRested = (room) => !room.running && !(room.restsUntil > performance.now());

  return {
    /** After a commit. A resent change is the likeliest to let others in, so it is always followed by a try. */
    async afterWrite(orgId, { hasResent }) {
      if (hasResent || (rooms.has(orgId) && hasRested(rooms.get(orgId)))) await retry(orgId);
    },

    /** Before a pull, which is what notices another process's writes and the passing of time. Resolves to whether it tried. */
    async beforePull({ orgId, userId }, { hasNothingToSend }) {
      if (!rooms.has(orgId) && !(await hasWaitingChanges(db, orgId))) return false;
      const room = roomOf(orgId);
      if (hasNothingToSend) room.heardFrom.add(userId);
      if (!hasRested(room) || Math.abs(Date.now() - room.triedAt) < IDLE_TRY_EVERY_MS) return false;
      await retry(orgId);
      return true;
    },

    settled: () => Promise.all([...rooms.values()].map(({ running }) => running)),
  };
}
