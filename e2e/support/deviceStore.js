/** Runs in the page: every IndexedDB store as `{database: {store: [[key, value]]}}`, with bytes as `{base64}`. */
export async function readDeviceStore() {
  const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const portable = (value) => (value instanceof Uint8Array ? { base64: btoa(String.fromCharCode(...value)) } : value);
  const databases = {};
  for (const { name } of await indexedDB.databases()) {
    const db = await result(indexedDB.open(name));
    databases[name] = {};
    for (const storeName of db.objectStoreNames) {
      const store = db.transaction(storeName).objectStore(storeName);
      const [keys, values] = await Promise.all([result(store.getAllKeys()), result(store.getAll())]);
      databases[name][storeName] = keys.map((key, at) => [key, portable(values[at])]);
    }
    db.close();
  }
  return databases;
}

/** Runs in the page: adds what `readDeviceStore` gave, or a part of it, creating the databases that are missing. */
export async function writeDeviceStore(databases) {
  const stored = (value) => (value.base64 ? Uint8Array.from(atob(value.base64), (byte) => byte.charCodeAt(0)) : value);
  for (const [name, stores] of Object.entries(databases)) {
    const opening = indexedDB.open(name);
    opening.onupgradeneeded = () => Object.keys(stores).forEach((store) => opening.result.createObjectStore(store));
    const db = await new Promise((resolve) => (opening.onsuccess = () => resolve(opening.result)));
    const transaction = db.transaction(Object.keys(stores), "readwrite");
    for (const [store, entries] of Object.entries(stores)) {
      for (const [key, value] of entries) transaction.objectStore(store).put(stored(value), key);
    }
    await new Promise((resolve) => (transaction.oncomplete = resolve));
    db.close();
  }
}

/** Every key and value that the app has stored. */
export const storedText = async (page) => JSON.stringify((await page.evaluate(readDeviceStore)).benchstock.values);
