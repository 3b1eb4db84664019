import { usualSection } from "../usualSection.js";

const SECTIONS = ["annex", "main", "wheels"].map((id) => ({ id }));

test.each([
  { own: ["annex", "main"], stocked: ["annex", "main", "main"], usual: "main" },
  { own: ["annex"], stocked: ["main"], usual: "annex" },
  { own: ["main", "wheels"], stocked: ["annex"], usual: "main" },
  { own: [], stocked: ["wheels"], usual: "wheels" },
  { own: [], stocked: [], usual: "annex" },
])("a member of $own starts on $usual when the items are in $stocked", ({ own, stocked, usual }) => {
  const items = stocked.map((sectionId) => ({ sectionId, category: "other", quantity: 1, minLevel: 0 }));
  const view = { actor: { sectionIds: own }, unsortedItems: () => items };
  expect(usualSection(view, SECTIONS).id).toBe(usual);
});
