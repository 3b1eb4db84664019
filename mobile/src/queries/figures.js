import { signedOut } from "@benchstock/domain/holdings.js";
import { CATEGORIES, hasSignedOut, isLow } from "@benchstock/domain/items.js";

const figuresOfViews = new WeakMap();

const noFigures = () => ({
  items: 0,
  low: 0,
  signedOut: 0,
  byCategory: Object.fromEntries(CATEGORIES.map((category) => [category, 0])),
});

function countBySection(view) {
  const sections = new Map();
  const onLoan = [];
  for (const item of view.unsortedItems()) {
    let figures = sections.get(item.sectionId);
    if (!figures) sections.set(item.sectionId, (figures = noFigures()));
    figures.items++;
    figures.byCategory[item.category]++;
    if (isLow(item)) figures.low++;
    if (hasSignedOut(item)) onLoan.push(item);
  }
  const serials = onLoan.flatMap((item) => view.state.serialsOf(item.id));
  for (const { itemId } of signedOut(onLoan, serials)) sections.get(view.item(itemId).sectionId).signedOut++;
  return sections;
}

/** `{items, low, signedOut, byCategory}` of some sections, or of all. A view's items are counted only once. */
export function figuresOf(view, sectionIds) {
  if (!figuresOfViews.has(view)) figuresOfViews.set(view, countBySection(view));
  const sections = figuresOfViews.get(view);
  const total = noFigures();
  for (const sectionId of sectionIds ?? sections.keys()) {
    const figures = sections.get(sectionId) ?? noFigures();
    for (const name of ["items", "low", "signedOut"]) total[name] += figures[name];
    for (const category of CATEGORIES) total.byCategory[category] += figures.byCategory[category];
  }
  return total;
}
