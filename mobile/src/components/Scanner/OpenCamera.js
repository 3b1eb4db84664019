import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { CameraScanner } from "./CameraScanner";

const OUT_OF_SIGHT_MS = 1200;

/** A camera that stays on between scans. It sees a label in every frame, so one counts again only after it was away. */
export function OpenCamera({ onScan }) {
  const [lastSeen] = useState(() => new Map());
  function see(payload) {
    const isNew = !(Math.abs(Date.now() - lastSeen.get(payload)) < OUT_OF_SIGHT_MS);
    lastSeen.set(payload, Date.now());
    if (isNew) onScan(payload);
  }
  return useIsFocused() && <CameraScanner height={170} onScan={see} />;
}
