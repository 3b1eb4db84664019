import { hash } from "node:crypto";
import { stringify } from "uuid";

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

export const isImportedId = (id) => id[VERSION_AT] === "8";
