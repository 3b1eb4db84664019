import * as v from "valibot";
import { invalidField, Refusal } from "../../errors.js";
import { isSerialized } from "../../items.js";
import {
  componentFields,
  componentsOf,
  componentWithId,
  identityOf,
  kitWith,
  MAX_COMPONENTS,
} from "../../kits/list.js";
import { listOf } from "../../lists.js";
import { idSchema } from "../../text.js";
import { withSupplyClass } from "../createItem.js";
import { actionableItem, changeSchema, idOfNewRow, itemOrSerial, timeOf } from "../shared.js";
import { historyRow } from "./kitDraft.js";

/** An import may change hundreds, and devices keep the history. */
const EVENTS_NAMED = 3;

const TOO_MANY = "A kit has at most 1,000 components.";
const alreadyListed = ({ nomenclature }) => invalidField("nomenclature", `${nomenclature} is already on this list.`);

/** A list with some components `set` and others removed. One that is set replaces that of its id, or else its like. */
function editedList(context, { set, removeIds }) {
  const removed = new Set(removeIds);
  const before = componentsOf(context.state.kit(context.change.itemId));
  const byId = new Map(before.filter(({ id }) => !removed.has(id)).map((component) => [component.id, component]));
  const byIdentity = new Map([...byId.values()].map((component) => [identityOf(component), component]));
  const eventOf = (event, { nomenclature, quantity }) => ({ event, nomenclature, quantity, holder: null });
  const events = before.filter(({ id }) => removed.has(id)).map((component) => eventOf("removed", component));
  for (const { id, nomenclature, niin, fsc, quantity } of set ?? []) {
    const fields = { nomenclature, niin: niin ?? null, fsc: (niin && fsc) ?? null, quantity };
    const old = byId.get(id) ?? byIdentity.get(identityOf(fields));
    if (old && Object.keys(fields).every((name) => fields[name] === old[name])) continue;
    const component = {
      id: old?.id ?? id,
      ...fields,
      listedAt: quantity <= old?.quantity ? old.listedAt : timeOf(context),
    };
    byId.set(component.id, component);
    if (old) byIdentity.delete(identityOf(old));
    byIdentity.set(identityOf(component), component);
    events.push(eventOf(old ? "changed" : "added", component));
  }
  return { components: [...byId.values()], events };
}

function checkEdit(context, right, edit) {
  const item = actionableItem(context, context.change.itemId, right);
  if (!isSerialized(item)) throw invalidField("itemId", "Only a serialized item can be a kit.");
  const { components } = editedList(context, edit);
  if (components.length > MAX_COMPONENTS) throw invalidField("nomenclature", TOO_MANY);
  const identities = new Set();
  for (const component of components) {
    if (identities.has(identityOf(component))) throw alreadyListed(component);
    identities.add(identityOf(component));
  }
}

function effectOfEdit(context, edit) {
  const { itemId } = context.change;
  const { components, events } = editedList(context, edit);
  const history = { itemId, events: events.slice(0, EVENTS_NAMED), more: Math.max(0, events.length - EVENTS_NAMED) };
  return events.length ? [["kit", kitWith(itemId, components)], ...historyRow(context, history)] : [];
}

/** No serial lacks more than is listed. The reports stay, for a lead to write off. */
function shortagesWithin({ state, change, now }, kit) {
  const listed = ({ componentId }) => componentWithId(kit, componentId)?.quantity ?? 0;
  return state
    .serialsOf(change.itemId)
    .filter(({ short }) => short?.some((entry) => entry.quantity > listed(entry)))
    .map((serial) => {
      const left = serial.short.filter(listed);
      const short = left.map((entry) => ({ ...entry, quantity: Math.min(entry.quantity, listed(entry)) }));
      return ["serial", { ...serial, short: short.length ? short : null, updatedAt: now }];
    });
}

const asEdit = (change) => ({ set: [{ ...change, id: idOfNewRow(change) }] });

export const createComponent = {
  name: "component.create",
  route: "POST /items/:itemId/components",
  status: 201,
  movesNoStock: true,
  mayLackAnId: true,
  answer: ({ itemId }) => ["kit", itemId],
  present: (kit, change) => ({ ...componentWithId(kit, idOfNewRow(change)), itemId: kit.id }),
  schema: changeSchema({ id: v.nullish(idSchema), itemId: idSchema, ...componentFields }),
  complete: withSupplyClass,
  right: () => "manageItems",
  reads: (state, { itemId }) => [state.item(itemId), state.kit(itemId)],
  subjects: (_, { itemId }) => [{ itemId }],

  check(context, right) {
    const { state, change } = context;
    checkEdit(context, right, asEdit(change));
    const kit = state.kit(change.itemId);
    if (componentsOf(kit).some((other) => identityOf(other) === identityOf(change))) throw alreadyListed(change);
    if (componentWithId(kit, idOfNewRow(change))) throw new Refusal("id_taken");
  },

  effect: (context) => effectOfEdit(context, asEdit(context.change)),
};

const componentSchema = v.pipe(
  v.looseObject({}, "Give a component."),
  v.transform(withSupplyClass),
  v.object({ id: idSchema, ...componentFields }),
);

/** Changes or removes components, or brings in a whole list. */
export const editKit = {
  name: "kit.edit",
  route: "PATCH /items/:itemId/components",
  status: 204,
  movesNoStock: true,
  mayLackAnId: true,
  schema: changeSchema({
    itemId: idSchema,
    set: v.nullish(listOf(componentSchema, MAX_COMPONENTS, "Give a list of components.", TOO_MANY)),
    removeIds: v.nullish(listOf(idSchema, MAX_COMPONENTS, "Give a list of ids.", TOO_MANY)),
  }),
  right: () => "manageItems",
  reads: (state, { itemId }) => [state.item(itemId), state.kit(itemId), state.serialsOf(itemId)],
  subjects: itemOrSerial,
  serialsAltered: (state, { itemId }) => state.serialsOf(itemId),
  check: (context, right) => checkEdit(context, right, context.change),

  effect(context) {
    const rows = effectOfEdit(context, context.change);
    return rows.length ? [...rows, ...shortagesWithin(context, rows[0][1])] : [];
  },
};
