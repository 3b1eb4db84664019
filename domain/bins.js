import { binKeyOf } from "./order.js";
import { comparable } from "./text.js";

export const keyOfBin = (location) => binKeyOf({ location });

/** A bin's words and numbers, however they are set apart: `B-01 top` is b, 1, top. */
const partsOf = (location) => (comparable(location).match(/\p{L}+|[\d.]+/gu) ?? []).map(keyOfBin);

function isWithin(location, shelf) {
  const parts = partsOf(location);
  return partsOf(shelf).every((part, at) => part === parts[at]);
}

const isOnLetteredShelf = (location) => /^\p{L}(?!\p{L})/u.test(location);

/** A range that ends at shelf B takes in B-1 and B-2. One of lettered shelves leaves out BENCH, wherever it sorts. */
export function isInBins(location, { fromBin, toBin }) {
  if (isOnLetteredShelf(fromBin) && isOnLetteredShelf(toBin) && !isOnLetteredShelf(location)) return false;
  const [key, last] = [keyOfBin(location), keyOfBin(toBin)];
  return key >= keyOfBin(fromBin) && (key <= last || (key.startsWith(last) && isWithin(location, toBin)));
}

/** The bin that a search such as "Bin D-1" asks for, or undefined. */
export const binAskedFor = (typed = "") => typed.trim().match(/^bin[\s:#.]+(.+)/i)?.[1];

/** Those of some items that are in a bin, or null if none is. D-1 takes in D-1-A, and not D-10. */
export function onlyInBin(items, bin) {
  const inBin = partsOf(bin).length ? items.filter(({ location }) => location && isWithin(location, bin)) : [];
  return inBin.length ? inBin : null;
}
