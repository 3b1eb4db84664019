/** What becomes of a count's line that differs. Each ends closed, with its `result` and what was `posted`. */
import { isTooLongAgo, movementsAfter, readMovementsAfter } from "../counts/balance.js";
import { differs, isSuperseded, missingSerials, unexpectedSerials } from "../counts/lines.js";
import { idFrom } from "../ids.js";
import { isLent, isSerialized } from "../items.js";
import { addQuantities, MAX_QUANTITY } from "../quantity.js";
import { isStillInCount } from "./counts.js";
import { inTurn, post } from "./post.js";
import { counted } from "./recount.js";
import { reportIncident } from "./reportIncident.js";
import { moveSerial, readSerial } from "./serials.js";

export function readDifference(state, line) {
  const missing = missingSerials(line);
  for (const { id } of missing) readSerial(state, id);
  if (missing.length) readMovementsAfter(state, line.itemId, line.countedAt);
}

/** A serial that has moved since was not missing after all, and a bare number does not say which one is. */
function canBePosted(context, line, item) {
  if (!isSerialized(item)) {
    const balance = addQuantities(item.quantity, line.difference);
    return balance >= 0 && balance <= MAX_QUANTITY;
  }
  const missing = missingSerials(line);
  if (!missing.length || unexpectedSerials(line).length || isTooLongAgo(context, item.id, line.countedAt)) return false;
  const moved = new Set(movementsAfter(context, item.id, line.countedAt).map(({ serialId }) => serialId));
  return missing.every(({ id }) => !moved.has(id) && context.state.serial(id)?.status === "on_hand");
}

/** `matched`, `superseded`, `recount` or `adjusted`; or `lost`, which needs a serial or `losesTools`. */
export function resultOf(context, count, line, { losesTools } = {}) {
  const item = context.state.item(line.itemId);
  if (!differs(line)) return "matched";
  if (item.deletedAt || isSuperseded(line, item, context.now)) return "superseded";
  if (!isStillInCount(count, item) || !canBePosted(context, line, item)) return "recount";
  return isSerialized(item) || (losesTools && isLent(item) && line.difference < 0) ? "lost" : "adjusted";
}

/** The context of one report among many, dated when the shelf was seen. */
function reportAbout(context, line, rowId, fields) {
  const { clientId, note } = context.change;
  return { ...context, change: { clientId: idFrom(clientId, rowId), note, occurredAt: line.countedAt, ...fields } };
}

function reportLost(context, line, item) {
  if (!isSerialized(item)) {
    const fields = { itemId: item.id, cause: "lost", quantity: -line.difference };
    return reportIncident.effect(reportAbout(context, line, item.id, fields));
  }
  const lose =
    ({ id }) =>
    (before) =>
      moveSerial(reportAbout(context, line, id), before, context.state.serial(id), "lost", { type: "lost" });
  return inTurn(item, missingSerials(line).map(lose));
}

function adjust(context, { difference, countedAt }, item) {
  return post(context, item, { type: "adjust", quantity: difference, delta: difference, occurredAt: countedAt });
}

/** The rows that close a line, or the form of it that is `kept`. The difference is posted, never the counted figure. */
export function closeLine(context, line, result, kept = line) {
  const { state, now } = context;
  const item = state.item(line.itemId);
  const move = { lost: reportLost, adjusted: adjust }[result];
  const closed = ["countLine", { ...kept, result, posted: move ? line.difference : null, deletedAt: now }];
  if (result === "superseded") return [closed];
  const doubt = result === "recount" && { isInDoubt: true, needsRecount: true };
  const markCounted = (moved) => {
    const after = { ...counted(moved, line.countedAt, now), ...doubt };
    const isNews = after.countedAt !== moved.countedAt || after.needsRecount !== moved.needsRecount;
    return isNews ? [["item", after]] : [];
  };
  return [closed, ...inTurn(item, [(before) => move?.(context, line, before) ?? [], markCounted])];
}
