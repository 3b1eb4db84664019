import { useMemo } from "react";
import { t } from "../i18n";

export const ALL = "all";
const MINE = "mine";

/**
 * A choice of one section, the member's own, or all. `wanted` is a `section` that this gave before, on any screen;
 * without one that still exists, it is the `usual` choice, the member's own. `sectionIds` is undefined for all.
 */
export function useSectionChoice(view, wanted) {
  const sections = view.sections();
  const ownIds = view.actor.sectionIds;
  return useMemo(() => {
    const own = ownIds ?? [];
    const options = [
      { value: ALL, label: t("inventory.allSections") },
      ...(own.length > 1 ? [{ value: MINE, label: t("inventory.mySections") }] : []),
      ...sections.map(({ id, name }) => ({
        value: id,
        label: name,
        description: own.includes(id) ? t("dashboard.yourSection") : undefined,
      })),
    ];
    const usual = own.length > 1 ? MINE : (own[0] ?? ALL);
    const section = options.some(({ value }) => value === wanted) ? wanted : usual;
    const label = options.find(({ value }) => value === section)?.label;
    const sectionIds = section === ALL ? undefined : section === MINE ? own : [section];
    return { section, label, sectionIds, usual, options };
  }, [sections, ownIds, wanted]);
}
