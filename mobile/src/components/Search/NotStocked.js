import { isLabelData, lostItsSeparators, readCaption } from "@benchstock/domain/barcodes.js";
import { mergeSuggestions } from "@benchstock/domain/catalog.js";
import { canSomewhere } from "@benchstock/domain/permissions.js";
import { formatNiin, formatStockNumber, fscOf } from "@benchstock/domain/stockNumber.js";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { ScrollView } from "react-native";
import { useSettled } from "../../hooks/useSettled";
import { useIsWide } from "../../hooks/useWindowKind";
import { t } from "../../i18n";
import { lookUp } from "../../queries/lookup";
import { space } from "../../styles/tokens";
import { CatalogRow } from "../Catalog/CatalogRow";
import { useCatalogMatches } from "../Catalog/useCatalogMatches";
import { EmptyState, Stack, Text } from "../Common";
import { RequestButton } from "../Requests/RequestButton";

const HEIGHT_UNDER_TABLE = 220;

/** `add(known)` opens a new item, for a member who may make one. */
function useAddItem(view) {
  const { navigate } = useNavigation();
  return canSomewhere(view.actor, "manageItems") && (({ updatedAt, ...known }) => navigate("ItemEditor", known));
}

function CatalogRecords({ view, records }) {
  const add = useAddItem(view);
  if (!records.length) return null;
  return (
    <Stack gap="sm" style={{ paddingVertical: space.md }}>
      <Text variant="heading">{t(add ? "catalog.lookup.addFromCatalog" : "catalog.lookup.inCatalog")}</Text>
      {mergeSuggestions(records).map((record) => (
        <CatalogRow
          key={record.niin + record.unitOfIssue}
          record={record}
          icon={add ? "plus" : "book-open"}
          onPress={add ? () => add(record) : undefined}
        />
      ))}
    </Stack>
  );
}

/** Follows the items that a search found, since the part that is wanted may be only in the catalog. */
export function AlsoInCatalog({ view, typed }) {
  const settled = useSettled(typed);
  const { catalogText } = useMemo(() => lookUp(view, settled), [view, settled]);
  const records = <CatalogRecords view={view} records={useCatalogMatches(catalogText).records} />;
  // Under a table they scroll by themselves, and leave it the room.
  return useIsWide() ? (
    <ScrollView tabIndex={0} style={{ maxHeight: HEIGHT_UNDER_TABLE }}>
      {records}
    </ScrollView>
  ) : (
    records
  );
}

function whyNothing(typed, { reading, label }, catalog) {
  if (label) return label.isOurs ? (label.kind === "bin" ? "emptyBin" : "goneLabel") : "foreignLabel";
  if (reading.niin) return catalog.settled && (catalog.unchecked ? "noNiinYet" : "noNiin");
  if (reading.serial) return "noSerial";
  if (isLabelData(typed)) return lostItsSeparators(typed) ? "noSeparators" : "noNumber";
  return "noItem";
}

/** A stock number is given with its name, where the catalog has it. */
function describeWanted(typed, niin, records) {
  if (!niin) return typed;
  const record = records.find((each) => each.niin === niin);
  return record ? `${formatStockNumber(record)} ${record.nomenclature}` : formatNiin(niin);
}

/** What a search says when no section stocks what was typed: why, and what the catalog has. */
export function NotStocked({ view, typed }) {
  const add = useAddItem(view);
  const found = useMemo(() => lookUp(view, typed), [view, typed]);
  const catalog = useCatalogMatches(found.catalogText);
  if (found.person || found.serials.length) return null;
  const { niin, serial } = found.reading;
  const cause = whyNothing(typed, found, catalog);
  const addIt = () => add({ niin, fsc: fscOf(readCaption(typed).number) ?? undefined });
  return (
    <>
      {catalog.records.length > 0 ? (
        <Text tone="quiet">{t("inventory.noMatch")}</Text>
      ) : (
        <EmptyState
          icon="search"
          title={t("inventory.noMatch")}
          message={cause && t(`catalog.lookup.${cause}`, { niin: niin && formatNiin(niin), serial })}
          action={
            niin &&
            cause &&
            add && { label: t("catalog.lookup.add"), icon: "plus", variant: "secondary", onPress: addIt }
          }
        />
      )}
      {!found.label && <RequestButton wanted={{ description: describeWanted(typed, niin, catalog.records) }} />}
      <CatalogRecords view={view} records={catalog.records} />
    </>
  );
}
