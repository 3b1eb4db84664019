import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from "@benchstock/domain/importing.js";
import { CATEGORIES } from "@benchstock/domain/items.js";
import { can } from "@benchstock/domain/permissions.js";
import { useMemo, useState } from "react";
import { pickSpreadsheet } from "../../actions/imports";
import { Banner, Button, Card, ChoiceField, ErrorNotice, Notice, Page, Text } from "../../components/Common";
import { MissingPage, NotAllowedPage } from "../../components/Inventory/NotHere";
import { useAction } from "../../hooks/useAction";
import { useOneSection } from "../../hooks/useOneSection";
import { useView } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { useSession } from "../../stores/session";
import { ColumnMatches } from "./ColumnMatches";
import { Confirm } from "./Confirm";
import { Findings } from "./Findings";
import { ImportedPage } from "./ImportedPage";
import { PreviewCard } from "./PreviewCard";
import { Progress } from "./Progress";
import { Questions } from "./Questions";
import { useImport } from "./useImport";

const LIMITS = { rows: MAX_IMPORT_ROWS, megabytes: MAX_IMPORT_MEGABYTES };

function ImportForm({ sections, view }) {
  const { section, choice } = useOneSection(view, sections);
  const [category, setCategory] = useState("bench_stock");
  const [{ picked, sheet, columns, answers }, setSource] = useState({});
  const isTooLarge = picked?.size > MAX_IMPORT_BYTES;
  const request = useMemo(
    () =>
      picked && !isTooLarge ? { file: picked.file, sectionId: section.id, category, sheet, columns, answers } : null,
    [picked, isTooLarge, section.id, category, sheet, columns, answers],
  );
  const { preview, layout, answer, commit, progress, result } = useImport(request);
  const pick = useAction(async () => {
    const chosen = await pickSpreadsheet();
    if (!chosen) return;
    commit.clear();
    setSource({ picked: chosen });
  });
  if (result) return <ImportedPage result={result} section={section} onAnother={() => setSource({})} />;

  const isBusy = commit.busy || (!!request && preview.loading);
  const chooseFile = (
    <Button
      icon="file-text"
      compact={!!picked}
      variant={picked ? "secondary" : "primary"}
      label={t(picked ? "import.chooseAnother" : "import.choose")}
      disabled={commit.busy}
      onPress={() => void pick.run()}
    />
  );
  const footer = isBusy ? (
    <Progress {...progress} total={answer?.itemCount} />
  ) : (
    preview.data && <Confirm answer={preview.data} commit={commit} />
  );
  function chooseSection(id) {
    // Answers about what is already there do not hold for another section.
    setSource({ picked, sheet, columns });
    choice.onChange(id);
  }
  const choosing = {
    answers,
    disabled: commit.busy,
    onAnswer: (id, value) => setSource({ picked, sheet, columns, answers: { ...answers, [id]: value } }),
  };
  return (
    <Page title={t("import.title")} footer={picked ? footer : chooseFile}>
      <Banner slim title={t("import.heading")} subtitle={t("import.limits", LIMITS)} />
      <Card>
        <ChoiceField label={t("import.section")} disabled={commit.busy} {...choice} onChange={chooseSection} />
        <ChoiceField
          label={t("import.category")}
          hint={t("import.categoryHint")}
          disabled={commit.busy}
          options={CATEGORIES.map((value) => ({ value, label: t(`inventory.categories.${value}`) }))}
          value={category}
          onChange={setCategory}
        />
        {picked ? <Text variant="label">{picked.name}</Text> : <Text tone="quiet">{t("import.advice")}</Text>}
        {picked && chooseFile}
        {layout?.sheets?.length > 1 && (
          <ChoiceField
            label={t("import.tab")}
            disabled={commit.busy}
            options={layout.sheets.map((name) => ({ value: name, label: name }))}
            value={sheet ?? layout.sheet}
            onChange={(name) => setSource({ picked, sheet: name })}
          />
        )}
      </Card>
      {isTooLarge && <Notice tone="bad" message={t("import.tooLarge", LIMITS)} />}
      <ErrorNotice error={pick.error} />
      <ErrorNotice error={preview.error} onRetry={preview.retry} />
      {answer && <Questions questions={answer.questions} view={view} {...choosing} />}
      {layout && (
        <ColumnMatches
          header={layout}
          chosen={columns}
          disabled={commit.busy}
          onChange={(changed) => setSource({ picked, sheet, columns: changed })}
        />
      )}
      {answer && (
        <>
          <Findings answer={answer} />
          <PreviewCard
            answer={answer}
            sectionNameOf={(id) => id !== section.id && view.section(id)?.name}
            {...choosing}
          />
        </>
      )}
    </Page>
  );
}

export function ImportScreen() {
  const view = useView();
  const orgId = useSession((session) => session.orgId);
  const sections = view.sections().filter(({ id }) => can(view.actor, "import", id));
  if (sections.length) return <ImportForm key={orgId} sections={sections} view={view} />;
  return view.complete ? (
    <NotAllowedPage title={t("import.title")} />
  ) : (
    <MissingPage title={t("import.title")} view={view} />
  );
}
