import { useState } from "react";
import { useTranslation } from "react-i18next";

const ALL = "all";
const OWN = "own";

/**
 * The Dashboard's section filter, which starts on the member's own sections.
 * `sectionIds` is undefined for all of them, and `section` is the param that opens a list on the same choice.
 */
export function useSectionFilter(view) {
  const { t } = useTranslation();
  const [chosen, onChange] = useState(null);
  const sections = view.sections();
  const own = sections.map(({ id }) => id).filter((id) => view.actor.sectionIds?.includes(id));
  const options = [
    { value: ALL, label: t("inventory.allSections") },
    ...(own.length > 1 ? [{ value: OWN, label: t("inventory.mySections") }] : []),
    ...sections.map(({ id, name }) => ({
      value: id,
      label: name,
      description: own.includes(id) ? t("dashboard.yourSection") : undefined,
    })),
  ];
  const usual = own.length > 1 ? OWN : (own[0] ?? ALL);
  const value = options.some((option) => option.value === chosen) ? chosen : usual;
  return {
    choice: { options, value, onChange },
    sectionIds: value === ALL ? undefined : value === OWN ? own : [value],
    section: value === OWN ? undefined : value,
    sectionId: value === ALL || value === OWN ? undefined : value,
  };
}
