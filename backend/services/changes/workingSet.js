import { RECORDS } from "#domain/records.js";
import { createRowSet, createState, lookUpKey } from "#domain/rowSet.js";
import { rowsLike, rowsWithIds, saveRows } from "../../database/queries/records.js";

const BY_ID = "id";
/** What a row costs, against one that is read from the database. */
const WORK = { lookedAt: 0.05, written: 3 };

function entryOf(map, key, create) {
  if (!map.has(key)) map.set(key, create());
  return map.get(key);
}

function refuseUndeclared({ list }) {
  throw new Error(`A change read ${list} that its kind does not declare.`);
}

/** Reads the rows that some changes declare, lets the changes be decided in memory, and writes the results in sets. */
export function createWorkingSet(trx, orgId) {
  const rowSets = new Map();
  const rowsOf = (list) => entryOf(rowSets, list, createRowSet);
  const changed = new Map();
  const before = new Map();
  /** For each list by id, and for each look-up: the keys that have been read, and those still `wanted`. */
  const sources = new Map();
  const waiting = new Set();
  let work = 0;
  let unanswered = 0;

  const sourceOf = (list, lookUp) =>
    entryOf(sources, lookUp === BY_ID ? list : lookUp, () => ({ list, lookUp, read: new Set(), wanted: new Map() }));

  const stateThat = (onUnread) =>
    createState({
      byId(list, id) {
        const row = rowsOf(list).get(id);
        const source = row ? null : sourceOf(list, BY_ID);
        if (source && !source.read.has(id)) onUnread(source, id, id);
        return row;
      },
      find(list, lookUp, example) {
        const [source, key] = [sourceOf(list, lookUp), lookUpKey(lookUp, example)];
        if (!source.read.has(key)) onUnread(source, key, example);
        const found = rowsOf(list).find(lookUp, example);
        work += found.length * WORK.lookedAt;
        return found;
      },
    });

  const noting = stateThat((source, key, example) => {
    source.wanted.set(key, example);
    waiting.add(source);
    unanswered++;
  });
  noting.unansweredCount = () => unanswered;

  /** Resolves to false if it has stopped at `mostWork`. */
  async function fetch({ list, lookUp, read, wanted }, mostWork) {
    const asked = [...wanted.values()];
    work += asked.length;
    const room = Math.floor(mostWork - work);
    if (room <= 0) return false;
    const found = await (lookUp === BY_ID
      ? rowsWithIds(trx, orgId, list, asked)
      : rowsLike(trx, orgId, list, lookUp, asked, room));
    if (found.length >= room) return false;
    work += found.length;
    for (const row of found) if (!rowsOf(list).has(row.id)) rowsOf(list).put(row);
    for (const key of wanted.keys()) read.add(key);
    wanted.clear();
    return true;
  }

  /** Whether `reads(state)` asks for anything that has not been loaded. */
  function lacks(reads) {
    reads(noting);
    return waiting.size > 0;
  }

  return {
    state: stateThat(refuseUndeclared),

    /** How much has been done so far, in rows read. */
    work: () => work,

    /**
     * Loads what `reads(state)` asks for, and then what those rows lead it to ask for. Resolves to false if that is more
     * than `mostWork`, which leaves the set of no use.
     */
    async load(reads, mostWork = Number.MAX_SAFE_INTEGER) {
      while (lacks(reads)) {
        for (const source of waiting) if (!(await fetch(source, mostWork))) return false;
        waiting.clear();
      }
      return true;
    },

    /** Takes the rows of an effect. */
    apply(effect, version) {
      work += effect.length * WORK.written;
      for (const [record, row] of effect) {
        const { list } = RECORDS[record];
        const written = entryOf(changed, list, () => new Map());
        if (!written.has(row.id)) entryOf(before, list, () => new Map()).set(row.id, rowsOf(list).get(row.id));
        row.orgId = orgId;
        row.version = version;
        written.set(row.id, row);
        rowsOf(list).put(row);
      }
    },

    async flush() {
      for (const [list, written] of changed) await saveRows(trx, orgId, list, [...written.values()], before.get(list));
    },
  };
}
