import { FIRST_TIME_PATH } from "@benchstock/domain/firstTime.js";
import { useState } from "react";
import { Linking } from "react-native";
import { t } from "../../i18n";
import { reloadApp } from "../../platform/offlineShell";
import { useDevice } from "../../stores/device";
import { useHasUnsavedInput } from "../../stores/unsavedInput";
import { Strip } from "../Sync/Strip";
import { ErasureDialog } from "./ErasureDialog";

/** What a browser has to tell. `hasWaitingWork` is for work that cannot be sent now. */
export function DeviceStrips({ hasWaitingWork }) {
  const { hasUpdate, mayBeErased, needsSetUp } = useDevice();
  // A reload would lose what is typed.
  const isTyping = useHasUnsavedInput(hasUpdate);
  const [isExplaining, setIsExplaining] = useState(false);
  return (
    <>
      {needsSetUp && (
        <Strip
          tone="caution"
          icon="alert-triangle"
          message={t("device.needsSetUp")}
          onPress={() => Linking.openURL(FIRST_TIME_PATH)}
        />
      )}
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
