import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { canSharePdf, exportSection, lastSyncedAt, printHtml, sharePdf } from "../../actions/inspection";
import { Banner, Button, Card, ChoiceField, EmptyState, ErrorNotice, Page, Row, Text } from "../../components/Common";
import { NotDownloaded } from "../../components/Inventory/NotHere";
import { useAction } from "../../hooks/useAction";
import { useOneSection } from "../../hooks/useOneSection";
import { useView } from "../../hooks/useSnapshot";
import { useMembership } from "../../stores/session";
import { SHEET_NAMES, sheetHtml } from "./sheets";

/** `actions` are `{icon, name, run}`, where `name` is a text key. */
function PaperCard({ title, about, actions }) {
  const { t } = useTranslation();
  const action = useAction((run) => run());
  return (
    <Card title={title}>
      <Text tone="quiet">{about}</Text>
      <ErrorNotice error={action.error} onRetry={action.retry} />
      <Row wrap gap="sm">
        {actions.map(({ icon, name, run }) => (
          <Button
            key={name}
            compact
            variant="secondary"
            icon={icon}
            label={t(name)}
            aria-label={`${t(name)}: ${title}`}
            onPress={() => action.run(run)}
          />
        ))}
      </Row>
    </Card>
  );
}

function SectionPapers({ view, section }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const membership = useMembership();
  function actionsOf(name) {
    const html = () => sheetHtml(name, { view, section, membership, syncedAt: lastSyncedAt(), now: Date.now() });
    const print = { icon: "printer", name: "inspection.print", run: () => printHtml(html()) };
    return canSharePdf ? [print, { icon: "share", name: "inspection.share", run: () => sharePdf(html()) }] : [print];
  }
  return (
    <>
      {SHEET_NAMES.map((name) => (
        <PaperCard
          key={name}
          title={t(`inspection.sheets.${name}.title`)}
          about={t(`inspection.sheets.${name}.about`)}
          actions={actionsOf(name)}
        />
      ))}
      <PaperCard
        title={t("labels.title")}
        about={t("labels.about")}
        actions={[{ icon: "tag", name: "labels.open", run: () => navigate("Labels") }]}
      />
      <PaperCard
        title={t("inspection.export.title")}
        about={t("inspection.export.about")}
        actions={["csv", "xlsx"].map((format) => ({
          icon: "download",
          name: `inspection.export.${format}`,
          run: () => exportSection(view, section, format),
        }))}
      />
    </>
  );
}

export function SheetsScreen() {
  const { t } = useTranslation();
  const view = useView();
  const { section, choice } = useOneSection(view);
  return (
    <Page title={t("inspection.title")}>
      <Banner slim title={t("inspection.title")} subtitle={t("inspection.subtitle")} />
      {!view.complete && <NotDownloaded view={view} />}
      {view.complete && !section && <EmptyState message={t("inspection.noSections")} />}
      {view.complete && section && (
        <>
          <ChoiceField label={t("inspection.section")} {...choice} />
          <SectionPapers view={view} section={section} />
        </>
      )}
    </Page>
  );
}
