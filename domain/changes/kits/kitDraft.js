/**
 * The steps from which each change to a kit builds its rows.
 *
 * A serial's `kitState` has its latest `check`, and its recent `gains`: each `{componentId, quantity, at}` that was put
 * back. They let a late check end as if it had come in order.
 */
import { newIncident } from "../../custody.js";
import { idFrom } from "../../ids.js";
import { requestsForShortage } from "../../kits/requests.js";
import { quantityIn, reportsOfKit, withQuantity } from "../../kits/shortages.js";
import { draftOf } from "../draft.js";
import { takeFrom } from "../loans.js";
import { timeOf } from "../shared.js";

const GAINS_KEPT = 50;
const IN_THE_KIT = { state: "in", note: "It is in the kit." };

/** A request that a change to its kit has answered. Its author need not be told of their own change. */
export function answeredByKit({ actor, now }, request, answer) {
  const deletedAt = request.userId === actor.userId ? now : null;
  return { ...request, ...answer, answeredByName: actor.displayName, deliveries: null, deletedAt };
}

/** Reads a serial with its kit's list and reports, and any requests for what it lacks. */
export function readKit(state, serialId) {
  const serial = state.serial(serialId);
  state.item(serial?.itemId);
  state.kit(serial?.itemId);
  state.reportsOn(serial?.itemId);
  if (serial?.short) state.requestsInState("open");
  return serial;
}

/** Whether a kit has been checked since a change happened. What that check saw then stands. */
export function isCheckedSince(context, serial) {
  const at = serial.kitState?.check?.at;
  return timeOf(context) < at && at <= context.now;
}

/** A component's gains after a change happened. One in the future was dated by a clock that ran ahead. */
export const gainsSince = (context, serial, componentId) =>
  (serial.kitState?.gains ?? []).filter(
    (gain) => gain.componentId === componentId && gain.at > timeOf(context) && gain.at <= context.now,
  );

/** The row of the item's history that keeps some `{event, nomenclature, quantity, holder?}`, and counts any `more`. */
export function historyRow(context, { itemId, serial, events, more = 0 }) {
  const { actor, change, now } = context;
  const edit = {
    id: idFrom(change.clientId, "kit"),
    itemId,
    serialId: serial?.id ?? null,
    serialNumber: serial?.serialNumber ?? null,
    fields: { kit: { from: null, to: { events, more, note: change.note ?? null } } },
    userId: actor.userId,
    userName: actor.displayName,
    occurredAt: timeOf(context),
    decidedAt: now,
  };
  return events.length ? [["edit", edit]] : [];
}

export function kitDraftOf(context, serialId, first = []) {
  const draft = draftOf(context, first);
  const { state, actor, change, now } = draft;
  const events = [];
  const serial = () => state.serial(serialId);
  const update = (fields) => draft.add([["serial", { ...serial(), ...fields, updatedAt: now }]]);
  const remember = (fields) => update({ kitState: { ...serial().kitState, ...fields } });
  const shortOf = (componentId) => quantityIn(serial().short, componentId);
  const setShort = (componentId, quantity) => update({ short: withQuantity(serial().short, componentId, quantity) });
  const note = (event, nomenclature, quantity, holder = null) => events.push({ event, nomenclature, quantity, holder });

  /** Closes some of a component's reports, oldest first. Gives `{id, quantity, holder}` for each. */
  function close(reports, quantity) {
    const { effect } = takeFrom(context, "incident", reports, quantity);
    const closed = effect.map(([, left], at) => ({
      id: left.id,
      quantity: reports[at].quantity - left.quantity,
      holder: left.holder,
    }));
    draft.add(effect);
    return closed;
  }

  /** Opens a report against the holder of a `loan`, or against nobody. Gives its id. */
  function report(component, quantity, loan) {
    const ids = { id: idFrom(change.clientId, component.id), itemId: serial().itemId, serialId };
    const facts = { cause: "lost", note: change.note, since: timeOf(context), userName: actor.displayName };
    const incident = newIncident({ ...ids, ...facts, quantity, loan });
    draft.add([["incident", { ...incident, componentId: component.id, componentName: component.nomenclature }]]);
    note("missing", component.nomenclature, quantity, incident.holder);
    return incident.id;
  }

  /** Puts some of a component back, and closes its `reports`. `event` says where it came from. */
  function gain({ id, nomenclature }, quantity, event, reports = reportsOfKit(state, serial(), id)) {
    const unseen = isCheckedSince(context, serial()) ? 0 : quantity;
    const gains = [...(serial().kitState?.gains ?? []), { componentId: id, quantity, at: timeOf(context) }];
    remember({ gains: gains.slice(-GAINS_KEPT) });
    setShort(id, shortOf(id) - unseen);
    const closed = close(reports, unseen);
    const holders = new Set(closed.flatMap(({ holder }) => holder ?? []));
    note(event, nomenclature, quantity, [...holders].join(", ") || null);
    return closed;
  }

  /** Ends the requests for a component once none is lacking, so that it is not ordered again. Gives their ids. */
  function endRequests(component) {
    if (shortOf(component.id)) return [];
    const requests = requestsForShortage(state, { item: state.item(serial().itemId), serial: serial(), component });
    draft.add(requests.map((request) => ["request", answeredByKit(context, request, IN_THE_KIT)]));
    return requests.map(({ id }) => id);
  }

  return {
    state,
    add: draft.add,
    serial,
    remember,
    shortOf,
    setShort,
    note,
    close,
    report,
    gain,
    endRequests,
    rows: () => [...draft.rows, ...historyRow(context, { itemId: serial().itemId, serial: serial(), events })],
  };
}
