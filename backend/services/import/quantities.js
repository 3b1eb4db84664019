import { totalOf } from "#domain/custody.js";
import { awayOf } from "#domain/importBase.js";
import { isLent, isSerialized } from "#domain/items.js";
import { addQuantities } from "#domain/quantity.js";
import { unitCodeOf } from "#domain/units.js";
import { editsOf } from "./edits.js";

/** What each answer but "keep" would leave on hand. An export's number is from the time of the export. */
async function resultsOf(quantity, base, item, ask) {
  if (base?.isPartial && quantity > base.quantity && !item.countedAt) {
    return { add: addQuantities(item.quantity, addQuantities(quantity, -base.quantity)) };
  }
  const ifItDiffers = (answer) => (quantity === item.quantity ? {} : { [answer]: quantity });
  if (!base?.exportedAt) return ifItDiffers("count");
  const time = Number(base.exportedAt);
  const since = addQuantities(quantity, await ask("movedSince", { itemId: item.id, time }));
  if (since < 0 || Date.parse(item.countedAt) > time) return ifItDiffers("count_now");
  return since === quantity ? ifItDiffers("count") : { count: since, ...ifItDiffers("count_now") };
}

/** Gives an entry the `count` to offer, if the file has changed its quantity. Nobody's loan or loss is ever changed. */
export async function compareQuantity(entry, base, item, { ask, findings, questions, seenVersion }) {
  const { quantity, rows, stated, changes } = entry;
  const [row] = rows;
  const away = totalOf(entry.away);
  if (away && away !== awayOf(item) && away !== base?.away) {
    const message = `The file has ${away} signed out, lost or broken, and the record ${awayOf(item)}.`;
    findings.warning(row, "serialStatus", `${message} Record any movement on the item.`);
  }
  if ([undefined, base?.quantity].includes(quantity) || isSerialized(item) || isSerialized(entry)) return;
  const results = await resultsOf(quantity, base, item, ask);
  const [first] = Object.values(results);
  if (first === undefined) return;
  entry.isQuantityKept = true;
  const after = { ...item, ...editsOf(changes) };
  const unit = stated.unitOfIssue ?? after.unitOfIssue;
  const onRecord =
    quantity === item.quantity ? "stock has moved since its export" : `the record ${item.quantity} ${item.unitOfIssue}`;
  const differs = `The file has ${quantity} ${unit}, and ${onRecord}.`;
  const warn = (outcome, code) => findings.warning(row, "quantity", `${differs} ${outcome}`, code);
  // Only a person at the shelf can say whether one tool more is one that was out or lost.
  const mayBeOut =
    !results.add && isLent(item) && awayOf(item) > 0 && Math.max(...Object.values(results)) > item.quantity;
  const isUncountable = unitCodeOf(unit) !== unitCodeOf(after.unitOfIssue) || (isLent(after) && quantity % 1 > 0);
  if (mayBeOut || isUncountable) return warn("Use Adjust on the item.");
  if (item.version > seenVersion) return warn("The item changed after the preview, so its quantity is kept.");
  const forAll = () => questions.settle("counts", null, row, () => ({ options: ["keep", "count"], usual: "keep" }));
  const usual = results.add ? "add" : "count" in results ? forAll().answer : "keep";
  const count = questions.choice(`count:${row}`, ["keep", ...Object.keys(results)], usual);
  entry.count = Object.assign(count, { from: item.quantity, to: results[count.answer] ?? first, quantity, results });
  entry.isQuantityKept = count.answer === "keep";
  if (entry.isQuantityKept) warn("The recorded quantity is kept.", "differs");
}
