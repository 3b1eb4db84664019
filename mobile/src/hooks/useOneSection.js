import { useRoute } from "@react-navigation/native";
import { useState } from "react";
import { usualSection } from "../queries/usualSection";

/**
 * The choice of one among `sections`. It starts on the route's `section`, or else on the usual one. `choice` is for a
 * ChoiceField.
 */
export function useOneSection(view, sections = view.sections()) {
  const wanted = useRoute().params?.section;
  const [chosenId, onChange] = useState(() =>
    sections.some(({ id }) => id === wanted) ? wanted : usualSection(view, sections)?.id,
  );
  const section = sections.find(({ id }) => id === chosenId) ?? usualSection(view, sections);
  const options = sections.map(({ id, name }) => ({ value: id, label: name }));
  return { section, choice: { options, value: section?.id, onChange } };
}
