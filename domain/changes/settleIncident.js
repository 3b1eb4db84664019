import * as v from "valibot";
import { found, invalidField, Refusal } from "../errors.js";
import { idSchema } from "../text.js";
import { reduced, requireStanding, standingId } from "./loans.js";
import { post, requireRoomFor } from "./post.js";
import { moveSerial, readSerial } from "./serials.js";
import {
  actionableItem,
  changeSchema,
  itemOrSerial,
  noteSchema,
  readItem,
  requireNote,
  toolCountSchema,
} from "./shared.js";

const incidentOf = (state, { incidentId }) => state.incident(standingId(state, incidentId));

/** The rows that put what was lost or broken back on the shelf, or take it off the number owned. */
export function settle(context, item, incident, { result, quantity }) {
  const isRestocked = result === "restocked";
  const { loanId, personId, holder, jobRef, serialId } = incident;
  const line = { type: isRestocked ? "restock" : "write_off", loanId, personId, toFrom: holder ?? "", jobRef };
  const serial = serialId && found(context.state.serial(serialId));
  if (serial) return moveSerial(context, item, serial, isRestocked ? "on_hand" : "turned_in", line);
  const settled = quantity ?? incident.quantity;
  return [
    ["incident", reduced(context, incident, settled)],
    ...post(context, item, { ...line, quantity: settled, delta: isRestocked ? settled : 0, missingDelta: -settled }),
  ];
}

export const settleIncident = {
  name: "incident.settle",
  route: "POST /incidents/:incidentId/settle",
  status: 200,
  answer: ({ incidentId }) => ["incident", incidentId],
  schema: changeSchema({
    incidentId: idSchema,
    result: v.picklist(["restocked", "written_off"], "Choose restocked or written_off."),
    quantity: v.nullish(toolCountSchema),
    note: noteSchema,
  }),
  checkFields: ({ note }) => requireNote(note),
  right: () => "adjust",
  subjects: (state, change) => itemOrSerial(state, incidentOf(state, change) ?? {}),

  reads(state, change) {
    const incident = incidentOf(state, change);
    readItem(state, incident?.itemId);
    readSerial(state, incident?.serialId);
  },

  check(context, right) {
    const { state, change } = context;
    requireStanding(state, change.incidentId);
    const incident = found(incidentOf(state, change));
    const item = actionableItem(context, incident.itemId, right);
    if (incident.deletedAt) throw new Refusal("incident_settled");
    if (change.quantity > incident.quantity)
      throw invalidField("quantity", `Only ${incident.quantity} is still lost or broken.`);
    if (change.result === "restocked") requireRoomFor(item, change.quantity ?? incident.quantity);
  },

  effect(context) {
    const incident = found(incidentOf(context.state, context.change));
    return settle(context, found(context.state.item(incident.itemId)), incident, context.change);
  },
};
