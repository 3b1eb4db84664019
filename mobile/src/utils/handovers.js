import { i18n } from "../i18n";
import { formatDateTime } from "./dates";
import { joinFacts } from "./quantities";
import { formatWithPieces } from "./units";

const distinct = (values) => [...new Set(values.filter(Boolean))];

/** The `title` and `subtitle` of some lines that were confirmed together, be they transactions or queued changes. */
export function describeHandover(lines) {
  const names = distinct(lines.map(({ toFrom }) => toFrom));
  const isPass = lines.some(({ kind, type }) => kind === "loan.pass" || type === "pass");
  const way = isPass ? "passed" : lines.some(({ type }) => type === "issue") ? "issued" : "returned";
  const jobs = distinct(lines.map(({ jobRef }) => jobRef));
  return {
    title: names.length
      ? i18n.t(`counter.handover.${way}`, { count: names.length, name: names[0] })
      : i18n.t("counter.handover.title"),
    subtitle: joinFacts(jobs.length === 1 && jobs[0], formatDateTime(lines[0].occurredAt), lines[0].userName),
  };
}

/** "2 EA · WRENCH". `about` has the `nomenclature`, `unitOfIssue` and any `serialNumber`. */
export function describeLineOfList({ kind, type, cause = type, quantity }, about) {
  if (kind === "handover.sign") return i18n.t("counter.handover.signature");
  return joinFacts(
    about.serialNumber ? i18n.t("inventory.serialNumbered", about) : formatWithPieces(quantity, about),
    about.nomenclature ?? i18n.t("queue.unknownItem"),
    i18n.exists(`counter.causes.${cause}`) && i18n.t(`counter.causes.${cause}`),
  );
}

/** The lines that joined a handover after it was signed for, such as a refused one that was corrected. */
export const unsignedLines = (lines, { lineIds }) => lines.filter(({ id, line }) => !line && !lineIds.includes(id));
