import { useMemo } from "react";
import {
  applySort,
  Banner,
  Caption,
  EmptyState,
  ErrorNotice,
  ListPage,
  SmallButton,
  TablePage,
  Toolbar,
} from "../../../components/Common";
import { useAction } from "../../../hooks/useAction";
import { useIsOffline } from "../../../hooks/useSnapshot";
import { useIsWide } from "../../../hooks/useWindowKind";
import { t } from "../../../i18n";
import { saveCsv } from "../../../platform/files";
import { formatAge } from "../../../utils/dates";
import { dayOf } from "../../../utils/days";
import { Coverage } from "./Coverage";
import { ExcessCard } from "./ExcessCard";
import { excessCsv } from "./excessCsv";
import { useExcess } from "./useExcess";
import { useExcessColumns } from "./useExcessColumns";
import { useTableChoices } from "./useTableChoices";

/** Names the organizations whose stock is the device's own, because the server gave no answer. */
function Ages({ organizations }) {
  const behind = organizations.filter(({ asOf, error }) => asOf && error);
  if (!behind.length) return null;
  const ages = behind.map(({ membership, asOf }) => `${membership.orgName}, ${formatAge(asOf)}`).join("; ");
  return <Caption tone="caution">{t("excess.asOf", { ages })}</Caption>;
}

/** `tabs` leads to the overview's other table, and `opening` is what useOpenInUnit gives. */
export function ExcessPage({ tabs, opening }) {
  const isOffline = useIsOffline();
  const { organizations, matches, retry } = useExcess();
  const { sort: chosen, onSort } = useTableChoices();
  const { key, descending } = chosen ?? {};
  const columns = useExcessColumns(opening.open);
  const rows = useMemo(() => applySort(matches, columns, { key, descending }), [matches, columns, key, descending]);
  const exporting = useAction(() => saveCsv(`excess-${dayOf(new Date())}.csv`, excessCsv(rows)));
  const isSettled = organizations.every(({ data, error }) => data || error);
  const exportButton = rows.length > 0 && (
    <SmallButton icon="download" label={t("ledger.export")} onPress={exporting.run} />
  );
  const [Frame, list] = useIsWide()
    ? [TablePage, { table: { columns, rows, sort: chosen, onSort } }]
    : [ListPage, { data: rows, renderItem: ({ item }) => <ExcessCard match={item} onOpen={opening.open} /> }];
  return (
    <Frame
      title={t("dashboard.overview.title")}
      {...list}
      empty={isSettled && <EmptyState icon="shuffle" title={t("excess.none")} message={t("excess.noneHint")} />}
    >
      <Toolbar>
        <Banner
          slim
          title={t("excess.heading", { count: rows.length })}
          subtitle={isOffline && t("dashboard.overview.offline")}
          aside={exportButton}
        />
        {tabs}
      </Toolbar>
      <Coverage organizations={organizations} onRetry={retry} />
      <Ages organizations={organizations} />
      <ErrorNotice error={opening.error} />
      <ErrorNotice error={exporting.error} onRetry={exporting.run} />
    </Frame>
  );
}
