import { useCallback, useSyncExternalStore } from "react";
import { cooldownKey, secondsLeft, useCooldowns } from "../stores/cooldowns";

/** The seconds until another mail of this kind may be sent to an address. */
export function useCooldown(kind, email) {
  const wait = useCooldowns((state) => state.waits[cooldownKey(kind, email)]);
  const everyTick = useCallback(
    (tick) => {
      const timer = wait && setInterval(tick, 250);
      return () => clearInterval(timer);
    },
    [wait],
  );
  return useSyncExternalStore(everyTick, () => secondsLeft(wait, Date.now()));
}
