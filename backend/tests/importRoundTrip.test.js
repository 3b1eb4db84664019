import fc from "fast-check";
import { v7 as uuid } from "uuid";
import { inventoryCsv } from "#domain/inventoryCsv.js";
import { CATEGORIES, isLent, isSerialized, SERIAL_STATUSES } from "#domain/items.js";
import { backendForFile } from "./support/backend.js";
import { change, issue } from "./support/changes.js";
import { exportableStockOf } from "./support/importing.js";
import { importAs } from "./support/spreadsheets.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();

const AWKWARD = [
  "=1+1",
  "'=1",
  "''",
  "-",
  "N/A",
  "Total",
  "Each",
  "1,000",
  "007",
  "1.2E+11",
  '"',
  '="1"',
  "a\r\nb",
  "a\rb\n;",
];
const anyText = (maxLength) =>
  fc.oneof(
    fc.constantFrom(...AWKWARD),
    fc.string({ unit: "grapheme", maxLength: maxLength / 4 }),
    fc.string({ maxLength }),
  );
const filledText = (maxLength) => anyText(maxLength).filter((text) => text.trim() && text.length <= maxLength / 2);
const anyQuantity = fc.oneof(fc.nat(3000), fc.nat(999_999_999_000)).map((thousandths) => thousandths / 1000);

const anySerial = fc.record({
  serialNumber: filledText(40),
  status: fc.constantFrom(...SERIAL_STATUSES),
  condition: anyText(40),
  notes: anyText(80),
  holder: filledText(40),
});

const anyItem = fc.record({
  nomenclature: filledText(80),
  unitOfIssue: filledText(12),
  category: fc.constantFrom(...CATEGORIES),
  niin: fc.option(fc.stringMatching(/^\d{9}$/)),
  partNumber: anyText(40),
  location: anyText(40),
  notes: anyText(80),
  quantity: anyQuantity,
  minLevel: anyQuantity,
  serials: fc.array(anySerial, { maxLength: 4 }),
});

function changesOf({ serials, quantity, ...fields }, sectionId) {
  const item = { id: uuid(), sectionId, ...fields };
  if (!isSerialized(item))
    return [change("item.create", { ...item, quantity: isLent(item) ? Math.floor(quantity) : quantity })];
  const ofSerial = ({ status, holder, ...given }) => {
    const serial = { id: uuid(), itemId: item.id, ...given };
    if (status !== "issued") return change("serial.create", { ...serial, status });
    return [change("serial.create", serial), issue(item, serial, { toFrom: holder })];
  };
  return [change("item.create", item), ...serials.flatMap(ofSerial)];
}

function contentOf({ items, serialsOf }) {
  const OWN = ["id", "orgId", "itemId", "sectionId", "issueId", "createdBy", "version", "updatedAt", "issuedAt"];
  const written = (row) => JSON.stringify(row, (key, value) => (OWN.includes(key) ? undefined : value));
  return items.map((item) => written({ ...item, serials: serialsOf(item.id).map(written).sort() })).sort();
}

test("an export imports back unchanged, and adds nothing to where it came from", async () => {
  const [source, target] = await Promise.all([newUnit(backend), newUnit(backend)]);
  const items = fc.sample(anyItem, { seed: 6, numRuns: 400 });
  for (const item of [...items, ...items.slice(0, 30)]) {
    await backend.services.writer.apply(source.admin.member, changesOf(item, source.sections.a.id));
  }
  const stock = await exportableStockOf(source);
  expect(stock.items.length).toBeGreaterThan(400);
  const file = [...inventoryCsv(stock)].join("");
  const importInto = async (unit) => (await importAs(unit.lead, unit.sections.a.id, file).expect(200)).body;

  expect(await importInto(target)).toMatchObject({ problems: [], warnings: [] });
  expect(contentOf(await exportableStockOf(target))).toEqual(contentOf(stock));
  for (const unit of [source, target])
    expect(await importInto(unit)).toMatchObject({
      itemCount: 0,
      serialCount: 0,
      changed: [],
      possiblySame: [],
      warnings: [],
    });
});
