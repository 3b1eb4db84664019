import { MAX_PAYLOAD } from "@benchstock/domain/barcodes.js";
import { useState } from "react";
import { Dialog, Fill, IconButton, Row, SearchField } from "../../components/Common";
import { CameraScanner } from "../../components/Scanner/CameraScanner";
import { useHandheldScanner } from "../../components/Scanner/useHandheldScanner";
import { t } from "../../i18n";
import { lookUp } from "../../queries/lookup";

/** Takes typed text, or a scan from the camera or from a handheld scanner, whose Enter must not press a row's button. */
export function ScanBar({ view, onScan, style }) {
  const [typed, setTyped] = useState("");
  const [isScanning, setScanning] = useState(false);

  const { watch, catcher } = useHandheldScanner({ onScan, isWanted: (text) => !!lookUp(view, text).target });

  function submit(text) {
    setScanning(false);
    setTyped("");
    if (text.trim()) onScan(text);
  }

  return (
    <Row gap="sm" style={style}>
      <Fill>
        <SearchField
          label={t("counts.scan.field")}
          maxLength={MAX_PAYLOAD}
          blurOnSubmit={false}
          {...watch({
            value: typed,
            onChange: setTyped,
            onSubmitEditing: ({ nativeEvent }) => submit(nativeEvent.text),
          })}
        />
      </Fill>
      <IconButton icon="camera" label={t("catalog.camera.open")} onPress={() => setScanning(true)} />
      {catcher}
      <Dialog visible={isScanning} title={t("catalog.camera.open")} onClose={() => setScanning(false)}>
        <CameraScanner onScan={submit} />
      </Dialog>
    </Row>
  );
}
