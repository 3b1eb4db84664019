import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { canSharePdf, exportSection, lastSyncedAt, loadPastStock, printHtml, sharePdf } from "../../actions/inspection";
import {
  Banner,
  DayField,
  EmptyState,
  ErrorNotice,
  ListRow,
  Page,
  Row,
  SmallButton,
  Stack,
} from "../../components/Common";
import { NotDownloaded } from "../../components/Inventory/NotHere";
import { useAction } from "../../hooks/useAction";
import { useOneSection } from "../../hooks/useOneSection";
import { useView } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { useMembership } from "../../stores/session";
import { dayOf, startOfDay, todayOf, UNREADABLE_DAY } from "../../utils/days";
import { SHEET_NAMES, sheetHtml } from "./sheets";
import { pastInventoryHtml } from "./sheets/pastInventory";

/** `actions` are `{icon, name, run}`, where `name` is a text key. */
function PaperRow({ title, about, actions, disabled, children }) {
  const action = useAction((run) => run());
  const buttons = actions.map(({ icon, name, run }) => (
    <SmallButton
      key={name}

      icon={icon}
      disabled={disabled}
      label={t(name)}
      aria-label={`${t(name)}: ${title}`}
      onPress={() => action.run(run)}
    />
  ));
  return (
    <>
      <ListRow
        title={title}
        subtitle={about}
        action={
          <Row wrap gap="sm">
            {buttons}
          </Row>
        }
      >
        {children}
      </ListRow>
      <ErrorNotice error={action.error} onRetry={action.retry} />
    </>
  );
}

/** A PaperRow's actions for the page that `html()` gives or resolves to. */
function printActions(html) {
  const print = { icon: "printer", name: "inspection.print", run: async () => printHtml(await html()) };
  const share = { icon: "share", name: "inspection.share", run: async () => sharePdf(await html()) };
  return canSharePdf ? [print, share] : [print];
}

function PastInventoryRow({ view, section, membership }) {
  const today = todayOf(view);
  const [day, setDay] = useState(() => dayOf(startOfDay(today, -1)));
  const isPast = !!day && day !== UNREADABLE_DAY && day < today;
  const html = async () =>
    pastInventoryHtml({ view, section, membership, day, rows: await loadPastStock(section, day) });
  return (
    <PaperRow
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
    </PaperRow>
  );
}

function SectionPapers({ view, section }) {
  const { navigate } = useNavigation();
  const membership = useMembership();
  const actionsOf = (name) =>
    printActions(() => sheetHtml(name, { view, section, membership, syncedAt: lastSyncedAt(), now: Date.now() }));
  return (
    <Stack gap="sm">
      {SHEET_NAMES.map((name) => (
        <PaperRow
          key={name}
          title={t(`inspection.sheets.${name}.title`)}
          about={t(`inspection.sheets.${name}.about`)}
          actions={actionsOf(name)}
        />
      ))}
      <PastInventoryRow {...{ view, section, membership }} />
      <ListRow
        title={t("labels.title")}
        subtitle={t("labels.about")}
        onPress={() => navigate("Labels", { section: section.id })}
      />
      <PaperRow
        title={t("inspection.export.title")}
        about={t("inspection.export.about")}
        actions={["csv", "xlsx"].map((format) => ({
          icon: "download",
          name: `inspection.export.${format}`,
          run: () => exportSection(view, section, format),
        }))}
      />
    </Stack>
  );
}

export function SheetsScreen() {
  const view = useView();
  const { section, choice } = useOneSection(view);
  return (
    <Page title={t("inspection.title")}>
      {!view.complete && <NotDownloaded view={view} />}
      {view.complete && !section && <EmptyState message={t("inspection.noSections")} />}
      {view.complete && section && (
        <>
          <Banner
            slim
            title={section.name}
            subtitle={t("inspection.subtitle")}
            choice={choice.options.length > 1 && { label: t("inspection.section"), ...choice }}
          />
          <SectionPapers view={view} section={section} />
        </>
      )}
    </Page>
  );
}
