import { can, canSomewhere } from "@benchstock/domain/permissions.js";
import { useCallback, useMemo, useState } from "react";
import { ItemRow } from "../../components/Cards/ItemRow";
import { EmptyState, ListPage } from "../../components/Common";
import { InventoryFilters, UNFILTERED } from "../../components/Inventory/InventoryFilters";
import { NotDownloaded } from "../../components/Inventory/NotHere";
import { AboveItems } from "../../components/Search/AboveItems";
import { AlsoInCatalog, NotStocked } from "../../components/Search/NotStocked";
import { ALL, useSectionChoice } from "../../hooks/useSectionChoice";
import { useView } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { searchStock } from "../../queries/stockSearch";
import { joinFacts } from "../../utils/quantities";
import { itemPane } from "./itemPane";
import { useItemColumns } from "./useItemColumns";

// Below more items than this, nobody looks for the catalog's.
const FEW_ITEMS = 20;

const search = (view, { query, category, low, only, due, byBin }, sectionIds) =>
  searchStock(view, { query, low, only, due, byBin, sectionIds, category: category === ALL ? null : category });

function Nothing({ view, filter, elsewhere, onChange, onAdd }) {
  const { query } = filter;
  if (query.trim() && !elsewhere && !searchStock(view, { query }).items.length) {
    return (
      <>
        {!view.complete && <NotDownloaded view={view} />}
        <NotStocked view={view} typed={query} />
      </>
    );
  }
  if (!view.complete) return <NotDownloaded view={view} />;
  if (!view.findItems().length) {
    return (
      <EmptyState
        icon="package"
        message={t("inventory.empty")}
        action={onAdd && { label: t("inventory.add"), icon: "plus", variant: "secondary", onPress: onAdd }}
      />
    );
  }
  const action = elsewhere
    ? {
        label: t("inventory.foundElsewhere", { count: elsewhere }),
        onPress: () => onChange({ ...filter, section: ALL }),
      }
    : { label: t("common.clearFilters"), onPress: () => onChange({ ...UNFILTERED, query }) };
  return <EmptyState icon="search" message={t("inventory.noMatch")} action={{ ...action, variant: "secondary" }} />;
}

function InventoryList({ navigation, asked, isLookup }) {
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
  const { items, near, elsewhere } = useMemo(() => search(view, chosen, sectionIds), [view, chosen, sectionIds]);

  const open = useCallback(({ id }) => navigation.navigate("ItemDetail", { itemId: id }), [navigation]);
  const issue = useCallback(({ id }) => navigation.navigate("Issue", { itemId: id }), [navigation]);
  const add = useCallback(() => navigation.navigate("ItemEditor"), [navigation]);
  const canAdd = canSomewhere(actor, "manageItems");
  const canIssue = canSomewhere(actor, "issue");
  const actions = useMemo(
    () => [
      canAdd && { icon: "plus", label: t("inventory.add"), onPress: add },
      canIssue && { icon: "repeat", label: t("counter.title"), onPress: () => navigation.navigate("Counter") },
    ],
    [navigation, canAdd, canIssue, add],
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

  const showsCatalog = !!filter.query.trim() && items.length > 0 && items.length <= FEW_ITEMS;

  return (
    <ListPage
      title={t(isLookup ? "catalog.lookup.title" : "inventory.title")}
      data={items}
      renderItem={renderItem}
      empty={<Nothing {...{ view, filter, elsewhere }} onChange={setFilter} onAdd={canAdd ? add : undefined} />}
      ListFooterComponent={showsCatalog ? <AlsoInCatalog view={view} typed={filter.query} /> : null}
      actions={actions}
      table={{ columns, renderPane: ({ id }) => itemPane({ itemId: id }) }}
    >
      <InventoryFilters
        title={joinFacts(label, filter.category !== ALL && t(`inventory.categories.${filter.category}`, ""))}
        count={items.length}
        filter={filter}
        keepsFocus={isLookup}
        usualSection={usual}
        sectionOptions={options}
        onChange={setFilter}
      />
      <AboveItems view={view} typed={filter.query} near={near} />
    </ListPage>
  );
}

export function InventoryScreen({ navigation, route }) {
  const asked = JSON.stringify(route.params ?? {});
  return <InventoryList key={asked} navigation={navigation} asked={JSON.parse(asked)} />;
}

/** The same list, of every section and ready for a scanner. */
export const LookupScreen = ({ navigation }) => (
  <InventoryList isLookup navigation={navigation} asked={{ section: ALL }} />
);
