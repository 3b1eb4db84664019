import { correctionOf } from "@benchstock/domain/changes/reviews.js";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { Card, EmptyState, ListPage, Notice, Text } from "../../components/Common";
import { useView } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { listSettledReviews } from "../../queries/reviews";
import { markDismissalsRead } from "../../stores/readDismissals";
import { formatDateTime } from "../../utils/dates";
import { joinFacts } from "../../utils/quantities";
import { aboutOf, Attempt } from "./ReviewCard";

function SettledCard({ view, review }) {
  const { state, settledByName: name, settledNote, deletedAt } = review;
  const correction = correctionOf(review);
  const itemId = correction?.itemId ?? review.itemId;
  const otherItem = itemId !== review.itemId && view.item(itemId)?.nomenclature;
  return (
    <Card title={review.nomenclature ?? t("queue.unknownItem")}>
      <Notice
        tone={state === "dismissed" ? "caution" : "good"}
        title={t(`loans.reviews.${state}`, { name })}
        message={joinFacts(state === "dismissed" && settledNote, formatDateTime(deletedAt))}
      />
      <Attempt
        view={view}
        {...review}
        label={t("queue.refused")}
        tone="quiet"
        about={aboutOf(view, review, review.change)}
      />
      {correction && (
        <Attempt
          view={view}
          label={joinFacts(t("queue.recorded"), otherItem)}
          change={correction}
          userName={name}
          about={aboutOf(view, { itemId }, correction)}
        />
      )}
    </Card>
  );
}

/** The reviews that were dismissed or corrected: a member's own, and for a lead those of their sections. */
export function SettledReviewsScreen() {
  const view = useView();
  useFocusEffect(useCallback(() => void markDismissalsRead(view), [view]));
  return (
    <ListPage
      title={t("loans.reviews.title")}
      tabIndex={0}
      data={listSettledReviews(view)}
      renderItem={({ item: review }) => <SettledCard view={view} review={review} />}
      empty={<EmptyState icon="archive" message={t("loans.reviews.empty")} />}
    >
      <Text tone="quiet">{t("loans.reviews.about")}</Text>
    </ListPage>
  );
}
