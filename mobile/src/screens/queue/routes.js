import { Pill } from "../../components/Common";
import { useReviewCount } from "../../components/Sync/useSyncCounts";
import { PendingScreen } from "./PendingScreen";
import { ReviewsScreen } from "./ReviewsScreen";
import { SettledReviewsScreen } from "./SettledReviewsScreen";

function ReviewBadge() {
  const count = useReviewCount();
  return count ? <Pill tone="bad" label={String(count)} /> : null;
}

export default [
  { name: "Pending", path: "pending", getComponent: () => PendingScreen },
  { name: "SettledReviews", path: "reviews/settled", getComponent: () => SettledReviewsScreen },
  {
    name: "Reviews",
    path: "reviews",
    getComponent: () => ReviewsScreen,
    menu: { icon: "alert-circle", label: "queue.reviewsTitle", order: 40, Badge: ReviewBadge },
  },
];
