import { useEffect } from "react";
import { usePolling } from "../../hooks/usePolling";
import { membershipOf, refreshStatus, switchOrganization, useSession } from "../../stores/session";

const WAITING_POLL_MS = 3000;
const IDLE_POLL_MS = 30_000;

const pendingIn = (memberships) => memberships.filter(({ status }) => status === "pending");

/** The user's waiting join requests. An approval opens its organization, unless the user is already working in one. */
export function useJoinRequests(onScreen) {
  const pending = pendingIn(useSession((session) => session.memberships));
  usePolling(refreshStatus, pending.length ? WAITING_POLL_MS : IDLE_POLL_MS, onScreen);
  useEffect(
    () =>
      useSession.subscribe((session, before) => {
        const approved = pendingIn(before.memberships).find(({ orgId }) => membershipOf(session, orgId));
        if (approved && onScreen && !session.orgId) switchOrganization(approved.orgId);
      }),
    [onScreen],
  );
  return pending;
}
