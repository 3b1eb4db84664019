/** A kit that goes to another section takes its list, its shortages and their reports along. */
import { componentsOf, identityOf, kitWith } from "../../kits/list.js";
import { componentsShort, reportsOfKit } from "../../kits/shortages.js";

export function readKitTransfer(state, serial, toItemId) {
  if (!state.kit(serial?.itemId)) return;
  state.kit(toItemId);
  state.reportsOn(serial.itemId);
}

/** A list that the other item already has stands, and gains only what is needed to show this serial's shortages. */
function listThere(state, before, toItemId) {
  const there = componentsOf(state.kit(toItemId));
  const components = there.length ? [...there] : componentsOf(state.kit(before.itemId));
  const idsThere = new Map();
  for (const { short, ...component } of componentsShort(state, before)) {
    const at = components.findIndex(
      (other) => other.id === component.id || identityOf(other) === identityOf(component),
    );
    if (at < 0) components.push(component);
    else if (components[at].quantity < short) components[at] = { ...components[at], quantity: short };
    idsThere.set(component.id, components[at]?.id ?? component.id);
  }
  return { kit: kitWith(toItemId, components), idThere: (id) => idsThere.get(id) ?? id };
}

/** The further rows of a serial's transfer. `before` and `after` are the serial. */
export function transferKit({ state }, before, after) {
  if (!state.kit(before?.itemId)) return [];
  const { itemId } = after;
  const { kit, idThere } = listThere(state, before, itemId);
  const moved = (row) => ({ ...row, componentId: idThere(row.componentId) });
  return [
    ...(kit.componentText === (state.kit(itemId)?.componentText ?? "") ? [] : [["kit", kit]]),
    ["serial", { ...after, short: after.short?.map(moved) ?? null }],
    ...reportsOfKit(state, before).map((report) => ["incident", { ...moved(report), itemId }]),
  ];
}
