import { countItems } from "./itemCounts.js";

/** Which of `sections` a form starts on: the one with the most items, among the member's own if there are any. */
export function usualSection(view, sections) {
  const own = sections.filter(({ id }) => view.actor.sectionIds?.includes(id));
  const choices = own.length ? own : sections;
  if (choices.length < 2) return choices[0];
  const sizeOf = ({ id }) => countItems(view, "items", [id]);
  return choices.reduce((largest, section) => (sizeOf(section) > sizeOf(largest) ? section : largest));
}
