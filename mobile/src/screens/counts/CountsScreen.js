import { can } from "@benchstock/domain/permissions.js";
import { useCallback, useState } from "react";
import { loadFinishedCounts, openShiftCheck } from "../../actions/counts";
import { Chip, EmptyState, ErrorNotice, ListPage, ListRow, Row, SmallButton, Stack } from "../../components/Common";
import { NotDownloaded } from "../../components/Inventory/NotHere";
import { useAction } from "../../hooks/useAction";
import { useLoad } from "../../hooks/useLoad";
import { useSectionChoice } from "../../hooks/useSectionChoice";
import { useView } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { countsToPost, inListOrder, lastCountAt, listCounts } from "../../queries/counts";
import { describeLastCount, nameOfCount } from "../../utils/counts";
import { formatDateTime } from "../../utils/dates";
import { joinFacts } from "../../utils/quantities";
import { SectionBanner } from "../inventory/SectionBanner";
import { CountPill } from "./CountPill";

/** The device's counts and, once asked for, the server's older ones. */
function useCounts(view, sectionIds) {
  const [pages, setPages] = useState(0);
  const older = useLoad(useCallback(() => loadFinishedCounts(sectionIds, pages), [sectionIds, pages]));
  const kept = listCounts(view, sectionIds);
  const counts = new Map([...(older.data?.counts ?? []), ...kept].map((count) => [count.id, count]));
  const hasOlder = kept.some(({ finishedAt }) => finishedAt) && older.data?.next !== null;
  return { counts: [...counts.values()].sort(inListOrder), older, showOlder: hasOlder && (() => setPages(pages + 1)) };
}

export function CountsScreen({ navigation, route }) {
  const view = useView();
  const choice = useSectionChoice(view, route.params?.section);
  const { sectionIds } = choice;
  const { counts, older, showOlder } = useCounts(view, sectionIds);
  const onlyToPost = route.params?.only === "toPost";
  const countable = view.sections().filter(({ id }) => can(view.actor, "count", id));
  const inView = countable.filter(({ id }) => sectionIds?.includes(id) ?? true);
  const sectionId = inView.length === 1 ? inView[0].id : undefined;
  const open = (countId) => navigation.navigate("Count", { countId });
  const shiftCheck = useAction(async () =>
    sectionId ? open(await openShiftCheck(sectionId)) : navigation.navigate("NewCount", { scope: "shift" }),
  );
  const actions = [
    { icon: "tool", label: t("counts.names.shift"), onPress: shiftCheck.run },
    { icon: "plus", label: t("counts.new"), onPress: () => navigation.navigate("NewCount", { sectionId }) },
  ];
  const renderItem = ({ item: count }) => (
    <ListRow
      title={nameOfCount(count)}
      subtitle={joinFacts(
        sectionIds?.length !== 1 && count.sectionName,
        formatDateTime(count.finishedAt ?? count.startedAt),
        count.finishedByName ?? count.startedByName,
      )}
      onPress={() => open(count.id)}
    >
      <CountPill count={count} />
    </ListRow>
  );
  const none = (
    <EmptyState
      icon="clipboard"
      title={t(onlyToPost ? "counts.nothingToPost" : "counts.empty")}
      message={t("counts.emptyHint")}
    />
  );
  return (
    <ListPage
      title={t("counts.title")}
      data={onlyToPost ? countsToPost(view, sectionIds) : counts}
      renderItem={renderItem}
      actions={view.complete && countable.length ? actions : []}
      empty={view.complete ? none : <NotDownloaded view={view} />}
      ListFooterComponent={
        <Stack style={{ paddingTop: 12 }}>
          <ErrorNotice error={older.error} onRetry={older.retry} />
          {showOlder && !onlyToPost && (
            <SmallButton label={t("counts.older")} busy={older.loading} onPress={showOlder} />
          )}
        </Stack>
      }
    >
      <SectionBanner {...{ view, choice }} subtitle={describeLastCount(lastCountAt(view, sectionIds))} />
      {onlyToPost && (
        <Row>
          <Chip
            selected
            icon="x"
            label={t("dashboard.figures.countsToPost")}
            onPress={() => navigation.setParams({ only: undefined })}
          />
        </Row>
      )}
      <ErrorNotice error={shiftCheck.error} onRetry={shiftCheck.retry} />
    </ListPage>
  );
}
