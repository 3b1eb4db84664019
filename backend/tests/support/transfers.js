import { openPhone } from "../../../simulation/phone.js";
import { auditRecords } from "../../services/auditRecords.js";
import { backendForFile } from "./backend.js";
import { change } from "./changes.js";
import { newUnit } from "./unit.js";

export let backend, unit, lead, a, b;

/** Gives each test a new unit, with a lead of its sections `a` and `b`. */
export function twoSectionsPerTest() {
  backend = backendForFile();
  beforeEach(async () => {
    unit = await newUnit(backend);
    ({ a, b } = unit.sections);
    lead = await unit.enroll("lead", { sectionIds: [a.id, b.id] });
  });
  afterEach(async () => expect(await auditRecords(backend.services.db)).toEqual([]));
}

export const transfer = (item, what, fields) =>
  change("transfer", {
    ...{ itemId: item.id, toSectionId: b.id },
    ...(what.id ? { serialId: what.id } : { quantity: what }),
    ...fields,
  });
export const send = async (...changes) => (await lead.post("/changes", { changes }).expect(200)).body.results;

export async function phoneOf(person = lead) {
  const phone = openPhone({ server: backend.url, person });
  await phone.syncOnce();
  return phone;
}
