import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { useShallow } from "zustand/react/shallow";
import { useIsOffline, useOpenViews } from "../../../hooks/useSnapshot";
import { engineFor } from "../../../stores/engines";
import { isActive, useSession } from "../../../stores/session";
import { keyOf } from "../../../stores/summaries";

const REFRESH_MS = 60_000;

/** A value that changes whenever the server should be asked again. */
function useRound() {
  const [count, setCount] = useState(0);
  const retry = useCallback(() => setCount((last) => last + 1), []);
  const isFocused = useIsFocused();
  useEffect(() => {
    const timer = isFocused ? setInterval(retry, REFRESH_MS) : undefined;
    return () => clearInterval(timer);
  }, [isFocused, retry]);
  return [`${count} ${useIsOffline()}`, retry];
}

/**
 * The `orgIds` that have admitted the user, and the `round` in which to ask them.
 *
 * `describeEach(answers, onDevice, saved)` gives each membership with `{data, error, asOf}`. The data is the server's
 * answer, or `onDevice(view, last)`, or what was `saved`, and has `asOf` when it may be behind. The device's stands in
 * until the server answers and while changes wait to be sent. It always serves the organization on screen, where it is
 * the fresher.
 */
export function useOrganizations() {
  const memberships = useSession((session) => session.memberships).filter(isActive);
  const orgIds = useSession(useShallow((session) => session.memberships.filter(isActive).map(({ orgId }) => orgId)));
  const currentId = useSession((session) => session.orgId);
  const [round, retry] = useRound();
  const isOffline = useIsOffline();
  const views = useOpenViews();

  const describeEach = (answers, onDevice, saved = {}) =>
    memberships.map((membership) => {
      const { orgId } = membership;
      const { data, error } = answers[orgId] ?? {};
      if (error?.code === "not_a_member") return { membership, error };
      const view = views[keyOf(orgId)];
      const isCurrent = orgId === currentId;
      const about = { membership, error, isCurrent };
      const last = data ?? saved[keyOf(orgId)];
      if (view?.complete && (isCurrent || !data || view.pending.length > 0)) {
        const isFresh = isCurrent && !isOffline && !error;
        return { ...about, data: onDevice(view, last), asOf: isFresh ? undefined : engineFor(orgId).syncedAt() };
      }
      return last && !data ? { ...about, data: last, asOf: last.at } : { ...about, data };
    });

  return { orgIds, round, retry, describeEach };
}
