import fc from "fast-check";
import { v7 as uuid } from "uuid";
import { ledgerTermsOf, searchTextOfTransaction } from "#domain/ledgerSearch.js";
import { holdsEach } from "#domain/searchQuery.js";
import { isSqlite } from "../database/engine.js";
import { momentsToSearch } from "../database/queries/ledgerIndex.js";
import { transactions } from "../database/tables.js";
import { listTransactions } from "../services/inventory.js";
import { indexLedgers } from "../services/ledgerIndexing.js";
import { backendForFile } from "./support/backend.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
const [START, HOUR] = [Date.parse("2026-01-01"), 3600 * 1000];
const [USERS, SECTIONS] = [[uuid(), uuid()], []];
const NAMES = ["BOLT,MACHINE", 'HOSE 1/2" NONMETALLIC', "O-RING", "Peña ½ 𝒳", "油 FILTER", "NOT AND OR"];
const JOBS = ["WO-12", "WO-120", "W11TST61230002", "2027-0045", "x*", null];
const lines = [];
let orgId;

const timeAt = (hours) => new Date(START + hours * HOUR).toISOString();

/** A few months of lines in no order of time, so that many a moment gains lines after it was indexed. */
async function addLines(unit, count, seed) {
  const { db } = backend.services;
  const [model] = await unit.ledgerOf(await unit.addItem({ nomenclature: "MODEL", quantity: 1 }));
  const line = fc.record({
    nomenclature: fc.constantFrom(...NAMES),
    jobRef: fc.constantFrom(...JOBS),
    type: fc.constantFrom("issue", "turn_in"),
    userId: fc.constantFrom(...USERS),
    sectionId: fc.constantFrom(...SECTIONS),
    occurredAt: fc.nat(900).map((hours) => timeAt(hours * 2)),
  });
  const made = fc
    .sample(line, { seed, numRuns: count, unbiased: true })
    .map((fields, at) => ({ ...model, ...fields, id: uuid(), version: model.version + 1 + at }));
  await transactions.insert(db, made);
  await db
    .updateTable("organizations")
    .set({ version: made.at(-1).version })
    .where("id", "=", model.orgId)
    .execute();
  return [model, ...made];
}

beforeAll(async () => {
  const [unit, other] = [await newUnit(backend), await newUnit(backend, "Other test unit")];
  orgId = unit.admin.member.orgId;
  SECTIONS.push(...(await unit.admin.get("/sections")).body.sections.map(({ id }) => id));
  await addLines(other, 300, 1);
  lines.push(...(await addLines(unit, 1500, 2)));
  await indexLedgers(backend.services.db);
  lines.push(...(await addLines(unit, 100, 3)));
});

const partOf = (written) =>
  fc
    .tuple(fc.nat(written.length - 1), fc.nat(14))
    .map(([at, length]) => [...written].slice(at, at + length + 1).join(""));
const word = fc
  .constantFrom(...NAMES, ...JOBS.filter(Boolean))
  .chain((whole) => fc.oneof(fc.constant(whole), partOf(whole)));
const sometimes = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });

const passes = (line, { q, type, user, section, from, to }) =>
  holdsEach(searchTextOfTransaction(line), ledgerTermsOf(q)) &&
  line.type === (type ?? line.type) &&
  line.userId === (user ?? line.userId) &&
  (section?.includes(line.sectionId) ?? true) &&
  !(line.occurredAt < from || line.occurredAt >= to);

test("a search through the index gives the lines and totals that reading every line gives", async () => {
  const filters = fc.record({
    q: fc.array(word, { minLength: 1, maxLength: 2 }).map((words) => words.join(" ") || "BOLT"),
    type: sometimes(fc.constant("issue")),
    user: sometimes(fc.constantFrom(...USERS)),
    section: sometimes(fc.subarray(SECTIONS, { minLength: 1 })),
    from: sometimes(fc.nat(900).map(timeAt)),
    to: sometimes(fc.nat(900).map((hours) => timeAt(900 + hours))),
  });
  async function findsAll(filter) {
    const pageAfter = (last) => listTransactions(backend.services, { orgId }, { ...filter, after: last, limit: 250 });
    const first = await pageAfter();
    const found = [...first.transactions];
    for (let page = first; page.next; found.push(...page.transactions)) page = await pageAfter(found.at(-1));
    const expected = lines
      .filter((line) => passes(line, filter))
      .sort((one, other) => other.occurredAt.localeCompare(one.occurredAt) || other.version - one.version);
    expect(found.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
    const totalled = first.totals.flatMap(({ byType }) => Object.values(byType));
    expect(totalled.reduce((sum, quantity) => sum + quantity, 0)).toBe(expected.length);
  }
  const examples = ["0002", "61230002", "wo12", "20270045", "1/2", "ring"].map((q) => [{ q }]);
  await fc.assert(fc.asyncProperty(filters, findsAll), { seed: 17, numRuns: 150, examples });
});

test("SQLite reads only the moments that have a search's clues", async () => {
  const { db } = backend.services;
  const looks = await momentsToSearch(db, orgId, { q: "model" });
  const moments = [];
  for await (const some of looks ?? []) moments.push(...some);
  const models = lines
    .filter(({ nomenclature }) => nomenclature === "MODEL")
    .map(({ occurredAt }) => Date.parse(occurredAt));
  expect(moments).toEqual(isSqlite(db) ? models.reverse() : []);
});
