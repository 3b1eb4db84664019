import { addressInCode } from "@benchstock/domain/firstTime.js";
import { useState } from "react";
import { t } from "../../i18n";
import { asksForServer } from "../../platform/serverAddress";
import { Dialog, FormText, IconButton, Notice } from "../Common";
import { CameraScanner } from "../Scanner/CameraScanner";

function ServerScanner({ onAddress, onClose }) {
  const [isOtherCode, setIsOtherCode] = useState(false);

  function take(payload) {
    const address = addressInCode(payload);
    if (address) onAddress(address);
    else setIsOtherCode(true);
  }

  return (
    <Dialog title={t("auth.server.scan")} onClose={onClose}>
      {isOtherCode && <Notice tone="caution" message={t("auth.server.otherCode")} />}
      <CameraScanner onScan={take} />
    </Dialog>
  );
}

/** The server's address, typed or scanned from its poster. A browser knows it already. */
export function ServerField({ form }) {
  const [isScanning, setIsScanning] = useState(false);
  if (!asksForServer) return null;

  function fillIn(address) {
    form.setValue("server", address);
    setIsScanning(false);
  }

  return (
    <>
      <FormText
        form={form}
        name="server"
        label={t("auth.server.label")}
        hint={t("auth.server.hint")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          <IconButton plain icon="maximize" label={t("auth.server.scan")} onPress={() => setIsScanning(true)} />
        }
      />
      {isScanning && <ServerScanner onAddress={fillIn} onClose={() => setIsScanning(false)} />}
    </>
  );
}
