import { isLabelData, withoutScannerMarks } from "@benchstock/domain/barcodes.js";
import { readLabelCode } from "@benchstock/domain/labelCodes.js";
import { listItems } from "./items.js";
import { lookUp } from "./lookup.js";

/**
 * The items for the search box, by a filter of `listItems`. If its sections have none, `elsewhere` counts those of
 * the others, and near matches are given only when that is 0. A label names its items, whatever the filter.
 */
export function searchStock(view, filter) {
  const { query } = filter;
  if (isLabelData(query) || readLabelCode(withoutScannerMarks(query))) return { items: lookUp(view, query).items };
  const items = listItems(view, filter);
  if (items.length) return { items };
  const elsewhere = listItems(view, { ...filter, sectionIds: undefined }).length;
  const nearly = elsewhere ? [] : listItems(view, { ...filter, near: true });
  return { items: nearly, near: nearly.length > 0, elsewhere };
}
