/**
 * What comes back to the Counter with no loan to close: parts, fitted serials, and tools whose issue this device has
 * not heard of. Such a line `isLoose`. It may be `isDead`, end the `fittingId` that was seen, or have a typed `serialNumber`.
 */
import { isLent, isSerialized } from "@benchstock/domain/items.js";
import { usuallyInPieces } from "@benchstock/domain/pieces.js";
import { fittingsOfItem } from "../loans.js";
import { amountOn, withLine, withMiss, withOneMore, withoutLine } from "./list.js";

/** Those of some targets that are expected back with no loan: consumables, and fitted serials that are not yet listed. */
export const looseAmong = (view, { lines }, among) =>
  among.flatMap(({ itemId, serialId, loanId, lotId }) => {
    const item = view.item(itemId);
    if (!item || loanId) return [];
    if (!isLent(item)) return [{ itemId, ...(lotId && { lotId }) }];
    return fittingsOfItem(view, itemId)
      .map((fitting) => ({ itemId, serialId: fitting.serialId }))
      .filter((target) => target.serialId === (serialId ?? target.serialId))
      .filter((target) => !lines.some((line) => line.serialId === target.serialId));
  });

/** Adds one, on a line that is already there if that is of the same thing and lot, and not marked as dead. */
export function takeLoose({ view, newId }, list, { itemId, serialId, lotId }) {
  const [item, serial] = [view.item(itemId), view.serial(serialId)];
  if (serial && list.lines.some((line) => line.serialId === serialId)) {
    return withMiss(list, { reason: "listed", name: `${item.nomenclature} ${serial.serialNumber}` });
  }
  const isSame = (line) => line.isLoose && line.itemId === itemId && (!lotId || line.lotId === lotId);
  const listed = !isSerialized(item) && list.lines.find((line) => isSame(line) && !line.isDead);
  if (listed) return withOneMore(list, listed);
  const fittingId = serial?.isFitted ? serial.issueId : undefined;
  const inPieces = !isLent(item) && usuallyInPieces(item);
  // Parts come back with whoever is turning in. A tool with no loan may be anyone's.
  const bringer = !isLent(item) && view.state.person(list.holderId);
  const named = bringer && !list.name ? { ...list, name: bringer.name } : list;
  return withLine(named, { id: newId(), isLoose: true, itemId, serialId, lotId, fittingId, amount: "1", inPieces });
}

/** One of a line that was taken for a loan's is someone else's. */
export function withOneNotTheirs(context, list, line) {
  const rest = amountOn(line) - 1;
  const without = rest > 0 ? withLine(list, { ...line, amount: String(rest) }) : withoutLine(list, line.id);
  return takeLoose(context, without, { itemId: line.itemId });
}

/** The serial that a loose line is of: the one that was scanned, or the one whose number was typed. */
export const serialOfLoose = (view, { itemId, serialId, serialNumber }) =>
  view.serial(serialId) ?? view.state.serialsNumbered(serialNumber?.trim() && { itemId, serialNumber })[0];

/** Whether a loose line is of a serial that the record does not have, which can only be unserviceable. */
export const isUnlisted = (view, line) => isSerialized(view.item(line.itemId) ?? {}) && !serialOfLoose(view, line);
