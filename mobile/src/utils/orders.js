import { stillDue } from "@benchstock/domain/orders.js";
import { t } from "../i18n";
import { formatDate } from "./dates";
import { formatQuantity, joinFacts } from "./quantities";

export const describeOrder = ({ documentNumber, orderedAt }) =>
  joinFacts(documentNumber, t("reorder.orderedOn", { day: formatDate(orderedAt) }));

export const stillDueOf = (order, { unitOfIssue }) =>
  t(order.received ? "reorder.partDueIn" : "reorder.dueIn", {
    quantity: formatQuantity(stillDue(order), unitOfIssue),
    ordered: order.quantity,
  });
