import { readCaption } from "./barcodes.js";
import { isUnserviceableLine } from "./custody.js";
import { addQuantities } from "./quantity.js";
import { foldForSearch } from "./search.js";
import { niinOf } from "./stockNumber.js";
import { comparable } from "./text.js";
import { linesThatCount } from "./undone.js";

/** Totals are given for a filter that meets at most this many items. */
export const MAX_TOTALS = 1000;

export const hasFilter = (filter) => Object.values(filter).some(Boolean);

const MAX_TERMS = 8;
// People give the last four of a document number or a NIIN.
const END_OF_A_NUMBER = /^ \d{4,} $/;
const DIGIT = /\d/;
const DASH_IN_A_NUMBER = /\d[^\w\s]+\d/;

/** Each number has a space on either side, so that it matches whole: the totals of WO-12 must leave out WO-120. */
function withNumbersApart(written) {
  if (!DIGIT.test(written)) return foldForSearch(written);
  const apart = foldForSearch(written.replace(/\d+/g, " $& "));
  return (DIGIT.test(apart[0]) ? " " : "") + apart + (DIGIT.test(apart.at(-1)) ? " " : "");
}

/** A number with dashes in it is found with them or without. */
const formsOf = (written) =>
  DASH_IN_A_NUMBER.test(written)
    ? [withNumbersApart(written), withNumbersApart(foldForSearch(written))]
    : [withNumbersApart(written)];

/** The server stores this, so a change to its form needs a migration. */
export function searchTextOfTransaction({ jobRef, equipment, toFrom, note, nomenclature, niin, serialNumber, lots }) {
  let text = niin ? ` ${niin} ` : "";
  for (const field of [jobRef, equipment, toFrom, note, nomenclature, serialNumber])
    if (field) text += `\n${formsOf(field).join("\n")}`;
  for (const { lot } of lots ?? []) text += `\n${formsOf(lot).join("\n")}`;
  return text;
}

/** For each thing that was typed, the ways in which it may stand in a transaction's search text. */
export function ledgerTermsOf(typed) {
  const { number } = readCaption(typed);
  const spellingsOf = (word) =>
    [...formsOf(word), niinOf(word) && ` ${niinOf(word)} `]
      .filter((form) => form?.trim())
      .map((form) => (END_OF_A_NUMBER.test(form) ? form.slice(1) : form));
  const words = comparable(number).split(/[ ,;]+/);
  return words
    .map(spellingsOf)
    .filter((spellings) => spellings.length)
    .slice(0, MAX_TERMS);
}

function withTransfer(transfers, { type, toFrom, quantity }) {
  const same = transfers.find((each) => each.type === type && each.toFrom === toFrom);
  const sum = { type, toFrom, quantity: addQuantities(same?.quantity ?? 0, quantity) };
  return [...transfers.filter((each) => each !== same), sum];
}

/**
 * Adds transactions, or sums of them, to totals. A total is `{itemId, nomenclature, unitOfIssue, byType, transfers?}`.
 * `byType` has the quantity for each type of transaction that the item had. `transfers` says how much of that went to
 * or came from each other section, as a list of `{type, toFrom, quantity}`. What was undone adds nothing.
 * What came back `unserviceable` is a type of its own here, since it lowers nobody's use.
 */
export function addToTotals(totals, transactions) {
  const byItem = new Map(totals.map((total) => [total.itemId, total]));
  for (const transaction of linesThatCount(transactions)) {
    const { itemId, nomenclature, unitOfIssue, quantity, transferId } = transaction;
    const type = isUnserviceableLine(transaction) ? "unserviceable" : transaction.type;
    const total = byItem.get(itemId) ?? { itemId, nomenclature, unitOfIssue, byType: {} };
    byItem.set(itemId, {
      ...total,
      byType: { ...total.byType, [type]: addQuantities(total.byType[type] ?? 0, quantity) },
      ...(transferId && { transfers: withTransfer(total.transfers ?? [], transaction) }),
    });
  }
  return [...byItem.values()];
}

/** Takes out of totals what has been `undone` of some lines since they were added. */
export function subtractUndone(totals, lines) {
  if (!lines.length) return totals;
  const takenBack = lines.map((line) => ({ ...line, quantity: -line.undone, undone: undefined }));
  return addToTotals(totals, takenBack).flatMap((total) => {
    const left = Object.entries(total.byType).filter(([type, quantity]) => quantity > 0 || type === "adjust");
    return left.length ? [{ ...total, byType: Object.fromEntries(left) }] : [];
  });
}

/** A total's `byType` without its transfers. A type of which they leave nothing is left out. */
export function byTypeBesideTransfers({ byType, transfers = [] }) {
  const rest = { ...byType };
  for (const { type, quantity } of transfers) rest[type] = addQuantities(rest[type], -quantity);
  for (const { type } of transfers) if (!rest[type]) delete rest[type];
  return rest;
}
