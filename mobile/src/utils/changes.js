import { isUnserviceable } from "@benchstock/domain/changes/unserviceable.js";
import { fieldsOfKind } from "@benchstock/domain/changes/index.js";
import { i18n, t } from "../i18n";
import { countedIn } from "./counts";
import { formatDay } from "./dates";
import { formatDueTime } from "./dueBack";
import { describeLotEdits, nameOfLot } from "./lots";
import { KIT_WORDS } from "./kits";
import { formatQuantity, joinFacts } from "./quantities";

export const MOVEMENT_SCREENS = { issue: "Issue", turn_in: "TurnIn", adjust: "Adjust", receive: "Receive" };

/** What moves: a serial, or a quantity in its unit. */
const amountOf = ({ serialId, serialNumber: typed, quantity }, { unitOfIssue, serialNumber = typed }) =>
  serialId || typed
    ? t("inventory.serialNumbered", { serialNumber: serialNumber ?? "?" })
    : formatQuantity(quantity, unitOfIssue);

function describeMovement(change, about) {
  const { type, expected, toFrom, jobRef, note, equipment, fitted, nextDueOn, dueAt, unrecorded } = change;
  const counted = type === "adjust" ? countedIn(change) : null;
  const what = amountOf(counted === null ? change : { quantity: counted }, about);
  const words = counted === null ? type : expected == null ? "counted" : "count";
  return joinFacts(
    change.isUndo && t("loans.undo.action"),
    t(`queue.movements.${words}`, { what, expected }),
    change.lot && nameOfLot(change),
    change.dueOn && t("lots.goodUntil", { day: formatDay(change.dueOn) }),
    toFrom,
    jobRef,
    fitted ? t("parts.fittedTo", { equipment }) : equipment,
    nextDueOn && t("parts.shops.described", { day: formatDay(nextDueOn) }),
    dueAt && t("loans.described.due", { time: formatDueTime(dueAt) }),
    unrecorded && t("loans.described.unrecorded"),
    isUnserviceable(change) && t("inventory.serialStatuses.unserviceable"),
    note,
  );
}

function describeTransfer(change, about, sectionNameOf) {
  const section = sectionNameOf?.(change.toSectionId) ?? "?";
  return joinFacts(
    t("transfer.described", { what: amountOf(change, about), section }),
    change.lot && nameOfLot(change),
    change.note,
  );
}

/** A report or its settling, by its `cause` or `result`. With no quantity it is of the whole loan or report. */
function describeIncident({ cause, result, quantity, note }, about) {
  const serialId = about.serialNumber;
  const what = serialId || quantity ? amountOf({ serialId, quantity }, about) : t("loans.described.all");
  return joinFacts(t(`loans.described.${cause ?? result}`, { what }), note);
}

function describePass({ quantity, toFrom: name, fromName }, about) {
  const serialId = about.serialNumber;
  const what = serialId || quantity ? amountOf({ serialId, quantity }, about) : t("loans.described.all");
  return joinFacts(t("leaving.pass.described", { what, name }), fromName && t("leaving.pass.from", { name: fromName }));
}

const describeFit = ({ equipment, undoes }, about) =>
  joinFacts(
    undoes && t("loans.undo.action"),
    t("parts.fitLoan.described"),
    about.serialNumber && t("inventory.serialNumbered", about),
    equipment,
  );

const describeDueChange = ({ dueAt }) =>
  dueAt ? t("loans.described.setDue", { time: formatDueTime(dueAt) }) : t("loans.described.clearDue");

const describePersonEdit = ({ name, isShop, isRetired }) =>
  joinFacts(
    isShop !== undefined && t(isShop ? "parts.shops.mark" : "parts.shops.unmark"),
    name && t("loans.described.rename", { name }),
    isRetired !== undefined && t(`loans.described.${isRetired ? "retire" : "bringBack"}`),
  );

/** Any other kind is described by its name and each of its fields that has a label. */
const OWN_WORDS = {
  transaction: describeMovement,
  transfer: describeTransfer,
  "incident.report": describeIncident,
  "incident.settle": describeIncident,
  "loan.fit": describeFit,
  "loan.pass": describePass,
  "loan.update": describeDueChange,
  "person.update": describePersonEdit,
  ...KIT_WORDS,
  "request.answer": ({ result, note }) => joinFacts(t(`requests.described.${result}`), note),
};

/** The value of a field of an item or a serial in words, or null if it is empty. */
export function describeValue(name, value, sectionNameOf) {
  if (value == null || value === "") return null;
  const words = {
    sectionId: () => sectionNameOf?.(value) ?? "?",
    category: () => t(`inventory.categories.${value}`),
    dueFor: () => t(`due.reasons.${value}`),
    lots: () => describeLotEdits(value),
    status: () => t(`inventory.serialStatuses.${value}`),
  };
  return words[name]?.() ?? value;
}

const describeField = (name, ...value) =>
  `${t(`inventory.fields.${name}`)}: ${describeValue(name, ...value) ?? t("queue.cleared")}`;

/** Everything that was typed for a change, in one line. `about` gives `unitOfIssue` and `serialNumber`. */
export function describeChange(change, about, sectionNameOf) {
  if (change.kind in OWN_WORDS) return OWN_WORDS[change.kind](change, about, sectionNameOf);
  const labelled = fieldsOfKind(change.kind).filter((name) => i18n.exists(`inventory.fields.${name}`));
  const isGiven = (name) =>
    change.kind.endsWith(".update") && name !== "note"
      ? change[name] !== undefined
      : change[name] || (name === "counted" && change[name] === 0);
  return joinFacts(
    t(`queue.kinds.${change.kind.replace(".", "_")}`),
    about.serialNumber && t("inventory.serialNumbered", about),
    ...labelled.filter(isGiven).map((name) => describeField(name, change[name], sectionNameOf)),
  );
}
