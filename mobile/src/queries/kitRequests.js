import { idFrom } from "@benchstock/domain/ids.js";
import { can } from "@benchstock/domain/permissions.js";
import { formatStockNumber } from "@benchstock/domain/stockNumber.js";
import { joinFacts } from "../utils/quantities";
import { listRequests } from "./requests.js";

const LONGEST_NAME = 110;

/** Components are not stock, so one is requested by a description, which also tells its request from others. */
export const descriptionOf = ({ serial, component }) =>
  joinFacts(component.nomenclature.slice(0, LONGEST_NAME), formatStockNumber(component), serial.serialNumber);

export function requestsForShortage(view, shortage) {
  const wanted = descriptionOf(shortage);
  return listRequests(view, [shortage.item.sectionId]).filter(({ description }) => description === wanted);
}

/** The changes that end a shortage's requests once a fill leaves none of it, so that it is not ordered again. */
export function requestsEndedBy(view, shortage, fill, note) {
  if (fill.quantity < shortage.component.short) return [];
  return requestsForShortage(view, shortage).flatMap(({ id: requestId, userId, sectionId }) => {
    const about = { clientId: idFrom(fill.clientId, requestId), requestId };
    if (userId === view.actor.userId) return { ...about, kind: "request.close" };
    return can(view.actor, "order", sectionId) ? { ...about, kind: "request.answer", result: "in", note } : [];
  });
}
