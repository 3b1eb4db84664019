import { useNavigation } from "@react-navigation/native";
import { useIsOffline } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { IconButton } from "../Common";
import { usePendingCount, useReviewCount } from "./useSyncCounts";

/** Shows the state of sync, and leads to what needs attention. */
export function SyncButton() {
  const navigation = useNavigation();
  const pending = usePendingCount();
  const reviews = useReviewCount();
  const isOffline = useIsOffline();
  return (
    <IconButton
      icon={isOffline ? "cloud-off" : pending ? "upload-cloud" : "cloud"}
      label={t("queue.status", { pending, reviews })}
      count={reviews}
      onPress={() => navigation.navigate(reviews ? "Reviews" : "Pending")}
    />
  );
}
