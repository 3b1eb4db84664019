/** Where one place is short of a stock number that another has in excess. A place is a section of an organization. */
import { isLow } from "./items.js";
import { sortedByKey } from "./order.js";
import { fullLevelOf, suggestedOrder } from "./orders.js";
import { addQuantities } from "./quantity.js";
import { formatStockNumber } from "./stockNumber.js";
import { unitCodeOf } from "./units.js";

export const SOURCES_PER_SHORTAGE = 5;

/** What is on hand above the full level. With no level, nobody has said how much is enough. */
export function excessOf(item) {
  const level = fullLevelOf(item);
  return level ? Math.max(0, addQuantities(item.quantity, -level)) : 0;
}

/**
 * An organization's `{sections, short, excess}`, alike from the server and a device. A low item is short of what Reorder
 * suggests, so what is on order counts as had. Most items may be in excess, so each of those is only a list of values.
 */
export function levelsOf(items, sections, dueInOf) {
  const sectionNumbers = new Map(sections.map(({ id }, number) => [id, number]));
  const levels = { sections: sections.map(({ id, name }) => ({ id, name })), short: [], excess: [] };
  for (const item of items) {
    const { id: itemId, niin, nomenclature, unitOfIssue, category } = item;
    const section = sectionNumbers.get(item.sectionId);
    if (!niin || section === undefined) continue;
    const excess = excessOf(item);
    if (excess) levels.excess.push([niin, itemId, section, unitOfIssue, category, excess]);
    if (!isLow(item)) continue;
    const dueIn = dueInOf(itemId);
    const short = suggestedOrder(item, dueIn);
    const nsn = formatStockNumber(item);
    if (short) levels.short.push({ niin, nsn, nomenclature, itemId, section, unitOfIssue, category, short, dueIn });
  }
  return levels;
}

/** The places with excess of some stock numbers, by number, the largest first. */
function sourcesOf(organizations, niins) {
  const sources = new Map(niins.map((niin) => [niin, []]));
  for (const { membership, levels } of organizations) {
    for (const [niin, itemId, section, unitOfIssue, category, excess] of levels.excess) {
      sources.get(niin)?.push({ membership, section: levels.sections[section], itemId, unitOfIssue, category, excess });
    }
  }
  for (const places of sources.values()) places.sort((a, b) => b.excess - a.excess);
  return sources;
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
  const needs = organizations.flatMap(({ membership, levels }) =>
    levels.short.map((need) => ({ ...need, membership, section: levels.sections[need.section] })),
  );
  const sources = sourcesOf(
    organizations,
    needs.map(({ niin }) => niin),
  );
  return sortedByKey(needs, ({ niin }) => niin).flatMap((need) =>
    bestSources(need, sources.get(need.niin)).map((source) => ({
      id: `${need.membership.orgId} ${need.itemId} ${source.membership.orgId} ${source.itemId}`,
      need,
      source,
      covers: isSameUnit(need, source) ? Math.min(need.short, source.excess) : null,
    })),
  );
}
