import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { canSharePdf, exportSection, lastSyncedAt, loadPastStock, printHtml, sharePdf } from "../../actions/inspection";
import {
  Banner,
  Button,
  Card,
  ChoiceField,
  DayField,
  EmptyState,
  ErrorNotice,
  Page,
  Row,
  Text,
} from "../../components/Common";
import { NotDownloaded } from "../../components/Inventory/NotHere";
import { useAction } from "../../hooks/useAction";
import { useOneSection } from "../../hooks/useOneSection";
import { useView } from "../../hooks/useSnapshot";
import { useMembership } from "../../stores/session";
import { dayOf, startOfDay, todayOf, UNREADABLE_DAY } from "../../utils/days";
import { SHEET_NAMES, sheetHtml } from "./sheets";
import { pastInventoryHtml } from "./sheets/pastInventory";

/** `actions` are `{icon, name, run}`, where `name` is a text key. */
function PaperCard({ title, about, actions, disabled, children }) {
  const { t } = useTranslation();
  const action = useAction((run) => run());
  return (
    <Card title={title}>
      <Text tone="quiet">{about}</Text>
      {children}
      <ErrorNotice error={action.error} onRetry={action.retry} />
      <Row wrap gap="sm">
        {actions.map(({ icon, name, run }) => (
          <Button
            key={name}
            compact
            variant="secondary"
            icon={icon}
            disabled={disabled}
            label={t(name)}
            aria-label={`${t(name)}: ${title}`}
            onPress={() => action.run(run)}
          />
        ))}
      </Row>
    </Card>
  );
}

/** A PaperCard's actions for the page that `html()` gives or resolves to. */
function printActions(html) {
  const print = { icon: "printer", name: "inspection.print", run: async () => printHtml(await html()) };
  const share = { icon: "share", name: "inspection.share", run: async () => sharePdf(await html()) };
  return canSharePdf ? [print, share] : [print];
}

function PastInventoryCard({ view, section, membership }) {
  const { t } = useTranslation();
  const today = todayOf(view);
  const [day, setDay] = useState(() => dayOf(startOfDay(today, -1)));
  const isPast = !!day && day !== UNREADABLE_DAY && day < today;
  const html = async () =>
    pastInventoryHtml({ view, section, membership, day, rows: await loadPastStock(section, day) });
  return (
    <PaperCard
      title={t("inspection.past.title")}
      about={t("inspection.past.about")}
      actions={printActions(html)}
      disabled={!isPast}
    >
      <DayField
        label={t("inspection.past.day")}
        placeholder={t("inspection.past.chooseDay")}
        error={isPast ? undefined : t("inspection.past.notPast")}
        value={day}
        onChange={setDay}
        onUnreadable={() => setDay(UNREADABLE_DAY)}
      />
    </PaperCard>
  );
}

function SectionPapers({ view, section }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const membership = useMembership();
  const actionsOf = (name) =>
    printActions(() => sheetHtml(name, { view, section, membership, syncedAt: lastSyncedAt(), now: Date.now() }));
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
      <PastInventoryCard {...{ view, section, membership }} />
      <PaperCard
        title={t("labels.title")}
        about={t("labels.about")}
        actions={[{ icon: "tag", name: "labels.open", run: () => navigate("Labels", { section: section.id }) }]}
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
