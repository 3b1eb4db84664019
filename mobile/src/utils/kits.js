import { totalOf } from "@benchstock/domain/custody.js";
import { componentWithId } from "@benchstock/domain/kits/list.js";
import { formatStockNumber } from "@benchstock/domain/stockNumber.js";
import { i18n } from "../i18n";
import { formatDateTime } from "./dates";
import { joinFacts } from "./quantities";

export const describeShort = (count) => (count ? i18n.t("kits.short", { count }) : i18n.t("kits.complete"));

export const nameOfKit = (item, serial) => joinFacts(item.nomenclature, i18n.t("inventory.serialNumbered", serial));

export const factsOfComponent = (component) =>
  joinFacts(formatStockNumber(component), i18n.t("kits.authorized", component));

export function describeLastCheck({ kitState }) {
  const { at, userName } = kitState?.check ?? {};
  return at ? i18n.t("kits.checkedBy", { time: formatDateTime(at), userName }) : i18n.t("kits.neverChecked");
}

/** One line of a kit's history. */
export const describeKitEvent = ({ event, holder, ...facts }) =>
  joinFacts(i18n.t(`kits.events.${event}`, facts), holder && i18n.t("kits.heldBy", { holder }));

const inKit = ({ serialNumber }) => serialNumber && i18n.t("inventory.serialNumbered", { serialNumber });

/** So many of a component, if the `kit` is at hand to name it. */
function amountIn({ kit }, { componentId, quantity }) {
  const component = componentWithId(kit, componentId);
  return component && i18n.t("kits.amount", { ...component, quantity });
}

/** The queue's words for each kind of change to a kit. */
export const KIT_WORDS = {
  "kit.check": ({ short, note }, about) =>
    joinFacts(
      i18n.t("queue.kinds.kit_check"),
      inKit(about),
      describeShort(totalOf(short)),
      ...short.map((entry) => amountIn(about, entry)),
      note,
    ),
  "kit.fill": (change, about) =>
    joinFacts(
      i18n.t("queue.kinds.kit_fill"),
      inKit(about),
      `${i18n.t(`kits.sources.${change.source}`)}: ${amountIn(about, change) ?? change.quantity}`,
      change.note,
    ),
  "kit.edit": ({ set, removeIds }) =>
    joinFacts(
      i18n.t("queue.kinds.kit_edit"),
      set?.length === 1 && i18n.t("kits.amount", set[0]),
      set?.length > 1 && i18n.t("kits.components", { count: set.length }),
      removeIds?.length > 0 && i18n.t("kits.removedCount", { count: removeIds.length }),
    ),
};
