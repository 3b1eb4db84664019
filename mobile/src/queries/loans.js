import { signedOut } from "@benchstock/domain/holdings.js";
import { hasSignedOut } from "@benchstock/domain/items.js";
import { comparable } from "@benchstock/domain/text.js";

/**
 * What is signed out of some sections, or of all, as `{holder, loans}` for each person. Whoever has the oldest loan
 * comes first, and so does each person's oldest. A loan has its `item` and any `serial`.
 */
export function loansByHolder(view, sectionIds) {
  const items = view.findItems({ sectionIds }).filter(hasSignedOut);
  const serials = items.flatMap((item) => (item.serialsOut ? view.serialsOf(item.id) : []));
  const people = new Map();
  for (const loan of signedOut(items, serials)) {
    const key = comparable(loan.holder);
    if (!people.has(key)) people.set(key, { holder: loan.holder, loans: [] });
    people.get(key).loans.push({ ...loan, item: view.item(loan.itemId), serial: view.serial(loan.serialId) });
  }
  return [...people.values()];
}
