import { issueOfTurnIn } from "@benchstock/domain/changes/returnParts.js";
import { idFrom } from "@benchstock/domain/ids.js";
import {
  goodAndExpired,
  idOfLot,
  isSameLot,
  lotsOnHand,
  quantityWithoutLot,
  sumOfLots,
} from "@benchstock/domain/lots.js";
import { sortedByKey } from "@benchstock/domain/order.js";
import { previewChange } from "../sync/prepare.js";
import { todayOf } from "../utils/days.js";

export const NO_LOT = "none";
const TRIAL_ID = idFrom("which lots");

/** What an issue or a transfer can take from, the usual choice first: lots, and a row with the id NO_LOT for the rest. */
export function lotChoices(view, item) {
  if (!item.quantityInLots) return [];
  const { good, expired } = goodAndExpired(lotsOnHand(view.state, item), todayOf(view));
  const quantity = quantityWithoutLot(item);
  return [...good, ...(quantity ? [{ id: NO_LOT, quantity }] : []), ...expired];
}

/** The choice with an id, or the usual one if that has run out or none was made. */
export const chosenLot = (choices, id) => choices.find((choice) => choice.id === id) ?? choices[0];

/** The fields by which a change takes the lot that the form showed, and after it the others in the same order. */
export function lotFieldsOf(view, item, id) {
  const chosen = chosenLot(lotChoices(view, item), id);
  if (!chosen) return {};
  return chosen.id === NO_LOT ? { withoutLot: true } : { lot: chosen.lot };
}

/** An item's lots as `{id, lot}`, with those that have run out but are in its history, since some may come back. */
export function lotsKnown(view, itemId) {
  const moved = view.transactionsOf(itemId).flatMap(({ lots }) => lots ?? []);
  const numbers = new Set([...view.state.lotsOf(itemId), ...moved].map(({ lot }) => lot));
  return [...numbers].map((lot) => ({ id: idOfLot(itemId, lot), lot }));
}

/** The fields that tie unused parts to their issue, and to the lot whose label was scanned. */
export function returnFieldsOf(view, turnIn, lotId) {
  const lot = lotId && lotsKnown(view, turnIn.itemId).find(({ id }) => id === lotId)?.lot;
  const issue = issueOfTurnIn(view.transactionsOf(turnIn.itemId), { ...turnIn, lot });
  return { ...(lot && { lot }), ...(issue && { issueId: issue.id, equipment: issue.equipment }) };
}

/** The choice that a refused change made. */
export const lotIdOf = ({ itemId, lot, withoutLot } = {}) => (lot ? idOfLot(itemId, lot) : withoutLot ? NO_LOT : "");

/** Of what an issue would take, the lot or item with the earliest date. The item's own date is that of stock that has no other. */
export function dateOfIssue(view, item, id, quantity) {
  if (!item.quantityInLots) return item;
  const issue = { kind: "transaction", type: "issue", clientId: TRIAL_ID, itemId: item.id, toFrom: "-", quantity };
  const { effect } = previewChange(view, { ...issue, ...lotFieldsOf(view, item, id) });
  const line = effect?.find(([record, row]) => record === "transaction" && row.type === "issue")[1];
  const taken = line ? (line.lots ?? []) : [chosenLot(lotChoices(view, item), id) ?? {}];
  const dated = taken.filter(({ dueOn }) => dueOn);
  const hasUndated = line ? sumOfLots(dated) < quantity : !dated.length;
  return sortedByKey([...dated, ...(item.dueOn && hasUndated ? [item] : [])], ({ dueOn }) => dueOn)[0] ?? {};
}

/** What the last count took from an item's other lots. A count is of the total, so that was a guess. */
export const guessedByLastCount = ({ countState, countedAt }, { lot }) =>
  (countState?.lotsTaken ?? []).filter((guess) => guess.at === countedAt && !isSameLot(guess.lot, lot));
