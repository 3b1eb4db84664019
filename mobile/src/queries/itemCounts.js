import { ITEM_CONDITIONS } from "@benchstock/domain/itemConditions.js";

const countsOfViews = new WeakMap();
const CONDITIONS = Object.entries(ITEM_CONDITIONS);

function countBySection(view) {
  const sections = new Map();
  for (const item of view.unsortedItems()) {
    if (!sections.has(item.sectionId)) sections.set(item.sectionId, { items: 0 });
    const counts = sections.get(item.sectionId);
    counts.items++;
    counts[item.category] = (counts[item.category] ?? 0) + 1;
    for (const [name, holds] of CONDITIONS) if (holds(item)) counts[name] = (counts[name] ?? 0) + 1;
  }
  return sections;
}

/** The number of `items`, or of those in a category or an item condition. A view's items are read only once. */
export function countItems(view, name, sectionIds) {
  if (!countsOfViews.has(view)) countsOfViews.set(view, countBySection(view));
  const sections = countsOfViews.get(view);
  return (sectionIds ?? [...sections.keys()]).reduce((sum, id) => sum + (sections.get(id)?.[name] ?? 0), 0);
}
