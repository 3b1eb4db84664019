import { comparable } from "#domain/text.js";

/** Headings that can hardly mean anything else. Where two columns name one field, the earlier heading here wins. */
const PLAIN = {
  niin: "NSN, NIIN, stock number, national stock number, NATO stock number, NSN/NIIN, NSN/MCN, NSN/LSN",
  fsc: "FSC, supply class code, federal supply class",
  partNumber: "part number, P/N, mfr part number, MPN, SKU, model number, catalog number",
  nomenclature: `nomenclature, item name, noun, item description, material description, NSN description, part name,
    part description, tool name, product name, short text`,
  shopName: "shop name, common name, nickname, also known as, AKA, alias",
  unitOfIssue: "unit of issue, U/I, UOI, unit of measure, UOM, U/M, base unit of measure, base unit, BUn",
  quantity: `on hand, qty on hand, QOH, SOH, stock on hand, in stock, qty in stock, number in stock, number on hand,
    current qty, current stock, stock qty, unrestricted, unrestricted stock, qty available, quantity`,
  minLevel:
    "min, min level, min qty, min stock, min on hand, reorder point, ROP, reorder level, reorder at, safety stock",
  stockTo: `stock to, stock up to, stock to level, max, max level, max qty, max stock, qty authorized, authorized,
    qty required, requisitioning objective, par level, allowance`,
  location: "bin, bin number, bin location, storage bin, location, storage location",
  category: "category, item category, item type",
  section: "section, section name, work center",
  notes: "notes, remarks, note, remark, comments, comment",
  dueOn: `due date, calibration due, calibration due date, next calibration, inspection due, next inspection,
    expiration date, expiration, expires, use by, best before, shelf life date`,
  dueFor: "due for",
  lot: "lot, lot number, lot code, batch, batch number, lot/batch, lot/batch number",
  lotDueOn: "lot due date, lot expiration, lot expiration date",
  serialNumber: "serial number, serial numbers, serial, serials, S/N",
  serialStatus: "serial status, status, availability, serviceability",
  condition: "condition, condition code, SCC",
  serialNotes: "serial notes",
  serialDueOn: "serial due date",
  serialDueFor: "serial due for",
  holder: "issued to, holder, signed out to, checked out to, checked out by, loaned to, lent to, borrower, held by",
  jobRef: "job reference, work order, work order number, job, job number, W/O, JCN",
  dueBack: "due back, return by, return due",
  exportId: "Benchstock ID",
  exportBase: "As exported",
};

/** Headings whose meaning the values decide, each with the fields that it may be, in the order they are tried. */
const VAGUE = [
  ["item, name, part, tool, product, equipment, gear, article", "nomenclature niin partNumber nameDetail"],
  ["description", "nomenclature nameDetail notes"],
  ["material", "niin nomenclature partNumber nameDetail"],
  ["material number, item number, item code, product code", "niin partNumber"],
  ["stock", "quantity niin partNumber"],
  ["count, counted, actual, balance, have, inventory, amount, units, total", "quantity unitOfIssue"],
  ["available, serviceable", "quantity serialStatus"],
  ["stock level, level", "quantity stockTo"],
  ["unit", "unitOfIssue"],
  ["size, variant, color, colour", "nameDetail"],
  ["model", "partNumber"],
  ["required, par, RO, target", "stockTo"],
  ["shelf, drawer, cabinet, rack, storage, place, where", "location"],
  ["type, kind, class, supply class, class of supply, group", "category fsc"],
  ["shop", "section"],
  ["state, working, usable", "serialStatus"],
  ["issued, out, checked out, signed out, on loan", "serialStatus holder"],
  ["assigned to, signed for by, who, with, person, user", "holder"],
  ["due", "dueOn"],
  ["asset tag, tag, tag number, asset number, asset ID, property number, inventory number, tool ID", "serialNumber"],
];

const OTHER_QUANTITY =
  /\b(order|due|out|issued|used|sold|received|short|needed|per|pack|price|cost|value|date|last|broken|unserviceable|lost)/;

