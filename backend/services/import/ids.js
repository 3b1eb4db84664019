import { hash } from "node:crypto";
import { stringify } from "uuid";
import { comparable } from "#domain/text.js";

const VERSION_AT = 14;

/**
 * The same id whenever the same thing is imported, so that the write path takes a second try for a repeat, even from
 * another process. It is a version 8 uuid, which nothing else here makes.
 */
export function importedId(...parts) {
  const bytes = hash("sha256", parts.join("\n"), "buffer");
  bytes[6] = (bytes[6] & 0x0f) | 0x80;
  bytes[8] = (bytes[8] & 0x3f) | 0x80;
  return stringify(bytes);
}

/** The id of something that belongs to an item or a serial. It starts like its owner's, so it is stored nearby. */
export const importedIdUnder = (ownerId, name) => ownerId.slice(0, 8) + importedId(ownerId, name).slice(8);

export const serialIdOf = (itemId, serialNumber) => importedIdUnder(itemId, comparable(serialNumber));

export const isImportedId = (id) => id[VERSION_AT] === "8";
