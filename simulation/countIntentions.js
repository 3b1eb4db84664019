/** Counts and orders among everything else that people do. `shelf/` holds counts against a shelf. */
import { v7 as uuid } from "uuid";
import { SCOPES } from "#domain/counts/scope.js";

/** A run is too short to reach the end of a count often, so it finds one open, one to post, and an order. */
export async function beginCountsAndOrders(apply, { id: itemId, sectionId }) {
  const make = (kind, fields) => apply(kind, { clientId: uuid(), ...fields });
  for (const scope of ["all", "shift"]) {
    const { id: countId } = await make("count.start", { sectionId, scope });
    await make("count.line", { countId, itemId, counted: 4 });
    if (scope === "all") await make("count.finish", { countId });
  }
  await make("order.create", { itemId, quantity: 2 });
}

const oneOf = ({ random, view }, list, isWanted) => random.pick(view.all(list).filter(isWanted));
const countThatIs = (scene, wanted) => oneOf(scene, "counts", ({ state }) => state === wanted);

const start = ({ random, item }) => ({
  ...{ kind: "count.start", sectionId: item.sectionId, scope: random.pick(SCOPES) },
  ...{ category: item.category, fromBin: "A" },
});

function line(scene) {
  const { random, item } = scene;
  const count = oneOf(scene, "counts", ({ state, sectionId }) => state === "open" && sectionId === item.sectionId);
  if (!count || random.chance(0.2)) return start(scene);
  const entry = { itemId: item.id, counted: random.between(0, 3) };
  const fields = random.chance(0.5) ? { kind: "count.line", ...entry } : { kind: "count.bin", lines: [entry] };
  return { ...fields, countId: count.id };
}

function end(scene) {
  const [finished, open] = ["finished", "open"].map((state) => countThatIs(scene, state));
  if (finished && scene.random.chance(0.5)) return { kind: "count.post", countId: finished.id, note: "Counted" };
  return open && { kind: "count.finish", countId: open.id };
}

function order(scene) {
  const { random, item } = scene;
  const open = oneOf(scene, "orders", ({ state }) => state === "open");
  if (!open || random.chance(0.3)) return { kind: "order.create", itemId: item.id, quantity: random.between(1, 3) };
  if (random.chance(0.4)) return { kind: "order.cancel", orderId: open.id };
  return { kind: "transaction", type: "receive", itemId: open.itemId, quantity: 1, orderId: open.id };
}

export const COUNT_INTENTIONS = [
  [7, line],
  [5, end],
  [5, order],
];
