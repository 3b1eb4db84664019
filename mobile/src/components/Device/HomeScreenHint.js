import { isInIosBrowser } from "../../actions/device";
import { t } from "../../i18n";
import { Notice } from "../Common";

/** On an iPhone, asks for the app to be installed before any work is stored in the browser. */
export function HomeScreenHint() {
  return isInIosBrowser ? <Notice icon="share" message={t("device.homeScreenFirst")} /> : null;
}
