/** Requests among everything else that people do. Receipts and transfers answer them by the way. */

function ask({ random, item, sectionIds }) {
  const what = random.chance(0.7) ? { itemId: item.id } : { description: "Something new" };
  const sectionId = random.chance(0.8) ? item.sectionId : random.pick(sectionIds);
  return { kind: "request.create", sectionId, quantity: random.between(1, 3), ...what };
}

function request(scene) {
  const { random, view, item } = scene;
  const asked = random.pick(view.all("requests").filter(({ deletedAt }) => !deletedAt));
  if (!asked || random.chance(0.3)) return ask(scene);
  const requestId = asked.id;
  if (asked.userId === view.actor.userId && random.chance(0.5)) return { kind: "request.close", requestId };
  if (random.chance(0.5)) return { kind: "request.match", requestId, itemId: item.id };
  return { kind: "request.answer", requestId, result: random.pick(["in", "declined"]), note: "Answered" };
}

export const REQUEST_INTENTIONS = [[6, request]];
