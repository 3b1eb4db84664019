import { randomUUID } from "node:crypto";
import os from "node:os";
import path from "node:path";
import { changeStamp } from "../../database/queries/backupFacts.js";
import { inTransaction } from "../../database/connection.js";
import { outageOf } from "../../database/engine.js";
import { amendSharedState, sharedStateOf } from "../../database/queries/installation.js";
import { ignoreFailure } from "../../ignoreFailure.js";
import { repeat } from "../../repeat.js";
import { inBackupTurn } from "../childTurns.js";
import { readBackup } from "./folder.js";
import { runBackupJob } from "./job.js";
import { sharesDiskWithData } from "./room.js";

const FIRST_CHECK_MS = 10_000;
const CHECK_EVERY_MS = 30_000;
const PRESUMED_DEAD_MS = 3 * CHECK_EVERY_MS;
const SHORTEST_GAP_MS = 3 * 60_000;
const USUAL_GAP_MS = 60 * 60_000;

/** A time in the future was written by a clock that was wrong, and must not hold anything up for long. */
const isWithin = (span, time) => Math.abs(Date.now() - time) < span;
const toIso = (time) => (time ? new Date(time).toISOString() : null);

/**
 * Makes the automatic backups. The processes of an installation take turns through one row, which holds:
 *
 * - `triedAt`, and `running: {id, aliveAt}` while a process is at work;
 * - `last: {at, stamp, host, folder}`, the latest backup, and `lastGoodAt`, the latest with no problem;
 * - `problem: {code, count, at}` of the latest try, and `sharesDisk`.
 */
export function createBackupSchedule({ db, settings, log }) {
  const stopping = new AbortController();
  let checking;
  // A database whose disk is full cannot record why it was not backed up.
  let unrecordedProblem;

  /** Stores the fields that `edit(state)` gives. Resolves to false if it gives none, or another process was first. */
  async function updateState(edit) {
    const state = await sharedStateOf(db, "backups");
    const fields = await edit(state);
    return !!fields && inTransaction(db, (trx) => amendSharedState(trx, "backups", state, fields));
  }

  const isGone = ({ host, folder }) =>
    host === os.hostname() && !(path.dirname(folder) === settings.backupDir && readBackup(folder));

  const isDue = ({ last, problem }, stamp) =>
    !last || isGone(last) || (!isWithin(USUAL_GAP_MS, last.at) && (!!problem || last.stamp !== stamp));

  async function backUp(id, at, stamp) {
    const whileOwn = (fields) => updateState(({ running }) => running?.id === id && fields);
    const showLife = () =>
      ignoreFailure(whileOwn({ running: { id, aliveAt: Date.now() } }), log, "a running backup was not recorded");
    let lastSign;
    const heartbeat = setInterval(() => (lastSign = showLife()), CHECK_EVERY_MS);
    const { folder, problem, warning } = await inBackupTurn(() => runBackupJob(settings, at, stopping.signal));
    clearInterval(heartbeat);
    await lastSign;
    if (stopping.signal.aborted && !folder) return whileOwn({ running: null, triedAt: 0 });
    if (problem) log.error({ folder, ...problem }, "a backup failed");
    else log.info({ folder, warning }, "backed up");
    await whileOwn({
      running: null,
      problem: problem ? { code: problem.code, count: problem.count, at } : null,
      sharesDisk: sharesDiskWithData(settings),
      ...(folder && { last: { at, stamp, host: os.hostname(), folder } }),
      ...(!problem && { lastGoodAt: at }),
    });
  }

  async function backUpIfDue() {
    const id = randomUUID();
    const at = Date.now();
    let stamp;
    const isOurTurn = await updateState(async (state) => {
      if (isWithin(SHORTEST_GAP_MS, state.triedAt) || isWithin(PRESUMED_DEAD_MS, state.running?.aliveAt)) return null;
      // It is read before the copy, so a change during it leads to another backup.
      stamp = await changeStamp(db);
      return stamp && isDue(state, stamp) && { triedAt: at, running: { id, aliveAt: at } };
    });
    unrecordedProblem = null;
    if (isOurTurn) await backUp(id, at, stamp);
  }

  function noteFailure(error) {
    if (!unrecordedProblem) log.error({ err: error }, "a backup failed");
    unrecordedProblem = { code: outageOf(error)?.code === "disk_full" ? "no_room" : "failed", at: Date.now() };
  }

  const check = () =>
    (checking ??= backUpIfDue()
      .catch(noteFailure)
      .finally(() => (checking = null)));

  return {
    check,
    start: () => repeat(check, { firstMs: FIRST_CHECK_MS, everyMs: CHECK_EVERY_MS, signal: stopping.signal }),
    async stop() {
      stopping.abort();
      await checking;
    },
    /** What an organization's admins may know. It names no folder, and nothing of another organization. */
    async status() {
      const state = await sharedStateOf(db, "backups");
      const problem = unrecordedProblem ?? state.problem;
      return {
        lastGoodAt: toIso(state.lastGoodAt),
        problem: problem ? { ...problem, at: toIso(problem.at) } : null,
        sharesDisk: state.sharesDisk ?? sharesDiskWithData(settings),
      };
    },
  };
}
