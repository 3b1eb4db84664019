import { fieldsOfKind } from "@benchstock/domain/changes/index.js";
import { i18n } from "../i18n";
import { countedIn } from "./counts";
import { formatQuantity, joinFacts } from "./quantities";

export const MOVEMENT_SCREENS = { issue: "Issue", turn_in: "TurnIn", adjust: "Adjust", receive: "Receive" };

/** What moves: a serial, or a quantity in its unit. */
const amountOf = ({ serialId, quantity }, { unitOfIssue, serialNumber }) =>
  serialId
    ? i18n.t("inventory.serialNumbered", { serialNumber: serialNumber ?? "?" })
    : formatQuantity(quantity, unitOfIssue);

function describeMovement(change, about) {
  const { type, expected, toFrom, jobRef, note, serialStatus } = change;
  const counted = type === "adjust" ? countedIn(change) : null;
  const what = amountOf(counted === null ? change : { quantity: counted }, about);
  const words = counted === null ? type : expected == null ? "counted" : "count";
  return joinFacts(
    i18n.t(`queue.movements.${words}`, { what, expected }),
    toFrom,
    jobRef,
    serialStatus === "unserviceable" && i18n.t("inventory.serialStatuses.unserviceable"),
    note,
  );
}

function describeTransfer(change, about, sectionNameOf) {
  const section = sectionNameOf?.(change.toSectionId) ?? "?";
  return joinFacts(i18n.t("transfer.described", { what: amountOf(change, about), section }), change.note);
}

/** Any other kind is described by its name and each of its fields that has a label. */
const OWN_WORDS = { transaction: describeMovement, transfer: describeTransfer };

function describeField(name, value, sectionNameOf) {
  const words = {
    sectionId: () => sectionNameOf?.(value) ?? "?",
    category: () => i18n.t(`inventory.categories.${value}`),
    dueFor: () => value && i18n.t(`due.reasons.${value}`),
    status: () => i18n.t(`inventory.serialStatuses.${value}`),
  };
  return `${i18n.t(`inventory.fields.${name}`)}: ${words[name]?.() ?? (value === 0 ? 0 : value || i18n.t("queue.cleared"))}`;
}

/** Everything that was typed for a change, in one line. `about` gives `unitOfIssue` and `serialNumber`. */
export function describeChange(change, about, sectionNameOf) {
  if (change.kind in OWN_WORDS) return OWN_WORDS[change.kind](change, about, sectionNameOf);
  const labelled = fieldsOfKind(change.kind).filter((name) => i18n.exists(`inventory.fields.${name}`));
  const isGiven = (name) =>
    change.kind.endsWith(".update") && name !== "note"
      ? change[name] !== undefined
      : change[name] || (name === "counted" && change[name] === 0);
  return joinFacts(
    i18n.t(`queue.kinds.${change.kind.replace(".", "_")}`),
    about.serialNumber && i18n.t("inventory.serialNumbered", about),
    ...labelled.filter(isGiven).map((name) => describeField(name, change[name], sectionNameOf)),
  );
}
