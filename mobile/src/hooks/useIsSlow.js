import { useEffect, useState } from "react";

/** Whether some work has gone on for `afterMs`. Most is over sooner, and a spinner would only flash. */
export function useIsSlow(isWorking, afterMs) {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    if (!isWorking) return;
    const timer = setTimeout(setSlow, afterMs, true);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [isWorking, afterMs]);
  return isWorking && isSlow;
}
