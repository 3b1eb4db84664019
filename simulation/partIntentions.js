import { isSerialized } from "#domain/items.js";

const VEHICLES = ["Truck 1", "truck-1", "Generator 2"];

const handOver = ({ random }, type, itemId, fields) => ({
  kind: "transaction",
  type,
  itemId,
  toFrom: "Mechanic A",
  jobRef: "WO-1",
  equipment: random.pick(VEHICLES),
  ...fields,
});

const pickSerial = ({ random, view }, isWanted) => random.pick(view.serials().filter(isWanted));

function issueSerial(scene) {
  const serial = pickSerial(scene, ({ status }) => status === "on_hand");
  return serial && handOver(scene, "issue", serial.itemId, { serialId: serial.id, fitted: scene.random.chance(0.5) });
}

function fitLoan({ random, view }) {
  const loan = random.pick(view.loans().filter(({ serialId }) => serialId));
  return loan && { kind: "loan.fit", loanId: loan.id, itemId: loan.itemId, equipment: random.pick(VEHICLES) };
}

function takeOff(scene) {
  const serial = pickSerial(scene, ({ isFitted }) => isFitted);
  const fields = serial && { serialId: serial.id, undoes: serial.issueId, unserviceable: scene.random.chance(0.5) };
  return serial && handOver(scene, "turn_in", serial.itemId, fields);
}

/** A typed number may be new, or that of a serial in any state. */
function turnInDead(scene) {
  const { random, item } = scene;
  const what = isSerialized(item) ? { serialNumber: `S${random.between(1, 6)}` } : { quantity: 1 };
  return handOver(scene, "turn_in", item.id, { ...what, unserviceable: true, unrecorded: random.chance(0.5) });
}

function backFromShop(scene) {
  const { random, view } = scene;
  const loan = random.pick(view.loans().filter(({ personId }) => view.state.person(personId)?.isShop));
  const fields = loan && { undoes: loan.id, serialId: loan.serialId, quantity: 1, nextDueOn: "2031-01-31" };
  return loan && handOver(scene, "turn_in", loan.itemId, fields);
}

export const PART_INTENTIONS = [
  [6, issueSerial],
  [6, fitLoan],
  [4, takeOff],
  [6, turnInDead],
  [3, backFromShop],
];
