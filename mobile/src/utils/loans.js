import { quantityOwned } from "@benchstock/domain/custody.js";
import { isLent } from "@benchstock/domain/items.js";
import { t } from "../i18n";
import { formatDateTime } from "./dates";
import { formatQuantity } from "./quantities";

const HOLDERS_NAMED = 2;

/** What a loan or an incident is of, given its `item` and any `serial`: the serial, a quantity, or a kit's shortage. */
export function amountOf({ item, serial, quantity, componentName }) {
  if (componentName) return t("kits.lackedBy", { quantity, componentName, serialNumber: serial?.serialNumber });
  return serial ? t("inventory.serialNumbered", serial) : formatQuantity(quantity, item.unitOfIssue);
}

/** Who has a loan or a serial, or what it is fitted to. */
export const holderOf = ({ holder, isFitted }) => (isFitted ? t("parts.fittedTo", { equipment: holder }) : holder);

/** A fitted serial is stored as issued. */
export const describeStatus = ({ status, isFitted }) =>
  t(isFitted ? "parts.fate.fitted" : `inventory.serialStatuses.${status}`);

/** "1 of 3 in", for a tool that is not all on the shelf. Otherwise null. */
export function describeShare(item) {
  const owned = quantityOwned(item);
  return isLent(item) && owned > item.quantity ? t("loans.where.share", { quantity: item.quantity, owned }) : null;
}

/** "out to SGT Example, 1 lost or broken", from an item's open loans. */
export function describeAway(item, loans) {
  const holders = [...new Set(loans.map(({ holder }) => holder))];
  const [first, second] = holders;
  const key = holders.length > HOLDERS_NAMED ? "many" : second ? "two" : "one";
  const parts = [
    first && t(`loans.where.${key}`, { first, second, others: holders.length - 1 }),
    item.quantityMissing > 0 && t("loans.where.missing", { quantity: item.quantityMissing }),
  ];
  return parts.filter(Boolean).join(", ");
}

/** The turn-in that closes a loan, carried back by its holder unless `fields` say otherwise. */
export const turnInOf = ({ id, itemId, serialId, quantity, holder, personId, jobRef }, fields) => ({
  ...{ kind: "transaction", type: "turn_in", itemId, serialId, quantity, undoes: id },
  ...{ toFrom: holder, personId, jobRef },
  ...fields,
});

/** One of a loan's `waysAlreadyBack`, as an answer. */
export const describeWayBack = ({ holder, since }) =>
  t(`loans.alreadyBack.${holder ? "return" : "count"}`, { holder, time: formatDateTime(since) });

/** What a tool that turned up is likely to be, from its `explanationsOf`; empty if nothing explains it. */
export function describeExplanations({ loans, returned, broken }) {
  const names = [...new Set(returned.map(({ toFrom, userName }) => toFrom || userName))].join(", ");
  return Object.entries({ loans, returned, broken })
    .flatMap(([key, rows]) => (rows.length ? [t(`loans.explain.likely.${key}`, { names })] : []))
    .join(" ");
}
