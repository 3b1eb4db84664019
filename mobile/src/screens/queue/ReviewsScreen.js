import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, EmptyState, ListPage } from "../../components/Common";
import { ownRefusalIds, usePendingCount } from "../../components/Sync/useSyncCounts";
import { useView } from "../../hooks/useSnapshot";
import { markReviewsSeen } from "../../stores/seenReviews";
import { DismissDialog } from "./DismissDialog";
import { RefusedHereCard, ReviewCard } from "./ReviewCard";

const idOf = (row) => row.id ?? row.change.clientId;

export function ReviewsScreen({ navigation }) {
  const { t } = useTranslation();
  const view = useView();
  const pendingCount = usePendingCount();
  const [dismissing, setDismissing] = useState(null);
  useFocusEffect(useCallback(() => markReviewsSeen(ownRefusalIds(view)), [view]));
  const rows = [...view.refusedHereOnly, ...view.reviews()];
  // The list reuses its rows, and a card holds the id of its own resend.
  const renderRow = ({ item: row }) =>
    row.outcome ? (
      <RefusedHereCard key={idOf(row)} view={view} entry={row} />
    ) : (
      <ReviewCard key={idOf(row)} view={view} review={row} onDismiss={setDismissing} />
    );
  return (
    <>
      <ListPage
        title={t("queue.reviewsTitle")}
        data={rows}
        keyExtractor={idOf}
        renderItem={renderRow}
        empty={
          <EmptyState
            icon="check-circle"
            tone="good"
            title={t("queue.noReviews.title")}
            message={t("queue.noReviews.message")}
          />
        }
      >
        {rows.length > 0 && (
          <Banner slim title={t("queue.reviewCount", { count: rows.length })} subtitle={t("queue.reviewsIntro")} />
        )}
        {pendingCount > 0 && (
          <Button
            compact
            variant="secondary"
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
