import { openDatabase } from "./database.web";

// The facts are stored apart from the bytes, so that a folder is listed without reading its files.
const inTransaction = openDatabase("benchstock-photos", ["bytes", "facts"]);
const ask = async (makeRequest) => (await inTransaction("readonly", (...stores) => [makeRequest(...stores)]))[0];

/** The browser's twin of photoFolder.js, on IndexedDB. */
export function openFolder(folderName, { lasting }) {
  const keyOf = (name) => `${folderName}/${name}`;

  async function change(makeRequests) {
    await inTransaction("readwrite", makeRequests, lasting ? "strict" : "relaxed");
  }

  const read = async (name) => (await ask((bytes) => bytes.get(keyOf(name)))) ?? null;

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
    list: () => ask((_, facts) => facts.getAll(IDBKeyRange.bound(keyOf(""), keyOf("\uffff")))),
    remove: (name) => change((...stores) => stores.map((store) => store.delete(keyOf(name)))),
  };
}

export function sourceOf(blob) {
  const uri = URL.createObjectURL(blob);
  return { source: { uri }, release: () => URL.revokeObjectURL(uri) };
}
