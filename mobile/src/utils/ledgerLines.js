import { isUnserviceableLine } from "@benchstock/domain/custody.js";
import { shownTypeOf } from "@benchstock/domain/ledgerTypes.js";
import { remarkOf } from "@benchstock/domain/undone.js";
import { t } from "../i18n";

const isFitting = ({ type, fitted }) => type === "fit" || (type === "issue" && fitted);

/** What a transaction did, such as "Issued to SGT Example". */
export function describeLine(line) {
  const { type, toFrom, equipment, transferId, undoes } = line;
  if (shownTypeOf(line) === "undo") return t("inventory.reportUndone");
  if (undoes && type === "fit") return t("inventory.fittingUndone", { person: toFrom });
  if (isFitting(line)) return t("parts.fittedBy", { equipment, person: toFrom });
  if (isUnserviceableLine(line)) return t("parts.unserviceableFrom", { person: toFrom });
  const texts = transferId ? "transfer" : "inventory";
  return toFrom ? t(`${texts}.ledgerLine.${type}`, { person: toFrom }) : t(`inventory.types.${type}`);
}

/** The equipment of a line, where `describeLine` does not name it. */
export const equipmentBeside = (line) => !isFitting(line) && line.equipment;

/** The person or supplier of a line. A transfer has its two sections. */
export const partiesOfLine = ({ type, toFrom, sectionName, transferId }) =>
  transferId ? t(`transfer.sections.${type}`, { own: sectionName, other: toFrom }) : toFrom;

/** Who did it, and who corrected it if it was refused first. */
export const authorsOfLine = ({ userName, correctedByName }) =>
  correctedByName ? t("loans.ledger.correctedBy", { userName, correctedByName }) : userName;

/** The word that sets a line apart from an ordinary one, if any does. */
export function remarkOnLine(line) {
  const remark = remarkOf(line);
  return remark && t(`loans.ledger.${remark}`);
}
