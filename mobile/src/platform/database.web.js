import { openDB } from "idb";

const underWay = new Set();

// WebKit freezes a page that is left, to come back to. A transaction frozen with it blocks the next page for good.
window.addEventListener("pagehide", () => {
  for (const transaction of underWay) {
    try {
      transaction.abort();
    } catch {
      // It was already committing.
    }
  }
});

/**
 * An IndexedDB database, opened when first used and again if the browser drops it. Gives a function that runs one
 * transaction: `makeRequests` gets the stores and lists its requests, and their results are resolved to.
 * "strict" answers only once a write is on disk, so a confirmed change outlives a power cut.
 */
export function openDatabase(name, storeNames) {
  let connection;
  const disconnect = () => (connection = undefined);
  const upgrade = (db) => storeNames.forEach((store) => db.createObjectStore(store));

  return async function inTransaction(mode, makeRequests, durability = "strict") {
    connection ??= openDB(name, 1, { upgrade, terminated: disconnect });
    connection.catch(disconnect);
    const transaction = (await connection).transaction(storeNames, mode, { durability });
    underWay.add(transaction);
    try {
      const requests = makeRequests(...storeNames.map((store) => transaction.objectStore(store)));
      const [results] = await Promise.all([Promise.all(requests), transaction.done]);
      return results;
    } finally {
      underWay.delete(transaction);
    }
  };
}
