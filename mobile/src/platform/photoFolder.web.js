import { openDB } from "idb";

// The facts are stored apart from the bytes, so that a folder is listed without reading its files.
const STORES = ["bytes", "facts"];
let connection;

const disconnect = () => (connection = undefined);

async function database() {
  const upgrade = (db) => STORES.forEach((store) => db.createObjectStore(store));
  connection ??= openDB("benchstock-photos", 1, { upgrade, terminated: disconnect });
  connection.catch(disconnect);
  return connection;
}

/** The browser's twin of photoFolder.js, on IndexedDB. */
export function openFolder(folderName, { lasting }) {
  const keyOf = (name) => `${folderName}/${name}`;

  async function change(makeRequests) {
    const transaction = (await database()).transaction(STORES, "readwrite", {
      durability: lasting ? "strict" : "relaxed",
    });
    await Promise.all([...makeRequests(...STORES.map((store) => transaction.objectStore(store))), transaction.done]);
  }

  const read = async (name) => (await (await database()).get("bytes", keyOf(name))) ?? null;

  return {
    write: (name, content) =>
      change((bytes, facts) => [
        bytes.put(content, keyOf(name)),
        facts.put({ name, size: content.length, savedAt: Date.now() }, keyOf(name)),
      ]),
    read,
    async open(name) {
      const content = await read(name);
      return content && new Blob([content], { type: "image/jpeg" });
    },
    list: async () => (await database()).getAll("facts", IDBKeyRange.bound(keyOf(""), keyOf("\uffff"))),
    remove: (name) => change((...stores) => stores.map((store) => store.delete(keyOf(name)))),
  };
}

export function sourceOf(blob) {
  const uri = URL.createObjectURL(blob);
  return { source: { uri }, release: () => URL.revokeObjectURL(uri) };
}
