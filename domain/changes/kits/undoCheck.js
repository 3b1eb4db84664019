/** The Undo of a kit's turn-in takes back the check that was made with it, unless the kit has been checked since. */
import { componentWithId } from "../../kits/list.js";
import { standingId } from "../loans.js";
import { kitDraftOf, readKit } from "./kitDraft.js";

/** The serial whose latest check came with the turn-in that a change undoes. An unserviceable one is undone by its report. */
function serialUnchecked(state, { type, serialId, undoes, result, incidentId }) {
  const undone = result === "undone" ? incidentId : type === "issue" && serialId && undoes;
  if (!undone) return undefined;
  const turnInId = standingId(state, undone);
  const serial = state.serial(serialId ?? state.incident(turnInId)?.serialId);
  const undo = serial?.kitState?.check?.undo;
  return undo && standingId(state, undo.turnInId) === turnInId ? serial : undefined;
}

export function readCheckUndone(state, change) {
  const serial = serialUnchecked(state, change);
  if (!serial) return;
  readKit(state, serial.id);
  for (const { closed = [], requestIds = [] } of serial.kitState.check.undo.steps) {
    for (const { id } of closed) state.incident(id);
    for (const id of requestIds) state.request(id);
  }
}

function takeBack(kit, component, { more, openedId, closed = [], requestIds = [] }) {
  const lacks = Math.min(Math.max(0, kit.shortOf(component.id) - more), component.quantity);
  kit.setShort(component.id, lacks);
  kit.note("undone", component.nomenclature, Math.abs(more));
  const opened = kit.state.incident(openedId);
  if (opened && !opened.deletedAt) kit.close([opened], opened.quantity);
  for (const { id, quantity } of closed) {
    // A device may have forgotten the report, and shows it again when it syncs.
    const report = kit.state.incident(id);
    if (report) kit.add([["incident", { ...report, quantity: report.quantity + quantity, deletedAt: null }]]);
  }
  for (const request of requestIds.flatMap((id) => kit.state.request(id) ?? [])) {
    kit.add([["request", { ...request, state: "open", note: null, answeredByName: null, deletedAt: null }]]);
  }
}

/** A change's rows, followed by any that take back a check. */
export function withCheckUndone(context, rows) {
  const { state, change } = context;
  const serial = serialUnchecked(state, change);
  if (!serial) return rows;
  const kit = kitDraftOf(context, serial.id, rows);
  const { itemId, kitState } = serial;
  const { check } = kitState;
  for (const step of check.undo.steps) {
    const component = componentWithId(state.kit(itemId), step.componentId);
    if (component) takeBack(kit, component, step);
  }
  const gains = (kitState.gains ?? []).filter(({ at }) => at !== check.at);
  kit.remember({ check: check.undo.before, gains });
  return kit.rows();
}
