import { stillDue } from "@benchstock/domain/orders.js";
import { addQuantities, typedQuantitySchema } from "@benchstock/domain/quantity.js";
import * as v from "valibot";
import { t } from "../../i18n";
import { formatQuantity } from "../../utils/quantities";
import { Notice } from "../Common";

/** What a receipt of the `typed` quantity will leave of its order. */
export function OrderOutcome({ order, item, typed }) {
  const { success, output } = v.safeParse(typedQuantitySchema, typed);
  if (!success || !output || order?.state !== "open") return null;
  const left = addQuantities(stillDue(order), -output);
  const text = left > 0 ? "leaves" : left < 0 ? "exceeds" : "fills";
  const quantity = formatQuantity(Math.abs(left), item.unitOfIssue);
  return (
    <Notice tone={left < 0 ? "caution" : "accent"} icon="truck" message={t(`reorder.outcome.${text}`, { quantity })} />
  );
}
