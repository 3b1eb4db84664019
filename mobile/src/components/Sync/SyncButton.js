import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useIsOffline } from "../../hooks/useSnapshot";
import { IconButton } from "../Common";
import { usePendingCount, useReviewCount } from "./useSyncCounts";

/** Shows the state of sync, and leads to what needs attention. */
export function SyncButton() {
  const { t } = useTranslation();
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
