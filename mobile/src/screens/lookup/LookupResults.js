import { isLabelData, lostItsSeparators } from "@benchstock/domain/barcodes.js";
import { mergeSuggestions } from "@benchstock/domain/catalog.js";
import { canSomewhere } from "@benchstock/domain/permissions.js";
import { formatNiin } from "@benchstock/domain/stockNumber.js";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ItemRow } from "../../components/Cards/ItemRow";
import { CatalogRow } from "../../components/Catalog/CatalogRow";
import { useCatalogMatches } from "../../components/Catalog/useCatalogMatches";
import { Button, EmptyState, ListRow, Notice, Spinner, Stack, Text } from "../../components/Common";
import { CATEGORY_ICONS } from "../../styles/icons";
import { joinFacts } from "../../utils/quantities";

const SHOWN_ROWS = 20;

const Group = ({ title, children }) => (
  <Stack gap="sm">
    <Text variant="heading">{title}</Text>
    {children}
  </Stack>
);

function SerialRow({ view, serial: { id, itemId, serialNumber, status, holder } }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const item = view.item(itemId);
  const facts = [
    item.nomenclature,
    view.section(item.sectionId)?.name,
    t(`inventory.serialStatuses.${status}`),
    holder,
  ];
  return (
    <ListRow
      icon={CATEGORY_ICONS.serialized}
      title={t("inventory.serialNumbered", { serialNumber })}
      subtitle={joinFacts(...facts)}
      onPress={() => navigate("ItemDetail", { itemId, serialId: id })}
    />
  );
}

function NothingFound({ typed, reading: { niin, serial }, onAdd }) {
  const { t } = useTranslation();
  let cause = "noItem";
  if (niin) cause = "noNiin";
  else if (serial) cause = "noSerial";
  else if (isLabelData(typed)) cause = lostItsSeparators(typed) ? "noSeparators" : "noNumber";
  return (
    <EmptyState
      icon="search"
      title={t("catalog.lookup.nothing")}
      message={t(`catalog.lookup.${cause}`, { niin: niin && formatNiin(niin), serial })}
      action={niin && onAdd && { label: t("catalog.lookup.add"), icon: "plus", onPress: () => onAdd({ niin }) }}
    />
  );
}

/** `found` is what `lookUp` made of `typed`. */
export function LookupResults({ view, typed, found: { reading, serials, items, catalogText } }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const catalog = useCatalogMatches(catalogText);
  const records = mergeSuggestions(catalog.records);
  const add =
    canSomewhere(view.actor, "manageItems") && (({ fsc, updatedAt, ...known }) => navigate("ItemEditor", known));
  if (!serials.length && !items.length && !records.length) {
    return catalog.settled ? <NothingFound typed={typed} reading={reading} onAdd={add} /> : <Spinner />;
  }
  return (
    <>
      {!!reading.serial && !serials.length && <Notice tone="caution" message={t("catalog.lookup.noSerial", reading)} />}
      {serials.length > 0 && (
        <Group title={t("catalog.lookup.serials")}>
          {serials.slice(0, SHOWN_ROWS).map((serial) => (
            <SerialRow key={serial.id} view={view} serial={serial} />
          ))}
        </Group>
      )}
      {items.length > 0 && (
        <Group title={t("catalog.lookup.items")}>
          {items.slice(0, SHOWN_ROWS).map((item) => (
            <ItemRow
              key={item.id}
              item={item}
              sectionName={view.section(item.sectionId)?.name}
              onOpen={({ id }) => navigate("ItemDetail", { itemId: id })}
            />
          ))}
          {items.length > SHOWN_ROWS && (
            <Button
              variant="secondary"
              label={t("catalog.lookup.moreItems", { count: items.length })}
              onPress={() => navigate("Inventory", { query: catalogText, section: "all" })}
            />
          )}
        </Group>
      )}
      {records.length > 0 && (
        <Group title={t(add ? "catalog.lookup.addFromCatalog" : "catalog.lookup.inCatalog")}>
          {records.map((record) => (
            <CatalogRow
              key={record.niin}
              record={record}
              icon={add ? "plus" : "book-open"}
              onPress={add ? () => add(record) : undefined}
            />
          ))}
        </Group>
      )}
    </>
  );
}
