import { useState } from "react";
import {
  Banner,
  Chips,
  ErrorNotice,
  IconButton,
  Notice,
  SearchField,
  SmallButton,
  TablePage,
  Toolbar,
} from "../../../components/Common";
import { useAction } from "../../../hooks/useAction";
import { useIsOffline } from "../../../hooks/useSnapshot";
import { useIsSideways, useIsWide } from "../../../hooks/useWindowKind";
import { t } from "../../../i18n";
import { saveCsv } from "../../../platform/files";
import { dayOf } from "../../../utils/days";
import { Coverage } from "./Coverage";
import { ExcessPage } from "./ExcessPage";
import { FigureCards } from "./FigureCards";
import { Matches } from "./Matches";
import { tableRows, toCsv } from "./tableRows";
import { useFigureColumns } from "./useFigureColumns";
import { useOpenInUnit } from "./useOpenInUnit";
import { useOverview } from "./useOverview";
import { useTableChoices } from "./useTableChoices";

const LONGEST_QUERY = 200;
const TABLES = ["figures", "excess"];

function NoAnswer({ organizations, onRetry }) {
  const names = organizations.filter(({ error }) => error).map(({ membership }) => membership.orgName);
  if (!names.length) return null;
  const retry = { label: t("common.retry"), onPress: onRetry };
  return <Notice tone="bad" title={t("dashboard.overview.noAnswer")} message={names.join(", ")} action={retry} />;
}

function FiguresPage({ tabs, opening }) {
  const [typed, setTyped] = useState("");
  const isOffline = useIsOffline();
  const { query, organizations, retry } = useOverview(typed);
  const { sort, onSort, isOpen, onToggle } = useTableChoices();
  const columns = useFigureColumns(onToggle, opening.open);
  const exporting = useAction(() =>
    saveCsv(`organizations-${dayOf(new Date())}.csv`, toCsv(tableRows(organizations, columns, sort, () => true))),
  );
  // On a phone on its side, an icon leaves the toolbar one line and the table its height.
  const ExportButton = useIsSideways() ? IconButton : SmallButton;
  const exportButton = !query && <ExportButton icon="download" label={t("ledger.export")} onPress={exporting.run} />;
  const table = { columns, sort, onSort, rows: query ? [] : tableRows(organizations, columns, sort, isOpen) };
  const isWide = useIsWide();
  const cards = (padding) => <FigureCards {...table} {...{ padding, onToggle }} onOpen={opening.open} />;
  const matches = (padding) => <Matches {...{ organizations, padding }} onOpen={opening.open} />;
  return (
    <TablePage title={t("dashboard.overview.title")} table={table} instead={query ? matches : !isWide && cards}>
      <Toolbar>
        <Banner
          slim
          title={t("dashboard.overview.heading", { count: organizations.length })}
          subtitle={isOffline && t("dashboard.overview.offline")}
          aside={exportButton}
        />
        {tabs}
        <SearchField
          label={t("dashboard.overview.search")}
          value={typed}
          onChange={setTyped}
          maxLength={LONGEST_QUERY}
        />
      </Toolbar>
      {!!query && <Coverage organizations={organizations} onRetry={retry} />}
      {!query && !isOffline && <NoAnswer organizations={organizations} onRetry={retry} />}
      <ErrorNotice error={opening.error} />
      <ErrorNotice error={exporting.error} onRetry={exporting.run} />
    </TablePage>
  );
}

export function OverviewScreen({ navigation, route: { params } }) {
  const opening = useOpenInUnit();
  const table = TABLES.includes(params?.table) ? params.table : "figures";
  const tabs = (
    <Chips
      hideLabel
      label={t("excess.tabs.label")}
      options={TABLES.map((value) => ({ value, label: t(`excess.tabs.${value}`) }))}
      value={table}
      onChange={(value) => navigation.setParams({ table: value, by: undefined, falling: undefined })}
    />
  );
  const TableShown = table === "excess" ? ExcessPage : FiguresPage;
  return <TableShown {...{ tabs, opening }} />;
}
