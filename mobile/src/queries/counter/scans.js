/** What a scan, or a choice from a search, does to the Counter's list. A context is `{view, newId}`. */
import { withoutScannerMarks } from "@benchstock/domain/barcodes.js";
import { can } from "@benchstock/domain/permissions.js";
import { lookUp } from "../lookup.js";
import { issueOne, issueTo, withoutAnswered } from "./issuing.js";
import { withMiss } from "./list.js";
import { returnAllOf, returnOne } from "./returning.js";

export const RIGHT_FOR_MODE = { issue: "issue", return: "turnIn" };
const MOST_CHOICES = 30;
const LONGEST_ECHO = 60;

/** Only an exact number or a label moves stock by itself. Words, and near matches, are for the search to offer. */
function targetsOf({ target, bin, reading, serials, items }) {
  if (target) return [target];
  const named = items.filter(({ niin }) => bin || (reading.niin && niin === reading.niin && !reading.serial));
  return [...serials.map(({ itemId, id }) => ({ itemId, serialId: id })), ...named.map(({ id }) => ({ itemId: id }))];
}

/** Whether some text is a label or a number that the Counter can act on, and not, say, a job's own barcode. */
export function isForCounter(view, payload) {
  const found = lookUp(view, payload);
  // Nine digits alone read as a NIIN, but are as likely a work order unless something here has that number.
  const isStockNumber = found.reading.niin && !/^\d{9}$/.test(withoutScannerMarks(payload));
  return !!(found.label || isStockNumber || targetsOf(found).length);
}

export function withTargets(context, list, targets) {
  const { view } = context;
  const among = targets.filter(({ itemId }) => can(view.actor, RIGHT_FOR_MODE[list.mode], view.item(itemId).sectionId));
  if (!among.length) return withMiss(list, { reason: "otherSection", name: view.item(targets[0].itemId).nomenclature });
  return (list.mode === "issue" ? issueOne : returnOne)(context, list, among);
}

export function withScan(context, list, payload) {
  const found = lookUp(context.view, payload);
  if (found.person) return (list.mode === "issue" ? issueTo : returnAllOf)(context, list, found.person);
  const targets = targetsOf(found);
  if (found.label && !targets.length) return withMiss(list, { reason: found.label.isOurs ? "gone" : "foreign" });
  if (!targets.length || targets.length > MOST_CHOICES) {
    return withMiss(list, { reason: "unknown", name: payload.replace(/\p{Cc}/gu, " ").slice(0, LONGEST_ECHO) });
  }
  return withTargets(context, list.mode === "issue" ? withoutAnswered(list, targets) : list, targets);
}
