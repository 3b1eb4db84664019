import { groupBy } from "./groupBy.js";
import { isSameKind } from "./likeness.js";

// Among more candidates than this, no single one is sure anyway.
const MAX_CANDIDATES = 20;

/** Gives a function that finds the items with a value of one trait. They are indexed when it is first called. */
function finderBy(trait, items) {
  let index;
  const inBins = new Map();
  return (traits) => {
    if (!items.length || !traits[trait]) return [];
    index ??= groupBy(items, (item) => item.traits[trait]);
    const found = index.get(traits[trait]) ?? [];
    if (found.length <= MAX_CANDIDATES) return found;
    if (!inBins.has(found))
      inBins.set(
        found,
        groupBy(found, (item) => item.traits.bin),
      );
    return [inBins.get(found).get(traits.bin) ?? [], found].flatMap((list) => list.slice(0, MAX_CANDIDATES));
  };
}

function finderInSection(items) {
  const byNumber = ["niin", "part"].map((trait) => finderBy(trait, items));
  // Names are compared only where no number decides, so thousands of washers with different NIINs never meet.
  const groups = groupBy(items, ({ traits }) => `${!traits.niin} ${!traits.part}`);
  const byName = [...groups.values()].map((group) => ({
    numbers: group[0].traits,
    finders: ["name", "words"].map((trait) => finderBy(trait, group)),
  }));
  return (traits) => {
    const found = new Set();
    const collect = (find) => find(traits).forEach((item) => isSameKind(traits, item.traits) && found.add(item));
    byNumber.forEach(collect);
    for (const { numbers, finders } of byName) {
      if (!(numbers.niin && traits.niin) && !(numbers.part && traits.part)) finders.forEach(collect);
    }
    return [...found];
  };
}

/** Gives a function from a section and some traits to those of the items that are there and of the same kind. */
export function candidatesAmong(items) {
  const inSections = groupBy(items, ({ sectionId }) => sectionId);
  const finders = new Map([...inSections].map(([sectionId, own]) => [sectionId, finderInSection(own)]));
  return (sectionId, traits) => finders.get(sectionId)?.(traits) ?? [];
}
