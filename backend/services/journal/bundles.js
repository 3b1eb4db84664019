/** Devices carry the journal in bundles, which only this installation can read or make. */
import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";
import { deflateRawSync, inflateRawSync } from "node:zlib";
import { entriesBetween, VERSIONS_PER_READ, withoutChecks } from "../../database/journal/entries.js";

const CIPHER = "aes-256-gcm";
const [NONCE_BYTES, TAG_BYTES] = [12, 16];
const CHARACTERS_PER_BUNDLE = 64_000;
/** A device that is further behind is given only this many of the latest versions. */
const MOST_VERSIONS = 10_000;

function lock(key, orgId, entries) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(orgId));
  const packed = deflateRawSync(JSON.stringify(entries.map(withoutChecks)));
  return Buffer.concat([nonce, cipher.update(packed), cipher.final(), cipher.getAuthTag()]).toString("base64");
}

/** A bundle's entries, or null if it was altered or is not this organization's. */
export function unlock(key, orgId, sealed) {
  const bytes = Buffer.from(sealed, "base64");
  try {
    const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, NONCE_BYTES), { authTagLength: TAG_BYTES });
    decipher.setAAD(Buffer.from(orgId)).setAuthTag(bytes.subarray(-TAG_BYTES));
    const packed = Buffer.concat([decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]);
    return JSON.parse(inflateRawSync(packed));
  } catch {
    return null;
  }
}

/** The next `bundles` after a version, and the version that they `reach` on the way to `upTo`. */
export async function bundlesBetween({ db, journalKey }, orgId, after, upTo) {
  const from = Math.max(after, upTo - MOST_VERSIONS);
  const reach = Math.min(from + VERSIONS_PER_READ, upTo);
  const groups = [];
  let room = 0;
  for (const entry of (await entriesBetween(db, orgId, from, reach)).filter(({ body }) => body)) {
    if (entry.body.length > room) {
      groups.push([]);
      room = CHARACTERS_PER_BUNDLE;
    }
    groups.at(-1).push(entry);
    room -= entry.body.length;
  }
  const bundles = groups.map((entries) => ({
    from: entries[0].firstVersion,
    to: entries.at(-1).lastVersion,
    madeAt: entries[0].madeAt,
    sealed: lock(journalKey, orgId, entries),
  }));
  return { after, reach, bundles };
}
