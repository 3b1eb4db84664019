import { useState } from "react";

/** The choice of one among `sections`, which starts on the member's own. `choice` is for a ChoiceField. */
export function useOneSection(sections, { sectionIds = [] }) {
  const [chosenId, onChange] = useState(null);
  const section =
    sections.find(({ id }) => id === chosenId) ?? sections.find(({ id }) => sectionIds.includes(id)) ?? sections[0];
  const options = sections.map(({ id, name }) => ({ value: id, label: name }));
  return { section, choice: { options, value: section?.id, onChange } };
}
