import { digestOf } from "#domain/importBase.js";
import { isSerialized } from "#domain/items.js";
import { comparable } from "#domain/text.js";
import { editsOf, findEdits } from "./edits.js";
import { groupBy } from "./lists.js";
import { isSameKind } from "./identity.js";
import { importedIdUnder, isImportedId, serialIdOf } from "./ids.js";
import { whereIs } from "./sections.js";
import { Comparison } from "./threeWay.js";

const STATUS_WORDS = { on_hand: "on hand", turned_in: "out of the unit" };
// Unlike things share serials such as 001, but hardly a longer one.
const DISTINCT_LENGTH = 6;

/** Gives each serial its `stored` one: by an export's id, its number, an import's id, or its number without zeros. */
function pairSerials(entry, siblings) {
  const open = new Set(siblings);
  const ways = [
    [({ storedId }) => storedId, ({ id }) => id],
    [({ serialNumber }) => comparable(serialNumber)],
    [({ id }) => id],
    [({ key }) => key],
  ];
  for (const [keyOfWritten, keyOfStored = keyOfWritten] of ways) {
    const stored = groupBy(open, keyOfStored);
    for (const serial of entry.serials) open.delete((serial.stored ??= stored.get(keyOfWritten(serial))?.pop()));
  }
  return [...open];
}

function warnOfStatus({ row, status, loan, carried, stored }, findings) {
  const holder = status === "issued" && loan.holder;
  const isAsExported = digestOf(status) === carried?.status && (!holder || digestOf(holder) === carried.holder);
  const isAsStored = status === stored.status && (!holder || comparable(holder) === comparable(stored.holder));
  if (isAsExported || isAsStored) return;
  const where = stored.holder ? `issued to ${stored.holder}` : (STATUS_WORDS[stored.status] ?? stored.status);
  const advice = "and an import does not change that. Record any movement on the item.";
  findings.warning(row, "serialStatus", `Serial ${stored.serialNumber} is ${where} here, ${advice}`);
}

/** Why a serial that its item lacks is left out, if it is. */
function whyLeftOut(entry, serial, unlisted, { stock, questions, seenVersion, sections }) {
  const { id, key, row, storedId } = serial;
  const fields = { ...entry.stated, ...entry.filled };
  if (!isSerialized({ ...(entry.existing ?? entry), ...editsOf(entry.changes) })) {
    return "is not added, since this item is here without serial numbers";
  }
  const isDistinct = (other) => key.length >= DISTINCT_LENGTH && !(other.niin && fields.niin);
  const isIt = (other) => other.id === id || other.id === storedId || isSameKind(fields, other) || isDistinct(other);
  const others = stock.serialsNumbered.get(key)?.filter((other) => other.itemId !== entry.id && isIt(other)) ?? [];
  const other = others.find(({ deletedAt }) => !deletedAt) ?? others[0];
  if (others.some((taken) => taken.id === id)) serial.id = importedIdUnder(id, others.length);
  if (other || storedId) {
    const isWanted = (entry.gone && other?.deletedAt) || questions.mayAdd("movedSerials", row) === "new";
    if (isWanted && !(other?.version > seenVersion)) return undefined;
    return `${other ? whereIs(other, entry, sections) : "has left this item"}, so it is not added`;
  }
  // A serial that the file lacks may be this one, typed another way by hand or in an export that has no base.
  const mayBeRetyped = unlisted && !entry.carried && (entry.exportId || !isImportedId(entry.id));
  if (!mayBeRetyped || questions.mayAdd("doubts", row) === "new") return undefined;
  return `may be serial ${unlisted.serialNumber}, which the file lacks, so it is not added`;
}

export function comparisonOf(serial, { exportId }) {
  const { stored, storedId, carried, serialNumber, condition, notes, dueOn, dueFor } = serial;
  const written = { serialNumber: storedId && serialNumber, condition, notes, dueOn, dueFor };
  return new Comparison(written, stored, { exportId, carried });
}

/** Compares an entry's serials with those of the whole organization, and lists in `newSerials` those to add. */
export function compareSerials(entry, context) {
  const siblings = context.stock.serialsOf.get(entry.id) ?? [];
  for (const serial of entry.serials) serial.id = serialIdOf(entry.id, serial.serialNumber);
  const [unlisted] = pairSerials(entry, siblings);
  for (const serial of entry.serials) {
    const { row, stored, serialNumber } = serial;
    const reason = !stored && whyLeftOut(entry, serial, unlisted, context);
    if (reason) context.findings.problem(row, "serialNumber", `Serial ${serialNumber} ${reason}.`, "left_out");
    else if (!stored) entry.newSerials.push(serial);
    if (!stored) continue;
    findEdits(entry, comparisonOf(serial, entry), { row, stored, siblings }, context);
    warnOfStatus(serial, context.findings);
  }
}
