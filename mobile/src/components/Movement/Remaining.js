import { rowOfEffect } from "@benchstock/domain/changes/index.js";
import { t } from "../../i18n";
import { describeOutcome } from "../../utils/outcome";
import { formatWithPieces } from "../../utils/units";
import { Caption, Fill, Row, Text } from "../Common";
import { LowStockPill } from "../Inventory/ItemPills";

/** The stock that will remain, and whatever else will result, from a preview's `{effect}` or `{refusal}`. */
export function Remaining({ item, preview }) {
  const after = preview?.effect && rowOfEffect(preview.effect, "item", item.id);
  const isShort = preview?.refusal?.code === "insufficient_stock";
  const needsLead = preview?.refusal?.code === "forbidden" && !!preview.refusal.details?.quantity;
  const outcome = after && describeOutcome(item, preview.effect);
  const quantity = formatWithPieces((after ?? item).quantity, item);
  return (
    <Row role="status" aria-live="polite" style={{ minHeight: 24 }}>
      <Fill>
        <Text variant="label" tone={isShort || needsLead ? "bad" : "text"}>
          {needsLead
            ? t("queue.lessNeedsLead")
            : t(`inventory.movement.${after ? "after" : isShort ? "short" : "now"}`, { quantity })}
        </Text>
        {!!outcome && <Caption tone="caution">{outcome}</Caption>}
      </Fill>
      {after && <LowStockPill item={after} />}
    </Row>
  );
}
