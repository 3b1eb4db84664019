import { isoTime } from "../clock.js";
import { isUnserviceableLine } from "../custody.js";
import { Refusal } from "../errors.js";
import { isSameLot } from "../lots.js";
import { sortedByKey } from "../order.js";
import { addQuantities } from "../quantity.js";
import { MAX_MOVEMENTS_SINCE_COUNT } from "../records.js";
import { comparable } from "../text.js";
import { standingId } from "./loans.js";
import { post, requireRoomFor } from "./post.js";
import { checkUndo, readUndone } from "./undo.js";

const EARLIER_ISSUES_MS = 7 * 24 * 3600 * 1000;

const isSame = (a, b) => comparable(a ?? "") === comparable(b ?? "");

/** Whether a turn-in's job, or else its person, says that it is of an issue. */
const isOfIssue = (turnIn, issue) =>
  turnIn.jobRef && issue.jobRef ? isSame(turnIn.jobRef, issue.jobRef) : isSame(turnIn.toFrom, issue.toFrom);

/** Several people may draw for one job. */
const theirsFirst = (issues, { toFrom }) =>
  [true, false].flatMap((isTheirs) => issues.filter(({ issue }) => isSame(issue.toFrom, toFrom) === isTheirs));

/** Of one moment, the issues come first. */
const keyOfTime = ({ occurredAt, type, id }) => `${occurredAt} ${type} ${id}`;

/**
 * The issues among some of a consumable's lines, newest first, each as `{issue, left}` with what has not come back.
 * A turn-in counts against the issue that it names, and otherwise against the latest that it can be of, its person's first.
 */
export function issuesAmong(lines) {
  const undone = new Map();
  for (const { undoes, quantity } of lines) {
    if (undoes) undone.set(undoes, addQuantities(undone.get(undoes) ?? 0, Math.abs(quantity)));
  }
  const issues = [];
  for (const line of sortedByKey(
    lines.filter(({ undoes }) => !undoes),
    keyOfTime,
  )) {
    let left = addQuantities(line.quantity, -(undone.get(line.id) ?? 0));
    if (line.type === "issue") issues.unshift({ issue: line, left });
    if (line.type !== "turn_in" || isUnserviceableLine(line)) continue;
    for (const open of theirsFirst(issues, line)) {
      if (!(line.issueId ? line.issueId === open.issue.id : isOfIssue(line, open.issue))) continue;
      const taken = Math.min(left, open.left);
      [left, open.left] = [addQuantities(left, -taken), addQuantities(open.left, -taken)];
    }
  }
  return issues;
}

/** The latest issue among some lines that a turn-in is wholly of, if its job or its person shows one; of its lot first. */
export function issueOfTurnIn(lines, turnIn) {
  const possible = theirsFirst(issuesAmong(lines), turnIn)
    .filter(({ issue, left }) => left >= turnIn.quantity && isOfIssue(turnIn, issue))
    .map(({ issue }) => issue);
  const tookItsLot = ({ lots }) => turnIn.lot && lots?.some(({ lot }) => isSameLot(lot, turnIn.lot));
  return possible.find(tookItsLot) ?? possible[0];
}

/** How much of an issue has neither come back nor been undone. Infinity if the issue is not at hand. */
function leftOf(state, issueId) {
  const { original, undoing } = readUndone(state, { undoes: issueId });
  if (original?.type !== "issue") return Infinity;
  const linesSince = (msBefore) =>
    state.movementsAfter({ itemId: original.itemId, occurredAt: isoTime(Date.parse(original.occurredAt) - msBefore) });
  // A later turn-in may be of an issue from before this one.
  const withEarlier = linesSince(EARLIER_ISSUES_MS);
  const later = withEarlier.length > MAX_MOVEMENTS_SINCE_COUNT ? linesSince(1) : withEarlier;
  const lines = new Map([...undoing, ...later, original].map((line) => [line.id, line]));
  return issuesAmong([...lines.values()]).find(({ issue }) => issue === original)?.left ?? 0;
}

/** An Undo gives back only what has not come back. */
const quantityOf = (state, { undoes, quantity }) => (undoes ? Math.min(quantity, leftOf(state, undoes)) : quantity);

/** What parts come back from: the equipment that their turn-in names, or else their issue's. */
export const equipmentOfReturn = (state, { equipment, issueId, undoes }) =>
  equipment ?? state.transaction(standingId(state, issueId ?? undoes))?.equipment ?? null;

/** The turn-in of a consumable, or the Undo of its issue. */
export const returnParts = {
  reads(state, change) {
    quantityOf(state, change);
    readUndone(state, { undoes: change.issueId });
  },

  check(context, item) {
    const { state, change } = context;
    if (change.undoes) checkUndo(context);
    if (!quantityOf(state, change)) throw new Refusal("already_undone", { message: "All of that has been turned in." });
    const { original, undoing } = readUndone(state, { undoes: change.issueId });
    const notUndone = undoing.reduce((rest, { quantity }) => addQuantities(rest, -quantity), original?.quantity);
    if (undoing.length && change.quantity > notUndone) {
      throw new Refusal("already_undone", { message: "The issue that this came back from has been undone." });
    }
    requireRoomFor(item, change.quantity);
  },

  effect(context, item) {
    const { state, change } = context;
    const quantity = quantityOf(state, change);
    const [undoes, issueId] = [change.undoes, change.issueId].map((id) => standingId(state, id) ?? null);
    const equipment = equipmentOfReturn(state, change);
    return post(context, item, { type: "turn_in", quantity, delta: quantity, equipment, undoes, issueId });
  },
};
