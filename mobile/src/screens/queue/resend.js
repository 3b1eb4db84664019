import { kindOf } from "@benchstock/domain/changes/index.js";
import { can, canSomewhere } from "@benchstock/domain/permissions.js";
import { MOVEMENT_SCREENS } from "../../utils/changes";

/** The form that corrects a kind of change. One that has none is resent as it is. */
const FORMS = {
  transaction: ({ type }) => MOVEMENT_SCREENS[type],
  transfer: () => "Transfer",
  "incident.report": () => "Report",
  "item.update": () => "ItemEditor",
  "serial.create": () => "SerialEditor",
  "serial.update": () => "SerialEditor",
};

/** The state that its count must still be in. */
const COUNT_STATES = { "count.line": "open", "count.bin": "open", "count.finish": "open", "count.post": "finished" };

/**
 * How the member can send a refused change again: `{screen, params}` of the form that corrects it, no `screen` when
 * there is nothing to correct, or null when they cannot.
 */
export function wayToResend(view, { id: reviewId, kind, change, itemId, sectionId }) {
  if (kind === "item.create") {
    return canSomewhere(view.actor, "manageItems") ? { screen: "ItemEditor", params: { reviewId } } : null;
  }
  if (kind in COUNT_STATES && view.state.count(change.countId)?.state !== COUNT_STATES[kind]) return null;
  const item = view.item(itemId);
  if (itemId && (!item || item.deletedAt)) return null;
  // The editor offers a maintainer the notes alone.
  const right = kind === "item.update" ? "editNotes" : kindOf(change).right(change);
  const inSection = item?.sectionId ?? sectionId;
  if (!(inSection ? can(view.actor, right, inSection) : canSomewhere(view.actor, right))) return null;
  const serial = kind === "serial.update" && { serialId: change.serialId };
  return { screen: FORMS[kind]?.(change), params: { itemId, reviewId, ...serial } };
}
