import { isLent } from "#domain/items.js";
import { v7 as uuid } from "uuid";
import { addQuantities } from "#domain/quantity.js";
import { COUNT_INTENTIONS } from "./countIntentions.js";
import { CUSTODY_INTENTIONS, HOLDERS, whichLoan } from "./custodyIntentions.js";
import { LOT_INTENTIONS } from "./lotIntentions.js";
import { REQUEST_INTENTIONS } from "./requestIntentions.js";
import { KIT_INTENTIONS } from "./kitIntentions.js";
import { POISON } from "./server.js";

function movement({ random, view }, type, item) {
  const common = { kind: "transaction", type, itemId: item.id, toFrom: random.pick(HOLDERS), jobRef: "WO-1" };
  if (item.category !== "serialized") {
    return { ...common, quantity: item.category === "pol" ? random.between(1, 5000) / 1000 : random.between(1, 2) };
  }
  const serial = random.pick(
    view.serialsOf(item.id).filter(({ status }) => status === (type === "issue" ? "on_hand" : "issued")),
  );
  return serial && { ...common, serialId: serial.id, serialStatus: random.chance(0.2) ? "unserviceable" : undefined };
}

function turnIn(scene) {
  const fields = movement(scene, "turn_in", scene.item);
  return fields && { ...fields, ...(isLent(scene.item) && whichLoan(scene)) };
}

function count({ random, item }) {
  const quantity = addQuantities(random.between(0, 5), -item.quantity);
  return { kind: "transaction", type: "adjust", itemId: item.id, quantity, expected: item.quantity, note: "Counted" };
}

function newItem({ random, sectionIds, step }) {
  const category = random.pick(["bench_stock", "tool", "serialized"]);
  const quantity = category === "serialized" ? 0 : random.between(0, 3);
  return {
    kind: "item.create",
    nomenclature: `NEW ${step}`,
    sectionId: random.pick(sectionIds),
    unitOfIssue: "EA",
    category,
    quantity,
  };
}

function serialEdit({ random, view, item }) {
  const serial = random.pick(view.serialsOf(item.id));
  const serialNumber = `S${random.between(1, 4)}`;
  if (!serial || random.chance(0.5)) return { kind: "serial.create", itemId: item.id, serialNumber };
  const status = random.pick(["on_hand", "unserviceable", "turned_in"]);
  return { kind: "serial.update", serialId: serial.id, status, expectedStatus: serial.status, note: "Inspected" };
}

function transfer({ random, view, sectionIds }, item) {
  const common = { kind: "transfer", itemId: item.id, toSectionId: sectionIds.find((id) => id !== item.sectionId) };
  if (item.category !== "serialized") return { ...common, quantity: random.between(1, 2) };
  const serial = random.pick(view.serialsOf(item.id).filter(({ status }) => status === "on_hand"));
  return serial && { ...common, serialId: serial.id };
}

function settlement({ random, view }) {
  const inOrder = [...view.reviews()].sort((a, b) => a.change.occurredAt.localeCompare(b.change.occurredAt));
  const review = random.pick(inOrder);
  if (!review) return null;
  if (review.change.toFrom === POISON || random.chance(0.3))
    return { kind: "review.dismiss", reviewId: review.id, note: "Not needed" };
  return { ...review.change, ...(review.kind === "item.create" && { id: review.itemId }), replaces: review.id };
}

const INTENTIONS = [
  [14, (scene) => scene.plenty && movement(scene, "issue", scene.plenty)],
  [6, (scene) => scene.plenty && movement(scene, "turn_in", scene.plenty)],
  [24, (scene) => movement(scene, "issue", scene.item)],
  [12, turnIn],
  ...CUSTODY_INTENTIONS,
  ...COUNT_INTENTIONS,
  ...KIT_INTENTIONS,
  ...REQUEST_INTENTIONS,
  ...LOT_INTENTIONS,
  [4, (scene) => movement(scene, "receive", scene.item)],
  [7, (scene) => transfer(scene, scene.item)],
  [2, (scene) => scene.plenty && transfer(scene, scene.plenty)],
  [4, count],
  [4, newItem],
  [
    4,
    ({ random, item, sectionIds }) => ({
      kind: "item.update",
      itemId: item.id,
      minLevel: random.between(0, 4),
      sectionId: random.pick(sectionIds),
    }),
  ],
  [2, ({ item }) => ({ kind: "item.delete", itemId: item.id })],
  [8, (scene) => serialEdit({ ...scene, item: scene.view.findItems({ query: "SERIALIZED" })[0] ?? scene.item })],
  [16, settlement],
  [3, (scene) => ({ ...movement(scene, "issue", scene.plenty ?? scene.item), toFrom: POISON })],
];

const GROUPS = 12;

/** Each seed favours a few intentions, so that the rare ones meet faults and each other. */
const intentionFor = ({ random, seed }) =>
  random.chance(0.25)
    ? random.pick(INTENTIONS.filter((_, at) => at % GROUPS === seed % GROUPS))[1]
    : random.weighted(INTENTIONS);

/** Something that a person might confirm, given what their screen shows; or null. The app may still refuse it. */
export function nextIntention(world, view) {
  const { random, step } = world;
  const { plentyId, sectionIds } = world.server.unit;
  const items = view.findItems().filter(({ nomenclature }) => nomenclature !== "PLENTY");
  const item = random.pick(items);
  const tool = random.pick(items.filter(isLent)) ?? item;
  const fields =
    item && intentionFor(world)({ random, view, item, tool, plenty: view.item(plentyId), sectionIds, step });
  return fields ? { ...fields, clientId: uuid() } : null;
}
