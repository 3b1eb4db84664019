/**
 * A kit is a serialized item with a list of components. The whole list is one row, with the item's id, and stays text
 * until it is needed: a tool room has tens of thousands of components, and looks at one kit at a time.
 *
 * A component is `{id, nomenclature, niin, fsc, quantity, listedAt}`. `listedAt` is when it was added or last raised.
 */
import * as v from "valibot";
import { idFrom } from "../ids.js";
import { isSerialized } from "../items.js";
import { fscSchema, niinSchema } from "../stockNumber.js";
import { comparable, requiredText } from "../text.js";

export const MAX_COMPONENTS = 1000;

export const componentCountSchema = v.pipe(
  v.number("Enter a number."),
  v.integer("Enter a whole number."),
  v.minValue(1, "Enter 1 or more."),
  v.maxValue(9999, "Enter at most 9,999."),
);

export const componentFields = {
  nomenclature: requiredText(200, "Enter the component's name."),
  niin: v.nullish(niinSchema),
  fsc: v.nullish(fscSchema),
  quantity: componentCountSchema,
};

/** What tells two components apart. One stock number may cover several sizes. */
export const identityOf = ({ niin, nomenclature }) => `${niin ?? ""} ${comparable(nomenclature)}`;

/** Two offline phones that add one component then add one, and it keeps its id in another section's kit. */
export const idOfComponent = (component) => idFrom("component", identityOf(component));

/** No name can hold this control character. JSON has no escape for it, which keeps a long list quick to load. */
const SEPARATOR = "\x7f";
const CELLS_EACH = 6;

function fromText(text) {
  const cells = text.split(SEPARATOR);
  const components = [];
  for (let at = 0; at < cells.length; at += CELLS_EACH) {
    const [id, nomenclature, niin, fsc, quantity, time] = cells.slice(at, at + CELLS_EACH);
    const listedAt = time || components.at(-1).listedAt;
    components.push({ id, nomenclature, niin: niin || null, fsc: fsc || null, quantity: Number(quantity), listedAt });
  }
  return components;
}

function toCells({ id, nomenclature, niin, fsc, quantity, listedAt }, at, all) {
  const time = listedAt === all[at - 1]?.listedAt ? "" : listedAt;
  return [id, nomenclature, niin, fsc, quantity, time];
}

const readLists = new WeakMap();

/** The components of a kit's row, in the order that they were listed. */
export function componentsOf(kit) {
  if (!kit?.componentCount) return [];
  if (!readLists.has(kit)) readLists.set(kit, fromText(kit.componentText));
  return readLists.get(kit);
}

export const componentWithId = (kit, id) => componentsOf(kit).find((component) => component.id === id);

export const kitWith = (itemId, components) => ({
  id: itemId,
  componentCount: components.length,
  componentText: components.flatMap(toCells).join(SEPARATOR),
});

export const isKit = (state, item) => !!item && isSerialized(item) && state.kit(item.id)?.componentCount > 0;
