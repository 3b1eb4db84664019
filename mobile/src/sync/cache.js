import { PROTOCOL } from "@benchstock/domain/protocol.js";
import { BULKY_LISTS, LISTS } from "@benchstock/domain/records.js";
import { fromSegment, toSegments } from "./segments.js";
import { createTables } from "./tables.js";
import { upgradeTables } from "./upgrade.js";

const SEGMENTS_PER_READ = 8;
const SMALL_SEGMENT_ROWS = 100;
const MAX_SMALL_SEGMENTS = 40;
const MAX_STALE_BULKY_ROWS = 40;

/** An app drops the records that it does not know, so one that knows more must pull everything again. */
const FILLED_BY = `${PROTOCOL}: ${LISTS}`;

const select = (page, isWanted) =>
  Object.fromEntries(LISTS.map((table) => [table, (page[table] ?? []).filter((row) => isWanted(table, row))]));

const countRows = (page) => LISTS.reduce((sum, table) => sum + (page[table]?.length ?? 0), 0);

/**
 * The server's rows on this device, and the cursor that says how far they reach. The caller holds the storage lock.
 *
 * Rows are appended in segments and never rewritten in place. A pull therefore stores only what it brought, and
 * whichever writes a crash leaves undone, reading the segments in any order gives each row's newest stored version.
 */
export function createCache(storage, prefix, newId) {
  const segmentPrefix = `${prefix}rows/`;
  const bulkyPrefix = `${segmentPrefix}bulky-`;
  const positionKey = `${prefix}cursor`;

  let tables = createTables();
  let rowsPerSegment = new Map();
  let position = null;
  let isPartlyRead = false;

  const isBulkyKey = (key) => key.startsWith(bulkyPrefix);

  async function* readSegments(keys) {
    for (let from = 0; from < keys.length; from += SEGMENTS_PER_READ) {
      const some = keys.slice(from, from + SEGMENTS_PER_READ);
      const texts = await storage.getMany(some);
      yield some.map((key, at) => [key, fromSegment(texts[at])]);
    }
  }

  /** Reads what is stored, which another tab may have changed. Resolves to whether anything differs. */
  async function load({ withoutBulky = false } = {}) {
    const text = await storage.get(positionKey);
    // An unchanged position stays the same object, so that the queue need not be laid over the rows again.
    const stored = text === JSON.stringify(position) ? position : JSON.parse(text);
    const allKeys = stored ? await storage.keys(segmentPrefix) : [];
    const keys = allKeys.filter((key) => !withoutBulky || !isBulkyKey(key) || rowsPerSegment.has(key));
    const startOver = stored?.generation !== position?.generation || stored?.purge !== position?.purge;
    const counts = new Map(keys.map((key) => [key, rowsPerSegment.get(key)]));
    const pages = [];
    for await (const segments of readSegments(keys.filter((key) => startOver || !rowsPerSegment.has(key)))) {
      for (const [key, page] of segments) {
        counts.set(key, countRows(page));
        pages.push(page);
      }
    }
    const differs = startOver || pages.length > 0 || stored?.cursor !== position?.cursor;
    if (startOver) tables = createTables();
    pages.forEach(tables.merge);
    if (pages.length && !stored.filledBy) upgradeTables(tables);
    [rowsPerSegment, position, isPartlyRead] = [counts, stored, keys.length < allKeys.length];
    return differs;
  }

  async function append(page) {
    for (const { text, count, isBulky } of toSegments(page)) {
      const key = (isBulky ? bulkyPrefix : segmentPrefix) + newId();
      await storage.set(key, text);
      rowsPerSegment.set(key, count);
    }
  }

  async function clear() {
    await storage.removeMany([positionKey]);
    [tables, rowsPerSegment, position] = [createTables(), new Map(), null];
    await storage.removeMany(await storage.keys(segmentPrefix));
  }

  /** Rows first, the cursor last. */
  async function store(page, fields) {
    if (!position) await clear();
    // The generation tells other tabs that the cache was cleared since they read it.
    const nextPosition = { ...(position ?? { generation: newId(), filledBy: FILLED_BY }), ...fields };
    const news = select(page, tables.isNews);
    await append(news);
    await storage.set(positionKey, JSON.stringify(nextPosition));
    tables.merge(news);
    position = nextPosition;
  }

  async function rewrite(keys) {
    const kept = new Set();
    function isKept(table, { id, version }) {
      const current = tables.rows[table].get(id);
      if (current?.version !== version || kept.has(current)) return false;
      kept.add(current);
      return true;
    }
    for await (const segments of readSegments(keys)) {
      const joined = Object.fromEntries(
        LISTS.map((table) => [table, segments.flatMap(([, page]) => page[table] ?? [])]),
      );
      await append(select(joined, isKept));
      await storage.removeMany(segments.map(([key]) => key));
      for (const [key] of segments) rowsPerSegment.delete(key);
    }
  }

  /** A closed row goes only once it is the last version stored, or a crash could leave an open one behind. */
  async function rewriteAll() {
    await rewrite([...rowsPerSegment.keys()]);
    if (!tables.closedCount()) return;
    // Another tab may still hold such a row as open, and must read everything again.
    const purged = { ...position, purge: newId() };
    await storage.set(positionKey, JSON.stringify(purged));
    position = purged;
    tables.forgetClosed();
    await rewrite([...rowsPerSegment.keys()]);
  }

  /** Keeps the stored rows within about twice the live ones, in few segments. */
  async function compact() {
    const keys = [...rowsPerSegment.keys()];
    const rowsIn = (some) => some.reduce((sum, key) => sum + rowsPerSegment.get(key), 0);
    if (rowsIn(keys) > 2 * (tables.size() - tables.closedCount()) + SMALL_SEGMENT_ROWS) return rewriteAll();
    const bulky = keys.filter(isBulkyKey);
    const liveBulky = BULKY_LISTS.reduce((sum, list) => sum + tables.rows[list].size, 0);
    if (rowsIn(bulky) > liveBulky + MAX_STALE_BULKY_ROWS) await rewrite(bulky);
    const small = keys.filter((key) => !isBulkyKey(key) && rowsPerSegment.get(key) < SMALL_SEGMENT_ROWS);
    if (small.length > MAX_SMALL_SEGMENTS) await rewrite(small);
  }

  return {
    load,
    store,
    compact,
    clear,
    tables: () => tables,
    /** Whether the last `load` left the bulky rows for the next. */
    isPartlyRead: () => isPartlyRead,
    /** Whether another version of the app filled it. */
    isOutdated: () => !!position && position.filledBy !== FILLED_BY,
    /** `{cursor, complete, membership, organization, lastSync, syncedAt}` of the last stored page, or null. */
    position: () => position,
  };
}
