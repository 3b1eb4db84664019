/** Equipment and jobs are no records, so what a device knows of them comes from its ledger and its serials. */
import { isSameReference, keyOfReference } from "@benchstock/domain/references.js";
import { sortedBy } from "@benchstock/domain/order.js";
import { perRow } from "../sync/perRow.js";
import { withItems } from "./loans.js";
import { isUndone } from "./undo.js";

/** The first spelling of each. */
function distinct(references) {
  const firsts = new Map();
  for (const reference of new Set(references)) {
    const key = keyOfReference(reference);
    if (key && !firsts.has(key)) firsts.set(key, reference);
  }
  return [...firsts.values()];
}

/** A slip that was undone is not offered again. */
const linesWithEquipment = (view) =>
  view.transactions().filter((line) => line.equipment && !line.undoes && !isUndone(view, line));

const fittedSerials = (view) => view.serials().filter(({ isFitted }) => isFitted);

/** Equipment to offer: the user's own last one first, then others', then any that has a serial fitted. */
export function likelyEquipment(view) {
  const lines = linesWithEquipment(view);
  const own = lines.filter(({ userId }) => userId === view.actor.userId);
  const named = [...own, ...lines].map(({ equipment }) => equipment);
  return distinct([...named, ...fittedSerials(view).map(({ holder }) => holder)]);
}

const jobKeyOf = perRow(({ jobRef }) => keyOfReference(jobRef));

/** The equipment that a job's last issue was for, or "". */
export function equipmentOfJob(view, jobRef) {
  const key = keyOfReference(jobRef);
  const isOfIt = (line) =>
    ["issue", "fit"].includes(line.type) && jobKeyOf(line) === key && !line.undoes && !isUndone(view, line);
  return (key && view.transactions().find(isOfIt)?.equipment) || "";
}

/** The serials that are on a piece of equipment now, each as `{id, itemId, serialId, item, serial}`. */
export function fittedTo(view, equipment) {
  const serials = sortedBy(
    fittedSerials(view).filter(({ holder }) => isSameReference(holder, equipment)),
    "serialNumber",
  );
  return withItems(
    view,
    serials.map(({ id, itemId }) => ({ id, itemId, serialId: id })),
  );
}

/** The jobs or the equipment that the device knows and that begin as typed, the exact one first. */
export function referencesLike(view, name, typed) {
  const key = keyOfReference(typed) ?? "";
  const known = name === "job" ? distinct(view.transactions().map(({ jobRef }) => jobRef)) : likelyEquipment(view);
  const like = known.filter((reference) => keyOfReference(reference).startsWith(key));
  const exact = like.find((reference) => keyOfReference(reference) === key);
  return { exact, others: like.filter((reference) => reference !== exact) };
}
