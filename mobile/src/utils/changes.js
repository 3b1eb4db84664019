import { itemFields, serialFields } from "@benchstock/domain/items.js";
import { addQuantities } from "@benchstock/domain/quantity.js";
import { i18n } from "../i18n";
import { formatQuantity, joinFacts } from "./quantities";

export const MOVEMENT_SCREENS = { issue: "Issue", turn_in: "TurnIn", adjust: "Adjust", receive: "Receive" };

const TYPED_FIELDS = [...new Set([...Object.keys(itemFields), "quantity", ...Object.keys(serialFields), "note"])];

function describeMovement(change, { unitOfIssue, serialNumber }) {
  const { type, quantity, expected, toFrom, jobRef, note, serialId, serialStatus } = change;
  const isCount = type === "adjust" && expected != null;
  const amount = formatQuantity(isCount ? addQuantities(expected, quantity) : quantity, unitOfIssue);
  const what = serialId ? i18n.t("inventory.serialNumbered", { serialNumber: serialNumber ?? "?" }) : amount;
  return joinFacts(
    i18n.t(`queue.movements.${isCount ? "count" : type}`, { what, expected }),
    toFrom,
    jobRef,
    serialStatus === "unserviceable" && i18n.t("inventory.serialStatuses.unserviceable"),
    note,
  );
}

function describeField(name, value, sectionNameOf) {
  const words = {
    sectionId: () => sectionNameOf?.(value) ?? "?",
    category: () => i18n.t(`inventory.categories.${value}`),
    status: () => i18n.t(`inventory.serialStatuses.${value}`),
  };
  return `${i18n.t(`inventory.fields.${name}`)}: ${words[name]?.() ?? (value === 0 ? 0 : value || i18n.t("queue.cleared"))}`;
}

/** Everything that was typed for a change, in one line. `about` gives `unitOfIssue` and `serialNumber`. */
export function describeChange(change, about, sectionNameOf) {
  if (change.kind === "transaction") return describeMovement(change, about);
  const isGiven = (name) =>
    change.kind.endsWith(".update") && name !== "note" ? change[name] !== undefined : change[name];
  return joinFacts(
    i18n.t(`queue.kinds.${change.kind.replace(".", "_")}`),
    about.serialNumber && i18n.t("inventory.serialNumbered", about),
    ...TYPED_FIELDS.filter(isGiven).map((name) => describeField(name, change[name], sectionNameOf)),
  );
}
