import { EmptyState, Fill, LongList, Notice, Text } from "../../../components/Common";
import { t } from "../../../i18n";
import { size, space } from "../../../styles/tokens";
import { MatchRow } from "./MatchRow";
import { matchRows } from "./matchRows";
import { OrganizationHeading } from "./OrganizationHeading";
import { MATCHES_PER_ORGANIZATION } from "./useOverview";

/** What a search found, by organization and then by section. */
export function Matches({ organizations, padding, onOpen }) {
  const isSettled = organizations.every(({ data, error }) => data || error);
  const draw = {
    organization: (row) => <OrganizationHeading {...row} onOpen={onOpen} />,
    section: ({ name }) => (
      <Text variant="label" role="heading" tone="accent">
        {name}
      </Text>
    ),
    item: (row) => <MatchRow {...row} onOpen={onOpen} />,
    near: () => <Notice tone="caution" icon="search" message={t("inventory.near")} />,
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
    <Fill>
      <LongList
        data={matchRows(organizations)}
        getItemType={({ kind }) => kind}
        renderItem={({ item: row }) => draw[row.kind](row)}
        contentContainerStyle={padding}
        gap={space.sm}
        rowHeight={size.control}
        ListEmptyComponent={isSettled ? noMatch : null}
      />
    </Fill>
  );
}
