import { useTranslation } from "react-i18next";
import { Notice } from "../Common";
import { totalOf, useOwnUnsent } from "./useUnsent";

export function UnsentWarning() {
  const { t } = useTranslation();
  const count = totalOf(useOwnUnsent());
  return count ? <Notice tone="caution" message={t("queue.unsentWarning", { count })} /> : null;
}
