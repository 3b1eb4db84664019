import { useState } from "react";
import { pickSpreadsheet } from "../../actions/imports";
import { readComponentSheet } from "../../actions/kits";
import { submitChanges } from "../../actions/queue";
import {
  Banner,
  Button,
  Caption,
  Card,
  ChoiceField,
  ErrorNotice,
  ListRow,
  Notice,
  Page,
  Text,
} from "../../components/Common";
import { itemFormScreen } from "../../components/Inventory/formScreen";
import { ShortList } from "../../components/Inventory/ShortList";
import { ShortPill } from "../../components/Kits/KitPill";
import { useAction } from "../../hooks/useAction";
import { useClientId } from "../../hooks/useChangeForm";
import { useGoBack } from "../../hooks/useGoBack";
import { useIsOffline } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { changesOfSheet, matchedToList } from "../../queries/kitImport";
import { textOfComponent } from "../../queries/kits";
import { factsOfComponent } from "../../utils/kits";
import { joinFacts } from "../../utils/quantities";
import { Findings } from "../import/Findings";

const LIST_ONLY = "list only";

const sumOf = (rows, field) => rows.reduce((sum, row) => sum + (row[field] ?? 0), 0);

function Preview({ name, matched, hasCounts }) {
  const countOf = (flag) => ({ count: matched.filter((component) => component[flag]).length });
  return (
    <Card title={name}>
      <Text variant="label">
        {joinFacts(
          t("kits.components", { count: matched.length }),
          t("kits.authorized", { quantity: sumOf(matched, "quantity") }),
          hasCounts && t("kits.import.short", { count: sumOf(matched, "short") }),
        )}
      </Text>
      <Caption>
        {`${joinFacts(t("kits.import.new", countOf("isNew")), t("kits.import.changed", countOf("isChanged")))}. ${t("kits.import.keepsOthers")}`}
      </Caption>
      <ShortList rows={matched} searchLabel={t("kits.search")} textOf={textOfComponent}>
        {(component) => (
          <ListRow
            key={component.id}
            variant="bare"
            title={component.nomenclature}
            subtitle={factsOfComponent(component)}
            trailing={component.short > 0 && <ShortPill count={component.short} />}
          />
        )}
      </ShortList>
    </Card>
  );
}

function KitImport({ view, item, title }) {
  const clientId = useClientId();
  const goBack = useGoBack();
  const isOffline = useIsOffline();
  const [sheet, setSheet] = useState(null);
  const serials = view.serialsOf(item.id).filter(({ status }) => status !== "turned_in");
  // An old sheet must not undo what later checks have found, unless a person says that it should.
  const [serialId, setSerialId] = useState(serials.length === 1 && !serials[0].kitState?.check ? serials[0].id : "");
  const matched = sheet && matchedToList(view, item.id, sheet.components);
  const hasCounts = !!matched?.some(({ short }) => short !== undefined);
  const asksSerial = hasCounts && serials.length > 0;

  const read = useAction(async ({ name, file }) => {
    setSheet(null);
    setSheet({ name, ...(await readComponentSheet(item.id, file)) });
  });
  // Not awaited: some browsers never say that their picker was closed.
  const pick = () => void pickSpreadsheet().then((picked) => picked && read.run(picked));
  const save = useAction(async () => {
    await submitChanges(changesOfSheet(clientId, item.id, matched, asksSerial && view.serial(serialId)));
    goBack();
  });

  const footer = matched?.length > 0 && (
    <>
      <ErrorNotice error={save.error} onRetry={save.retry} />
      <Button
        icon="check"
        disabled={asksSerial && !serialId}
        label={
          asksSerial && !serialId ? t("kits.import.chooseSerial") : t("kits.import.confirm", { count: matched.length })
        }
        onPress={save.run}
      />
    </>
  );
  return (
    <Page title={title} footer={footer}>
      <Banner slim title={item.nomenclature} />
      {!sheet && <Text tone="quiet">{t("kits.import.hint")}</Text>}
      {isOffline && !sheet && <Notice icon="cloud-off" message={t("kits.import.needsConnection")} />}
      <Button
        variant={sheet ? "secondary" : "primary"}
        icon="file"
        busy={read.busy}
        label={t(sheet ? "kits.import.another" : "kits.import.choose")}
        onPress={pick}
      />
      <ErrorNotice error={read.error} onRetry={read.retry} />
      {asksSerial && (
        <ChoiceField
          label={t("kits.import.whose")}
          options={[
            ...serials.map(({ id, serialNumber }) => ({ value: id, label: serialNumber })),
            { value: LIST_ONLY, label: t("kits.import.listOnly") },
          ]}
          value={serialId}
          onChange={setSerialId}
        />
      )}
      {hasCounts && !serials.length && <Notice tone="caution" message={t("kits.import.noSerial")} />}
      {sheet && <Findings isDone answer={sheet} />}
      {sheet && <Preview name={sheet.name} {...{ matched, hasCounts }} />}
    </Page>
  );
}

/** Params: `itemId`. */
export const KitImportScreen = itemFormScreen({ titleKey: "kits.import.title", right: "manageItems", Form: KitImport });
