import { MAX_SUGGESTIONS, searchTextOfName } from "#domain/catalog.js";
import { niinNames, niinRecords, niinUnits } from "../../database/queries/catalog.js";
import { updateCatalogState } from "../../database/queries/catalogJobs.js";

const niinsOf = (rows) => rows.map(({ niin }) => niin);

/** Keeps each NIIN's newest unit among those of the files that are being loaded. */
async function storeUnits(trx, rows, { fingerprint }) {
  const newest = await niinUnits.byKeys(trx, niinsOf(rows));
  const changed = new Map();
  for (const row of rows) {
    const held = changed.get(row.niin) ?? newest.get(row.niin);
    const isNewer = held?.fingerprint !== fingerprint || row.effective > held.effective;
    if (isNewer) changed.set(row.niin, { ...row, fingerprint });
  }
  await niinUnits.save(trx, [...changed.values()]);
}

async function indexNames(trx, records, before) {
  const moves = records
    .map(({ niin, nomenclature }) => ({ niin, to: nomenclature, from: before.get(niin)?.nomenclature }))
    .filter(({ from, to }) => from !== to)
    .map(({ niin, from, to }) => ({ niin, from: from && searchTextOfName(from), to: searchTextOfName(to) }));
  const texts = new Set(moves.flatMap(({ from, to }) => (from ? [from, to] : [to])));
  const stored = await niinNames.byKeys(trx, [...texts]);
  const lists = new Map([...texts].map((text) => [text, new Set(stored.get(text)?.niins.match(/\d{9}/g))]));
  for (const { niin, from, to } of moves) {
    lists.get(from)?.delete(niin);
    if (lists.get(to).size < MAX_SUGGESTIONS) lists.get(to).add(niin);
  }
  const names = [...lists].map(([searchText, niins]) => ({ searchText, niins: [...niins].join(" ") }));
  await niinNames.save(
    trx,
    names.filter(({ searchText, niins }) => stored.get(searchText)?.niins !== niins),
  );
}

const isSame = (a, b) => a.nomenclature === b?.nomenclature && a.fsc === b.fsc && a.unitOfIssue === b.unitOfIssue;

async function storeRecords(trx, rows, { state }) {
  const before = await niinRecords.byKeys(trx, niinsOf(rows));
  // Devices ask for what is past a stamp, so stamps rise in commit order even when the clock goes back.
  const stamp = Math.max(Date.now(), state.stamp + 1);
  const latest = new Map(rows.map((row) => [row.niin, row]));
  const changed = [...latest.values()].filter((row) => !isSame(row, before.get(row.niin)));
  if (!changed.length) return;
  for (const row of changed) row.stamp = stamp;
  await niinRecords.save(trx, changed);
  await indexNames(trx, changed, before);
  const added = changed.filter(({ niin }) => !before.has(niin)).length;
  await updateCatalogState(trx, { stamp, records: state.records + added });
}

async function storeNames(trx, rows, load) {
  const units = await niinUnits.byKeys(trx, niinsOf(rows));
  for (const row of rows) row.unitOfIssue = units.get(row.niin)?.unitOfIssue ?? "";
  await storeRecords(trx, rows, load);
}

/** How a page of each kind of file is stored: `(trx, rows, {state, fingerprint})`, as the catalog's only writer. */
export const STORE_PAGE = { units: storeUnits, names: storeNames, plain: storeRecords };
