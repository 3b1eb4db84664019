/**
 * The stock as it really is, which no phone and no ledger can see. This file imports nothing from the product.
 *
 * A stock has a `quantity` on the shelf or, if it is lent, its `tools`. Each tool is `where` it is: a place below, or
 * with one of the PEOPLE, or if it `isPart` on one of the VEHICLES. A consumable has one of `deadIds` for each dead one.
 */
export const [SHELF, LOST, BROKEN, WRITTEN_OFF] = ["shelf", "lost", "broken", "gone"];
export const PEOPLE = ["SGT O'Example", "SPC Peña-Sample", "PFC Placeholder"];
export const VEHICLES = ["Truck 1", "Generator 2"];

export const STOCK = [
  { name: "BOLTS", category: "bench_stock", quantity: 12 },
  {
    name: "OIL",
    category: "pol",
    quantity: 6.5,
    lots: [
      { lot: "OLD", dueOn: "2001-01-31", quantity: 2 },
      { lot: "NEW", dueOn: "2099-01-31", quantity: 4.5 },
    ],
  },
  { name: "WRENCH", category: "tool", quantity: 3 },
  { name: "DRILL", category: "tool", quantity: 1 },
  { name: "METER", category: "serialized", serialNumbers: ["M1", "M2", "M3"] },
  { name: "STARTER", category: "serialized", serialNumbers: ["S1", "S2", "S3"], isPart: true },
];

export function createStock({ name, category, quantity, lots, isPart }, itemId, serialIds) {
  const isLent = category === "tool" || category === "serialized";
  const tools = isLent ? (serialIds ?? Array(quantity).fill()).map((serialId) => ({ serialId, where: SHELF })) : null;
  // It `hasSecret` from when something is done to it unsaid until someone counts it.
  return {
    name,
    itemId,
    tools,
    quantity,
    lots,
    isPart,
    deadIds: [],
    hasSerials: !!serialIds,
    hasSecret: false,
    hadSecret: false,
  };
}

export const toolsAt = (stock, ...places) => stock.tools?.filter(({ where }) => places.includes(where)) ?? [];

export const doUnsaid = (stock) => Object.assign(stock, { hasSecret: true, hadSecret: true });

/** What someone who looks at the shelf sees. */
export function lookAt(stock) {
  const there = toolsAt(stock, SHELF);
  if (!stock.tools) return { counted: stock.quantity };
  const idsOf = (tools) => tools.map(({ serialId }) => serialId);
  const elsewhere = stock.tools.filter(({ where }) => where !== SHELF);
  return { counted: there.length, ...(stock.hasSerials && { serialIds: idsOf(there), notSeenIds: idsOf(elsewhere) }) };
}

/** Where everything is, in the form that the record is compared in: a number, or a list of serial ids. */
export function truthOf(stock) {
  if (!stock.tools) return { onHand: stock.quantity, broken: stock.deadIds.length };
  const at = (...places) => {
    const there = toolsAt(stock, ...places);
    return stock.hasSerials ? there.map(({ serialId }) => serialId).sort() : there.length;
  };
  return {
    onHand: at(SHELF),
    out: PEOPLE.map((person) => at(person)),
    fitted: VEHICLES.map((vehicle) => at(vehicle)),
    lost: at(LOST),
    broken: at(BROKEN),
    owned: toolsAt(stock, SHELF, LOST, BROKEN, ...PEOPLE).length,
  };
}
