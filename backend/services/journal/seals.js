import { isoTime } from "#domain/clock.js";
import * as stored from "../../database/journal/entries.js";
import { firstDifference, linesBetween, seal, SEALED_FIELDS } from "../../database/journal/seal.js";
import { findOrganization } from "../../database/queries/organizations.js";

const asRow = (values) => Object.fromEntries(SEALED_FIELDS.map((field, at) => [field, values[at]]));

function describe({ madeAt }, values) {
  if (!values) return `the ledger lacks a line, or its seal was altered, at ${isoTime(madeAt)}`;
  const { id, nomenclature, createdAt } = asRow(values);
  return `transaction ${id} (${nomenclature}) of ${isoTime(createdAt)} is the first that differs from its seal`;
}

/** Recomputes one journal's marks. Resolves to words for the first that differs, if one does. */
async function findBreak(db, { orgId, version }) {
  let last = { mark: "", lastVersion: 0 };
  // There may be any number of lines that no entry covers, so only the first is read.
  async function findUnsealed(upTo) {
    const [line] = await linesBetween(db, orgId, last.lastVersion, upTo, 1);
    return line && describe(last, line);
  }

  for (let after = 0; after < version; after += stored.VERSIONS_PER_READ) {
    const entries = await stored.entriesBetween(db, orgId, after, after + stored.VERSIONS_PER_READ);
    if (!entries.length) continue;
    const unsealed = await findUnsealed(entries[0].firstVersion - 1);
    if (unsealed) return unsealed;
    const lines = await linesBetween(db, orgId, last.lastVersion, entries.at(-1).lastVersion);
    for (const entry of entries) {
      const next = lines.findIndex(([lineVersion]) => lineVersion > entry.lastVersion);
      const own = lines.splice(0, next < 0 ? lines.length : next);
      const { mark, checks } = seal({ ...entry, previous: last.mark }, own);
      if (mark !== entry.mark) return describe(entry, own[firstDifference(checks, entry.checks)]);
      last = entry;
    }
  }
  return findUnsealed(Number.MAX_SAFE_INTEGER);
}

/** Resolves to `{organization, finding}` for each chain of marks that is broken. */
export async function brokenSeals(db) {
  const broken = [];
  for (const journal of await stored.allJournals(db)) {
    const finding = await findBreak(db, journal);
    if (finding) broken.push({ organization: (await findOrganization(db, "id", journal.orgId))?.name, finding });
  }
  return broken;
}
