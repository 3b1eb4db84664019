import { stillDue } from "@benchstock/domain/orders.js";
import { i18n } from "../i18n";
import { formatDate } from "./dates";
import { formatQuantity, joinFacts } from "./quantities";

export const describeOrder = ({ documentNumber, orderedAt }) =>
  joinFacts(documentNumber, i18n.t("reorder.orderedOn", { day: formatDate(orderedAt) }));

export const stillDueOf = (order, { unitOfIssue }) =>
  i18n.t(order.received ? "reorder.partDueIn" : "reorder.dueIn", {
    quantity: formatQuantity(stillDue(order), unitOfIssue),
    ordered: order.quantity,
  });
