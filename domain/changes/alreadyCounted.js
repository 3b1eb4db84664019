/**
 * The first rule of the shelf: what a count has already seen is not applied again.
 *
 * An item's `countState.posted` has an entry for each thing that a count posted: the count's time `at` and its `name`,
 * what was posted at `first`, what is posted `now`, and the `difference` as the ledger now gives it. An entry with an
 * `incidentId` reported tools lost or found them, and any other adjusted. A late line changes the difference, and what
 * is posted follows that, between nothing and the first figure. So late lines give one result in any order.
 */
import { isLent } from "../items.js";
import { addQuantities } from "../quantity.js";
import { draftOf } from "./draft.js";
import { aside, ledgerLine } from "./ledgerLine.js";
import { reduced, reopened } from "./loans.js";
import { isBeforeCount, unexplainedOf, withCountState } from "./recount.js";
import { timeOf } from "./shared.js";
import { lostAmong } from "./turnedUp.js";

/** A line that is older than all of these is applied whole, and asks for a count. */
const POSTINGS_KEPT = 12;

const between = (value, a, b) => Math.min(Math.max(value, Math.min(a, b)), Math.max(a, b));

export const postingsOf = (item) => item.countState?.posted ?? [];

/** The item, remembering that a count has posted a `quantity` and `left` more unposted. */
export function withPosting(item, { at, name, incidentId, isUnasked }, quantity, left = 0) {
  const posting = {
    at,
    name,
    incidentId,
    isUnasked,
    first: quantity,
    now: quantity,
    difference: addQuantities(quantity, left),
  };
  return withCountState(item, { posted: [...postingsOf(item), posting].slice(-POSTINGS_KEPT) });
}

/** The item, remembering that some of a count's report were written off. They can still be taken back. */
export function withWriteOff(item, incidentId, quantity) {
  const isOfIt = (posting) => posting.incidentId === incidentId && posting.first < 0;
  if (!postingsOf(item).some(isOfIt)) return item;
  const noted = (posting) => ({ ...posting, writtenOff: (posting.writtenOff ?? 0) + quantity });
  return withCountState(item, { posted: postingsOf(item).map((each) => (isOfIt(each) ? noted(each) : each)) });
}

export const correctionOf = (context, { at, name }) => aside(context, { occurredAt: at, note: `Corrects ${name}` });

const openQuantity = (incident) => (incident && !incident.deletedAt ? incident.quantity : 0);

/** Moves a posting by up to `wanted`. Gives the posting as it then is, and the lines that say so. */
function shift(draft, item, posting, wanted) {
  const { incidentId, writtenOff = 0 } = posting;
  const adjust = (delta) => ({ type: "adjust", quantity: delta, delta });
  const moved = (by, fields) => ({ ...posting, now: addQuantities(posting.now, by), ...fields });
  if (!incidentId) return [moved(wanted), [adjust(wanted)]];
  // The item may have stopped being a tool since its reports were settled.
  if (!isLent(item)) return [posting, []];

  const incident = draft.state.incident(incidentId);
  const custody = (type, delta) => ({ type, quantity: Math.abs(delta), delta, missingDelta: -delta });
  if (wanted < 0) {
    draft.add([["incident", reopened(draft, item, { incidentId, since: posting.at }, -wanted)]]);
    return [moved(wanted), [custody("lost", wanted)]];
  }
  // What has been restocked since is on hand already.
  const open = Math.min(wanted, openQuantity(incident));
  const restored = Math.min(wanted - open, writtenOff);
  if (open) draft.add([["incident", reduced(draft, incident, open)]]);
  const lines = [custody("restock", open), adjust(restored)];
  return [moved(open + restored, restored > 0 && { writtenOff: writtenOff - restored }), lines];
}

/**
 * What the last count turns out to have found besides what it posted, as `{quantity, incidentId?}`, now that a late line
 * has `taken` more than it explains. That shows when the record was too low for the line.
 */
function foundMore({ state, change }, item, taken) {
  if (isLent(item)) {
    // More tools went out than an Undo leaves on the shelf. Only a lead's word adds one, so these had been lost.
    const quantity = change.undoes && item.quantityMissing > 0 ? taken - item.quantity : 0;
    const finds = quantity > 0 ? lostAmong(state, item.id, { quantity, time: item.countedAt }) : [];
    return finds.map(({ incident, quantity }) => ({ quantity, incidentId: incident.id }));
  }
  const review = state.review(change.replaces);
  if (review?.code !== "insufficient_stock" || review.createdAt > item.countedAt) return [];
  const quantity = between(addQuantities(unexplainedOf(item), taken), 0, Math.max(0, taken));
  return quantity ? [{ quantity }] : [];
}

/** The line, and beside it the lines that take back what each later count posted for it. */
function post(context, before, line) {
  const draft = draftOf(context);
  const time = line.occurredAt ?? timeOf(context);
  const corrections = [];
  let rest = line.delta;

  const posted = postingsOf(before).map((earlier) => {
    if (!rest || !isBeforeCount(earlier.at, time, context.now)) return earlier;
    const posting = { ...earlier, difference: addQuantities(earlier.difference, -rest) };
    // Tools that were added with no lead's word go at the first chance, since a late loan may explain them better.
    const aim = posting.isUnasked ? 0 : between(posting.difference, 0, posting.first);
    const wanted = between(addQuantities(aim, -posting.now), 0, -rest);
    if (!wanted) return posting;
    const [after, lines] = shift(draft, before, posting, wanted);
    corrections.push(...lines.filter(({ delta }) => delta).map((each) => [posting, each]));
    rest = addQuantities(rest, addQuantities(after.now, -posting.now));
    return after;
  });

  let item = withCountState(before, { posted: posted.length > 0 && posted });
  for (const { quantity, incidentId } of foundMore(draft, before, -rest)) {
    const count = { at: item.countedAt, name: "the last count", incidentId };
    const [, lines] = shift(draft, before, { ...count, now: 0 }, quantity);
    corrections.push([count, lines[0]]);
    item = withPosting(item, count, quantity);
  }

  const explainedBy = context.change.clientId;
  const others = corrections.map(([count, each]) => [correctionOf(context, count), { ...each, explainedBy }]);
  // What comes in goes first, so that no balance is below zero.
  for (const [author, fields] of line.delta < 0 ? [...others, [context, line]] : [[context, line], ...others]) {
    const rows = ledgerLine(author, item, fields);
    item = rows[0][1];
    draft.add(rows);
  }
  return draft.rows;
}

export const alreadyCounted = {
  /** Whether the item's last count was made after a time. */
  hasSeen: ({ now }, item, time) => isBeforeCount(item.countedAt, time, now),
  post,
};
