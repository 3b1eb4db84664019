import { canSomewhere } from "@benchstock/domain/permissions.js";
import { useDeferredValue, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { Banner, ChoiceField, Page, Row, Stack } from "../../components/Common";
import { MyRequests } from "../../components/Requests/MyRequests";
import { SearchBox } from "../../components/Search/SearchBox";
import { RollbackNotice } from "../../components/Sync/RollbackNotice";
import { useMinute } from "../../hooks/useMinute";
import { useSectionChoice } from "../../hooks/useSectionChoice";
import { useView } from "../../hooks/useSnapshot";
import { useUnreadableReviews } from "../../hooks/useUnreadableReviews";
import { useIsRoomy, useIsWide } from "../../hooks/useWindowKind";
import { t } from "../../i18n";
import { figuresOf } from "../../queries/figures";
import { countItems } from "../../queries/itemCounts";
import { isActive, useMembership, useSession } from "../../stores/session";
import { prepareOverview } from "../../stores/summaries";
import { joinFacts } from "../../utils/quantities";
import { Downloading, FirstItem } from "./FirstRun";
import { IssuesChart } from "./IssuesChart";
import { LatestTransactions } from "./LatestTransactions";
import { MyTools } from "./MyTools";
import { NeedsAction } from "./NeedsAction";
import { PlaceTiles } from "./PlaceTiles";
import { SearchResults } from "./SearchResults";
import { SectionBars } from "./SectionBars";
import { StockCounts } from "./StockCounts";

/** A maintainer's own work comes first, and everyone else's figures that need action. */
function Parts({ view, section, sectionIds, sectionChoice, places }) {
  const isRoomy = useIsRoomy();
  // A viewer can read no review, and is there to know that there are some.
  const unreadable = useUnreadableReviews(sectionIds, view.actor.role === "viewer");
  useMinute();
  const own = figuresOf(view, sectionIds);
  const figures = { ...own, openReviews: own.openReviews + unreadable };
  const isMaintainer = view.actor.role === "maintainer";
  const needsAction = <NeedsAction {...{ figures, section, sectionChoice }} />;
  const Columns = isRoomy ? Row : Stack;
  // These are two thirds of the page, and lie below a phone's first screenful, which need not wait for them.
  const hasColumns = useDeferredValue(true, false);
  return (
    <>
      <RollbackNotice />
      {!isMaintainer && needsAction}
      <MyTools view={view} />
      <MyRequests view={view} />
      {places}
      {isMaintainer && needsAction}
      {hasColumns && (
        <Columns style={isRoomy && styles.columns}>
          <Stack style={isRoomy && styles.column}>
            <StockCounts {...{ view, figures, section, sectionIds }} />
            <IssuesChart view={view} sectionIds={sectionIds} />
            <SectionBars view={view} />
          </Stack>
          <Stack style={isRoomy && styles.column}>
            <LatestTransactions {...{ view, section, sectionIds }} />
          </Stack>
        </Columns>
      )}
    </>
  );
}

export function DashboardScreen({ navigation }) {
  // The whole page is a lot to draw at once, and this lets a tap in between.
  const view = useDeferredValue(useView());
  const membership = useMembership();
  const [isWide, isRoomy] = [useIsWide(), useIsRoomy()];
  const [chosen, choose] = useState();
  const [query, setQuery] = useState("");
  const { section, sectionIds, options } = useSectionChoice(view, chosen);
  const isInSeveral = useSession((session) => session.memberships.filter(isActive).length > 1);
  useEffect(() => {
    if (isInSeveral) prepareOverview();
  }, [isInSeveral]);
  if (!membership) return null;

  const isStocked = view.complete && countItems(view, "items") > 0;
  const actions = isStocked && [
    canSomewhere(membership, "manageItems") && {
      icon: "plus",
      label: t("dashboard.addItem"),
      onPress: () => navigation.navigate("ItemEditor"),
    },
    canSomewhere(membership, "issue") && {
      icon: "repeat",
      label: t("counter.title"),
      onPress: () => navigation.navigate("Counter"),
    },
  ];
  const sectionChoice = isStocked && view.sections().length > 1 && (
    <ChoiceField
      compact
      hideLabel
      label={t("dashboard.section")}
      options={options}
      value={section}
      onChange={choose}
      style={isWide ? styles.wideChoice : styles.choice}
    />
  );
  // A wide window has these places in its menu.
  const places = !isWide && (
    <PlaceTiles {...{ membership, section, isInSeveral }} waiting={view.organization?.pendingMembers} />
  );
  return (
    <Page title={t("common.home")} actions={actions || []} fullWidth={isRoomy && isStocked}>
      <Banner
        slim
        title={membership.orgName}
        subtitle={joinFacts(membership.unitCode, t(`common.roles.${membership.role}`))}
      >
        {isStocked && <SearchBox value={query} onChange={setQuery} />}
      </Banner>
      {!view.complete && view.loaded && <Downloading />}
      {view.complete && !isStocked && <FirstItem membership={membership} />}
      {!isStocked && places}
      {isStocked &&
        (query.trim() ? (
          <SearchResults {...{ view, query, sectionIds }} />
        ) : (
          <Parts {...{ view, section, sectionIds, sectionChoice, places }} />
        ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1, flexBasis: 170 },
  wideChoice: { width: 230 },
  columns: { alignItems: "flex-start" },
  column: { flex: 1 },
});
