import { useState } from "react";
import { useTranslation } from "react-i18next";
import { reloadApp } from "../../platform/offlineShell";
import { useDevice } from "../../stores/device";
import { useHasUnsavedInput } from "../../stores/unsavedInput";
import { Strip } from "../Sync/Strip";
import { ErasureDialog } from "./ErasureDialog";

/** What a browser has to tell. `hasWaitingWork` is for work that cannot be sent now. */
export function DeviceStrips({ hasWaitingWork }) {
  const { t } = useTranslation();
  const { hasUpdate, mayBeErased } = useDevice();
  // A reload would lose what is typed.
  const isTyping = useHasUnsavedInput(hasUpdate);
  const [isExplaining, setIsExplaining] = useState(false);
  return (
    <>
      {mayBeErased && hasWaitingWork && (
        <Strip tone="accent" icon="shield" message={t("device.erasure.strip")} onPress={() => setIsExplaining(true)} />
      )}
      {hasUpdate && !isTyping && (
        <Strip tone="accent" icon="download" message={t("device.update")} onPress={reloadApp} />
      )}
      {isExplaining && <ErasureDialog onClose={() => setIsExplaining(false)} />}
    </>
  );
}
