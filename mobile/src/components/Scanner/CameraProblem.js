import { useTranslation } from "react-i18next";
import { Notice } from "../Common";

/** `cause` is denied, unavailable or noBarcode. */
export function CameraProblem({ cause }) {
  const { t } = useTranslation();
  return <Notice tone="caution" message={t(`catalog.camera.${cause}`)} />;
}
