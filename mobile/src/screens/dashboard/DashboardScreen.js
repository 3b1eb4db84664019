import { canSomewhere } from "@benchstock/domain/permissions.js";
import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, ChoiceField, Notice, Page } from "../../components/Common";
import { useSectionChoice } from "../../hooks/useSectionChoice";
import { useView } from "../../hooks/useSnapshot";
import { figuresOf } from "../../queries/figures";
import { useMembership } from "../../stores/session";
import { joinFacts } from "../../utils/quantities";
import { CategoryCounts } from "./CategoryCounts";
import { Downloading, FirstItem } from "./FirstRun";
import { HeadlineFigures } from "./HeadlineFigures";
import { LatestTransactions } from "./LatestTransactions";
import { PlaceTiles } from "./PlaceTiles";
import { SectionBars } from "./SectionBars";

export function DashboardScreen({ navigation }) {
  const { t } = useTranslation();
  // The whole page is a lot to draw at once, and this lets a tap in between.
  const view = useDeferredValue(useView());
  const membership = useMembership();
  const [chosen, choose] = useState();
  const { section, sectionIds, options } = useSectionChoice(view, chosen);
  if (!membership) return null;

  const isStocked = view.complete && figuresOf(view).items > 0;
  const figures = isStocked && figuresOf(view, sectionIds);
  const reviewCount = view.reviews().length;
  const actions = isStocked && [
    { icon: "maximize", label: t("dashboard.scan"), onPress: () => navigation.navigate("Lookup") },
    canSomewhere(membership, "manageItems") && {
      icon: "plus",
      label: t("dashboard.addItem"),
      onPress: () => navigation.navigate("ItemEditor"),
    },
  ];
  return (
    <Page title={t("common.home")} actions={actions || []}>
      <Banner
        title={membership.orgName}
        subtitle={joinFacts(membership.unitCode, t(`common.roles.${membership.role}`))}
      >
        {isStocked && view.sections().length > 1 && (
          <ChoiceField
            compact
            hideLabel
            label={t("dashboard.section")}
            options={options}
            value={section}
            onChange={choose}
          />
        )}
        {isStocked && <HeadlineFigures figures={figures} section={section} />}
      </Banner>
      {reviewCount > 0 && (
        <Notice
          tone="caution"
          title={t("dashboard.reviews", { count: reviewCount })}
          action={{ label: t("dashboard.review"), onPress: () => navigation.navigate("Reviews") }}
        />
      )}
      {!view.complete && view.loaded && <Downloading />}
      {view.complete && !isStocked && <FirstItem membership={membership} />}
      <PlaceTiles membership={membership} section={section} waiting={view.organization?.pendingMembers} />
      {isStocked && <CategoryCounts counts={figures.byCategory} section={section} />}
      {isStocked && <SectionBars view={view} />}
      {isStocked && <LatestTransactions view={view} section={section} sectionIds={sectionIds} />}
    </Page>
  );
}
