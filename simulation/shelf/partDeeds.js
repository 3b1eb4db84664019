/** The deeds of [a day](./deeds.js) that fit parts to vehicles, and bring back what no longer works. */
import { fittingsOfItem } from "../../mobile/src/queries/loans.js";
import { loanOnScreen, movement, settlement, tell, withTool } from "./entries.js";
import { BROKEN, PEOPLE, SHELF, toolsAt, VEHICLES } from "./world.js";

const DEAD = { unserviceable: true };

const fittingOnScreen = (device, { itemId }, { serialId, where }) =>
  fittingsOfItem(device.view(), itemId).find((fitting) => fitting.serialId === serialId && fitting.holder === where);

const fitting = (stock, { serialId }, equipment) =>
  movement(stock, "issue", { serialId, toFrom: PEOPLE[0], fitted: true, equipment });

async function fit(day, device, stock, part) {
  const vehicle = day.random.pick(VEHICLES);
  if (!(await tell(day, device, fitting(stock, part, vehicle)))) return;
  day.count("parts fitted");
  part.where = vehicle;
}

async function fitWhatWasLent(day, device, stock, part) {
  const [loan, equipment] = [loanOnScreen(device, stock, part), day.random.pick(VEHICLES)];
  const fields = loan && { kind: "loan.fit", loanId: loan.id, itemId: stock.itemId, equipment };
  if (!loan || !(await tell(day, device, fields, { holder: part.where, serialId: part.serialId }))) return;
  day.count("loans fitted");
  part.where = equipment;
}

/** It comes back by the loan or the fitting that is on screen, or else unrecorded. */
async function bringBack(day, device, stock, tool, isDead) {
  const { serialId, jobRef = "WO-1", where: holder } = tool;
  const isOnVehicle = VEHICLES.includes(holder);
  const held = (isOnVehicle ? fittingOnScreen : loanOnScreen)(device, stock, tool);
  const fields = { serialId, jobRef, toFrom: isOnVehicle ? PEOPLE[0] : holder, ...(isDead && DEAD) };
  const turnIn = movement(stock, "turn_in", { ...fields, ...(held ? { undoes: held.id } : { unrecorded: true }) });
  const change = await tell(day, device, turnIn, { holder, serialId });
  if (!change) return;
  day.count(isDead ? "unserviceable turn-ins" : "parts taken off");
  Object.assign(tool, isDead ? { where: BROKEN, incidentId: change.clientId } : { where: SHELF });
}

/** The part that came with a vehicle, which no record has. */
async function bringOldPart(day, device, stock) {
  const fields = { serialNumber: `OLD-${day.stories.size}`, toFrom: PEOPLE[0], ...DEAD };
  const change = await tell(day, device, movement(stock, "turn_in", fields));
  if (!change) return;
  day.count("unlisted serials");
  stock.tools.push({ serialId: change.clientId, where: BROKEN, incidentId: change.clientId });
}

async function bringDeadConsumable(day, device, stock) {
  const change = await tell(day, device, movement(stock, "turn_in", { toFrom: PEOPLE[0], ...DEAD }));
  if (change) stock.deadIds.push(change.clientId);
}

async function settleDeadConsumable(day, device, stock) {
  const result = day.random.pick(["restocked", "sent_out", "written_off"]);
  if (!stock.deadIds.length || !(await tell(day, device, settlement(stock, stock.deadIds[0], result)))) return;
  stock.deadIds.shift();
  day.count("dead parts settled");
  if (result === "restocked") stock.quantity++;
}

/** Entries of these fates that never happened, for a `blunder` to choose among. */
export function partBlunders({ random, stories }, device, stock) {
  const dead = (fields) => movement(stock, "turn_in", { toFrom: "The wrong person", ...DEAD, ...fields });
  if (!stock.tools) return [dead()];
  const [shelved, lent, fitted] = [[SHELF], PEOPLE, VEHICLES].map((places) => random.pick(toolsAt(stock, ...places)));
  const loan = lent && loanOnScreen(device, stock, lent);
  const held = (fitted && fittingOnScreen(device, stock, fitted)) || loan;
  const ofHeld = held && dead({ serialId: held.serialId, jobRef: held.jobRef, undoes: held.id });
  if (!stock.isPart) return [ofHeld];
  return [
    ofHeld,
    dead({ serialNumber: `WRONG-${stories.size}` }),
    shelved && fitting(stock, shelved, "The wrong truck"),
    loan && { kind: "loan.fit", loanId: loan.id, itemId: stock.itemId, equipment: "The wrong truck" },
  ];
}

export const FOR_DEAD_CONSUMABLES = [
  [4, bringDeadConsumable],
  [4, settleDeadConsumable],
];

export const FOR_DEAD_TOOLS = [[4, withTool(PEOPLE, (...deed) => bringBack(...deed, true))]];

export const FOR_FITTED_PARTS = [
  [22, withTool([SHELF], fit)],
  [8, withTool(PEOPLE, fitWhatWasLent)],
  [18, withTool(VEHICLES, (day, ...deed) => bringBack(day, ...deed, day.random.chance(0.5)))],
  [3, bringOldPart],
];
