import { binAskedFor, onlyInBin } from "@benchstock/domain/bins.js";
import { isSerialized } from "@benchstock/domain/items.js";
import { labelCode } from "@benchstock/domain/labelCodes.js";
import { lotsOnHand } from "@benchstock/domain/lots.js";
import { rowsHolding } from "@benchstock/domain/searchRows.js";
import { numberOfItem } from "@benchstock/domain/stockNumber.js";
import { t } from "../../../i18n";
import { binIdOf } from "../../../queries/bins";
import { formatDay } from "../../../utils/dates";
import { nameOfLot } from "../../../utils/lots";
import { joinFacts } from "../../../utils/quantities";

const binOf = ({ location }) => location && t("inventory.binNamed", { location });
const nameOf = ({ nomenclature, shopName }) => joinFacts(nomenclature, shopName);

/** Labels cost paper, so a search for the name of a bin gives that bin alone. */
const narrowed = (found, query = "") => onlyInBin(found, binAskedFor(query) ?? query) ?? found;

/** By bin, which is the order in which the labels are stuck on. */
const itemsOf = (view, { itemId, section }, query) =>
  itemId ? [view.item(itemId)] : narrowed(view.findItems({ sectionIds: [section.id], query, byBin: true }), query);

const LABELS_OF = {
  item: (view, scope) =>
    itemsOf(view, scope, scope.query).map((item) => ({
      id: item.id,
      title: nameOf(item),
      lines: [numberOfItem(item), joinFacts(binOf(item), item.unitOfIssue)],
    })),

  serial(view, scope) {
    const inUnit = itemsOf(view, scope).flatMap((item) =>
      view.serialsOf(item.id).flatMap((serial) => (serial.status === "turned_in" ? [] : { item, serial })),
    );
    const ofItems = new Set(itemsOf(view, scope, scope.query).map(({ id }) => id));
    const found = rowsHolding(scope.query, inUnit, ({ item, serial }) => [serial.serialNumber, item]);
    return found
      .filter(({ item }) => ofItems.has(item.id))
      .map(({ item, serial }) => ({
        id: serial.id,
        title: nameOf(item),
        lines: [t("inventory.serialNumbered", serial), numberOfItem(item), binOf(item)],
      }));
  },

  lot: (view, scope) =>
    itemsOf(view, scope, scope.query).flatMap((item) =>
      lotsOnHand(view.state, item).map((lot) => ({
        id: lot.id,
        names: ["lot", item.id, lot.id],
        title: nameOf(item),
        lines: [nameOfLot(lot), lot.dueOn && t("lots.goodUntil", { day: formatDay(lot.dueOn) }), numberOfItem(item)],
      })),
    ),

  bin(view, scope) {
    const placed = itemsOf(view, scope)
      .filter(binOf)
      .map(({ location, sectionId }) => ({ location, sectionId }));
    const found = narrowed(
      rowsHolding(scope.query, placed, (place) => place),
      scope.query,
    );
    const bins = new Map(found.map((place) => [binIdOf(place), place]));
    return [...bins].map(([id, { location, sectionId }]) => ({
      id,
      title: location,
      lines: [view.section(sectionId)?.name],
    }));
  },

  person(view, { query }) {
    const inUnit = view.people().filter(({ retiredAt }) => !retiredAt);
    return rowsHolding(query, inUnit, ({ name }) => name).map(({ id, name }) => ({
      id,
      title: name,
      lines: [view.organization?.name],
    }));
  },
};

/** The kinds of label for one item, or for the organization. */
export function labelKinds(view, item) {
  if (item)
    return [isSerialized(item) && "serial", "item", item.quantityInLots && "lot", item.location && "bin"].filter(
      Boolean,
    );
  const hasLots = view.all("lots").some(({ deletedAt }) => !deletedAt);
  return Object.keys(LABELS_OF).filter((kind) => kind !== "lot" || hasLots);
}

/** The labels of a kind, as `{id, code, title, lines}`, for one `itemId` or for a `section`, narrowed by a `query`. */
export const labelsOf = (view, kind, scope) =>
  LABELS_OF[kind](view, scope).map(({ id, names = [kind, id], title, lines }) => ({
    id,
    code: labelCode(view.actor.orgId, ...names),
    title,
    lines: lines.filter(Boolean),
  }));
