import { backendForFile } from "./backend.js";
import { shelfOf } from "./shelf.js";
import { newUnit } from "./unit.js";

export const OLD = { lot: "OLD", dueOn: "1999-04-15" };
export const SOON = { lot: "SOON", dueOn: "2090-11-30" };
export const LATER = { lot: "LATER", dueOn: "2095-01-31" };
export let backend, unit, shelf;

/** Gives a file's tests one `unit` and its `shelf`. */
export function shelfForFile() {
  backend = backendForFile();
  beforeAll(async () => {
    unit = await newUnit(backend);
    shelf = shelfOf(unit);
  });
}

/** Such as "42: OLD 12, SOON 24, LATER 6". */
export async function lotsOf(item) {
  const { quantity, lots } = await unit.readItem(item);
  return `${quantity}: ${lots.map((each) => `${each.lot} ${each.quantity}`).join(", ")}`;
}
