import { countItems } from "./itemCounts.js";

/** Which of `sections` a form starts on: one of the member's own, and among those the first that holds items. */
export function usualSection(view, sections) {
  const own = sections.filter(({ id }) => view.actor.sectionIds?.includes(id));
  const choices = own.length ? own : sections;
  if (choices.length < 2) return choices[0];
  return choices.find(({ id }) => countItems(view, "items", [id]) > 0) ?? choices[0];
}
