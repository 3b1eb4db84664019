import { isSerialized } from "#domain/items.js";
import { candidatesAmong } from "./candidates.js";
import { groupBy } from "./groupBy.js";
import { importedId } from "./ids.js";
import { differencesBetween, MAX_SURE_DIFFERENCES, traitsOf } from "./likeness.js";
import { LEAVE_OUT } from "./questions.js";

/** The ids that an entry's content gives, in order. A later one is for when the first has been deleted or moved. */
function* idsOf({ sectionId, likeness, exportId }) {
  for (let round = 0; ; round++) yield importedId(sectionId, likeness, exportId ?? "", round);
}

function firstId(entry, isWanted) {
  for (const id of idsOf(entry)) if (isWanted(id)) return id;
}

const traitsOfEntry = (entry) => (entry.traits ??= traitsOf(entry.stated, entry.filled.nomenclature));

const distance = (entry, item) =>
  differencesBetween(traitsOfEntry(entry), item.traits) + 2 * (isSerialized(entry) !== isSerialized(item));

/** Pairs entries with items, each at most once. */
function createPairing(entries, stock) {
  const claimed = new Map(entries.filter(({ existing }) => existing).map((entry) => [entry.existing, entry]));
  return {
    claimed,
    openEntries: () => entries.filter(({ existing, suspect }) => !existing && !suspect),
    openItems: () => [...stock.byId.values()].filter((item) => !claimed.has(item)),
    claim(entry, item, facts) {
      if (!item || entry.existing || claimed.has(item)) return;
      claimed.set(item, Object.assign(entry, { existing: item }, facts));
    },
  };
}

function pairAlike({ openEntries, openItems, claim }, stock) {
  const isHereOrFree = (entry) => (id) => stock.byId.get(id)?.sectionId === entry.sectionId || !stock.spentIds.has(id);
  for (const entry of openEntries()) {
    entry.id = firstId(entry, isHereOrFree(entry));
    if (stock.byId.get(entry.id)?.likeness === entry.likeness) claim(entry, stock.byId.get(entry.id));
  }
  const placed = ({ sectionId, likeness }) => sectionId + likeness;
  const alike = groupBy(openItems(), placed);
  for (const entry of openEntries()) claim(entry, alike.get(placed(entry))?.pop());
  // The item that this very row once made may have been renamed, or moved to another bin.
  for (const entry of openEntries()) claim(entry, stock.byId.get(entry.id), { isEditedSince: true });
}

/** Ways to choose among several items of a kind, in the order in which they are tried. */
const TIE_BREAKS = [
  ({ entry, item }) => entry.traits.bin === item.traits.bin,
  ({ entry, item }) => entry.quantity === item.quantity,
  () => true,
];

/** Pairs an entry and an item that differ a little, where neither has another so close. */
function pairClose({ openEntries, openItems, claim, claimed }) {
  const [entries, items] = [openEntries(), openItems()];
  if (!entries.length || !items.length) return;
  const find = candidatesAmong(items);
  const pairs = entries.flatMap((entry) =>
    find(entry.sectionId, traitsOfEntry(entry)).map((item) => ({ entry, item, distance: distance(entry, item) })),
  );
  // In a list that matches nothing else, another bin with another quantity may well be more stock.
  const mayBeMoreStock = ({ entry: { traits, quantity = 0 }, item }) =>
    !claimed.size && !!traits.bin && !!item.traits.bin && traits.bin !== item.traits.bin && quantity !== item.quantity;
  const isOpen = (pair) => !pair.entry.existing && !claimed.has(pair.item) && !mayBeMoreStock(pair);
  for (let allowed = 0; allowed <= MAX_SURE_DIFFERENCES; allowed++) {
    for (const tieBreak of TIE_BREAKS) {
      const close = pairs.filter((pair) => pair.distance <= allowed && tieBreak(pair) && isOpen(pair));
      const [ofEntry, ofItem] = [groupBy(close, ({ entry }) => entry), groupBy(close, ({ item }) => item)];
      for (const { entry, item } of close) {
        if (ofEntry.get(entry).length === 1 && ofItem.get(item).length === 1) claim(entry, item, { isJudged: true });
      }
    }
  }
}

/** Gives an entry its `suspect`: an item that it may be, although too much differs or several are as close. */
function findSuspects({ openEntries, openItems, claimed }) {
  const [entries, items] = [openEntries(), openItems()];
  // Where the file gives an item less than it has, the rest may have moved to this row.
  const shrunk = [...claimed].filter(([item, { quantity }]) => quantity < item.quantity).map(([item]) => item);
  if (!entries.length || items.length + shrunk.length === 0) return;
  const find = candidatesAmong([...items, ...shrunk]);
  for (const entry of entries) {
    [entry.suspect] = find(entry.sectionId, traitsOfEntry(entry)).sort(
      (a, b) => distance(entry, a) - distance(entry, b),
    );
  }

  // A corrected name or number leaves a bin and a quantity that only one row and one item have.
  const spot = ({ sectionId, quantity }, { bin }) => `${sectionId}\n${bin}\n${quantity}`;
  const spotOf = (entry) => spot(entry, traitsOfEntry(entry));
  const [rowsAt, itemsAt] = [groupBy(entries, spotOf), groupBy(items, (item) => spot(item, item.traits))];
  for (const entry of entries) {
    const [item, other] = itemsAt.get(spotOf(entry)) ?? [];
    const isOnlyPair = item && !other && rowsAt.get(spotOf(entry)).length === 1;
    if (isOnlyPair && (entry.traits.name === item.traits.name || (entry.traits.bin && claimed.size)))
      entry.suspect ??= item;
  }
}

/** What to do with a row that may already be in: leave it out, unless the person says that such rows are new. */
export const settleDoubt = (questions, row) =>
  questions.settle("doubts", null, row, () => ({ options: [LEAVE_OUT, "new"], usual: LEAVE_OUT })).answer;

/** Applies the person's answers. Each entry that had a choice keeps it in `choice`. */
function settleDoubts(entries, { claimed, claim }, questions) {
  for (const entry of entries) {
    const [row] = entry.rows;
    const offer = (options, usual) =>
      (entry.choice = { id: `match:${row}`, options, answer: questions.answerTo(`match:${row}`, options, usual) })
        .answer;
    if (entry.isJudged && offer(["same", "new"], "same") === "new") entry.existing = undefined;
    if (!entry.suspect || entry.existing) continue;
    const mayBeSame = !claimed.has(entry.suspect) && isSerialized(entry) === isSerialized(entry.suspect);
    const answer = offer([LEAVE_OUT, "new", ...(mayBeSame ? ["same"] : [])], settleDoubt(questions, row));
    if (answer === "same") claim(entry, entry.suspect);
    entry.isLeftOut = answer === LEAVE_OUT;
  }
}

/** Gives each entry its item's `id`, and the `existing` item if the section has it. A doubtful one `isLeftOut`. */
export function matchEntries(entries, stock, questions) {
  const pairing = createPairing(entries, stock);
  pairAlike(pairing, stock);
  pairClose(pairing);
  findSuspects(pairing);
  settleDoubts(entries, pairing, questions);
  const isFree = (id) => !stock.spentIds.has(id);
  for (const entry of entries) {
    entry.id = entry.existing?.id ?? (entry.id && isFree(entry.id) ? entry.id : firstId(entry, isFree));
  }
}
