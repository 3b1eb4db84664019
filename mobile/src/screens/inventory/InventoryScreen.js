import { can, canSomewhere } from "@benchstock/domain/permissions.js";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ItemRow } from "../../components/Cards/ItemRow";
import { Banner, EmptyState, ListPage, Text } from "../../components/Common";
import { ALL, InventoryFilters, MINE } from "../../components/Inventory/InventoryFilters";
import { NotDownloaded } from "../../components/Inventory/NotHere";
import { useView } from "../../stores/inventory";
import { joinFacts } from "../../utils/quantities";

const usualFilter = ({ sectionIds }) => ({
  query: "",
  category: ALL,
  section: sectionIds?.length ? MINE : ALL,
  low: false,
});

function toItemFilter({ query, category, section, low }, actor) {
  const sectionIds = section === MINE ? actor.sectionIds : [section];
  return { query, low, category: category === ALL ? null : category, sectionIds: section === ALL ? null : sectionIds };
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
  const everywhere = { ...filter, section: ALL };
  const count = view.findItems(toItemFilter(everywhere, view.actor)).length;
  const action = count
    ? { label: t("inventory.foundElsewhere", { count }), onPress: () => onChange(everywhere) }
    : { label: t("common.clearFilters"), variant: "secondary", onPress: () => onChange(usualFilter({})) };
  return <EmptyState icon="search" message={t("inventory.noMatch")} action={action} />;
}

function InventoryList({ navigation, asked }) {
  const { t } = useTranslation();
  const view = useView();
  const { actor } = view;
  const usual = usualFilter(actor);
  const [filter, setFilter] = useState({ ...usual, ...asked, low: String(asked.low) === "true" });
  const items = useMemo(() => view.findItems(toItemFilter(filter, view.actor)), [view, filter]);

  const open = useCallback(({ id }) => navigation.navigate("ItemDetail", { itemId: id }), [navigation]);
  const issue = useCallback(({ id }) => navigation.navigate("Issue", { itemId: id }), [navigation]);
  const add = canSomewhere(actor, "manageItems") ? () => navigation.navigate("ItemEditor") : undefined;
  const spansSections = view.sections().length > 1 && toItemFilter(filter, actor).sectionIds?.length !== 1;
  const place = { [ALL]: t("inventory.allSections"), [MINE]: t("inventory.mySections") }[filter.section];
  const renderItem = useCallback(
    ({ item }) => (
      <ItemRow
        item={item}
        sectionName={spansSections ? view.section(item.sectionId)?.name : undefined}
        onOpen={open}
        onIssue={can(view.actor, "issue", item.sectionId) ? issue : undefined}
      />
    ),
    [view, spansSections, open, issue],
  );

  return (
    <ListPage
      title={t("inventory.title")}
      data={items}
      renderItem={renderItem}
      empty={<Nothing view={view} filter={filter} onChange={setFilter} onAdd={add} />}
      floating={[
        { icon: "maximize", label: t("inventory.scan"), onPress: () => navigation.navigate("Lookup") },
        add && { icon: "plus", label: t("inventory.add"), onPress: add },
      ]}
    >
      <Banner
        slim
        title={joinFacts(
          place ?? view.section(filter.section)?.name,
          filter.category !== ALL && t(`inventory.categories.${filter.category}`, ""),
        )}
        aside={
          <Text variant="label" tone="onPrimary">
            {t("inventory.count", { count: items.length })}
          </Text>
        }
      />
      <InventoryFilters filter={filter} usual={usual} sections={view.sections()} onChange={setFilter} />
    </ListPage>
  );
}

export function InventoryScreen({ navigation, route }) {
  const asked = JSON.stringify(route.params ?? {});
  return <InventoryList key={asked} navigation={navigation} asked={JSON.parse(asked)} />;
}
