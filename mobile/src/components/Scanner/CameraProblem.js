import { t } from "../../i18n";
import { Notice } from "../Common";

/** `cause` is denied, unavailable or noBarcode. */
export function CameraProblem({ cause }) {
  return <Notice tone="caution" message={t(`catalog.camera.${cause}`)} />;
}
