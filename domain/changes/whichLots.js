/** Which lots a line of the ledger takes or brings, as parts `{lot, dueOn, quantity}`. `moveLots.js` applies them. */
import { isoTime } from "../clock.js";
import { goodAndExpired, idOfLot, inDateOrder, isSameLot, lotFacts, sumOfLots } from "../lots.js";
import { addQuantities } from "../quantity.js";
import { MAX_MOVEMENTS_SINCE_COUNT } from "../records.js";
import { standingId } from "./loans.js";
import { issueOfTurnIn } from "./returnParts.js";
import { dayOf, timeOf } from "./shared.js";

const RECENT_MS = 30 * 24 * 3600 * 1000;
const WITHOUT_LOT = null;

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
export const lotNamedBy = ({ type, lot, dueOn }) => lot ?? (type === "receive" ? dueOn : undefined);

/**
 * The lot that covers an ordinary issue by itself, if one does. It is found without reading the item's other lots.
 * A lot that has run out in this commit may hide the next from the look-up, and then all of them are read.
 */
export function soleLotOf({ state, change, now }, item) {
  const { type, itemId, lot, quantity, undoes, replaces, withoutLot, occurredAt } = change;
  const isOrdinary = type === "issue" && itemId === item.id && !undoes && !replaces && !withoutLot;
  if (!isOrdinary || occurredAt < item.countedAt) return undefined;
  const [first] = lot
    ? [state.lot(idOfLot(item.id, lot))]
    : inDateOrder(state.firstLotAfter({ itemId: item.id, place: dayOf(change, timeOf({ change, now })) }));
  return first?.quantity >= quantity ? first : undefined;
}

/** The item's line that another undoes, or the issue that it brings parts back from. */
function earlierLineOf(state, { itemId, undoes, issueId }) {
  const earlier = state.transaction(undoes ?? issueId);
  return earlier?.itemId === itemId ? earlier : undefined;
}

/** The recent issue that a turn-in is of, if it names none and its job or its person shows which. */
export function untoldIssueOf({ state, change, now }, item) {
  const { type, itemId, undoes, issueId } = change;
  if (type !== "turn_in" || itemId !== item.id || undoes || issueId) return undefined;
  const time = timeOf({ change, now });
  const recent = state.movementsAfter({ itemId, occurredAt: isoTime(Date.parse(time) - RECENT_MS) });
  if (recent.length > MAX_MOVEMENTS_SINCE_COUNT) return undefined;
  return issueOfTurnIn(
    recent.filter(({ occurredAt }) => occurredAt <= time),
    change,
  );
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
  const issue =
    change.type === "turn_in" && (earlierLineOf(state, { itemId: item.id, undoes }) ?? untoldIssueOf(context, item));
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

/**
 * What a line takes from, in turn, with the stock that has no lot among them. An issue or a transfer takes good lots
 * first, and anything else what has no lot.
 */
function sourcesOf({ state, change }, line, lots, preferred = []) {
  const rest = { lot: WITHOUT_LOT, quantity: addQuantities(line.balance, -addQuantities(line.delta, sumOfLots(lots))) };
  const { good, expired } = goodAndExpired(lots, dayOf(change, line.occurredAt));
  const isOwn = !line.explainedBy;
  const isChosen = isOwn && !line.undoes && !change.withoutLot && (line.type === "issue" || !!line.transferId);
  const usual = isChosen ? [...good, rest, ...expired] : [rest, ...good, ...expired];
  const named = change.lot ? [{ lot: change.lot, quantity: Infinity }] : earlierLineOf(state, line)?.lots;
  const first = (isOwn ? (named ?? []) : preferred).flatMap(({ lot, quantity }) =>
    lots.filter((each) => isSameLot(each.lot, lot)).flatMap((each) => shareOut(quantity, [each])),
  );
  return [...first, ...usual.map((part) => less(part, first))];
}

const inLots = (parts) => joined(parts.filter(({ lot }) => lot !== WITHOUT_LOT));

/** The lots that a line takes. */
export const leaving = (context, line, lots, preferred) =>
  inLots(shareOut(-line.delta, sourcesOf(context, line, lots, preferred)));

/** The lots of a count's correction that cancel those of the late line beside it. What comes in is posted first. */
export function cancelling(context, correction, late, lots) {
  const { delta, balance } = correction;
  if (delta < 0) return leaving(context, correction, lots, late.lots);
  const beforeBoth = { ...late, delta: 0, balance: addQuantities(balance, -delta) };
  const first = sourcesOf(context, beforeBoth, lots).find(({ quantity }) => quantity > 0);
  return first ? inLots([{ ...lotFacts(first), quantity: delta }]) : [];
}

/** The lots that a line may bring, each with the most that it can. */
function mayArrive({ state, change }, line, effect, guesses) {
  if (line.explainedBy) return guesses.filter(({ at }) => at === line.occurredAt).reverse();
  if (line.transferId) return effect.find(([, row]) => row.transferId && row.delta < 0)?.[1].lots ?? [];
  const lot = lotNamedBy(change);
  const issue = line.type === "turn_in" && earlierLineOf(state, line);
  const taken = issue?.lots ? stillOut(state, issue) : [];
  if (!lot) return taken;
  const dueOn = change.dueOn ?? taken.find((each) => isSameLot(each.lot, lot))?.dueOn;
  return [{ lot, dueOn, quantity: line.delta }];
}

export const arriving = (context, line, effect, guesses) =>
  shareOut(line.delta, mayArrive(context, line, effect, guesses));
