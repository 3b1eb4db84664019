import { isSerialized } from "@benchstock/domain/items.js";
import { piecesOfQuantity, usuallyInPieces } from "@benchstock/domain/pieces.js";
import { addQuantities } from "@benchstock/domain/quantity.js";
import { findPerson } from "@benchstock/domain/changes/people.js";
import { chosenLot, lotChoices } from "../lots.js";
import { lostReportOf } from "../toExplain.js";
import { amountOn, isQuestion, withLine, withLineChanged, withMiss, withOneMore, withoutLine } from "./list.js";

/** What could be issued of some targets: each item, or those of its serials that are on hand and not yet listed. */
export function issuableAmong(view, { lines }, among) {
  const isFree = ({ id, status }) => status === "on_hand" && !lines.some(({ serialId }) => serialId === id);
  return among.flatMap(({ itemId, serialId, lotId }) => {
    const item = view.item(itemId);
    if (!item) return [];
    if (!isSerialized(item)) return [{ itemId, ...(lotId && { lotId }) }];
    const serials = view.serialsOf(itemId).filter((serial) => isFree(serial) && serial.id === (serialId ?? serial.id));
    return serials.map(({ id }) => ({ itemId, serialId: id }));
  });
}

function whyNot(view, { lines }, { itemId, serialId }) {
  const { nomenclature } = view.item(itemId);
  const serial = view.serial(serialId);
  if (!serial) return { reason: "noSerials", name: nomenclature, itemId };
  const name = `${nomenclature} ${serial.serialNumber}`;
  if (serial.status === "lost") return { reason: "lost", name, incidentId: serial.incidentId };
  const reason = lines.some((line) => line.serialId === serialId)
    ? "listed"
    : `serial_${serial.isFitted ? "fitted" : serial.status}`;
  return { reason, name, holder: serial.holder };
}

function put({ view, newId }, list, { itemId, serialId, lotId }) {
  const lotTakenFor = (id) => chosenLot(lotChoices(view, view.item(itemId)), id)?.id;
  const isOfLot = (line) => !lotId || lotTakenFor(line.lotId) === lotTakenFor(lotId);
  const listed = !serialId && list.lines.find((line) => line.itemId === itemId && isOfLot(line));
  const { nomenclature: name, quantity } = view.item(itemId);
  const lost = !serialId && (listed ? amountOn(listed) : 0) >= quantity && lostReportOf(view, { itemId });
  if (lost) return withMiss(list, { reason: "lost", name, incidentId: lost.id });
  if (listed) return withOneMore(list, listed);
  return withLine(list, {
    id: newId(),
    itemId,
    serialId,
    lotId,
    amount: "1",
    inPieces: usuallyInPieces(view.item(itemId)),
  });
}

/** A fitted serial cannot be issued, so its scan names the old part of an exchange that has none yet. */
function withOldPart(view, list, { serialId }) {
  const { isFitted, itemId, serialNumber } = view.serial(serialId) ?? {};
  if (!isFitted || list.lines.some((line) => line.itemId === itemId && line.serialNumber === serialNumber)) return null;
  const exchange = list.lines.find((line) => line.itemId === itemId && line.exchanges && !line.serialNumber);
  return exchange && withLineChanged(list, exchange.id, { serialNumber });
}

/** Adds one of the thing that is meant, or asks which. */
export function issueOne(context, list, among) {
  const choices = issuableAmong(context.view, list, among);
  if (!choices.length)
    return withOldPart(context.view, list, among[0]) ?? withMiss(list, whyNot(context.view, list, among[0]));
  if (choices.length > 1) return withLine(list, { id: context.newId(), among });
  return put(context, list, choices[0]);
}

/** Adds what an earlier issue handed over: as much again, or the same serial if it is on hand and otherwise another. */
export function issueAgain(context, list, { itemId, serialId, quantity }) {
  const { view, newId } = context;
  if (serialId) {
    const isFree = issuableAmong(view, list, [{ itemId, serialId }]).length > 0;
    return issueOne(context, list, [isFree ? { itemId, serialId } : { itemId }]);
  }
  const item = view.item(itemId);
  const inPieces = usuallyInPieces(item);
  const listed = list.lines.find((line) => line.itemId === itemId);
  const amount = addQuantities(listed ? amountOn(listed) : 0, inPieces ? piecesOfQuantity(item, quantity) : quantity);
  return withLine(list, { id: listed?.id ?? newId(), itemId, amount: String(amount), inPieces });
}

/** Scanning a serial's own label answers the question that its item's label raised. */
export function withoutAnswered(list, [{ itemId, serialId }]) {
  const asksForIt = (line) => isQuestion(line) && line.among.some((target) => target.itemId === itemId);
  const question = serialId && list.lines.find(asksForIt);
  return question ? withoutLine(list, question.id) : list;
}

/** The next person's label must not take over a list that was never confirmed. */
export function issueTo({ view }, list, { id, name }) {
  const current = list.name.trim() && (findPerson(view.state, { toFrom: list.name }) ?? { name: list.name });
  if (current && current.id !== id && list.lines.length) {
    return withMiss(list, { reason: "anotherPerson", name, holder: current.name });
  }
  return { ...list, name };
}
