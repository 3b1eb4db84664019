import { i18n } from "../i18n";
import { formatDay } from "./dates";
import { nameOfLot } from "./lots";
import { joinFacts } from "./quantities";

export const nameOfDue = ({ item, serial, lot }) =>
  joinFacts(item.nomenclature, serial && i18n.t("inventory.serialNumbered", serial), lot && nameOfLot(lot));

export const reasonOfDue = ({ dueFor }) => (dueFor ? i18n.t(`due.reasons.${dueFor}`) : "");

/** What the ledger says of an issue whose overdue day was acknowledged. */
export const describePastDue = ({ pastDueOn }) =>
  pastDueOn && i18n.t("due.issuedPastDue", { day: formatDay(pastDueOn) });
