import { can, canSomewhere } from "@benchstock/domain/permissions.js";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ItemRow } from "../../components/Cards/ItemRow";
import { Banner, EmptyState, ListPage, Notice, Text } from "../../components/Common";
import { InventoryFilters, UNFILTERED } from "../../components/Inventory/InventoryFilters";
import { NotDownloaded } from "../../components/Inventory/NotHere";
import { ALL, useSectionChoice } from "../../hooks/useSectionChoice";
import { useView } from "../../hooks/useSnapshot";
import { listItems } from "../../queries/items";
import { joinFacts } from "../../utils/quantities";
import { itemPane } from "./itemPane";
import { useItemColumns } from "./useItemColumns";

const findItems = (view, { query, category, low, only, due, byBin }, sectionIds, { near } = {}) =>
  listItems(view, { query, low, only, due, byBin, near, sectionIds, category: category === ALL ? null : category });

/** Near matches are shown only when no section has an exact one. */
function search(view, filter, sectionIds) {
  const items = findItems(view, filter, sectionIds);
  if (items.length || findItems(view, filter).length) return { items, near: false };
  const nearly = findItems(view, filter, sectionIds, { near: true });
  return { items: nearly, near: nearly.length > 0 };
}

function Nothing({ view, filter, onChange, onAdd }) {
  const { t } = useTranslation();
  if (!view.complete) return <NotDownloaded view={view} />;
  if (!view.findItems().length) {
    return (
      <EmptyState
        icon="package"
        message={t("inventory.empty")}
        action={onAdd && { label: t("inventory.add"), icon: "plus", onPress: onAdd }}
      />
    );
  }
  const count = findItems(view, filter).length;
  const action = count
    ? { label: t("inventory.foundElsewhere", { count }), onPress: () => onChange({ ...filter, section: ALL }) }
    : { label: t("common.clearFilters"), variant: "secondary", onPress: () => onChange(UNFILTERED) };
  return <EmptyState icon="search" message={t("inventory.noMatch")} action={action} />;
}

function InventoryList({ navigation, asked }) {
  const { t } = useTranslation();
  const view = useView();
  const { actor, section: sectionOf } = view;
  const [chosen, setFilter] = useState({
    ...UNFILTERED,
    ...asked,
    section: asked.section,
    low: String(asked.low) === "true",
  });
  const { section, label, sectionIds, usual, options } = useSectionChoice(view, chosen.section);
  const filter = useMemo(() => ({ ...chosen, section }), [chosen, section]);
  const { items, near } = useMemo(() => search(view, chosen, sectionIds), [view, chosen, sectionIds]);

  const open = useCallback(({ id }) => navigation.navigate("ItemDetail", { itemId: id }), [navigation]);
  const issue = useCallback(({ id }) => navigation.navigate("Issue", { itemId: id }), [navigation]);
  const add = useCallback(() => navigation.navigate("ItemEditor"), [navigation]);
  const canAdd = canSomewhere(actor, "manageItems");
  const canIssue = canSomewhere(actor, "issue");
  const actions = useMemo(
    () => [
      { icon: "maximize", label: t("inventory.scan"), onPress: () => navigation.navigate("Lookup") },
      canAdd && { icon: "plus", label: t("inventory.add"), onPress: add },
      canIssue && { icon: "repeat", label: t("counter.title"), onPress: () => navigation.navigate("Counter") },
    ],
    [t, navigation, canAdd, canIssue, add],
  );
  const columns = useItemColumns(view, issue);
  const spansSections = view.sections().length > 1 && sectionIds?.length !== 1;
  const renderItem = useCallback(
    ({ item }) => (
      <ItemRow
        item={item}
        sectionName={spansSections ? sectionOf(item.sectionId)?.name : undefined}
        onOpen={open}
        onIssue={can(actor, "issue", item.sectionId) ? issue : undefined}
      />
    ),
    [actor, sectionOf, spansSections, open, issue],
  );

  return (
    <ListPage
      title={t("inventory.title")}
      data={items}
      renderItem={renderItem}
      empty={<Nothing view={view} filter={filter} onChange={setFilter} onAdd={canAdd ? add : undefined} />}
      actions={actions}
      table={{ columns, renderPane: ({ id }) => itemPane({ itemId: id }) }}
    >
      <InventoryFilters filter={filter} usualSection={usual} sectionOptions={options} onChange={setFilter}>
        <Banner
          slim
          title={joinFacts(label, filter.category !== ALL && t(`inventory.categories.${filter.category}`, ""))}
          aside={
            <Text variant="label" tone="onPrimary">
              {t("inventory.count", { count: items.length })}
            </Text>
          }
        />
      </InventoryFilters>
      {near && <Notice tone="caution" icon="search" message={t("inventory.near")} />}
    </ListPage>
  );
}

export function InventoryScreen({ navigation, route }) {
  const asked = JSON.stringify(route.params ?? {});
  return <InventoryList key={asked} navigation={navigation} asked={JSON.parse(asked)} />;
}
