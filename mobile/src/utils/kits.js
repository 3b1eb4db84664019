import { totalOf } from "@benchstock/domain/custody.js";
import { componentWithId } from "@benchstock/domain/kits/list.js";
import { formatStockNumber } from "@benchstock/domain/stockNumber.js";
import { t } from "../i18n";
import { formatDateTime } from "./dates";
import { joinFacts } from "./quantities";

export const describeShort = (count) => (count ? t("kits.short", { count }) : t("kits.complete"));

export const nameOfKit = (item, serial) => joinFacts(item.nomenclature, t("inventory.serialNumbered", serial));

export const factsOfComponent = (component) => joinFacts(formatStockNumber(component), t("kits.authorized", component));

export function describeLastCheck({ kitState }) {
  const { at, userName } = kitState?.check ?? {};
  return at ? t("kits.checkedBy", { time: formatDateTime(at), userName }) : t("kits.neverChecked");
}

/** One line of a kit's history. */
export const describeKitEvent = ({ event, holder, ...facts }) =>
  joinFacts(t(`kits.events.${event}`, facts), holder && t("kits.heldBy", { holder }));

const inKit = ({ serialNumber }) => serialNumber && t("inventory.serialNumbered", { serialNumber });

/** So many of a component, if the `kit` is at hand to name it. */
function amountIn({ kit }, { componentId, quantity }) {
  const component = componentWithId(kit, componentId);
  return component && t("kits.amount", { ...component, quantity });
}

/** The queue's words for each kind of change to a kit. */
export const KIT_WORDS = {
  "kit.check": ({ short, note }, about) =>
    joinFacts(
      t("queue.kinds.kit_check"),
      inKit(about),
      describeShort(totalOf(short)),
      ...short.map((entry) => amountIn(about, entry)),
      note,
    ),
  "kit.fill": (change, about) =>
    joinFacts(
      t("queue.kinds.kit_fill"),
      inKit(about),
      `${t(`kits.sources.${change.source}`)}: ${amountIn(about, change) ?? change.quantity}`,
      change.note,
    ),
  "kit.edit": ({ set, removeIds }) =>
    joinFacts(
      t("queue.kinds.kit_edit"),
      set?.length === 1 && t("kits.amount", set[0]),
      set?.length > 1 && t("kits.components", { count: set.length }),
      removeIds?.length > 0 && t("kits.removedCount", { count: removeIds.length }),
    ),
};
