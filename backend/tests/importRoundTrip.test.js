import { inventoryCsv, inventoryRows } from "#domain/inventoryCsv.js";
import { comparable } from "#domain/text.js";
import { workbookOf } from "../../mobile/src/platform/workbook.js";
import { stockAwkwardItems } from "./support/awkwardStock.js";
import { backendForFile } from "./support/backend.js";
import { change, issue, turnIn } from "./support/changes.js";
import { exportableStockOf, importDirectly } from "./support/importing.js";
import { shelfOf } from "./support/shelf.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();

const FILES = {
  CSV: async (stock) => [...inventoryCsv(stock)].join(""),
  workbook: (stock) => workbookOf("Inventory", inventoryRows(stock)),
};

/** Everything of the stock that should travel, in an order that does not depend on ids. */
function contentOf({ items, serialsOf, lotsOf, loansOn, incidentsOf }) {
  const OWN = /^(id|\w+Id|createdBy|version|updatedAt|issuedAt|since|place|userName|note)$/;
  const replacer = (key, value) => (OWN.test(key) ? undefined : key === "holder" && value ? comparable(value) : value);
  // A workbook keeps CRLF as LF.
  const written = (row) => JSON.stringify(row, replacer).replaceAll("\\r\\n", "\\n");
  const partsOf = ({ id }) => [serialsOf(id), lotsOf({ id }), loansOn(id), incidentsOf(id)].flat().map(written).sort();
  return items.map((item) => written({ ...item, parts: partsOf(item) })).sort();
}

test.each(Object.keys(FILES))("an exported %s imports back unchanged, and adds nothing twice", async (format) => {
  const [source, target] = await Promise.all([newUnit(backend), newUnit(backend)]);
  await stockAwkwardItems(backend, source, 300);
  const stock = await exportableStockOf(source);
  expect(stock.items.length).toBeGreaterThan(300);
  const file = await FILES[format](stock);
  const importInto = (unit) => importDirectly(backend, unit.lead, unit.sections.a.id, file);

  const first = await importInto(target);
  expect(first).toMatchObject({ problems: [], warnings: [] });
  expect(Math.min(first.onLoan, first.lostOrBroken)).toBeGreaterThan(20);
  expect(contentOf(await exportableStockOf(target))).toEqual(contentOf(stock));
  for (const unit of [source, target]) {
    expect(await importInto(unit)).toMatchObject({ sameCount: stock.items.length, itemCount: 0, warnings: [] });
  }
});

test("fitted serials and unserviceable parts import back as they were", async () => {
  const [source, target] = await Promise.all([newUnit(backend), newUnit(backend)]);
  const shelf = shelfOf(source);
  const starter = await shelf.serials("S1", "S2");
  const [bolts, oil] = [await shelf.parts(5), await source.addItem({ nomenclature: "OIL", quantity: 9 })];
  await shelf.send(
    change("lots.update", { itemId: oil.id, lots: [{ lot: "L1", dueOn: "2041-01-31", quantity: 9 }] }),
    issue(starter, starter.serials[0], { fitted: true, equipment: "Truck 12" }),
    turnIn(starter, undefined, { unserviceable: true, serialNumber: "OLD-1" }),
    ...[bolts, oil].map((item) => turnIn(item, 1.5, { unserviceable: true })),
  );
  const file = await FILES.CSV(await exportableStockOf(source));
  const importInto = (unit) => importDirectly(backend, unit.lead, unit.sections.a.id, file);
  async function standingOf(unit) {
    const { items, serialsOf } = await exportableStockOf(unit);
    const serials = serialsOf(items.find(({ category }) => category === "serialized").id);
    return [
      items.map((item) => [item.nomenclature, item.quantity, item.quantityOut, item.quantityMissing]).sort(),
      serials.map(({ serialNumber, status, isFitted, holder }) => [serialNumber, status, isFitted, holder]).sort(),
      (await unit.lead.get("/people")).body.people,
    ];
  }

  expect(await importInto(target)).toMatchObject({ problems: [], warnings: [], onLoan: 0 });
  expect(await standingOf(target)).toEqual(await standingOf(source));
  for (const unit of [source, target]) expect(await importInto(unit)).toMatchObject({ sameCount: 3, warnings: [] });
});
