import { isLow } from "@benchstock/domain/items.js";
import { useTranslation } from "react-i18next";
import { Pill } from "../Common";

export function PendingPill({ row }) {
  const { t } = useTranslation();
  return row.pending ? <Pill tone="caution" icon="clock" label={t("queue.pendingPill")} /> : null;
}

export function LowStockPill({ item }) {
  const { t } = useTranslation();
  return isLow(item) ? <Pill tone="bad" icon="trending-down" label={t("inventory.lowStock")} /> : null;
}
