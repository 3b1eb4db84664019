import { v7 as uuid } from "uuid";
import { auditRecords } from "../../services/auditRecords.js";
import { backendForFile } from "./backend.js";
import { change, issue, turnIn } from "./changes.js";
import { at } from "./shelf.js";
import { newUnit } from "./unit.js";

export let backend, unit, box, serial, socket, wrench;

export const made = async (request) => (await request.expect(201)).body;
export const addComponent = (fields, item = box) => made(unit.lead.post(`/items/${item.id}/components`, fields));

/** Gives each test a `box` with one `serial`, which lists a `socket` and twelve of a `wrench`. */
export function kitPerTest() {
  backend = backendForFile();
  beforeAll(async () => (unit = await newUnit(backend)));
  beforeEach(async () => {
    box = await unit.addSerialized(["K-1"], { nomenclature: `TOOL KIT ${uuid()}` });
    [serial] = box.serials;
    socket = await addComponent({ nomenclature: "SOCKET 3/4", quantity: 1, niin: "5120-01-234-0012", ...at(600) });
    wrench = await addComponent({ nomenclature: "WRENCH", quantity: 12, ...at(600) });
  });
  afterEach(async () => expect(await auditRecords(backend.services.db)).toEqual([]));
}

export const lacking = (component, quantity = 1) => ({ componentId: component.id, quantity });
export const check = (short, fields) => change("kit.check", { serialId: serial.id, short, ...fields });
export const fill = (component, source, fields) =>
  change("kit.fill", { serialId: serial.id, ...lacking(component), source, ...fields });
export const lend = (toFrom, fields) => issue(box, serial, { toFrom, ...fields });
export const bringBack = (fields) => turnIn(box, serial, fields);

/** Sends changes as a phone's queue does. Resolves to the code of each refusal, or "ok". */
export async function push(...changes) {
  const { body } = await unit.admin.post("/changes", { changes }).expect(200);
  return body.results.map(({ code }) => code ?? "ok");
}
export const apply = async (...changes) => expect(await push(...changes)).toEqual(changes.map(() => "ok"));

export const shortNow = async (item = box) => (await unit.readItem(item)).serials[0].short;
export const reportsOf = async () =>
  (await unit.lead.get("/incidents?limit=1000")).body.incidents.filter(({ serialId }) => serialId === serial.id);
export const lostList = async () =>
  (await reportsOf()).map(({ componentName, quantity, holder }) => `${quantity} ${componentName}: ${holder}`).sort();
