import { useEffect, useState } from "react";
import { usePolling } from "../../hooks/usePolling";
import { membershipOf, refreshStatus, switchOrganization, useSession } from "../../stores/session";

const WAITING_POLL_MS = 3000;
const IDLE_POLL_MS = 30_000;

const pendingIn = (session) => session.memberships.filter((membership) => membership.status === "pending");
const isPending = ({ orgId }, requests) => requests.some((request) => request.orgId === orgId);

/** Watches the user's join requests. An approval opens its organization, unless the user is already working in one. */
export function useJoinRequests(onScreen) {
  const pending = pendingIn({ memberships: useSession((session) => session.memberships) });
  const [declined, setDeclined] = useState([]);
  usePolling(refreshStatus, pending.length ? WAITING_POLL_MS : IDLE_POLL_MS, onScreen);
  useEffect(
    () =>
      useSession.subscribe((session, before) => {
        const answered = pendingIn(before).filter((request) => !isPending(request, pendingIn(session)));
        if (answered.length === 0) return;
        const approved = answered.find(({ orgId }) => membershipOf(session, orgId));
        setDeclined(answered.filter(({ orgId }) => !membershipOf(session, orgId)));
        if (approved && onScreen && !session.orgId) switchOrganization(approved.orgId);
      }),
    [onScreen],
  );
  return { pending, declined: declined.filter((request) => !isPending(request, pending)) };
}
