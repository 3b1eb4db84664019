import { idSchema } from "@benchstock/domain/text.js";
import * as v from "valibot";
import {
  addBundles,
  addEntries,
  addPhoto,
  bundlesToCarry,
  carryPhotos,
  entriesToCarry,
  isOwnWork,
  ownScopes,
} from "./carryOver.js";

// A browser keeps each address's storage to itself, so there a file carries work to the server's new address.

const FORMAT = "benchstock-unsent-1";

const entrySchema = v.looseObject({
  change: v.looseObject({ kind: v.string(), clientId: idSchema, occurredAt: v.pipe(v.string(), v.isoTimestamp()) }),
  subjects: v.pipe(v.array(v.looseObject({})), v.nonEmpty()),
});
const photoSchema = v.object({
  record: v.looseObject({ id: idSchema, itemId: idSchema, takenAt: v.number() }),
  jpeg: v.string(),
});
const bundleSchema = v.object({ madeAt: v.number(), sealed: v.string(), isOwn: v.boolean(), era: v.number() });
const workSchema = v.object({
  server: v.string(),
  userId: idSchema,
  orgId: idSchema,
  email: v.string(),
  entries: v.array(entrySchema),
  photos: v.array(photoSchema),
  bundles: v.optional(v.array(bundleSchema), []),
});
const fileSchema = v.object({ format: v.literal(FORMAT), work: v.array(workSchema) });

const toBase64 = (bytes) => btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
const fromBase64 = (text) => Uint8Array.from(atob(text), (character) => character.charCodeAt(0));

/** The text of a file with the user's unsent work, and all that a restored server may lack. It stays on this device too. */
export async function packWork(device, session) {
  const work = [];
  for (const scope of await ownScopes(device.storage, session)) {
    const photos = [];
    await carryPhotos(device, scope, (record, bytes) => bytes && photos.push({ record, jpeg: toBase64(bytes) }));
    const [entries, bundles] = [await entriesToCarry(device, scope), await bundlesToCarry(device, scope)];
    work.push({ ...scope, email: session.user.email, entries, photos, bundles });
  }
  return JSON.stringify({ format: FORMAT, work });
}

function readWork(text) {
  try {
    const { work } = v.parse(fileSchema, JSON.parse(text), { abortEarly: true });
    const decoded = ({ record, jpeg }) => ({ record, bytes: fromBase64(jpeg) });
    return work.map((one) => ({ ...one, photos: one.photos.map(decoded) }));
  } catch {
    return null;
  }
}

/**
 * Queues a file's work as the session's user's, and resolves to `{orgIds, count}` or `{problem}`. Each change keeps
 * its id, so loading a file twice, or sending the same work from the old address too, counts nothing twice.
 */
export async function unpackWork(device, session, text) {
  const work = readWork(text);
  if (!work) return { problem: "unreadable" };
  if (!work.every((one) => isOwnWork(one, session))) return { problem: "notYours" };
  for (const { orgId, entries, photos, bundles } of work) {
    const scope = { server: session.server, userId: session.user.id, orgId };
    await addBundles(device, scope, bundles);
    await addEntries(device, scope, entries);
    for (const { record, bytes } of photos) await addPhoto(device, scope, record, bytes);
  }
  const count = work.reduce((sum, { entries, photos }) => sum + entries.length + photos.length, 0);
  return { orgIds: work.map(({ orgId }) => orgId), count };
}
