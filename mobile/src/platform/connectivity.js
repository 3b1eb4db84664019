import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

const listeners = new Set();
const hint = () => listeners.forEach((listener) => listener());
let stopListening;

/** NetInfo probes an outside address unless told otherwise, and forgets its listeners when it is configured. */
export function watchServer(server) {
  stopListening?.();
  NetInfo.configure({
    reachabilityUrl: `${server}/api/health`,
    reachabilityShouldRun: () => !!server,
    useNativeReachability: false,
  });
  stopListening = NetInfo.addEventListener(hint);
}

AppState.addEventListener("change", (state) => state === "active" && hint());

/** Calls `listener` when it is worth trying the server now. Only an answer says whether we are online. */
export function onConnectivityHint(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
