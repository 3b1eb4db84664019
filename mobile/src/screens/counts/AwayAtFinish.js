import { t } from "../../i18n";
import { describeShort } from "../../utils/kits";
import { formatQuantity, joinFacts } from "../../utils/quantities";
import { LineList } from "./LineList";

/** One row for each entry of the lines' `loans` or `shortages`. */
const rowsOf = (lines, field) =>
  lines.flatMap((line) => (line[field] ?? []).map((entry, at) => ({ ...line, id: `${line.id} ${at}`, entry })));

/** What was signed out, and what kits lacked, when a count was finished. */
export function AwayAtFinish({ lines }) {
  const [loans, shortages] = [rowsOf(lines, "loans"), rowsOf(lines, "shortages")];
  const serialOf = (entry) => entry.serialNumber && t("inventory.serialNumbered", entry);
  return (
    <>
      {loans.length > 0 && (
        <LineList
          title={t("counts.loans", { count: loans.length })}
          rows={loans}
          describe={({ entry, unitOfIssue }) => serialOf(entry) ?? formatQuantity(entry.quantity, unitOfIssue)}
          outcome={({ entry }) => joinFacts(entry.holder, entry.jobRef)}
        />
      )}
      {shortages.length > 0 && (
        <LineList
          title={t("counts.shortages", { count: shortages.length })}
          rows={shortages}
          describe={({ entry }) => serialOf(entry)}
          outcome={({ entry }) => joinFacts(describeShort(entry.quantity), entry.nomenclature)}
        />
      )}
    </>
  );
}
