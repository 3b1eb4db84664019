import { CATEGORIES } from "@benchstock/domain/items.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChoiceField, FilterCard, IconButton, Row, Toolbar } from "../Common";
import { SearchBox } from "../Search/SearchBox";
import { ALL } from "../../hooks/useSectionChoice";
import { useIsWide } from "../../hooks/useWindowKind";
import { isItemCondition } from "../../queries/items";

export const UNFILTERED = { query: "", category: ALL, section: ALL, low: false, only: undefined, due: undefined };

/** The list's banner, the search, two one-tap filters, and a card with the rest. Clear goes back to the `usualSection`. */
export function InventoryFilters(props) {
  const { view, filter, usualSection, sectionOptions, keepsFocus, onChange, children: banner } = props;
  const { t } = useTranslation();
  // A wide window sorts by its table's headings.
  const isWide = useIsWide();
  const [isOpen, setOpen] = useState(false);
  const usual = { ...UNFILTERED, section: usualSection };
  const set = (name) => (value) => onChange({ ...filter, [name]: value });
  const hasOwnSections = usual.section !== ALL;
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
        {banner}
        <SearchBox {...{ view, keepsFocus }} value={filter.query} onChange={set("query")}>
          <IconButton
            icon="filter"
            label={activeCount ? t("common.filtersOn", { count: activeCount }) : t("common.filters")}
            count={activeCount}
            aria-expanded={isOpen}
            onPress={() => setOpen(!isOpen)}
          />
        </SearchBox>
        <Row wrap gap="sm">
          {hasOwnSections && (
            <Chip
              label={t("inventory.allSections")}
              selected={filter.section === ALL}
              onPress={() => set("section")(filter.section === ALL ? usual.section : ALL)}
            />
          )}
          <Chip label={t("inventory.lowStock")} selected={filter.low} onPress={() => set("low")(!filter.low)} />
          {!isWide && (
            <Chip label={t("inventory.byBin")} selected={!!filter.byBin} onPress={() => set("byBin")(!filter.byBin)} />
          )}
          {isItemCondition(filter.only) && (
            <Chip
              selected
              icon="x"
              label={t(`dashboard.figures.${filter.only}`)}
              onPress={() => set("only")(undefined)}
            />
          )}
        </Row>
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
}
