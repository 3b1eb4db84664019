import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, ErrorNotice, Notice, SearchField, TablePage, Text, Toolbar } from "../../../components/Common";
import { useAction } from "../../../hooks/useAction";
import { useIsOffline } from "../../../hooks/useSnapshot";
import { saveCsv } from "../../../platform/files";
import { dayOf } from "../../../utils/days";
import { Matches } from "./Matches";
import { tableRows, toCsv } from "./tableRows";
import { useFigureColumns } from "./useFigureColumns";
import { useOpenInUnit } from "./useOpenInUnit";
import { useOverview } from "./useOverview";
import { useTableChoices } from "./useTableChoices";

const LONGEST_QUERY = 200;

/** Says which organizations the matches do not cover yet, so that silence is never taken for "none in stock". */
function SearchStatus({ organizations, onRetry }) {
  const { t } = useTranslation();
  const missing = organizations.filter(({ data }) => !data);
  const names = missing.filter(({ error }) => error).map(({ membership }) => membership.orgName);
  const waiting = missing.length - names.length;
  const searched = organizations.length - missing.length;
  return (
    <>
      <Text variant="small" tone="quiet" role="status">
        {t(waiting ? "dashboard.overview.searching" : "dashboard.overview.searched", {
          searched,
          count: organizations.length,
        })}
      </Text>
      {names.length > 0 && (
        <Notice
          tone="caution"
          title={t("dashboard.overview.notSearched")}
          message={names.join(", ")}
          action={{ label: t("common.retry"), onPress: onRetry }}
        />
      )}
    </>
  );
}

function NoAnswer({ organizations, onRetry }) {
  const { t } = useTranslation();
  const names = organizations.filter(({ error }) => error).map(({ membership }) => membership.orgName);
  if (!names.length) return null;
  const retry = { label: t("common.retry"), onPress: onRetry };
  return <Notice tone="bad" title={t("dashboard.overview.noAnswer")} message={names.join(", ")} action={retry} />;
}

export function OverviewScreen() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const isOffline = useIsOffline();
  const { query, organizations, retry } = useOverview(typed);
  const { sort, onSort, isOpen, onToggle } = useTableChoices();
  const opening = useOpenInUnit();
  const columns = useFigureColumns(onToggle, opening.open);
  const exporting = useAction(() =>
    saveCsv(`organizations-${dayOf(new Date())}.csv`, toCsv(tableRows(organizations, columns, sort, () => true))),
  );
  const exportButton = !query && (
    <Button compact variant="secondary" icon="download" label={t("ledger.export")} onPress={exporting.run} />
  );
  return (
    <TablePage
      title={t("dashboard.overview.title")}
      table={{ columns, sort, onSort, rows: query ? [] : tableRows(organizations, columns, sort, isOpen) }}
      instead={!!query && <Matches organizations={organizations} onOpen={opening.open} />}
    >
      <Toolbar>
        <Banner
          slim
          title={t("dashboard.overview.heading", { count: organizations.length })}
          subtitle={isOffline && t("dashboard.overview.offline")}
          aside={exportButton}
        />
        <SearchField
          label={t("dashboard.overview.search")}
          value={typed}
          onChange={setTyped}
          maxLength={LONGEST_QUERY}
        />
      </Toolbar>
      {!!query && <SearchStatus organizations={organizations} onRetry={retry} />}
      {!query && !isOffline && <NoAnswer organizations={organizations} onRetry={retry} />}
      <ErrorNotice error={opening.error} />
      <ErrorNotice error={exporting.error} onRetry={exporting.run} />
    </TablePage>
  );
}
