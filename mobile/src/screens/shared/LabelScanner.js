import { useState } from "react";
import { Button, Notice } from "../../components/Common";
import { OpenCamera } from "../../components/Scanner/OpenCamera";
import { useHandheldScanner } from "../../components/Scanner/useHandheldScanner";
import { t } from "../../i18n";
import { clerkWithLabel } from "../../queries/clerks";
import { currentEngine } from "../../stores/engines";

const always = () => true;

/** Picks a clerk by their own label, from a handheld scanner or the camera. */
export function LabelScanner({ clerks, onChoose }) {
  const [isCameraOn, setCameraOn] = useState(false);
  const [hasMissed, setMissed] = useState(false);
  function onScan(payload) {
    const engine = currentEngine();
    const clerk = clerkWithLabel(engine.snapshot().view, { orgId: engine.scope.orgId, clerks }, payload);
    setMissed(!clerk);
    if (clerk) onChoose(clerk);
  }
  const { catcher } = useHandheldScanner({ onScan, isWanted: always });
  return (
    <>
      {catcher}
      {hasMissed && <Notice tone="caution" message={t("shared.lock.notAClerk")} />}
      {isCameraOn && <OpenCamera onScan={onScan} />}
      <Button
        variant="secondary"
        icon={isCameraOn ? "x" : "maximize"}
        label={t(isCameraOn ? "shared.lock.closeCamera" : "shared.lock.scan")}
        onPress={() => setCameraOn(!isCameraOn)}
      />
    </>
  );
}
