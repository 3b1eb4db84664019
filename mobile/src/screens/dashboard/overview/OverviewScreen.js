import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, EmptyState, ListPage, Notice, SearchField, Text } from "../../../components/Common";
import { useIsOffline } from "../../../hooks/useSnapshot";
import { space } from "../../../styles/tokens";
import { MatchRow } from "./MatchRow";
import { OrganizationHeading } from "./OrganizationHeading";
import { matchRows, summaryRows } from "./rows";
import { SummaryCard } from "./SummaryCard";
import { MATCHES_PER_ORGANIZATION, useOverview } from "./useOverview";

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

export function OverviewScreen() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const isOffline = useIsOffline();
  const { query, organizations, retry } = useOverview(typed);
  const isSettled = organizations.every(({ data, error }) => data || error);
  const draw = {
    summary: (row) => <SummaryCard {...row} isOffline={isOffline} onRetry={retry} />,
    organization: (row) => <OrganizationHeading {...row} style={{ paddingTop: space.md }} />,
    section: ({ name }) => (
      <Text variant="label" role="heading" tone="accent">
        {name}
      </Text>
    ),
    item: (row) => <MatchRow {...row} />,
    more: () => <Text tone="quiet">{t("dashboard.overview.more", { count: MATCHES_PER_ORGANIZATION })}</Text>,
  };
  const noMatch = (
    <EmptyState
      icon="search"
      title={t("dashboard.overview.noMatch")}
      message={t("dashboard.overview.noMatchMessage")}
    />
  );
  return (
    <ListPage
      title={t("dashboard.overview.title")}
      data={query ? matchRows(organizations) : summaryRows(organizations)}
      getItemType={({ kind }) => kind}
      renderItem={({ item: row }) => draw[row.kind](row)}
      empty={isSettled ? noMatch : null}
    >
      <Banner
        slim
        title={t("dashboard.overview.heading", { count: organizations.length })}
        subtitle={t(isOffline ? "dashboard.overview.offline" : "dashboard.overview.subtitle")}
      />
      <SearchField label={t("dashboard.overview.search")} value={typed} onChange={setTyped} maxLength={LONGEST_QUERY} />
      {!!query && <SearchStatus organizations={organizations} onRetry={retry} />}
    </ListPage>
  );
}
