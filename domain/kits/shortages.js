/**
 * A serial's `short` is what its kit lacks, as `{componentId, quantity}`. Each shortage also has a report: an incident
 * with a `componentId`, which names who answers for it. Writing the report off leaves the kit short.
 */
import { oldestFirst, totalOf } from "../custody.js";
import { componentsOf } from "./list.js";

export const quantityIn = (short, componentId) =>
  totalOf((short ?? []).filter((entry) => entry.componentId === componentId));

/** The same list with one component's quantity set. A complete kit has null. */
export function withQuantity(short, componentId, quantity) {
  const others = (short ?? []).filter((entry) => entry.componentId !== componentId);
  const all = quantity > 0 ? [...others, { componentId, quantity }] : others;
  return all.length ? all : null;
}

/** A serial as a call answers with it, where a complete kit has an empty list. */
export const withShortList = (serial) => ({ ...serial, short: serial.short ?? [] });

/** How many pieces a serial lacks. One that has left the unit lacks nothing. */
export const piecesShort = (serial) => (serial.short && serial.status !== "turned_in" ? totalOf(serial.short) : 0);

/** The components that a serial lacks, in the order of the list, each with how many are `short`. */
export function componentsShort(state, serial) {
  if (!piecesShort(serial)) return [];
  const quantities = new Map(serial.short.map(({ componentId, quantity }) => [componentId, quantity]));
  return componentsOf(state.kit(serial.itemId))
    .filter(({ id }) => quantities.has(id))
    .map((component) => ({ ...component, short: quantities.get(component.id) }));
}

export const shortageReportsOf = (state, itemId) =>
  state
    .reportsOn(itemId)
    .filter(({ componentId }) => componentId)
    .sort(oldestFirst);

/** A serial's open reports, oldest first: of one component, or of all. */
export const reportsOfKit = (state, serial, componentId) =>
  shortageReportsOf(state, serial.itemId).filter(
    (report) => report.serialId === serial.id && (!componentId || report.componentId === componentId),
  );
