import { hash } from "node:crypto";
import { fieldsOfKind } from "#domain/changes/index.js";

const COMMON = "kind clientId occurredAt replaces";
const ITEM = "sectionId nomenclature category unitOfIssue niin partNumber minLevel location notes quantity";
const SERIAL = "serialNumber status condition notes";

/** Stored outcomes were hashed from these fields by their place, so the lists never change. */
const BY_PLACE = {
  transaction: "itemId type quantity serialId toFrom jobRef note serialStatus expected undoes",
  "item.create": `id ${ITEM}`,
  "item.update": `itemId ${ITEM}`,
  "item.delete": "itemId",
  "serial.create": `id itemId ${SERIAL}`,
  "serial.update": `serialId ${SERIAL} note expectedStatus`,
  "photo.delete": "photoId",
  "review.dismiss": "reviewId note",
};

/** Gives the fingerprint of a kind with these fields. Any other field counts by its name, and only when it is given. */
export function fingerprinter(kind, fields) {
  const byPlace = BY_PLACE[kind] ? `${COMMON} ${BY_PLACE[kind]}`.split(" ") : [];
  const byName = fields.filter((field) => !byPlace.includes(field)).sort();
  return (input) => {
    const values = byPlace.map((field) => input[field]);
    for (const field of byName) if (input[field] != null) values.push([field, input[field]]);
    return hash("sha256", JSON.stringify(values), "base64url").slice(0, 22);
  };
}

const ofKind = new Map();

/** Tells a repeat from another change under the same id: by its fields as they were sent, in any order. */
export function fingerprintOf(input) {
  if (!ofKind.has(input.kind)) ofKind.set(input.kind, fingerprinter(input.kind, fieldsOfKind(input.kind)));
  return ofKind.get(input.kind)(input);
}
