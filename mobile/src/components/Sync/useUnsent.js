import { useCallback } from "react";
import { readOwnUnsent, readUnsent } from "../../actions/unsentWork";
import { useLoad } from "../../hooks/useLoad";
import { useSession } from "../../stores/session";
import { useUnsentRevision } from "../../stores/unsentWork";

/** The queues on this device that hold unsent work, whoever's it is, as `{scope, entries, photos}`. */
export const useUnsent = () => useLoad(readUnsent).data ?? [];

export function useOwnUnsent() {
  const { server, user, memberships } = useSession();
  const revision = useUnsentRevision();
  const read = useCallback(
    () => readOwnUnsent({ server, user, memberships, revision }),
    [server, user, memberships, revision],
  );
  return useLoad(read).data ?? [];
}

export const totalOf = (queues) => queues.reduce((sum, { entries, photos }) => sum + entries.length + photos.length, 0);
