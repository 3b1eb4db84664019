/** What an issue is, from what its form or its line of the Counter says so far. What is not said follows from the rest. */
import { invalidField } from "@benchstock/domain/errors.js";
import { isLent, isSerialized } from "@benchstock/domain/items.js";
import { comparable } from "@benchstock/domain/text.js";
import { t } from "../i18n";
import { USUAL_DUE_CHOICE } from "../utils/dueBack";
import { equipmentOfJob, fittedTo } from "./equipment.js";
import { isShop } from "./people.js";

/** The terms that the lines of a handover share. An `equipment` of null is the job's, and an empty `due` the usual. */
export function sharedTermsOf(view, { toFrom, jobRef, equipment, due }) {
  const toShop = isShop(view, toFrom);
  return {
    toShop,
    equipment: equipment ?? equipmentOfJob(view, jobRef),
    due: due || (toShop ? "none" : USUAL_DUE_CHOICE),
  };
}

/** Whether an item is `fitted` or else `lends`, and whether the old one comes back. An empty `fate` is its last one. */
export function fateOf(item, { fate, exchanges }, { toShop } = {}) {
  const fitted = isSerialized(item) && (fate ? fate === "fitted" : !!item.wasLastFitted && !toShop);
  const lends = isLent(item) && !fitted;
  return { fitted, lends, exchanges: !!exchanges && !lends };
}

/** The numbers of an item's serials that are on some equipment now. */
export const numbersFittedTo = (view, item, equipment) =>
  fittedTo(view, equipment).flatMap(({ itemId, serial }) => (itemId === item.id ? [serial.serialNumber] : []));

/** The old part's number: as typed, or else that of the only one which the record has on the equipment. */
export const oldNumberOf = (typed, fittedNumbers) => typed ?? (fittedNumbers.length === 1 ? fittedNumbers[0] : "");

/** The turn-in, but for its `clientId`, of the old part that an issue replaces. Throws a Refusal for a bad number. */
export function turnInOfOld(view, issue, { serialNumber: typed, fault }) {
  const { itemId, serialId, quantity, toFrom, personId, jobRef, equipment } = issue;
  const dead = { kind: "transaction", type: "turn_in", unserviceable: true, note: fault };
  const turnIn = { ...dead, itemId, quantity, toFrom, personId, jobRef, equipment };
  if (!serialId) return turnIn;
  const serialNumber = oldNumberOf(typed, numbersFittedTo(view, { id: itemId }, equipment)).trim();
  if (!serialNumber) throw invalidField("serialNumber", t("parts.enterSerial"));
  if (comparable(serialNumber) === comparable(view.serial(serialId)?.serialNumber ?? "")) {
    throw invalidField("serialNumber", t("parts.exchange.sameSerial"));
  }
  return { ...turnIn, serialNumber };
}
