/**
 * The rule of lots: every line of the ledger that moves stock moves the lots with it, and says which in its `lots`.
 * What leaves is taken from the lots and from the rest that has none, so lots never add up to more than is on hand.
 * It is applied to the whole effect of every change, and a kind needs no code for it.
 *
 * A count is of the total, so the lots that it takes are a guess. The item's `countState.lotsTaken` remembers them, and
 * they are given back when a late entry explains the count.
 */
import { isoTime } from "../clock.js";
import { earlierDay } from "../dueDates.js";
import { isLent } from "../items.js";
import { goodAndExpired, idOfLot, inDateOrder, isSameLot, lotFacts, lotRow, lotsOnHand, sumOfLots } from "../lots.js";
import { addQuantities } from "../quantity.js";
import { standingId } from "./loans.js";
import { withCountState } from "./recount.js";
import { timeOf } from "./shared.js";

const GUESSES_KEPT = 12;
const WITHOUT_LOT = null;

const dayOf = (time) => time.slice(0, 10);

const quantityOf = (lot, parts) => sumOfLots(parts.filter((part) => lot && isSameLot(part.lot, lot)));

/** A part of a lot, without what some other parts have of that lot. */
const less = (part, others) => ({ ...part, quantity: addQuantities(part.quantity, -quantityOf(part.lot, others)) });

/** One part for each lot. */
function joined(parts) {
  const byLot = new Map();
  for (const part of parts) {
    byLot.set(part.lot, { ...part, quantity: addQuantities(byLot.get(part.lot)?.quantity ?? 0, part.quantity) });
  }
  return [...byLot.values()];
}

/** A receipt's date names its lot, if it has no number. */
const lotNamedBy = ({ type, lot, dueOn }) => lot ?? (type === "receive" ? dueOn : undefined);

/**
 * The lot that covers an ordinary issue by itself, if one does. It is found without reading the item's other lots.
 * A lot that has run out in this commit may hide the next from the look-up, and then all of them are read.
 */
function soleLotOf({ state, change, now }, item) {
  const { type, itemId, lot, quantity, undoes, replaces, withoutLot, occurredAt } = change;
  const isOrdinary = type === "issue" && itemId === item.id && !undoes && !replaces && !withoutLot;
  if (!isOrdinary || occurredAt < item.countedAt) return undefined;
  const [first] = lot
    ? [state.lot(idOfLot(item.id, lot))]
    : inDateOrder(state.firstLotAfter({ itemId: item.id, place: dayOf(timeOf({ change, now })) }));
  return first?.quantity >= quantity ? first : undefined;
}

/** The item's line that another undoes, or the issue that it brings parts back from. */
function earlierLineOf(state, { itemId, undoes, issueId }) {
  const earlier = state.transaction(undoes ?? issueId);
  return earlier?.itemId === itemId ? earlier : undefined;
}

/** What an issue took from each lot and has not had back. */
function stillOut(state, issue) {
  const since = state.movementsAfter({ itemId: issue.itemId, occurredAt: isoTime(Date.parse(issue.occurredAt) - 1) });
  const lotsOf = (lines) => lines.flatMap(({ lots }) => lots ?? []);
  const back = since.filter(({ undoes, issueId }) => (undoes ?? issueId) === issue.id);
  const outAgain = since.filter(({ undoes }) => back.some(({ id }) => id === undoes));
  return joined([...issue.lots, ...lotsOf(outAgain)]).map((taken) => less(taken, lotsOf(back)));
}

/** Asks the state for what `withLots` will read of one item. */
export function readLots(context, item) {
  if (item?.quantityInLots == null) return;
  const { state, change } = context;
  const undoes = standingId(state, change.undoes ?? change.issueId);
  const issue = change.type === "turn_in" && earlierLineOf(state, { itemId: item.id, undoes });
  if (issue?.lots) stillOut(state, issue);
  if (!item.quantityInLots) return;
  // A look-up finds nothing until it has been answered, and that is no reason to read every lot.
  const unanswered = state.unansweredCount?.();
  if (!soleLotOf(context, item) && state.unansweredCount?.() === unanswered) state.lotsOf(item.id);
}

/** Shares a quantity out among some parts, each up to its own. Gives those that get any. */
function shareOut(quantity, parts) {
  let rest = quantity;
  return parts.flatMap((part) => {
    const share = Math.min(rest, part.quantity);
    if (share <= 0) return [];
    rest = addQuantities(rest, -share);
    return [{ ...lotFacts(part), quantity: share }];
  });
}

/** The lots that a line takes. An issue or a transfer takes good lots first, and anything else what has no lot. */
function leaving({ state, change }, line, lots) {
  const rest = { lot: WITHOUT_LOT, quantity: addQuantities(line.balance, -addQuantities(line.delta, sumOfLots(lots))) };
  const { good, expired } = goodAndExpired(lots, dayOf(line.occurredAt));
  const isOwn = !line.explainedBy;
  const isChosen = isOwn && !line.undoes && !change.withoutLot && (line.type === "issue" || !!line.transferId);
  const usual = isChosen ? [...good, rest, ...expired] : [rest, ...good, ...expired];
  const named = change.lot ? [{ lot: change.lot, quantity: Infinity }] : earlierLineOf(state, line)?.lots;
  const first = (isOwn ? (named ?? []) : []).flatMap(({ lot, quantity }) =>
    lots.filter((each) => isSameLot(each.lot, lot)).flatMap((each) => shareOut(quantity, [each])),
  );
  const others = usual.map((part) => less(part, first));
  return joined(shareOut(-line.delta, [...first, ...others]).filter(({ lot }) => lot !== WITHOUT_LOT));
}

/** The lots that a line may bring, each with the most that it can. */
function arriving({ state, change }, line, effect, guesses) {
  if (line.explainedBy) return guesses.filter(({ at }) => at === line.occurredAt).reverse();
  if (line.transferId) return effect.find(([, row]) => row.transferId && row.delta < 0)?.[1].lots ?? [];
  const lot = lotNamedBy(change);
  const issue = line.type === "turn_in" && earlierLineOf(state, line);
  const taken = issue?.lots ? stillOut(state, issue) : [];
  if (!lot) return taken;
  const dueOn = change.dueOn ?? taken.find((each) => isSameLot(each.lot, lot))?.dueOn;
  return [{ lot, dueOn, quantity: line.delta }];
}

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

  for (const line of lines) {
    const parts = sole
      ? [{ ...sole, quantity: -line.delta }]
      : line.delta < 0
        ? leaving(context, line, inDateOrder([...lots.values()]))
        : shareOut(line.delta, arriving(context, line, effect, guesses));
    if (!parts.length) continue;
    line.lots = parts.map((part) => move(line, part));
    guesses = guessesAfter(guesses, line);
  }
  if (!moved.size) return [];
  const after = guesses === guessedBefore ? item : withCountState(item, { lotsTaken: guesses.length > 0 && guesses });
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
