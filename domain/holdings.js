import { addQuantities } from "./quantity.js";
import { comparable } from "./text.js";

/** A tool's open loans, `[{holder, jobRef, quantity, since}]`, are kept on its item, oldest first. */
export const MAX_HOLDINGS = 2000;

const same = (a, b) => comparable(a ?? "") === comparable(b ?? "");

export function lend(holdings, { toFrom, jobRef, quantity }, since) {
  const open = holdings.find((holding) => same(holding.jobRef, jobRef) && same(holding.holder, toFrom));
  if (!open) return [...holdings, { holder: toFrom, jobRef, quantity, since }];
  const grown = { ...open, quantity: addQuantities(open.quantity, quantity) };
  return holdings.map((holding) => (holding === open ? grown : holding));
}

/** Settles the holder's loan for the named job first, then their oldest. */
export function takeBack(holdings, { toFrom, jobRef, quantity }) {
  const theirs = holdings.filter((holding) => same(holding.holder, toFrom));
  const isNamedJob = (holding) => same(holding.jobRef, jobRef);
  const stillOut = new Map();
  let unsettled = quantity;
  for (const holding of [...theirs.filter(isNamedJob), ...theirs.filter((other) => !isNamedJob(other))]) {
    const returned = Math.min(unsettled, holding.quantity);
    unsettled = addQuantities(unsettled, -returned);
    stillOut.set(holding, addQuantities(holding.quantity, -returned));
  }
  return holdings
    .map((holding) => ({ ...holding, quantity: stillOut.get(holding) ?? holding.quantity }))
    .filter((holding) => holding.quantity > 0);
}

/** Everything that is signed out of the given items and serials, oldest first. */
export function signedOut(items, serials) {
  const tools = items.flatMap((item) => item.holdings.map((loan) => ({ ...loan, itemId: item.id, serialId: null })));
  const issued = serials
    .filter((serial) => serial.status === "issued")
    .map(({ holder, jobRef, issuedAt, itemId, id }) => ({
      holder,
      jobRef,
      quantity: 1,
      since: issuedAt,
      itemId,
      serialId: id,
    }));
  return [...tools, ...issued].sort((a, b) => Date.parse(a.since) - Date.parse(b.since));
}
