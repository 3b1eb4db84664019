import { t } from "../../i18n";
import { Notice } from "../Common";
import { totalOf, useUnsent } from "./useUnsent";

export function WaitingOnDevice() {
  const count = totalOf(useUnsent());
  return count ? <Notice tone="caution" icon="clock" message={t("queue.waitingOnDevice", { count })} /> : null;
}
