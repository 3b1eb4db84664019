import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useState, useSyncExternalStore } from "react";
import { engineFor, onAnySnapshot, openEngines } from "../stores/engines";
import { useSession } from "../stores/session";
import { prefixOf } from "../sync/keys";

/**
 * Part of an organization's `{view, online, error}`, by default of the one on screen.
 * A screen that lies under another keeps what it had, and catches up when it is shown again.
 */
export function useSnapshot(select, orgId) {
  const onScreen = useSession((session) => session.orgId);
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notify) => {
      const stops = [onAnySnapshot(() => navigation.isFocused() && notify()), navigation.addListener("focus", notify)];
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

const openViews = () =>
  Object.fromEntries(openEngines().map((engine) => [prefixOf(engine.scope), engine.snapshot().view]));

/** The view of each organization that is open on this device, by its storage prefix. */
export function useOpenViews() {
  const [views, setViews] = useState(openViews);
  useEffect(() => onAnySnapshot(() => setViews(openViews())), []);
  return views;
}
