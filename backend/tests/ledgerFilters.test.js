import { oppositeOf } from "#domain/changes/undo.js";
import { keyOfReference } from "#domain/references.js";
import fc from "fast-check";
import { backendForFile } from "./support/backend.js";
import { change, issue, turnIn } from "./support/changes.js";
import { shelfOf } from "./support/shelf.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
let unit, shelf, fuse;

const log = async (filter, as = unit.viewer) =>
  (await as.get(`/transactions?${new URLSearchParams(filter)}`).expect(200)).body;

/** The same from one page of every match, and from the database. */
async function byTypeOf(filter) {
  const [whole, paged] = [await log(filter), await log({ ...filter, limit: 1 })];
  expect(paged.totals).toEqual(whole.totals);
  return whole.totals.map(({ byType }) => byType);
}

beforeAll(async () => {
  unit = await newUnit(backend);
  shelf = shelfOf(unit);
  fuse = await shelf.parts(5000);
});

test("a job's filter is exact but for case and punctuation, where a search is not", async () => {
  const jobs = ["WO-40", "wo 40", "WO-40A", "WO-40-2", "EWO-40", "WO-400"];
  await shelf.send(...jobs.map((jobRef, at) => issue(fuse, 2 ** at, { jobRef })));
  await shelf.send(issue(fuse, 100, { jobRef: "WO-7", note: "40 amp" }));
  expect((await byTypeOf({ q: "WO-40" }))[0].issue).toBeGreaterThan(3);
  expect(await byTypeOf({ job: "Wo#40" })).toEqual([{ issue: 3 }]);
  expect(await byTypeOf({ job: "WO-7", q: "amp", type: "issue", user: unit.lead.user.id })).toEqual([{ issue: 100 }]);
  expect(await log({ job: "--" })).toMatchObject({ transactions: [], totals: [] });
  expect((await log({ job: "WO-40" }, (await newUnit(backend, "Another", [])).admin)).transactions).toEqual([]);
});

test("a vehicle's use is lowered by what came back unused, and not by what came back dead", async () => {
  const forTruck = { jobRef: "WO-9", equipment: "Truck 12" };
  const issueId = await shelf.send(issue(fuse, 5, forTruck));
  await shelf.send(issue(fuse, 1, { equipment: "Truck 120" }), turnIn(fuse, 1, { jobRef: "WO-9", issueId }));
  await shelf.send(...[3, 7].map((quantity) => turnIn(fuse, quantity, { ...forTruck, unserviceable: true })));
  const { kind, ...undo } = oppositeOf((await unit.ledgerOf(fuse))[0], {});
  await shelf.send(change(kind, undo));
  for (const filter of [{ equipment: "truck-12" }, { job: "WO-9" }, { q: "truck 12" }]) {
    expect(await byTypeOf(filter)).toEqual([{ issue: 5, turn_in: 1, unserviceable: 3 }]);
  }
  const { text } = await unit.viewer.get("/transactions.csv?equipment=TRUCK12").expect(200);
  expect(text.match(/Truck 12\s*$/gm)).toHaveLength(5);
  expect(text.match(/Unserviceable turn-in/g)).toHaveLength(2);
});

test("any filter has totals, however many lines it matches", async () => {
  const rivet = await shelf.parts(2000);
  await shelf.send(issue(rivet, 1), issue(rivet, 1));
  const filter = { item: rivet.id, type: "issue" };
  expect(await byTypeOf(filter)).toEqual([{ issue: 2 }]);
  for (const batch of [500, 500]) await shelf.send(...Array.from({ length: batch }, () => issue(rivet, 1)));
  expect(await byTypeOf(filter)).toEqual([{ issue: 1002 }]);
  expect(await log({ ...filter, totals: false })).not.toHaveProperty("totals");
  expect(await log({})).not.toHaveProperty("totals");
});

test("a reference's key is its own key, and stays the same in capitals or with dashes", () => {
  const references = fc.stringMatching(/^[a-zA-Zé0-9 ./#'-]{0,60}$/);
  fc.assert(
    fc.property(references, (written) => {
      const key = keyOfReference(written);
      for (const other of [key, written.toUpperCase(), [...written].join("-")]) expect(keyOfReference(other)).toBe(key);
    }),
    { seed: 1 },
  );
});
