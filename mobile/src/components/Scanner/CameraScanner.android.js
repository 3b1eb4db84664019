import { useState } from "react";
import { t } from "../../i18n";
import { Button, Text } from "../Common";
import { scanFromPhoto } from "../../platform/barcodePhoto";
import { CameraProblem } from "./CameraProblem";

/** Android's live scanner is ML Kit, which reports to Google. So this takes a still and decodes it on the phone. */
export function CameraScanner({ onScan }) {
  const [cause, setCause] = useState();

  async function scan() {
    const { payload, problem } = await scanFromPhoto().catch(() => ({ problem: "unavailable" }));
    setCause(problem);
    if (payload) onScan(payload);
  }

  return (
    <>
      <Text tone="quiet">{t("catalog.camera.takeHint")}</Text>
      {!!cause && <CameraProblem cause={cause} />}
      <Button icon="camera" label={t("catalog.camera.take")} onPress={scan} />
    </>
  );
}
