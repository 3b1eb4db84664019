import { losesAny } from "@benchstock/domain/changes/countPlan.js";
import { missingSerials, unexpectedSerials } from "@benchstock/domain/counts/ticks.js";
import { addQuantities } from "@benchstock/domain/quantity.js";
import { t } from "../i18n";
import { formatDateTime } from "./dates";
import { formatQuantity, joinFacts } from "./quantities";

/** An item or a count's line, so that two with one nomenclature can be told apart. */
export const nameInCount = ({ nomenclature, shopName, partNumber }) => joinFacts(nomenclature, shopName, partNumber);

/** Such as "Shift check" or "Count of bins A-1 to A-9". */
export const nameOfCount = ({ scope, category, fromBin, toBin }) =>
  t(`counts.names.${fromBin && fromBin === toBin ? "bin" : scope}`, {
    fromBin,
    toBin,
    category: category && t(`inventory.categories.${category}`),
  });

const serialsThat = (key, serials) =>
  serials.length > 0 && t(key, { serials: serials.map(({ serialNumber }) => serialNumber).join(", ") });

/** How a line differs, in words; empty if it does not. */
export function describeDifference(line) {
  const { difference, unitOfIssue } = line;
  return joinFacts(
    difference !== 0 &&
      t(difference < 0 ? "counts.short" : "counts.over", {
        quantity: formatQuantity(Math.abs(difference), unitOfIssue),
      }),
    serialsThat("counts.notSeen", missingSerials(line)),
    serialsThat("counts.notExpected", unexpectedSerials(line)),
  );
}

/** What posting a line will do, from its plan. */
export function describePlan(plan) {
  const isLeftOver = plan.left?.some(([, quantity]) => quantity > 0);
  const steps = {
    found: plan.finds?.length > 0,
    lost: losesAny(plan),
    [plan.isExtra && plan.adjusted > 0 ? "extra" : "adjusted"]: !!plan.adjusted,
    [isLeftOver ? "left" : "recount"]: plan.result === "recount",
  };
  const keys = Object.keys(steps).filter((key) => steps[key]);
  return joinFacts(...(keys.length ? keys : [plan.result]).map((key) => t(`counts.willBe.${key}`)));
}

export const describeLastCount = (time) =>
  time ? t("counts.lastCounted", { time: formatDateTime(time) }) : t("counts.neverCounted");

/** The figure that an adjustment says was counted, if it is a count. Release 0.1.0 gave it as a difference. */
export const countedIn = ({ counted, expected, quantity }) =>
  counted ?? (expected == null ? null : addQuantities(expected, quantity));
