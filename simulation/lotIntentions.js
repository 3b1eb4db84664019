import { isLent } from "#domain/items.js";
import { lotsOnHand, quantityWithoutLot } from "#domain/lots.js";

const LOTS = [{ lot: "OLD", dueOn: "2001-01-31" }, { lot: "NEW", dueOn: "2099-01-31" }, { lot: "UNDATED" }];

/** An intention about one of the consumables on screen, and one of its lots if it has any. */
const ofConsumable = (intend) => (scene) => {
  const { random, view } = scene;
  const consumables = view.findItems().filter((item) => !isLent(item) && item.id !== scene.plenty?.id);
  const withLots = consumables.filter(({ quantityInLots }) => quantityInLots);
  const item = random.pick(withLots) ?? random.pick(consumables);
  const fields = item && intend({ random, item, lot: random.pick(lotsOnHand(view.state, item)) });
  return fields && { kind: "transaction", itemId: item.id, ...fields };
};

export const LOT_INTENTIONS = [
  [5, ({ random }) => ({ type: "receive", quantity: random.between(1, 3), ...random.pick(LOTS) })],
  [4, ({ random, lot }) => ({ type: "issue", quantity: random.between(1, 2), toFrom: "Lot taker", lot: lot?.lot })],
  [1, ({ lot }) => lot && { type: "adjust", quantity: -lot.quantity, lot: lot.lot, note: "Expired" }],
  [
    3,
    ({ random, item }) => ({
      kind: "lots.update",
      lots: [{ ...random.pick(LOTS), quantity: quantityWithoutLot(item) }],
    }),
  ],
].map(([weight, intend]) => [weight, ofConsumable(intend)]);
