import { labelCode } from "@benchstock/domain/labelCodes.js";
import { rowsHolding } from "@benchstock/domain/search.js";
import { formatStockNumber } from "@benchstock/domain/stockNumber.js";
import { i18n } from "../../../i18n";
import { binIdOf } from "../../../queries/bins";
import { joinFacts } from "../../../utils/quantities";

const numberOf = (item) => formatStockNumber(item) ?? item.partNumber;
const binOf = ({ location }) => location && i18n.t("inventory.binNamed", { location });
const nameOf = ({ nomenclature, shopName }) => joinFacts(nomenclature, shopName);

/** By bin, which is the order in which the labels are stuck on. */
const itemsOf = (view, { itemId, section }, query) =>
  itemId ? [view.item(itemId)] : view.findItems({ sectionIds: [section.id], query, byBin: true });

const LABELS_OF = {
  item: (view, scope) =>
    itemsOf(view, scope, scope.query).map((item) => ({
      id: item.id,
      title: nameOf(item),
      lines: [numberOf(item), joinFacts(binOf(item), item.unitOfIssue)],
    })),

  serial: (view, scope) =>
    itemsOf(view, scope).flatMap((item) => {
      const inUnit = view.serialsOf(item.id).filter(({ status }) => status !== "turned_in");
      const textOf = ({ serialNumber }) => [serialNumber, nameOf(item), numberOf(item), item.location].join(" ");
      return rowsHolding(scope.query, inUnit, textOf).map((serial) => ({
        id: serial.id,
        title: nameOf(item),
        lines: [i18n.t("inventory.serialNumbered", serial), numberOf(item), binOf(item)],
      }));
    }),

  bin(view, scope) {
    const placed = rowsHolding(scope.query, itemsOf(view, scope), ({ location }) => location).filter(binOf);
    const bins = new Map(placed.map((item) => [binIdOf(item), item]));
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

export const LABEL_KINDS = Object.keys(LABELS_OF);

/** The labels of a kind, as `{id, code, title, lines}`, for one `itemId` or for a `section`, narrowed by a `query`. */
export const labelsOf = (view, kind, scope) =>
  LABELS_OF[kind](view, scope).map(({ id, title, lines }) => ({
    id,
    code: labelCode(view.actor.orgId, kind, id),
    title,
    lines: lines.filter(Boolean),
  }));
