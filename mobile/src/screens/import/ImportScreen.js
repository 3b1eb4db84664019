import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from "@benchstock/domain/importing.js";
import { CATEGORIES } from "@benchstock/domain/items.js";
import { can } from "@benchstock/domain/permissions.js";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { pickSpreadsheet } from "../../actions/imports";
import { Banner, Button, Card, ChoiceField, ErrorNotice, Notice, Page, Text } from "../../components/Common";
import { MissingPage, NotAllowedPage } from "../../components/Inventory/NotHere";
import { useAction } from "../../hooks/useAction";
import { useOneSection } from "../../hooks/useOneSection";
import { useView } from "../../hooks/useSnapshot";
import { useSession } from "../../stores/session";
import { ColumnMatches } from "./ColumnMatches";
import { Findings } from "./Findings";
import { ImportedPage } from "./ImportedPage";
import { PreviewCard } from "./PreviewCard";
import { Progress } from "./Progress";
import { useImport } from "./useImport";

const LIMITS = { rows: MAX_IMPORT_ROWS, megabytes: MAX_IMPORT_MEGABYTES };

function ImportForm({ sections, actor }) {
  const { t } = useTranslation();
  const { section, choice } = useOneSection(sections, actor);
  const [category, setCategory] = useState("bench_stock");
  const [{ picked, columns }, setSource] = useState({});
  const isTooLarge = picked?.size > MAX_IMPORT_BYTES;
  const request = useMemo(
    () => (picked && !isTooLarge ? { file: picked.file, sectionId: section.id, category, columns } : null),
    [picked, isTooLarge, section.id, category, columns],
  );
  const { preview, header, commit, progress, result } = useImport(request);
  const pick = useAction(async () => {
    const chosen = await pickSpreadsheet();
    if (!chosen) return;
    commit.clear();
    setSource({ picked: chosen });
  });
  if (result) return <ImportedPage result={result} section={section} onAnother={() => setSource({})} />;

  const { data } = preview;
  const isBusy = commit.busy || (!!request && preview.loading);
  const confirmLabel = data?.itemCount
    ? t("import.confirm", { count: data.itemCount })
    : t("import.confirmSerials", { count: data?.serialCount ?? 0 });
  const footer = isBusy ? (
    <Progress {...progress} total={data?.itemCount} />
  ) : (
    data?.itemCount + data?.serialCount > 0 && (
      <>
        {data.problems.length > 0 && (
          <Text variant="small" tone="caution">
            {t("import.leftOut", { count: data.problems.length })}
          </Text>
        )}
        <ErrorNotice error={commit.error} />
        {commit.error && <Text variant="small">{t("import.interrupted")}</Text>}
        <Button icon="check" label={confirmLabel} onPress={() => commit.run()} />
      </>
    )
  );
  return (
    <Page title={t("import.title")} footer={footer}>
      <Banner slim title={t("import.heading")} subtitle={t("import.limits", LIMITS)} />
      <Card>
        <ChoiceField label={t("import.section")} disabled={commit.busy} {...choice} />
        <ChoiceField
          label={t("import.category")}
          hint={t("import.categoryHint")}
          disabled={commit.busy}
          options={CATEGORIES.map((value) => ({ value, label: t(`inventory.categories.${value}`) }))}
          value={category}
          onChange={setCategory}
        />
        {picked ? <Text variant="label">{picked.name}</Text> : <Text tone="quiet">{t("import.advice")}</Text>}
        <Button
          icon="file-text"
          variant={picked ? "secondary" : "primary"}
          label={t(picked ? "import.chooseAnother" : "import.choose")}
          disabled={commit.busy}
          onPress={() => void pick.run()}
        />
      </Card>
      {isTooLarge && <Notice tone="bad" message={t("import.tooLarge", LIMITS)} />}
      <ErrorNotice error={pick.error} />
      <ErrorNotice error={preview.error} onRetry={preview.retry} />
      {header && (
        <ColumnMatches
          header={header}
          chosen={columns}
          disabled={commit.busy}
          onChange={(changed) => setSource({ picked, columns: changed })}
        />
      )}
      {data && <Findings answer={data} />}
      {data && <PreviewCard answer={data} />}
    </Page>
  );
}

export function ImportScreen() {
  const { t } = useTranslation();
  const view = useView();
  const orgId = useSession((session) => session.orgId);
  const sections = view.sections().filter(({ id }) => can(view.actor, "import", id));
  if (sections.length) return <ImportForm key={orgId} sections={sections} actor={view.actor} />;
  return view.complete ? (
    <NotAllowedPage title={t("import.title")} />
  ) : (
    <MissingPage title={t("import.title")} view={view} />
  );
}
