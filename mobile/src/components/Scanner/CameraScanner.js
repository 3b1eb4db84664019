import { CameraView, useCameraPermissions } from "expo-camera";
import { useState } from "react";
import { t } from "../../i18n";
import { Spinner, Text } from "../Common";
import { radius } from "../../styles/tokens";
import { CameraProblem } from "./CameraProblem";

const SETTINGS = { barcodeTypes: ["code39", "code128", "pdf417", "datamatrix", "qr"] };
const preview = { borderRadius: radius.control, overflow: "hidden" };

/** Scans on iOS, with the system's decoder. Android and the web have twins of this file. */
export function CameraScanner({ onScan, height = 300 }) {
  const [permission] = useCameraPermissions({ request: true });
  const [hasFailed, setHasFailed] = useState(false);
  if (!permission || permission.status === "undetermined") return <Spinner />;
  if (!permission.granted || hasFailed) return <CameraProblem cause={hasFailed ? "unavailable" : "denied"} />;
  return (
    <>
      <CameraView
        style={[preview, { height }]}
        barcodeScannerSettings={SETTINGS}
        onBarcodeScanned={({ data }) => onScan(data)}
        onMountError={() => setHasFailed(true)}
      />
      <Text tone="quiet">{t("catalog.camera.aim")}</Text>
    </>
  );
}
