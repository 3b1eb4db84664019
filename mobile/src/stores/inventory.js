import { useNavigation } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";
import { engineFor, useSnapshots } from "./engines";
import { useSession } from "./session";

export const currentEngine = () => engineFor(useSession.getState().orgId);

/**
 * Part of an organization's `{view, online, error}`, by default of the one on screen.
 * A screen that lies under another keeps what it had, and catches up when it is shown again.
 */
export function useSnapshot(select, orgId) {
  const onScreen = useSession((session) => session.orgId);
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notify) => {
      const stops = [
        useSnapshots.subscribe(() => navigation.isFocused() && notify()),
        navigation.addListener("focus", notify),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => select(engineFor(orgId ?? onScreen).snapshot()));
}

/** The server's rows with the queue laid over them; `sync/view.js` lists what it offers. */
export const useView = (orgId) => useSnapshot(({ view }) => view, orgId);

/** Whether our server failed to answer the last try. */
export const useIsOffline = () => useSnapshot(({ online }) => online === false);

/** Pulls now, for a screen that has changed something outside the queue. */
export const syncNow = () => currentEngine().wake();
