import { piecesShort, quantityIn } from "@benchstock/domain/kits/shortages.js";
import { can } from "@benchstock/domain/permissions.js";
import { rowsHolding } from "@benchstock/domain/searchRows.js";
import { useState } from "react";
import { canSharePdf, printHtml, sharePdf } from "../../actions/inspection";
import {
  Banner,
  Caption,
  Card,
  ChoiceField,
  EmptyState,
  ErrorNotice,
  ListPage,
  ListRow,
  SearchField,
} from "../../components/Common";
import { MissingPage } from "../../components/Inventory/NotHere";
import { CheckButtons } from "../../components/Kits/CheckButtons";
import { FillDialog } from "../../components/Kits/FillDialog";
import { ShortPill } from "../../components/Kits/KitPill";
import { ShortageRow } from "../../components/Kits/ShortageRow";
import { Thumbnail } from "../../components/Photos/Thumbnail";
import { useAction } from "../../hooks/useAction";
import { useComponentPhotos } from "../../hooks/usePhotos";
import { useView } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { componentsOfItem, kitSerialsOf, shortagesOfSerial, textOfComponent } from "../../queries/kits";
import { useMembership } from "../../stores/session";
import { size } from "../../styles/tokens";
import { describeLastCheck, describeShort, factsOfComponent } from "../../utils/kits";
import { joinFacts } from "../../utils/quantities";
import { kitHtml } from "./kitSheet";

function SerialCard({ view, item, serial }) {
  const [filling, setFilling] = useState(null);
  const mayCheck = !item.deletedAt && can(view.actor, "count", item.sectionId);
  return (
    <Card title={t("kits.contentsOf", serial)} aside={<ShortPill count={piecesShort(serial)} />}>
      <Caption aria-live="polite">
        {joinFacts(t(`inventory.serialStatuses.${serial.status}`), serial.holder, describeLastCheck(serial))}
      </Caption>
      {shortagesOfSerial(view, serial).map((shortage) => (
        <ShortageRow key={shortage.id} view={view} shortage={shortage} onFill={setFilling} />
      ))}
      {mayCheck && <CheckButtons view={view} serial={serial} />}
      {filling && <FillDialog view={view} shortage={filling} onClose={() => setFilling(null)} />}
    </Card>
  );
}

function Kit({ view, item, serialId, navigation }) {
  const membership = useMembership();
  const [query, setQuery] = useState("");
  const photos = useComponentPhotos(item.id);
  const components = componentsOfItem(view, item.id);
  const serials = kitSerialsOf(view, item.id);
  const serial = serials.find(({ id }) => id === serialId) ?? serials[0];
  const paper = useAction((output) => output(kitHtml(view, item, serial, membership)));
  const mayList = !item.deletedAt && can(view.actor, "manageItems", item.sectionId);
  const hasList = components.length > 0;
  const open = (screen, params) => () => navigation.navigate(screen, { itemId: item.id, ...params });
  const action = (icon, key, onPress) => ({ variant: "secondary", icon, label: t(key), onPress });
  const actions = [
    hasList && canSharePdf && action("share", "inspection.share", () => paper.run(sharePdf)),
    hasList && action("printer", "inspection.print", () => paper.run(printHtml)),
    mayList && action("upload", "kits.import.action", open("KitImport")),
    mayList && { icon: "plus", label: t("kits.add"), onPress: open("KitComponent") },
  ];
  const optionOf = (each) => ({
    value: each.id,
    label: joinFacts(each.serialNumber, describeShort(piecesShort(each))),
  });

  function renderItem({ item: component }) {
    const [photo, short] = [photos.get(component.id), quantityIn(serial?.short, component.id)];
    return (
      <ListRow
        title={component.nomenclature}
        subtitle={factsOfComponent(component)}
        leading={photo && <Thumbnail marked photo={photo} side={size.touch} />}
        trailing={short > 0 && <ShortPill count={short} />}
        onPress={open("KitComponent", { componentId: component.id })}
      />
    );
  }

  const empty = hasList ? (
    <EmptyState icon="search" message={t("kits.noMatch")} />
  ) : (
    <EmptyState icon="briefcase" title={t("kits.empty")} message={t(mayList ? "kits.emptyHint" : "kits.askLead")} />
  );
  const rows = rowsHolding(query, components, textOfComponent);
  return (
    <ListPage title={t("kits.title")} data={rows} {...{ renderItem, actions, empty }}>
      <Banner slim title={item.nomenclature} subtitle={hasList && t("kits.components", { count: components.length })} />
      <ErrorNotice error={paper.error} onRetry={paper.retry} />
      {serials.length > 1 && (
        <ChoiceField
          label={t("inventory.fields.serialNumber")}
          options={serials.map(optionOf)}
          value={serial.id}
          onChange={(id) => navigation.setParams({ serialId: id })}
        />
      )}
      {serial && <SerialCard key={serial.id} {...{ view, item, serial }} />}
      {hasList && <SearchField label={t("kits.search")} value={query} onChange={setQuery} />}
    </ListPage>
  );
}

/** A kit's list, and what one of its serials lacks. Params: `itemId`, and any `serialId`. */
export function KitScreen({ navigation, route: { params } }) {
  const view = useView();
  const item = view.item(params.itemId);
  if (!item || view.isPartlyRead) return <MissingPage title={t("kits.title")} view={view} />;
  return <Kit {...{ view, item, navigation }} serialId={params.serialId} />;
}
