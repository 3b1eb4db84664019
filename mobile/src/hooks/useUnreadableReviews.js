import { useIsFocused } from "@react-navigation/native";
import { useCallback } from "react";
import { unreadableReviews } from "../queries/figures";
import { useSession } from "../stores/session";
import { keyOf, summarizeEach, useSavedSummaries } from "../stores/summaries";
import { usePolling } from "./usePolling";

const REFRESH_MS = 30_000;

/** How many open reviews of some sections, or of all, this member may not read. Only the server knows of those. */
export function useUnreadableReviews(sectionIds, isWanted = true) {
  const orgId = useSession((session) => session.orgId);
  const ask = useCallback(() => summarizeEach([orgId]), [orgId]);
  usePolling(ask, REFRESH_MS, useIsFocused() && isWanted);
  return useSavedSummaries(({ saved }) => (isWanted ? unreadableReviews(saved[keyOf(orgId)], sectionIds) : 0));
}
