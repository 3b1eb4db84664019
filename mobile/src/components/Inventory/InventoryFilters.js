import { CATEGORIES } from "@benchstock/domain/items.js";
import { memo, useCallback, useState } from "react";
import { t } from "../../i18n";
import { Banner, Chip, ChoiceField, FilterCard, IconButton, Row, Text, Toolbar } from "../Common";
import { SearchBox } from "../Search/SearchBox";
import { ALL } from "../../hooks/useSectionChoice";
import { useIsWide } from "../../hooks/useWindowKind";
import { isItemCondition } from "../../queries/items";

export const UNFILTERED = { query: "", category: ALL, section: ALL, low: false, only: undefined, due: undefined };

/** The one-tap filters, which a keystroke leaves alone. */
const Toggles = memo(function Toggles({ section, usualSection, low, byBin, only, onChange }) {
  // A wide window sorts by its table's headings.
  const isWide = useIsWide();
  const set = (name, value) => onChange((filter) => ({ ...filter, [name]: value }));
  return (
    <Row wrap gap="sm">
      {usualSection !== ALL && (
        <Chip
          label={t("inventory.allSections")}
          selected={section === ALL}
          onPress={() => set("section", section === ALL ? usualSection : ALL)}
        />
      )}
      <Chip label={t("inventory.lowStock")} selected={low} onPress={() => set("low", !low)} />
      {!isWide && <Chip label={t("inventory.byBin")} selected={!!byBin} onPress={() => set("byBin", !byBin)} />}
      {isItemCondition(only) && (
        <Chip selected icon="x" label={t(`dashboard.figures.${only}`)} onPress={() => set("only", undefined)} />
      )}
    </Row>
  );
});

/** The list's banner, the search, two one-tap filters, and a card with the rest. Clear goes back to the `usualSection`. */
export const InventoryFilters = memo(function InventoryFilters(props) {
  const { title, count, filter, usualSection, sectionOptions, keepsFocus, onChange } = props;
  const [isOpen, setOpen] = useState(false);
  const toggle = useCallback(() => setOpen((was) => !was), []);
  const usual = { ...UNFILTERED, section: usualSection };
  const set = (name) => (value) => onChange({ ...filter, [name]: value });
  const activeCount = ["category", "section", "low", "only", "due"].filter(
    (name) => filter[name] !== usual[name],
  ).length;
  const categories = [
    { value: ALL, label: t("inventory.allCategories") },
    ...CATEGORIES.map((value) => ({ value, label: t(`inventory.categories.${value}`) })),
  ];
  return (
    <>
      <Toolbar>
        <Banner
          slim
          title={title}
          aside={
            <Text variant="label" tone="onPrimary">
              {t("inventory.count", { count })}
            </Text>
          }
        />
        <SearchBox keepsFocus={keepsFocus} value={filter.query} onChange={set("query")}>
          <IconButton
            icon="filter"
            label={activeCount ? t("common.filtersOn", { count: activeCount }) : t("common.filters")}
            count={activeCount}
            aria-expanded={isOpen}
            onPress={toggle}
          />
        </SearchBox>
        <Toggles
          {...{ usualSection, onChange }}
          section={filter.section}
          low={filter.low}
          byBin={filter.byBin}
          only={filter.only}
        />
      </Toolbar>
      {isOpen && (
        <FilterCard
          active={activeCount > 0}
          onClear={() => onChange({ ...usual, query: filter.query, byBin: filter.byBin })}
        >
          <ChoiceField
            compact
            label={t("inventory.fields.category")}
            options={categories}
            value={filter.category}
            onChange={set("category")}
          />
          <ChoiceField
            compact
            label={t("inventory.fields.sectionId")}
            options={sectionOptions}
            value={filter.section}
            onChange={set("section")}
          />
          <ChoiceField
            compact
            label={t("inventory.fields.dueOn")}
            options={[undefined, "overdue", "soon"].map((value) => ({
              value,
              label: t(`due.filters.${value ?? "any"}`),
            }))}
            value={filter.due}
            onChange={set("due")}
          />
        </FilterCard>
      )}
    </>
  );
});
