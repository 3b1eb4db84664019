import { isLow } from "@benchstock/domain/items.js";
import { t } from "../../i18n";
import { Pill } from "../Common";

// Every row of a list has these and few show them, so they use no hook.

export function PendingPill({ row }) {
  return row.pending ? <Pill tone="caution" icon="clock" label={t("queue.pendingPill")} /> : null;
}

export function LowStockPill({ item }) {
  return isLow(item) ? <Pill tone="bad" icon="trending-down" label={t("inventory.lowStock")} /> : null;
}
