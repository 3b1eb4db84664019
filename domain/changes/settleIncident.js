import * as v from "valibot";
import { isUnserviceableLine, newLoan } from "../custody.js";
import { found, invalidField, Refusal } from "../errors.js";
import { quantitySchema } from "../quantity.js";
import { idSchema } from "../text.js";
import { withWriteOff } from "./alreadyCounted.js";
import { readKit } from "./kits/kitDraft.js";
import { settleShortage } from "./kits/settleShortage.js";
import { linkTo, reduced, requireStanding, standingId } from "./loans.js";
import { enroll, personWithId } from "./people.js";
import { post, requireRoomFor } from "./post.js";
import { moveSerial, readSerial } from "./serials.js";
import {
  actionableItem,
  changeSchema,
  itemOrSerial,
  noteSchema,
  readItem,
  requireNote,
  requireWhole,
} from "./shared.js";
import { aboutReport } from "./turnedUp.js";
import { readUndoOfUnserviceable, undoUnserviceable } from "./undoUnserviceable.js";

const incidentOf = (state, { incidentId }) => state.incident(standingId(state, incidentId));

/** Whoever may turn in may say these. The others are a lead's, and need a note. */
const isPlain = ({ result }) => result === "found" || result === "undone";

/** The type of the line of each result that takes something off the number owned. */
const TYPE_OF_GONE = { written_off: "write_off", sent_out: "sent_out" };

/** The rows that put what was lost or broken back on the shelf, or take it off the number owned. */
export function settle(context, item, incident, { result, quantity }, fields) {
  const isBack = !TYPE_OF_GONE[result];
  const line = { type: TYPE_OF_GONE[result] ?? "restock", ...aboutReport(incident), ...fields };
  const serial = incident.serialId && found(context.state.serial(incident.serialId));
  if (serial) return moveSerial(context, item, serial, isBack ? "on_hand" : "turned_in", line);
  const settled = quantity ?? incident.quantity;
  const closed = ["incident", reduced(context, incident, settled)];
  const moved = { ...line, quantity: settled, delta: isBack ? settled : 0, missingDelta: -settled };
  return [closed, ...post(context, isBack ? item : withWriteOff(item, incident.id, settled), moved)];
}

/** The rows that say that a report was a mistake. What was on loan is out again, as it was first lent. */
function undo(context, item, incident) {
  const { state, change } = context;
  const { id: undoes, itemId, serialId, loanId, jobRef, equipment, quantity } = incident;
  const original = found(state.transaction(undoes));
  if (isUnserviceableLine(original)) return undoUnserviceable(context, item, incident, original);
  const person = personWithId(state, incident.personId);
  if (!loanId || !person) return settle(context, item, incident, { result: "restocked" }, { undoes });
  const { since = incident.since, dueAt } = state.loan(loanId) ?? {};
  const loan = newLoan({ id: change.clientId, itemId, serialId, person, jobRef, equipment, quantity, since, dueAt });
  const line = { type: "restock", ...aboutReport(incident), ...linkTo(loan), undoes };
  const { rows } = enroll(state, { personId: person.id });
  if (serialId) return [...rows, ...moveSerial(context, item, state.serial(serialId), "issued", { ...line, loan })];
  return [
    ...rows,
    ["incident", reduced(context, incident, quantity)],
    ["loan", loan],
    ...post(context, item, { ...line, quantity, delta: 0, outDelta: quantity, missingDelta: -quantity }),
  ];
}

function checkUndo(state, incident) {
  const original = state.transaction(incident.id);
  const isTurnIn = !!original && isUnserviceableLine(original);
  if (!isTurnIn && original?.type !== incident.cause) {
    throw invalidField("result", "Only a report that someone made by itself can be undone.");
  }
  if (isTurnIn && incident.quantity < incident.reported) throw new Refusal("incident_settled");
}

export const settleIncident = {
  name: "incident.settle",
  route: "POST /incidents/:incidentId/settle",
  status: 200,
  answer: ({ incidentId }) => ["incident", incidentId],
  schema: changeSchema({
    incidentId: idSchema,
    // Names the item in a review, should the report never have reached the server.
    itemId: v.nullish(idSchema),
    result: v.picklist(
      ["restocked", "sent_out", "written_off", "found", "undone"],
      "Choose restocked, sent_out, written_off, found or undone.",
    ),
    quantity: v.nullish(v.pipe(quantitySchema, v.gtValue(0, "Enter more than zero."))),
    note: noteSchema,
  }),
  right: (change) => (isPlain(change) ? "turnIn" : "adjust"),
  subjects: (state, change) => itemOrSerial(state, incidentOf(state, change) ?? change),
  serialsAltered: (state, change) => [state.serial(incidentOf(state, change)?.serialId)],

  checkFields(change) {
    if (change.result === "sent_out" && !change.note) throw invalidField("note", "Enter the document number.");
    if (!isPlain(change)) requireNote(change.note);
  },

  /** Nothing is settled before it is reported, whatever a clock says. */
  happenedAt(state, change) {
    const since = incidentOf(state, change)?.since;
    return change.result === "undone" || change.occurredAt < since ? since : undefined;
  },

  reads(state, change) {
    const incident = incidentOf(state, change);
    readItem(state, incident?.itemId ?? change.itemId);
    readSerial(state, incident?.serialId);
    if (incident?.componentId) readKit(state, incident.serialId);
    if (change.result !== "undone") return;
    state.loan(incident?.loanId);
    personWithId(state, incident?.personId);
    const original = state.transaction(incident?.id);
    if (original && isUnserviceableLine(original)) readUndoOfUnserviceable(state, change, original);
  },

  check(context, right) {
    const { state, change } = context;
    requireStanding(state, change.incidentId);
    const incident = found(incidentOf(state, change));
    const item = actionableItem(context, incident.itemId, right);
    if (incident.deletedAt) throw new Refusal("incident_settled");
    requireWhole(item, change.quantity ?? incident.quantity);
    if (change.quantity > incident.quantity)
      throw invalidField("quantity", `Only ${incident.quantity} is still lost or broken.`);
    if (change.result === "found" && incident.cause !== "lost") {
      throw invalidField("result", "Only a lead can restock what was broken.");
    }
    if (change.result === "sent_out" && incident.cause === "lost") {
      throw invalidField("result", "What is lost cannot be sent out.");
    }
    if (change.result === "undone") checkUndo(state, incident);
    if (!TYPE_OF_GONE[change.result]) requireRoomFor(item, change.quantity ?? incident.quantity);
  },

  effect(context) {
    const { state, change } = context;
    const incident = found(incidentOf(state, change));
    const item = found(state.item(incident.itemId));
    if (incident.componentId) return settleShortage(context, incident);
    if (change.result === "undone") return undo(context, item, incident);
    return settle(context, item, incident, change, change.result === "found" && { note: change.note ?? "Found" });
  },
};
