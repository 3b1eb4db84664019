import { useTranslation } from "react-i18next";
import { Notice } from "../Common";
import { totalOf, useUnsent } from "./useUnsent";

export function WaitingOnDevice() {
  const { t } = useTranslation();
  const count = totalOf(useUnsent());
  return count ? <Notice tone="caution" icon="clock" message={t("queue.waitingOnDevice", { count })} /> : null;
}
