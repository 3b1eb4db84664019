import { i18n } from "../i18n";
import { formatDateTime } from "./dates";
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
      ? i18n.t(`counter.handover.${way}`, { count: names.length, name: names[0] })
      : i18n.t("counter.handover.title"),
    subtitle: joinFacts(
      lost > 0 && i18n.t("counter.handover.someLost", { count: lost }),
      jobs.length === 1 && jobs[0],
      equipment.length === 1 && equipment[0],
      formatDateTime(lines[0].occurredAt),
      lines[0].userName,
    ),
  };
}

/** "2 EA · WRENCH". `about` has the `nomenclature`, `unitOfIssue` and any `serialNumber`. */
export function describeLineOfList({ kind, type, cause = type, quantity, fitted, equipment, unserviceable }, about) {
  if (kind === "handover.sign") return i18n.t("counter.handover.signature");
  return joinFacts(
    about.serialNumber ? i18n.t("inventory.serialNumbered", about) : formatWithPieces(quantity, about),
    about.nomenclature ?? i18n.t("queue.unknownItem"),
    i18n.exists(`counter.causes.${cause}`) && i18n.t(`counter.causes.${cause}`),
    type === "issue" && fitted && i18n.t("parts.fittedTo", { equipment }),
    unserviceable && i18n.t("parts.unserviceable"),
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
    name: change ? describeLineOfList(change, subject) : i18n.t("counter.handover.unreadLine"),
    state: i18n.t(`counter.handover.refused.${state}`),
    message: change ? message : i18n.t("counter.handover.unreadReason"),
  };
}

/** The lines that joined a handover after it was signed for, such as a refused one that was corrected. */
export const unsignedLines = (lines, { lineIds }) => lines.filter(({ id, line }) => !line && !lineIds.includes(id));
