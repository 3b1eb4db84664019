const preparedOn = new WeakMap();

/** Screens are checked hundreds of times in a run, so each statement is prepared once for each database. */
export function statement(sqlite, sql) {
  const prepared = preparedOn.get(sqlite) ?? preparedOn.set(sqlite, new Map()).get(sqlite);
  return prepared.get(sql) ?? prepared.set(sql, sqlite.prepare(sql)).get(sql);
}
