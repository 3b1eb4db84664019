/** Requests among everything else that people do. Receipts and transfers answer them by the way. */
import { applyOne } from "../backend/services/changes/applyOne.js";

/** A run is too short to make and answer a request often, so it finds some. */
export const beginRequests = (services, member, { id: itemId, sectionId }) =>
  applyOne(services, member, { kind: "request.create", itemId, sectionId, quantity: 1 });

function ask({ random, item, sectionIds }) {
  const what = random.chance(0.7) ? { itemId: item.id } : { description: "Something new" };
  const sectionId = random.chance(0.8) ? item.sectionId : random.pick(sectionIds);
  return { kind: "request.create", sectionId, quantity: random.between(1, 3), ...what };
}

function request(scene) {
  const { random, view, item } = scene;
  const kept = view.all("requests").filter(({ deletedAt }) => !deletedAt);
  const own = random.pick(kept.filter(({ userId }) => userId === view.actor.userId));
  if (own && random.chance(0.7)) return { kind: "request.close", requestId: own.id };
  const requestId = random.pick(kept.filter(({ state }) => state === "open"))?.id;
  if (!requestId || view.actor.role === "maintainer") return ask(scene);
  if (random.chance(0.5)) return { kind: "request.match", requestId, itemId: item.id };
  return { kind: "request.answer", requestId, result: random.pick(["in", "declined"]), note: "Answered" };
}

export const REQUEST_INTENTIONS = [[8, request]];
