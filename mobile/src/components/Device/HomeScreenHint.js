import { useTranslation } from "react-i18next";
import { isInIosBrowser } from "../../actions/device";
import { Notice } from "../Common";

/** On an iPhone, asks for the app to be installed before any work is stored in the browser. */
export function HomeScreenHint() {
  const { t } = useTranslation();
  return isInIosBrowser ? <Notice icon="share" message={t("device.homeScreenFirst")} /> : null;
}
