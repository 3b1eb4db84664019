import { useEffect, useEffectEvent, useRef, useState } from "react";
import { t } from "../../i18n";
import { Text } from "../Common";
import { scanFromVideo } from "../../platform/barcodeVideo.web";
import { radius } from "../../styles/tokens";
import { CameraProblem } from "./CameraProblem";

const preview = { width: "100%", objectFit: "cover", borderRadius: radius.control };

export function CameraScanner({ onScan, height = 300 }) {
  const video = useRef(null);
  const [cause, setCause] = useState();
  const report = useEffectEvent(onScan);
  useEffect(() => {
    const closing = new AbortController();
    scanFromVideo(video.current, closing.signal, (payload) => report(payload)).catch((error) =>
      setCause(error.name === "NotAllowedError" ? "denied" : "unavailable"),
    );
    return () => closing.abort();
  }, []);
  if (cause) return <CameraProblem cause={cause} />;
  return (
    <>
      <video ref={video} muted playsInline aria-hidden style={{ ...preview, height }} />
      <Text tone="quiet">{t("catalog.camera.aim")}</Text>
    </>
  );
}
