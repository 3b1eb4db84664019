/**
 * The rule of lots: every line of the ledger that moves stock moves the lots with it, and says which in its `lots`.
 * What leaves is taken from the lots and from the rest that has none, so lots never add up to more than is on hand.
 * It is applied to every change's effect, so a kind needs no code for it beyond naming its items as subjects.
 *
 * A count is of the total, so the lots that it takes are a guess. The item's `countState.lotsTaken` remembers them, and
 * they are given back when a late entry explains the count. Once a lead has said what the lots are, at `lotsSeenAt`,
 * such an entry leaves them as they are.
 */
import { earlierDay } from "../dueDates.js";
import { isLent } from "../items.js";
import { idOfLot, inDateOrder, isSameLot, lotFacts, lotRow, lotsOnHand } from "../lots.js";
import { addQuantities } from "../quantity.js";
import { afterWriteOffs } from "./lotsWrittenOff.js";
import { withCountState } from "./recount.js";
import { arriving, cancelling, leaving, lotNamedBy, soleLotOf, untoldIssueOf } from "./whichLots.js";

export { readLots } from "./whichLots.js";

const GUESSES_KEPT = 12;

/** Applies one item's lines to its lots in turn, and gives the rows that this changes. */
function moveLotsOf(context, effect, item, lines) {
  const { state, now } = context;
  const before = state.item(item.id);
  const sole = lines.length === 1 && before?.quantityInLots && soleLotOf(context, before);
  const lots = new Map((sole ? [sole] : lotsOnHand(state, before)).map((lot) => [lot.id, lot]));
  const moved = new Map();
  const guessedBefore = item.countState?.lotsTaken ?? [];
  let guesses = guessedBefore;
  let quantityInLots = item.quantityInLots ?? 0;

  function move(line, part) {
    const by = Math.sign(line.delta) * part.quantity;
    const known = lots.get(idOfLot(item.id, part.lot));
    // Of two dates for one lot the earlier stands, but parts that only come back keep the date that it has now.
    const dueOn = known && line.type !== "receive" ? known.dueOn : earlierDay(known?.dueOn, part.dueOn);
    const quantity = addQuantities(known?.quantity ?? 0, by);
    const row = lotRow(item.id, { lot: known?.lot ?? part.lot, dueOn, quantity }, now);
    lots.set(row.id, row);
    moved.set(row.id, row);
    quantityInLots = addQuantities(quantityInLots, by);
    return { ...lotFacts(row), quantity: part.quantity };
  }

  const isSeen = ({ explainedBy, occurredAt }) =>
    !!explainedBy && occurredAt <= item.countState?.lotsSeenAt && !guessedBefore.some(({ at }) => at === occurredAt);

  function partsOf(line) {
    if (sole) return [{ ...sole, quantity: -line.delta }];
    const late = isSeen(line) && lines.find(({ explainedBy }) => !explainedBy);
    if (late) return cancelling(context, line, late, inDateOrder([...lots.values()]));
    if (line.delta < 0) return leaving(context, line, inDateOrder([...lots.values()]));
    if (line.type === "turn_in" && item.quantityInLots != null)
      line.issueId ??= untoldIssueOf(context, item)?.id ?? null;
    return arriving(context, line, effect, guesses);
  }

  for (const line of lines) {
    const parts = partsOf(line);
    if (!parts.length) continue;
    line.lots = parts.map((part) => move(line, part));
    if (!isSeen(line)) guesses = guessesAfter(guesses, line);
  }
  const checked = afterWriteOffs(context, item, lines);
  if (!moved.size && checked === item) return [];
  const after =
    guesses === guessedBefore ? checked : withCountState(checked, { lotsTaken: guesses.length > 0 && guesses });
  return [...[...moved.values()].map((row) => ["lot", row]), ["item", { ...after, quantityInLots }]];
}

/** What counts have taken from lots and not given back, after a line. */
function guessesAfter(guesses, { basis, explainedBy, delta, lots, occurredAt: at }) {
  if (basis !== "count" && !explainedBy) return guesses;
  const isOf = (guess, { lot }) => guess.at === at && isSameLot(guess.lot, lot);
  const changed = lots.map((part) => {
    const earlier = guesses.find((guess) => isOf(guess, part))?.quantity ?? 0;
    return { ...part, at, quantity: addQuantities(earlier, -Math.sign(delta) * part.quantity) };
  });
  const others = guesses.filter((guess) => !lots.some((part) => isOf(guess, part)));
  return [...others, ...changed.filter(({ quantity }) => quantity > 0)].slice(-GUESSES_KEPT);
}

/** An effect, with the lots that its lines move. */
export function withLots(context, effect) {
  const hasLots = ([record, row]) => record === "item" && row.quantityInLots != null;
  if (!lotNamedBy(context.change) && !effect.some(hasLots)) return effect;

  const items = new Map(effect.flatMap(([record, row]) => (record === "item" ? [[row.id, row]] : [])));
  const linesOfItems = new Map();
  for (const [record, line] of effect) {
    if (record !== "transaction" || !line.delta || isLent(items.get(line.itemId))) continue;
    linesOfItems.set(line.itemId, [...(linesOfItems.get(line.itemId) ?? []), line]);
  }
  return [...effect, ...[...linesOfItems].flatMap(([id, lines]) => moveLotsOf(context, effect, items.get(id), lines))];
}
