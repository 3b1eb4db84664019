import { t } from "../../i18n";
import { Notice } from "../Common";
import { totalOf, useOwnUnsent } from "./useUnsent";

export function UnsentWarning() {
  const count = totalOf(useOwnUnsent());
  return count ? <Notice tone="caution" message={t("queue.unsentWarning", { count })} /> : null;
}