/** For any other heading: words that suggest a field. */
const SUGGESTIVE = [
  ["niin", /\b(nsn|niin)\b/],
  ["serialNumber", /\bserial number\b/],
  ["partNumber", /\bpart number\b/],
  ["holder", /\b(user|holder|borrower|custodian|assignee|(issued|assigned|out|loaned|lent) to)\b(?! (id|number|date))/],
  ["dueOn", /\b(due|expiration)\b/],
  ["serialStatus", /^(?!.*\b(date|by|time)\b).*\b(status|issued|out|broken|damaged|unserviceable|lost|missing)\b/],
  ["minLevel", /\b(minimum|reorder (point|level))\b/],
  ["stockTo", /\b(maximum|authorized)\b/],
  ["quantity", /\b(quantity|on hand|in stock|unrestricted|count)\b/],
  ["nomenclature", /\b(nomenclature|description|(item|gear|equipment|material|asset) name)\b/],
  ["location", /\b(bin|location)\b/],
  ["notes", /\b(notes|remarks|comments)\b/],
];

const ABBREVIATIONS = `qty qnty quan=quantity, oh onhand=on hand, min=minimum, max=maximum, no nr nbr num #=number,
  ser=serial, loc=location, auth authorised=authorized, req reqd=required, cond=condition, desc descr=description,
  nomen=nomenclature, cal=calibration, insp=inspection, exp expiry=expiration, mfg manufacturer=mfr, cat=category,
  matl mat=material, pt=point, lvl=level, stk=stock, bal=balance, of=`;

const WHOLE_WORDS = new Map();
for (const [short, whole] of ABBREVIATIONS.split(/,\s+/).map((entry) => entry.split("="))) {
  for (const word of short.split(" ")) WHOLE_WORDS.set(word, whole);
}

/** A heading as lower-case whole words: `QtyO/H` and `Quantity on-hand` are both `quantity on hand`. */
export const wordsOfHeading = (heading) =>
  comparable(heading.replace(/(?<=\p{Ll})(?=\p{Lu})/gu, " "))
    .replace(/\b([a-z])[/.]([a-z])\b/g, "$1$2")
    .match(/[\p{L}\d]+|#/gu)
    ?.map((word) => WHOLE_WORDS.get(word) ?? word)
    .filter(Boolean)
    .join(" ") ?? "";

/** Two keys, so that neither the spaces between words nor their order matters. */
const keysOf = (words) => [words.replaceAll(" ", "").replace(/no$/, "number"), words.split(" ").sort().join(" ")];

const MEANINGS = new Map();
function learn(headings, meaningsAt) {
  headings.split(",").forEach((heading, at) => {
    for (const key of keysOf(wordsOfHeading(heading))) if (!MEANINGS.has(key)) MEANINGS.set(key, meaningsAt(at));
  });
}

// A shop's own stock numbers are part numbers, and a second name is kept as a note.
const OTHERWISE = { niin: ["partNumber"], nomenclature: ["notes"] };
const LAST_RANK = 100;
for (const [field, headings] of Object.entries(PLAIN)) {
  const others = (OTHERWISE[field] ?? []).map((other) => ({ field: other, rank: 3 * LAST_RANK }));
  learn(headings, (rank) => [{ field, rank, isPlain: true }, ...others]);
}
VAGUE.forEach(([headings, fields], line) =>
  learn(headings, (place) =>
    fields.split(" ").map((field, at) => ({ field, rank: LAST_RANK * (at + 1) + line + place / 100 })),
  ),
);

const lookUp = (words) => keysOf(words).reduce((found, key) => found ?? MEANINGS.get(key), undefined);

/** The fields that a heading may name, as `{field, rank, isPlain?, isGuess?}`. The lowest rank is the likeliest. */
export function meaningsOf(heading) {
  const words = wordsOfHeading(heading);
  const exact = lookUp(words);
  if (exact) return exact;
  const bare = lookUp(wordsOfHeading(heading.replace(/[([].*[)\]]/, "")));
  const suggested = /:\s*\S/.test(heading) ? undefined : SUGGESTIVE.find(([, pattern]) => pattern.test(words))?.[0];
  const meanings = bare ?? (suggested ? [{ field: suggested, rank: 5 * LAST_RANK, isGuess: true }] : []);
  return meanings[0]?.field === "quantity" && OTHER_QUANTITY.test(words) ? [] : meanings;
}
