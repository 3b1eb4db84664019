/** A check says all that a kit lacked at one moment. The latest stands, whichever arrives first. */
import * as v from "valibot";
import { totalOf } from "../../custody.js";
import { found, invalidField, Refusal } from "../../errors.js";
import { componentCountSchema, componentsOf, componentWithId, MAX_COMPONENTS } from "../../kits/list.js";
import { quantityIn, reportsOfKit, withShortList } from "../../kits/shortages.js";
import { listOf } from "../../lists.js";
import { idSchema, timeSchema } from "../../text.js";
import { unavailable } from "../serials.js";
import { actionableItem, changeSchema, itemOrSerial, noteSchema, timeOf } from "../shared.js";
import { loanAnswering, loanAtCheck, readHolder } from "./holder.js";
import { gainsSince, isCheckedSince, kitDraftOf, readKit } from "./kitDraft.js";

const shortSchema = listOf(
  v.object({ componentId: idSchema, quantity: componentCountSchema }),
  MAX_COMPONENTS,
  "Give a list of what the kit lacks.",
  "Give at most 1,000 components.",
);

const schema = changeSchema({
  serialId: idSchema,
  short: shortSchema,
  turnInId: v.nullish(idSchema),
  note: noteSchema,
  // What its author saw: the shortages, and the time of the list's newest component.
  knownShort: v.nullish(shortSchema),
  listedUpTo: v.nullish(timeSchema),
});

function asSeen(state, change) {
  const serial = state.serial(change.serialId);
  const times = componentsOf(state.kit(serial?.itemId)).map(({ listedAt }) => listedAt);
  return { knownShort: change.knownShort ?? serial?.short ?? [], listedUpTo: change.listedUpTo ?? times.sort().at(-1) };
}

/** What a check says that the kit lacks of a component, less what has been put back since. */
function lackingNow(context, serial, { id, quantity }) {
  const said = Math.min(quantityIn(context.change.short, id), quantity);
  return said && Math.max(0, said - totalOf(gainsSince(context, serial, id)));
}

/** A device's list may be out of date, so only a check that names no list is held to the present one. */
function requireListed({ short, listedUpTo }, kit) {
  if (listedUpTo) return;
  if (!componentsOf(kit).length) throw invalidField("serialId", "This item has no list of components.");
  for (const { componentId, quantity } of short) {
    const component = componentWithId(kit, componentId);
    if (!component) throw invalidField("short", "One of these is not on this kit's list.");
    if (quantity > component.quantity) {
      throw invalidField("short", `This kit has only ${component.quantity} of ${component.nomenclature}.`);
    }
  }
}

/** "As listed" from a phone that missed a fill would report the same component again, against the next holder. */
function requireNoUnseenFill(context, serial, kit) {
  const { knownShort, replaces } = context.change;
  if (replaces || isCheckedSince(context, serial)) return;
  for (const known of knownShort ?? []) {
    const component = componentWithId(kit, known.componentId);
    const lacks = quantityIn(serial.short, known.componentId);
    const lackedThen = lacks + totalOf(gainsSince(context, serial, known.componentId));
    if (!component || known.quantity <= lackedThen || lackingNow(context, serial, component) <= lacks) continue;
    const message = `${component.nomenclature} had been put back before this check. Resend this only if it is missing again. If not, check the kit anew.`;
    throw new Refusal("out_of_date", { message });
  }
}

/** Gives what Undo needs to take the step back, or nothing if the check agrees with the record. */
function bringUpToDate(context, kit, component, loan) {
  const { id } = component;
  const lacks = lackingNow(context, kit.serial(), component);
  const more = lacks - kit.shortOf(id);
  const isUnseen = !lacks && component.listedAt > context.change.listedUpTo;
  if (!more || isUnseen) return [];
  if (more < 0) {
    const closed = kit.gain(component, -more, "found");
    return [{ componentId: id, more, closed, requestIds: kit.endRequests(component) }];
  }
  kit.setShort(id, lacks);
  // A report outlives its component's removal from the list, and the component may have been listed again.
  const unreported = Math.min(more, lacks - totalOf(reportsOfKit(kit.state, kit.serial(), id)));
  const openedId = unreported > 0 ? kit.report(component, unreported, loanAnswering(loan, component)) : null;
  return [{ componentId: id, more, openedId }];
}

/** A late check shows that a component was gone before a later holder had the kit. It is then not theirs. */
function takeOverReports(context, kit, component, loan) {
  const lacked = lackingNow(context, kit.serial(), component);
  if (!lacked) return;
  const later = reportsOfKit(kit.state, kit.serial(), component.id).filter(({ since }) => since > timeOf(context));
  const others = later.filter(({ personId }) => personId !== (loan?.personId ?? null));
  const quantity = Math.min(totalOf(others), lacked - (kit.shortOf(component.id) - totalOf(others)));
  if (quantity <= 0) return;
  for (const closed of kit.close(others, quantity)) {
    kit.note("missingEarlier", component.nomenclature, closed.quantity, closed.holder);
  }
  kit.report(component, quantity, loan);
}

function effect(context) {
  const { state, actor, change } = context;
  const serial = found(state.serial(change.serialId));
  const components = componentsOf(state.kit(serial.itemId));
  const loan = loanAtCheck(context, serial);
  const kit = kitDraftOf(context, serial.id);
  if (isCheckedSince(context, serial)) {
    for (const component of components) takeOverReports(context, kit, component, loanAnswering(loan, component));
    return kit.rows();
  }
  const steps = components.flatMap((component) => bringUpToDate(context, kit, component, loan));
  const before = serial.kitState?.check ? { ...serial.kitState.check, undo: null } : null;
  const undo = change.turnInId ? { turnInId: change.turnInId, before, steps } : null;
  kit.remember({ check: { at: timeOf(context), userName: actor.displayName, loanId: loan?.id ?? null, undo } });
  return kit.rows();
}

export const checkKit = {
  name: "kit.check",
  route: "POST /serials/:serialId/checks",
  status: 201,
  movesNoStock: true,
  mayLackAnId: true,
  answer: ({ serialId }) => ["serial", serialId],
  present: withShortList,
  right: () => "count",
  subjects: itemOrSerial,
  reads: (state, change) => readHolder(state, readKit(state, change.serialId), change),
  schema,
  asSeen,
  effect,

  checkFields({ short }) {
    const ids = new Set(short.map(({ componentId }) => componentId));
    if (ids.size < short.length) throw invalidField("short", "Name each component once.");
  },

  check(context, right) {
    const { state, change } = context;
    const serial = found(state.serial(change.serialId));
    actionableItem(context, serial.itemId, right);
    if (serial.status === "turned_in") throw unavailable(serial);
    const kit = state.kit(serial.itemId);
    requireListed(change, kit);
    requireNoUnseenFill(context, serial, kit);
  },
};
