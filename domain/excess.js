/**
 * Where one place is short of a stock number that another has in excess. A place is a section of an organization.
 * Items are given as `usableOn` makes them.
 */
import { isLow } from "./items.js";
import { dueInOf, fullLevelOf, suggestedOrder } from "./orders.js";
import { addQuantities } from "./quantity.js";
import { formatStockNumber } from "./stockNumber.js";
import { unitCodeOf } from "./units.js";

export const SOURCES_PER_SHORTAGE = 5;

/** What is on hand above the full level. With no level, nobody has said how much is enough. */
export function excessOf(item) {
  const level = fullLevelOf(item);
  return level ? Math.max(0, addQuantities(item.quantity, -level)) : 0;
}

/** A low item is short of what Reorder suggests, so what is on order counts as had. */
export const shortagesOf = (items, ordersOf) =>
  items
    .filter((item) => item.niin && isLow(item))
    .flatMap((item) => {
      const { id: itemId, niin, nomenclature, sectionId, unitOfIssue, category } = item;
      const dueIn = dueInOf(ordersOf(itemId));
      const short = suggestedOrder(item, dueIn);
      const nsn = formatStockNumber(item);
      return short ? [{ itemId, niin, nsn, nomenclature, sectionId, unitOfIssue, category, short, dueIn }] : [];
    });

/** Most items may be in excess, so each of those is only a list of values. */
export const excessValuesOf = (items) =>
  items
    .filter((item) => item.niin && excessOf(item))
    .map((item) => [item.id, item.niin, item.sectionId, item.unitOfIssue, item.category, excessOf(item)]);

const SECTION = 2;

/** An organization's levels, alike from the server and a device. A list of values names its section by its place. */
export function levelsOf(sections, short, excess) {
  const numbers = new Map(sections.map(({ id }, number) => [id, number]));
  const known = excess.filter((values) => numbers.has(values[SECTION]));
  for (const values of known) values[SECTION] = numbers.get(values[SECTION]);
  return {
    sections: sections.map(({ id, name }) => ({ id, name })),
    short: short.filter(({ sectionId }) => numbers.has(sectionId)),
    excess: known,
  };
}

/** The shortages, and the places with excess, of each stock number that is short somewhere. */
function byStockNumber(organizations) {
  const stock = new Map();
  for (const { membership, levels } of organizations) {
    const sections = new Map(levels.sections.map((section) => [section.id, section]));
    for (const need of levels.short) {
      if (!stock.has(need.niin)) stock.set(need.niin, { needs: [], sources: [] });
      stock.get(need.niin).needs.push({ membership, section: sections.get(need.sectionId), ...need });
    }
  }
  for (const { membership, levels } of organizations) {
    for (const [itemId, niin, number, unitOfIssue, category, excess] of levels.excess) {
      stock
        .get(niin)
        ?.sources.push({ membership, section: levels.sections[number], itemId, unitOfIssue, category, excess });
    }
  }
  return stock;
}

const isSameUnit = (a, b) => a.unitOfIssue === b.unitOfIssue || unitCodeOf(a.unitOfIssue) === unitCodeOf(b.unitOfIssue);

/** Sources in the same organization come first, and then those with the same unit of issue. */
function bestSources(need, sources) {
  const ranks = [[], [], [], []];
  for (const source of sources) {
    const isElsewhere = source.membership !== need.membership;
    if (!isElsewhere && source.section === need.section) continue;
    const rank = ranks[(isElsewhere ? 2 : 0) + (isSameUnit(need, source) ? 0 : 1)];
    if (rank.length < SOURCES_PER_SHORTAGE) rank.push(source);
  }
  return [].concat(...ranks).slice(0, SOURCES_PER_SHORTAGE);
}

/**
 * Takes `{membership, levels}` for each organization. Gives `{need, source, covers}` for each shortage and each of its
 * best sources, by stock number. Quantities in different units of issue cannot be compared, so `covers` is then null.
 */
export function matchesOf(organizations) {
  const stock = byStockNumber(organizations);
  const matches = [];
  for (const niin of [...stock.keys()].sort()) {
    const { needs, sources } = stock.get(niin);
    sources.sort((a, b) => b.excess - a.excess);
    for (const need of needs) {
      for (const source of bestSources(need, sources)) {
        const covers = isSameUnit(need, source) ? Math.min(need.short, source.excess) : null;
        matches.push({ id: String(matches.length), need, source, covers });
      }
    }
  }
  return matches;
}
