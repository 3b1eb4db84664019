import { randomBytes } from "node:crypto";
import { query } from "./table.js";

// An organization's first commit in each second gets a random mark, which stands for its versions until the next mark.
// A database that is put back to an earlier copy gives out the same versions again, but never with the same mark.

const UNMARKED = "m";
const markedSeconds = new WeakMap();

/** Runs `commit(mark)`, where `mark(trx, firstVersion)` marks that commit if this process has not marked its second. */
export async function withCommitMark(db, orgId, commit) {
  if (!markedSeconds.has(db)) markedSeconds.set(db, new Map());
  const [seconds, second] = [markedSeconds.get(db), Math.floor(Date.now() / 1000)];
  const result = await commit((trx, firstVersion) => {
    if (seconds.get(orgId) === second) return;
    const values = [orgId, firstVersion, UNMARKED + randomBytes(6).toString("hex")];
    return query(trx, "replace into commitMarks (orgId, firstVersion, mark) values (?, ?, ?)", values);
  });
  seconds.set(orgId, second);
  return result;
}

export async function markOf(db, orgId, version) {
  const sql = "select mark from commitMarks where orgId = ? and firstVersion <= ? order by firstVersion desc limit 1";
  return (await query(db, sql, [orgId, version]))[0]?.mark ?? UNMARKED;
}
