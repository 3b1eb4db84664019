import { can } from "@benchstock/domain/permissions.js";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { ItemRow } from "../../components/Cards/ItemRow";
import { Button, Stack } from "../../components/Common";
import { AboveItems } from "../../components/Search/AboveItems";
import { NotStocked } from "../../components/Search/NotStocked";
import { ALL } from "../../hooks/useSectionChoice";
import { t } from "../../i18n";
import { searchStock } from "../../queries/stockSearch";

const SHOWN = 8;

/** The start of the inventory's own search. Other sections are shown when the chosen ones have nothing. */
export function SearchResults({ view, query, sectionIds }) {
  const { navigate } = useNavigation();
  const { items, near } = useMemo(() => {
    const found = searchStock(view, { query, sectionIds });
    return found.elsewhere ? searchStock(view, { query }) : found;
  }, [view, query, sectionIds]);
  const open = (screen) => (item) => navigate(screen, { itemId: item.id });
  return (
    <Stack gap="sm">
      <AboveItems view={view} typed={query} near={near} />
      {items.slice(0, SHOWN).map((item) => (
        <ItemRow
          key={item.id}
          item={item}
          sectionName={view.sections().length > 1 ? view.section(item.sectionId)?.name : undefined}
          onOpen={open("ItemDetail")}
          onIssue={can(view.actor, "issue", item.sectionId) ? open("Issue") : undefined}
        />
      ))}
      {items.length > 0 ? (
        <Button
          variant="secondary"
          label={t("dashboard.allMatches")}
          onPress={() => navigate("Inventory", { query, section: ALL })}
        />
      ) : (
        <NotStocked view={view} typed={query} />
      )}
    </Stack>
  );
}
