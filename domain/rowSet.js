import { ABOVE, RECORDS, UP_TO } from "./records.js";

/** A look-up's columns with their values for a row or an example. */
export function lookUpValues(lookUp, example) {
  const columns = Object.keys(lookUp);
  const row = typeof example === "string" ? { [columns[0]]: example } : example;
  return columns.map((column) => lookUp[column](row));
}

const indexKey = (lookUp, example) => lookUpValues(lookUp, example).join("\n");

/** The same for two examples that ask for the same rows. */
export const lookUpKey = (lookUp, example) =>
  indexKey(lookUp, example) + (lookUp[ABOVE] ? `\n${example[lookUp[ABOVE]]}\n${example[lookUp[UP_TO]]}` : "");

/** One record's rows in memory: a Map by id, changed only by `put` and `drop`. An index is built when first used. */
export function createRowSet() {
  const rows = new Map();
  const indexes = new Map();

  function enter(index, lookUp, row) {
    const key = indexKey(lookUp, row);
    index.set(key, (index.get(key) ?? new Map()).set(row.id, row));
  }

  function unindex(id) {
    const row = indexes.size && rows.get(id);
    if (row) for (const [lookUp, index] of indexes) index.get(indexKey(lookUp, row)).delete(id);
  }

  return Object.assign(rows, {
    put(row) {
      unindex(row.id);
      rows.set(row.id, row);
      for (const [lookUp, index] of indexes) enter(index, lookUp, row);
    },
    drop(id) {
      unindex(id);
      rows.delete(id);
    },
    find(lookUp, example) {
      if (!indexes.has(lookUp)) {
        const index = new Map();
        for (const row of rows.values()) enter(index, lookUp, row);
        indexes.set(lookUp, index);
      }
      const alike = [...(indexes.get(lookUp).get(indexKey(lookUp, example))?.values() ?? [])];
      const { [ABOVE]: above, [UP_TO]: upTo } = lookUp;
      return above ? alike.filter((row) => row[above] > example[above] && !(row[upTo] > example[upTo])) : alike;
    },
  });
}

/** A row set for each record, by the name of its list. */
export const createRowSets = () => Object.fromEntries(Object.values(RECORDS).map(({ list }) => [list, createRowSet()]));

const ENTRIES = Object.entries(RECORDS).map(([name, { list, lookUps = {} }]) => [name, list, Object.entries(lookUps)]);

/**
 * What a change reads: `state.item(id)` and the like for each record, and each look-up under its own name.
 * `byId(list, id)` and `find(list, lookUp, example)` say where the rows come from.
 */
export function createState({ byId, find }) {
  const state = { source: { byId, find } };
  for (const [name, list, lookUps] of ENTRIES) {
    state[name] = (id) => (id ? byId(list, id) : undefined);
    for (const [title, lookUp] of lookUps) state[title] = (example) => (example ? find(list, lookUp, example) : []);
  }
  return state;
}

/** Empty row sets, and a state that sees whatever is put in them in place of the rows of a source. */
export function layOver(source) {
  const laid = createRowSets();
  const state = createState({
    byId: (list, id) => laid[list].get(id) ?? source.byId(list, id),
    find(list, lookUp, example) {
      const below = source.find(list, lookUp, example);
      if (!laid[list].size) return below;
      return below.filter(({ id }) => !laid[list].has(id)).concat(laid[list].find(lookUp, example));
    },
  });
  return { laid, state };
}
