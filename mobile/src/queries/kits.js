import { totalOf } from "@benchstock/domain/custody.js";
import { idFrom } from "@benchstock/domain/ids.js";
import { isSerialized } from "@benchstock/domain/items.js";
import { componentsOf, isKit } from "@benchstock/domain/kits/list.js";
import { componentsShort, piecesShort, quantityIn } from "@benchstock/domain/kits/shortages.js";
import { sortedByKey, sortKey } from "@benchstock/domain/order.js";
import { can } from "@benchstock/domain/permissions.js";
import { formatStockNumber } from "@benchstock/domain/stockNumber.js";
import { comparable } from "@benchstock/domain/text.js";

export const componentsOfItem = (view, itemId) => componentsOf(view.state.kit(itemId));

export const textOfComponent = (component) =>
  [component.nomenclature, component.niin, formatStockNumber(component)].join(" ");

export const isKitSerial = (view, serial) =>
  !!serial && serial.status !== "turned_in" && isKit(view.state, view.item(serial.itemId));

export const kitSerialsOf = (view, itemId) => view.serialsOf(itemId).filter((serial) => isKitSerial(view, serial));

/** How many pieces one serial lacks, or all of an item's. Null if there is no kit. */
export function piecesShortOf(view, { itemId, serialId }) {
  if (!isKit(view.state, view.item(itemId))) return null;
  const serials = serialId ? [view.serial(serialId)] : view.state.serialsOf(itemId);
  const kits = serials.filter((serial) => isKitSerial(view, serial));
  return kits.length ? kits.reduce((sum, serial) => sum + piecesShort(serial), 0) : null;
}

/** A check's `marks` hold only what its author changed, by component, so the rest follows the record. */
export const lackingBy = (marks, serial, { id, quantity }) =>
  Math.min(marks[id] ?? quantityIn(serial.short, id), quantity);

const shortBy = (view, serial, marks) =>
  componentsOfItem(view, serial.itemId)
    .map((component) => ({ componentId: component.id, quantity: lackingBy(marks, serial, component) }))
    .filter(({ quantity }) => quantity > 0);

export const piecesShortBy = (view, serial, marks) => totalOf(shortBy(view, serial, marks));

/** The change, but for its `clientId`, that records a check. */
export const checkOf = (view, serial, marks) => ({
  kind: "kit.check",
  serialId: serial.id,
  short: shortBy(view, serial, marks),
});

/** The answer at a turn-in that leaves the kit unchecked. Any other is `{serialId, marks}`. */
export const CHECK_LATER = "later";

/** Whether a turn-in is of a kit, and nobody has said yet what is in it. Until the lists are read, any serial may be one. */
export function lacksKitAnswer(view, serialId, answer) {
  if (!serialId || answer === CHECK_LATER) return false;
  return view.isPartlyRead || (isKitSerial(view, view.serial(serialId)) && answer?.serialId !== serialId);
}

/** The check that goes with a turn-in, as a list of one change or none. */
export function checksWith(view, turnIn, answer) {
  const serial = view.serial(turnIn.serialId);
  if (turnIn.type !== "turn_in" || !isKitSerial(view, serial) || answer?.serialId !== serial.id) return [];
  return [
    { ...checkOf(view, serial, answer.marks), clientId: idFrom(turnIn.clientId, "check"), turnInId: turnIn.clientId },
  ];
}

/** What a serial lacks, as `{id, item, serial, component}`. A component says how many are `short`. */
export const shortagesOfSerial = (view, serial) =>
  componentsShort(view.state, serial).map((component) => ({
    id: `${serial.id} ${component.id}`,
    item: view.item(serial.itemId),
    serial,
    component,
  }));

/** The same for every kit of some sections, or of all, by the component's name. */
export function listShortages(view, sectionIds) {
  const isListed = (item) => !!item && !item.deletedAt && (sectionIds?.includes(item.sectionId) ?? true);
  const short = view.serials().filter((serial) => serial.short && isListed(view.item(serial.itemId)));
  const rows = short.flatMap((serial) => shortagesOfSerial(view, serial));
  return sortedByKey(rows, ({ component, serial }) => sortKey(`${component.nomenclature} ${serial.serialNumber}`));
}

/** The stock that the member could fill a component from: of its stock number, or else of its name. */
export function stockFor(view, { niin, nomenclature }) {
  const isAlike = (item) =>
    niin && item.niin ? item.niin === niin : comparable(item.nomenclature) === comparable(nomenclature);
  const isUsable = (item) => item.quantity >= 1 && !isSerialized(item) && can(view.actor, "adjust", item.sectionId);
  return view.unsortedItems().filter((item) => isUsable(item) && isAlike(item));
}
