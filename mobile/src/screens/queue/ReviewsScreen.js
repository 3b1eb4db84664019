import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { Banner, EmptyState, ListPage, SmallButton } from "../../components/Common";
import { ReviewScope } from "../../components/Sync/ReviewScope";
import { ownRefusalIds, usePendingCount } from "../../components/Sync/useSyncCounts";
import { ALL, useSectionChoice } from "../../hooks/useSectionChoice";
import { useView } from "../../hooks/useSnapshot";
import { useUnreadableReviews } from "../../hooks/useUnreadableReviews";
import { t } from "../../i18n";
import { listReviews } from "../../queries/reviews";
import { markReviewsSeen } from "../../stores/seenReviews";
import { DismissDialog } from "./DismissDialog";
import { RefusedHereCard, ReviewCard } from "./ReviewCard";

const idOf = (row) => row.id ?? row.change.clientId;

export function ReviewsScreen({ navigation, route }) {
  const view = useView();
  const pendingCount = usePendingCount();
  const [dismissing, setDismissing] = useState(null);
  useFocusEffect(useCallback(() => markReviewsSeen(ownRefusalIds(view)), [view]));
  const choice = useSectionChoice(view, route.params?.section ?? ALL);
  const rows = listReviews(view, choice.sectionIds);
  const unreadable = useUnreadableReviews(choice.sectionIds, view.actor.role !== "admin");
  // The list reuses its rows, and a card holds the id of its own resend.
  const renderRow = ({ item: row, index }) =>
    row.outcome ? (
      <RefusedHereCard key={idOf(row)} view={view} entry={row} />
    ) : (
      <ReviewCard key={idOf(row)} view={view} review={row} isFirst={index === 0} onDismiss={setDismissing} />
    );
  return (
    <>
      <ListPage
        title={t("queue.reviewsTitle")}
        data={rows}
        keyExtractor={idOf}
        renderItem={renderRow}
        actions={[
          {
            icon: "archive",
            variant: "secondary",
            label: t("loans.reviews.title"),
            onPress: () => navigation.navigate("SettledReviews"),
          },
        ]}
        empty={
          unreadable === 0 ? (
            <EmptyState
              icon="check-circle"
              tone="good"
              title={t("queue.noReviews.title")}
              message={t("queue.noReviews.message")}
            />
          ) : null
        }
      >
        {rows.length > 0 && (
          <Banner slim title={t("queue.reviewCount", { count: rows.length })} subtitle={t("queue.reviewsIntro")} />
        )}
        <ReviewScope choice={choice} unreadable={unreadable} />
        {pendingCount > 0 && (
          <SmallButton
            icon="clock"
            label={t("queue.pendingCount", { count: pendingCount })}
            onPress={() => navigation.navigate("Pending")}
          />
        )}
      </ListPage>
      {dismissing && <DismissDialog review={dismissing} onClose={() => setDismissing(null)} />}
    </>
  );
}
