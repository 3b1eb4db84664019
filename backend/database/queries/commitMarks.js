import { isoTime } from "#domain/clock.js";
import { randomBytes } from "node:crypto";
import { query } from "../table.js";
import { noteWriteTime } from "./writeTimes.js";

// An organization's first commit in each second gets a random mark, which stands for its versions until the next mark.
// A database that is put back to an earlier copy gives out the same versions again, but never with the same mark.

const UNMARKED = "m";
const markedSeconds = new WeakMap();

/**
 * Runs `commit(mark)`. `mark(trx, firstVersion)` resolves to the commit's time, and marks it if this process has not yet
 * marked that second.
 */
export async function withCommitMark(db, orgId, commit) {
  if (!markedSeconds.has(db)) markedSeconds.set(db, new Map());
  const seconds = markedSeconds.get(db);
  let second;
  const result = await commit(async (trx, firstVersion) => {
    const nowMs = Date.now();
    second = Math.floor(nowMs / 1000);
    if (seconds.get(orgId) === second) return isoTime(nowMs);
    const values = [orgId, firstVersion, UNMARKED + randomBytes(6).toString("hex")];
    await query(trx, "replace into commitMarks (orgId, firstVersion, mark) values (?, ?, ?)", values);
    await noteWriteTime(trx, orgId, isoTime(nowMs), firstVersion);
    return isoTime(nowMs);
  });
  seconds.set(orgId, second);
  return result;
}

export async function markOf(db, orgId, version) {
  const sql = "select mark from commitMarks where orgId = ? and firstVersion <= ? order by firstVersion desc limit 1";
  return (await query(db, sql, [orgId, version]))[0]?.mark ?? UNMARKED;
}
