import { addQuantities } from "@benchstock/domain/quantity.js";
import { deliveredFor, stillWanted } from "@benchstock/domain/requests.js";
import { t } from "../i18n";
import { describeOrder } from "./orders";
import { joinFacts } from "./quantities";
import { formatWithPieces } from "./units";

export const nameOfRequest = ({ item, description }) => item?.nomenclature ?? description;

export const amountOfRequest = ({ item }, quantity) =>
  item ? formatWithPieces(quantity, item) : t("requests.amount", { quantity });

/** How far a request has come, beyond what its state says. */
export function describeProgress(view, request) {
  const { state, item, note, answeredByName, orderId, toOrder } = request;
  if (state === "declined") return t("requests.saidBy", { note, name: answeredByName });
  if (state === "in") {
    return joinFacts(
      request.isStocked && item.location && t("inventory.binNamed", item),
      answeredByName && t(note ? "requests.saidBy" : "requests.saidInBy", { note, name: answeredByName }),
    );
  }
  const [delivered, dueIn] = [deliveredFor(request), addQuantities(stillWanted(request), -toOrder)];
  return joinFacts(
    delivered > 0 && t("requests.partIn", { quantity: amountOfRequest(request, delivered) }),
    dueIn > 0 && toOrder > 0 && t("reorder.dueIn", { quantity: amountOfRequest(request, dueIn) }),
    orderId && describeOrder(view.state.order(orderId)),
  );
}
