import { invalidField } from "#domain/errors.js";
import { digestOf } from "#domain/importBase.js";
import { comparable } from "#domain/text.js";
import { groupBy } from "./lists.js";
import { IDENTIFYING, isSameKind, MOST_COMPARED } from "./identity.js";

/** One serial cannot be in two places, so it is looked for in the rows above of the same kind or exported item. */
function requireUnlisted({ serials = [], item, filled, exportId, row }, seen) {
  const keys = serials.map(({ serialNumber }) => exportId + comparable(serialNumber));
  const kind = keys.length && { ...item, ...filled, row };
  keys.forEach((key, at) => {
    const twin = keys.indexOf(key) < at ? kind : seen.get(key)?.find((other) => isSameKind(kind, other));
    if (twin) throw invalidField("serialNumber", `Serial ${serials[at].serialNumber} is already in row ${twin.row}.`);
  });
  for (const key of keys) seen.set(key, [kind, ...(seen.get(key) ?? []).slice(0, MOST_COMPARED)]);
}

/** A serial is one thing, so its row is about the item that has it, whatever bin the row gives. */
function ownerOfSerials({ serials = [], sectionId, exportId, item, filled }, stock) {
  const owners = serials
    .flatMap(({ key }) => stock.serialsNumbered.get(key) ?? [])
    .map(({ itemId }) => stock.here.get(itemId))
    .filter((owner) => owner?.sectionId === sectionId);
  const ofKind = new Set(owners.filter((owner) => isSameKind({ ...item, ...filled }, owner)));
  return owners.find(({ id }) => id === exportId) ?? (ofKind.size === 1 ? [...ofKind][0] : undefined);
}

/** Those of the fields that tell things apart which were edited in an export's row. */
function editedIn({ item, carried, serials: [serial] = [] }, stored) {
  const isEdited = (field) => digestOf(item[field]) !== (carried?.[field] ?? digestOf(stored[field]));
  const edited = IDENTIFYING.filter(isEdited);
  const isRenumbered = serial?.carried && digestOf(serial.serialNumber) !== serial.carried.serialNumber;
  return isRenumbered ? [...edited, "serialNumber"] : edited;
}

/** Of the rows with one ID, the least edited is the one that was exported. Another was copied to make something new. */
function findOriginal(records, stored) {
  const compared = records.map((record) => ({ record, edited: editedIn(record, stored) }));
  const [{ record, edited }] = compared.sort((a, b) => a.edited.length - b.edited.length);
  const isTypedOver = stored.niin && edited.includes("niin") && edited.includes("nomenclature");
  record[isTypedOver ? "suspect" : "owner"] = stored;
  const [serial] = record.serials ?? [];
  if (serial) serial.storedId = serial.carried?.id;
}

/** The records that repeat no serial, each with its `owner` where a serial or a Benchstock ID names its item. */
export function withOwners(all, { stock, findings }) {
  const seen = new Map();
  const records = findings.accepted(all, (record) => requireUnlisted(record, seen));
  for (const record of records) record.owner = ownerOfSerials(record, stock);
  const exported = records.filter(({ exportId, sectionId }) => stock.here.get(exportId)?.sectionId === sectionId);
  // Each lot, and each loan or loss of a tool, has a row of its own.
  const subjectOf = ({ row, exportId, serials, status, exportedLotId }) =>
    serials || status === "on_hand" ? exportId + (serials?.[0]?.carried?.id ?? exportedLotId) : row;
  for (const group of groupBy(exported, subjectOf).values()) findOriginal(group, stock.here.get(group[0].exportId));
  return records;
}
