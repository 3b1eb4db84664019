import { isPastDue } from "@benchstock/domain/dueDates.js";
import { t } from "../i18n";
import { formatDay } from "./dates";
import { formatQuantity, joinFacts } from "./quantities";

const MOST_NAMED = 6;

export const nameOfLot = ({ lot }) => (lot ? t("lots.named", { lot }) : t("lots.none"));

const dateOfLot = ({ dueOn }, today) =>
  dueOn && t(isPastDue({ dueOn }, today) ? "lots.expiredOn" : "lots.goodUntil", { day: formatDay(dueOn) });

/** Such as "Lot L7 · 12 QT · Expired Apr 15, 1999". */
export const describeLot = (lot, { unitOfIssue }, today) =>
  joinFacts(nameOfLot(lot), formatQuantity(lot.quantity, unitOfIssue), dateOfLot(lot, today));

/** Such as "2 QT of lot A, 1 QT of lot B". */
export function describeParts({ lots, unitOfIssue }) {
  const parts = lots
    .slice(0, MOST_NAMED)
    .map(({ lot, quantity }) => ({ lot, quantity: formatQuantity(quantity, unitOfIssue) }));
  return [...parts.map((part) => t("lots.part", part)), ...(lots.length > MOST_NAMED ? ["…"] : [])].join(", ");
}

export const isOfOneLot = ({ lots, delta }) => lots[0].quantity === Math.abs(delta);

/** The lots that a line of the ledger moved, if any. */
export const lotsOfLine = (line) => line.lots && (isOfOneLot(line) ? nameOfLot(line.lots[0]) : describeParts(line));

/** The lots of an edit, each with whichever of its quantity and date the edit has. */
export const describeLotEdits = (lots) =>
  lots
    .slice(0, MOST_NAMED)
    .map(({ lot, quantity, dueOn }) => {
      const name = quantity == null ? nameOfLot({ lot }) : t("lots.part", { lot, quantity });
      return joinFacts(name, dueOn && formatDay(dueOn));
    })
    .join(", ") + (lots.length > MOST_NAMED ? ", …" : "");
