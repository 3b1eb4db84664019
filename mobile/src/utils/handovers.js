import { i18n, t } from "../i18n";
import { formatDateTime } from "./dates";
import { lotsOfLine, nameOfLot } from "./lots";
import { joinFacts } from "./quantities";
import { formatWithPieces } from "./units";

const distinct = (values) => [...new Set(values.filter(Boolean))];

const isLost = ({ type, cause = type }) => cause === "lost";

function wayOf(lines) {
  if (lines.some(({ kind, type }) => kind === "loan.pass" || type === "pass")) return "passed";
  if (lines.some(({ type }) => type === "issue")) return "issued";
  return lines.every((line) => isLost(line) || line.kind === "handover.sign") ? "lost" : "returned";
}

/** The `title` and `subtitle` of some lines that were confirmed together, be they transactions or queued changes. */
export function describeHandover(lines) {
  const names = distinct(lines.map(({ toFrom }) => toFrom));
  const way = wayOf(lines);
  const lost = way === "returned" && lines.filter(isLost).length;
  const jobs = distinct(lines.map(({ jobRef }) => jobRef));
  const equipment = distinct(lines.map((line) => line.equipment));
  return {
    title: names.length
      ? t(`counter.handover.${way}`, { count: names.length, name: names[0] })
      : t("counter.handover.title"),
    subtitle: joinFacts(
      lost > 0 && t("counter.handover.someLost", { count: lost }),
      jobs.length === 1 && jobs[0],
      equipment.length === 1 && equipment[0],
      formatDateTime(lines[0].occurredAt),
      lines[0].userName,
    ),
  };
}

/** "2 EA · WRENCH". `about` has the `nomenclature`, `unitOfIssue` and any `serialNumber`. */
export function describeLineOfList(line, about) {
  const { kind, type, cause = type, quantity, fitted, equipment, unserviceable } = line;
  if (kind === "handover.sign") return t("counter.handover.signature");
  return joinFacts(
    about.serialNumber ? t("inventory.serialNumbered", about) : formatWithPieces(quantity, about),
    about.nomenclature ?? t("queue.unknownItem"),
    line.lots ? lotsOfLine(line) : line.lot && nameOfLot(line),
    i18n.exists(`counter.causes.${cause}`) && t(`counter.causes.${cause}`),
    type === "issue" && fitted && t("parts.fittedTo", { equipment }),
    unserviceable && t("parts.unserviceable"),
  );
}

/** One of a handover's `refused` as `{name, state, message}`. */
export function describeRefusedLine(view, { change, subjects, state = "open", message, ...about }) {
  const subject = {
    ...view.item(about.itemId),
    serialNumber: view.serial(change?.serialId)?.serialNumber,
    ...about,
    ...subjects?.[0],
  };
  return {
    name: change ? describeLineOfList(change, subject) : t("counter.handover.unreadLine"),
    state: t(`counter.handover.refused.${state}`),
    message: change ? message : t("counter.handover.unreadReason"),
  };
}

/** The lines that joined a handover after it was signed for, such as a refused one that was corrected. */
export const unsignedLines = (lines, { lineIds }) => lines.filter(({ id, line }) => !line && !lineIds.includes(id));
