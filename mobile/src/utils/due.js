import { t } from "../i18n";
import { formatDay } from "./dates";
import { nameOfLot } from "./lots";
import { joinFacts } from "./quantities";

export const nameOfDue = ({ item, serial, lot }) =>
  joinFacts(item.nomenclature, serial && t("inventory.serialNumbered", serial), lot && nameOfLot(lot));

export const reasonOfDue = ({ dueFor }) => (dueFor ? t(`due.reasons.${dueFor}`) : "");

/** What the ledger says of an issue whose overdue day was acknowledged. */
export const describePastDue = ({ pastDueOn }) => pastDueOn && t("due.issuedPastDue", { day: formatDay(pastDueOn) });
