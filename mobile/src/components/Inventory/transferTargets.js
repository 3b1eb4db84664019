import { can } from "@benchstock/domain/permissions.js";

/** The sections to which the member may transfer an item's stock. */
export function transferTargets(view, item) {
  const manages = (sectionId) => can(view.actor, "manageItems", sectionId);
  if (item.deletedAt || !manages(item.sectionId)) return [];
  return view.sections().filter(({ id }) => id !== item.sectionId && manages(id));
}
