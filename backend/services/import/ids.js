import { hash } from "node:crypto";
import { stringify } from "uuid";
import { comparable } from "#domain/text.js";

const VERSION_AT = 14;

/**
 * An id made from the content, so importing the same thing twice gives the same id and the second change is seen as a
 * repeat. It is a version 8 uuid, which tells it from the ids that phones make.
 */
export function importedId(...parts) {
  const bytes = hash("sha256", parts.join("\n"), "buffer");
  bytes[6] = (bytes[6] & 0x0f) | 0x80;
  bytes[8] = (bytes[8] & 0x3f) | 0x80;
  return stringify(bytes);
}

/** The id of something that belongs to an item or a serial. It shares its owner's first digits, to be indexed beside it. */
export const importedIdUnder = (ownerId, name) => ownerId.slice(0, 8) + importedId(ownerId, name).slice(8);

export const serialIdOf = (itemId, serialNumber) => importedIdUnder(itemId, comparable(serialNumber));

export const isImportedId = (id) => id[VERSION_AT] === "8";
