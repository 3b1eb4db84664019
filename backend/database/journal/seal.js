/** An entry's mark is a hash of the mark before it, of the entry, and of the ledger lines that it wrote. */
import { hash } from "node:crypto";
import { crc32 } from "node:zlib";
import { query } from "../table.js";

/** Marks are stored and printed, so this list never changes. */
export const SEALED_FIELDS = [
  ..."version line id itemId serialId type quantity delta balance outDelta missingDelta".split(" "),
  ..."toFrom personId jobRef note userId userName correctedByName sectionId sectionName".split(" "),
  ..."nomenclature niin unitOfIssue serialNumber serialStatus occurredAt createdAt".split(" "),
  ..."loanId undoes transferId orderId handoverId pastDueOn".split(" "),
];
const CHECK_LENGTH = 4;

/** The lines after one version and up to another, each as its stored values. */
export async function linesBetween(db, orgId, after, upTo, most = Number.MAX_SAFE_INTEGER) {
  const sql = `select ${SEALED_FIELDS} from transactions where orgId = ? and version > ? and version <= ?
    order by version, line limit ?`;
  return (await query(db, sql, [orgId, after, upTo, most])).map(Object.values);
}

/** Gives an entry's `mark`, and a short check of each line, which tells the one that differs. */
export function seal({ previous, firstVersion, madeAt, digest }, lines) {
  const texts = lines.map((values) => JSON.stringify(values));
  const checks = texts.map((text) => crc32(text).toString(36).padStart(CHECK_LENGTH, "0").slice(-CHECK_LENGTH));
  const mark = hash("sha256", [previous, firstVersion, madeAt, digest, ...texts].join("\n"));
  return { mark: `s${mark.slice(0, 20)}`, checks: checks.join("") };
}

/** The place of the first line at which two entries' checks differ, or 0 if they are alike. */
export function firstDifference(one, other) {
  const at = [...one].findIndex((character, place) => character !== other[place]);
  return Math.floor(Math.max(at, 0) / CHECK_LENGTH);
}
