import { hash, randomUUID } from "node:crypto";
import { isoTime } from "#domain/clock.js";
import { inTransaction } from "../connection.js";
import { noteWriteTime } from "../queries/writeTimes.js";
import { query } from "../table.js";
import { transactions } from "../tables.js";
import { ACCOUNTS, entryAt, journal } from "./entries.js";
import { storeRows } from "./rows.js";
import { seal, SEALED_FIELDS } from "./seal.js";

const sealedValuesOf = transactions.valuesOf(SEALED_FIELDS);

const HEAD_SQL = `select o.version, j.mark, j.madeAt from organizations o join journal j on j.orgId = o.id
  where o.id = ? and j.orgId = ? order by j.firstVersion desc limit 1`;

/**
 * Writing the organization's row first is what orders commits, on one file and across a cluster alike. Resolves to the
 * journal's `head`, and to what the organization's `counter` now says.
 */
async function takeTurn(trx, orgId, versions) {
  if (orgId === ACCOUNTS) {
    await query(trx, "replace into installation (name, value) values ('accountsTurn', ?)", [randomUUID()]);
    const { lastVersion, ...head } = await entryAt(trx, orgId);
    return { head: { ...head, version: lastVersion } };
  }
  await query(trx, "update organizations set version = version + ? where id = ?", [versions, orgId]);
  const [head] = await query(trx, HEAD_SQL, [orgId, orgId]);
  if (!head) return { head: { version: 0, mark: "", madeAt: 0 }, counter: 0 };
  return { head: { ...head, version: head.version - versions }, counter: head.version };
}

/** Each change takes a version. Other rows carry theirs. */
const lastVersionOf = (firstVersion, { changes = [], rows = [] }) =>
  rows.reduce((last, [, row]) => Math.max(last, row.version ?? 0), firstVersion + Math.max(changes.length - 1, 0));

/**
 * Runs `work(commit)` as the organization's only writer. It journals what it writes by
 * `commit.append({madeAt, changes?, rows?}, ledgerLines)`, which moves `commit.head` on. `versions` is a guess at how
 * many it will take.
 */
export const inCommit = (db, orgId, work, versions = 1) =>
  inTransaction(db, async (trx) => {
    const { head, counter } = await takeTurn(trx, orgId, versions);
    const entries = [];

    async function append({ madeAt, ...content }, ledgerLines = []) {
      const firstVersion = head.version + 1;
      const body = JSON.stringify(content);
      const digest = hash("sha256", body, "base64url").slice(0, 16);
      const entry = { orgId, firstVersion, madeAt, previous: head.mark, body, digest };
      Object.assign(entry, seal(entry, ledgerLines.map(sealedValuesOf)));
      entry.lastVersion = lastVersionOf(firstVersion, content);
      entries.push(entry);
      await noteWriteTime(trx, entry, head.madeAt);
      Object.assign(head, { version: entry.lastVersion, mark: entry.mark, madeAt });
    }

    const result = await work({ trx, orgId, head, append });
    await journal.insert(trx, entries);
    if (head.version !== counter) {
      await query(trx, "update organizations set version = ? where id = ?", [head.version, orgId]);
    }
    return result;
  });

/** For a write that is not a change. `work({trx, version, now, save})` writes by `save([table, row], …)`. */
export const asOnlyWriter = (db, orgId, work) =>
  inCommit(db, orgId, async ({ trx, head, append }) => {
    const [madeAt, rows] = [Date.now(), []];
    async function save(...some) {
      await storeRows(trx, some);
      rows.push(...some);
    }
    const result = await work({ trx, version: head.version + 1, now: isoTime(madeAt), save });
    if (rows.length) await append({ madeAt, rows });
    return result;
  });
