import { useCallback, useState } from "react";
import { usePolling } from "./usePolling";

const MINUTE_MS = 60_000;
const thisMinute = () => Math.floor(Date.now() / MINUTE_MS);

/** Draws its screen again as the minutes pass, for what time alone changes, such as a loan that falls due. */
export function useMinute() {
  const [minute, setMinute] = useState(thisMinute);
  usePolling(
    useCallback(async () => setMinute(thisMinute()), []),
    MINUTE_MS / 4,
  );
  return minute;
}
