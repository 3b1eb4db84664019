import { useMemo, useState } from "react";
import { canSharePdf, printHtml, sharePdf } from "../../../actions/inspection";
import {
  Banner,
  Button,
  Card,
  Chips,
  ChoiceField,
  ErrorNotice,
  ListRow,
  Notice,
  Page,
  Row,
  SearchField,
  Text,
} from "../../../components/Common";
import { MissingPage, NotDownloaded } from "../../../components/Inventory/NotHere";
import { useAction } from "../../../hooks/useAction";
import { useOneSection } from "../../../hooks/useOneSection";
import { useView } from "../../../hooks/useSnapshot";
import { t } from "../../../i18n";
import { mayAddMargins } from "../../../platform/printing";
import { joinFacts } from "../../../utils/quantities";
import { labelKinds, labelsOf } from "./contents";
import { labelsPerSheet, PAPERS } from "./papers";
import { labelsHtml } from "./sheet";

const MAX_LABELS = 1500;
const LABELS_LISTED = 4;

function PrintButtons({ labels, paper, skipped }) {
  const action = useAction((send) =>
    send(labelsHtml({ title: t("labels.title"), labels, paper, skipped }), paper.page),
  );
  const disabled = !labels.length || labels.length > MAX_LABELS;
  return (
    <>
      <ErrorNotice error={action.error} onRetry={action.retry} />
      <Row wrap>
        {canSharePdf && (
          <Button
            variant="secondary"
            icon="share"
            label={t("inspection.share")}
            disabled={disabled}
            grows
            onPress={() => action.run(sharePdf)}
          />
        )}
        <Button
          icon="printer"
          label={t("labels.print", { count: labels.length })}
          disabled={disabled}
          grows
          onPress={() => action.run(printHtml)}
        />
      </Row>
    </>
  );
}

function Chosen({ labels, sheets }) {
  if (!labels.length) return <Notice message={t("labels.none")} />;
  if (labels.length > MAX_LABELS) return <Notice tone="caution" message={t("labels.tooMany", { most: MAX_LABELS })} />;
  return (
    <Card title={t("labels.sheets", { count: sheets })}>
      {labels.slice(0, LABELS_LISTED).map(({ id, title, lines }) => (
        <ListRow key={id} variant="bare" isCompact title={title} subtitle={joinFacts(...lines)} />
      ))}
      {labels.length > LABELS_LISTED && (
        <Text tone="quiet">{t("labels.more", { count: labels.length - LABELS_LISTED })}</Text>
      )}
    </Card>
  );
}

function LabelsForm({ view, item }) {
  const { section, choice } = useOneSection(view);
  const kinds = labelKinds(view, item);
  const [kind, setKind] = useState(kinds[0]);
  const [query, setQuery] = useState("");
  const [paperName, setPaperName] = useState("letter30");
  const [chosenStart, setStart] = useState(1);
  const paper = PAPERS[paperName];
  const perSheet = labelsPerSheet(paper);
  const start = paper.page && chosenStart <= perSheet ? chosenStart : 1;
  const labels = useMemo(
    () => (section ? labelsOf(view, kind, { itemId: item?.id, section, query }) : []),
    [view, kind, item, section, query],
  );
  const optionsOf = (values, group) => values.map((value) => ({ value, label: t(`labels.${group}.${value}`) }));
  const places = Array.from({ length: perSheet }, (_, at) => ({
    value: at + 1,
    label: t("labels.place", { row: Math.floor(at / paper.columns) + 1, column: (at % paper.columns) + 1 }),
  }));

  return (
    <Page title={t("labels.title")} footer={<PrintButtons labels={labels} paper={paper} skipped={start - 1} />}>
      {item && <Banner slim title={item.nomenclature} />}
      {!view.complete && <NotDownloaded view={view} />}
      <Chips label={t("labels.kind")} options={optionsOf(kinds, "kinds")} value={kind} onChange={setKind} />
      {!item && kind !== "person" && <ChoiceField label={t("inspection.section")} {...choice} />}
      {(!item || kind === "serial") && <SearchField label={t("labels.narrow")} value={query} onChange={setQuery} />}
      <ChoiceField
        label={t("labels.paper")}
        hint={t("labels.scaleHint")}
        options={optionsOf(Object.keys(PAPERS), "papers")}
        value={paperName}
        onChange={setPaperName}
      />
      {!!paper.page && mayAddMargins && <Notice tone="caution" message={t("labels.mayMissSheet")} />}
      {!!paper.page && <ChoiceField label={t("labels.start")} options={places} value={start} onChange={setStart} />}
      <Chosen labels={labels} sheets={Math.ceil((labels.length + start - 1) / perSheet)} />
    </Page>
  );
}

export function LabelsScreen({ route }) {
  const view = useView();
  const { itemId } = route.params ?? {};
  const item = view.item(itemId);
  if (itemId && (!item || item.deletedAt)) return <MissingPage title={t("labels.title")} view={view} />;
  return <LabelsForm key={itemId} view={view} item={item} />;
}
