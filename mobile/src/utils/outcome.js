import { rowOfEffect } from "@benchstock/domain/changes/index.js";
import { quantityOwned } from "@benchstock/domain/custody.js";
import { isLent } from "@benchstock/domain/items.js";
import { t } from "../i18n";
import { formatDateTime } from "./dates";
import { describeParts, isOfOneLot } from "./lots";

const WORDS_FOR_NEW_TOOLS = ["turn_in", "adjust"];

/** A part that comes off a vehicle is no surprise. */
const isOfNewTool = ({ type, undoes, fitted, basis }) =>
  WORDS_FOR_NEW_TOOLS.includes(type) && !undoes && !fitted && basis !== "unlisted";

/** What an effect does to an item besides its plain movement, in sentences; empty if that is all. */
export function describeOutcome(item, effect) {
  const after = rowOfEffect(effect, "item", item.id);
  if (!after) return "";
  const lines = effect.flatMap(([record, row]) => (record === "transaction" && row.itemId === item.id ? [row] : []));
  const explained = lines.find(({ explainedBy, delta }) => explainedBy && delta);
  const isOfOwned = isLent(item) && lines.some(isOfNewTool);
  const owned = isOfOwned && !explained ? quantityOwned(after) - quantityOwned(item) : 0;
  const isDelivered = lines.some(({ type, undoes }) => ["lost", "broken", "restock"].includes(type) && !undoes);
  const missing = lines.length > 1 && isDelivered ? after.quantityMissing - item.quantityMissing : 0;
  const say = (key, values) => t(`loans.outcome.${key}`, values);
  const lotted = lines.find(({ lots, explainedBy, type }) => lots && !explainedBy && type !== "receive");
  // A form that names the lot has said so already.
  const isNews = lotted && !((lotted.type === "issue" || lotted.transferId) && isOfOneLot(lotted));
  return [
    isNews && t(lotted.delta < 0 ? "lots.takes" : "lots.returns", { lots: describeParts(lotted) }),
    explained && say("counted", { time: formatDateTime(explained.occurredAt) }),
    missing !== 0 && say(missing < 0 ? "finds" : "loses", { count: Math.abs(missing) }),
    owned !== 0 && say(owned > 0 ? "adds" : "subtracts", { owned: quantityOwned(after) }),
    after.quantityUnrecorded > item.quantityUnrecorded
      ? say("listed")
      : after.needsRecount && !item.needsRecount && say("recount"),
  ]
    .filter(Boolean)
    .join(" ");
}
