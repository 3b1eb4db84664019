import { isLabelData, lostItsSeparators, readCaption } from "@benchstock/domain/barcodes.js";
import { mergeSuggestions } from "@benchstock/domain/catalog.js";
import { canSomewhere } from "@benchstock/domain/permissions.js";
import { formatNiin, fscOf } from "@benchstock/domain/stockNumber.js";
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

function PersonRow({ view, person: { id, name } }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const count = view.loans().filter(({ personId }) => personId === id).length;
  return (
    <ListRow
      icon="user"
      title={name}
      subtitle={t("catalog.lookup.loans", { count })}
      onPress={() => navigate("Person", { personId: id })}
    />
  );
}

function whyNothing(typed, { reading, label }, unchecked) {
  if (label) return label.isOurs ? (label.kind === "bin" ? "emptyBin" : "goneLabel") : "foreignLabel";
  if (reading.niin) return unchecked ? "noNiinYet" : "noNiin";
  if (reading.serial) return "noSerial";
  if (isLabelData(typed)) return lostItsSeparators(typed) ? "noSeparators" : "noNumber";
  return "noItem";
}

function NothingFound({ typed, found, unchecked, onAdd }) {
  const { t } = useTranslation();
  const { niin, serial } = found.reading;
  const cause = whyNothing(typed, found, unchecked);
  const fsc = fscOf(readCaption(typed).number) ?? undefined;
  return (
    <EmptyState
      icon="search"
      title={t("catalog.lookup.nothing")}
      message={t(`catalog.lookup.${cause}`, { niin: niin && formatNiin(niin), serial })}
      action={niin && onAdd && { label: t("catalog.lookup.add"), icon: "plus", onPress: () => onAdd({ niin, fsc }) }}
    />
  );
}

/** `found` is what `lookUp` made of `typed`. */
export function LookupResults({ view, typed, found }) {
  const { reading, serials, items, near, bin, catalogText } = found;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const catalog = useCatalogMatches(catalogText);
  const records = mergeSuggestions(catalog.records);
  const add = canSomewhere(view.actor, "manageItems") && (({ updatedAt, ...known }) => navigate("ItemEditor", known));
  if (found.person) return <PersonRow view={view} person={found.person} />;
  if (!serials.length && !items.length && !records.length) {
    return catalog.settled ? (
      <NothingFound typed={typed} found={found} unchecked={catalog.unchecked} onAdd={add} />
    ) : (
      <Spinner />
    );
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
        <Group title={t(`catalog.lookup.${bin ? "inBin" : near ? "nearItems" : "items"}`, bin)}>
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
              onPress={() =>
                navigate("Inventory", { query: bin?.location ?? catalogText, section: bin?.sectionId ?? "all" })
              }
            />
          )}
        </Group>
      )}
      {records.length > 0 && (
        <Group title={t(add ? "catalog.lookup.addFromCatalog" : "catalog.lookup.inCatalog")}>
          {records.map((record) => (
            <CatalogRow
              key={record.niin + record.unitOfIssue}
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
